import fc from 'fast-check';
import { TEAM_ALERT_TYPES } from '@/services/PushGateway';
import { resetTeamAlerts, saveTeamAlerts, toggleGameMuted } from '@/store/alertChoices';
import { usePrefs } from '@/store/prefs';
import { DAY, HOUR, MINUTE, SECOND } from '@league/calendar';
import type { Game, Update } from '@league/model';
import { aGame, BOS, DEN, LAL, NYK } from '@test/fixtures/model';
import { quietTimesArbitrary, ZONES } from '../support/arbitraries';
import { buildInjury, buildMilestone } from '../support/builders';
import type { Scenario } from '../support/scenario';
import { buildTipFields, formatIso } from '../support/times';

export const TEAM_IDS = [BOS, NYK, LAL, DEN];
export const GAME_COUNT = TEAM_IDS.length - 1;

export interface Simulation extends Scenario {
  /** The server's games. A game's id is its index. */
  games: Game[];
  injuriesByTeamId: Map<number, Update>;
  /** The games that have ever been removed. */
  removedGameIds: Set<number>;
  lastForegroundAt: number;
  /** Each ends with a revoked permission, so the app cannot know what was delivered during it. */
  unverifiablePeriods: { from: number; to: number }[];
}

export interface Step {
  run(simulation: Simulation): unknown;
  toString(): string;
}

/** Consecutive games share a team, so one favourite can have two games. */
export function buildGames(tipTimes: number[]) {
  return tipTimes.map((tipAt, id) =>
    aGame({ id, awayTeamId: TEAM_IDS[id], homeTeamId: TEAM_IDS[id + 1], ...buildTipFields(tipAt) }),
  );
}

/** fast-check prints a counterexample through each step's `toString`. */
function defineStep<T>(
  name: string,
  inputArbitrary: fc.Arbitrary<T>,
  run: (simulation: Simulation, input: T) => unknown,
) {
  return inputArbitrary.map<Step>((input) => ({
    run: (simulation) => run(simulation, input),
    toString: () => `${name} ${JSON.stringify(input)}`,
  }));
}

interface Transition {
  from: Game['status'][];
  getChange(game: Game): Partial<Game>;
}

const TRANSITIONS: Record<string, Transition> = {
  play: {
    from: ['Scheduled', 'Live'],
    getChange: () => ({ status: 'Live', period: 2, clock: '5:00' }),
  },
  becomeClose: { from: ['Live'], getChange: () => ({ period: 4, clock: '2:00' }) },
  end: {
    from: ['Live'],
    getChange: () => ({ status: 'Final', homeScore: 99, endedAt: formatIso() }),
  },
  correctScore: { from: ['Final'], getChange: (game) => ({ homeScore: game.homeScore + 1 }) },
  withdrawFinal: {
    from: ['Final'],
    getChange: () => ({ status: 'Live', period: 3, homeScore: 0, endedAt: null }),
  },
  revertToScheduled: { from: ['Live'], getChange: () => ({ status: 'Scheduled', period: 0 }) },
  delayTip: {
    from: ['Scheduled'],
    getChange: (game) => ({ tipTime: formatIso(Date.parse(game.tipTime!) + HOUR) }),
  },
  postpone: { from: ['Scheduled'], getChange: () => ({ status: 'Postponed' }) },
  reschedule: {
    from: ['Postponed'],
    getChange: (game) => ({
      status: 'Scheduled',
      ...buildTipFields(Math.max(Date.now(), Date.parse(game.tipTime!)) + DAY + HOUR),
    }),
  },
};

/** Applies the first of `names` that the game's status allows, and publishes the game either way. */
function applyTransition({ games, publishGame }: Simulation, [id, names]: [number, string[]]) {
  const name = names.find((each) => TRANSITIONS[each].from.includes(games[id].status));
  if (name) games[id] = { ...games[id], ...TRANSITIONS[name].getChange(games[id]) };
  if (name !== 'becomeClose') return publishGame(games[id]);
  const badges = [buildMilestone({ gameId: id, teamId: games[id].homeTeamId })];
  return publishGame(games[id], { badges });
}

