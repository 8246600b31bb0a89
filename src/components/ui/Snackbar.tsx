import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useOffsetAboveTabBar } from '@/hooks/useOffsetAboveTabBar';
import { themedStyles } from '@/hooks/useTheme';
import { SECOND } from '@league/calendar';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_TIMEOUT = 8 * SECOND;
const SCREEN_READER_TIMEOUT = 30 * SECOND;

async function getTimeout(): Promise<number> {
  const hasScreenReader = await AccessibilityInfo.isScreenReaderEnabled();
  const timeout = hasScreenReader ? SCREEN_READER_TIMEOUT : DEFAULT_TIMEOUT;
  // Android's "Time to take action" setting can extend it.
  if (Platform.OS === 'android') return AccessibilityInfo.getRecommendedTimeoutMillis(timeout);
  return timeout;
}

interface Props {
  message: string;
  action: { label: string; onPress(): void };
  onDismiss(): void;
}

/** A brief message with one action, above the tab bar. A new `key` restarts its timeout. */
export function Snackbar({ message, action, onDismiss }: Props): ReactNode {
  const styles = useStyles();
  const [timeoutMs, setTimeoutMs] = useState(DEFAULT_TIMEOUT);
  const handleTimeout = useEffectEvent(onDismiss);
  useAnnouncement(`${message} ${action.label} is available.`);

  useEffect(() => {
    void getTimeout().then(setTimeoutMs);
  }, []);

  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), timeoutMs);
    return () => clearTimeout(timer);
  }, [timeoutMs]);

  const bottom = useOffsetAboveTabBar();
  return (
    <View testID="snackbar" role="status" style={[styles.snackbar, { bottom }]}>
      <Text tone="page" maxFontSizeMultiplier={1.5} style={styles.message}>
        {message}
      </Text>
      <Touchable onPress={action.onPress} style={styles.action}>
        <Text size={16} weight={700} tone="page" maxFontSizeMultiplier={1.5}>
          {action.label}
        </Text>
      </Touchable>
      <IconButton icon="close" tone="page" label="Dismiss" onPress={onDismiss} />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  snackbar: {
    position: 'absolute',
    left: SPACE.gutter,
    right: SPACE.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 2,
    paddingLeft: 16,
    borderRadius: RADIUS.card,
    backgroundColor: colours.ink,
  },
  message: { flex: 1, paddingVertical: 8 },
  action: { justifyContent: 'center', paddingHorizontal: SPACE.gutter },
}));
