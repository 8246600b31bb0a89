import pick from 'lodash/pick';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SPACE } from '@/constants/theme';
import { formatCoverage, SEASON_CARD_COLUMNS } from '@/format/averages';
import { COVERED_GAMES_NOTE } from '@/format/player';
import { useUncoverable } from '@/hooks/unmasked/useUncoverable';
import { useInjuries } from '@/hooks/useInjuries';
import { getPlayerResource } from '@/store/resources';
import type { Game } from '@league/model';
import type { PlayerReply } from '@league/replies';
import { CurrentGame } from './CurrentGame';
import { HiddenAveragesNotice } from './HiddenAveragesNotice';
import { InjuryLink } from './InjuryLink';
import { PlayerProfile } from './PlayerProfile';
import { SeasonTables } from './SeasonTables';
import { StatGrid } from './StatGrid';
import { TargetCharts } from './TargetCharts';

interface Props {
  reply: PlayerReply;
  currentGame: Game | undefined;
}

/** Everything above the rows of the game log. */
export function PlayerOverview({ reply, currentGame }: Props): ReactNode {
  const { player, games, isCovered = false } = reply;
  const injury = useInjuries()[player.id];
  const { data: averages, uncover } = useUncoverable(
    getPlayerResource(player.id),
    (data) => data && pick(data, 'seasons', 'isCovered'),
  );
  const seasons = averages?.seasons ?? [];
  const [latestSeason] = seasons;

  return (
    <View style={styles.sections}>
      <View style={styles.section}>
        <PlayerProfile player={player} />
        {injury && <InjuryLink injury={injury} />}
        {averages?.isCovered && <HiddenAveragesNotice onShow={uncover} />}
        {latestSeason && (
          <StatGrid
            testID="season-card"
            title={formatCoverage(latestSeason)}
            stats={latestSeason.perGame}
            columns={SEASON_CARD_COLUMNS}
          />
        )}
      </View>
      {currentGame && <CurrentGame game={currentGame} player={player} />}
      <TargetCharts player={player} games={games} omitsCoveredGames={isCovered} />
      {seasons.length > 0 && <SeasonTables seasons={seasons} />}
      <View style={styles.section}>
        <SectionHeading title="Game Log" />
        {isCovered && <Notice icon="eye-off-outline" message={COVERED_GAMES_NOTE} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACE.section },
  section: { gap: SPACE.gutter },
});