/** The game's next change restores it. */
function removeGame({ app, league, removedGameIds }: Simulation, id: number) {
  removedGameIds.add(id);
  return app.runAction(() => league.removeGame(id));
}

function changeInjury(simulation: Simulation, [teamId, shouldClear]: [number, boolean]) {
  const { injuriesByTeamId, publishUpdates } = simulation;
  if (shouldClear && injuriesByTeamId.has(teamId)) injuriesByTeamId.delete(teamId);
  else injuriesByTeamId.set(teamId, buildInjury({ id: `${teamId}:${Date.now()}`, teamId }));
  return publishUpdates([...injuriesByTeamId.values()]);
}

/** Gives every team a new injury at once, which a fan of three teams gets as a summary. */
function publishInjuryReport({ injuriesByTeamId, publishUpdates }: Simulation) {
  for (const teamId of TEAM_IDS) {
    injuriesByTeamId.set(teamId, buildInjury({ id: `${teamId}:${Date.now()}`, teamId }));
  }
  return publishUpdates([...injuriesByTeamId.values()]);
}

/** Waits until the tip of a game that has not started, and then delays it. */
async function delayAtTip(simulation: Simulation, id: number) {
  const { status, tipTime } = simulation.games[id];
  const timeToTip = Date.parse(tipTime!) - Date.now();
  if (status !== 'Scheduled' || timeToTip < 0) return;
  await simulation.advanceClockTo(Date.now() + timeToTip);
  await applyTransition(simulation, [id, ['delayTip']]);
}

async function setNetwork({ league, app }: Simulation, state: 'up' | 'down' | 'no stream') {
  league.down = state === 'down';
  league.streaming = state === 'up';
  await app.runAction(() => league.stream.reconnect());
}

/** The fan leaves the app to change the setting. */
async function revokePermission(simulation: Simulation) {
  const { app, gateway, unverifiablePeriods, lastForegroundAt } = simulation;
  if (app.isInForeground) await app.moveToBackground();
  gateway.permission = 'denied';
  unverifiablePeriods.push({ from: lastForegroundAt, to: Date.now() });
}

/** Starts from the open app, because a revocation that no pass has seen cannot be detected. */
async function grantPermission({ app, gateway }: Simulation) {
  if (!app.isInForeground) return;
  await app.moveToBackground();
  gateway.permission = 'granted';
  if (app.isRunning) await app.moveToForeground();
}

const noInput = fc.constant(null);
const teamIdArbitrary = fc.constantFrom(...TEAM_IDS);
const gameIdArbitrary = fc.nat(GAME_COUNT - 1);
const teamAlertsArbitrary = fc.record({
  isMuted: fc.constantFrom(false, false, true),
  overrides: fc.dictionary(fc.constantFrom(...TEAM_ALERT_TYPES), fc.boolean()),
});

const settingsStep = fc
  .oneof(
    defineStep('toggle favourite', teamIdArbitrary, ({ app }, id) => app.toggleFavourite(id)),
    defineStep('toggle type', fc.constantFrom(...TEAM_ALERT_TYPES), ({ app }, type) =>
      app.saveAlertTypes({ [type]: !usePrefs.getState().alerts[type] }),
    ),
    defineStep(
      'set quiet hours',
      fc.tuple(fc.boolean(), quietTimesArbitrary),
      ({ app }, [quietOn, quietTimes]) => app.savePrefs({ quietOn, ...quietTimes }),
    ),
    defineStep('set showScores', fc.boolean(), ({ app }, showScores) =>
      app.savePrefs({ showScores }),
    ),
    defineStep('set startLeadMinutes', fc.constantFrom(0, 30), ({ app }, startLeadMinutes) =>
      app.savePrefs({ startLeadMinutes }),
    ),
    defineStep(
      'set team alerts',
      fc.tuple(teamIdArbitrary, teamAlertsArbitrary),
      ({ app }, [id, teamAlerts]) => app.runAction(() => saveTeamAlerts(id, teamAlerts)),
    ),
    defineStep('reset team alerts', teamIdArbitrary, ({ app }, id) =>
      app.runAction(() => resetTeamAlerts(id)),
    ),
    defineStep('toggle game muted', gameIdArbitrary, ({ app }, id) =>
      app.runAction(() => toggleGameMuted(id)),
    ),
    defineStep('set zone', fc.constantFrom(...ZONES), ({ app }, zone) => app.setZone(zone)),
  )
  .map<Step>((step) => ({
    ...step,
    run: (simulation) => simulation.app.isInForeground && step.run(simulation),
  }));

