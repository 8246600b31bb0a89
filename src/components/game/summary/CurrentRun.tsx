import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { formatGameTime } from '@/format/stats';
import { themedStyles } from '@/hooks/useTheme';
import type { Game, Play } from '@league/model';
import { findCurrentRun } from '@league/situation';
import { clubOf } from '@league/teams';

export function CurrentRun({ game, plays }: { game: Game; plays: readonly Play[] }): ReactNode {
  const styles = useStyles();
  const run = findCurrentRun(game, plays);
  if (!run) return null;
  return (
    <View accessible testID="current-run" style={styles.run}>
      <Icon name="flame" size={20} tone="orange" />
      <Text size={16} weight={600} style={styles.title}>
        {run.points}–0 {clubOf(game, run.side).name} run
      </Text>
      <Text size={13} tone="secondary">
        since {formatGameTime(run.first)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  run: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: SPACE.gutter,
    borderRadius: RADIUS.card,
    backgroundColor: colours.strongHighlight,
  },
  title: { flex: 1 },
}));
