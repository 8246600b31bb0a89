import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePermission } from '@/alerts/permission';
import { sendTestAlert, type TestAlertResult } from '@/alerts/testAlert';
import { Icon } from '@/components/ui/Icon';
import { ResultNotice } from '@/components/ui/Notice';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { SPACE } from '@/constants/theme';
import { useServices } from '@/services/services';

function getFailureMessage(result: TestAlertResult | undefined, isGranted: boolean): string | null {
  if (result === 'failed') return "Couldn't send the test alert. Try again.";
  return result === 'blocked' && !isGranted ? 'Not sent: notifications are blocked.' : null;
}

export function TestAlertRow(): ReactNode {
  const services = useServices();
  const isGranted = usePermission(({ status }) => status === 'granted');
  const [result, setResult] = useState<TestAlertResult>();
  const failureMessage = getFailureMessage(result, isGranted);

  return (
    <>
      <SettingsRow
        label="Send a test alert"
        trailing={<Icon name="paper-plane-outline" size={20} tone="idle" />}
        onPress={() => sendTestAlert(services).then(setResult)}
      />
      {failureMessage && (
        <View style={styles.failure}>
          <ResultNotice icon="alert-circle-outline" message={failureMessage} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ failure: { marginTop: SPACE.gutter } });
