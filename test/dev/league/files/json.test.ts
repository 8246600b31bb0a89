import { scheduleFile, scoreboardFile } from '@dev/league/files/json';
import { simulateSeason } from '@dev/league/simulator/season';
import { leagueDate } from '@league/calendar';
import { TIP } from '@test/fixtures/model';

const tip = Date.parse(TIP);
const [game] = simulateSeason(1, tip);

it.each([
  ['schedule', scheduleFile([game])],
  ['scoreboard', scoreboardFile(leagueDate(tip), [game.box])],
])('a %s has no field that only a box score has', (_, { text }) => {
  expect(text).toContain(game.box.gameId);
  expect(text).not.toMatch(/"(players|statistics|arena|officials|attendance)":/);
});

it('a schedule has the arena, label and TV channel under the league’s field names', () => {
  const scheduleDetails = {
    gameLabel: 'NBA Cup',
    gameSubLabel: 'East Group A',
    nationalTvChannel: 'Arc TV',
  };
  const { leagueSchedule } = JSON.parse(scheduleFile([{ ...game, scheduleDetails }]).text);
  expect(leagueSchedule.gameDates[0].games[0]).toMatchObject({
    arenaName: game.box.arena.arenaName,
    arenaCity: game.box.arena.arenaCity,
    arenaState: expect.stringMatching(/^[A-Z]{2}$/),
    gameLabel: 'NBA Cup',
    gameSubLabel: 'East Group A',
    broadcasters: { nationalTvBroadcasters: [{ broadcasterDisplay: 'Arc TV' }] },
  });
});
