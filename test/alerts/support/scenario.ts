import type { AlertType, Permission, PushGateway } from '@/services/PushGateway';
import type { Prefs } from '@/store/prefs';
import type { Game, Update } from '@league/model';
import type { Fan } from '@test/fixtures/fan';
import { aFinalGame, aGame, BOS } from '@test/fixtures/model';
import { FixedLeague, type Stats } from '@test/standIns/FixedLeague';
import { RecordingGateway, type RecordedAlert } from '@test/standIns/RecordingGateway';
import { HeadlessApp } from './HeadlessApp';
import { formatIso, parseTime } from './times';

export interface ScenarioOptions extends Fan {
  prefs?: Partial<Prefs>;
  games?: Game[];
  now?: number;
  zone?: string;
  permission?: Permission;
  /** Replaces the recording gateway. Null is a build with none. */
  gateway?: PushGateway | null;
}

let activeApp: HeadlessApp | undefined;

afterEach(() => {
  activeApp?.kill();
  jest.useRealTimers();
});

function listTimesAndBodies(alerts: RecordedAlert[], type?: AlertType) {
  return alerts
    .filter((alert) => !type || alert.type === type)
    .map(({ at, body }) => ({ at, body }));
}

/**
 * Launches the app on fake timers. By default the time is Tue 18:00 in New York, and the fan
 * follows the Celtics, who play at the Knicks at 19:30.
 */
export async function startScenario(options: ScenarioOptions = {}) {
  const { now = parseTime('Tue 18:00'), games = [aGame()], prefs = {} } = options;
  activeApp?.kill();
  jest.useFakeTimers({ now, doNotFake: ['nextTick', 'setImmediate', 'performance'] });

  const league = new FixedLeague();
  league.now = now;
  games.forEach((game) => league.putGame(game));
  const gateway = new RecordingGateway();
  gateway.permission = options.permission ?? 'granted';
  const { gateway: appGateway = gateway } = options;
  const app = new HeadlessApp(league, appGateway ?? undefined, options.zone);
  activeApp = app;
  await app.install({ favourites: [BOS], ...options, saved: { prefs, ...options.saved } });
  await app.launch();

  /** Advances the device clock to `timestamp`, and the server clock by the same duration. */
  async function advanceClockTo(timestamp: number) {
    const duration = timestamp - Date.now();
    league.now += duration;
    jest.advanceTimersByTime(duration);
    await app.tickClock();
  }

  function publishGame(game: Game, stats?: Partial<Stats>) {
    return app.runAction(() => league.putGame(game, stats));
  }

  function publishUpdates(updates: Update[]) {
    return app.runAction(() => league.putUpdates(updates));
  }

  async function endGameAt(timestamp: number, fields: Partial<Game> = {}) {
    await advanceClockTo(timestamp);
    await publishGame(aFinalGame({ endedAt: formatIso(league.now), ...fields }));
  }

  return {
    league,
    gateway,
    app,
    advanceClockTo,
    publishGame,
    publishUpdates,
    endGameAt,
    getDelivered: (type?: AlertType) => listTimesAndBodies(gateway.delivered, type),
    getPending: (type?: AlertType) => listTimesAndBodies(gateway.pending, type),
  };
}

export type Scenario = Awaited<ReturnType<typeof startScenario>>;
