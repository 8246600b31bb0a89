import keyBy from 'lodash/keyBy';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import { formatSeason, gameTypeOf, seasonOf, SERIALS } from '@league/gameId';
import type { PlayerReply } from '@league/replies';
import { getPerGame } from '@league/season/averages';
import { AVERAGED_GAME_TYPES, type GameLogEntry, type SeasonAverages } from '@league/season/model';
import type { Topic } from '../changes';
import type { SeasonTotalsTable } from '../schema';
import { anyOf } from '../write/statements';
import { toBadges, toGame, toLine } from './rows';
import type { Snapshot } from './snapshot';
import { readVersion } from './version';

export const PLAYER_TOPICS: Topic[] = ['averages', 'players'];

const MIN_LOG_LENGTH = 10;

interface PlayerResult {
  generation: string;
  /** Null if no player has the id. */
  reply: PlayerReply | null;
}

const getSeason = ({ baseGameId }: SeasonTotalsTable): number => seasonOf(baseGameId);

function listSeasonAverages(career: SeasonTotalsTable[]): SeasonAverages[] {
  return career.flatMap((totals) => {
    const gameType = AVERAGED_GAME_TYPES.find((type) => type === gameTypeOf(totals.baseGameId));
    if (!gameType) return [];
    const season = formatSeason(getSeason(totals));
    return { season, gameType, gamesPlayed: totals.gamesPlayed, perGame: getPerGame(totals) };
  });
}

/** Returns the totals of the fewest latest seasons that hold `MIN_LOG_LENGTH` games, or all. */
function selectLogSeasons(career: SeasonTotalsTable[]): SeasonTotalsTable[] {
  for (const firstSeason of career.map(getSeason)) {
    const recent = career.filter((totals) => getSeason(totals) >= firstSeason);
    if (sumBy(recent, 'gamesPlayed') >= MIN_LOG_LENGTH) return recent;
  }
  return career;
}

/** Returns the games that `totals` sums. */
async function readLogEntries(
  snapshot: Snapshot,
  { playerId, baseGameId }: SeasonTotalsTable,
): Promise<GameLogEntry[]> {
  const lines = await snapshot
    .selectFrom('lines')
    .selectAll()
    .where('playerId', '=', playerId)
    .where((eb) => eb.between('gameId', baseGameId, baseGameId + SERIALS - 1))
    .where('played', '=', true)
    .execute();
  const games = await snapshot
    .selectFrom('games')
    .selectAll()
    .where('id', '=', anyOf(lines.map(({ gameId }) => gameId)))
    .execute();
  const gamesById = keyBy(games, 'id');
  return lines.flatMap((line) => {
    const game = gamesById[line.gameId];
    if (!game?.boxScoreAt?.final) return [];
    return { ...toLine(line), game: toGame(game), badges: toBadges(line) };
  });
}

/** `career` is newest first. Only the seasons in the log are read, so a long career costs no more. */
async function readGameLog(
  snapshot: Snapshot,
  career: SeasonTotalsTable[],
): Promise<GameLogEntry[]> {
  const entries: GameLogEntry[] = [];
  for (const totals of selectLogSeasons(career)) {
    entries.push(...(await readLogEntries(snapshot, totals)));
  }
  const [latestSeason] = career.map(getSeason);
  return orderBy(entries, ['game.date', 'gameId'], ['desc', 'desc']).filter(
    ({ gameId }, index) => index < MIN_LOG_LENGTH || seasonOf(gameId) === latestSeason,
  );
}

export async function readPlayer(snapshot: Snapshot, id: number): Promise<PlayerResult> {
  const version = await readVersion(snapshot, PLAYER_TOPICS);
  const { generation } = version;
  const player = await snapshot
    .selectFrom('players')
    .select(['id', 'firstName', 'lastName', 'position', 'jersey', 'teamId', 'onRoster'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!player) return { generation, reply: null };

  const query = snapshot.selectFrom('seasonTotals').selectAll().where('playerId', '=', id);
  const career = orderBy(await query.execute(), [getSeason, 'baseGameId'], ['desc', 'desc']);
  const seasons = listSeasonAverages(career);
  const games = await readGameLog(snapshot, career);
  return { generation, reply: { ...version, player, seasons, games } };
}
