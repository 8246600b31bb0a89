import sumBy from 'lodash/sumBy';
import { teamTotals } from './boxScore';
import { formatMinutes } from './clock';
import { getLineupSpans, type LineupSpan, type RosterEntry } from './lineups';
import type { Game, PlayerGameLine, ScoreCategory, Side, TeamStats } from './model';
import { PlayCounts } from './playCounts';
import { getPointsScored, type PlayAction } from './plays';

export interface RebuiltBoxScore {
  /** The away team first, each team in the order of the roster. */
  lines: PlayerGameLine[];
  teamStats: Record<Side, Required<TeamStats>>;
}

type CourtTime = Pick<PlayerGameLine, 'played' | 'onCourt' | 'min' | 'plusMinus'>;

function getCourtTime(playerId: number, spans: LineupSpan[], hasStarted: boolean): CourtTime {
  const playerSpans = spans.filter(({ playerIds }) => playerIds.includes(playerId));
  const seconds = sumBy(playerSpans, (span) => span.endSeconds - span.startSeconds);
  return {
    played: hasStarted && playerSpans.length > 0,
    onCourt: playerSpans.at(-1) === spans.at(-1),
    // Negative if officials put time back on the clock just after he came in.
    min: formatMinutes(Math.max(0, Math.round(seconds))),
    plusMinus: sumBy(playerSpans, 'plusMinus'),
  };
}

function getTeamStats(
  teamId: number,
  lines: readonly PlayerGameLine[],
  plays: readonly PlayAction[],
): Required<TeamStats> {
  const teamPlays = plays.filter((play) => play.teamId === teamId);
  const countUncredited = (type: string): number =>
    teamPlays.filter((play) => play.type === type && play.playerId === undefined).length;
  const sumPoints = (category: ScoreCategory): number =>
    sumBy(teamPlays, (play) => (play.categories?.includes(category) ? getPointsScored(play) : 0));

  const totals = teamTotals(lines, teamId);
  const benchLines = lines.filter(({ starter }) => !starter);
  const teamReb = countUncredited('rebound');
  const teamTov = countUncredited('turnover');
  return {
    ...totals,
    reb: totals.reb + teamReb,
    tov: totals.tov + teamTov,
    teamReb,
    teamTov,
    paintPts: sumPoints('paint'),
    fastBreakPts: sumPoints('fastBreak'),
    secondChancePts: sumPoints('secondChance'),
    benchPts: teamTotals(benchLines, teamId).pts,
  };
}

/**
 * Returns the box score after `plays`, which are a game's first plays, oldest first. The league's
 * own box score can credit a play differently, and takes precedence wherever it is available.
 */
export function rebuildBoxScore(
  game: Pick<Game, 'id' | 'awayTeamId' | 'homeTeamId'>,
  roster: readonly RosterEntry[],
  plays: readonly PlayAction[],
): RebuiltBoxScore {
  const playCounts = new PlayCounts();
  for (const play of plays) playCounts.addPlay(play);

  const lines = [game.awayTeamId, game.homeTeamId].flatMap((teamId) => {
    const spans = getLineupSpans(teamId, roster, plays);
    return roster
      .filter((entry) => entry.teamId === teamId)
      .map(({ playerId, starter }) => ({
        gameId: game.id,
        playerId,
        teamId,
        starter,
        ...getCourtTime(playerId, spans, plays.length > 0),
        ...playCounts.getCounts(playerId),
      }));
  });
  return {
    lines,
    teamStats: {
      away: getTeamStats(game.awayTeamId, lines, plays),
      home: getTeamStats(game.homeTeamId, lines, plays),
    },
  };
}
