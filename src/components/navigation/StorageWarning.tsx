import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { discardUnreadableData, loadFanData } from '@/store/fanData';
import { useSaveStatus } from '@/store/savedStore';

const TROUBLES = [
  {
    status: 'unreadable',
    title: "Couldn't read your data",
    message:
      'Part of what you saved on this device cannot be read. It has been left as it is, and changes to that part are not being saved.',
  },
  {
    status: 'unsaved',
    title: "Couldn't save",
    message: 'Your latest changes are not saved yet. Free some space on this device and try again.',
  },
] as const;

/** Tells the fan when their own data is not reaching the device's storage. */
export function StorageWarning(): ReactNode {
  const trouble = useSaveStatus((all) =>
    TROUBLES.find(({ status }) => Object.values(all).includes(status)),
  );
  return trouble && <Warning key={trouble.status} {...trouble} />;
}

function Warning({ status, title, message }: (typeof TROUBLES)[number]): ReactNode {
  const [dismissed, setDismissed] = useState(false);
  if (dismissed) return null;
  return (
    <Dialog title={title} onClose={() => setDismissed(true)}>
      <Text size={16} align="center">
        {message}
      </Text>
      <Button label="Try again" onPress={loadFanData} />
      <Button label="Not now" variant="secondary" onPress={() => setDismissed(true)} />
      {status === 'unreadable' && (
        <Button
          label="Discard the unreadable part"
          variant="danger"
          onPress={discardUnreadableData}
        />
      )}
    </Dialog>
  );
}
