import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { countUnreadAlerts } from '@/alerts/receipts';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useVisibleLedger } from '@/hooks/unmasked/useVisibleAlerts';
import { themedStyles } from '@/hooks/useTheme';

const MAX_BADGE_COUNT = 9;

export function AlertsButton(): ReactNode {
  const styles = useStyles();
  const unreadCount = countUnreadAlerts(useVisibleLedger());
  return (
    <View>
      <IconButton
        icon={unreadCount > 0 ? 'notifications' : 'notifications-outline'}
        label={unreadCount > 0 ? `Alerts, ${unreadCount} unread` : 'Alerts'}
        onPress={() => router.navigate('/alerts')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text size={10} weight={600} tone="onColour" maxFontSizeMultiplier={1.2}>
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  badge: {
    position: 'absolute',
    top: 4,
    right: 3,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 17,
    minHeight: 17,
    paddingHorizontal: 3,
    borderRadius: 10,
    backgroundColor: colours.danger,
    pointerEvents: 'none',
  },
}));
