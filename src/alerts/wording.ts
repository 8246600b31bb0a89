import compact from 'lodash/compact';
import {
  formatGameNumber,
  formatPlayInOutcome,
  formatPlayInStakes,
  formatSeriesScore,
} from '@/format/series';
import { formatWallTime, type LocalClock } from '@/format/time';
import type { AlertLink } from '@/services/PushGateway';
import type {
  AlertEvent,
  EventOfKind,
  GameFields,
  ScoreFields,
  UnfinishedStatus,
} from '@/store/alertEvent';
import type { LedgerAlert } from '@/store/ledger';
import type { Prefs } from '@/store/prefs';
import type { Cover } from '@/store/spoilers/cover';
import { isOvertime, periodName } from '@league/clock';
import { isPostseason } from '@league/gameId';
import { getGameLabel } from '@league/gameLabel';
import { teamById } from '@league/teams';
import { hasOpenSeriesScore, isEventCovered } from './hiddenAlerts';
import { timeOfDay } from './wallClock';

export interface WordingContext {
  prefs: Prefs;
  clock: LocalClock;
  cover: Cover;
}

export interface AlertContent {
  title: string;
  body: string;
  link: AlertLink;
}

const UNFINISHED_PHRASES: Record<UnfinishedStatus, string> = {
  Scheduled: 'the game had not started',
  Live: 'the game was not over',
  Postponed: 'the game was postponed',
  Cancelled: 'the game was cancelled',
  Suspended: 'the game was suspended',
  Removed: 'the game was taken off the schedule',
};

function formatMatchup({ gameId, awayName, homeName }: GameFields): string {
  return compact([`${awayName} at ${homeName}`, formatGameNumber(gameId)]).join(' · ');
}

/** `Celtics 102, Knicks 99`, with the leader first. */
function formatScore({ awayName, awayScore, homeName, homeScore }: ScoreFields): string {
  const [away, home] = [`${awayName} ${awayScore}`, `${homeName} ${homeScore}`];
  return homeScore > awayScore ? `${home}, ${away}` : `${away}, ${home}`;
}

function formatTip({ tipAt }: { tipAt: number }, clock: LocalClock): string {
  return formatWallTime(timeOfDay(tipAt, clock.zone), clock);
}

export function formatTitle(event: AlertEvent): string {
  switch (event.kind) {
    case 'injury':
      return event.headline;
    case 'milestone':
    case 'target':
      return event.playerName;
    case 'text':
      return event.title;
    default:
      return formatMatchup(event);
  }
}

function canShowScore(event: AlertEvent, { prefs, cover }: WordingContext): boolean {
  return prefs.showScores && !isEventCovered(event, cover);
}

function formatEvent({ event, teamId }: LedgerAlert, context: WordingContext): string {
  const { clock } = context;
  const showsScore = canShowScore(event, context);
  switch (event.kind) {
    case 'start':
      return {
        scheduled: `Scheduled to tip at ${formatTip(event, clock)}`,
        presumedLive: `Should be under way · was scheduled to tip at ${formatTip(event, clock)}`,
        live: 'The game is under way',
      }[event.state];
    case 'tipMoved':
      return `Correction · now scheduled to tip at ${formatTip(event, clock)}`;
    case 'reminder':
      return event.actualStatus
        ? `No result · ${UNFINISHED_PHRASES[event.actualStatus]}`
        : 'Should be over · see the result';
    case 'result': {
      const status = isOvertime(event.period) ? 'Final OT' : 'Final';
      const result = showsScore ? `${status} · ${formatScore(event)}` : 'Final · see the result';
      return event.isCorrection ? `Correction · ${result}` : result;
    }
    case 'resultWithdrawn':
      return `Correction · ${UNFINISHED_PHRASES[event.status]}`;
    case 'close':
      return showsScore
        ? `Close game · ${formatScore(event)} · ${event.clock} left in ${periodName(event.period)}`
        : 'Close game in the last minutes';
    case 'injury':
      return [teamId && teamById(teamId)?.name, event.ailment].filter(Boolean).join(' · ');
    case 'milestone':
      return `${event.label} · ${formatMatchup(event)}`;
    case 'target':
      return `Target reached · ${event.value}/${event.target} ${event.stat} · ${formatMatchup(event)}`;
    case 'text':
      return showsScore ? event.body : (event.bodyWithoutScore ?? event.body);
  }
}

/** The series score, or a play-in game's stakes or outcome. */
function formatPostseasonDetail(
  event: EventOfKind<'start' | 'result'>,
  context: WordingContext,
): string | undefined {
  if (event.seriesTeams) {
    const isShown = context.prefs.showScores && hasOpenSeriesScore(event, context.cover);
    return isShown ? formatSeriesScore(event.seriesTeams) : undefined;
  }
  if (event.kind === 'start') return formatPlayInStakes(event.gameId);
  if (!canShowScore(event, context)) return undefined;
  return event.homeScore > event.awayScore
    ? formatPlayInOutcome(event.gameId, event.homeName, event.awayName)
    : formatPlayInOutcome(event.gameId, event.awayName, event.homeName);
}

function formatBody(alert: LedgerAlert, context: WordingContext): string {
  const { event } = alert;
  const text = formatEvent(alert, context);
  const isStartOrResult = event.kind === 'start' || event.kind === 'result';
  if (!isStartOrResult || !isPostseason(event.gameId)) return text;
  const detail = formatPostseasonDetail(event, context);
  return compact([text, getGameLabel(event.gameId), detail]).join(' · ');
}

export function getAlertLink(event: AlertEvent): AlertLink {
  return 'link' in event ? event.link : `/game/${event.gameId}`;
}

export function formatAlert(alert: LedgerAlert, context: WordingContext): AlertContent {
  const { event } = alert;
  return { title: formatTitle(event), body: formatBody(alert, context), link: getAlertLink(event) };
}
