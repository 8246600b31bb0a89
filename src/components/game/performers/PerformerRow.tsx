import isEqual from 'lodash/isEqual';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { BadgeRow } from '@/components/player/BadgeRow';
import { Crest } from '@/components/ui/Crest';
import { Portrait } from '@/components/ui/Portrait';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import { formatTenths } from '@/format/stats';
import { themedStyles } from '@/hooks/useTheme';
import type { BoxEntry } from '@league/boxScore';
import { gameScore } from '@league/gameScore';
import { fullName } from '@league/names';

interface Props extends BoxEntry {
  teamCode: string;
  onPress(playerId: number): void;
}

export const PerformerRow = memo(function PerformerRow(props: Props): ReactNode {
  const { player, line, badges, teamCode, onPress } = props;
  const styles = useStyles();
  const figures = {
    PTS: line.pts,
    REB: line.reb,
    AST: line.ast,
    'GAME SCORE': formatTenths(gameScore(line)),
  };

  return (
    <Touchable testID="performer" onPress={() => onPress(line.playerId)} style={styles.row}>
      <Portrait name={fullName(player)} />
      <View style={styles.body}>
        <Text weight={700}>
          {fullName(player)}
          {player.jersey !== '' && <Text size={12} tone="secondary">{`  #${player.jersey}`}</Text>}
        </Text>
        <View style={styles.wrap}>
          {Object.entries(figures).map(([label, figure]) => (
            <View key={label} style={styles.figure}>
              <Text size={10} weight={500} tone="secondary">
                {label}
              </Text>
              <Text size={16}>{figure}</Text>
            </View>
          ))}
        </View>
        <BadgeRow badges={badges} />
      </View>
      <Crest teamId={line.teamId} code={teamCode} size={28} />
    </Touchable>
  );
}, isEqual);

const useStyles = themedStyles(({ colours }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.gutter,
    paddingVertical: 10,
    paddingHorizontal: 4,
    borderBottomWidth: 1,
    borderColor: colours.rowRule,
  },
  body: { flex: 1, gap: 4 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  figure: { flexGrow: 1, minWidth: 32 },
}));
