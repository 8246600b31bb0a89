import { getEarliestEndTime } from '@league/endTime';
import { toDeviceTime } from '../plannerInput';
import { getTargetKey } from '../subscriptions';
import { getGameFields, type AlertCandidate, type Rule } from './candidate';

export const targetRule: Rule = (input) =>
  input.targets.flatMap((trackerTarget): AlertCandidate[] => {
    const { playerId, playerName, teamId, stat, target, hit } = trackerTarget;
    const game = hit && input.games.byId[hit.gameId];
    if (!game) return [];
    // A box score does not say when a total was reached, so use the game's end or last change.
    const reachedAt =
      game.status === 'Final' ? new Date(getEarliestEndTime(game)).toISOString() : game.updatedAt;
    const eventFields = { playerName, stat, target, value: hit.value };
    return [
      {
        id: `target:${game.id}:${playerId}:${stat}:${target}`,
        type: 'target',
        subscriptionKeys: [getTargetKey(trackerTarget)],
        teamIds: [teamId],
        game,
        occursAt: toDeviceTime(reachedAt, input),
        getEvent: () => ({ kind: 'target', ...eventFields, ...getGameFields(game) }),
      },
    ];
  });
