import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { lightTap } from '@/services/haptics';
import { saveSpoilerChoices, useSpoilerChoices } from '@/store/spoilers/choices';

export function HideScoresButton(): ReactNode {
  const isOn = useSpoilerChoices(({ hideScores }) => hideScores);

  function toggleHideScores(): void {
    lightTap();
    saveSpoilerChoices({ hideScores: !isOn });
  }

  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      label="Hide scores"
      icon={isOn ? 'eye-off' : 'eye-outline'}
      onPress={toggleHideScores}
    />
  );
}
