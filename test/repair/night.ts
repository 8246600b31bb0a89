import range from 'lodash/range';
import type { LeagueFile, LeagueGame } from '@dev/league/feed';
import {
  depthChartsFile,
  injuryReportFile,
  newsFile,
  rostersFile,
  SIMULATED_INJURIES,
} from '@dev/league/files/csv';
import { boxAsOf, gameFiles, scheduleFile, scoreboardFile } from '@dev/league/files/json';
import { simulateSeason } from '@dev/league/simulator/season';
import { listedAt, tipOf } from '@dev/league/timeline';
import { DAY, HOUR, leagueDate } from '@league/calendar';
import { formatGameId } from '@league/gameId';
import { teamById } from '@league/teams';
import type { Database } from '@server/db/schema';
import { removeGame, removeInjuries, removeUpdate } from '@server/repair/remove';
import { aNewsFile, anInjuryReport, aResultsFile } from '@test/fixtures/leagueFiles';
import { teamId, TIP } from '@test/fixtures/model';

// The games are seeded, and listed around the real time because the app runs on the real clock.
export const START_TIME = Date.now();

const SIMULATED_GAMES = [...simulateSeason(4, Date.parse(TIP))];
const FINAL_GAME = listedAt(SIMULATED_GAMES[0], START_TIME - 4 * HOUR);
const LIVE_GAME = listedAt(SIMULATED_GAMES[1], START_TIME - HOUR);
const UPCOMING_GAME = listedAt(SIMULATED_GAMES[2], START_TIME + 2 * HOUR);

const getGameId = ({ box }: LeagueGame) => Number(box.gameId);
const editBox = (game: LeagueGame, fields: object) => ({
  ...game,
  box: { ...game.box, ...fields },
});

/** One team has won games 1 to 3, and game 4 is tonight. */
const SERIES = range(1, 8).map((gameNumber) => {
  const game = listedAt(SIMULATED_GAMES[3], START_TIME + 3 * HOUR + (gameNumber - 4) * DAY);
  return editBox(game, { gameId: formatGameId(42600100 + gameNumber) });
});

const TONIGHT = [FINAL_GAME, LIVE_GAME, UPCOMING_GAME, SERIES[3]];
export const TONIGHT_GAME_IDS = TONIGHT.map(getGameId);

function createResults(...games: LeagueGame[]) {
  const rows = games.map((game) => {
    const { gameId, awayTeam, homeTeam } = game.box;
    const teams = [awayTeam.teamTricode, homeTeam.teamTricode];
    return [gameId, leagueDate(tipOf(game)), ...teams, awayTeam.score, homeTeam.score];
  });
  return aResultsFile(...rows);
}

/** Oldest first. */
export const RIGHT_FILES: Pick<LeagueFile, 'text'>[] = [
  scheduleFile([FINAL_GAME, LIVE_GAME, UPCOMING_GAME, ...SERIES]),
  { text: createResults(...SERIES.slice(0, 3)) },
  rostersFile(),
  depthChartsFile(),
  newsFile(START_TIME - DAY),
  injuryReportFile(START_TIME, SIMULATED_INJURIES.slice(0, 10)),
  ...gameFiles(FINAL_GAME, 200),
  injuryReportFile(START_TIME),
  ...gameFiles(LIVE_GAME, 50),
  ...gameFiles(FINAL_GAME),
  ...gameFiles(LIVE_GAME, 150),
];

export interface WrongFile {
  label: string;
  text: string;
  /** The item that the operator removes afterwards. */
  item: string;
  remove(db: Database): Promise<unknown>;
}

function createWrongGameFile(label: string, game: LeagueGame, text: string): WrongFile {
  const gameId = getGameId(game);
  const item = `game ${gameId}`;
  return { label: `${label} of ${item}`, text, item, remove: (db) => removeGame(db, gameId) };
}

/** A Final with too many points, another game's players, and a record night for a stranger. */
function corruptBox(game: LeagueGame) {
  const otherGame = game === FINAL_GAME ? LIVE_GAME : FINAL_GAME;
  const [star, ...others] = otherGame.box.homeTeam.players;
  const stranger = { ...star, personId: 999, statistics: { ...star.statistics, points: 90 } };
  const players = [stranger, { ...stranger, personId: star.personId }, ...others];
  return editBox(game, { homeTeam: { ...game.box.homeTeam, score: 400, players } });
}

function createWrongGameFiles(game: LeagueGame): WrongFile[] {
  const createScoreboard = (fields: object) =>
    scoreboardFile(leagueDate(tipOf(game)), [{ ...boxAsOf(game, 0), ...fields }]).text;
  const createBox = (actionCount: number, fields: object) =>
    JSON.stringify({ game: { ...boxAsOf(game, actionCount), ...fields } });
  const otherGames = [...new Set([...TONIGHT, ...SERIES])].filter((other) => other !== game);

  return Object.entries({
    'period 9': createBox(60, { period: 9 }),
    'a false Final': createBox(300, { gameStatus: 3 }),
    'a corrupt box score': gameFiles(corruptBox(game))[0].text,
    'plays to the end': gameFiles(game)[1].text,
    'a wrong result': createResults(corruptBox(game)),
    'a postponement': createScoreboard({ gameStatusText: 'PPD' }),
    'a cancellation': createScoreboard({ gameStatusText: 'Cancelled' }),
    'a wrong date': createScoreboard({ gameTimeUTC: new Date(START_TIME + 3 * DAY).toISOString() }),
    'an omission': scheduleFile(otherGames).text,
  }).map(([label, text]) => createWrongGameFile(label, game, text));
}

const INVENTED_GAME = editBox(UPCOMING_GAME, { gameId: '0022601229' });
const INJURED_TEAM = SIMULATED_INJURIES[0].team;

export const WRONG_FILES: WrongFile[] = [
  ...TONIGHT.flatMap(createWrongGameFiles),
  createWrongGameFile('an invented listing', INVENTED_GAME, gameFiles(INVENTED_GAME, 0)[0].text),
  createWrongGameFile('an invented Final', INVENTED_GAME, gameFiles(INVENTED_GAME)[0].text),
  ...[0, 1].map((daysAhead) => ({
    label: `an injury report ${daysAhead} days ahead`,
    text: anInjuryReport([
      leagueDate(START_TIME + daysAhead * DAY),
      INJURED_TEAM,
      'Test',
      'Out',
      '',
    ]),
    item: 'injuries',
    remove: (db: Database) => removeInjuries(db, teamById(teamId(INJURED_TEAM))!),
  })),
  {
    label: 'false news',
    text: aNewsFile(['Trade', 'BOS', '', 'Test item', '', leagueDate(START_TIME)]),
    item: 'update',
    async remove(db) {
      const query = db.selectFrom('updates').select('id').where('headline', '=', 'Test item');
      return removeUpdate(db, (await query.executeTakeFirstOrThrow()).id);
    },
  },
];
