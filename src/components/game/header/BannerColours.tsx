import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Polygon, Svg } from 'react-native-svg';
import { Crest } from '@/components/ui/Crest';
import { teamColours } from '@/constants/teamColours';
import { useTheme } from '@/hooks/useTheme';
import type { Game } from '@league/model';

const SLANT = 28;

/** The two teams' colours, meeting at a diagonal. It fills its parent. */
export function BannerColours({
  awayTeamId,
  homeTeamId,
}: Pick<Game, 'awayTeamId' | 'homeTeamId'>): ReactNode {
  const { colours } = useTheme();
  const away = teamColours(awayTeamId).primary;
  const home = teamColours(homeTeamId).primary;
  return (
    <View aria-hidden style={styles.backdrop}>
      <View style={[styles.half, { backgroundColor: away }]}>
        <View style={[styles.crest, styles.away]}>
          <Crest teamId={awayTeamId} size={200} />
        </View>
      </View>
      <View style={[styles.half, { backgroundColor: home }]}>
        <View style={[styles.crest, styles.home]}>
          <Crest teamId={homeTeamId} size={200} />
        </View>
      </View>
      <View style={styles.seam}>
        <Svg width="100%" height="100%" viewBox="0 0 28 56" preserveAspectRatio="none">
          <Polygon points="0,0 27,0 1,56 0,56" fill={away} />
          <Polygon points="27,0 28,0 28,56 1,56" fill={home} />
          {/* Many teams wear nearly the same blue or red. */}
          <Line x1={27} y1={0} x2={1} y2={56} stroke={colours.page} strokeWidth={2} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, flexDirection: 'row', overflow: 'hidden' },
  half: { flex: 1, justifyContent: 'center' },
  crest: { position: 'absolute', opacity: 0.15 },
  away: { left: -70 },
  home: { right: -70 },
  seam: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '50%',
    width: SLANT,
    marginLeft: -SLANT / 2,
  },
});
