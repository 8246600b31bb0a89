import differenceBy from 'lodash/differenceBy';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import isMatch from 'lodash/isMatch';
import keyBy from 'lodash/keyBy';
import map from 'lodash/map';
import { HOUR } from '@league/calendar';
import type { Database } from '@server/db/schema';
import { anyOf, upsert } from '@server/db/write/statements';
import type { BoxLine } from '@server/feed/boxScore';
import type { GameDraft } from './gameDrafts';

const BADGE_STATS = ['pts', 'reb', 'ast', 'stl', 'blk'] as const;
const PLAYER_FIELDS = [
  'playerId',
  'teamId',
  'firstName',
  'lastName',
  'position',
  'jersey',
  'starter',
] as const;
const LONGEST_GAME = 5 * HOUR;

export interface LinesReplacement {
  draft: GameDraft;
  lines: BoxLine[];
  isFinal: boolean;
  /** For the lines whose badge stats change. */
  statsChangedAt: string;
}

type TimedLine = BoxLine & { statsChangedAt: string };

/** A file from long after the tip dates its stats to the game, so that they raise no alert. */
export function getStatsChangedAt(fileTime: number, tipTime: number): string {
  return new Date(Math.min(fileTime, tipTime + LONGEST_GAME)).toISOString();
}

function listPlayerFields(lines: BoxLine[]): unknown[] {
  return lines.map((line) => PLAYER_FIELDS.map((field) => line[field]));
}

function findChangedLines(
  { lines, statsChangedAt }: LinesReplacement,
  storedLines: TimedLine[],
): TimedLine[] {
  const storedByPlayer = keyBy(storedLines, 'playerId');
  return lines.flatMap((line) => {
    const stored = storedByPlayer[line.playerId];
    if (stored && isMatch(stored, line)) return [];
    const hasSameStats = stored && BADGE_STATS.every((stat) => stored[stat] === line[stat]);
    return { ...line, statsChangedAt: hasSameStats ? stored.statsChangedAt : statsChangedAt };
  });
}

/** Writes the lines that differ from the stored ones, and records the changes in each draft. */
export async function replaceLines(db: Database, replacements: LinesReplacement[]): Promise<void> {
  const allStoredLines = await db
    .selectFrom('lines')
    .selectAll()
    .where('gameId', '=', anyOf(replacements.map(({ draft }) => draft.id)))
    .orderBy('boxOrder')
    .execute();
  const storedByGame = groupBy(allStoredLines, 'gameId');

  const allChangedLines: TimedLine[] = [];
  for (const replacement of replacements) {
    const { draft, lines, isFinal } = replacement;
    const storedLines = storedByGame[draft.id] ?? [];
    const changedLines = findChangedLines(replacement, storedLines);
    allChangedLines.push(...changedLines);

    const removedIds = map(differenceBy(storedLines, lines, 'playerId'), 'playerId');
    if (removedIds.length > 0) {
      const gameLines = db.deleteFrom('lines').where('gameId', '=', draft.id);
      await gameLines.where('playerId', '=', anyOf(removedIds)).execute();
    }

    if (changedLines.length + removedIds.length > 0) draft.detailChanged = true;
    draft.playersChanged = !isEqual(listPlayerFields(storedLines), listPlayerFields(lines));
    // Final lines are reviewed whole, so that reading their file again applies the current rules.
    draft.affectedPlayerIds = [...map(isFinal ? lines : changedLines, 'playerId'), ...removedIds];
  }
  await upsert(db, 'lines', ['gameId', 'playerId'], allChangedLines);
}

/** Deletes all of a game's lines, and records that in `draft`. Returns their number. */
export async function deleteLines(db: Database, draft: GameDraft): Promise<number> {
  const query = db.deleteFrom('lines').where('gameId', '=', draft.id).returning('playerId');
  const lines = await query.execute();
  draft.detailChanged = true;
  draft.playersChanged = true;
  draft.affectedPlayerIds = map(lines, 'playerId');
  return lines.length;
}
