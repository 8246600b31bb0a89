import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Tab, TabList } from '@/components/ui/Tab';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';

interface Props {
  /** `YYYY-MM`, in order. */
  months: readonly string[];
  /** Undefined for the games around today. */
  selected: string | undefined;
  onSelect(month: string | undefined): void;
}

export function MonthStrip({ months, selected, onSelect }: Props): ReactNode {
  const namesRepeat = dayjs(months.at(-1)).diff(months[0], 'year') > 0;
  return (
    <ScrollView
      horizontal
      nestedScrollEnabled
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
    >
      <TabList aria-label="Months" style={styles.months}>
        {[undefined, ...months].map((month) => {
          const label = month ? dayjs(month).format(namesRepeat ? 'MMM YYYY' : 'MMM') : 'Now';
          const active = month === selected;
          return (
            <Tab key={label} selected={active} onPress={() => onSelect(month)} style={styles.month}>
              <Text size={20} weight={active ? 700 : 300} tone={active ? 'ink' : 'idle'}>
                {label}
              </Text>
            </Tab>
          );
        })}
      </TabList>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACE.gutter, marginVertical: -6 },
  months: { flexDirection: 'row' },
  month: { justifyContent: 'center', paddingHorizontal: SPACE.gutter },
});
