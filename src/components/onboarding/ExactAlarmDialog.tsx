import type { ReactNode } from 'react';
import { openExactAlarmSettings } from '@/alerts/askPermission';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/services/services';

export function ExactAlarmDialog({ onClose }: { onClose(): Promise<void> }): ReactNode {
  const services = useServices();
  return (
    <Dialog title="One more step" onClose={onClose}>
      <Text size={16} align="center">
        Android can deliver alerts up to an hour late unless you allow Rimlight to set alarms and
        reminders.
      </Text>
      <Button
        label="Deliver on time"
        onPress={() => openExactAlarmSettings(services).finally(onClose)}
      />
      <Button label="Not now" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
