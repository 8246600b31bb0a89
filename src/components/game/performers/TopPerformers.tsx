import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { teamBox } from '@league/boxScore';
import { topPerformers } from '@league/gameScore';
import { clubOf } from '@league/teams';
import type { TeamStatsProps } from '../box/BoxPanel';
import { PerformerRow } from './PerformerRow';

export function TopPerformers({ game, side, stats }: TeamStatsProps): ReactNode {
  const club = clubOf(game, side);
  return (
    <View>
      <SectionHeading title={club.name} />
      {topPerformers(teamBox(stats, club.id)).map((entry) => (
        <PerformerRow key={entry.line.playerId} {...entry} teamCode={club.abbreviation} />
      ))}
    </View>
  );
}
