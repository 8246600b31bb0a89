import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissBanner, dismissBanners, useBanners } from '@/alerts/banners';
import { Frost } from '@/components/ui/Frost';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { DURATION, RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { useLedger, type SentAlert } from '@/store/ledger';
import { SECOND } from '@league/calendar';
import { AlertSummary } from './AlertSummary';

const SHOWN_FOR = 8 * SECOND;

const motion = css.create({
  dropIn: {
    animationName: { from: { transform: [{ translateY: -SPACE.section }] } },
    animationDuration: DURATION.expand,
    animationTimingFunction: 'ease-out',
  },
});

function Banner({ alert, waiting }: { alert: SentAlert; waiting: number }): ReactNode {
  const { id, teamId, title, body, link } = alert;
  const styles = useStyles();
  const top = useSafeAreaInsets().top + SIZE.header;
  const animated = !useReducedMotion();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
    const timer = setTimeout(() => dismissBanner(id), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [id, title, body]);

  function open(): void {
    dismissBanner(id);
    router.navigate(link);
  }

  function openAll(): void {
    dismissBanners();
    router.navigate('/alerts');
  }

  return (
    <Animated.View
      role="alert"
      testID="alert-banner"
      style={[styles.banner, { top }, animated && motion.dropIn]}
    >
      <Frost />
      <View style={styles.row}>
        <Touchable onPress={open} style={[styles.row, styles.alert]}>
          <AlertSummary teamId={teamId} title={title} body={body} />
        </Touchable>
        <IconButton icon="close" label="Dismiss" tone="secondary" onPress={dismissBanners} />
      </View>
      {waiting > 0 && (
        <Touchable onPress={openAll} style={styles.more}>
          <Text weight={500} align="center">
            {waiting === 1 ? '1 more alert' : `${waiting} more alerts`}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

/** The alerts that fall due while the app is open, one at a time. */
export function AlertBanner(): ReactNode {
  const [id = '', ...waiting] = useBanners(({ ids }) => ids);
  const alert = useLedger(({ sent }) => sent[id]);
  return alert && <Banner key={id} alert={alert} waiting={waiting.length} />;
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