/** Biased towards a game's normal progress, so that most histories reach a Final. */
const transitionNamesArbitrary = fc.oneof(
  { weight: 2, arbitrary: fc.constant(['end', 'play', 'reschedule']) },
  { weight: 2, arbitrary: fc.constant(['becomeClose', 'play']) },
  { weight: 1, arbitrary: fc.constant(['withdrawFinal', 'delayTip']) },
  { weight: 2, arbitrary: fc.shuffledSubarray(Object.keys(TRANSITIONS)) },
);

const gameStep = defineStep(
  'change game',
  fc.tuple(gameIdArbitrary, transitionNamesArbitrary),
  applyTransition,
);

const removalStep = defineStep('remove game', gameIdArbitrary, removeGame);

const gatewayStep = fc.oneof(
  { weight: 1, arbitrary: defineStep('revoke permission', noInput, revokePermission) },
  { weight: 3, arbitrary: defineStep('grant permission', noInput, grantPermission) },
  {
    weight: 3,
    arbitrary: defineStep(
      'set isRejecting',
      fc.constantFrom(false, false, true),
      ({ gateway }, isRejecting) => Object.assign(gateway, { isRejecting }),
    ),
  },
);

const injuryStep = defineStep(
  'change injury',
  fc.tuple(teamIdArbitrary, fc.boolean()),
  changeInjury,
);

const lifecycleStep = fc.oneof(
  defineStep('restart', noInput, ({ app }) => app.launch()),
  defineStep('quit', noInput, ({ app }) => app.isInForeground && app.quit()),
  defineStep('background', noInput, ({ app }) => app.isInForeground && app.moveToBackground()),
  defineStep('fetch', noInput, ({ app }) =>
    app.isInForeground ? app.refreshLeague() : app.runBackgroundTask(),
  ),
  defineStep('set network', fc.constantFrom('up', 'up', 'down', 'no stream'), setNetwork),
);

const openStep = defineStep('open', noInput, async ({ app }) => {
  if (!app.isRunning) await app.launch();
  else if (!app.isInForeground) await app.moveToForeground();
});

const waitStep = defineStep(
  'wait',
  fc.oneof(
    fc.nat(90 * SECOND),
    fc.nat(90).map((minutes) => minutes * MINUTE),
    fc.nat(10 * HOUR),
  ),
  ({ advanceClockTo }, duration) => advanceClockTo(Date.now() + duration),
);

export const stepArbitrary = fc.oneof(
  { weight: 12, arbitrary: waitStep },
  { weight: 12, arbitrary: gameStep },
  { weight: 1, arbitrary: removalStep },
  { weight: 4, arbitrary: gatewayStep },
  { weight: 1, arbitrary: defineStep('delay at tip', gameIdArbitrary, delayAtTip) },
  { weight: 3, arbitrary: injuryStep },
  { weight: 1, arbitrary: defineStep('publish injury report', noInput, publishInjuryReport) },
  { weight: 8, arbitrary: lifecycleStep },
  { weight: 4, arbitrary: openStep },
  { weight: 8, arbitrary: settingsStep },
);
