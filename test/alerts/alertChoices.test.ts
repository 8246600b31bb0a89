import { resetTeamAlerts, saveTeamAlerts, toggleGameMuted } from '@/store/alertChoices';
import { DEFAULT_PREFS } from '@/store/prefs';
import { aTracker } from '@test/fixtures/fan';
import { aGame, aLiveGame, BOS, DEN, GAME_ID, LAL, NYK } from '@test/fixtures/model';
import { RESULT_BODY } from './support/alertBodies';
import { buildInjury, buildMilestone } from './support/builders';
import { startScenario, type Scenario } from './support/scenario';
import { parseTime } from './support/times';

const TWO_TEAMS = {
  favourites: [BOS, LAL],
  games: [aGame(), aGame({ id: 2, awayTeamId: LAL, homeTeamId: DEN })],
};

function listPending({ gateway }: Scenario) {
  return gateway.pending.map(({ type, title }) => `${type}: ${title}`).sort();
}

describe("a team's own choice", () => {
  test('disables a type for that team alone', async () => {
    const scenario = await startScenario(TWO_TEAMS);
    await scenario.app.runAction(() => saveTeamAlerts(BOS, { overrides: { start: false } }));
    expect(listPending(scenario)).toEqual([
      'end: Celtics at Knicks',
      'end: Lakers at Nuggets',
      'start: Lakers at Nuggets',
    ]);
  });

  test('enables a type that is off in Settings', async () => {
    const alerts = { ...DEFAULT_PREFS.alerts, start: false, end: false };
    const scenario = await startScenario({ ...TWO_TEAMS, prefs: { alerts } });
    await scenario.app.runAction(() => saveTeamAlerts(BOS, { overrides: { start: true } }));
    expect(listPending(scenario)).toEqual(['start: Celtics at Knicks']);
  });

  test('leaves the other types to Settings', async () => {
    const scenario = await startScenario();
    await scenario.app.runAction(() => saveTeamAlerts(BOS, { overrides: { start: true } }));
    await scenario.app.saveAlertTypes({ end: false });
    expect(listPending(scenario)).toEqual(['start: Celtics at Knicks']);
  });

  test('is undone by a reset', async () => {
    const scenario = await startScenario();
    await scenario.app.runAction(() => saveTeamAlerts(BOS, { overrides: { start: false } }));
    await scenario.app.runAction(() => resetTeamAlerts(BOS));
    expect(listPending(scenario)).toHaveLength(2);
  });

  test('gives no alerts for a team that is not followed', async () => {
    const scenario = await startScenario({ favourites: [] });
    await scenario.app.runAction(() => saveTeamAlerts(BOS, { overrides: { start: true } }));
    expect(listPending(scenario)).toEqual([]);
  });
});

describe('a muted team', () => {
  const prefs = { teamAlerts: { [BOS]: { isMuted: true, overrides: {} } } };

  test('has no alerts', async () => {
    const { endGameAt, publishUpdates, getDelivered } = await startScenario({ prefs });
    await endGameAt(parseTime('Tue 21:50'));
    await publishUpdates([buildInjury()]);
    expect(getDelivered()).toEqual([]);
  });

  test('does not silence a followed opponent', async () => {
    expect(listPending(await startScenario({ prefs, favourites: [BOS, NYK] }))).toHaveLength(2);
  });
});

describe('a muted game', () => {
  const prefs = { mutedGameIds: [GAME_ID] };

  test('loses its pending alerts, and other games keep theirs', async () => {
    const scenario = await startScenario(TWO_TEAMS);
    await scenario.app.runAction(() => toggleGameMuted(GAME_ID));
    expect(listPending(scenario)).toEqual(['end: Lakers at Nuggets', 'start: Lakers at Nuggets']);
  });

  test("has no close-game alert and no tracked player's milestone", async () => {
    const saved = { trackers: { trackers: [aTracker()] } };
    const { advanceClockTo, publishGame, getDelivered } = await startScenario({ prefs, saved });
    await advanceClockTo(parseTime('Tue 21:40'));
    await publishGame(aLiveGame({ period: 4 }), { badges: [buildMilestone()] });
    expect(getDelivered()).toEqual([]);
  });

  test("does not silence its team's injuries", async () => {
    const { advanceClockTo, publishUpdates, getDelivered } = await startScenario({ prefs });
    await advanceClockTo(parseTime('Tue 18:30'));
    await publishUpdates([buildInjury()]);
    expect(getDelivered('injury')).toHaveLength(1);
  });

  test('alerts only for later events once it is unmuted', async () => {
    const { app, advanceClockTo, publishGame, endGameAt, getDelivered } = await startScenario({
      prefs,
    });
    await advanceClockTo(parseTime('Tue 21:00'));
    await publishGame(aLiveGame(), { badges: [buildMilestone()] });
    await app.runAction(() => toggleGameMuted(GAME_ID));
    await endGameAt(parseTime('Tue 21:50'));
    expect(getDelivered()).toMatchObject([{ body: RESULT_BODY }]);
  });
});
