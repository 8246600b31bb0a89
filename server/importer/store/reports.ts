import type { Write } from '@server/db/write/transaction';
import type { GameReport } from '@server/feed/gameReport';
import { withReport } from '../evidence';
import { updateGames } from '../games';

export function storeReports(write: Write, reports: GameReport[]): Promise<void> {
  return updateGames(write, reports, (draft, report) => {
    draft.evidence = withReport(draft.evidence, report);
  });
}
