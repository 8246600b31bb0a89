import range from 'lodash/range';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { NO_FIGURE } from '@/format/stats';
import { themedStyles } from '@/hooks/useTheme';
import { periodName, REGULATION_PERIODS } from '@league/clock';
import { SIDES } from '@league/game';
import type { Game, Side } from '@league/model';
import { clubOf } from '@league/teams';

const CELL = { align: 'center', numberOfLines: 1, maxFontSizeMultiplier: 1.3 } as const;

function TeamRow({
  game,
  side,
  periods,
}: {
  game: Game;
  side: Side;
  periods: string[];
}): ReactNode {
  const styles = useStyles();
  const club = clubOf(game, side);
  const scores = game.periodScores[side];
  const total = game[`${side}Score`];
  const spoken = scores.map((points, index) => `${periods[index]} ${points}`);

  return (
    <View
      accessible
      role="row"
      aria-label={[club.name, ...spoken, `total ${total}`].join(', ')}
      style={[styles.row, side === 'home' && styles.ruled]}
    >
      <Text {...CELL} role="rowheader" weight={500} align="left" style={styles.name}>
        {club.name}
      </Text>
      {periods.map((period, index) => (
        <Text {...CELL} key={period} role="cell" style={styles.cell}>
          {scores[index] ?? NO_FIGURE}
        </Text>
      ))}
      <Text {...CELL} role="cell" weight={500} style={styles.cell}>
        {total}
      </Text>
    </View>
  );
}

export function LineScore({ game }: { game: Game }): ReactNode {
  const styles = useStyles();
  const count = Math.max(REGULATION_PERIODS, game.period, game.periodScores.home.length);
  const periods = range(1, count + 1).map(periodName);

  return (
    <View role="table" aria-label="Scoring by quarter" style={styles.table}>
      <View role="row" style={styles.labels}>
        {['TEAM', ...periods, 'TOTAL'].map((label, index) => (
          <Text
            {...CELL}
            key={label}
            role="columnheader"
            size={10}
            weight={500}
            tone="secondary"
            align={index === 0 ? 'left' : 'center'}
            style={index === 0 ? styles.name : styles.cell}
          >
            {label}
          </Text>
        ))}
      </View>
      {SIDES.map((side) => (
        <TeamRow key={side} game={game} side={side} periods={periods} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  table: { marginHorizontal: SPACE.gutter, borderTopWidth: 1, borderColor: colours.rule },
  labels: { flexDirection: 'row', paddingTop: 8 },
  row: { flexDirection: 'row', paddingVertical: 4 },
  ruled: { borderTopWidth: 1, borderColor: colours.outline },
  name: { width: '30%' },
  cell: { flex: 1 },
}));
