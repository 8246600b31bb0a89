import { getRandomBytes } from 'expo-crypto';
import { router, Stack, useLocalSearchParams } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import isEqual from 'lodash/isEqual';
import { useEffect, useState, type ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import { BackHeader } from '@/components/navigation/Header';
import { withPremiumIf } from '@/components/premium/gate';
import {
  applyDraft,
  createTracker,
  draftOf,
  newDraft,
  type Draft,
  type TrackedPlayer,
} from '@/store/trackerDraft';
import { findExceededLimit, saveTracker, useTrackers, type Tracker } from '@/store/trackers';
import { DiscardGuard } from './DiscardGuard';
import { PlayerPicker } from './PlayerPicker';
import { TrackerForm } from './TrackerForm';

/** Adds a tracker or, given `?id=`, edits one. */
export function TrackerFormScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const original = useTrackers(({ trackers }) => trackers.find((tracker) => tracker.id === id));
  const title = original ? 'Edit Tracker' : 'New Tracker';
  return (
    <>
      <Stack.Screen options={{ header: () => <BackHeader title={title} /> }} />
      <TrackerEditor key={original?.id} original={original} />
    </>
  );
}

function TrackerEditor({ original }: { original: Tracker | undefined }): ReactNode {
  const start = original && draftOf(original);
  const [id] = useState(() => original?.id ?? uuid({ random: getRandomBytes(16) }));
  const [draft, setDraft] = useState(start);
  const [changingPlayer, setChangingPlayer] = useState(false);
  const [done, setDone] = useState(false);
  const changed = !isEqual(draft, start);

  // While the picker replaces the form, going back returns to the form.
  usePreventRemove(changingPlayer, () => setChangingPlayer(false));

  // In an effect, so that the guard has stood down by the time the screen is left.
  useEffect(() => {
    if (done) router.dismissTo('/tracker');
  }, [done]);

  function pick(player: TrackedPlayer): void {
    setDraft(draft ? { ...draft, player } : newDraft(player));
    setChangingPlayer(false);
  }

  function save(finished: Draft): void {
    const tracker = original ? applyDraft(original, finished) : createTracker(id, finished);
    if (tracker === original) return setDone(true);
    withPremiumIf(findExceededLimit(tracker), () => {
      saveTracker(tracker);
      setDone(true);
    });
  }

  return (
    <>
      {draft && !changingPlayer ? (
        <TrackerForm
          draft={draft}
          original={original}
          onChange={setDraft}
          onChangePlayer={() => setChangingPlayer(true)}
          onSave={save}
        />
      ) : (
        <PlayerPicker onPick={pick} />
      )}
      <DiscardGuard unsaved={changed && !done && !changingPlayer} />
    </>
  );
}
