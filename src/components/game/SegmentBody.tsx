import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PremiumOnly } from '@/components/premium/PremiumOnly';
import { SPACE } from '@/constants/theme';
import type { Segment, SegmentProps } from './segmentTypes';

/** Pads and spaces the sections of a segment. */
export function Sections({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.sections}>{children}</View>;
}

export function SegmentBody({
  segment,
  content,
}: {
  segment: Segment;
  content: SegmentProps;
}): ReactNode {
  const { Body, isPadded, premium } = segment;
  const Container = isPadded ? Sections : View;
  const body = (
    <Container>
      <Body {...content} />
    </Container>
  );
  return premium ? <PremiumOnly {...premium}>{body}</PremiumOnly> : body;
}

const styles = StyleSheet.create({
  sections: { gap: SPACE.section, paddingTop: 16, paddingHorizontal: SPACE.gutter },
});
