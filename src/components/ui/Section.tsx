import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { SectionHeading } from './SectionHeading';

export function Panel({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  return <View style={[useStyles().panel, style]}>{children}</View>;
}

/** A heading over an outlined panel. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View testID={`section ${title}`} style={styles.section}>
      <SectionHeading title={title} />
      <Panel>{children}</Panel>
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
