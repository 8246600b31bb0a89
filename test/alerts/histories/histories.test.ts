import fc from 'fast-check';
import countBy from 'lodash/countBy';
import { useLedger } from '@/store/ledger';
import { DAY, HOUR, MINUTE, SECOND } from '@league/calendar';
import { dstTransitionArbitrary, quietTimesArbitrary } from '../support/arbitraries';
import { startScenario } from '../support/scenario';
import { ArrivalChecker } from './ArrivalChecker';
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
const SEED = Number(process.env.ALERT_SEED ?? 2027);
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
  return {
    ...scenario,
    games,
    injuriesByTeamId: new Map(),
    removedGameIds: new Set(),
    lastForegroundAt: now,
    unverifiablePeriods: [],
  };
}

/** Checks the invariants after every step of `history`, and returns the ledger's past alerts. */
async function runHistory(history: History) {
  const simulation = await startSimulation(history);
  const { app, league, advanceClockTo } = simulation;
  const safetyCheckers = [new SafetyChecker(simulation), new ArrivalChecker(simulation)];
  // A kill between the ledger write and the gateway call may lose an alert, by design.
  const checkers = history.hasKills
    ? safetyCheckers
    : [...safetyCheckers, new LivenessChecker(simulation)];
  const checkInvariants = () => checkers.forEach((checker) => checker.checkDeliveries());

  async function runStep(action: Step['run'], sideEffectsBeforeKill = Infinity) {
    app.sideEffectsBeforeKill = sideEffectsBeforeKill;
    await action(simulation);
    app.sideEffectsBeforeKill = Infinity;
    if (app.isInForeground) simulation.lastForegroundAt = Date.now();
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
  return Object.values(useLedger.getState().history);
}

const EXPECTED_KINDS = [
  ...['start', 'tipMoved', 'reminder', 'result', 'resultWithdrawn', 'close', 'injury', 'milestone'],
  ...['arrived', 'unconfirmed', 'missed'],
];

test(
  'random histories satisfy the safety, arrival and liveness invariants',
  async () => {
    const observedKinds: string[] = [];
    const property = fc
      .asyncProperty(historyArbitrary, async (history) => {
        const pastAlerts = await runHistory(history);
        observedKinds.push(...pastAlerts.flatMap(({ event, outcome }) => [event.kind, outcome]));
      })
      // The storage mock retains the arguments of every call.
      .afterEach(() => void jest.clearAllMocks());

    // Shrinking a failed history would exceed the timeout, and hide the failure.
    await fc.assert(property, {
      seed: SEED,
      numRuns: HISTORY_COUNT,
      endOnFailure: true,
    });

    // Guards against a vacuous pass, in which some event or outcome hardly ever occurs.
    const counts = countBy(observedKinds);
    const rareKinds = EXPECTED_KINDS.filter((kind) => (counts[kind] ?? 0) < HISTORY_COUNT / 100);
    expect(rareKinds).toEqual([]);
  },
  TIMEOUT_MS,
);
