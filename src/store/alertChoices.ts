import omit from 'lodash/omit';
import xor from 'lodash/xor';
import { TEAM_ALERT_TYPES, type TeamAlertType } from '@/services/PushGateway';
import { savePrefs, usePrefs, type Prefs, type TeamAlerts } from './prefs';

const DEFAULT_TEAM_ALERTS: TeamAlerts = { isMuted: false, overrides: {} };
/** More than a season's games. The oldest ids are discarded first. */
const MAX_MUTED_GAMES = 1500;

export function getTeamAlerts(prefs: Prefs, teamId: number): TeamAlerts {
  return prefs.teamAlerts[teamId] ?? DEFAULT_TEAM_ALERTS;
}

export function getEnabledTypes(prefs: Prefs, teamId: number): TeamAlertType[] {
  const { isMuted, overrides } = getTeamAlerts(prefs, teamId);
  return isMuted ? [] : TEAM_ALERT_TYPES.filter((type) => overrides[type] ?? prefs.alerts[type]);
}

export function saveTeamAlerts(teamId: number, change: Partial<TeamAlerts>): void {
  const prefs = usePrefs.getState();
  const updated = { ...getTeamAlerts(prefs, teamId), ...change };
  savePrefs({ teamAlerts: { ...prefs.teamAlerts, [teamId]: updated } });
}

export function resetTeamAlerts(teamId: number): void {
  savePrefs({ teamAlerts: omit(usePrefs.getState().teamAlerts, teamId) });
}

export function toggleGameMuted(gameId: number): void {
  const { mutedGameIds } = usePrefs.getState();
  savePrefs({ mutedGameIds: xor(mutedGameIds, [gameId]).slice(-MAX_MUTED_GAMES) });
}
