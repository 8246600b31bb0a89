import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { addTracker } from '@/components/tracker/addTracker';
import { BadgePill } from '@/components/ui/BadgePill';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/hooks/useTheme';
import type { GameDetail } from '@/store/gameDetail';
import { getBoxEntry } from '@league/boxScore';
import type { Game } from '@league/model';
import { fullName } from '@league/names';
import { buildPlayLog, getPlayEntries } from '@league/playLog';
import { isSubstitution } from '@league/plays';
import { getClubs, teamById } from '@league/teams';
import { PlayLogRow } from '../plays/PlayLogRow';
import { Section } from '../Section';
import { PlayerShots } from '../shots/PlayerShots';
import { StatGrid } from './StatGrid';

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
  const styles = useStyles();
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

  return (
    <Sheet
      title={playerName}
      caption={compact([club?.name, player.jersey && `#${player.jersey}`]).join(' · ')}
      action={teamById(teamId) && { label: 'Track', onPress: trackPlayer }}
      onClose={onClose}
    >
      {badges.length > 0 && (
        <View style={styles.badges}>
          {badges.map((badge) => (
            <BadgePill key={badge.stat ?? badge.kind} badge={badge} />
          ))}
        </View>
      )}
      {line.played ? <StatGrid line={line} /> : <Text align="center">Has not played yet.</Text>}
      <PlayerShots game={game} plays={detail.plays} playerId={playerId} />
      <PlayerPlays {...props} />
    </Sheet>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 4 },
  plays: { backgroundColor: colours.page },
}));
