import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { ColourRole } from '@/constants/theme';
import { statusOf } from '@/format/status';
import { formatDay } from '@/format/time';
import { useLocalClock } from '@/store/device';
import { localDay } from '@/store/slate';
import type { Game } from '@league/model';

interface Props {
  game: Game;
  clockTone?: ColourRole;
}

export function StatusChip({ game, clockTone = 'red' }: Props): ReactNode {
  const localClock = useLocalClock();
  const { label, gameClock } = statusOf(game, localClock);
  const settled = game.status === 'Final' || game.status === 'Postponed';
  const dated = game.status === 'Final' || game.status === 'Scheduled';

  return (
    <View>
      <Text
        size={gameClock ? 14 : 16}
        weight={500}
        tone={settled ? 'red' : 'ink'}
        align="center"
        maxFontSizeMultiplier={1.2}
      >
        {label}
        {gameClock && (
          <Text weight={500} tone={clockTone} maxFontSizeMultiplier={1.2}>{`\n${gameClock}`}</Text>
        )}
      </Text>
      {dated && (
        <Text size={12} tone="secondary" align="center" maxFontSizeMultiplier={1.2}>
          {formatDay(localDay(game, localClock.zone))}
        </Text>
      )}
    </View>
  );
}
