import { formatClock, REGULATION_PERIODS } from '@league/clock';
import type { Game, GameStatus, Score } from '@league/model';
import { NOT_STARTED, type GamePoint, type Listing, type Progress } from '@server/feed/gameReport';
import { comparePoints, type Evidence, type Result } from './evidence';

export type GameState = Listing &
  Score &
  Pick<Game, 'status' | 'period' | 'clock' | 'periodScores'>;

const LEAST_TRUSTED_FIRST = ['schedule', 'playByPlay', 'scoreboard', 'boxScore'] as const;
const LAST_PERIOD_OF_FIRST_HALF = 2;

interface Account {
  source: (typeof LEAST_TRUSTED_FIRST)[number];
  progress: Progress;
}

/** The furthest into the game, then the most trusted, then the last imported. */
function best<Each extends Account>(accounts: readonly Each[]): Each | undefined {
  const trust = ({ source }: Account): number => LEAST_TRUSTED_FIRST.indexOf(source);
  return [...accounts]
    .sort((a, b) => comparePoints(a.progress, b.progress) || trust(a) - trust(b))
    .at(-1);
}

/** Plays count only once they end the game, so a live score always matches its box or scoreboard. */
function progressOf({ reports, plays }: Evidence): Progress {
  const accounts: Account[] = plays?.progress.final
    ? [...reports, { source: 'playByPlay', progress: plays.progress }]
    : reports;
  const byPeriod = best(accounts.filter(({ source }) => source !== 'schedule'));
  const { periodScores } = byPeriod?.progress ?? NOT_STARTED;
  return { ...(best(accounts)?.progress ?? NOT_STARTED), periodScores };
}

function statusAt({ period, final, secondsLeft }: GamePoint): GameStatus {
  if (final) return 'Final';
  if (period === 0) return 'Scheduled';
  return period === LAST_PERIOD_OF_FIRST_HALF && secondsLeft === 0 ? 'Halftime' : 'Live';
}

function stateAt(listing: Listing, progress: Progress): GameState {
  const { final, secondsLeft, ...scoring } = progress;
  const clock = final || progress.period === 0 ? '' : formatClock(secondsLeft);
  return { ...listing, ...scoring, status: statusAt(progress), clock };
}

function stateOfResult({ homeScore, awayScore, ...fixture }: Result, all: Evidence): GameState {
  const reports = all.reports.filter(({ listing }) => hasSameTeams(listing, fixture));
  const onThatDate = best(reports.filter(({ listing }) => listing.date === fixture.date));
  const tipTime = onThatDate?.listing.tipTime ?? null;
  const progress = progressOf({ ...all, reports });
  const period = Math.max(progress.period, REGULATION_PERIODS);
  return stateAt(
    {
      ...fixture,
      tipTime,
      homeTeamName: null,
      awayTeamName: null,
      homeTeamCode: null,
      awayTeamCode: null,
    },
    { ...progress, period, final: true, homeScore, awayScore },
  );
}

type Teams = Pick<Game, 'homeTeamId' | 'awayTeamId'>;

export function hasSameTeams(a: Teams, b: Teams): boolean {
  return a.homeTeamId === b.homeTeamId && a.awayTeamId === b.awayTeamId;
}

/** Undefined while no file has named the game's teams. */
export function stateOf(evidence: Evidence): GameState | undefined {
  const { reports, result, postponedOn = '' } = evidence;
  if (result) return stateOfResult(result, evidence);

  const standing = best(
    reports.filter(({ listing, progress }) => progress.period > 0 || listing.date > postponedOn),
  );
  const report = standing ?? best(reports.filter(({ listing }) => listing.date === postponedOn));
  if (!report) return undefined;
  const state = stateAt(report.listing, progressOf(evidence));
  return standing || state.status === 'Final' ? state : { ...state, status: 'Postponed' };
}
