import type { ReactNode } from 'react';
import {
  ScrollView,
  View,
  type CellRendererProps,
  type FlatListProps,
  type ScrollViewProps,
} from 'react-native';

function ListScrollView({
  onLayout,
  onContentSizeChange,
  onScroll,
  ...props
}: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      {...props}
      onLayout={(event) => {
        if (event.nativeEvent.layout.width > 0) onLayout?.(event);
      }}
      onContentSizeChange={(width, height) => {
        if (width > 0) onContentSizeChange?.(width, height);
      }}
      onScroll={(event) => {
        if (event.nativeEvent.layoutMeasurement.width > 0) onScroll?.(event);
      }}
    />
  );
}

function ListCell({ onLayout, style, children }: CellRendererProps<unknown>): ReactNode {
  return (
    <View
      style={style}
      onLayout={(event) => {
        if (event.nativeEvent.layout.width > 0) onLayout?.(event);
      }}
    >
      {children}
    </View>
  );
}

/**
 * A browser reports a size of 0 for a screen that another one covers. These components drop those
 * events, with which the list would unmount its visible rows and lose its scroll position.
 */
export const PLATFORM_LIST_PROPS = {
  renderScrollComponent: (props) => <ListScrollView {...props} />,
  CellRendererComponent: ListCell,
} satisfies Partial<FlatListProps<unknown>>;
