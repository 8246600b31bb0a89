import isEqual from 'lodash/isEqual';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Panel } from '@/components/ui/Section';
import { themedStyles } from '@/hooks/useTheme';
import type { Game, Play } from '@league/model';
import { filterShots, getShotPlays, type ShotPlay } from '@league/shots';
import { ShotChart } from './ShotChart';
import { ShotLegend } from './ShotLegend';
import { useShotTeams, type ShotTeam } from './useShotTeams';
import { ZoneTable } from './ZoneTable';

interface PanelProps {
  teams: readonly ShotTeam[];
  shots: readonly ShotPlay[];
}

// Compared by value, so that only the player's own shot renders it again.
const PlayerShotsPanel = memo(function PlayerShotsPanel({ teams, shots }: PanelProps): ReactNode {
  const styles = useStyles();
  return (
    <Panel style={styles.panel}>
      <ShotChart teams={teams} shots={shots} />
      <View style={styles.legend}>
        <ShotLegend teams={teams} />
      </View>
      <ZoneTable teams={teams} shots={shots} />
    </Panel>
  );
}, isEqual);

interface Props {
  game: Game;
  plays: readonly Play[];
  playerId: number;
}

/** One player's chart and zones. Renders nothing if he has no shot. */
export function PlayerShots({ game, plays, playerId }: Props): ReactNode {
  const shots = filterShots(getShotPlays(plays), { playerId });
  const teams = useShotTeams(game).filter(({ id }) => id === shots[0]?.teamId);
  return shots.length > 0 ? <PlayerShotsPanel teams={teams} shots={shots} /> : null;
}

const useStyles = themedStyles(({ colours }) => ({
  panel: {
    // Opaque, so that contrast does not depend on what is behind a frosted sheet.
    backgroundColor: colours.page,
  },
  legend: { borderBottomWidth: 1, borderColor: colours.rule },
}));
