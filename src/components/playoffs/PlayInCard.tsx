import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatBracketStatus } from '@/format/bracket';
import { useDevice } from '@/store/device';
import { getTeamResult } from '@league/game';
import type { PlayInGame } from '@league/season/model';
import { MatchupCard, type MatchupTeam } from './MatchupCard';

function getMatchupTeams({ teams, game }: PlayInGame): MatchupTeam[] {
  if (game.status !== 'Final') return teams;
  return teams.map((team) => ({
    ...team,
    score: team.teamId === game.homeTeamId ? game.homeScore : game.awayScore,
    isWinner: getTeamResult(game, team.teamId) === 'won',
  }));
}

export function PlayInCard({ entry }: { entry: PlayInGame }): ReactNode {
  const { game, winnerSeed } = entry;
  const caption = useDevice(({ clock, today }) => formatBracketStatus(game, clock, today));
  return (
    <MatchupCard
      testID="play-in-card"
      teams={getMatchupTeams(entry)}
      title={winnerSeed ? `For the ${winnerSeed}th seed` : 'Elimination game'}
      caption={caption}
      onPress={() => router.navigate(`/game/${game.id}`)}
    />
  );
}
