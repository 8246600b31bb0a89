import { useState, type ReactNode } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { DURATION } from '@/constants/theme';
import { useScrolledTo } from '@/hooks/useScrolledTo';
import { themedStyles } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Tab, TabList } from './Tab';
import { Text } from './Text';

/** How much of the previous word stays in view when the row has to scroll. */
const PEEK = 72;

interface Props<T extends string> {
  options: readonly T[];
  selected: T;
  onSelect(option: T): void;
}

export function SegmentedTabs<T extends string>({
  options,
  selected,
  onSelect,
}: Props<T>): ReactNode {
  const styles = useStyles();
  const animated = !useReducedMotion();
  const [frames, setFrames] = useState<Partial<Record<T, LayoutRectangle>>>({});
  const [wordWidths, setWordWidths] = useState<Partial<Record<T, number>>>({});
  const frame = frames[selected];
  const wordWidth = wordWidths[selected];
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [isScrolled, setIsScrolled] = useState(false);
  const hasHiddenTabs = options.some((option) => (frames[option]?.x ?? 0) > viewportWidth);
  const scroller = useScrolledTo(frame && frame.x - PEEK);

  return (
    <View>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.x > 0)}
        scrollEventThrottle={16}
      >
        <TabList style={styles.row}>
          {options.map((option) => (
            <Tab
              key={option}
              selected={option === selected}
              onPress={() => onSelect(option)}
              onLayout={({ nativeEvent: { layout } }) =>
                setFrames((all) => ({ ...all, [option]: layout }))
              }
              style={styles.tab}
            >
              <Text
                size={18}
                tone={option === selected ? 'ink' : 'idle'}
                maxFontSizeMultiplier={1.4}
                style={styles.word}
                onLayout={({ nativeEvent: { layout } }) =>
                  setWordWidths((all) => ({ ...all, [option]: layout.width }))
                }
              >
                {option}
              </Text>
            </Tab>
          ))}
        </TabList>
        {frame && wordWidth !== undefined && (
          <Animated.View
            style={[
              styles.underline,
              {
                left: frame.x + (frame.width - wordWidth) / 2,
                width: wordWidth,
                transitionProperty: ['left', 'width'],
                transitionDuration: animated ? DURATION.underline : 0,
              },
            ]}
          />
        )}
      </ScrollView>
      {/* The edge can fall between two words, where nothing else shows that the row scrolls. */}
      {hasHiddenTabs && !isScrolled && (
        <View style={styles.scrollHint}>
          <Icon name="chevron-forward" size={16} tone="idle" />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  row: { flexGrow: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 6,
    paddingHorizontal: 12,
  },
  scrollHint: {
    position: 'absolute',
    top: 10,
    right: 0,
    bottom: 2,
    justifyContent: 'center',
    pointerEvents: 'none',
    backgroundColor: colours.page,
  },
  word: { textTransform: 'uppercase' },
  underline: {
    position: 'absolute',
    bottom: 0,
    height: 2,
    borderRadius: 1,
    backgroundColor: colours.ink,
  },
}));
