import xor from 'lodash/xor';
import type { Severity, Update, UpdateType } from './model';
import { getUpdateTeamIds } from './updates';

/** An update passes if it meets each part that is set, and any one entry of a list. */
export interface UpdateFilter {
  type?: UpdateType;
  severities: readonly Severity[];
  teamIds: readonly number[];
  onlyMyTeams?: boolean;
}

export const NO_FILTER: UpdateFilter = { severities: [], teamIds: [] };

function allows<T>(chosen: readonly T[], value: T): boolean {
  return chosen.length === 0 || chosen.includes(value);
}

export function applyFilter(
  updates: readonly Update[],
  filter: UpdateFilter,
  favouriteIds: readonly number[],
): Update[] {
  return updates.filter(
    (update) =>
      update.type === (filter.type ?? update.type) &&
      allows(filter.severities, update.severity) &&
      getUpdateTeamIds(update).some((teamId) => allows(filter.teamIds, teamId)) &&
      (!filter.onlyMyTeams || getUpdateTeamIds(update).some((id) => favouriteIds.includes(id))),
  );
}

/** Ignores `onlyMyTeams`, which has a control of its own. */
export function isFiltering({ type, teamIds }: UpdateFilter): boolean {
  return type !== undefined || teamIds.length > 0;
}

/** Only injuries have a severity, so any other choice of type drops them. */
export function chooseType(filter: UpdateFilter, type: UpdateType | undefined): UpdateFilter {
  return { ...filter, type, severities: type === 'Injury' ? filter.severities : [] };
}

export function toggleSeverity(filter: UpdateFilter, severity: Severity): UpdateFilter {
  return { ...filter, type: 'Injury', severities: xor(filter.severities, [severity]) };
}

export function toggleTeam(filter: UpdateFilter, teamId: number): UpdateFilter {
  return { ...filter, teamIds: xor(filter.teamIds, [teamId]) };
}
