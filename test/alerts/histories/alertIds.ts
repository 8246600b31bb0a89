import type { Alert, AlertType } from '@/services/PushGateway';
import type { Prefs } from '@/store/prefs';
import type { Game } from '@league/model';

/** The id's second segment: a game id or, for the simulated injuries, a team id. */
export function parseSubjectId(alertId: string) {
  return Number(alertId.split(':')[1]);
}

/** The teams whose followers should get `alert`. Simulated milestones are the home team's. */
export function getAlertTeamIds(alert: Pick<Alert, 'id' | 'type'>, games: Game[]) {
  const subjectId = parseSubjectId(alert.id);
  if (alert.type === 'injury') return [subjectId];
  const { homeTeamId, awayTeamId } = games[subjectId];
  return alert.type === 'milestone' ? [homeTeamId] : [homeTeamId, awayTeamId];
}

export function isTypeEnabled(prefs: Prefs, type: AlertType, teamId: number) {
  const teamAlerts = prefs.teamAlerts[teamId];
  return !teamAlerts?.isMuted && (teamAlerts?.overrides[type] ?? prefs.alerts[type]);
}

export function isGameMuted(prefs: Prefs, { id, type }: Pick<Alert, 'id' | 'type'>) {
  return type !== 'injury' && prefs.mutedGameIds.includes(parseSubjectId(id));
}
