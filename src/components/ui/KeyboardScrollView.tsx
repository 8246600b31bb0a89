import type { ReactNode, Ref } from 'react';
import type { ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

/** From the caret to the keyboard: the rest of the field and the error message below it. */
const CARET_OFFSET = 72;

interface Props extends ScrollViewProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  /** The space to keep between the caret and the keyboard. */
  bottomOffset?: number;
}

/** A scroll view that keeps its focused field and its end above the keyboard. */
export function KeyboardScrollView(props: Props): ReactNode {
  return (
    <KeyboardAwareScrollView bottomOffset={CARET_OFFSET} keyboardDismissMode="on-drag" {...props} />
  );
}
