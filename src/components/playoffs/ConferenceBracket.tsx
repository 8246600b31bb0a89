import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { getCurrentRoundIndex, type BracketRound } from '@/format/bracket';
import { useScrolledTo } from '@/hooks/useScrolledTo';
import { themedStyles } from '@/hooks/useTheme';
import type { PlayInGame } from '@league/season/model';
import { CARD_WIDTH } from './MatchupCard';
import { PlayInCard } from './PlayInCard';
import { SeriesCard, UndecidedSeriesCard } from './SeriesCard';

const COLUMN_GAP = 20;
/** Leaves the edge of the previous column in view. */
const SCROLL_INSET = 16;
const COLUMN_OFFSETS = [0, 1, 2, 3].map((columnIndex) =>
  Math.max(0, columnIndex * (CARD_WIDTH + COLUMN_GAP) - SCROLL_INSET),
);

interface Props {
  playIn: PlayInGame[];
  rounds: BracketRound[];
}

function getCurrentColumnIndex({ playIn, rounds }: Props): number {
  if (playIn.some(({ game }) => game.status !== 'Final')) return 0;
  const roundIndex = getCurrentRoundIndex(rounds);
  return playIn.length > 0 ? roundIndex + 1 : roundIndex;
}

function Column({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <Text role="heading" aria-level={3} size={16} weight={500} maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
      {children}
    </View>
  );
}

/** Joins the middles of the two previous slots to the middle of this one. */
function Connector(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.connector}>
      <View style={styles.connectorInputs} />
      <View style={styles.connectorOutput} />
    </View>
  );
}

export function ConferenceBracket({ playIn, rounds }: Props): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useScrolledTo(COLUMN_OFFSETS[getCurrentColumnIndex({ playIn, rounds })]);
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      snapToOffsets={COLUMN_OFFSETS}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.columns}
    >
      {playIn.length > 0 && (
        <Column title="Play-In">
          {playIn.map((entry) => (
            <View key={entry.game.id} style={styles.playInSlot}>
              <PlayInCard entry={entry} />
            </View>
          ))}
        </Column>
      )}
      {rounds.map(({ title, slots }, roundIndex) => (
        <Column key={title} title={title}>
          {slots.map(({ series, qualifiedTeams }, slotIndex) => (
            <View key={slotIndex} style={styles.slot}>
              {roundIndex > 0 && <Connector />}
              {series ? (
                <SeriesCard series={series} />
              ) : (
                <UndecidedSeriesCard teams={qualifiedTeams} />
              )}
            </View>
          ))}
        </Column>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  columns: { gap: COLUMN_GAP, paddingTop: 8, paddingHorizontal: SPACE.gutter },
  column: { width: CARD_WIDTH },
  playInSlot: { paddingVertical: 4 },
  slot: { flexGrow: 1, justifyContent: 'center', paddingVertical: 4 },
  connector: {
    position: 'absolute',
    top: '25%',
    bottom: '25%',
    left: -COLUMN_GAP,
    width: COLUMN_GAP,
    flexDirection: 'row',
  },
  connectorInputs: { flex: 1, borderWidth: 1, borderLeftWidth: 0, borderColor: colours.outline },
  connectorOutput: { flex: 1, alignSelf: 'center', height: 1, backgroundColor: colours.outline },
}));
