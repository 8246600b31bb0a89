import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { use, useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useResumeCount } from '@/hooks/useResumeCount';
import { themedStyles } from '@/hooks/useTheme';
import { DismissArea } from './DismissArea';
import { Frost } from './Frost';
import { LiveText } from './LiveText';
import { ModalAllowedContext } from './ModalAllowedContext';
import { SHEET_SNAP_POINTS } from './sheetSnapPoints';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Action {
  label: string;
  onPress(): void;
}

interface Props {
  title: string;
  /** Under the title, and read out when it changes. */
  caption?: string;
  /** Opposite Done. */
  action?: Action;
  onClose(): void;
  children: ReactNode;
}

/** Only dims the screen. The library's backdrop would take taps without the double-tap guard. */
function Backdrop({ animatedIndex }: BottomSheetBackdropProps): ReactNode {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, useStyles().backdrop, fadeStyle]} />;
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

/**
 * A sheet that is up for as long as it is mounted. The system's modal holds it, so that focus
 * stays inside and Android's back button or Escape closes it.
 */
export function Sheet({ title, caption, action, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const resumeCount = useResumeCount();

  // An open keyboard would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);

  const closeSheet = (): void => sheetRef.current?.close();

  // A screen reader cannot drag the sheet up to where its content scrolls.
  async function expandForScreenReader(snapIndex: number): Promise<void> {
    if (snapIndex !== 0) return;
    if (await AccessibilityInfo.isScreenReaderEnabled()) sheetRef.current?.expand();
  }

  return (
    <Modal
      visible={use(ModalAllowedContext)}
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView onAccessibilityEscape={onClose}>
        <DismissArea onDismiss={closeSheet} />
        <BottomSheet
          // Reanimated 4.5.1 can restore the initial, off-screen position on resume, so remount.
          // https://github.com/software-mansion/react-native-reanimated/issues/9574
          key={resumeCount}
          ref={sheetRef}
          snapPoints={SHEET_SNAP_POINTS}
          onChange={expandForScreenReader}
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
            <View style={styles.side}>{action && <HeaderAction {...action} />}</View>
            <View style={styles.titles}>
              <Text
                role="heading"
                size={20}
                weight={600}
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {title}
              </Text>
              {caption && (
                <LiveText align="center" size={12} maxFontSizeMultiplier={1.4}>
                  {caption}
                </LiveText>
              )}
            </View>
            <View style={[styles.side, styles.trailingSide]}>
              <HeaderAction label="Done" onPress={closeSheet} />
            </View>
          </View>
          <BottomSheetScrollView tabIndex={0}>
            <View style={[styles.content, { paddingBottom: SPACE.form + bottom }]}>{children}</View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  backdrop: { pointerEvents: 'none', backgroundColor: colours.scrim },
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
  side: { minWidth: 88 },
  trailingSide: { alignItems: 'flex-end' },
  titles: { flex: 1, justifyContent: 'center' },
  action: { justifyContent: 'center', paddingHorizontal: SPACE.form },
  content: { gap: SPACE.section, padding: SPACE.form },
}));
