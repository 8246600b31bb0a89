import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { teamBox } from '@league/boxScore';
import { topPerformers } from '@league/gameScore';
import { getClubs } from '@league/teams';
import type { SegmentProps } from '../segmentTypes';
import { PerformerRow } from './PerformerRow';

export function TopPerformers({ game, detail, view }: SegmentProps): ReactNode {
  return getClubs(game).map((club) => (
    <View key={club.id}>
      <SectionHeading title={club.name} />
      {topPerformers(teamBox(detail, club.id)).map((entry) => (
        <PerformerRow
          key={entry.line.playerId}
          {...entry}
          teamCode={club.abbreviation}
          onPress={view.setOpenPlayerId}
        />
      ))}
    </View>
  ));
}
