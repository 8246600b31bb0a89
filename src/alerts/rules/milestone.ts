import { happenedAt } from '../facts';
import { matchup, type Cue, type Rule } from './cue';

export const milestoneRule: Rule = (facts) =>
  facts.games.milestones.flatMap((badge): Cue[] => {
    const game = facts.games.byId[badge.gameId];
    // A badge carries the time of its import, which for an old game is long after the feat.
    const latest = game?.status === 'Final' ? game.endedAt : badge.earnedAt;
    if (!game || game.status === 'Postponed' || !latest) return [];
    return [
      {
        id: `milestone:${game.id}:${badge.playerId}:${badge.stat}`,
        type: 'milestone',
        title: badge.playerName,
        link: `/game/${game.id}`,
        teamIds: [badge.teamId],
        playerId: badge.playerId,
        happensAt: Math.min(happenedAt(badge.earnedAt, facts), happenedAt(latest, facts)),
        body: () => `${badge.label} · ${matchup(game)}`,
      },
    ];
  });
