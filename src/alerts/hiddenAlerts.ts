import omitBy from 'lodash/omitBy';
import sumBy from 'lodash/sumBy';
import type { AlertType } from '@/services/PushGateway';
import type { AlertEvent } from '@/store/alertEvent';
import type { Ledger, LedgerAlert } from '@/store/ledger';
import { isCovered, isCoveredAsUnknown, isSeriesCovered, type Cover } from '@/store/spoilers/cover';

/** An alert of these types tells how a game went by existing at all. */
const REVEALING_TYPES: readonly AlertType[] = ['close', 'milestone', 'target'];

function getEventGameId(event: AlertEvent): number | undefined {
  if ('gameId' in event) return event.gameId;
  const [, route, id] = event.link.split('/');
  return route === 'game' ? Number(id) : undefined;
}

export function isEventCovered(event: AlertEvent, cover: Cover): boolean {
  const gameId = getEventGameId(event);
  return gameId !== undefined && isCovered(cover, gameId);
}

/** Whether `event` has a series score, and `cover` hides none of the games that it counts. */
export function hasOpenSeriesScore(event: AlertEvent, cover: Cover): boolean {
  if (!('seriesTeams' in event) || isCoveredAsUnknown(cover, event.gameId)) return false;
  const gameCount = sumBy(event.seriesTeams, 'wins');
  return gameCount > 0 && !isSeriesCovered(cover, event.gameId, gameCount);
}

/** Whether an alert about `gameId` must be neither raised nor listed. */
export function isAlertTypeHidden(type: AlertType, gameId: number, cover: Cover): boolean {
  if (cover.concealedGameIds.includes(gameId)) return true;
  return REVEALING_TYPES.includes(type) && isCovered(cover, gameId);
}

export function isAlertHidden({ type, event }: LedgerAlert, cover: Cover): boolean {
  const gameId = getEventGameId(event);
  return gameId !== undefined && isAlertTypeHidden(type, gameId, cover);
}

export function omitHiddenAlerts(ledger: Ledger, cover: Cover): Ledger {
  const isHidden = (alert: LedgerAlert): boolean => isAlertHidden(alert, cover);
  return {
    ...ledger,
    pending: omitBy(ledger.pending, isHidden),
    history: omitBy(ledger.history, isHidden),
  };
}
