import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { periodTitle } from '@/format/stats';
import { themedStyles } from '@/hooks/useTheme';
import { SIDES } from '@league/game';
import type { Game } from '@league/model';
import type { LogEntry } from '@league/playLog';
import { clubOf } from '@league/teams';
import { PlayRow } from './PlayRow';
import { ScoreColumns } from './ScoreColumns';

/** A play, or the heading of a period. */
export function PlayLogRow({ entry, game }: { entry: LogEntry; game: Game }): ReactNode {
  const styles = useStyles();
  if (entry.kind === 'play') {
    const { play, scored, highlight } = entry;
    const side = SIDES.find((each) => game[`${each}TeamId`] === play.teamId);
    const club = side && clubOf(game, side);
    return (
      <PlayRow
        play={play}
        highlight={highlight}
        teamName={club?.name}
        teamCode={club?.abbreviation}
        scorer={scored ? side : undefined}
      />
    );
  }

  return (
    <View style={styles.period}>
      <Text role="heading" aria-level={2} size={16} weight={500} style={styles.title}>
        {periodTitle(entry.period)}
      </Text>
      <ScoreColumns
        size={12}
        away={clubOf(game, 'away').abbreviation}
        home={clubOf(game, 'home').abbreviation}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  period: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    paddingHorizontal: SPACE.gutter,
    backgroundColor: colours.card,
  },
  title: { flex: 1 },
}));
