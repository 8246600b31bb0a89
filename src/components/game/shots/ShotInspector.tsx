import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Text } from '@/components/ui/Text';
import { SIZE, SPACE } from '@/constants/theme';
import { formatGameTime, formatPlayText } from '@/format/stats';
import { useSize } from '@/hooks/useSize';
import { themedStyles } from '@/hooks/useTheme';
import type { ShotPlay } from '@league/shots';
import { findNearestMark, getShotMarks } from './courtGeometry';
import { ShotChart } from './ShotChart';
import { ShotLegend } from './ShotLegend';
import type { ShotTeam } from './useShotTeams';

/** A touch that moves further is a scroll. */
const MAX_TAP_DISTANCE = 10;

interface Props {
  teams: readonly ShotTeam[];
  shots: readonly ShotPlay[];
  /** The `seq` of a live game's last shot, which is highlighted unless another is tapped. */
  latestSeq?: number;
}

/** A shot chart that shows the play of a tapped shot. */
export function ShotInspector({ teams, shots, latestSeq }: Props): ReactNode {
  const styles = useStyles();
  const [{ width }, measure] = useSize();
  const [tappedSeq, setTappedSeq] = useState<number>();
  const tapped = shots.find(({ seq }) => seq === tappedSeq);
  const highlighted = tapped ?? shots.find(({ seq }) => seq === latestSeq);

  const tapGesture = Gesture.Tap()
    .withTestId('shot-chart-tap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((touch) => {
      setTappedSeq(findNearestMark(getShotMarks(shots), touch, width, SIZE.target / 2)?.play.seq);
    });

  return (
    <>
      <View style={styles.caption}>
        {highlighted ? (
          <Text>
            <Text tone="secondary">
              {tapped ? '' : 'Latest shot · '}
              {formatGameTime(highlighted)}
            </Text>
            {` ${formatPlayText(highlighted.text)}`}
          </Text>
        ) : (
          <Text tone="secondary" align="center">
            {shots.length > 0
              ? 'Tap a shot to see the play.'
              : 'No shots match. Try another filter.'}
          </Text>
        )}
      </View>
      <GestureDetector gesture={tapGesture} touchAction="manipulation">
        <View collapsable={false} onLayout={measure}>
          <ShotChart teams={teams} shots={shots} highlightedSeq={highlighted?.seq} />
        </View>
      </GestureDetector>
      <ShotLegend teams={teams} />
    </>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  caption: {
    justifyContent: 'center',
    // Holds two lines, so that a tap does not move the court.
    minHeight: 56,
    paddingVertical: 8,
    paddingHorizontal: SPACE.gutter,
    borderBottomWidth: 1,
    borderColor: colours.rule,
  },
}));
