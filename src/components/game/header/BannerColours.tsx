import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Polygon, Svg } from 'react-native-svg';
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
  const away = teamColours(awayTeamId);
  const home = teamColours(homeTeamId);
  return (
    <View aria-hidden style={styles.backdrop}>
      <View style={[styles.half, { backgroundColor: away.primary }]}>
        <View style={[styles.roundel, styles.away, { borderColor: away.secondary }]} />
      </View>
      <View style={[styles.half, { backgroundColor: home.primary }]}>
        <View style={[styles.roundel, styles.home, { borderColor: home.secondary }]} />
      </View>
      <View style={styles.seam}>
        <Svg width="100%" height="100%" viewBox="0 0 28 56" preserveAspectRatio="none">
          <Polygon points="0,0 27,0 1,56 0,56" fill={away.primary} />
          <Polygon points="27,0 28,0 28,56 1,56" fill={home.primary} />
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
  // The crest's ring without its lettering, which would repeat the code in front of it.
  roundel: {
    position: 'absolute',
    width: 200,
    height: 200,
    borderRadius: 100,
    borderWidth: 18,
    opacity: 0.2,
  },
  away: { left: -130 },
  home: { right: -130 },
  seam: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '50%',
    width: SLANT,
    marginLeft: -SLANT / 2,
  },
});
