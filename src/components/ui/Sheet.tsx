import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { Frost } from './Frost';
import { Text } from './Text';
import { Touchable } from './Touchable';

const STOPS = ['60%', '92%'];

interface Action {
  label: string;
  onPress(): void;
}

interface Props {
  title: string;
  /** Under the title, and read out when it changes. */
  caption: string;
  /** Opposite Done. */
  action: Action;
  onClose(): void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Close"
      accessibilityHint="Keeps your choices"
    />
  );
}

function Surface({ style }: BottomSheetBackgroundProps): ReactNode {
  return (
    <View style={[style, useStyles().surface]}>
      <Frost />
    </View>
  );
}

function Handle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.grip}>
      <View style={styles.handle} />
    </View>
  );
}

function HeaderAction({ label, onPress }: Action): ReactNode {
  return (
    <Touchable onPress={onPress} style={useStyles().action}>
      <Text size={16} weight={500} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

function Done(): ReactNode {
  const { close } = useBottomSheet();
  return <HeaderAction label="Done" onPress={() => close()} />;
}

/**
 * A sheet that is up for as long as it is mounted. The system's modal holds it, so that focus
 * stays inside and Android's back button or Escape closes it.
 */
export function Sheet({ title, caption, action, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <GestureHandlerRootView>
        <BottomSheet
          snapPoints={STOPS}
          // The content scrolls only at the highest stop, and a mouse wheel cannot raise it.
          index={STOPS.length - 1}
          topInset={top}
          enableDynamicSizing={false}
          enablePanDownToClose
          onClose={onClose}
          backdropComponent={Backdrop}
          backgroundComponent={Surface}
          handleComponent={Handle}
          // By default the whole sheet reads as one slider, which hides its controls.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          style={styles.sheet}
        >
          <View style={styles.header}>
            <HeaderAction {...action} />
            <View style={styles.titles}>
              <Text role="heading" size={20} weight={600} maxFontSizeMultiplier={1.4}>
                {title}
              </Text>
              <Text aria-live="polite" size={12} maxFontSizeMultiplier={1.4}>
                {caption}
              </Text>
            </View>
            <Done />
          </View>
          <BottomSheetScrollView>
            <View style={[styles.content, { paddingBottom: SPACE.form + bottom }]}>{children}</View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  sheet: { maxWidth: SIZE.column, marginHorizontal: 'auto' },
  surface: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colours.rule,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  grip: { alignItems: 'center', paddingVertical: 8 },
  handle: { width: 36, height: 4, borderRadius: 2, backgroundColor: colours.outline },
  header: {
    flexDirection: 'row',
    paddingBottom: 8,
    borderBottomWidth: 1,
    borderColor: colours.rule,
  },
  titles: { flex: 1, alignItems: 'center' },
  action: { justifyContent: 'center', paddingHorizontal: SPACE.form },
  content: { gap: SPACE.section, padding: SPACE.form },
}));
