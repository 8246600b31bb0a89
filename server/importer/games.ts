import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import pick from 'lodash/pick';
import { DAY, leagueDate, MINUTE } from '@league/calendar';
import { isInPlay } from '@league/game';
import { gameTypeOf } from '@league/gameId';
import type { GamesTable } from '@server/db/schema';
import { noteChange } from '@server/db/write/gameChanges';
import { anyOf, upsert } from '@server/db/write/statements';
import type { Write } from '@server/db/write/transaction';
import { reviewCareerHighs } from './careerHighs';
import { NO_EVIDENCE, type Evidence } from './evidence';
import { stateOf, type GameState } from './gameState';

/** A game while one file is being applied to it. */
export interface GameDraft {
  readonly id: number;
  readonly stored: GamesTable | undefined;
  readonly storedEvidence: Evidence;
  evidence: Evidence;
  /** Whether its lines or plays changed. */
  detailChanged?: boolean;
  /** Whether its box score names other players than before, or names them differently. */
  playersChanged?: boolean;
  /** The players whose lines changed or went. */
  playersToReview?: number[];
}

// Longer than any break in a game.
const JUST_SEEN = 30 * MINUTE;

/** Files of a night long past may also be imported live first, but that game did not just end. */
function wasJustLive(game: GamesTable, now: number): boolean {
  const isRecent = game.date >= leagueDate(now - DAY);
  return isInPlay(game) && isRecent && now - Date.parse(game.updatedAt) <= JUST_SEEN;
}

function endOf({ at }: Write, { stored, evidence }: GameDraft): string | null {
  const known = evidence.plays?.endedAt ?? stored?.endedAt;
  return known ?? (stored && wasJustLive(stored, Date.parse(at)) ? at : null);
}

function resultOf(game: GameState | undefined): Partial<GameState> | undefined {
  if (game?.status !== 'Final') return undefined;
  return pick(game, 'date', 'homeTeamId', 'awayTeamId', 'homeScore', 'awayScore');
}

/** The game's next revision, if anything about it changed. */
function revise(write: Write, draft: GameDraft): GamesTable | undefined {
  const { id, stored, evidence, detailChanged, playersChanged } = draft;
  const state = stateOf(evidence);
  if (!state) return undefined;
  const endedAt = state.status === 'Final' ? endOf(write, draft) : null;
  if (!detailChanged && isEqual(stored, { ...stored, ...state, endedAt })) return undefined;

  const { revision, at: updatedAt } = write;
  const playersRevision = playersChanged ? revision : (stored?.playersRevision ?? 0);
  const game = {
    statusNote: null,
    ifNecessary: false,
    boxScoreAt: null,
    ...stored,
    id,
    ...state,
    endedAt,
    revision,
    playersRevision,
    updatedAt,
  };
  if (stored) noteChange(write, stored);
  noteChange(write, game);
  if (gameTypeOf(id) === 'Regular' && !isEqual(resultOf(stored), resultOf(game))) {
    write.changedTopics.add('standings');
  }
  return game;
}

/** A game that moves to another date changes its place in each of its players' careers. */
async function playersToReview({ db }: Write, drafts: GameDraft[]): Promise<number[]> {
  const moved = drafts
    .filter(
      ({ stored, evidence }) => stored?.playersRevision && stored.date !== stateOf(evidence)?.date,
    )
    .map(({ id }) => id);
  const inMoved = db.selectFrom('lines').select('playerId').where('gameId', '=', anyOf(moved));
  const lines = moved.length ? await inMoved.execute() : [];
  return [
    ...drafts.flatMap((draft) => draft.playersToReview ?? []),
    ...lines.map(({ playerId }) => playerId),
  ];
}

async function save(write: Write, drafts: GameDraft[]): Promise<void> {
  const newEvidence = drafts
    .filter((draft) => !isEqual(draft.evidence, draft.storedEvidence))
    .map(({ id, evidence }) => ({ gameId: id, evidence: JSON.stringify(evidence) }));
  const revised = drafts.flatMap((draft) => revise(write, draft) ?? []);
  await upsert(write.db, 'gameEvidence', ['gameId'], newEvidence);
  await upsert(write.db, 'games', ['id'], revised);
  await reviewCareerHighs(write, await playersToReview(write, drafts));
}

/** Lets `apply` add each item to the draft of its game, then stores what changed. */
export async function updateGames<Item extends { gameId: number }>(
  write: Write,
  items: readonly Item[],
  apply: (draft: GameDraft, item: Item) => void | Promise<void>,
): Promise<void> {
  const { db } = write;
  const ids = anyOf(items.map(({ gameId }) => gameId));
  const storedGames = db.selectFrom('games').selectAll().where('id', '=', ids);
  const storedEvidence = db.selectFrom('gameEvidence').selectAll().where('gameId', '=', ids);
  const games = keyBy(await storedGames.execute(), 'id');
  const records = keyBy(await storedEvidence.execute(), 'gameId');

  const drafts = new Map<number, GameDraft>();
  for (const item of items) {
    const id = item.gameId;
    const evidence = records[id]?.evidence ?? NO_EVIDENCE;
    const draft = drafts.get(id) ?? { id, stored: games[id], storedEvidence: evidence, evidence };
    drafts.set(id, draft);
    await apply(draft, item);
  }
  await save(write, [...drafts.values()]);
}
