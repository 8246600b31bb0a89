import times from 'lodash/times';
import { aBoxScore, aSchedule, aScoreboard } from '@test/fixtures/leagueFiles';
import { aGame, aLiveGame, DEN, GAME_ID, LAL, NOW } from '@test/fixtures/model';
import { addMinutes, setUpStatus } from './harness';

const { league, getProblems, getMessages } = setUpStatus();

const lateGame = aGame({ id: GAME_ID + 1, awayTeamId: LAL, homeTeamId: DEN, tipTime: NOW });
const createGames = (count: number) => times(count, (index) => aGame({ id: GAME_ID + index }));

test('a game night with current files has no problems', async () => {
  await league.put(aSchedule(aGame(), lateGame), aBoxScore(aLiveGame()));
  expect(await getProblems()).toEqual([]);
});

test('a stopped importer shows in every game of the night', async () => {
  await league.put(aSchedule(aGame(), lateGame), aBoxScore(aLiveGame()));
  expect(await getProblems(addMinutes(NOW, 30))).toEqual([
    { code: 'stalled-game', message: expect.stringContaining('0022600501') },
    { code: 'overdue-tip', message: expect.stringContaining('0022600502') },
  ]);
});

test('lists a full night of problems', async () => {
  await league.put(aScoreboard(...createGames(15)));
  const messages = await getMessages('overdue-tip');
  expect(messages).toHaveLength(15);
  expect(messages.at(-1)).toContain('0022600515');
});

test('counts the problems of one code beyond the first 15', async () => {
  await league.put(aScoreboard(...createGames(19)));
  const messages = await getMessages('overdue-tip');
  expect(messages.slice(15)).toEqual(['Not listed: 4 more of this kind.']);
});
