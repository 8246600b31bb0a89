import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

/** A heading over an outlined panel. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View testID={`section ${title}`} style={styles.section}>
      <SectionHeading title={title} />
      <View style={styles.panel}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  section: { gap: SPACE.gutter },
  panel: {
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
}));
