import compact from 'lodash/compact';
import { getGameLabel } from '@league/gameLabel';
import type { GamesTable } from '@server/db/schema';
import type { GameInfo } from '@server/feed/gameInfo';
import type { StoredReport } from './evidence';
import type { GameDraft } from './gameDrafts';
import { hasSameTeams, selectListingReport, type GameState } from './gameState';

export type GameInfoColumns = Pick<GamesTable, 'label' | 'broadcaster' | 'arena'>;

/** Ignores the reports without `field`, so that one kind of file never erases another's value. */
function selectField<Field extends keyof GameInfo>(
  reports: StoredReport[],
  field: Field,
): GameInfo[Field] {
  return selectListingReport(reports.filter((report) => report[field]))?.[field];
}

export function deriveGameInfo({ id, evidence }: GameDraft, state: GameState): GameInfoColumns {
  const reports = compact([...evidence.reports, evidence.postponement]);
  // A relocated game is not played in the arena of its former home team.
  const sameHostReports = reports.filter(({ listing }) => hasSameTeams(listing, state));
  return {
    label: getGameLabel(id, selectField(reports, 'cupStage')) ?? null,
    broadcaster: selectField(reports, 'broadcaster') ?? null,
    arena: selectField(sameHostReports, 'arena') ?? null,
  };
}
