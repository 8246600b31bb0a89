import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { periodTitle } from '@/format/stats';
import { formatSubstitutions } from '@/format/substitutions';
import { themedStyles } from '@/hooks/useTheme';
import { getTeamSide } from '@league/game';
import type { Game, Player } from '@league/model';
import type { LogEntry } from '@league/playLog';
import { clubOf } from '@league/teams';
import { PlayRow } from './PlayRow';
import { ScoreColumns } from './ScoreColumns';
import { SubstitutionsRow } from './SubstitutionsRow';

interface Props {
  entry: LogEntry;
  game: Game;
  players: readonly Player[];
}

/** A play, a group of substitutions, or the heading of a period. */
export function PlayLogRow({ entry, game, players }: Props): ReactNode {
  const styles = useStyles();
  if (entry.kind === 'play') {
    const { play, scored, highlight } = entry;
    const side = getTeamSide(game, play.teamId);
    const club = side && clubOf(game, side);
    return (
      <PlayRow play={play} highlight={highlight} club={club} scorer={scored ? side : undefined} />
    );
  }

  if (entry.kind === 'substitutions') {
    const [{ period, clock }] = entry.plays;
    const teams = formatSubstitutions(game, entry.plays, players);
    return <SubstitutionsRow period={period} clock={clock} teams={teams} />;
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
