import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SPACE } from '@/constants/theme';
import { SHOT_STATS } from '@/format/columns';
import { formatPercentage } from '@/format/stats';
import { rate } from '@league/boxScore';
import { SIDES } from '@league/game';
import type { Game, Side, TeamStats } from '@league/model';
import { TeamComparison, type Measure } from '../TeamComparison';

const COUNTED_STATS = [
  { stat: 'reb', label: 'Rebounds' },
  { stat: 'ast', label: 'Assists' },
  { stat: 'tov', label: 'Turnovers' },
  { stat: 'paintPts', label: 'Points in the paint' },
  { stat: 'fastBreakPts', label: 'Fast-break points' },
  { stat: 'secondChancePts', label: 'Second-chance points' },
  { stat: 'benchPts', label: 'Bench points' },
] as const;

export function TeamStatsSection({
  game,
  teamStats,
}: {
  game: Game;
  teamStats: Record<Side, TeamStats>;
}): ReactNode {
  const shooting = SHOT_STATS.map(({ name, made, attempted }): Measure => ({
    label: upperFirst(name),
    getValue: (side) => rate(teamStats[side][made], teamStats[side][attempted]),
    getNote: (side) => `${teamStats[side][made]}-${teamStats[side][attempted]}`,
    format: formatPercentage,
  }));
  const counts = COUNTED_STATS.map(({ stat, label }): Measure => ({
    label,
    getValue: (side) => teamStats[side][stat] ?? null,
    format: String,
  })).filter(({ getValue }) => SIDES.every((side) => getValue(side) !== null));

  return (
    <View style={styles.section}>
      <SectionHeading title="Team Stats" />
      <TeamComparison game={game} measures={[...shooting, ...counts]} />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.gutter } });
