import { readPlannerInput } from '@/alerts/readPlannerInput';
import { formatAlert } from '@/alerts/wording';
import { useLedger } from '@/store/ledger';
import { revealGames, saveSpoilerChoices } from '@/store/spoilers/choices';
import { DAY } from '@league/calendar';
import { gameIdOf } from '@league/gameId';
import { aFinalGame, aGame, LAL } from '@test/fixtures/model';
import { buildEastFinals } from '@test/fixtures/series';
import { RecordingGateway } from '@test/standIns/RecordingGateway';
import { RESULT_BODY, START_BODY } from './support/alertBodies';
import { startScenario, type Scenario, type ScenarioOptions } from './support/scenario';
import { buildTipFields, formatIso, parseTime } from './support/times';

const SERIES_START_BODY = `${START_BODY} · East Finals`;
const SERIES_RESULT_BODY = `${RESULT_BODY} · East Finals`;
const [GAME_1_ID, GAME_2_ID, GAME_3_ID] = buildEastFinals('').map(({ id }) => id);
const HIDING = { saved: { spoilers: { hideScores: true } } };

/** Tonight's game is the one after `winners`. */
function startSeries(winners: string, options: ScenarioOptions = {}) {
  return startScenario({ games: buildEastFinals(winners), ...options });
}

/** Delivers tonight's start alert through a gateway that records its `dismiss` calls. */
async function deliverStartAlert(winners: string, options: ScenarioOptions = {}) {
  const dismiss = jest.fn();
  const gateway = Object.assign(new RecordingGateway(), { dismiss });
  const scenario = await startSeries(winners, { gateway, ...options });
  await scenario.advanceClockTo(parseTime('Tue 19:30'));
  return { app: scenario.app, getDismissedIds: () => dismiss.mock.calls.flat() };
}

function publishGames({ app, league }: Scenario, games) {
  return app.runAction(() => games.forEach((game) => league.putGame(game)));
}

/** Ends tonight's game, whose winner is the last of `winners`. */
async function endGame(scenario: Scenario, winners: string, endAt = parseTime('Tue 21:45')) {
  await scenario.advanceClockTo(endAt);
  const games = buildEastFinals(winners, parseTime('Wed 19:30'));
  const [finalGame, ...laterGames] = games.slice(winners.length - 1);
  await publishGames(scenario, [{ ...finalGame, endedAt: formatIso() }, ...laterGames]);
}

const hideScores = (app) => app.runAction(() => saveSpoilerChoices({ hideScores: true }));

const getBodies = (alerts) => alerts.map(({ body }) => body);

const getListedBodies = () =>
  Object.values(useLedger.getState().history).map(
    (alert) => formatAlert(alert, readPlannerInput(Date.now())).body,
  );

describe('a playoff start alert', () => {
  test('has the game number, round and series score', async () => {
    const { gateway } = await startSeries('BBNNBN');
    expect(gateway.pending[0]).toMatchObject({
      title: 'Celtics at Knicks · Game 7',
      body: `${SERIES_START_BODY} · Series tied 3-3`,
    });
  });

  test('has no series score for game 1', async () => {
    const { getPending } = await startSeries('');
    expect(getPending('start')[0].body).toBe(SERIES_START_BODY);
  });

  test('has no series score while an earlier game is unplayed', async () => {
    const { getPending } = await startSeries('BB');
    expect(getBodies(getPending('start'))).toEqual([
      `${SERIES_START_BODY} · BOS leads 2-0`,
      SERIES_START_BODY,
    ]);
  });

  test('gains the series score when the previous game ends', async () => {
    const scenario = await startSeries('BB');
    await endGame(scenario, 'BBN');
    expect(scenario.getPending('start')[0].body).toBe(`${SERIES_START_BODY} · BOS leads 2-1`);
  });

  test('arrives once, with the corrected series score', async () => {
    const scenario = await startSeries('BB');
    await publishGames(scenario, buildEastFinals('BN'));
    await scenario.advanceClockTo(parseTime('Tue 19:30'));
    expect(getBodies(scenario.getDelivered())).toEqual([`${SERIES_START_BODY} · Series tied 1-1`]);
  });

  test('is not repeated if the series score is corrected afterwards', async () => {
    const scenario = await startSeries('BB');
    await scenario.advanceClockTo(parseTime('Tue 19:30'));
    await publishGames(scenario, buildEastFinals('BN'));
    expect(scenario.getDelivered()).toHaveLength(1);
  });

  test('keeps its series score in the list after a restart', async () => {
    const { app, advanceClockTo } = await startSeries('BB');
    await advanceClockTo(parseTime('Tue 19:30'));
    await app.launch();
    expect(getListedBodies()).toEqual([`${SERIES_START_BODY} · BOS leads 2-0`]);
  });

  test('has no series score while one earlier game is covered', async () => {
    const { app, getPending } = await startSeries('BB', HIDING);
    await app.runAction(() => revealGames([GAME_2_ID]));
    expect(getPending('start')[0].body).toBe(SERIES_START_BODY);
  });

  test('has the series score if only its own game is covered', async () => {
    const { app, advanceClockTo } = await startSeries('BB', HIDING);
    await app.runAction(() => revealGames([GAME_1_ID, GAME_2_ID]));
    await advanceClockTo(parseTime('Tue 19:40'));
    expect(getListedBodies()).toEqual([`${SERIES_START_BODY} · BOS leads 2-0`]);
  });
});

