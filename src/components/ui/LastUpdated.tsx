import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { formatMoment } from '@/format/time';
import { useDevice } from '@/store/device';
import { Notice } from './Notice';

interface Props {
  at: number;
  onRetry(): unknown;
}

export function LastUpdated({ at, onRetry }: Props): ReactNode {
  const moment = useDevice(({ clock, today }) => formatMoment(at, clock, today));
  return (
    <View style={styles.banner}>
      <Notice
        icon="cloud-offline-outline"
        message={`Last updated ${moment}`}
        action={{ label: 'Refresh', onPress: onRetry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACE.gutter, paddingTop: 8, paddingBottom: 2 },
});
