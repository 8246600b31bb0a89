import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GameCard } from '@/components/scores/GameCard';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { BOX_SCORE_COLUMNS } from '@/format/columns';
import { formatAvailability, formatLineStatus, MISSING_LINE_NOTES } from '@/format/player';
import { useEntry } from '@/hooks/useResource';
import { useStandings } from '@/hooks/useStandings';
import { gameResource, selectGameDetail } from '@/store/gameDetail';
import { getPreviewResource } from '@/store/preview';
import { useVisibleReplies } from '@/store/spoilers/visible';
import { getBoxEntry } from '@league/boxScore';
import { hasTippedOff, isInPlay } from '@league/game';
import type { Game, Player } from '@league/model';
import { BadgeRow } from './BadgeRow';
import { StatGridBones } from './PlayerSkeleton';
import { StatGrid } from './StatGrid';

interface Props {
  game: Game;
  player: Player;
}

function Note({ text }: { text: string | undefined }): ReactNode {
  if (!text) return null;
  return (
    <Text size={16} tone="secondary" align="center">
      {text}
    </Text>
  );
}

function Availability({ game, player }: Props): ReactNode {
  const preview = useEntry(getPreviewResource(game.id), ({ data }) => data);
  return preview && <Note text={formatAvailability(player.id, preview)} />;
}

function GameLine({ game, player }: Props): ReactNode {
  const detail = useVisibleReplies((state) => selectGameDetail(game.id, state));
  const hasFailed = useEntry(gameResource(game.id), ({ failureCount }) => failureCount > 0);

  if (game.isCovered) return <Note text={MISSING_LINE_NOTES.covered} />;
  if (detail === undefined && hasFailed) return <Note text={MISSING_LINE_NOTES.failed} />;
  if (detail === undefined) {
    return (
      <View accessible role="progressbar" aria-label="Loading">
        <StatGridBones />
      </View>
    );
  }
  if (!detail?.lines.length) return <Note text={MISSING_LINE_NOTES.noStats} />;

  const line = detail.lines.find(({ playerId }) => playerId === player.id);
  return (
    <>
      <Note text={formatLineStatus(line, detail, game)} />
      {line?.played && (
        <>
          <StatGrid testID="player-line" stats={line} columns={BOX_SCORE_COLUMNS} />
          <BadgeRow badges={getBoxEntry(detail, line).badges} isCentred />
        </>
      )}
    </>
  );
}

function getTitle(game: Game): string {
  if (isInPlay(game)) return 'Live Game';
  return game.status === 'Final' ? 'Latest Game' : 'Next Game';
}

/** The game of the player's team, with his line or, before the tip, whether he starts or is out. */
export function CurrentGame({ game, player }: Props): ReactNode {
  // The card shows the teams' records before the tip.
  useStandings();
  const Details = hasTippedOff(game) ? GameLine : Availability;
  return (
    <View testID="current-game" style={styles.section}>
      <SectionHeading title={getTitle(game)} />
      <GameCard game={game} teamId={player.teamId} />
      <Details game={game} player={player} />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.gutter } });
