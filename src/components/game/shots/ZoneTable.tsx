import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Crest } from '@/components/ui/Crest';
import { Text } from '@/components/ui/Text';
import { SIZE, SPACE } from '@/constants/theme';
import { NO_FIGURE } from '@/format/stats';
import { themedStyles } from '@/hooks/useTheme';
import {
  countShots,
  countThrees,
  countZoneShots,
  filterShots,
  getListedZones,
  type ShotCount,
  type ShotPlay,
  type ShotZone,
} from '@league/shots';
import type { ShotTeam } from './useShotTeams';

const MAX_FONT_SCALE = 1.4;

const ZONE_LABELS: Record<ShotZone, string> = {
  restrictedArea: 'At the rim',
  paint: 'Rest of the paint',
  midRange: 'Mid-range',
  unlocatedTwo: 'Other twos',
  leftCorner: 'Left corner 3',
  rightCorner: 'Right corner 3',
  aboveBreak: 'Above the break 3',
  backcourt: 'Backcourt',
  unlocatedThree: 'Other threes',
};

function getPercentage({ made, attempted }: ShotCount): number {
  return Math.round((100 * made) / attempted);
}

function describeCount(count: ShotCount): string {
  if (count.attempted === 0) return 'no shots';
  return `${count.made} of ${count.attempted}, ${getPercentage(count)}%`;
}

function CountCell({ count, colour }: { count: ShotCount; colour: string }): ReactNode {
  const styles = useStyles();
  if (count.attempted === 0) {
    return (
      <Text tone="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.column}>
        {NO_FIGURE}
      </Text>
    );
  }

  const percentage = getPercentage(count);
  return (
    <View style={styles.column}>
      <View style={styles.figures}>
        <Text weight={600} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {count.made}/{count.attempted}
        </Text>
        <Text size={12} tone="figure" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {percentage}%
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colour }]} />
      </View>
    </View>
  );
}

interface Props {
  teams: readonly ShotTeam[];
  shots: readonly ShotPlay[];
}

interface RowProps extends Props {
  label: string;
  isTotal?: boolean;
  getCount(teamShots: readonly ShotPlay[]): ShotCount;
}

function ZoneRow({ teams, shots, label, isTotal, getCount }: RowProps): ReactNode {
  const styles = useStyles();
  const cells = teams.map((team) => ({
    team,
    count: getCount(filterShots(shots, { teamId: team.id })),
  }));
  const descriptions = cells.map(({ team, count }) => `${team.name} ${describeCount(count)}`);

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${descriptions.join('; ')}`}
      style={[styles.row, isTotal ? styles.total : styles.zone]}
    >
      <Text
        weight={isTotal ? 600 : 400}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {cells.map(({ team, count }) => (
        <CountCell key={team.id} count={count} colour={team.colour} />
      ))}
    </View>
  );
}

function TeamHeadings({ teams }: Pick<Props, 'teams'>): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.row, styles.zone]}>
      <View style={styles.label} />
      {teams.map(({ id, abbreviation }) => (
        <View key={id} style={[styles.column, styles.team]}>
          <Crest teamId={id} code={abbreviation} size={20} />
          <Text size={16} weight={500} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {abbreviation}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Makes and attempts by zone, with a column for each of `teams`. */
export function ZoneTable(props: Props): ReactNode {
  const { teams, shots } = props;
  return (
    <View>
      {teams.length > 1 && <TeamHeadings teams={teams} />}
      {getListedZones(shots).map((zone) => (
        <ZoneRow
          key={zone}
          {...props}
          label={ZONE_LABELS[zone]}
          getCount={(teamShots) => countZoneShots(teamShots, zone)}
        />
      ))}
      <ZoneRow {...props} isTotal label="All threes" getCount={countThrees} />
      <ZoneRow {...props} isTotal label="All shots" getCount={countShots} />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gutter,
    minHeight: SIZE.target,
    paddingVertical: 6,
    paddingHorizontal: SPACE.gutter,
  },
  zone: { borderBottomWidth: 1, borderColor: colours.rowRule },
  total: { backgroundColor: colours.card },
  label: { flex: 1.4 },
  column: { flex: 1 },
  team: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  track: { marginTop: 2, borderRadius: 2, backgroundColor: colours.disc },
  bar: { height: 4, borderRadius: 2 },
}));
