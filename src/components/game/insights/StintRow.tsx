import isEqual from 'lodash/isEqual';
import range from 'lodash/range';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { openPlayer } from '@/components/player/openPlayer';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getLabelTone } from '@/constants/matchupColours';
import { formatGameTime, formatSigned } from '@/format/stats';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { periodSeconds } from '@league/clock';
import { getStintTimes, type PlayerStints, type Stint } from '@league/stints';
import { describeTotals, TotalsColumns } from './TotalsColumns';

/** Keeps a stint of a few seconds visible. */
const MIN_BAR_WIDTH = 1.5;
/** Separates consecutive periods, and consecutive stints. */
const GAP = 1;
const MIN_LABELLED_BAR_WIDTH = 18;

function describeStint(stint: Stint): string {
  const { start, end } = getStintTimes(stint);
  return `${formatGameTime(start)} to ${formatGameTime(end)}, ${formatSigned(stint.plusMinus)}`;
}

interface Props {
  name: string;
  player: PlayerStints;
  colour: string;
  periodCount: number;
  /** The scale of the time axis, in screen points. */
  widthPerSecond: number;
}

// Compared by value, so that a new play renders only the rows of those on court.
export const StintRow = memo(function StintRow(props: Props): ReactNode {
  const { name, player, colour, periodCount, widthPerSecond } = props;
  const styles = useStyles();
  const labelTone = getLabelTone(colour, useTheme());
  const stintDescriptions = player.stints.map(describeStint).join('; ');

  return (
    <Touchable
      aria-label={`${name}: ${describeTotals(player)}. On court ${stintDescriptions}`}
      onPress={() => openPlayer(player.playerId)}
      style={styles.row}
    >
      <View style={styles.labels}>
        <Text weight={500} style={styles.name}>
          {name}
        </Text>
        <TotalsColumns seconds={player.seconds} plusMinus={player.plusMinus} />
      </View>
      <View style={styles.track}>
        {range(1, periodCount + 1).map((period) => (
          <View
            key={period}
            style={[styles.period, { width: periodSeconds(period) * widthPerSecond - GAP }]}
          />
        ))}
        {player.stints.map(({ startSeconds, endSeconds, plusMinus }, index) => {
          const left = startSeconds * widthPerSecond;
          const width = Math.max(MIN_BAR_WIDTH, endSeconds * widthPerSecond - left - GAP);
          return (
            <View
              key={index}
              testID="stint"
              style={[styles.bar, { left, width, backgroundColor: colour }]}
            >
              {width >= MIN_LABELLED_BAR_WIDTH && (
                <Text size={11} weight={500} tone={labelTone} allowFontScaling={false}>
                  {formatSigned(plusMinus)}
                </Text>
              )}
            </View>
          );
        })}
      </View>
    </Touchable>
  );
}, isEqual);

const useStyles = themedStyles(({ colours }) => ({
  row: { gap: 1, paddingTop: 8 },
  labels: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  track: { flexDirection: 'row', gap: GAP, height: 16 },
  period: { backgroundColor: colours.card },
  bar: {
    position: 'absolute',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 2,
  },
}));
