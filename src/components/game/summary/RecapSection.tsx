import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { formatRecap } from '@/format/recap';
import { getRecap } from '@league/recap';
import type { SegmentProps } from '../segmentTypes';

export function RecapSection({ game, detail }: Omit<SegmentProps, 'view'>): ReactNode {
  const recap = getRecap(game, detail);
  if (!recap) return null;
  return (
    <Section title="Recap">
      <Text size={17} style={styles.recap}>
        {formatRecap(game, recap, detail.players)}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({ recap: { padding: SPACE.gutter } });
