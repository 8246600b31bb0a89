import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Crest } from '@/components/ui/Crest';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import type { ShotTeam } from './useShotTeams';

/** Hidden from screen readers, which read the zones in place of the marks. */
export function ShotLegend({ teams }: { teams: readonly ShotTeam[] }): ReactNode {
  return (
    <View aria-hidden style={styles.legend}>
      {teams.map(({ id, abbreviation, colour }) => (
        <View key={id} style={styles.team}>
          <Crest teamId={id} code={abbreviation} size={28} />
          <View style={[styles.mark, { borderColor: colour, backgroundColor: colour }]} />
          <Text size={13}>Make</Text>
          <View style={[styles.mark, { borderColor: colour }]} />
          <Text size={13}>Miss</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 4,
    paddingVertical: 8,
    paddingHorizontal: SPACE.gutter,
  },
  team: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  mark: { width: 10, height: 10, marginLeft: 4, borderRadius: 5, borderWidth: 2 },
});
