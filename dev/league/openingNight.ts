import dayjs from 'dayjs';
import clamp from 'lodash/clamp';
import range from 'lodash/range';
import { HOUR, MINUTE } from '@league/calendar';
import { isOvertime } from '@league/clock';
import {
  depthChartsFile,
  newsFile,
  recentInjuryFiles,
  resultsFile,
  rostersFile,
  SIMULATED_INJURIES,
} from './files/csv';
import { gameFiles, scheduleFile } from './files/json';
import { freshGameIds } from './gameIds';
import {
  createBroadcast,
  postpone,
  PREGAME_LEAD_MS,
  type Broadcast,
  type LiveLeague,
} from './liveLeague';
import {
  actionsUntil,
  closeWithin,
  finalBuzzer,
  halftime,
  minutesPlayed,
  type Moment,
} from './moments';
import { Random } from './random';
import type { GamePlan, SimulatedGame } from './simulator/plan';
import { drawResults } from './simulator/results';
import { drawMatchups, evening } from './simulator/season';
import { simulateGame, simulateUntil } from './simulator/simulateGame';
import { cued, listedAt, tipOf } from './timeline';

const WEEK_DAYS = 7;
const HALF_HOUR = HOUR / 2;
const EVENING_HOUR = 19;

/** A game's state when the league starts. */
interface InitialState {
  moment: Moment;
  minutesAgo?: number;
  close?: boolean;
}

const overtimeBuzzer: Moment = (book, action) =>
  isOvertime(action.period) && finalBuzzer(book, action);

const INITIAL_STATES: InitialState[] = [
  { moment: closeWithin(5), close: true },
  { moment: minutesPlayed(30) },
  { moment: halftime, minutesAgo: 8 },
  { moment: minutesPlayed(13) },
  { moment: overtimeBuzzer, minutesAgo: 15, close: true },
  { moment: finalBuzzer, minutesAgo: 40 },
];
const ABOUT_TO_TIP_INDEX = INITIAL_STATES.length;
const POSTPONED_INDEX = ABOUT_TO_TIP_INDEX + 1;

/** Keeps an instant on today's page of the app, also in the minutes around midnight. */
function clampToToday(instant: number, now: number): number {
  const day = dayjs(now);
  return clamp(instant, +day.startOf('day'), +day.endOf('day').startOf('minute'));
}

function simulateToState(
  plan: GamePlan,
  { moment, minutesAgo = 0, close }: InitialState,
  now: number,
): SimulatedGame {
  const simulated = simulateUntil(
    plan,
    { fromIndex: 0, close },
    (game) => !!actionsUntil(game, moment),
  );
  const count = simulated && actionsUntil(simulated, moment);
  if (!count) throw new Error('The simulator could not stage the opening night: start it again.');
  const game = cued(simulated, count, clampToToday(now - minutesAgo * MINUTE, now));
  return listedAt(game, clampToToday(+dayjs(game.actions[0]?.timeActual).startOf('minute'), now));
}

/** All 30 teams play. The games still to come tip an hour apart, so one is live for hours. */
function simulateTonight(now: number, random: Random, nextId: () => string): SimulatedGame[] {
  const firstLateTip = Math.round(now / HALF_HOUR + 1) * HALF_HOUR;
  return drawMatchups(random).map((matchup, index) => {
    const plan = {
      ...matchup,
      gameId: nextId(),
      tip: +dayjs(now).add(3, 'minute').startOf('minute'),
    };
    const initialState = INITIAL_STATES[index];
    if (initialState) return simulateToState(plan, initialState, now);
    if (index === ABOUT_TO_TIP_INDEX)
      return listedAt(simulateGame(plan), clampToToday(plan.tip, now));
    if (index === POSTPONED_INDEX)
      return simulateGame({ ...plan, tip: clampToToday(firstLateTip, now) });
    return simulateGame({ ...plan, tip: firstLateTip + (index - POSTPONED_INDEX - 1) * HOUR });
  });
}

function suspendInThirdQuarter(league: LiveLeague, broadcast: Broadcast): void {
  broadcast.actionCount = actionsUntil(broadcast.game, minutesPlayed(30)) ?? 0;
  league.outbox.push(...gameFiles(broadcast.game, broadcast.actionCount));
  postpone(league, broadcast);
}

/** A simulated league in full swing at an instant, whatever the hour or the month. */
export function openingNight(now: number): LiveLeague {
  const random = new Random(now);
  const nextId = freshGameIds(now);
  const games = simulateTonight(now, random, nextId);

  const simulateDay = (daysAway: number): SimulatedGame[] => {
    const firstTip = dayjs(now).add(daysAway, 'day').hour(EVENING_HOUR).startOf('hour');
    // Tonight's last games may tip after midnight, and no team plays twice in a day.
    const rested = games
      .filter((game) => !firstTip.isSame(tipOf(game), 'day'))
      .flatMap(({ plan }) => [plan.away, plan.home]);
    const matchups = drawMatchups(random, rested).slice(0, random.whole(5, 9));
    return evening(matchups, +firstTip).map((each) => simulateGame({ ...each, gameId: nextId() }));
  };
  const lastWeek = range(-WEEK_DAYS, 0).flatMap(simulateDay);
  const nextWeek = range(1, WEEK_DAYS + 1).flatMap(simulateDay);

  const league: LiveLeague = {
    broadcasts: [...lastWeek, ...games, ...nextWeek].map(createBroadcast),
    pregameLeadMs: PREGAME_LEAD_MS,
    injuries: [...SIMULATED_INJURIES],
    outbox: [
      rostersFile(),
      depthChartsFile(),
      resultsFile(drawResults(now, WEEK_DAYS + 2)),
      scheduleFile([...games, ...nextWeek]),
      ...recentInjuryFiles(now),
      newsFile(now),
    ],
  };
  const postponed = league.broadcasts.find(({ game }) => game === games[POSTPONED_INDEX]);
  if (postponed) postpone(league, postponed);
  // Yesterday's last two games, because all of tonight's are needed to keep one live.
  postpone(league, league.broadcasts[lastWeek.length - 1]!, 'Cancelled');
  suspendInThirdQuarter(league, league.broadcasts[lastWeek.length - 2]!);
  return league;
}
