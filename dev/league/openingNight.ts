import dayjs from 'dayjs';
import range from 'lodash/range';
import { HOUR } from '@league/calendar';
import { isOvertime } from '@league/clock';
import {
  createSeasonFiles,
  INJURY_REPORT_DAYS,
  newsFile,
  recentInjuryFiles,
  SIMULATED_INJURIES,
} from './files/csv';
import { gameFiles, scheduleFile } from './files/json';
import { freshGameIds } from './gameIds';
import {
  clampToToday,
  getEveningTip,
  simulateAboutToTip,
  simulateToState,
  type InitialState,
} from './initialState';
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
import { EARLIER_ROSTERS } from './simulator/earlierRosters';
import type { SimulatedGame } from './simulator/plan';
import { drawResults } from './simulator/results';
import { ROSTERS } from './simulator/rosters';
import { drawMatchups, evening } from './simulator/season';
import { simulateGame } from './simulator/simulateGame';
import { tipOf } from './timeline';

const WEEK_DAYS = 7;
const HALF_HOUR = HOUR / 2;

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

/** All 30 teams play. The games still to come tip an hour apart, so one is live for hours. */
function simulateTonight(now: number, random: Random, nextId: () => string): SimulatedGame[] {
  const firstLateTip = Math.round(now / HALF_HOUR + 1) * HALF_HOUR;
  return drawMatchups(random).map((matchup, index) => {
    const plan = { ...matchup, gameId: nextId() };
    const initialState = INITIAL_STATES[index];
    if (initialState) return simulateToState(plan, initialState, now);
    if (index === ABOUT_TO_TIP_INDEX) return simulateAboutToTip(plan, now);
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

/**
 * Returns a simulated league that is in mid-season at `now`, whatever the hour or the month. Each
 * team has played `roundCount` games before the last week.
 */
export function openingNight(now: number, roundCount?: number): LiveLeague {
  const random = new Random(now);
  const nextId = freshGameIds(now);
  const games = simulateTonight(now, random, nextId);

  const simulateDay = (daysAway: number): SimulatedGame[] => {
    const firstTip = getEveningTip(now, daysAway);
    const rosters = daysAway < -INJURY_REPORT_DAYS ? EARLIER_ROSTERS : ROSTERS;
    // Tonight's last games may tip after midnight, and no team plays twice in a day.
    const busyTeams = games
      .filter((game) => dayjs(firstTip).isSame(tipOf(game), 'day'))
      .flatMap(({ plan }) => [plan.away.team, plan.home.team]);
    const rested = rosters.filter(({ team }) => !busyTeams.includes(team));
    const matchups = drawMatchups(random, rested).slice(0, random.whole(5, 9));
    return evening(matchups, firstTip).map((each) => simulateGame({ ...each, gameId: nextId() }));
  };
  const lastWeek = range(-WEEK_DAYS, 0).flatMap(simulateDay);
  const nextWeek = range(1, WEEK_DAYS + 1).flatMap(simulateDay);

  const league: LiveLeague = {
    broadcasts: [...lastWeek, ...games, ...nextWeek].map(createBroadcast),
    pregameLeadMs: PREGAME_LEAD_MS,
    injuries: [...SIMULATED_INJURIES],
    outbox: [
      ...createSeasonFiles(drawResults(now, WEEK_DAYS + 2, roundCount)),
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
