import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Crest } from '@/components/ui/Crest';
import { Tab, TabList } from '@/components/ui/Tab';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/hooks/useTheme';
import { SIDES } from '@league/game';
import type { Game, Side } from '@league/model';
import { clubOf, type Club } from '@league/teams';

interface Choice {
  selected: Side;
  onSelect(side: Side): void;
}

function TeamTab({
  club,
  side,
  selected,
  onSelect,
}: Choice & { club: Club; side: Side }): ReactNode {
  const styles = useStyles();
  const isSelected = side === selected;
  return (
    <Tab
      aria-label={club.name}
      selected={isSelected}
      onPress={() => onSelect(side)}
      style={styles.tab}
    >
      <Crest teamId={club.id} code={club.abbreviation} size={20} />
      <Text size={16} weight={500} tone={isSelected ? 'ink' : 'idle'} maxFontSizeMultiplier={1.4}>
        {club.abbreviation}
      </Text>
      {isSelected && <View style={styles.underline} />}
    </Tab>
  );
}

export function TeamTabs({ game, ...choice }: Choice & { game: Game }): ReactNode {
  return (
    <TabList style={useStyles().tabs}>
      {SIDES.map((side) => (
        <TeamTab key={side} club={clubOf(game, side)} side={side} {...choice} />
      ))}
    </TabList>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  underline: {
    position: 'absolute',
    bottom: 0,
    left: '25%',
    width: '50%',
    height: 2,
    borderRadius: 1,
    backgroundColor: colours.ink,
  },
}));
