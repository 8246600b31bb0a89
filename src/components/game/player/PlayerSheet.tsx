import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BadgeRow } from '@/components/player/BadgeRow';
import { openPlayer } from '@/components/player/openPlayer';
import { StatGrid } from '@/components/player/StatGrid';
import { addTracker } from '@/components/tracker/addTracker';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { PLAYER_COLUMNS } from '@/format/columns';
import { themedStyles } from '@/hooks/useTheme';
import type { GameDetail } from '@/store/gameDetail';
import { getBoxEntry } from '@league/boxScore';
import type { Game } from '@league/model';
import { fullName } from '@league/names';
import { buildPlayLog, getPlayEntries } from '@league/playLog';
import { isSubstitution } from '@league/plays';
import { getClubs, teamById } from '@league/teams';
import { PlayLogRow } from '../plays/PlayLogRow';
import { PlayerShots } from '../shots/PlayerShots';

interface Props {
  game: Game;
  detail: GameDetail;
  playerId: number;
}

function PlayerPlays({ game, detail, playerId }: Props): ReactNode {
  const styles = useStyles();
  const entries = getPlayEntries(game, detail.plays, 'All').filter(
    ({ play }) => [play.playerId, play.assistPlayerId].includes(playerId) && !isSubstitution(play),
  );
  if (entries.length === 0) return null;
  return (
    <Section title="Plays">
      <View style={styles.plays}>
        {buildPlayLog(entries).map((entry) => (
          <PlayLogRow key={entry.key} entry={entry} game={game} players={detail.players} />
        ))}
      </View>
    </Section>
  );
}

/** One player's game: his whole line, shots and plays. */
export function PlayerSheet({ onClose, ...props }: Props & { onClose(): void }): ReactNode {
  const { game, detail, playerId } = props;
  const line = detail.lines.find((each) => each.playerId === playerId);
  // A correction can remove him from the box score.
  if (!line) return null;

  const { teamId } = line;
  const { player, badges } = getBoxEntry(detail, line);
  const playerName = fullName(player);
  const club = getClubs(game).find(({ id }) => id === teamId);

  function trackPlayer(): void {
    onClose();
    addTracker({ playerId, playerName, teamId });
  }

  function openPlayerPage(): void {
    onClose();
    openPlayer(playerId);
  }

  return (
    <Sheet
      title={playerName}
      caption={compact([club?.name, player.jersey && `#${player.jersey}`]).join(' · ')}
      action={teamById(teamId) && { label: 'Track', onPress: trackPlayer }}
      onClose={onClose}
    >
      <BadgeRow badges={badges} isCentred />
      {line.played ? (
        <StatGrid testID="player-line" stats={line} columns={PLAYER_COLUMNS} />
      ) : (
        <Text align="center">Has not played yet.</Text>
      )}
      <Button label="View player page" onPress={openPlayerPage} />
      <PlayerShots game={game} plays={detail.plays} playerId={playerId} />
      <PlayerPlays {...props} />
    </Sheet>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  plays: { backgroundColor: colours.page },
}));
