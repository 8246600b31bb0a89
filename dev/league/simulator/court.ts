import { SECOND } from '@league/calendar';
import { periodSeconds, REGULATION_PERIODS } from '@league/clock';
import { formatDuration, type Action, type ScoreSheet } from '../feed';
import { Random } from '../random';
import { Scorebook } from '../scorebook';
import { listing } from '../timeline';
import type { GamePlan, Twist } from './plan';
import { playText, type Call } from './playText';
import { dressSquad, sheetTeam, type Squad } from './squad';

/** A simulated game in progress: its clocks, its squads and its actions so far. */
export class Court {
  readonly actions: Action[] = [];
  readonly away: Squad;
  readonly home: Squad;
  readonly sheet: ScoreSheet;
  readonly book: Scorebook;
  random: Random;
  twist?: Twist;
  period = 0;
  /** Seconds left in the period. */
  clock = 0;
  private instant: number;

  constructor(private readonly plan: GamePlan) {
    this.instant = plan.tip;
    this.random = new Random(Number(plan.gameId));
    this.away = dressSquad(plan.away, 'away', this.random);
    this.home = dressSquad(plan.home, 'home', this.random);
    const teams = { awayTeam: sheetTeam(this.away), homeTeam: sheetTeam(this.home) };
    this.sheet = { gameId: plan.gameId, ...listing(teams, plan.tip), ...teams };
    this.book = new Scorebook(this.sheet);
  }

  /** Seconds until the game can end. */
  get secondsLeft(): number {
    return Math.max(REGULATION_PERIODS - this.period, 0) * periodSeconds(this.period) + this.clock;
  }

  opponentOf(squad: Squad): Squad {
    return squad === this.home ? this.away : this.home;
  }

  /** Negative when the squad trails. */
  leadOf(squad: Squad): number {
    return this.book.score[squad.side] - this.book.score[this.opponentOf(squad).side];
  }

  /** Takes up the latest twist that is due. */
  followPlan(): void {
    const twist = this.plan.twists?.findLast(({ from }) => from <= this.actions.length);
    if (!twist || twist === this.twist) return;
    this.twist = twist;
    this.random = new Random(this.random.whole(0, 1e9) + twist.take);
  }

  runClock(seconds: number): void {
    const left = Math.max(this.clock - seconds, 0);
    this.wait(this.clock - left);
    this.clock = left < 60 ? Math.round(left * 10) / 10 : Math.round(left);
  }

  /** Time passes in the arena with the game clock stopped. */
  wait(seconds: number): void {
    this.instant += seconds * SECOND;
  }

  log(call: Call): void {
    const { actionType, subType, squad, by, passer, made } = call;
    const action: Action = {
      actionNumber: this.actions.length + 1,
      orderNumber: (this.actions.length + 1) * 10_000,
      period: this.period,
      clock: formatDuration(this.clock),
      timeActual: new Date(this.instant).toISOString(),
      teamId: by?.teamId ?? squad?.team.id,
      personId: by?.id ?? 0,
      actionType,
      subType,
      shotResult: made === undefined ? undefined : made ? 'Made' : 'Missed',
      assistPersonId: passer?.id,
      scoreAway: '',
      scoreHome: '',
    };
    this.book.record(action);
    action.scoreAway = String(this.book.score.away);
    action.scoreHome = String(this.book.score.home);
    action.description = playText(call, this.book);
    this.actions.push(action);
  }
}
