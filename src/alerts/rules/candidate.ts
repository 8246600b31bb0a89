import { getSeriesTeams, type SeriesTeam } from '@/format/series';
import type { AlertType } from '@/services/PushGateway';
import type { AlertEvent, GameFields, ScoreFields } from '@/store/alertEvent';
import type { Ledger } from '@/store/ledger';
import { DAY } from '@league/calendar';
import type { Game, Update } from '@league/model';
import { hasAllEarlierResults } from '@league/series';
import { clubOf } from '@league/teams';
import type { PlannerInput } from '../plannerInput';
import { getTeamKey } from '../subscriptions';

/** How far ahead of a tip its alerts are planned. */
export const PLANNING_HORIZON = 7 * DAY;

/** An event that may get an alert. The planner decides whether this fan gets one, and when. */
export interface AlertCandidate {
  id: string;
  type: AlertType;
  /** The fan needs one of these subscriptions. */
  subscriptionKeys: string[];
  /** The alert shows the crest of the first followed team, or else of the first. */
  teamIds: number[];
  game?: Game;
  injury?: Update;
  occursAt: number;
  /** Defaults to `occursAt`. */
  dueAt?: number;
  /** After this, the alert is not planned unless it is already scheduled. */
  expiresAt?: number;
  /** Quiet hours hold the alert if they end before this, and otherwise drop it. */
  holdUntil?: number;
  /** Whether it is sent even though an alert with its id has been. */
  replacesSentAlert?: boolean;
  /** What is known to be true at `deliveryTime`. */
  getEvent(deliveryTime: number): AlertEvent;
}

export type Rule = (input: PlannerInput, ledger: Ledger) => AlertCandidate[];

export type GameCandidate = Omit<AlertCandidate, 'type' | 'subscriptionKeys' | 'teamIds' | 'game'>;

/** A rule with at most one candidate a game, for the followers of either team. */
export function defineGameRule(
  type: 'start' | 'end' | 'close',
  findCandidate: (game: Game, input: PlannerInput, ledger: Ledger) => GameCandidate | undefined,
): Rule {
  return (input, ledger) =>
    Object.values(input.games.byId).flatMap((game) => {
      const candidate = findCandidate(game, input, ledger);
      if (!candidate) return [];
      const teamIds = [game.homeTeamId, game.awayTeamId];
      const subscriptionKeys = teamIds.map((teamId) => getTeamKey(type, teamId));
      return { type, subscriptionKeys, teamIds, game, ...candidate };
    });
}

export function getGameFields(game: Game): GameFields {
  return {
    gameId: game.id,
    awayName: clubOf(game, 'away').name,
    homeName: clubOf(game, 'home').name,
  };
}

export function getScoreFields(game: Game): ScoreFields {
  const { awayScore, homeScore, period } = game;
  return { awayScore, homeScore, period, ...getGameFields(game) };
}

/** Empty until every earlier game is Final, because a closed app cannot update a scheduled text. */
export function getSeriesFields(game: Game): { seriesTeams?: SeriesTeam[] } {
  return hasAllEarlierResults(game) ? { seriesTeams: getSeriesTeams(game) } : {};
}

export function createResultEvent(
  game: Game,
  { isCorrection }: { isCorrection: boolean },
): AlertEvent {
  return { kind: 'result', isCorrection, ...getScoreFields(game), ...getSeriesFields(game) };
}
