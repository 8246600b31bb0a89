import { useState, type ReactNode } from 'react';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { describeQuietHours, formatQuietTimes } from '@/format/quietHours';
import { useLocalClock } from '@/store/device';
import { savePrefs, usePrefs } from '@/store/prefs';
import { QuietHoursDialog } from './QuietHoursDialog';

export function QuietHoursToggle(): ReactNode {
  const prefs = usePrefs();
  const clock = useLocalClock();
  return (
    <ToggleRow
      label="Quiet hours"
      caption={
        prefs.quietOn
          ? describeQuietHours(prefs, clock)
          : `Keep ${formatQuietTimes(prefs, clock)} free of alerts`
      }
      on={prefs.quietOn}
      onChange={(quietOn) => savePrefs({ quietOn })}
    />
  );
}

export function QuietHoursSettings(): ReactNode {
  const prefs = usePrefs();
  const clock = useLocalClock();
  const [editing, setEditing] = useState(false);
  return (
    <>
      <QuietHoursToggle />
      {prefs.quietOn && (
        <SettingsRow
          label="Start and end"
          value={formatQuietTimes(prefs, clock)}
          onPress={() => setEditing(true)}
        />
      )}
      {editing && <QuietHoursDialog onClose={() => setEditing(false)} />}
    </>
  );
}
