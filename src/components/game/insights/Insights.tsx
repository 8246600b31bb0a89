import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { formatPercentage, formatTenths, NO_FIGURE } from '@/format/stats';
import type { GameDetail } from '@/store/gameDetail';
import { teamTotals } from '@league/boxScore';
import { getBoxScoreTime } from '@league/boxScoreTime';
import {
  effectiveFieldGoals,
  pace,
  possessions,
  runsOf,
  SHORTEST_RUN,
  trueShooting,
} from '@league/insights';
import type { Game, Side } from '@league/model';
import { FigureCards } from '../FigureCards';
import { TeamComparison, type Measure } from '../TeamComparison';
import { Lineups } from './Lineups';
import { ScoringRuns } from './ScoringRuns';

export function Insights({ game, detail }: { game: Game; detail: GameDetail }): ReactNode {
  const { lines, plays } = detail;
  const totals = {
    away: teamTotals(lines, game.awayTeamId),
    home: teamTotals(lines, game.homeTeamId),
  };
  const runs = runsOf(plays);
  const runSizes = (side: Side): number[] =>
    runs.filter((run) => run.side === side).map(({ points }) => points);

  const shooting: Measure[] = [
    {
      label: 'True shooting',
      getValue: (side) => trueShooting(totals[side]),
      format: formatPercentage,
    },
    {
      label: 'Effective field goals',
      getValue: (side) => effectiveFieldGoals(totals[side]),
      format: formatPercentage,
    },
  ];
  const streaks: Measure[] = [
    {
      label: `Runs of ${SHORTEST_RUN} or more`,
      getValue: (side) => runSizes(side).length,
      format: String,
    },
    {
      label: 'Longest run',
      getValue: (side) => Math.max(0, ...runSizes(side)),
      format: (points) => (points ? `${points}–0` : NO_FIGURE),
    },
  ];
  const hasPlays = plays.length > 0;

  return (
    <>
      <View testID="insights" style={styles.figures}>
        <TeamComparison game={game} measures={hasPlays ? [...shooting, ...streaks] : shooting} />
        <FigureCards
          figures={[
            {
              label: 'Pace',
              value: formatTenths(pace(totals, getBoxScoreTime(detail))),
              note: 'Possessions per 48 min',
            },
            {
              label: 'Possessions',
              value: formatTenths(possessions(totals)),
              note: 'Estimate for each team',
            },
          ]}
        />
      </View>
      {hasPlays && <ScoringRuns game={game} runs={runs} />}
      <Lineups game={game} detail={detail} />
    </>
  );
}

const styles = StyleSheet.create({
  figures: { gap: SPACE.gutter },
});
