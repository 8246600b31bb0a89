import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, G, Path, Svg } from 'react-native-svg';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { countShots, type ShotPlay } from '@league/shots';
import {
  COURT_ASPECT_RATIO,
  COURT_VIEW_BOX,
  createCirclesPath,
  getShotMarks,
  LANE_PATH,
  MARK_RADIUS,
  MARKINGS_PATH,
  type ShotMark,
} from './courtGeometry';
import type { ShotTeam } from './useShotTeams';

const RING_WIDTH = 2.6;
const HIGHLIGHT_RADIUS = 14;

interface Props {
  teams: readonly ShotTeam[];
  shots: readonly ShotPlay[];
  /** The `seq` of the shot to circle. */
  highlightedSeq?: number;
}

/** Every SVG element is a native view, so a team's marks are two paths: makes and misses. */
export function ShotChart({ teams, shots, highlightedSeq }: Props): ReactNode {
  const styles = useStyles();
  const { colours } = useTheme();
  const { made, attempted } = countShots(shots);
  const marks = getShotMarks(shots);
  const highlighted = marks.find(({ play }) => play.seq === highlightedSeq);
  const selectMarks = (teamId: number, isMade: boolean): ShotMark[] =>
    marks.filter(({ play }) => play.teamId === teamId && play.shot.made === isMade);

  return (
    <View
      accessible
      role="img"
      aria-label={`Shot chart: ${made} of ${attempted} made`}
      style={styles.court}
    >
      <Svg width="100%" height="100%" viewBox={COURT_VIEW_BOX}>
        <G fill="none" stroke={colours.bone} strokeWidth={2}>
          <Path d={LANE_PATH} fill={colours.page} />
          <Path d={MARKINGS_PATH} />
        </G>
        {teams.map(({ id, colour }) => (
          <Path
            key={id}
            testID={`misses-${id}`}
            d={createCirclesPath(selectMarks(id, false), MARK_RADIUS - RING_WIDTH / 2)}
            fill="none"
            stroke={colour}
            strokeWidth={RING_WIDTH}
          />
        ))}
        {teams.map(({ id, colour }) => (
          <Path
            key={id}
            testID={`makes-${id}`}
            d={createCirclesPath(selectMarks(id, true), MARK_RADIUS)}
            fill={colour}
            stroke={colours.card}
            strokeWidth={0.8}
          />
        ))}
        {highlighted && (
          <Circle
            cx={highlighted.x}
            cy={highlighted.y}
            r={HIGHLIGHT_RADIUS}
            fill="none"
            stroke={colours.ink}
            strokeWidth={3.5}
          />
        )}
      </Svg>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  court: { aspectRatio: COURT_ASPECT_RATIO, backgroundColor: colours.card },
}));
