import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';

export function HiddenAveragesNotice({ onShow }: { onShow(): void }): ReactNode {
  return (
    <Notice
      icon="eye-off-outline"
      message="Averages may count games that you have not revealed."
      action={{ label: 'Show averages', onPress: onShow }}
    />
  );
}
