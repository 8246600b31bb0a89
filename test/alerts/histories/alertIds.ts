import type { Alert } from '@/services/PushGateway';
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
