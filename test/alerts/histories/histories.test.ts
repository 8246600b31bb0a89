import fc from 'fast-check';
import { ALERT_TYPES } from '@/services/PushGateway';
import { DAY, HOUR, MINUTE, SECOND } from '@league/calendar';
import { dstTransitionArbitrary, quietTimesArbitrary } from '../support/arbitraries';
import { startScenario } from '../support/scenario';
import { LivenessChecker } from './LivenessChecker';
import { SafetyChecker } from './SafetyChecker';
import {
  buildGames,
  GAME_COUNT,
  stepArbitrary,
  TEAM_IDS,
  type Simulation,
  type Step,
} from './steps';

const HISTORY_COUNT = Number(process.env.ALERT_HISTORIES ?? 300);
const TIMEOUT_MS = HISTORY_COUNT * SECOND;

const historyArbitrary = fc.record({
  dstTransition: dstTransitionArbitrary,
  hoursBeforeTransition: fc.integer({ min: 1, max: 12 }),
  minutesToTips: fc.array(fc.integer({ min: 1, max: 900 }), {
    minLength: GAME_COUNT,
    maxLength: GAME_COUNT,
  }),
  favourites: fc.subarray(TEAM_IDS, { minLength: 1 }),
  quietTimes: quietTimesArbitrary,
  hasKills: fc.boolean(),
  steps: fc.array(fc.record({ step: stepArbitrary, sideEffectsBeforeKill: fc.nat(12) }), {
    minLength: 10,
    maxLength: 70,
    size: 'max',
  }),
});

type History = typeof historyArbitrary extends fc.Arbitrary<infer T> ? T : never;

async function startSimulation(history: History): Promise<Simulation> {
  const { dstTransition, hoursBeforeTransition, minutesToTips, favourites, quietTimes } = history;
  const now = dstTransition.at - hoursBeforeTransition * HOUR;
  const games = buildGames(minutesToTips.map((minutes) => now + minutes * MINUTE));
  const prefs = { quietOn: true, ...quietTimes };
  const scenario = await startScenario({ now, zone: dstTransition.zone, games, favourites, prefs });
  return { ...scenario, games, injuriesByTeamId: new Map() };
}

/** Checks the invariants after every step of `history`, and returns the delivered alerts. */
async function runHistory(history: History) {
  const simulation = await startSimulation(history);
  const { app, league, gateway, advanceClockTo } = simulation;
  const safetyChecker = new SafetyChecker(simulation);
  // A kill between the ledger write and the gateway call may lose an alert, by design.
  const checkers = history.hasKills
    ? [safetyChecker]
    : [safetyChecker, new LivenessChecker(simulation)];
  const checkInvariants = () => checkers.forEach((checker) => checker.checkDeliveries());

  async function runStep(action: Step['run'], sideEffectsBeforeKill = Infinity) {
    app.sideEffectsBeforeKill = sideEffectsBeforeKill;
    await action(simulation);
    app.sideEffectsBeforeKill = Infinity;
    checkInvariants();
  }

  checkInvariants();
  for (const { step, sideEffectsBeforeKill } of history.steps) {
    await runStep(() => advanceClockTo(Date.now() + SECOND));
    await runStep(step.run, history.hasKills ? sideEffectsBeforeKill : Infinity);
  }

  // Forces out every alert that is still held, or whose event the app has not fetched.
  league.down = false;
  await runStep(() => app.launch());
  await runStep(() => advanceClockTo(Date.now() + DAY));
  await runStep(() => app.savePrefs({ quietOn: false }));
  return gateway.delivered;
}

test(
  'random histories deliver no duplicate, quiet-hours or unsubscribed alert, and lose none without a kill',
  async () => {
    const deliveryCounts = Object.fromEntries(ALERT_TYPES.map((type) => [type, 0]));
    const property = fc
      .asyncProperty(historyArbitrary, async (history) => {
        for (const { type } of await runHistory(history)) deliveryCounts[type] += 1;
      })
      // The storage mock retains the arguments of every call.
      .afterEach(() => void jest.clearAllMocks());

    await fc.assert(property, { seed: 2027, numRuns: HISTORY_COUNT });

    // Guards against a vacuous pass, in which some alert type is hardly ever delivered.
    expect(Math.min(...Object.values(deliveryCounts))).toBeGreaterThan(HISTORY_COUNT / 10);
  },
  TIMEOUT_MS,
);
