import isEqual from 'lodash/isEqual';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import type { Player } from '@league/model';
import type { CourtTotals, Unit } from '@league/stints';
import { getPlayerLabel } from './playerLabels';
import { describeTotals, TotalsColumns, TotalsHeading } from './TotalsColumns';

const COLLAPSED_UNIT_COUNT = 5;
const ON_COURT_LABEL = 'On court now';

interface RowProps {
  names: string[];
  totals: CourtTotals;
  isOnCourt: boolean;
}

const UnitRow = memo(function UnitRow({ names, totals, isOnCourt }: RowProps): ReactNode {
  const styles = useStyles();
  const description = `${names.join(', ')}: ${describeTotals(totals)}`;
  return (
    <View
      accessible
      role="group"
      aria-label={isOnCourt ? `${description}. ${ON_COURT_LABEL}` : description}
      testID="unit"
      style={styles.row}
    >
      <View style={styles.unit}>
        {/* Each name is a separate Text, so that a line never breaks at a surname's hyphen. */}
        <View style={styles.names}>
          {names.map((name, index) => (
            <Text key={index}>{index < names.length - 1 ? `${name},` : name}</Text>
          ))}
        </View>
        {isOnCourt && (
          <Text size={12} weight={500} tone="orange">
            {ON_COURT_LABEL}
          </Text>
        )}
      </View>
      <TotalsColumns seconds={totals.seconds} plusMinus={totals.plusMinus} />
    </View>
  );
}, isEqual);

interface Props {
  units: readonly Unit[];
  teammates: readonly Player[];
  isLive: boolean;
}

/** Collapsed, it lists the first of `units` and the one that is on court. */
export function UnitTable({ units, teammates, isLive }: Props): ReactNode {
  const styles = useStyles();
  const [isExpanded, setExpanded] = useState(false);
  const isOnCourt = (unit: Unit): boolean => isLive && unit.isLatest;
  const collapsedUnits = units.filter(
    (unit, index) => index < COLLAPSED_UNIT_COUNT || isOnCourt(unit),
  );

  return (
    <>
      <View style={styles.heading}>
        <TotalsHeading title="Five-Man Units" />
      </View>
      {(isExpanded ? units : collapsedUnits).map((unit) => (
        <UnitRow
          key={unit.playerIds.join()}
          names={unit.playerIds.map((playerId) => getPlayerLabel(playerId, teammates))}
          totals={unit}
          isOnCourt={isOnCourt(unit)}
        />
      ))}
      {units.length > collapsedUnits.length && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setExpanded(!isExpanded)}
          style={[styles.row, styles.toggle]}
        >
          <Text size={16} weight={500}>
            {isExpanded ? 'Show fewer' : `Show all ${units.length} units`}
          </Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
        </Touchable>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  heading: {
    padding: SPACE.gutter,
    paddingBottom: 6,
    borderTopWidth: 1,
    borderColor: colours.rule,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.target,
    paddingVertical: 8,
    paddingHorizontal: SPACE.gutter,
    borderTopWidth: 1,
    borderColor: colours.rowRule,
  },
  unit: { flex: 1 },
  names: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
  toggle: { justifyContent: 'center', gap: 4 },
}));
