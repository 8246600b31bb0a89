import isEqual from 'lodash/isEqual';
import map from 'lodash/map';
import pick from 'lodash/pick';
import { DAY, leagueDate } from '@league/calendar';
import { ANNOUNCEMENT_LEAD_TIME, findLineupChanges } from '@league/derived/lineupChanges';
import { MAX_GAME_GAP, type DerivedUpdate } from '@league/derived/model';
import { findMoves, TRADE_REPORT_MARGIN } from '@league/derived/moves';
import type { Game } from '@league/model';
import type { Database, UpdatesTable } from '@server/db/schema';
import { anyOf } from '@server/db/write/statements';
import type { Write } from '@server/db/write/transaction';
import type { GameDraft } from './gameDrafts';
import { loadRecentGames } from './recentGames';
import { estimateTipTime } from './teamHistory';
import { createUpdateId, replaceUpdates } from './updates';

const MAX_UPDATE_AGE = 7 * DAY;

type GameListing = Pick<Game, 'date' | 'tipTime' | 'awayTeamId' | 'homeTeamId' | 'status'>;

/** Returns the earliest tip time of a game that can affect an unexpired update. */
function getFirstSourceTime({ at }: Write): number {
  return Date.parse(at) - MAX_UPDATE_AGE - MAX_GAME_GAP;
}

async function deriveUpdates(write: Write): Promise<DerivedUpdate[]> {
  const { db, at } = write;
  const now = Date.parse(at);
  const firstTime = getFirstSourceTime(write);
  const { lineups, appearances } = await loadRecentGames(
    db,
    leagueDate(firstTime),
    leagueDate(now),
  );
  const tradeReports = await db
    .selectFrom('updates')
    .select(['playerId', 'publishedAt'])
    .where('type', '=', 'Trade')
    .where('derived', '=', false)
    .where('publishedAt', '>=', new Date(firstTime - TRADE_REPORT_MARGIN).toISOString())
    .execute();
  return [...findLineupChanges(lineups), ...findMoves(appearances, tradeReports)].filter(
    ({ publishedAt }) => now - Date.parse(publishedAt) <= MAX_UPDATE_AGE,
  );
}

async function createRows(db: Database, updates: DerivedUpdate[]): Promise<UpdatesTable[]> {
  // A starter of a pre-game box score may not be stored as a player until the tip.
  const playerIds = anyOf(updates.flatMap(({ playerId }) => playerId ?? []));
  const players = await db.selectFrom('players').select('id').where('id', '=', playerIds).execute();
  return updates.map(
    ({ subjectId, otherTeamIds = [], playerId, playerName = null, ...update }) => ({
      ...update,
      id: createUpdateId(update.type, update.gameId, subjectId),
      otherTeamIds,
      playerId: players.find(({ id }) => id === playerId)?.id ?? null,
      playerName,
      severity: null,
      derived: true,
    }),
  );
}

/** Derives all lineup changes and moves again from the stored games, and deletes expired ones. */
export async function refreshDerivedUpdates(write: Write): Promise<void> {
  const { db } = write;
  const rows = await createRows(db, await deriveUpdates(write));
  const removedIds = map(await db.selectFrom('removedUpdates').select('id').execute(), 'id');
  const currentRows = rows.filter(({ id }) => !removedIds.includes(id));
  const stored = await db.selectFrom('updates').selectAll().where('derived', '=', true).execute();
  await replaceUpdates(write, currentRows, stored);
}

/** The part of a game that updates depend on. A basket changes none of it. */
function selectUpdateInput(game: GameListing | undefined): object {
  const listing = pick(game, 'date', 'tipTime', 'awayTeamId', 'homeTeamId');
  return { ...listing, isPostponed: game?.status === 'Postponed' };
}

/** Whether a pre-game box score has new details, or replaces the file time that dates its updates. */
function hasAnnouncementChanged(draft: GameDraft): boolean {
  const { stored, evidence, storedEvidence, detailChanged } = draft;
  const previous = storedEvidence.preGameBoxScore;
  if (evidence.preGameBoxScore === previous) return false;
  if (detailChanged || !previous || !stored) return true;
  return previous.fileTime < estimateTipTime(stored) - ANNOUNCEMENT_LEAD_TIME;
}

/** Whether saving `draft` can change a derived update. `next` is undefined for an unlisted game. */
export function affectsDerivedUpdates(
  write: Write,
  draft: GameDraft,
  next: GameListing | undefined,
): boolean {
  const { stored, playersChanged } = draft;
  const hasChanged =
    playersChanged ||
    hasAnnouncementChanged(draft) ||
    !isEqual(selectUpdateInput(stored), selectUpdateInput(next));
  if (!hasChanged) return false;
  // A league date ends less than two days after its UTC midnight.
  const isRecent = ({ date }: GameListing): boolean =>
    Date.parse(date) + 2 * DAY > getFirstSourceTime(write);
  return [stored, next].some((game) => game && isRecent(game));
}
