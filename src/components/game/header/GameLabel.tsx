import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { formatGameLabel, formatPostseasonStatus } from '@/format/series';
import type { Game } from '@league/model';
import { isGameSeven } from '@league/series';

export function GameLabel({ game }: { game: Game }): ReactNode {
  const label = formatGameLabel(game);
  const postseasonStatus = formatPostseasonStatus(game);
  if (!label) return null;
  return (
    <View style={styles.lines}>
      <Text size={12} weight={500} tone={isGameSeven(game) ? 'orange' : 'secondary'} align="center">
        {label}
      </Text>
      {postseasonStatus && (
        <Text weight={700} align="center">
          {postseasonStatus}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { paddingTop: 8, paddingHorizontal: SPACE.gutter } });
