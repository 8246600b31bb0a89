import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Crest } from '@/components/ui/Crest';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { teamColours } from '@/constants/teamColours';
import { DURATION, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { lightTap } from '@/services/haptics';
import { toggleFavourite, useIsFavourite } from '@/store/favourites';
import type { Team } from '@league/model';
import { fullTeamName } from '@league/teams';

export const TILE_GAP = 10;

export function TeamTile({ team }: { team: Team }): ReactNode {
  const { colours } = useTheme();
  const picked = useIsFavourite(team.id);
  const flood = {
    backgroundColor: picked ? teamColours(team.id).primary : colours.tile,
    transitionProperty: 'backgroundColor',
    transitionDuration: useReducedMotion() ? 0 : DURATION.expand,
  } as const;

  function toggle(): void {
    lightTap();
    toggleFavourite(team.id);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={fullTeamName(team)}
      aria-checked={picked}
      onPress={toggle}
      style={styles.cell}
    >
      <Animated.View style={[styles.tile, flood]}>
        <Crest teamId={team.id} size={50} />
        <Text
          size={12}
          tone={picked ? 'onColour' : 'ink'}
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {`${team.city}\n${team.name}`}
        </Text>
        {picked && (
          <View style={styles.tick}>
            <Icon name="checkmark-circle" size={20} tone="onColour" />
          </View>
        )}
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { width: '33.33%', padding: TILE_GAP / 2 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 130,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
  },
  tick: { position: 'absolute', top: 5, right: 5 },
});
