import { useRef, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { SwipeContent } from './SwipeContent';

const ACTIONS = {
  Edit: { icon: 'pencil-outline', fill: 'ink', tone: 'page' },
  Delete: { icon: 'trash-outline', fill: 'danger', tone: 'onColour' },
} as const;

function Action({ label, onPress }: { label: keyof typeof ACTIONS; onPress(): void }): ReactNode {
  const { colours } = useTheme();
  const { icon, fill, tone } = ACTIONS[label];
  return (
    <Touchable
      tabIndex={-1}
      onPress={onPress}
      style={[styles.action, { backgroundColor: colours[fill] }]}
    >
      <Icon name={icon} tone={tone} />
      <Text weight={500} tone={tone} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

let lastSwipedRow: RefObject<SwipeableMethods | null> | undefined;

/** Keeps at most one row open, as the platforms' own lists do. */
function closePreviousRow(swipedRow: RefObject<SwipeableMethods | null>): void {
  if (lastSwipedRow !== swipedRow) lastSwipedRow?.current?.close();
  lastSwipedRow = swipedRow;
}

interface Props {
  onEdit(): void;
  onDelete(): void;
  children: ReactNode;
}

/** The actions lie beneath the card, so they are kept from keyboards and screen readers. */
export function SwipeActions({ onEdit, onDelete, children }: Props): ReactNode {
  const rowRef = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={rowRef}
      onSwipeableOpenStartDrag={() => closePreviousRow(rowRef)}
      overshootRight={false}
      containerStyle={styles.frame}
      renderRightActions={(_progress, _offset, row) => (
        <View aria-hidden style={styles.actions}>
          <Action
            label="Edit"
            onPress={() => {
              row.close();
              onEdit();
            }}
          />
          <Action label="Delete" onPress={onDelete} />
        </View>
      )}
    >
      <SwipeContent>{children}</SwipeContent>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.card },
  actions: { flexDirection: 'row' },
  action: { width: 76, alignItems: 'center', justifyContent: 'center', gap: 4 },
});
