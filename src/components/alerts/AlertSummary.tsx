import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Crest } from '@/components/ui/Crest';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import type { LedgerEntry } from '@/store/ledger';

const CREST = 28;

type Props = Pick<LedgerEntry, 'teamId' | 'title' | 'body'>;

export function AlertSummary({ teamId, title, body }: Props): ReactNode {
  return (
    <View style={styles.summary}>
      {teamId === undefined ? (
        <Icon name="basketball" size={CREST} tone="orange" />
      ) : (
        <Crest teamId={teamId} size={CREST} />
      )}
      <View style={styles.words}>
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
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.gutter },
  words: { flex: 1 },
});
