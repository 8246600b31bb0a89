import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Crest } from '@/components/ui/Crest';
import { Text } from '@/components/ui/Text';
import { teamAccent, teamInk } from '@/constants/teamColours';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { GameDetail } from '@/store/gameDetail';
import { teamBox } from '@league/boxScore';
import { getBoxScoreTime, isBoxScoreFinal } from '@league/boxScoreTime';
import { isInPlay } from '@league/game';
import type { Game, Side } from '@league/model';
import { fullName } from '@league/names';
import { clubOf } from '@league/teams';
import { boxRows } from './boxRows';
import { BoxTable } from './BoxTable';
import { describeShooting } from './columns';

export interface TeamStatsProps {
  game: Game;
  side: Side;
  stats: GameDetail;
}

export function BoxPanel({ game, side, stats }: TeamStatsProps): ReactNode {
  const theme = useTheme();
  const { id, name, abbreviation } = clubOf(game, side);
  const box = teamBox(stats, id);
  const livePeriod = isInPlay(game) ? getBoxScoreTime(stats).period : undefined;
  const unused = box.didNotPlay.map(({ player }) => fullName(player)).join(', ');

  return (
    <View testID={`box-${side}`} style={[styles.panel, { borderColor: teamAccent(id, theme) }]}>
      <View style={styles.title}>
        <Crest teamId={id} code={abbreviation} size={28} />
        <Text
          role="heading"
          aria-level={2}
          size={20}
          weight={700}
          style={[styles.name, { color: teamInk(id, theme) }]}
        >
          {name}
        </Text>
      </View>
      <BoxTable label={`${name} box score`} rows={boxRows(box, livePeriod)} />
      <View style={styles.notes}>
        <Text size={13} weight={500}>
          {describeShooting(box.totals)}
        </Text>
        {unused !== '' && (
          <Text size={13} tone="secondary">
            {isBoxScoreFinal(stats, game) ? 'Did not play' : 'Has not played'}: {unused}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderWidth: 1, borderRadius: RADIUS.table, overflow: 'hidden' },
  title: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 10 },
  name: { flex: 1 },
  notes: { gap: 4, padding: 10 },
});
