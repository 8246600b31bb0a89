import { useState, type ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardScrollView } from '@/components/ui/KeyboardScrollView';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

/** From the caret to the footer: the rest of the field, and a margin. */
const CARET_OFFSET = 28;

interface Props {
  footer: ReactNode;
  children: ReactNode;
}

/** Keeps `footer` above the keyboard, and the focused field above `footer`. */
export function FormLayout({ footer, children }: Props): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardScrollView
        testID="form-fields"
        bottomOffset={footerHeight + CARET_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
      >
        {children}
      </KeyboardScrollView>
      <KeyboardStickyView
        testID="form-footer"
        // The keyboard's height includes the bottom inset.
        offset={{ opened: bottom }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        style={[styles.footer, { marginBottom: bottom }]}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  fields: { gap: SPACE.section, paddingVertical: SPACE.gutter, paddingHorizontal: SPACE.form },
  footer: {
    gap: 8,
    paddingVertical: SPACE.gutter,
    paddingHorizontal: SPACE.form,
    borderTopWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.page,
  },
}));
