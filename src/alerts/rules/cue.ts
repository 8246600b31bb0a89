import type { Ledger, PendingAlert } from '@/store/ledger';
import { DAY } from '@league/calendar';
import { leader } from '@league/game';
import type { Game, Side } from '@league/model';
import { clubOf } from '@league/teams';
import type { Facts } from '../facts';

/** How far ahead of a tip its alerts are scheduled. */
export const HORIZON = 7 * DAY;

/** Something worth an alert. Whether this fan gets one, and when, is for the planner. */
export interface Cue extends Pick<
  PendingAlert,
  'id' | 'type' | 'title' | 'link' | 'reminder' | 'game' | 'update'
> {
  /** It is for the followers of these teams, and for whoever tracks this player. */
  teamIds: number[];
  playerId?: number;
  happensAt: number;
  /** A state that lasts: having begun before the fan wanted it does not spend its alert. */
  ongoing?: boolean;
  /** How long before it happens the alert is due. */
  lead?: number;
  /** If it has never been scheduled, it is not worth raising after this. */
  lapsesAt?: number;
  /** Quiet hours hold it if they end before this. Otherwise they drop it. */
  keepsUntil?: number;
  /** Words that will be true at the instant when it is delivered. */
  body(at: number): string;
}

export type Rule = (facts: Facts, ledger: Ledger) => Cue[];

export function perGame(
  cueOf: (game: Game, facts: Facts, ledger: Ledger) => Cue | undefined,
): Rule {
  return (facts, ledger) =>
    Object.values(facts.games.byId).flatMap((game) => cueOf(game, facts, ledger) ?? []);
}

export function matchup(game: Game): string {
  return `${clubOf(game, 'away').name} at ${clubOf(game, 'home').name}`;
}

/** `Celtics 102, Knicks 99`, with the leader first. */
export function scoreline(game: Game): string {
  const sides: Side[] = leader(game) === 'home' ? ['home', 'away'] : ['away', 'home'];
  return sides.map((side) => `${clubOf(game, side).name} ${game[`${side}Score`]}`).join(', ');
}

/** Spread this last: V8 is several times slower on object literals that begin with a spread. */
export function aboutGame(game: Game): Pick<Cue, 'title' | 'link' | 'teamIds' | 'game'> {
  const teamIds = [game.homeTeamId, game.awayTeamId];
  return { title: matchup(game), link: `/game/${game.id}`, teamIds, game };
}
