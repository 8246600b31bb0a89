import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Crest } from '@/components/ui/Crest';
import { Icon } from '@/components/ui/Icon';
import { TableTitle } from '@/components/ui/TableTitle';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ColourRole } from '@/constants/theme';
import { COLUMNS, describeRow, type StandingsRow } from '@/format/standings';
import { themedStyles } from '@/hooks/useTheme';
import { useIsFavourite } from '@/store/favourites';
import type { Cutoff } from '@league/standings/cutoffs';

/** As far as text can grow while six columns fit the narrowest phone. */
const LARGEST_TEXT = 1.2;

const STREAK_TONES: Partial<Record<string, ColourRole>> = { W: 'green', L: 'red' };

export function TableHeading({ title, season }: { title: string; season?: string }): ReactNode {
  const styles = useStyles();
  return (
    <TableTitle title={title} caption={season}>
      <View aria-hidden style={styles.columns}>
        <View style={styles.team} />
        {COLUMNS.map((column) => (
          <Text
            key={column}
            size={12}
            weight={600}
            tone="secondary"
            maxFontSizeMultiplier={LARGEST_TEXT}
            style={[styles.cell, column.length > 1 && styles.wide]}
          >
            {column}
          </Text>
        ))}
      </View>
    </TableTitle>
  );
}

export function CutoffLine({ cutoff }: { cutoff: Cutoff }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.cutoff}>
      <View style={styles.cutoffRule} />
      <Text size={12} weight={500} tone="secondary" maxFontSizeMultiplier={LARGEST_TEXT}>
        {cutoff} line
      </Text>
      <View style={styles.cutoffRule} />
    </View>
  );
}

export function TableRow({ row }: { row: StandingsRow }): ReactNode {
  const styles = useStyles();
  const { team, rank, cutoff, cells } = row;
  const followed = useIsFavourite(team.id);

  return (
    <Touchable
      testID="standings-row"
      aria-label={describeRow(row) + (followed ? ', favourite' : '')}
      onPress={() => router.navigate(`/team/${team.id}`)}
      style={[styles.row, !cutoff && styles.ruled]}
    >
      <View style={styles.team}>
        <Text tone="secondary" maxFontSizeMultiplier={LARGEST_TEXT} style={styles.rank}>
          {rank}
        </Text>
        <View>
          <Crest teamId={team.id} size={28} />
          {followed && (
            <View style={styles.star}>
              <Icon name="star" size={12} tone="orange" />
            </View>
          )}
        </View>
        <Text
          weight={600}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={LARGEST_TEXT}
          style={styles.name}
        >
          {team.name}
        </Text>
      </View>
      {COLUMNS.map((column) => (
        <Text
          key={column}
          size={13}
          tone={column === 'STRK' ? STREAK_TONES[cells.STRK.charAt(0)] : 'ink'}
          maxFontSizeMultiplier={LARGEST_TEXT}
          style={[styles.cell, column.length > 1 && styles.wide]}
        >
          {cells[column]}
        </Text>
      ))}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  columns: { flexDirection: 'row' },
  row: { flexDirection: 'row', alignItems: 'center' },
  ruled: { borderBottomWidth: 1, borderColor: colours.rowRule },
  team: { flexGrow: 1.5, flexBasis: 136, flexDirection: 'row', alignItems: 'center' },
  rank: { width: 20 },
  star: { position: 'absolute', top: -7, left: -7 },
  name: { flex: 1, paddingLeft: 6 },
  cell: { flexGrow: 1, flexBasis: 20, textAlign: 'center' },
  wide: { flexBasis: 30 },
  cutoff: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  cutoffRule: { flex: 1, height: 1, backgroundColor: colours.outline },
}));
