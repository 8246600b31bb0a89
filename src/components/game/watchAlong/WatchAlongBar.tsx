import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { useIsPlaying } from '@/hooks/unmasked/useWatchAlong';
import { useOffsetAboveTabBar } from '@/hooks/useOffsetAboveTabBar';
import { themedStyles } from '@/hooks/useTheme';
import type { GameDetail } from '@/store/gameDetail';
import { revealGames } from '@/store/spoilers/choices';
import { moveCursor, setPlaying } from '@/store/spoilers/watchAlong';
import type { GameTime } from '@league/clock';
import { isAtBreak, seekToClock, skipBreak, stepBack, stepForward } from '@league/spoilers/cursor';
import { ClockDialog } from './ClockDialog';

export const WATCH_ALONG_BAR_HEIGHT = 54;

interface ControlProps extends Pick<TouchableProps, 'aria-label' | 'disabled' | 'repeatable'> {
  icon: IconName;
  label: string;
  onPress(): void;
}

function Control({ icon, label, ...rest }: ControlProps): ReactNode {
  return (
    <Touchable {...rest} style={useStyles().control}>
      <Icon name={icon} size={22} tone="page" />
      <Text size={10} tone="page" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </Touchable>
  );
}

interface Props {
  /** As of the cursor. */
  detail: GameDetail;
  /** Whether the real game is still in play. */
  isLive: boolean;
}

export function WatchAlongBar({ detail: { game, plays }, isLive }: Props): ReactNode {
  const { id } = game;
  const styles = useStyles();
  const isPlaying = useIsPlaying(id);
  const [dialog, setDialog] = useState<'clock' | 'reveal'>();
  const bottom = useOffsetAboveTabBar();
  const closeDialog = (): void => setDialog(undefined);

  function setClock(time: GameTime): void {
    moveCursor(id, (allPlays) => seekToClock(allPlays, time));
    // A stream does not wait for the fan to press Play.
    if (isLive) setPlaying(id, true);
    closeDialog();
  }

  function resumeAfterBreak(): void {
    moveCursor(id, skipBreak);
    setPlaying(id, true);
  }

  return (
    <View role="toolbar" aria-label="Watch along" style={[styles.bar, { bottom }]}>
      <Control icon="time-outline" label="Set clock" onPress={() => setDialog('clock')} />
      <Control
        repeatable
        icon="play-skip-back"
        label="Previous"
        aria-label="Previous play"
        onPress={() => moveCursor(id, stepBack)}
      />
      <Control
        repeatable
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        onPress={() => setPlaying(id, !isPlaying)}
      />
      <Control
        repeatable
        icon="play-skip-forward"
        label="Next"
        aria-label="Next play"
        onPress={() => moveCursor(id, stepForward)}
      />
      <Control
        icon="play-forward"
        label="Skip break"
        disabled={!isAtBreak(plays)}
        onPress={resumeAfterBreak}
      />
      <Control icon="eye-outline" label="Reveal" onPress={() => setDialog('reveal')} />
      {dialog === 'clock' && (
        <ClockDialog initialPeriod={game.period} onSubmit={setClock} onClose={closeDialog} />
      )}
      {dialog === 'reveal' && (
        <ConfirmDialog
          title="Stop watching along?"
          message={`You will see the ${isLive ? 'live' : 'final'} score.`}
          confirmLabel="Reveal the score"
          onConfirm={() => revealGames([id])}
          onClose={closeDialog}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  bar: {
    position: 'absolute',
    left: SPACE.gutter,
    right: SPACE.gutter,
    flexDirection: 'row',
    height: WATCH_ALONG_BAR_HEIGHT,
    borderRadius: RADIUS.panel,
    backgroundColor: colours.ink,
    boxShadow: `0 5px 12px ${colours.shadow}`,
  },
  control: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
