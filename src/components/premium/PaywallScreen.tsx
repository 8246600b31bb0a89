import { Image } from 'expo-image';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack, Header } from '@/components/navigation/Header';
import { Button } from '@/components/ui/Button';
import { FeatureList } from '@/components/ui/FeatureList';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { useEntitlement } from '@/store/entitlement';
import { Checkout } from './Checkout';
import { takeWaitingAction } from './gate';
import { getPaywallHeading } from './paywallReasons';
import { PremiumStatus } from './PremiumStatus';

const APP_ICON = require('../../../assets/icon.png');
/** In a shorter safe area the icon would push the feature list out of view. */
const MIN_HEIGHT_FOR_ICON = 700;

const FEATURES = [
  {
    icon: 'speedometer-outline',
    title: 'Targets with live progress',
    detail: 'Unlimited trackers, for every stat',
  },
  {
    icon: 'analytics-outline',
    title: 'Game insights',
    detail: 'Lineups, runs, pace and shooting efficiency',
  },
  {
    icon: 'notifications-outline',
    title: 'Extra alert options',
    detail: 'Early start alerts and close-game limits',
  },
  {
    icon: 'infinite-outline',
    title: 'All future updates',
    detail: 'New Premium features at no extra cost',
  },
] as const;

/** Once the unlock arrives, goes back and does what the fan had tapped. */
function useReturnOnUnlock(unlocked: boolean): void {
  const [cameLocked] = useState(!unlocked);
  const returning = useIsFocused() && cameLocked && unlocked;

  useEffect(() => {
    if (!returning) return;
    goBack();
    takeWaitingAction()?.();
  }, [returning]);

  // Closing the paywall drops the tap, so that a later purchase does not replay it.
  useEffect(() => () => void takeWaitingAction(), []);
}

export function PaywallHeader({ modal }: { modal: boolean }): ReactNode {
  return (
    <Header
      modal={modal}
      title="Rimlight Premium"
      left={<IconButton icon="close" label="Close" onPress={goBack} />}
    />
  );
}

export function PaywallScreen(): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const showIcon = useWindowDimensions().height - top - bottom >= MIN_HEIGHT_FOR_ICON;
  const unlocked = useEntitlement((state) => state.unlocked);
  const { title, subtitle } = getPaywallHeading(useLocalSearchParams().reason);
  useReturnOnUnlock(unlocked);

  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          {showIcon && <Image aria-hidden alt="" source={APP_ICON} style={styles.icon} />}
          <Text
            role="heading"
            aria-level={2}
            size={28}
            weight={700}
            align="center"
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Text>
          <Text size={16} tone="secondary" align="center">
            {subtitle}
          </Text>
        </View>
        <PremiumStatus />
        <FeatureList features={FEATURES} />
      </ScrollView>
      <View style={[styles.checkout, { paddingBottom: bottom + SPACE.form }]}>
        {unlocked ? <Button label="Done" onPress={goBack} /> : <Checkout />}
      </View>
    </>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.gutter,
    paddingBottom: SPACE.gutter,
    paddingHorizontal: SPACE.form,
  },
  heading: { alignItems: 'center' },
  icon: { width: 84, height: 84, marginBottom: SPACE.gutter, borderRadius: RADIUS.sheet },
  checkout: {
    gap: SPACE.gutter,
    paddingTop: SPACE.gutter,
    paddingHorizontal: SPACE.form,
    borderTopWidth: 1,
    borderColor: colours.rule,
  },
}));
