import max from 'lodash/max';
import { isInPlay } from '@league/game';
import {
  formatSeason,
  getCenturyIdRanges,
  getGameIdRange,
  POSTSEASON_TYPES,
  seasonOf,
} from '@league/gameId';
import type { Game } from '@league/model';
import type { PlayoffsReply } from '@league/replies';
import { buildBracket } from '@league/season/bracket';
import type { GamesTable } from '../schema';
import { toGame } from './rows';
import type { Snapshot } from './snapshot';
import { EPOCH, readVersion } from './version';

/**
 * Resets the fields that change with a basket or a box score, so that those leave the reply as it
 * is. With revision 0, a copy of the game from any other route is newer.
 */
export function toBracketGame(row: GamesTable): Game {
  const game = {
    ...toGame(row),
    periodScores: { home: [], away: [] },
    revision: 0,
    updatedAt: EPOCH,
  };
  if (!isInPlay(game)) return game;
  return { ...game, status: 'Live', period: 0, clock: '', homeScore: 0, awayScore: 0 };
}

/** Reads one primary key entry for each id range, however many seasons are stored. */
async function readLatestPostseason(snapshot: Snapshot): Promise<number | undefined> {
  const seasons: number[] = [];
  for (const idRange of POSTSEASON_TYPES.flatMap(getCenturyIdRanges)) {
    const lastGame = await snapshot
      .selectFrom('games')
      .select('id')
      .where((eb) => eb.between('id', ...idRange))
      .orderBy('id', 'desc')
      .limit(1)
      .executeTakeFirst();
    if (lastGame) seasons.push(seasonOf(lastGame.id));
  }
  return max(seasons);
}

export async function readPlayoffs(snapshot: Snapshot): Promise<PlayoffsReply> {
  const version = await readVersion(snapshot, ['playoffs']);
  const season = await readLatestPostseason(snapshot);
  if (season === undefined) return { ...version, playIn: [], series: [] };

  const rows = await snapshot
    .selectFrom('games')
    .selectAll()
    .where((eb) =>
      eb.or(POSTSEASON_TYPES.map((type) => eb.between('id', ...getGameIdRange(type, season)))),
    )
    .execute();
  return { ...version, season: formatSeason(season), ...buildBracket(rows.map(toBracketGame)) };
}
