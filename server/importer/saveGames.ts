import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import uniq from 'lodash/uniq';
import { gameTypeOf, isPostseason } from '@league/gameId';
import type { Game } from '@league/model';
import { toBracketGame } from '@server/db/read/playoffs';
import type { GamesTable } from '@server/db/schema';
import { noteChange } from '@server/db/write/gameChanges';
import { anyOf, upsert } from '@server/db/write/statements';
import type { Write } from '@server/db/write/transaction';
import { findPlayersToReview, reviewCareerHighs } from './careerHighs';
import { affectsDerivedUpdates, refreshDerivedUpdates } from './derivedUpdates';
import { deriveEndTime } from './endTime';
import type { GameDraft, GameDrafts } from './gameDrafts';
import { deriveListedGames, type ListedGame } from './listedGames';
import { applyPlayerGames } from './playerGames';
import { refreshPlayers } from './players';
import { refreshSeasonTotals } from './seasonTotals';

interface GameChange extends GameDraft {
  /** The game's next row, or undefined if the game is not listed. */
  next: GamesTable | undefined;
}

/** Returns `draft.stored` itself if nothing changed, and otherwise the next revision. */
function createNextRow(write: Write, draft: GameDraft, game: ListedGame): GamesTable {
  const { id, stored, detailChanged, playersChanged } = draft;
  const endedAt = deriveEndTime(draft, game);
  if (stored && !detailChanged && isEqual(stored, { ...stored, ...game, endedAt })) return stored;

  const { revision, at: updatedAt } = write;
  const playersRevision = playersChanged ? revision : (stored?.playersRevision ?? 0);
  return { id, ...game, endedAt, revision, playersRevision, updatedAt };
}

function selectStandingsInput(game: GamesTable | undefined): Partial<GamesTable> | undefined {
  if (game?.status !== 'Final' || gameTypeOf(game.id) !== 'Regular') return undefined;
  return pick(game, 'date', 'homeTeamId', 'awayTeamId', 'homeScore', 'awayScore');
}

function selectBracketInput(game: GamesTable | undefined): Game | undefined {
  return game && isPostseason(game.id) ? toBracketGame(game) : undefined;
}

function markTopicsChanged(write: Write, { stored, next }: GameChange): void {
  if (stored) noteChange(write, stored);
  if (next) noteChange(write, next);
  if (!isEqual(selectStandingsInput(stored), selectStandingsInput(next))) {
    // Rosters show the averages of the standings' season, which any result can change.
    write.changedTopics.add('standings').add('averages');
  }
  if (!isEqual(selectBracketInput(stored), selectBracketInput(next))) {
    write.changedTopics.add('playoffs');
  }
}

async function writeGameRows({ db, at }: Write, changes: GameChange[]): Promise<void> {
  const rows = changes.flatMap(({ next }) => next ?? []);
  await upsert(db, 'games', ['id'], rows);

  const addedIds = changes.filter(({ stored }) => !stored).map(({ id }) => id);
  if (addedIds.length > 0) {
    await db.deleteFrom('removedGames').where('gameId', '=', anyOf(addedIds)).execute();
  }

  const removedIds = changes.filter(({ next }) => !next).map(({ id }) => id);
  if (removedIds.length > 0) {
    await db.deleteFrom('games').where('id', '=', anyOf(removedIds)).execute();
    const tombstones = removedIds.map((gameId) => ({ gameId, removedAt: at }));
    await upsert(db, 'removedGames', ['gameId'], tombstones);
  }
}

/** A game that moves changes its position in the career of each of its players. */
async function findPlayersOfMovedGames({ db }: Write, changes: GameChange[]): Promise<number[]> {
  const movedIds = changes
    .filter(({ stored }) => stored?.boxScoreAt)
    .filter(({ stored, next }) => stored?.date !== next?.date || stored?.tipTime !== next?.tipTime)
    .map(({ id }) => id);
  if (movedIds.length === 0) return [];
  const query = db.selectFrom('lines').select('playerId').where('gameId', '=', anyOf(movedIds));
  return (await query.execute()).map(({ playerId }) => playerId);
}

function getAffectedPlayerIds(drafts: GameDraft[]): number[] {
  return uniq(drafts.flatMap(({ affectedPlayerIds }) => affectedPlayerIds ?? []));
}

/** Stores the drafts' evidence, and everything that is derived from it. */
export async function saveGameDrafts(write: Write, draftsById: GameDrafts): Promise<void> {
  const { db } = write;
  const drafts = [...draftsById.values()];
  await applyPlayerGames(db, drafts);

  const evidenceRows = drafts
    .filter(({ evidence, storedEvidence }) => evidence !== storedEvidence)
    .map(({ id, evidence }) => ({ gameId: id, evidence: JSON.stringify(evidence) }));
  await upsert(db, 'gameEvidence', ['gameId'], evidenceRows);

  const spans = await db.selectFrom('scheduleSpans').selectAll().execute();
  const listedGames = deriveListedGames(drafts, spans);
  const changes = drafts
    .map((draft): GameChange => {
      const game = listedGames.get(draft.id);
      return { ...draft, next: game && createNextRow(write, draft, game) };
    })
    .filter(({ stored, next }) => next !== stored);
  for (const change of changes) markTopicsChanged(write, change);
  await writeGameRows(write, changes);
  await refreshSeasonTotals(db, changes);

  const movedPlayerIds = await findPlayersOfMovedGames(write, changes);
  const withNewPlayers = drafts.filter(({ playersChanged }) => playersChanged);
  await refreshPlayers(write, [...movedPlayerIds, ...getAffectedPlayerIds(withNewPlayers)]);
  await reviewCareerHighs(write, [...movedPlayerIds, ...(await findPlayersToReview(db, drafts))]);
  if (drafts.some((draft) => affectsDerivedUpdates(write, draft, listedGames.get(draft.id)))) {
    await refreshDerivedUpdates(write);
  }
}
