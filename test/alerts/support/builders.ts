import type { Badge, Update } from '@league/model';
import { aBadge, anUpdate } from '@test/fixtures/model';
import { RecordingGateway } from '@test/standIns/RecordingGateway';
import { formatIso } from './times';

/** An injury published at the current time. */
export function buildInjury(fields: Partial<Update> = {}) {
  return anUpdate({ publishedAt: formatIso(), ...fields });
}

/** A points milestone earned at the current time. */
export function buildMilestone(fields: Partial<Badge> = {}) {
  const earnedAt = formatIso();
  return aBadge({ kind: 'Milestone', stat: 'PTS', label: '40 points', earnedAt, ...fields });
}

export function buildGateway(state: Partial<RecordingGateway>) {
  return Object.assign(new RecordingGateway(), state);
}
