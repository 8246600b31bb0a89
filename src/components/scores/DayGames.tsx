import { useState, type ReactNode } from 'react';
import { CoveredDayPanel } from '@/components/spoilers/CoveredDayPanel';
import { useWorthWatching } from '@/hooks/unmasked/useWorthWatching';
import type { Game } from '@league/model';
import { GameCard } from './GameCard';

export function DayGames({ games }: { games: Game[] }): ReactNode {
  const [areRatingsRequested, setAreRatingsRequested] = useState(false);
  const ratings = useWorthWatching(games, areRatingsRequested);
  return (
    <>
      <CoveredDayPanel
        dayGames={games}
        ratings={Object.values(ratings)}
        onRequestRatings={() => setAreRatingsRequested(true)}
      />
      {games.map((game) => (
        <GameCard
          key={game.id}
          game={game}
          showDate={false}
          isWorthWatching={ratings[game.id] === 'worthWatching'}
        />
      ))}
    </>
  );
}
