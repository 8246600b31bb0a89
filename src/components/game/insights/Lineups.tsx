import { useState, type ReactNode } from 'react';
import { Section } from '@/components/ui/Section';
import type { GameDetail } from '@/store/gameDetail';
import { flowOf } from '@league/flow';
import { getLineupSpans } from '@league/lineups';
import type { Game } from '@league/model';
import { canDeriveLineups, getPlayerStints, getUnits } from '@league/stints';
import { TeamTabs } from '../TeamTabs';
import { useFanSide } from '../useFanSide';
import { StintChart } from './StintChart';
import { UnitTable } from './UnitTable';

export function Lineups({ game, detail }: { game: Game; detail: GameDetail }): ReactNode {
  const { players, lines, plays } = detail;
  const [side, setSide] = useState(useFanSide(game));
  if (!canDeriveLineups(game, lines, plays)) return null;

  const teamId = game[`${side}TeamId`];
  const spans = getLineupSpans(teamId, lines, plays);
  const playerStints = getPlayerStints(spans);
  const units = getUnits(spans);
  // No time has run off the clock yet.
  if (units.length === 0) return null;

  const teammates = players.filter(({ id }) =>
    lines.some((line) => line.playerId === id && line.teamId === teamId),
  );
  return (
    <Section title="Lineups">
      <TeamTabs game={game} selected={side} onSelect={setSide} />
      <StintChart
        game={game}
        side={side}
        flow={flowOf(plays)}
        playerStints={playerStints}
        teammates={teammates}
      />
      <UnitTable units={units} teammates={teammates} isLive={game.status === 'Live'} />
    </Section>
  );
}
