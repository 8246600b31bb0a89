import { toDeviceTime } from '../plannerInput';
import { getPlayerKey, getTeamKey } from '../subscriptions';
import { getGameFields, type AlertCandidate, type Rule } from './candidate';

export const milestoneRule: Rule = (input) =>
  input.games.milestones.flatMap((badge): AlertCandidate[] => {
    const { gameId, playerId, playerName, teamId, stat, label, earnedAt } = badge;
    const game = input.games.byId[gameId];
    // `earnedAt` is the time of the import, which for an old game is long after the game.
    const latestTime = game?.status === 'Final' ? game.endedAt : earnedAt;
    if (!game || game.status === 'Postponed' || !latestTime) return [];
    return [
      {
        id: `milestone:${gameId}:${playerId}:${stat}`,
        type: 'milestone',
        subscriptionKeys: [getTeamKey('milestone', teamId), getPlayerKey(playerId)],
        teamIds: [teamId],
        game,
        occursAt: Math.min(toDeviceTime(earnedAt, input), toDeviceTime(latestTime, input)),
        getEvent: () => ({ kind: 'milestone', playerName, label, ...getGameFields(game) }),
      },
    ];
  });
