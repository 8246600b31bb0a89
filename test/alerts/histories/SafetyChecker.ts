import { favouriteIds } from '@/store/favourites';
import { usePrefs, type Prefs } from '@/store/prefs';
import { MINUTE } from '@league/calendar';
import type { RecordedAlert } from '@test/standIns/RecordingGateway';
import { REMINDER_BODY } from '../support/alertBodies';
import { isQuietByWallClock } from '../support/quietHoursOracle';
import { expandSummaries } from '../support/summaries';
import { getAlertTeamIds, isGameMuted, isTypeEnabled, parseSubjectId } from './alertIds';
import type { Simulation } from './steps';

interface Settings {
  prefs: Prefs;
  teamIds: number[];
  zone: string;
}

/**
 * Throws on a notification or queued banner that is a duplicate, is in quiet hours, or goes against
 * the fan's choices. It does not use the planner.
 */
export class SafetyChecker {
  private notifications: RecordedAlert[] = [];
  private banners: RecordedAlert[] = [];
  /** More than one while a kill may have kept a settings change from reaching the gateway. */
  private applicableSettings: Settings[] = [];
  private readonly datesByGameId = new Map<number, Set<string>>();

  constructor(private readonly simulation: Simulation) {}

  checkDeliveries() {
    const { gateway, app, games } = this.simulation;
    for (const { id, date } of games) {
      this.datesByGameId.set(id, new Set(this.datesByGameId.get(id)).add(date));
    }
    const currentSettings = { prefs: usePrefs.getState(), teamIds: favouriteIds(), zone: app.zone };
    this.applicableSettings.push(currentSettings);

    for (const alert of expandSummaries(gateway.delivered).slice(this.notifications.length)) {
      this.checkAlert(alert, this.notifications);
      this.checkAlert(alert, this.banners);
      this.notifications.push(alert);
    }
    for (const alert of app.banners.queuedAlerts.slice(this.banners.length)) {
      // In the foreground, a banner accompanies its own notification.
      const earlierNotifications = this.notifications.filter(({ at }) => at <= alert.at - MINUTE);
      this.checkAlert(alert, earlierNotifications);
      this.checkAlert(alert, this.banners);
      this.banners.push(alert);
    }
    if (app.isInForeground) this.applicableSettings = [currentSettings];
  }

  private checkAlert(alert: RecordedAlert, earlierAlerts: RecordedAlert[]) {
    if (!this.applicableSettings.some((settings) => this.isAllowed(alert, settings))) {
      const settings = this.applicableSettings.at(-1);
      throw new Error(`Delivery violates the settings: ${JSON.stringify({ alert, settings })}`);
    }
    if (this.isDuplicate(alert, earlierAlerts)) {
      throw new Error(`Duplicate delivery: ${JSON.stringify(alert)}`);
    }
  }

  private isAllowed(alert: RecordedAlert, { prefs, teamIds, zone }: Settings) {
    const isSubscribed = getAlertTeamIds(alert, this.simulation.games).some(
      (id) => teamIds.includes(id) && isTypeEnabled(prefs, alert.type, id),
    );
    return isSubscribed && !isGameMuted(prefs, alert) && !isQuietByWallClock(alert.at, prefs, zone);
  }

  /** An id may repeat only after a reminder that was wrong, or after a revoked permission. */
  private isDuplicate(alert: RecordedAlert, earlierAlerts: RecordedAlert[]) {
    const { games, unverifiablePeriods, removedGameIds } = this.simulation;
    const sameIdAlerts = earlierAlerts
      .filter(({ id }) => id === alert.id)
      .filter(({ at }) => !unverifiablePeriods.some(({ from, to }) => from <= at && at <= to));
    if (sameIdAlerts.length === 0) return false;
    if (sameIdAlerts.some(({ body }) => body !== REMINDER_BODY)) return true;

    const game = games[parseSubjectId(alert.id)];
    const wasReminderWrong =
      removedGameIds.has(game.id) ||
      !game.endedAt ||
      Date.parse(game.endedAt) > sameIdAlerts.at(-1)!.at;
    const isForNewDate = sameIdAlerts.length < this.datesByGameId.get(game.id)!.size;
    return !(alert.body !== REMINDER_BODY && wasReminderWrong) && !isForNewDate;
  }
}
