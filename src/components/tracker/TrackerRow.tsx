import { router } from 'expo-router';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { formatLine, formatTrackerName } from '@/format/tracker';
import { themedStyles } from '@/hooks/useTheme';
import type { Tracker } from '@/store/trackers';
import { SwipeActions } from './SwipeActions';
import { LiveTracker, LockedTracker } from './TrackerCard';

interface Props {
  tracker: Tracker;
  locked: boolean;
  onDelete(id: string): void;
}

/** A tracker with its actions: behind a swipe, and in a menu for a mouse or a screen reader. */
export const TrackerRow = memo(function TrackerRow(props: Props): ReactNode {
  const { tracker, locked, onDelete } = props;
  const styles = useStyles();
  const [menuOpen, setMenuOpen] = useState(false);
  const closeMenu = (): void => setMenuOpen(false);
  const remove = (): void => onDelete(tracker.id);
  const Content = locked ? LockedTracker : LiveTracker;

  function edit(): void {
    closeMenu();
    router.navigate({ pathname: '/track', params: { id: tracker.id } });
  }

  return (
    <View testID="tracker">
      <SwipeActions onEdit={edit} onDelete={remove}>
        <View style={styles.card}>
          <Content
            tracker={tracker}
            menu={
              <IconButton
                icon="ellipsis-horizontal"
                tone="idle"
                label={`Edit or delete ${formatTrackerName(tracker)}`}
                onPress={() => setMenuOpen(true)}
              />
            }
          />
        </View>
      </SwipeActions>
      {menuOpen && (
        <Dialog title={tracker.playerName} onClose={closeMenu}>
          <Text size={16} align="center">
            {formatLine(tracker)}
          </Text>
          <Button label="Edit" onPress={edit} />
          <Button label="Delete" variant="danger" onPress={remove} />
          <Button label="Cancel" variant="secondary" onPress={closeMenu} />
        </Dialog>
      )}
    </View>
  );
});

const useStyles = themedStyles(({ colours }) => ({
  card: { gap: 8, padding: SPACE.gutter, backgroundColor: colours.card },
}));
