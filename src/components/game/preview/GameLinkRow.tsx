import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Crest } from '@/components/ui/Crest';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE, type ColourRole } from '@/constants/theme';
import { describeGame } from '@/format/status';
import { formatDay } from '@/format/time';
import { useIsOverdue } from '@/hooks/useIsOverdue';
import { themedStyles } from '@/hooks/useTheme';
import { useDevice, useLocalClock } from '@/store/device';
import { localDay } from '@/store/slate';
import type { Game } from '@league/model';
import type { Club } from '@league/teams';

export const DATE_COLUMN_WIDTH = '30%';

interface Props {
  game: Game;
  /** The team whose crest precedes `matchup`. */
  club: Club;
  matchup: string;
  result: string;
  resultTone: ColourRole;
}

/** Another game's date, matchup and result. A press opens it. */
export function GameLinkRow({ game, club, matchup, result, resultTone }: Props): ReactNode {
  const styles = useStyles();
  const localClock = useLocalClock();
  const today = useDevice((device) => device.today);
  const day = formatDay(localDay(game, localClock.zone), today, 'MMM D');
  const description = describeGame(game, localClock, useIsOverdue(game));
  return (
    <Touchable
      aria-label={`${day}, ${description}`}
      onPress={() => router.push(`/game/${game.id}`)}
      style={styles.row}
    >
      <Text tone="secondary" maxFontSizeMultiplier={1.4} style={styles.date}>
        {day}
      </Text>
      <Crest teamId={club.id} code={club.abbreviation} size={24} />
      <Text maxFontSizeMultiplier={1.4} style={styles.matchup}>
        {matchup}
      </Text>
      <Text weight={600} tone={resultTone} maxFontSizeMultiplier={1.4}>
        {result}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.gutter,
    borderTopWidth: 1,
    borderColor: colours.rowRule,
  },
  date: { width: DATE_COLUMN_WIDTH },
  matchup: { flex: 1, paddingLeft: 8 },
}));
