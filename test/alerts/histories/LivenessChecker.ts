import { TEAM_ALERT_TYPES, type AlertType } from '@/services/PushGateway';
import { favouriteIds } from '@/store/favourites';
import { usePrefs } from '@/store/prefs';
import { getEntry } from '@/store/replies';
import { updatesResource } from '@/store/resources';
import { getCachedGames } from '@/store/scoreboard';
import { HOUR, MINUTE } from '@league/calendar';
import type { Game } from '@league/model';
import { isQuietByWallClock } from '../support/quietHoursOracle';
import { expandSummaries } from '../support/summaries';
import { getAlertTeamIds, isGameMuted, isTypeEnabled } from './alertIds';
import type { Simulation } from './steps';

interface LeagueEvent {
  /** The id of the alert that it should cause. */
  id: string;
  type: AlertType;
  at: number;
}

/** Quiet hours defer these types. The checker expects nothing of the others in quiet hours. */
const HELD_TYPES: AlertType[] = ['end', 'injury'];
const MAX_ALERT_AGE = 12 * HOUR;

function buildEvent(type: AlertType, key: string | number, isoTime: string): LeagueEvent {
  return { id: `${type}:${key}`, type, at: Date.parse(isoTime) };
}

/** The events in the league data that the app has received. */
function listReceivedEvents() {
  const { byId, milestones } = getCachedGames();
  const games = Object.values(byId);
  const injuries = getEntry(updatesResource).data?.updates ?? [];
  return [
    ...games
      .filter((game) => game.endedAt)
      .map((game) => buildEvent('end', game.id, game.endedAt!)),
    ...games
      .filter((game) => game.status === 'Live' && game.period === 4)
      .map((game) => buildEvent('close', game.id, game.updatedAt)),
    ...milestones
      .filter(({ gameId }) => byId[gameId].status !== 'Postponed')
      .map(({ gameId, playerId, stat, earnedAt }) =>
        buildEvent('milestone', `${gameId}:${playerId}:${stat}`, earnedAt),
      ),
    ...injuries.map((injury) => buildEvent('injury', injury.id, injury.publishedAt)),
  ];
}

/** Throws when an expected alert is not delivered. It does not use the planner. */
export class LivenessChecker {
  private previousGames: Game[] = [];
  private readonly latestRevisions = new Map<number, number>();
  private previousCheckAt = Date.now();
  /** By `type:teamId`. */
  private subscribedAt = new Map<string, number>();
  private previousPermission = 'granted';
  /** Once the gateway has failed, only banners are expected. */
  private isGatewayUnreliable = false;
  private readonly seenEventIds = new Set<string>();
  private undeliveredEvents: LeagueEvent[] = [];
  /** By end alert id. A reminder delivered before this time does not count as the end alert. */
  private readonly lastSeenLiveAt = new Map<string, number>();

  constructor(private readonly simulation: Simulation) {}

  checkDeliveries() {
    const { app, gateway } = this.simulation;
    this.isGatewayUnreliable ||= gateway.isRejecting || gateway.permission !== 'granted';
    this.recordSubscriptions();
    this.recordLiveGames();

    const events = [...this.listTipsSincePreviousCheck(), ...listReceivedEvents()];
    const newEvents = events.filter(({ id }) => !this.seenEventIds.has(id));
    newEvents.forEach(({ id }) => this.seenEventIds.add(id));
    this.undeliveredEvents.push(...newEvents.filter((event) => this.requiresAlert(event)));
    this.undeliveredEvents = this.undeliveredEvents
      .filter((event) => events.some(({ id }) => id === event.id))
      .filter(({ at }) => !this.isGatewayUnreliable || Date.now() - at < MAX_ALERT_AGE)
      .filter((event) => this.isSubscribed(event) && !this.isDelivered(event));

    const canDeliver = app.isInForeground || !this.isGatewayUnreliable;
    const overdueEvent = this.undeliveredEvents.find(
      ({ type }) => !HELD_TYPES.includes(type) || (canDeliver && !this.isQuiet(Date.now())),
    );
    if (overdueEvent) throw new Error(`No delivery for event ${JSON.stringify(overdueEvent)}`);
    this.recordGames();
    this.previousCheckAt = Date.now();
  }

  /** Leaves out the outdated versions that the cache has after a restart. */
  private recordGames() {
    this.previousGames = Object.values(getCachedGames().byId).filter(
      ({ id, revision }) => revision >= (this.latestRevisions.get(id) ?? 0),
    );
    for (const { id, revision } of this.previousGames) this.latestRevisions.set(id, revision);
  }

  private recordSubscriptions() {
    const { permission } = this.simulation.gateway;
    // A newly granted permission has no backlog.
    if (permission === 'granted' && this.previousPermission !== 'granted')
      this.subscribedAt.clear();
    this.previousPermission = permission;

    const keys = favouriteIds().flatMap((teamId) =>
      TEAM_ALERT_TYPES.filter((type) => isTypeEnabled(usePrefs.getState(), type, teamId)).map(
        (type) => `${type}:${teamId}`,
      ),
    );
    this.subscribedAt = new Map(keys.map((key) => [key, this.subscribedAt.get(key) ?? Date.now()]));
  }

  private recordLiveGames() {
    for (const { id, status, updatedAt } of Object.values(getCachedGames().byId)) {
      if (status === 'Live' && Date.parse(updatedAt) === Date.now()) {
        this.lastSeenLiveAt.set(`end:${id}`, Date.now());
      }
    }
  }

  private listTipsSincePreviousCheck() {
    return this.previousGames
      .filter((game) => game.status === 'Scheduled')
      .map((game) => buildEvent('start', `${game.id}:${game.date}`, game.tipTime!))
      .filter(({ at }) => at > this.previousCheckAt && at <= Date.now());
  }

  private requiresAlert({ type, at }: LeagueEvent) {
    const maxAge = type === 'close' ? MINUTE : MAX_ALERT_AGE;
    if (Date.now() - at >= maxAge) return false;
    if (HELD_TYPES.includes(type)) return true;
    // A start alert is scheduled in advance, so only the time of the tip matters.
    if (type === 'start') return !this.isGatewayUnreliable && !this.isQuiet(at);
    if (this.isGatewayUnreliable && !this.simulation.app.isInForeground) return false;
    return !this.isQuiet(at) && !this.isQuiet(Date.now());
  }

  private isQuiet(timestamp: number) {
    return isQuietByWallClock(timestamp, usePrefs.getState(), this.simulation.app.zone);
  }

  private isSubscribed(event: LeagueEvent) {
    const precedesEvent = (teamId: number) =>
      (this.subscribedAt.get(`${event.type}:${teamId}`) ?? Infinity) < event.at;
    return (
      !isGameMuted(usePrefs.getState(), event) &&
      getAlertTeamIds(event, this.simulation.games).some(precedesEvent)
    );
  }

  private isDelivered({ id }: LeagueEvent) {
    const { gateway, app } = this.simulation;
    const lastSeenLiveAt = this.lastSeenLiveAt.get(id) ?? 0;
    return [...expandSummaries(gateway.delivered), ...app.banners.queuedAlerts].some(
      (alert) => alert.id === id && alert.at > lastSeenLiveAt,
    );
  }
}
