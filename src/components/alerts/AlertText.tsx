import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Crest } from '@/components/ui/Crest';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';

const CREST_SIZE = 28;

interface Props {
  teamId?: number;
  title: string;
  body: string;
}

export function AlertText({ teamId, title, body }: Props): ReactNode {
  return (
    <View style={styles.row}>
      {teamId === undefined ? (
        <Icon name="basketball" size={CREST_SIZE} tone="orange" />
      ) : (
        <Crest teamId={teamId} size={CREST_SIZE} />
      )}
      <View style={styles.text}>
        <Text weight={500} maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        <Text tone="figure" maxFontSizeMultiplier={1.5}>
          {body}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.gutter },
  text: { flex: 1 },
});
