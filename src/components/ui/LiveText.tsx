import type { ComponentProps, ReactNode } from 'react';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Text } from './Text';

type Props = Omit<ComponentProps<typeof Text>, 'children'> & { children: string };

/** Text that screen readers announce when it appears or changes. */
export function LiveText(props: Props): ReactNode {
  useAnnouncement(props.children);
  // eslint-disable-next-line no-restricted-syntax -- A browser announces by role.
  return <Text role="status" {...props} />;
}
