import type { GameReport } from '@server/feed/gameReport';
import { addReport } from '../evidence';
import type { FileImport, StoreResult } from '../fileImport';
import { updateGames } from '../games';

export function storeScoreboard(write: FileImport, reports: GameReport[]): Promise<StoreResult> {
  return updateGames(write, reports, ({ evidence }, report) =>
    addReport(evidence, report, write.file),
  );
}
