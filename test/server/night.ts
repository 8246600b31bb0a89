import type { LeagueFile, LeagueGame } from '@dev/league/feed';
import { gameFiles } from '@dev/league/files/json';
import { simulateSeason } from '@dev/league/simulator/season';
import { listedAt } from '@dev/league/timeline';
import { DAY, leagueDate } from '@league/calendar';
import { aDepthChartFile, aNewsFile, aResultsFile, aRosterFile } from '@test/fixtures/leagueFiles';
import { TIP } from '@test/fixtures/model';

export const TONIGHT = leagueDate(Date.parse(TIP));

export const [GAME, OTHER_GAME, THIRD_GAME] = simulateSeason(3, Date.parse(TIP));

export const idOf = ({ box }: LeagueGame) => Number(box.gameId);

export const GAME_ID = idOf(GAME);

export const daysLater = (game: LeagueGame, days: number) =>
  listedAt(game, Date.parse(TIP) + days * DAY);

/** The box score alone, after the first `count` actions. */
export const boxFile = (game: LeagueGame, count?: number) => gameFiles(game, count)[0];

export const starOf = ({ box }: LeagueGame) => box.homeTeam.players[0];

/** A final box score in which only the star has points, rebounds or assists. */
export function boxStarring(game: LeagueGame, statistics: Record<string, number>): LeagueFile {
  const edited = structuredClone(game);
  for (const player of [...edited.box.awayTeam.players, ...edited.box.homeTeam.players]) {
    Object.assign(player.statistics, { points: 0, reboundsTotal: 0, assists: 0 });
  }
  Object.assign(starOf(edited).statistics, statistics);
  return boxFile(edited);
}

const csvFile =
  (name: string, build: typeof aResultsFile) =>
  (...rows: string[]): LeagueFile => ({ name, text: build(...rows.map((row) => row.split(','))) });

export const resultRows = csvFile('results.csv', aResultsFile);
export const rosterRows = csvFile('rosters.csv', aRosterFile);
export const depthRows = csvFile('depth.csv', aDepthChartFile);
export const newsRows = csvFile('news.csv', aNewsFile);

export const TRADE = newsRows(
  'Trade,BOS,Marlon Quill,Quill joins,For a pick.,2025-01-05T12:00:00Z',
);

const IMPORT_FIELDS = ['generation', 'revision', 'updatedAt', 'earnedAt'];

/** A reply without the fields that tell when, and into which database, its files were imported. */
export const withoutImportTimes = (reply: object) =>
  JSON.parse(JSON.stringify(reply, (key, value) => (IMPORT_FIELDS.includes(key) ? 0 : value)));
