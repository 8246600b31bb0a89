import type { BoxScore } from '@server/feed/boxScore';
import { addReport, supersedes } from '../evidence';
import type { FileImport, StoreResult } from '../fileImport';
import type { GameDraft } from '../gameDrafts';
import { updateGames } from '../games';
import { getStatsChangedAt, replaceLines } from '../lines';
import { keepsPlayerGames } from '../playerGames';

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
  const { db, file } = write;
  const { lines, tipTime } = boxScore;
  return updateGames(write, [boxScore.report], async (draft, report) => {
    const { progress } = report;
    const evidence = addReport(draft.evidence, report, file);
    const hasStarted = progress.period > 0;
    const lacksLines = hasStarted && lines.length === 0;
    const stored = draft.evidence.lines ?? draft.evidence.preGameBoxScore;
    if (lacksLines || !supersedes(progress, file, stored)) return evidence;

    const observation = { progress, fileTime: file.time };
    const source = hasStarted ? { lines: observation } : { preGameBoxScore: observation };
    const nextEvidence = { ...(evidence ?? draft.evidence), ...source };
    if (keepsPlayerGames(nextEvidence)) return evidence;

    await replaceDetails(write, draft, boxScore);
    if (hasStarted) {
      const statsChangedAt = getStatsChangedAt(file.time, Date.parse(tipTime));
      await replaceLines(db, [{ draft, lines, isFinal: progress.final, statsChangedAt }]);
    }
    return nextEvidence;
  });
}
