import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { describeSeasonAverages, GAME_TYPE_NAMES, SEASON_TABLE_COLUMNS } from '@/format/averages';
import { NO_FIGURE } from '@/format/stats';
import { themedStyles } from '@/hooks/useTheme';
import {
  AVERAGED_GAME_TYPES,
  type AveragedGameType,
  type SeasonAverages,
} from '@league/season/model';

const MAX_TEXT_SCALE = 1.4;
const SEASON_COLUMN_WIDTH = 100;
const GAMES_COLUMN_WIDTH = 34;

/** One size and one line, so that the fixed column and the scrolling ones have equal rows. */
const CELL_TEXT = { size: 13, numberOfLines: 1, maxFontSizeMultiplier: MAX_TEXT_SCALE } as const;

const COLUMN_WIDTHS = [GAMES_COLUMN_WIDTH, ...SEASON_TABLE_COLUMNS.map(({ width }) => width)];
const HEADINGS = ['GP', ...SEASON_TABLE_COLUMNS.map(({ label }) => label)];

function formatCells({ gamesPlayed, perGame }: SeasonAverages): string[] {
  const averages = SEASON_TABLE_COLUMNS.map(({ format }) => format(perGame) ?? NO_FIGURE);
  return [String(gamesPlayed), ...averages];
}

function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
}

function Cells({ texts }: { texts: string[] }): ReactNode {
  const textScale = useTextScale();
  return COLUMN_WIDTHS.map((width, index) => (
    <Text key={index} {...CELL_TEXT} align="center" style={{ width: width * textScale }}>
      {texts[index]}
    </Text>
  ));
}

interface TableProps {
  gameType: AveragedGameType;
  rows: readonly SeasonAverages[];
}

function SeasonTable({ gameType, rows }: TableProps): ReactNode {
  const styles = useStyles();
  const textScale = useTextScale();
  if (rows.length === 0) return null;
  return (
    <View testID={`averages ${gameType}`} style={styles.table}>
      <View aria-hidden style={[styles.seasons, { minWidth: SEASON_COLUMN_WIDTH * textScale }]}>
        <View style={[styles.row, styles.headings, styles.season]}>
          <Text {...CELL_TEXT} weight={500}>
            {GAME_TYPE_NAMES[gameType]}
          </Text>
        </View>
        {rows.map(({ season }) => (
          <View key={season} style={[styles.row, styles.season]}>
            <Text {...CELL_TEXT} weight={600}>
              {season}
            </Text>
          </View>
        ))}
      </View>
      <ScrollView horizontal bounces={false} tabIndex={0}>
        <View>
          <View aria-hidden style={[styles.row, styles.headings]}>
            <Cells texts={HEADINGS} />
          </View>
          {rows.map((averages) => (
            <View
              key={averages.season}
              accessible
              role="group"
              aria-label={describeSeasonAverages(averages)}
              style={styles.row}
            >
              <Cells texts={formatCells(averages)} />
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

/** Every season's averages, with the regular season and the playoffs in separate tables. */
export function SeasonTables({ seasons }: { seasons: readonly SeasonAverages[] }): ReactNode {
  const styles = useStyles();
  return (
    <Section title="Season Averages">
      {AVERAGED_GAME_TYPES.map((gameType) => (
        <SeasonTable
          key={gameType}
          gameType={gameType}
          rows={seasons.filter((averages) => averages.gameType === gameType)}
        />
      ))}
      <Text aria-hidden size={12} tone="secondary" style={styles.note}>
        Per game. Scroll sideways for shooting and more.
      </Text>
    </Section>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  table: { flexDirection: 'row' },
  seasons: { borderRightWidth: 1, borderColor: colours.rule },
  season: { paddingLeft: SPACE.gutter, paddingRight: 4 },
  row: {
    flexDirection: 'row',
    paddingVertical: 9,
    borderBottomWidth: 1,
    borderColor: colours.rowRule,
  },
  headings: { backgroundColor: colours.card },
  note: { paddingVertical: 8, paddingHorizontal: SPACE.gutter },
}));
