import { SECOND } from '@league/calendar';
import { periodSeconds, REGULATION_PERIODS } from '@league/clock';
import { formatDuration, type Action } from '../feed';
import { Random } from '../random';
import { Scorebook } from '../scorebook';
import { listing } from '../timeline';
import { inventSheetDetails } from './gameDetails';
import type { GamePlan, SimulationOverride } from './plan';
import { formatPlayText, type ActionInput } from './playText';
import { buildSheetTeam, createSquad, type Squad } from './squad';

function formatShotResult(made: boolean | undefined): string | undefined {
  if (made === undefined) return undefined;
  return made ? 'Made' : 'Missed';
}

/** A simulated game in progress: its clocks, its squads and its actions so far. */
export class Court {
  readonly actions: Action[] = [];
  readonly away: Squad;
  readonly home: Squad;
  readonly book: Scorebook;
  random: Random;
  override?: SimulationOverride;
  period = 0;
  /** Seconds left in the period. */
  clock = 0;
  /** Undefined before a jump ball and after the game. */
  possession?: Squad;
  /** The league's qualifiers for every shot and free throw of the current possession. */
  possessionQualifiers: string[] = [];
  private instant: number;

  constructor(private readonly plan: GamePlan) {
    this.instant = plan.tip;
    this.random = new Random(Number(plan.gameId));
    this.away = createSquad(plan.away, 'away', this.random);
    this.home = createSquad(plan.home, 'home', this.random);
    const teams = { awayTeam: buildSheetTeam(this.away), homeTeam: buildSheetTeam(this.home) };
    this.book = new Scorebook({
      gameId: plan.gameId,
      ...listing(teams, plan.tip),
      ...inventSheetDetails(plan.home.team, this.random),
      ...teams,
    });
  }

  /** Seconds until the game can end. */
  get secondsLeft(): number {
    return Math.max(REGULATION_PERIODS - this.period, 0) * periodSeconds(this.period) + this.clock;
  }

  getOpponent(squad: Squad): Squad {
    return squad === this.home ? this.away : this.home;
  }

  /** Negative when `squad` trails. */
  getLead(squad: Squad): number {
    return this.book.score[squad.side] - this.book.score[this.getOpponent(squad).side];
  }

  /** Activates the plan's latest override that is due, and reseeds `random` for it. */
  applyDueOverride(): void {
    const due = this.plan.overrides?.findLast(({ fromIndex }) => fromIndex <= this.actions.length);
    if (!due || due === this.override) return;
    this.override = due;
    this.random = new Random(this.random.whole(0, 1e9) + due.attempt);
  }

  runClock(seconds: number): void {
    const left = Math.max(this.clock - seconds, 0);
    this.wait(this.clock - left);
    this.clock = left < 60 ? Math.round(left * 10) / 10 : Math.round(left);
  }

  /** Advances the wall clock while the game clock is stopped. */
  wait(seconds: number): void {
    this.instant += seconds * SECOND;
  }

  addAction(input: ActionInput): void {
    const { actionType, subType, qualifiers, squad, athlete, passer, made, location } = input;
    const action: Action = {
      actionNumber: this.actions.length + 1,
      orderNumber: (this.actions.length + 1) * 10_000,
      period: this.period,
      clock: formatDuration(this.clock),
      timeActual: new Date(this.instant).toISOString(),
      teamId: athlete?.teamId ?? squad?.team.id,
      personId: athlete?.id ?? 0,
      possession: this.possession?.team.id ?? 0,
      actionType,
      subType,
      qualifiers,
      xLegacy: location?.x,
      yLegacy: location?.y,
      shotResult: formatShotResult(made),
      assistPersonId: passer?.id,
      scoreAway: '',
      scoreHome: '',
      description: '',
    };
    this.book.record(action);
    // These three show running totals that include the action itself.
    action.scoreAway = String(this.book.score.away);
    action.scoreHome = String(this.book.score.home);
    action.description = formatPlayText(input, this.book);
    this.actions.push(action);
  }
}
