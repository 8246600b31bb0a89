import { formatMatchup } from '@/format/tracker';
import { clearLeagueData } from '@/store/query/eviction';
import { refreshResource } from '@/store/query/requests';
import { mergeReply, useReplies } from '@/store/replies';
import { playersResource } from '@/store/resources';
import { scoreboard } from '@/store/scoreboard';
import { refreshTrackedGames } from '@/store/trackedGames';
import { createTracker, draftOf } from '@/store/trackerDraft';
import { readingOf } from '@/store/trackerReading';
import { addDays, DAY, HOUR, MINUTE } from '@league/calendar';
import { aTracker } from '@test/fixtures/fan';
import {
  aBadge,
  aFinalGame,
  aGame,
  aLine,
  aLiveGame,
  aPlayer,
  DEN,
  GAME_ID,
  LAL,
  NOW,
  TIP,
} from '@test/fixtures/model';
import { FixedLeague } from '@test/standIns/FixedLeague';

const PTS_25 = aTracker({ target: 25 });

const addTime = (instant, offsetMs) => new Date(Date.parse(instant) + offsetMs).toISOString();
const buildStats = (pts) => ({ lines: [aLine({ pts })] });
const buildGameDay = (dayOffset) => ({
  id: GAME_ID + dayOffset,
  date: addDays('2027-01-12', dayOffset),
  tipTime: addTime(TIP, dayOffset * DAY),
});
const [SUNDAY, TUESDAY, WEDNESDAY, THURSDAY] = [-2, 0, 1, 2].map(buildGameDay);

let league: FixedLeague;

async function fetchReading(tracker = PTS_25) {
  await refreshResource(league, playersResource);
  await refreshTrackedGames(league, [tracker]);
  return readingOf(tracker, useReplies.getState());
}

async function addTracker() {
  await refreshResource(league, scoreboard);
  return createTracker('new', draftOf(PTS_25));
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse(NOW) });
  league = new FixedLeague();
  await clearLeagueData();
});

describe("after Tuesday's final", () => {
  beforeEach(() => {
    league.putGame(aFinalGame(TUESDAY), buildStats(31));
  });

  test("a tracker keeps the result while Wednesday's game is scheduled", async () => {
    league.putGame(aGame(WEDNESDAY));
    expect(await fetchReading()).toMatchObject({
      matchup: TUESDAY,
      progress: { value: 31, outcome: 'Hit' },
    });
  });

  test("a tracker moves to Wednesday's game once it is live", async () => {
    league.putGame(aLiveGame(WEDNESDAY), buildStats(4));
    expect(await fetchReading()).toMatchObject({
      matchup: WEDNESDAY,
      progress: { value: 4, percent: 16, outcome: undefined },
    });
  });

  test('a tracker ignores an earlier game whose status is stuck at Live', async () => {
    league.putGame(aLiveGame(SUNDAY), buildStats(2));
    expect(await fetchReading()).toMatchObject({ matchup: TUESDAY });
  });
});

describe('the next game', () => {
  test('is the earliest scheduled one', async () => {
    league.putGame(aGame(THURSDAY)).putGame(aGame(WEDNESDAY));
    expect(await fetchReading()).toMatchObject({ matchup: WEDNESDAY, progress: { value: 0 } });
  });

  test.each([
    ['postponed', aGame({ ...WEDNESDAY, status: 'Postponed' })],
    ['still Scheduled two days after its tip', aGame(SUNDAY)],
  ])('is not one that is %s', async (_, game) => {
    league.putGame(game);
    expect((await fetchReading()).gap).toBe('noGame');
  });
});

test.each([
  ['America/New_York', TIP, 'at NYK · Tue, Jan 12 · 19:30'],
  ['Europe/Berlin', TIP, 'at NYK · Wed, Jan 13 · 01:30'],
  ['Europe/Berlin', null, 'at NYK · Tue, Jan 12 · Time TBD'],
])('in %s, the matchup with tipTime %s reads "%s"', async (zone, tipTime, expected) => {
  league.putGame(aGame({ tipTime }));
  const { matchup } = await fetchReading();
  expect(formatMatchup(matchup, { zone, uses24Hours: true }, TUESDAY.date)).toBe(expected);
});

