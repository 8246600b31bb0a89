import { readdirSync, readFileSync } from 'node:fs';
import mapValues from 'lodash/mapValues';
import { clockSeconds } from '@league/clock';
import { teamById } from '@league/teams';
import { describeRecorded, recordedPath } from '@test/fixtures/recorded';
import { startCommand } from '@test/support/commands';
import { aLeague, routesAt } from './harness';

const STATISTICS = {
  pts: 'points',
  reb: 'reboundsTotal',
  oreb: 'reboundsOffensive',
  dreb: 'reboundsDefensive',
  ast: 'assists',
  stl: 'steals',
  blk: 'blocks',
  tov: 'turnovers',
  pf: 'foulsPersonal',
  fgm: 'fieldGoalsMade',
  fga: 'fieldGoalsAttempted',
  tpm: 'threePointersMade',
  tpa: 'threePointersAttempted',
  ftm: 'freeThrowsMade',
  fta: 'freeThrowsAttempted',
  plusMinus: 'plusMinusPoints',
};

const read = (...parts: string[]) => readFileSync(recordedPath(...parts), 'utf8');

/** `PT04M12.00S`, in seconds. */
function secondsIn(duration: string) {
  const [minutes, seconds] = duration.match(/[\d.]+/g)!.map(Number);
  return minutes * 60 + seconds;
}

/** Runs the `import` command to its end, then the `server` command. */
async function importThenServe(...paths: string[]) {
  const { databaseUrl, serve } = await aLeague();
  const importer = startCommand('server/import.ts', paths, { DATABASE_URL: databaseUrl });
  expect(await importer.exited).toBe(0);
  return routesAt((await serve()).url);
}

function gameIn({ gameId, gameCode, gameTimeUTC, period, homeTeam, awayTeam }) {
  const periodScores = (team) => team.periods.map(({ score }) => score);
  return {
    id: Number(gameId),
    date: gameCode.replace(/(....)(..)(..).*/, '$1-$2-$3'),
    tipTime: new Date(gameTimeUTC).toISOString(),
    status: 'Final',
    period,
    homeTeamId: homeTeam.teamId,
    awayTeamId: awayTeam.teamId,
    homeScore: homeTeam.score,
    awayScore: awayTeam.score,
    periodScores: { home: periodScores(homeTeam), away: periodScores(awayTeam) },
  };
}

const playerIn = ({ personId, firstName, familyName, jerseyNum, teamId }) => ({
  id: personId,
  firstName,
  lastName: familyName,
  jersey: jerseyNum,
  teamId,
});

const lineIn = ({ personId, teamId, starter, played, statistics }) => ({
  playerId: personId,
  teamId,
  starter: starter === '1',
  played: played === '1',
  min: Math.floor(secondsIn(statistics.minutes)),
  ...mapValues(STATISTICS, (name) => statistics[name]),
});

const playIn = (action) => ({
  seq: action.orderNumber,
  period: action.period,
  clock: secondsIn(action.clock),
  ...(action.teamId && { teamId: action.teamId }),
  ...(action.description && { text: action.description }),
  homeScore: Number(action.scoreHome),
  awayScore: Number(action.scoreAway),
});

describeRecorded('recorded league files, through the importer and the routes', () => {
  it('give every score, period, line and play of all 44 games', async () => {
    const routes = await importThenServe(recordedPath('games'));
    const names = readdirSync(recordedPath('games')).filter((name) => name.startsWith('boxscore'));
    expect(names).toHaveLength(44);

    for (const name of names) {
      const box = JSON.parse(read('games', name)).game;
      const { actions } = JSON.parse(read('games', name.replace('boxscore', 'playbyplay'))).game;
      const listed = [box.awayTeam, box.homeTeam].flatMap(({ teamId, players }) =>
        players.map((player) => ({ ...player, teamId })),
      );
      const { game, players, lines, plays } = await routes.game(Number(box.gameId));

      expect(game).toMatchObject(gameIn(box));
      expect((await routes.games(game.date)).games).toContainEqual(game);
      expect(players).toMatchObject(listed.map(playerIn));
      expect(lines.map((line) => ({ ...line, min: clockSeconds(line.min) }))).toMatchObject(
        listed.map(lineIn),
      );
      expect(plays.map((play) => ({ ...play, clock: clockSeconds(play.clock) }))).toMatchObject(
        actions.map(playIn),
      );
    }
  }, 180_000);

  it.each(['2021-22', '2023-24', '2024-25', '2025-26-to-02-21'])(
    'give the official standings of %s',
    async (season) => {
      const inputs = readdirSync(recordedPath('seasons', season))
        .filter((name) => name !== 'standings.csv')
        .map((name) => recordedPath('seasons', season, name));
      const { standings } = await (await importThenServe(...inputs)).standings();

      const served = standings.map((row) => {
        const { abbreviation, conference, division } = teamById(row.teamId)!;
        const record = [row.wins, row.losses, row.confRank, row.divRank];
        const behind = [row.gamesBack, row.divGamesBack].map((games) => games.toFixed(1));
        return [abbreviation, conference, division, record, behind, row.streak, row.last10].join();
      });
      const official = read('seasons', season, 'standings.csv').replaceAll(' ', '');
      expect(served).toEqual(official.trim().split(/\r?\n/).slice(1));
    },
  );
});
