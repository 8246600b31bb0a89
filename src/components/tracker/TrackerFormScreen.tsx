import { getRandomBytes } from 'expo-crypto';
import { router, Stack, useLocalSearchParams } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import isEqual from 'lodash/isEqual';
import { useEffect, useState, type ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import { BackHeader, goBack } from '@/components/navigation/Header';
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
import { showAddedTracker } from './AddedTrackerSnackbar';
import { parsePlayerParams } from './addTracker';
import { DiscardGuard } from './DiscardGuard';
import { PlayerPicker } from './PlayerPicker';
import { TrackerForm } from './TrackerForm';

/** Adds a tracker, for the player in the route's parameters if any. Given `?id=`, edits one. */
export function TrackerFormScreen(): ReactNode {
  const params = useLocalSearchParams();
  const original = useTrackers(({ trackers }) => trackers.find(({ id }) => id === params.id));
  const initialPlayer = original ? undefined : parsePlayerParams(params);
  const title = original ? 'Edit Tracker' : 'New Tracker';
  return (
    <>
      <Stack.Screen options={{ header: () => <BackHeader title={title} /> }} />
      <TrackerEditor
        key={original?.id ?? initialPlayer?.playerId}
        original={original}
        initialPlayer={initialPlayer}
      />
    </>
  );
}

interface EditorProps {
  original: Tracker | undefined;
  initialPlayer: TrackedPlayer | undefined;
}

function TrackerEditor({ original, initialPlayer }: EditorProps): ReactNode {
  const initialDraft = original ? draftOf(original) : initialPlayer && newDraft(initialPlayer);
  const returnsToCaller = initialPlayer !== undefined;
  const [id] = useState(() => original?.id ?? uuid({ random: getRandomBytes(16) }));
  const [draft, setDraft] = useState(initialDraft);
  const [changingPlayer, setChangingPlayer] = useState(false);
  const [done, setDone] = useState(false);
  const changed = !isEqual(draft, initialDraft);

  // While the picker replaces the form, going back returns to the form.
  usePreventRemove(changingPlayer, () => setChangingPlayer(false));

  // In an effect, so that `DiscardGuard` is disabled before the screen is removed.
  useEffect(() => {
    if (!done) return;
    if (returnsToCaller) {
      goBack();
      showAddedTracker(id);
    } else {
      router.dismissTo('/tracker');
    }
  }, [done, id, returnsToCaller]);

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
