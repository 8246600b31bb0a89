import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

interface Props {
  title: string;
  caption: string | undefined;
  /** The column headings. */
  children?: ReactNode;
}

/** Opaque, so that it can be a list's sticky header. */
export function TableTitle({ title, caption, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <View style={styles.title}>
        <Text role="heading" aria-level={2} size={22} weight={700} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Text tone="secondary" maxFontSizeMultiplier={1.2}>
          {caption}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  heading: {
    gap: 6,
    paddingTop: SPACE.gutter,
    paddingBottom: 6,
    borderBottomWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.page,
  },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
}));
