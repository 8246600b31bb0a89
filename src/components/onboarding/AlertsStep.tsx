import { useEffect, useState, type ReactNode } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { askPermission } from '@/alerts/askPermission';
import { usePermission } from '@/alerts/permission';
import { QuietHoursToggle } from '@/components/settings/QuietHoursSettings';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { useServices } from '@/services/services';
import { ExactAlarmDialog } from './ExactAlarmDialog';
import { Step } from './Step';

const OCCASIONS = [
  { icon: 'basketball-outline', title: 'Tip-off and final', detail: 'As games start and end' },
  { icon: 'flame-outline', title: 'Close finishes', detail: 'Live, while Rimlight is open' },
  {
    icon: 'medkit-outline',
    title: 'Injuries and milestones',
    detail: 'Who is out, who is on fire',
  },
] as const;

interface Props {
  onBack(): void;
  onDone(): Promise<void>;
}

export function AlertsStep({ onBack, onDone }: Props): ReactNode {
  const styles = useStyles();
  const services = useServices();
  const [offersExactAlarms, setOffersExactAlarms] = useState(false);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  async function allowNotifications(): Promise<void> {
    await askPermission(services);
    const isGranted = usePermission.getState().status === 'granted';
    if (isGranted && services.push?.openExactAlarmSettings) setOffersExactAlarms(true);
    else await onDone();
  }

  return (
    <Step
      number={2}
      title="Never miss a finish"
      message={
        services.push
          ? 'Get a notification for the moments that matter.'
          : 'Alerts show while Rimlight is open.'
      }
      onBack={onBack}
      actions={
        services.push ? (
          <>
            <Button label="Allow notifications" onPress={allowNotifications} />
            <Button label="Skip" variant="secondary" onPress={onDone} />
          </>
        ) : (
          <Button label="See the scores" onPress={onDone} />
        )
      }
    >
      <View style={styles.occasions}>
        {OCCASIONS.map(({ icon, title, detail }) => (
          <View key={title} style={styles.occasion}>
            <Icon name={icon} size={28} tone="orange" />
            <View style={styles.words}>
              <Text size={16} weight={500}>
                {title}
              </Text>
              <Text tone="secondary">{detail}</Text>
            </View>
          </View>
        ))}
      </View>
      <QuietHoursToggle />
      <Text size={13} tone="secondary" align="center" style={styles.footnote}>
        No account, no ads. Premium is free for 3 days.
      </Text>
      {offersExactAlarms && <ExactAlarmDialog onClose={onDone} />}
    </Step>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  occasions: {
    gap: 16,
    padding: SPACE.form,
    borderRadius: RADIUS.card,
    backgroundColor: colours.card,
  },
  occasion: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  words: { flex: 1 },
  footnote: { marginTop: 'auto' },
}));
