import { favouriteIds } from '@/store/favourites';
import { usePrefs, type Prefs } from '@/store/prefs';
import type { RecordedAlert } from '@test/standIns/RecordingGateway';
import { REMINDER_BODY } from '../support/alertBodies';
import { isQuietByWallClock } from '../support/quietHoursOracle';
import { getAlertTeamIds, parseSubjectId } from './alertIds';
import type { Simulation } from './steps';

interface Settings {
  prefs: Prefs;
  teamIds: number[];
  zone: string;
}

/**
 * Throws on a delivery that is a duplicate, is in quiet hours, or is of a disabled type or an
 * unfollowed team. It reads neither the planner nor the ledger.
 */
export class SafetyChecker {
  private checkedCount = 0;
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

    const { delivered } = gateway;
    for (let index = this.checkedCount; index < delivered.length; index++) {
      const alert = delivered[index];
      if (!this.applicableSettings.some((settings) => this.isAllowed(alert, settings))) {
        throw new Error(
          `Delivery violates the settings: ${JSON.stringify({ alert, currentSettings })}`,
        );
      }
      if (this.isDuplicate(alert, delivered.slice(0, index))) {
        throw new Error(`Duplicate delivery: ${JSON.stringify(alert)}`);
      }
    }
    this.checkedCount = delivered.length;
    if (app.isInForeground) this.applicableSettings = [currentSettings];
  }

  private isAllowed(alert: RecordedAlert, { prefs, teamIds, zone }: Settings) {
    return (
      prefs.alerts[alert.type] &&
      getAlertTeamIds(alert, this.simulation.games).some((id) => teamIds.includes(id)) &&
      !isQuietByWallClock(alert.at, prefs, zone)
    );
  }

  /** An id may repeat only after a reminder that was premature or was for another game date. */
  private isDuplicate(alert: RecordedAlert, earlierAlerts: RecordedAlert[]) {
    const sameIdAlerts = earlierAlerts.filter(({ id }) => id === alert.id);
    if (sameIdAlerts.length === 0) return false;
    if (sameIdAlerts.some(({ body }) => body !== REMINDER_BODY)) return true;

    const game = this.simulation.games[parseSubjectId(alert.id)];
    const followsPrematureReminder =
      alert.body !== REMINDER_BODY && Date.parse(game.endedAt!) > sameIdAlerts.at(-1)!.at;
    const isForNewDate = sameIdAlerts.length < this.datesByGameId.get(game.id)!.size;
    return !followsPrematureReminder && !isForNewDate;
  }
}
