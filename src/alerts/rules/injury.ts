import { updateLink } from '@/format/updates';
import { getAilment } from '@league/updates';
import { toDeviceTime } from '../plannerInput';
import { getTeamKey } from '../subscriptions';
import type { Rule } from './candidate';

export const injuryRule: Rule = (input) =>
  input.injuries.map((injury) => ({
    id: `injury:${injury.id}`,
    type: 'injury',
    subscriptionKeys: [getTeamKey('injury', injury.teamId)],
    teamIds: [injury.teamId],
    injury,
    occursAt: toDeviceTime(injury.publishedAt, input),
    holdUntil: Infinity,
    getEvent: () => ({
      kind: 'injury',
      headline: injury.headline,
      ailment: getAilment(injury),
      link: updateLink(injury),
    }),
  }));
