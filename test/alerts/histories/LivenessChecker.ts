import { ALERT_TYPES, type AlertType } from '@/services/PushGateway';
import { favouriteIds } from '@/store/favourites';
import { usePrefs } from '@/store/prefs';
import { getEntry } from '@/store/replies';
import { updatesResource } from '@/store/resources';
import { getCachedGames } from '@/store/scoreboard';
import { HOUR, MINUTE } from '@league/calendar';
import { isQuietByWallClock } from '../support/quietHoursOracle';
import { getAlertTeamIds } from './alertIds';
import type { Simulation } from './steps';

interface LeagueEvent {
  /** The id of the alert that it should cause. */
  id: string;
  type: AlertType;
  at: number;
}

/** An alert type or a team id. */
type Subscription = AlertType | number;

/** Quiet hours defer these types. The checker expects nothing of the others in quiet hours. */
const HELD_TYPES: AlertType[] = ['end', 'injury'];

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
    ...milestones.map(({ gameId, playerId, stat, earnedAt }) =>
      buildEvent('milestone', `${gameId}:${playerId}:${stat}`, earnedAt),
    ),
    ...injuries.map((injury) => buildEvent('injury', injury.id, injury.publishedAt)),
  ];
}

/** Throws when an expected alert is not delivered. It reads neither the planner nor the ledger. */
export class LivenessChecker {
  private previousGames = getCachedGames().byId;
  private previousCheckAt = Date.now();
  private subscribedAt = new Map<Subscription, number>();
  private readonly seenEventIds = new Set<string>();
  private undeliveredEvents: LeagueEvent[] = [];
  /** By end alert id. A reminder delivered before this time does not count as the end alert. */
  private readonly lastSeenLiveAt = new Map<string, number>();

  constructor(private readonly simulation: Simulation) {}

  checkDeliveries() {
    this.recordSubscriptions();
    this.recordLiveGames();

    const events = [...this.listTipsSincePreviousCheck(), ...listReceivedEvents()];
    const newEvents = events.filter(({ id }) => !this.seenEventIds.has(id));
    newEvents.forEach(({ id }) => this.seenEventIds.add(id));
    this.undeliveredEvents.push(...newEvents.filter((event) => this.requiresAlert(event)));
    this.undeliveredEvents = this.undeliveredEvents
      .filter((event) => events.some(({ id }) => id === event.id))
      .filter((event) => this.isSubscribed(event) && !this.isDelivered(event));

    const overdueEvent = this.undeliveredEvents.find(
      ({ type }) => !HELD_TYPES.includes(type) || !this.isQuiet(Date.now()),
    );
    if (overdueEvent) throw new Error(`No delivery for event ${JSON.stringify(overdueEvent)}`);
    this.previousGames = getCachedGames().byId;
    this.previousCheckAt = Date.now();
  }

  private recordSubscriptions() {
    const enabledTypes = ALERT_TYPES.filter((type) => usePrefs.getState().alerts[type]);
    this.subscribedAt = new Map(
      [...favouriteIds(), ...enabledTypes].map((key) => [
        key,
        this.subscribedAt.get(key) ?? Date.now(),
      ]),
    );
  }

  private recordLiveGames() {
    for (const { id, status, updatedAt } of Object.values(getCachedGames().byId)) {
      if (status === 'Live' && Date.parse(updatedAt) === Date.now()) {
        this.lastSeenLiveAt.set(`end:${id}`, Date.now());
      }
    }
  }

  private listTipsSincePreviousCheck() {
    return Object.values(this.previousGames)
      .filter((game) => game.status === 'Scheduled')
      .map((game) => buildEvent('start', `${game.id}:${game.date}`, game.tipTime!))
      .filter(({ at }) => at > this.previousCheckAt && at <= Date.now());
  }

  private requiresAlert({ type, at }: LeagueEvent) {
    const maxAge = type === 'close' ? MINUTE : 12 * HOUR;
    if (Date.now() - at >= maxAge) return false;
    if (HELD_TYPES.includes(type)) return true;
    // A start alert is scheduled in advance, so only the time of the tip matters.
    if (type === 'start') return !this.isQuiet(at);
    return !this.isQuiet(at) && !this.isQuiet(Date.now());
  }

  private isQuiet(timestamp: number) {
    return isQuietByWallClock(timestamp, usePrefs.getState(), this.simulation.app.zone);
  }

  private isSubscribed(event: LeagueEvent) {
    const precedesEvent = (key: Subscription) =>
      (this.subscribedAt.get(key) ?? Infinity) < event.at;
    return (
      precedesEvent(event.type) && getAlertTeamIds(event, this.simulation.games).some(precedesEvent)
    );
  }

  private isDelivered({ id }: LeagueEvent) {
    const lastSeenLiveAt = this.lastSeenLiveAt.get(id) ?? 0;
    return this.simulation.gateway.delivered.some(
      (alert) => alert.id === id && alert.at > lastSeenLiveAt,
    );
  }
}
