import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Crest } from '@/components/ui/Crest';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';

interface Props {
  name: string;
  teamId: number;
  caption?: string;
  trailing?: ReactNode;
}

export function PlayerLabel({ name, teamId, caption, trailing }: Props): ReactNode {
  return (
    <View style={styles.label}>
      <Crest teamId={teamId} size={40} />
      <View style={styles.words}>
        <Text size={16} weight={600} maxFontSizeMultiplier={1.5}>
          {name}
        </Text>
        {caption ? (
          <Text size={13} tone="secondary">
            {caption}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gutter },
  words: { flex: 1 },
});
