import { aBoxScore, aResultsFile, aSchedule, aScoreboard } from '@test/fixtures/leagueFiles';
import { aFinalGame, aGame, aLiveGame, NOW, TIP } from '@test/fixtures/model';
import { setNow } from '@test/importer/harness';
import { addMinutes, setUpStatus } from './harness';

const { league, getMessages } = setUpStatus();

// The fixtures' league date is 12 January, and these are either side of midnight in New York.
const END_OF_NEXT_DAY = '2027-01-14T04:59:00.000Z';
const TWO_DAYS_LATER = '2027-01-14T05:00:00.000Z';

describe('stalled-game', () => {
  const halftime = aLiveGame({ status: 'Halftime', period: 2, clock: '0:00' });

  test.each([
    { game: aLiveGame(), minutes: 9, expectedCount: 0 },
    { game: aLiveGame(), minutes: 10, expectedCount: 1 },
    { game: halftime, minutes: 24, expectedCount: 0 },
    { game: halftime, minutes: 25, expectedCount: 1 },
    { game: aLiveGame({ status: 'Postponed' }), minutes: 60, expectedCount: 0 },
    { game: aFinalGame(), minutes: 60, expectedCount: 0 },
  ])(
    'has $expectedCount for a $game.status game unchanged for $minutes minutes',
    async ({ game, minutes, expectedCount }) => {
      await league.put(aScoreboard(game));
      const messages = await getMessages('stalled-game', addMinutes(NOW, minutes));
      expect(messages).toHaveLength(expectedCount);
    },
  );

  test('names a game that was left in play days ago', async () => {
    await league.put(aScoreboard(aLiveGame()));
    expect(await getMessages('stalled-game', TWO_DAYS_LATER)).toEqual([
      `Game 0022600501 (BOS at NYK) is in play but has not changed since ${NOW}. ` +
        'Check that the importer is running and that new files are reaching it.',
    ]);
  });

  test('persists while new files repeat the same state', async () => {
    await league.put(aScoreboard(aLiveGame()));
    const later = addMinutes(NOW, 12);
    setNow(later);
    await league.put(aScoreboard(aLiveGame()));
    expect(await getMessages('stalled-game', later)).toHaveLength(1);
  });

  test('clears when the game moves on', async () => {
    await league.put(aScoreboard(aLiveGame()));
    const later = addMinutes(NOW, 12);
    setNow(later);
    await league.put(aScoreboard(aLiveGame({ clock: '3:50' })));
    expect(await getMessages('stalled-game', later)).toEqual([]);
  });
});

describe('overdue-tip', () => {
  test('allows a game to start 29 minutes late', async () => {
    await league.put(aSchedule(aGame()));
    expect(await getMessages('overdue-tip', addMinutes(TIP, 29))).toEqual([]);
  });

  test('names a game that has not started after 30 minutes', async () => {
    await league.put(aSchedule(aGame()));
    expect(await getMessages('overdue-tip', addMinutes(TIP, 30))).toEqual([
      `Game 0022600501 (BOS at NYK) was due to tip at ${TIP} and has not started. ` +
        'Check that the importer is running and that new files are reaching it.',
    ]);
  });

  test.each([
    ['is postponed', aGame({ status: 'Postponed' })],
    ['is cancelled', aGame({ status: 'Postponed', statusNote: 'Cancelled' })],
    ['may not be necessary', aGame({ id: 42600105, ifNecessary: true })],
    ['has no tip time', aGame({ tipTime: null })],
    ['has started', aLiveGame()],
  ])('ignores a game that %s', async (_, game) => {
    await league.put(aScoreboard(game));
    expect(await getMessages('overdue-tip')).toEqual([]);
  });

  test('expires after the next league date', async () => {
    await league.put(aSchedule(aGame()));
    expect(await getMessages('overdue-tip', END_OF_NEXT_DAY)).toHaveLength(1);
    expect(await getMessages('overdue-tip', TWO_DAYS_LATER)).toEqual([]);
  });
});

describe('missing-box-score', () => {
  const afterGracePeriod = addMinutes(NOW, 10);
  const results = aResultsFile(['0022600501', '2027-01-12', 'BOS', 'NYK', 102, 99]);

  test('allows the box score 9 minutes to arrive', async () => {
    await league.put(aScoreboard(aFinalGame()));
    expect(await getMessages('missing-box-score', addMinutes(NOW, 9))).toEqual([]);
  });

  test('names a Final with no box score', async () => {
    await league.put(aScoreboard(aFinalGame()));
    expect(await getMessages('missing-box-score', afterGracePeriod)).toEqual([
      'Game 0022600501 (BOS at NYK) is Final but has no final box score. Import its latest one.',
    ]);
  });

  test('clears with the final box score', async () => {
    await league.put(aBoxScore(aLiveGame()), aScoreboard(aFinalGame()), aBoxScore(aFinalGame()));
    expect(await getMessages('missing-box-score', addMinutes(NOW, 60))).toEqual([]);
  });

  test('counts from the end of the game while a trailing box score still changes', async () => {
    await league.put(aBoxScore(aLiveGame()), aScoreboard(aFinalGame()));
    const later = addMinutes(NOW, 11);
    setNow(later);
    await league.put(aBoxScore(aLiveGame({ clock: '3:50' }), [{ pts: 14 }]));
    expect(await getMessages('missing-box-score', later)).toHaveLength(1);
  });

  test('ignores results from before the previous league date', async () => {
    await league.put(results);
    expect(await getMessages('missing-box-score', END_OF_NEXT_DAY)).toHaveLength(1);
    expect(await getMessages('missing-box-score', TWO_DAYS_LATER)).toEqual([]);
  });
});
