import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import isMatch from 'lodash/isMatch';
import keyBy from 'lodash/keyBy';
import { HOUR } from '@league/calendar';
import { anyOf, upsert } from '@server/db/write/statements';
import type { BoxLine, BoxScore } from '@server/feed/boxScore';
import { addReport, supersedes } from '../evidence';
import type { FileImport, StoreResult } from '../fileImport';
import type { GameDraft } from '../gameDrafts';
import { updateGames } from '../games';

const BADGE_STATS = ['pts', 'reb', 'ast', 'stl', 'blk'] as const;
const PLAYER_FIELDS = [
  'playerId',
  'teamId',
  'firstName',
  'lastName',
  'position',
  'jersey',
] as const;
const LONGEST_GAME = 5 * HOUR;

function playersIn(lines: BoxLine[]): unknown[] {
  return lines.map((line) => PLAYER_FIELDS.map((field) => line[field]));
}

async function replaceLines(
  { db, file }: FileImport,
  draft: GameDraft,
  { lines, tipTime, report }: BoxScore,
): Promise<void> {
  const stored = await db
    .selectFrom('lines')
    .selectAll()
    .where('gameId', '=', draft.id)
    .orderBy('boxOrder')
    .execute();
  const storedByPlayer = keyBy(stored, 'playerId');
  const changedAt = new Date(Math.min(file.time, Date.parse(tipTime) + LONGEST_GAME)).toISOString();

  const changed = lines.flatMap((line) => {
    const old = storedByPlayer[line.playerId];
    if (old && isMatch(old, line)) return [];
    const hasSameStats = old && BADGE_STATS.every((stat) => old[stat] === line[stat]);
    return { ...line, statsChangedAt: hasSameStats ? old.statsChangedAt : changedAt };
  });
  await upsert(db, 'lines', ['gameId', 'playerId'], changed);

  const gone = differenceBy(stored, lines, 'playerId').map(({ playerId }) => playerId);
  if (gone.length) {
    const ofGame = db.deleteFrom('lines').where('gameId', '=', draft.id);
    await ofGame.where('playerId', '=', anyOf(gone)).execute();
  }

  if (changed.length + gone.length > 0) draft.detailChanged = true;
  draft.playersChanged = !isEqual(playersIn(stored), playersIn(lines));
  // A final box score is reviewed whole, so that reading it again applies the current rules.
  const affectedLines = report.progress.final ? lines : changed;
  draft.affectedPlayerIds = [...affectedLines.map(({ playerId }) => playerId), ...gone];
}

async function replaceDetails(
  { db }: FileImport,
  draft: GameDraft,
  { details }: BoxScore,
): Promise<void> {
  const changedRow = await db
    .insertInto('boxScores')
    .values({ gameId: draft.id, details: JSON.stringify(details) })
    .onConflict((conflict) =>
      conflict
        .column('gameId')
        .doUpdateSet((eb) => ({ details: eb.ref('excluded.details') }))
        .whereRef('boxScores.details', '<>', 'excluded.details'),
    )
    .returning('gameId')
    .executeTakeFirst();
  if (changedRow) draft.detailChanged = true;
}

export function storeBoxScore(write: FileImport, boxScore: BoxScore): Promise<StoreResult> {
  const { file } = write;
  return updateGames(write, [boxScore.report], async (draft, report) => {
    const { progress } = report;
    const evidence = addReport(draft.evidence, report, file);
    const hasStarted = progress.period > 0;
    const lacksLines = hasStarted && boxScore.lines.length === 0;
    const stored = draft.evidence.lines ?? draft.evidence.preGameBoxScore;
    if (lacksLines || !supersedes(progress, file, stored)) return evidence;

    await replaceDetails(write, draft, boxScore);
    if (hasStarted) await replaceLines(write, draft, boxScore);
    const observation = { progress, fileTime: file.time };
    const source = hasStarted ? { lines: observation } : { preGameBoxScore: observation };
    return { ...(evidence ?? draft.evidence), ...source };
  });
}
