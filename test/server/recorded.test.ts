import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import { clockSeconds } from '@league/clock';
import { teamById } from '@league/teams';
import { describeRecorded, recordedPath } from '@test/fixtures/recorded';
import { findRecordedGameDirectories } from '@test/fixtures/recordedGames';
import { startCommand } from '@test/support/commands';
import { aLeague, aServer, routesAt } from './harness';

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

const TEAM_STATISTICS = {
  ...omit(STATISTICS, 'dreb', 'plusMinus'),
  tov: 'turnoversTotal',
  teamReb: 'reboundsTeam',
  teamTov: 'turnoversTeam',
  paintPts: 'pointsInThePaint',
  fastBreakPts: 'pointsFastBreak',
  secondChancePts: 'pointsSecondChance',
  benchPts: 'benchPoints',
};

const read = (...parts: string[]) => readFileSync(recordedPath(...parts), 'utf8');
const readGameFile = (filePath: string) => JSON.parse(readFileSync(filePath, 'utf8')).game;

const getTeamStats = ({ statistics }) => mapValues(TEAM_STATISTICS, (name) => statistics[name]);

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
  it('give every score, period, line, team stat and play of every game', async () => {
    const directories = findRecordedGameDirectories();
    const routes = await importThenServe(...directories);
    const boxScorePaths = directories.flatMap((directory) =>
      readdirSync(directory)
        .filter((name) => name.startsWith('boxscore_'))
        .map((name) => path.join(directory, name)),
    );
    expect(boxScorePaths.length).toBeGreaterThanOrEqual(44);

    for (const boxScorePath of boxScorePaths) {
      const box = readGameFile(boxScorePath);
      const { actions } = readGameFile(boxScorePath.replace('boxscore_', 'playbyplay_'));
      const listed = [box.awayTeam, box.homeTeam].flatMap(({ teamId, players }) =>
        players.map((player) => ({ ...player, teamId })),
      );
      const { game, players, lines, teamStats, plays } = await routes.game(Number(box.gameId));

      expect(game).toMatchObject(gameIn(box));
      expect((await routes.games(game.date)).games).toContainEqual(game);
      expect(teamStats).toEqual({
        away: getTeamStats(box.awayTeam),
        home: getTeamStats(box.homeTeam),
      });
      expect(players).toMatchObject(listed.map(playerIn));
      expect(lines.map((line) => ({ ...line, min: clockSeconds(line.min) }))).toMatchObject(
        listed.map(lineIn),
      );
      expect(plays.map((play) => ({ ...play, clock: clockSeconds(play.clock) }))).toMatchObject(
        actions.map(playIn),
      );
    }
  }, 180_000);

  const serveMidGameFile = (name: string) => aServer([{ name, text: read('mid-game', name) }]);

  it('give the preview of a pre-game box score', async () => {
    const server = await serveMidGameFile('boxscore_0022500775_pregame.json');
    const { arena, officials, starters, inactive } = await server.preview(22500775);

    expect(arena).toEqual({ name: 'Spectrum Center', city: 'Charlotte' });
    expect(officials).toEqual(['Pat Fraher', 'Mitchell Ervin', 'Michael Smith']);
    expect(starters.map(({ lastName }) => lastName).join()).toBe(
      'Risacher,Johnson,Okongwu,Daniels,Alexander-Walker,Knueppel,Williams,Kalkbrenner,Miller,Ball',
    );
    expect(inactive.map(({ lastName, reason }) => `${lastName}: ${reason}`)).toEqual([
      'Dennis: G League (two-way)',
      "Đurišić: Coach's decision",
      'Houstan: G League (two-way)',
      'Koloko: Inactive',
      'Kuminga: Left Knee; Bone Bruise',
      'Bridges: League suspension',
      'Diabaté: League suspension',
      'Evbuomwan: G League (two-way)',
      'McNeeley: Left Ankle; Sprain',
      'Reeves: G League (two-way)',
      'White: Left Calf; Strain',
    ]);
  });

  it('give the situation of a box score from the second quarter', async () => {
    const server = await serveMidGameFile('boxscore_0042300402_q2.json');
    const { situation, players, lines } = await server.game(42300402);
    const onCourt = players.filter((_, index) => lines[index].onCourt);

    expect(situation).toEqual({
      away: { timeoutsLeft: 6, inBonus: false },
      home: { timeoutsLeft: 5, inBonus: false },
    });
    expect(onCourt.map(({ lastName }) => lastName).join()).toBe(
      'Jones Jr.,Washington,Doncic,Lively II,Green,Tatum,Horford,White,Holiday,Pritchard',
    );
  });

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
