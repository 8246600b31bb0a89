import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { CRESTS, GUEST_CREST } from '@/constants/crests';
import { teamById } from '@league/teams';

interface Props {
  teamId: number;
  size: number;
}

/** Always drawn beside the team's name, so screen readers pass over it. */
export function Crest({ teamId, size }: Props): ReactNode {
  const source = CRESTS[teamById(teamId)?.abbreviation ?? ''] ?? GUEST_CREST;
  return (
    <Image
      aria-hidden
      alt=""
      source={source}
      // Without it, a recycled list row shows its previous crest until `source` has loaded.
      recyclingKey={String(teamId)}
      style={{ width: size, height: size }}
    />
  );
}
