import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '@/components/ui/Dialog';

/** Asks before the screen is left with unsaved changes, by button, gesture or back key. */
export function DiscardGuard({ unsaved }: { unsaved: boolean }): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;

  return (
    <ConfirmDialog
      title="Discard changes?"
      message="This tracker has changes that are not saved."
      confirmLabel="Discard"
      onConfirm={() => {
        setLeaving(undefined);
        navigation.dispatch(leaving);
      }}
      onClose={() => setLeaving(undefined)}
    />
  );
}
