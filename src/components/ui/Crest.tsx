import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CRESTS, GUEST_CREST } from '@/constants/crests';
import { GUEST_COLOURS } from '@/constants/teamColours';
import { teamById } from '@league/teams';
import { Text } from './Text';

/** The lettering's font size as a share of the crest's width, as in the teams' images. */
const LETTERING_SCALE = 0.36;

interface Props {
  teamId: number;
  /** Drawn on the neutral crest if `teamId` is not one of the 30. */
  code?: string;
  size: number;
}

/** Always drawn beside the team's name, so screen readers pass over it. */
export function Crest({ teamId, code, size }: Props): ReactNode {
  const teamCrest = CRESTS[teamById(teamId)?.abbreviation ?? ''];
  const image = (
    <Image
      aria-hidden
      alt=""
      source={teamCrest ?? GUEST_CREST}
      // Without it, a recycled list row shows its previous crest until `source` has loaded.
      recyclingKey={String(teamId)}
      style={{ width: size, height: size }}
    />
  );
  if (teamCrest || !code) return image;

  return (
    <View aria-hidden>
      {image}
      <View style={[styles.face, { borderRadius: size / 2 }]}>
        <Text
          size={size * LETTERING_SCALE}
          weight={700}
          tone="onColour"
          align="center"
          allowFontScaling={false}
          style={{ width: size }}
        >
          {code.slice(0, 3)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Covers the image's ball and leaves its ring.
  face: {
    position: 'absolute',
    inset: '10%',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: GUEST_COLOURS.primary,
  },
});
