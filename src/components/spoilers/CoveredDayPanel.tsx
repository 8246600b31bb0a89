import compact from 'lodash/compact';
import countBy from 'lodash/countBy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LiveText } from '@/components/ui/LiveText';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { formatCount } from '@/format/stats';
import type { Rating } from '@/hooks/unmasked/useWorthWatching';
import { themedStyles } from '@/hooks/useTheme';
import { revealGames } from '@/store/spoilers/choices';
import type { Game } from '@league/model';

interface Props {
  dayGames: readonly Game[];
  /** Empty until the fan asks. */
  ratings: Rating[];
  onRequestRatings(): void;
}

function describeRatings(ratings: Rating[]): string {
  const { worthWatching = 0, loading = 0, unknown = 0 } = countBy(ratings);
  if (loading > 0) return 'Checking…';
  const sentences = compact([
    worthWatching > 0 && `${formatCount(worthWatching, 'game')} worth watching.`,
    unknown > 0 && `Couldn't check ${formatCount(unknown, 'game')}.`,
  ]);
  return sentences.join(' ') || 'No game stands out.';
}

function PanelAction({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  return (
    <Touchable onPress={onPress} style={useStyles().action}>
      <Text weight={600} tone="orange">
        {label}
      </Text>
    </Touchable>
  );
}

/** The actions for one day's covered games. It is absent if the day has none. */
export function CoveredDayPanel({ dayGames, ratings, onRequestRatings }: Props): ReactNode {
  const styles = useStyles();
  const coveredGames = dayGames.filter(({ isCovered }) => isCovered);
  if (coveredGames.length === 0) return null;

  const hasEndedGame = coveredGames.some(({ status }) => status === 'Final');
  return (
    <View style={styles.panel}>
      {!hasEndedGame && <Text style={styles.message}>Scores are hidden.</Text>}
      {hasEndedGame && ratings.length === 0 && (
        <PanelAction label="Which are worth watching?" onPress={onRequestRatings} />
      )}
      {ratings.length > 0 && <LiveText style={styles.message}>{describeRatings(ratings)}</LiveText>}
      <PanelAction
        label="Reveal all"
        onPress={() => revealGames(coveredGames.map(({ id }) => id))}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderWidth: 1,
    borderColor: colours.rule,
    borderRadius: RADIUS.card,
  },
  action: { justifyContent: 'center', paddingHorizontal: SPACE.gutter },
  message: { flex: 1, paddingVertical: 4, paddingLeft: SPACE.gutter },
}));
