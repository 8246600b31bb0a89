import type { FlatListProps } from 'react-native';
import { KeyboardScrollView } from './KeyboardScrollView';

export const PLATFORM_LIST_PROPS = {
  renderScrollComponent: (props) => <KeyboardScrollView {...props} />,
  // Android clips by default, which React Native does not support with sticky headers.
  removeClippedSubviews: false,
} satisfies Partial<FlatListProps<unknown>>;
