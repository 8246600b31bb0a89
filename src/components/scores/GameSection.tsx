import type { ReactNode } from 'react';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { involvesAny } from '@league/game';
import type { Game } from '@league/model';
import { GameCard } from './GameCard';

/** Returns undefined unless exactly one of `teamIds` plays in `game`. */
function findOnlyTeamId(game: Game, teamIds: readonly number[]): number | undefined {
  const playingIds = teamIds.filter((teamId) => involvesAny(game, [teamId]));
  return playingIds.length === 1 ? playingIds[0] : undefined;
}

interface Props {
  title?: string;
  games: readonly Game[];
  /** The teams whose wins and losses are marked, except in a game between two of them. */
  teamIds: readonly number[];
}

/** Games of different days, each with its date. */
export function GameSection({ title, games, teamIds }: Props): ReactNode {
  return (
    <>
      {title && games.length > 0 && <SectionHeading title={title} />}
      {games.map((game) => (
        <GameCard key={game.id} game={game} teamId={findOnlyTeamId(game, teamIds)} />
      ))}
    </>
  );
}
