import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { InjuryMark } from '@/components/player/InjuryMark';
import { openPlayer } from '@/components/player/openPlayer';
import { Portrait } from '@/components/ui/Portrait';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { teamInk } from '@/constants/teamColours';
import { RADIUS, SPACE } from '@/constants/theme';
import { describeRosterAverages, ROSTER_COLUMNS } from '@/format/averages';
import { formatInjuryStatus } from '@/format/player';
import { formatCount } from '@/format/stats';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import type { Player, Update } from '@league/model';
import { fullName } from '@league/names';
import { positionName } from '@league/roster';
import type { RosterAverages } from '@league/season/model';

function Averages({ gamesPlayed, perGame }: RosterAverages): ReactNode {
  return (
    <View style={useStyles().averages}>
      {ROSTER_COLUMNS.map(({ label, format }) => (
        <Text key={label} weight={600}>
          {format(perGame)}
          <Text size={10} tone="secondary">{` ${label}`}</Text>
        </Text>
      ))}
      <Text size={12} tone="secondary">
        {formatCount(gamesPlayed, 'game')}
      </Text>
    </View>
  );
}

interface Props {
  player: Player;
  averages: RosterAverages | undefined;
  injury: Update | undefined;
}

export function RosterRow({ player, averages, injury }: Props): ReactNode {
  const styles = useStyles();
  const ink = { color: teamInk(player.teamId, useTheme()) };
  const name = fullName(player);
  const position = positionName(player.position);
  const accessibilityLabel = compact([
    name,
    player.jersey && `number ${player.jersey}`,
    position,
    injury && formatInjuryStatus(injury),
    averages && describeRosterAverages(averages),
  ]).join(', ');

  return (
    <Touchable
      testID="roster-row"
      aria-label={accessibilityLabel}
      onPress={() => openPlayer(player.id)}
      style={styles.card}
    >
      <Portrait name={name} />
      <View style={styles.fill}>
        <View style={styles.title}>
          <Text size={16} weight={700} maxFontSizeMultiplier={1.4} style={[styles.fill, ink]}>
            {name}
          </Text>
          {player.jersey !== '' && (
            <Text size={16} weight={700} maxFontSizeMultiplier={1.4} style={ink}>
              #{player.jersey}
            </Text>
          )}
        </View>
        <View style={styles.details}>
          {position !== '' && (
            <Text size={13} tone="secondary">
              {position}
            </Text>
          )}
          {injury && <InjuryMark injury={injury} />}
        </View>
        {averages && <Averages {...averages} />}
      </View>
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
  fill: { flex: 1 },
  title: { flexDirection: 'row', gap: 8 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  averages: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
}));
