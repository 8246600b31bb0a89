import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { requestPlayoffs } from './controlClient';

export function PlayoffsControl(): ReactNode {
  const [outcome, setOutcome] = useState<string>();

  async function jumpToPlayoffs(): Promise<void> {
    setOutcome(undefined);
    setOutcome(await requestPlayoffs());
  }

  return (
    <>
      <Button variant="secondary" label="Jump to the playoffs" onPress={jumpToPlayoffs} />
      <Notice
        icon="trophy-outline"
        message={outcome ?? 'Replaces every game, until you run npm run dev again.'}
      />
    </>
  );
}
