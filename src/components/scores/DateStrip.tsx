import dayjs from 'dayjs';
import range from 'lodash/range';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Tab, TabList } from '@/components/ui/Tab';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { formatDay } from '@/format/time';
import { useScrolledTo } from '@/hooks/useScrolledTo';
import { themedStyles } from '@/hooks/useTheme';
import { useLocalClock } from '@/store/device';
import { localDay, MAX_DAY_OFFSET } from '@/store/slate';
import { useGames } from '@/store/spoilers/visible';
import { addDays, daysBetween } from '@league/calendar';

const DAY_WIDTH = 58;

interface Props {
  today: string;
  selected: string;
  onSelect(day: string): void;
}

export function DateStrip({ today, selected, onSelect }: Props): ReactNode {
  const styles = useStyles();
  const { zone } = useLocalClock();
  const gameDays = useGames(
    useShallow(({ byId }) => new Set(Object.values(byId).map((game) => localDay(game, zone)))),
  );

  const [width, setWidth] = useState(0);
  const middle = SPACE.gutter + (daysBetween(today, selected) + MAX_DAY_OFFSET + 0.5) * DAY_WIDTH;
  const scroller = useScrolledTo(width > 0 ? middle - width / 2 : undefined);

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ScrollView ref={scroller} horizontal showsHorizontalScrollIndicator={false}>
        <TabList aria-label="Days" style={styles.days}>
          {range(-MAX_DAY_OFFSET, MAX_DAY_OFFSET + 1).map((offset) => {
            const day = addDays(today, offset);
            const label = formatDay(day, today);
            const active = day === selected;
            return (
              <Tab
                key={day}
                aria-label={offset === 0 ? `Today, ${label}` : label}
                selected={active}
                onPress={() => onSelect(day)}
                style={[styles.day, active && styles.active]}
              >
                <Text
                  size={12}
                  weight={offset === 0 ? 600 : 400}
                  tone={active ? 'page' : 'secondary'}
                  maxFontSizeMultiplier={1.4}
                >
                  {offset === 0 ? 'Today' : dayjs(day).format('ddd')}
                </Text>
                <Text
                  size={18}
                  weight={500}
                  tone={active ? 'page' : 'ink'}
                  maxFontSizeMultiplier={1.4}
                >
                  {dayjs(day).date()}
                </Text>
                <View style={[styles.dot, gameDays.has(day) && styles.gameDay]} />
              </Tab>
            );
          })}
        </TabList>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  days: { flexDirection: 'row', paddingHorizontal: SPACE.gutter, paddingBottom: 4 },
  day: { width: DAY_WIDTH, alignItems: 'center', paddingVertical: 6, borderRadius: RADIUS.date },
  active: { backgroundColor: colours.ink },
  dot: { width: 4, height: 4, marginTop: 1, borderRadius: 2 },
  gameDay: { backgroundColor: colours.outline },
}));
