import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GameMuteButton } from '@/components/alerts/GameMuteButton';
import { BackButton, Header } from '@/components/navigation/Header';
import { Text } from '@/components/ui/Text';
import { RADIUS, SIZE } from '@/constants/theme';
import { describeGame, formatStatus } from '@/format/status';
import { useIsOverdue } from '@/hooks/useIsOverdue';
import { themedStyles } from '@/hooks/useTheme';
import { useLocalClock } from '@/store/device';
import { hasScore } from '@league/game';
import type { Game, Side } from '@league/model';
import { clubOf } from '@league/teams';
import { BannerColours } from './BannerColours';

const ON_COLOUR = { tone: 'onColour', align: 'center', maxFontSizeMultiplier: 1.1 } as const;

interface Props {
  game: Game;
  /** Set once the score below it has scrolled away. */
  showsScore: boolean;
}

function BannerSide({ game, side, showsScore }: Props & { side: Side }): ReactNode {
  const styles = useStyles();
  const scored = showsScore && hasScore(game);
  return (
    <View style={[styles.side, side === 'home' && styles.mirrored]}>
      <Text {...ON_COLOUR} size={scored ? 16 : 24} weight={scored ? 500 : 700}>
        {clubOf(game, side).abbreviation}
      </Text>
      {scored && (
        <Text {...ON_COLOUR} size={24} weight={700}>
          {game[`${side}Score`]}
        </Text>
      )}
    </View>
  );
}

export function TeamBanner({ game, showsScore }: Props): ReactNode {
  const styles = useStyles();
  const focused = useIsFocused();
  const localClock = useLocalClock();
  const isOverdue = useIsOverdue(game);
  const { label, gameClock } = formatStatus(game, localClock, isOverdue);

  return (
    <View>
      {focused && <StatusBar style="light" />}
      <BannerColours awayTeamId={game.awayTeamId} homeTeamId={game.homeTeamId} />
      <Header
        left={<BackButton tone="onColour" />}
        right={<GameMuteButton game={game} tone="onColour" />}
      />
      <View
        accessible
        role="heading"
        aria-label={describeGame(game, localClock, isOverdue)}
        style={styles.matchup}
      >
        <BannerSide game={game} side="away" showsScore={showsScore} />
        <View style={showsScore ? styles.status : styles.at}>
          <Text size={showsScore ? 12 : 16} weight={500} maxFontSizeMultiplier={1.1}>
            {showsScore ? label : '@'}
          </Text>
          {showsScore && gameClock && (
            <Text size={12} weight={600} tone="orange" maxFontSizeMultiplier={1.1}>
              {gameClock}
            </Text>
          )}
        </View>
        <BannerSide game={game} side="home" showsScore={showsScore} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => {
  const chip = {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.page,
  } as const;
  return {
    matchup: {
      position: 'absolute',
      bottom: 0,
      left: SIZE.target,
      right: SIZE.target,
      height: SIZE.header,
      flexDirection: 'row',
      alignItems: 'center',
      pointerEvents: 'none',
    },
    side: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
    mirrored: { flexDirection: 'row-reverse' },
    at: { ...chip, width: 30, height: 30, borderRadius: 15 },
    status: { ...chip, minWidth: 54, minHeight: 26, padding: 3, borderRadius: RADIUS.date },
  };
});
