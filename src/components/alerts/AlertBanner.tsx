import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { formatGroup, type AlertGroup } from '@/alerts/alertGroups';
import { dismissAllBanners, dismissBanners, useBanners } from '@/alerts/banners';
import { confirmOutcome } from '@/alerts/receipts';
import { getReconciler } from '@/alerts/reconciler';
import { Frost } from '@/components/ui/Frost';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { DURATION, RADIUS, SIZE, SPACE } from '@/constants/theme';
import { formatCount } from '@/format/stats';
import { useWordingContext } from '@/hooks/unmasked/useVisibleAlerts';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { themedStyles } from '@/hooks/useTheme';
import { useServices } from '@/services/services';
import { AlertText } from './AlertText';
import { openAlertLink } from './openAlertLink';

const motion = css.create({
  dropIn: {
    animationName: { from: { transform: [{ translateY: -SPACE.section }] } },
    animationDuration: DURATION.expand,
    animationTimingFunction: 'ease-out',
  },
});

/** On iOS, a modal screen or dialog would otherwise cover the banner. */
function AboveModals({ children }: { children: ReactNode }): ReactNode {
  if (Platform.OS !== 'ios') return children;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

interface BannerProps {
  group: AlertGroup;
  queuedGroups: AlertGroup[];
}

function Banner({ group, queuedGroups }: BannerProps): ReactNode {
  const styles = useStyles();
  const services = useServices();
  const { title, body, link } = formatGroup(group, useWordingContext());
  const top = useSafeAreaInsets().top + SIZE.header;
  const animated = !useReducedMotion();
  const teamId = group.length === 1 ? group[0].teamId : undefined;
  const queuedAlerts = queuedGroups.flat();

  useAnnouncement(`${title}. ${body}`);

  function dismissBanner(): void {
    dismissBanners([group]);
  }

  function openLink(): void {
    dismissBanner();
    openAlertLink(link);
  }

  function openQueuedAlerts(): void {
    void getReconciler(services).updateLedger((ledger) =>
      confirmOutcome(ledger, queuedAlerts, 'arrived'),
    );
    dismissAllBanners();
    openAlertLink('/alerts');
  }

  return (
    <Animated.View
      role="alert"
      testID="alert-banner"
      style={[styles.banner, { top }, animated && motion.dropIn]}
    >
      <Frost />
      <View style={styles.row}>
        <Touchable onPress={openLink} style={[styles.row, styles.alert]}>
          <AlertText teamId={teamId} title={title} body={body} />
        </Touchable>
        <IconButton icon="close" label="Dismiss" tone="secondary" onPress={dismissBanner} />
      </View>
      {queuedAlerts.length > 0 && (
        <Touchable onPress={openQueuedAlerts} style={styles.more}>
          <Text weight={500} align="center">
            {formatCount(queuedAlerts.length, 'more alert')}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

/** The alerts that fall due while the app is open, one banner at a time. */
export function AlertBanner(): ReactNode {
  const [group, ...queuedGroups] = useBanners(({ queue }) => queue);
  if (!group) return null;
  return (
    <AboveModals key={group[0].id}>
      <Banner group={group} queuedGroups={queuedGroups} />
    </AboveModals>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  banner: {
    position: 'absolute',
    left: SPACE.gutter,
    right: SPACE.gutter,
    borderWidth: 1,
    borderColor: colours.rule,
    borderRadius: RADIUS.panel,
    overflow: 'hidden',
    boxShadow: `0 5px 12px ${colours.shadow}`,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  alert: { flex: 1, paddingVertical: SPACE.gutter, paddingLeft: SPACE.gutter },
  more: { justifyContent: 'center', borderTopWidth: 1, borderColor: colours.rule },
}));
