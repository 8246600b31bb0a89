import compact from 'lodash/compact';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { openPlayer } from '@/components/player/openPlayer';
import { Portrait } from '@/components/ui/Portrait';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SIZE, SPACE } from '@/constants/theme';
import { formatCount } from '@/format/stats';
import { themedStyles } from '@/hooks/useTheme';

export interface PlayerItem {
  /** Absent for a name on the injury report that is on no roster. */
  id?: number;
  name: string;
  jersey?: string;
  /** Why he is out, under the name. */
  reason?: string;
  points?: number;
  /** At the end of the row: a position, a foul count or an injury status. */
  status?: string;
  isWarning?: boolean;
}

interface Props extends PlayerItem {
  /** Defaults to opening the player's page. */
  onPress?(playerId: number): void;
}

export const PlayerRow = memo(function PlayerRow(props: Props): ReactNode {
  const { id, name, jersey, reason, points, status, isWarning, onPress = openPlayer } = props;
  const styles = useStyles();
  const spokenPoints = points !== undefined && formatCount(points, 'point');
  const label = compact([name, spokenPoints, status, reason]).join(', ');

  const content = (
    <>
      <Portrait name={name} size={32} />
      <View style={styles.names}>
        <Text weight={600}>
          {name}
          {jersey ? <Text size={12} tone="secondary">{`  #${jersey}`}</Text> : null}
        </Text>
        {reason ? (
          <Text size={12} tone="red">
            {reason}
          </Text>
        ) : null}
      </View>
      {points !== undefined && (
        <Text weight={600} maxFontSizeMultiplier={1.3}>
          {points}
          <Text size={10} tone="secondary" maxFontSizeMultiplier={1.3}>
            {' PTS'}
          </Text>
        </Text>
      )}
      {status ? (
        <Text
          size={13}
          weight={isWarning ? 600 : 400}
          tone={isWarning ? 'red' : 'secondary'}
          align="right"
          maxFontSizeMultiplier={1.3}
          style={styles.status}
        >
          {status}
        </Text>
      ) : null}
    </>
  );

  if (id === undefined) {
    return (
      <View accessible role="group" aria-label={label} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable aria-label={label} onPress={() => onPress(id)} style={styles.row}>
      {content}
    </Touchable>
  );
});

const useStyles = themedStyles(({ colours }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: SIZE.target,
    paddingVertical: 5,
    paddingHorizontal: SPACE.gutter,
    borderTopWidth: 1,
    borderColor: colours.rowRule,
  },
  names: { flex: 1 },
  status: { minWidth: 40 },
}));
