import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { openPlayer } from '@/components/player/openPlayer';
import { Crest } from '@/components/ui/Crest';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { describeLeader, type RankedLeader } from '@/format/leaders';
import { formatCount, formatTenths } from '@/format/stats';
import { themedStyles } from '@/hooks/useTheme';
import { teamById } from '@league/teams';

export function LeaderRow({ leader }: { leader: RankedLeader }): ReactNode {
  const styles = useStyles();
  const { rank, playerId, playerName, teamId, gamesPlayed, value } = leader;
  return (
    <Touchable
      testID="leader-row"
      aria-label={describeLeader(leader)}
      onPress={() => openPlayer(playerId)}
      style={styles.row}
    >
      <Text tone="secondary" maxFontSizeMultiplier={1.2} style={styles.rank}>
        {rank}
      </Text>
      <Crest teamId={teamId} size={32} />
      <View style={styles.names}>
        <Text size={16} weight={600} maxFontSizeMultiplier={1.6}>
          {playerName}
        </Text>
        <Text size={12} tone="secondary" maxFontSizeMultiplier={1.6}>
          {compact([teamById(teamId)?.name, formatCount(gamesPlayed, 'game')]).join(' · ')}
        </Text>
      </View>
      <Text size={20} weight={700} maxFontSizeMultiplier={1.4}>
        {formatTenths(value)}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colours.rowRule,
  },
  rank: { width: 20 },
  names: { flex: 1, paddingHorizontal: 8 },
}));
