import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { ColourRole } from '@/constants/theme';
import { formatStatus } from '@/format/status';
import { formatDay } from '@/format/time';
import { useIsOverdue } from '@/hooks/useIsOverdue';
import { useDevice, useLocalClock } from '@/store/device';
import { localDay } from '@/store/slate';
import { periodName } from '@league/clock';
import { isInPlay } from '@league/game';
import type { Game } from '@league/model';

const CAPTION = {
  size: 12,
  tone: 'secondary',
  align: 'center',
  maxFontSizeMultiplier: 1.2,
} as const;

interface Props {
  game: Game;
  clockTone?: ColourRole;
  /** False in a list of one day's games. A game in play never shows its date. */
  showDate?: boolean;
}

export function StatusChip({ game, clockTone = 'red', showDate = true }: Props): ReactNode {
  const localClock = useLocalClock();
  const today = useDevice((device) => device.today);
  const { label, gameClock } = formatStatus(game, localClock, useIsOverdue(game));
  const isSuspended = game.statusNote === 'Suspended';

  return (
    <View>
      <Text
        size={gameClock || isSuspended ? 14 : 16}
        weight={500}
        tone={game.status === 'Postponed' ? 'red' : 'ink'}
        align="center"
        maxFontSizeMultiplier={1.2}
      >
        {label}
        {gameClock && (
          <Text weight={500} tone={clockTone} maxFontSizeMultiplier={1.2}>{`\n${gameClock}`}</Text>
        )}
      </Text>
      {isSuspended && game.period > 0 && <Text {...CAPTION}>in {periodName(game.period)}</Text>}
      {showDate && !isInPlay(game) && (
        <Text {...CAPTION}>{formatDay(localDay(game, localClock.zone), today)}</Text>
      )}
      {game.ifNecessary && (
        <Text {...CAPTION} weight={500} tone="ink">
          If necessary
        </Text>
      )}
    </View>
  );
}
