import { router } from 'expo-router';
import compact from 'lodash/compact';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Crest } from '@/components/ui/Crest';
import { Icon } from '@/components/ui/Icon';
import { Bone, Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { formatGameLabel, formatPostseasonStatus } from '@/format/series';
import { describeGame } from '@/format/status';
import { formatDay } from '@/format/time';
import { useIsOverdue } from '@/hooks/useIsOverdue';
import { useRecord } from '@/hooks/useStandings';
import { themedStyles } from '@/hooks/useTheme';
import { useDevice, useLocalClock } from '@/store/device';
import { favouriteIds, useFavourites, useIsFavourite } from '@/store/favourites';
import { localDay } from '@/store/slate';
import { isInClutchTime } from '@league/clutch';
import {
  getTeamResult,
  hasScore,
  involvesAny,
  isInPlay,
  winner,
  type TeamResult,
} from '@league/game';
import type { Game, Side } from '@league/model';
import { isGameSeven } from '@league/series';
import { clubOf } from '@league/teams';
import { CardTag } from './CardTag';
import { GameCardFooter } from './GameCardFooter';
import { StatusChip } from './StatusChip';

function CardSide({ game, side }: { game: Game; side: Side }): ReactNode {
  const styles = useStyles();
  const club = clubOf(game, side);
  const followed = useIsFavourite(club.id);
  const record = useRecord(club.id, game.id);
  const lost = (winner(game) ?? side) !== side;

  return (
    <View style={[styles.side, side === 'home' && styles.mirrored]}>
      <View style={styles.team}>
        <Crest teamId={club.id} code={club.abbreviation} size={40} />
        <Text size={12} numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.4}>
          {club.name}
        </Text>
        {followed && (
          <View style={[styles.star, styles[side]]}>
            <Icon name="star" size={14} tone="orange" />
          </View>
        )}
      </View>
      <View style={styles.figure}>
        {game.isCovered && <Icon name="eye-off-outline" size={20} tone="outline" />}
        {hasScore(game) && (
          <Text size={28} weight={700} tone={lost ? 'idle' : 'ink'} maxFontSizeMultiplier={1.1}>
            {game[`${side}Score`]}
          </Text>
        )}
        {!hasScore(game) && !game.isCovered && (
          <Text size={16} weight={700} tone="secondary" maxFontSizeMultiplier={1.1}>
            {record}
          </Text>
        )}
      </View>
    </View>
  );
}

function ResultLetter({ result }: { result: TeamResult }): ReactNode {
  const won = result === 'won';
  return (
    <Text size={18} weight={700} tone={won ? 'green' : 'red'} maxFontSizeMultiplier={1.2}>
      {won ? 'W' : 'L'}
    </Text>
  );
}

function getTag(game: Game, isWatchable: boolean, isWorthWatching = false): string | undefined {
  if (isInClutchTime(game)) return 'Clutch time';
  if (isWorthWatching) return 'Worth watching';
  return isWatchable && isGameSeven(game) ? 'Win or go home' : undefined;
}

interface Props {
  game: Game;
  /** The team whose win or loss a finished game is marked with. */
  teamId?: number;
  /** False in a list of one day's games. */
  showDate?: boolean;
  isWorthWatching?: boolean;
}

export const GameCard = memo(function GameCard(props: Props): ReactNode {
  const { game, teamId, showDate = true, isWorthWatching } = props;
  const styles = useStyles();
  const localClock = useLocalClock();
  const today = useDevice((device) => device.today);
  const isOverdue = useIsOverdue(game);
  const followed = useFavourites((state) => involvesAny(game, favouriteIds(state)));
  const result = teamId === undefined ? undefined : getTeamResult(game, teamId);
  const isWatchable = isInPlay(game) || (game.status === 'Scheduled' && !isOverdue);
  const broadcaster = isWatchable ? game.broadcaster : undefined;
  const tag = getTag(game, isWatchable, isWorthWatching);
  const postseasonStatus = formatPostseasonStatus(game);
  const accessibilityLabel = compact([
    describeGame(game, localClock, isOverdue),
    tag && tag.toLowerCase(),
    result,
    showDate && !isInPlay(game) && formatDay(localDay(game, localClock.zone), today),
    formatGameLabel(game, ', '),
    postseasonStatus,
    broadcaster && `on ${broadcaster}`,
    followed && 'favourite',
  ]).join(', ');

  return (
    <Touchable
      testID="game-card"
      aria-label={accessibilityLabel}
      onPress={() => router.navigate(`/game/${game.id}`)}
      style={[styles.card, tag && styles.highlighted]}
    >
      <View style={styles.matchup}>
        <CardSide game={game} side="away" />
        <View style={styles.centre}>
          {result && <ResultLetter result={result} />}
          <StatusChip game={game} showDate={showDate} />
        </View>
        <CardSide game={game} side="home" />
      </View>
      <GameCardFooter
        label={formatGameLabel(game)}
        postseasonStatus={postseasonStatus}
        broadcaster={broadcaster}
      />
      {tag && <CardTag label={tag} />}
    </Touchable>
  );
});

export function GameCardsSkeleton(): ReactNode {
  const styles = useStyles();
  const side = (
    <>
      <View style={[styles.team, styles.bones]}>
        <Bone width={40} height={40} />
        <Bone width={44} />
      </View>
      <Bone width={44} height={22} />
    </>
  );
  return (
    <Skeleton count={6} style={[styles.card, styles.matchup]}>
      <View style={styles.side}>{side}</View>
      <View style={[styles.centre, styles.bones]}>
        <Bone width={48} height={14} />
        <Bone width={36} />
      </View>
      <View style={[styles.side, styles.mirrored]}>{side}</View>
    </Skeleton>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  card: {
    paddingVertical: 14,
    paddingHorizontal: 2,
    borderRadius: RADIUS.card,
    backgroundColor: colours.card,
  },
  highlighted: { backgroundColor: colours.strongHighlight },
  matchup: { flexDirection: 'row', alignItems: 'center' },
  side: {
    flexGrow: 1,
    flexBasis: 112,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  mirrored: { flexDirection: 'row-reverse' },
  team: { width: 66, alignItems: 'center', gap: 4 },
  figure: { minWidth: 46, alignItems: 'center' },
  centre: { flexGrow: 0.6, flexShrink: 1, flexBasis: 68, alignItems: 'center' },
  star: { position: 'absolute', top: -7 },
  away: { left: 2 },
  home: { right: 2 },
  bones: { gap: 8 },
}));