describe('a playoff result', () => {
  test.each([
    ['BNB', 'BOS leads 2-1'],
    ['BBNNBNB', 'BOS wins 4-3'],
  ])('after the winners %s says "%s"', async (winners, expected) => {
    const scenario = await startSeries(winners.slice(0, -1));
    await endGame(scenario, winners);
    expect(getBodies(scenario.getDelivered('end'))).toEqual([
      `${SERIES_RESULT_BODY} · ${expected}`,
    ]);
  });

  test('has the new series score in its correction', async () => {
    const scenario = await startSeries('B');
    await endGame(scenario, 'BN');
    await endGame(scenario, 'BB', parseTime('Tue 21:50'));
    expect(scenario.getDelivered('end')[1].body).toBe(
      `Correction · ${SERIES_RESULT_BODY} · BOS leads 2-0`,
    );
  });

  test('is not repeated if only the series score is corrected', async () => {
    const scenario = await startSeries('B');
    await endGame(scenario, 'BB');
    await endGame(scenario, 'NB', parseTime('Tue 21:50'));
    expect(scenario.getDelivered('end')).toHaveLength(1);
  });

  test('has no series score while an earlier game is in Watch along', async () => {
    const spoilers = { watchAlongs: { [GAME_1_ID]: { seq: 0, time: 0 } } };
    const scenario = await startSeries('B', { saved: { spoilers } });
    await endGame(scenario, 'BB');
    expect(getBodies(scenario.getDelivered('end'))).toEqual([SERIES_RESULT_BODY]);
  });
});

describe.each([
  ['turning "Show scores in alerts" off', (app) => app.savePrefs({ showScores: false })],
  ['hiding scores', hideScores],
])('%s', (_name, changeSetting) => {
  test('removes the series score from a pending start alert', async () => {
    const { app, getPending } = await startSeries('BB');
    await changeSetting(app);
    expect(getPending('start')[0].body).toBe(SERIES_START_BODY);
  });

  test('removes the series score from the listed alerts', async () => {
    const scenario = await startSeries('BB');
    await endGame(scenario, 'BBB');
    await changeSetting(scenario.app);
    expect(getListedBodies()).toEqual([SERIES_START_BODY, 'Final · see the result · East Finals']);
  });

  test('dismisses a delivered start alert with a series score', async () => {
    const { app, getDismissedIds } = await deliverStartAlert('BB');
    await changeSetting(app);
    expect(getDismissedIds()).toEqual([`start:${GAME_3_ID}:2027-01-12`]);
  });

  test('keeps the delivered start alert of game 1', async () => {
    const { app, getDismissedIds } = await deliverStartAlert('');
    await changeSetting(app);
    expect(getDismissedIds()).toEqual([]);
  });
});

test('hiding scores dismisses a start alert whose round tells a result', async () => {
  const previousRoundGame = aFinalGame({
    id: gameIdOf('Playoffs', 2026, 207),
    homeTeamId: LAL,
    ...buildTipFields(parseTime('Tue 19:30') - 2 * DAY),
  });
  const games = [previousRoundGame, ...buildEastFinals('')];
  const { app, getDismissedIds } = await deliverStartAlert('', { games });
  await hideScores(app);
  expect(getDismissedIds()).toEqual([`start:${GAME_1_ID}:2027-01-12`]);
});

describe('a play-in game', () => {
  const id = gameIdOf('PlayIn', 2026, 101);

  test('has its stakes in the start alert', async () => {
    const { getPending } = await startScenario({ games: [aGame({ id })] });
    expect(getPending('start')[0].body).toBe(`${START_BODY} · Play-In · Winner gets the 7th seed`);
  });

  test.each([
    [99, `${RESULT_BODY} · Play-In · Celtics clinched the 7th seed`],
    [110, 'Final · Knicks 110, Celtics 102 · Play-In · Knicks clinched the 7th seed'],
  ])('has its outcome in the result of 102-%i', async (homeScore, expected) => {
    const { endGameAt, getDelivered } = await startScenario({ games: [aGame({ id })] });
    await endGameAt(parseTime('Tue 21:45'), { id, homeScore });
    expect(getBodies(getDelivered('end'))).toEqual([expected]);
  });

  test.each([
    ['"Show scores in alerts" off', { prefs: { showScores: false } }],
    ['scores hidden', HIDING],
  ])('has no outcome in the result with %s', async (_name, options) => {
    const { endGameAt, getDelivered } = await startScenario({ games: [aGame({ id })], ...options });
    await endGameAt(parseTime('Tue 21:45'), { id });
    expect(getBodies(getDelivered('end'))).toEqual(['Final · see the result · Play-In']);
  });
});