describe.each([0, -DAY, DAY])('with a device clock skew of %d ms', (skewMs) => {
  beforeEach(() => jest.setSystemTime(Date.parse(NOW) + skewMs));

  test.each([NOW, addTime(NOW, MINUTE), null])(
    'a new tracker skips an existing final with endedAt %s',
    async (endedAt) => {
      league.putGame(aFinalGame({ endedAt }), buildStats(10)).putGame(aGame(THURSDAY));
      expect(await fetchReading(await addTracker())).toMatchObject({
        matchup: THURSDAY,
        progress: { value: 0, outcome: undefined },
      });
    },
  );

  test("a tracker created during a game gets that game's outcome", async () => {
    league.putGame(aLiveGame(), buildStats(10));
    const tracker = await addTracker();
    league.putGame(aFinalGame({ endedAt: addTime(NOW, HOUR) }));
    expect((await fetchReading(tracker)).progress).toMatchObject({ value: 10, outcome: 'Missed' });
  });
});

test('a new tracker skips a final with no endedAt that is corrected later', async () => {
  const fields = { tipTime: addTime(NOW, -2.5 * HOUR), endedAt: null };
  league.putGame(aFinalGame(fields), buildStats(10)).putGame(aGame(THURSDAY));
  const tracker = await addTracker();
  league.now += 10 * MINUTE;
  league.putGame(aFinalGame(fields), buildStats(12));
  expect(await fetchReading(tracker)).toMatchObject({ matchup: THURSDAY });
});

test('a Final status gives no outcome until the final box score arrives', async () => {
  league.putGame(aLiveGame(), buildStats(24));
  await fetchReading();
  league.putGame(aFinalGame(), buildStats(26));
  mergeReply(scoreboard, (await league.getGames(TUESDAY.date, 1)).body);

  expect(readingOf(PTS_25, useReplies.getState())).toMatchObject({
    matchup: { status: 'Final' },
    progress: { value: 24, outcome: undefined },
  });
  expect((await fetchReading()).progress.outcome).toBe('Hit');
});

describe('a box score correction', () => {
  test('turns Hit into Missed', async () => {
    league.putGame(aFinalGame(), buildStats(25));
    expect((await fetchReading()).progress.outcome).toBe('Hit');
    league.putGame(aFinalGame(), buildStats(24));
    expect((await fetchReading()).progress.outcome).toBe('Missed');
  });

  test('removes a badge', async () => {
    league.putGame(aFinalGame(), { ...buildStats(10), badges: [aBadge()] });
    expect((await fetchReading()).badges).toHaveLength(1);
    league.putGame(aFinalGame(), { badges: [] });
    expect((await fetchReading()).badges).toEqual([]);
  });
});

describe("a tracker on a player traded after Tuesday's final", () => {
  const NEW_TEAM_GAME = { ...WEDNESDAY, awayTeamId: LAL, homeTeamId: DEN };

  beforeEach(() => {
    league.players = [aPlayer({ teamId: DEN })];
    league.putGame(aFinalGame(TUESDAY), buildStats(31));
  });

  test.each([
    ["the old team's live game", aLiveGame(WEDNESDAY)],
    ['a final that the new team played without him', aFinalGame(NEW_TEAM_GAME)],
  ])('ignores %s', async (_, game) => {
    league.putGame(game, { lines: [aLine({ playerId: 7 })] });
    expect(await fetchReading()).toMatchObject({ matchup: TUESDAY });
  });

  test("follows the new team's live game", async () => {
    league.putGame(aLiveGame(NEW_TEAM_GAME), { lines: [aLine({ teamId: DEN, pts: 6 })] });
    expect(await fetchReading()).toMatchObject({
      matchup: { ...WEDNESDAY, atHome: true, opponent: 'LAL' },
      progress: { value: 6 },
    });
  });
});

test("a reading keeps its object identity when only a teammate's stats change", async () => {
  league.putGame(aLiveGame(), { lines: [aLine({ playerId: 7 }), aLine()], badges: [aBadge()] });
  const before = await fetchReading();
  league.putGame(aLiveGame({ awayScore: 73, clock: '3:50' }), {
    lines: [aLine({ playerId: 7, pts: 2 }), aLine()],
    badges: [aBadge({ playerId: 7 }), aBadge()],
  });
  expect(await fetchReading()).toBe(before);
});
