import type { ReactNode } from 'react';
import { openPlayer } from '@/components/player/openPlayer';
import { Icon } from '@/components/ui/Icon';
import { Portrait } from '@/components/ui/Portrait';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

export function PlayerLink({ playerId, name }: { playerId: number; name: string }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={name} onPress={() => openPlayer(playerId)} style={styles.card}>
      <Portrait name={name} size={40} />
      <Text size={16} weight={500} style={styles.name}>
        {name}
      </Text>
      <Icon name="chevron-forward" size={20} tone="idle" />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gutter,
    padding: SPACE.gutter,
    borderRadius: RADIUS.card,
    backgroundColor: colours.card,
  },
  name: { flex: 1 },
}));
