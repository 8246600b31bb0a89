import { DAY } from '@league/calendar';
import { aTracker } from '@test/fixtures/fan';
import { aBadge, aFinalGame, aLiveGame, BOS, NYK } from '@test/fixtures/model';
import { buildMilestone } from './support/builders';
import { startScenario, type ScenarioOptions } from './support/scenario';
import { formatIso, parseTime } from './support/times';

async function startThirdQuarter(options?: ScenarioOptions) {
  const scenario = await startScenario(options);
  await scenario.advanceClockTo(parseTime('Tue 21:00'));
  return scenario;
}

test('a career high alerts once as the total grows', async () => {
  const { gateway, publishGame, advanceClockTo } = await startThirdQuarter();
  await publishGame(aLiveGame(), { badges: [buildMilestone({ label: 'Career-high 31 points' })] });
  await advanceClockTo(parseTime('Tue 21:20'));
  await publishGame(aLiveGame(), { badges: [buildMilestone({ label: 'Career-high 40 points' })] });
  expect(gateway.delivered.filter(({ type }) => type === 'milestone')).toMatchObject([
    { title: 'Marlon Quill', body: 'Career-high 31 points · Celtics at Knicks' },
  ]);
});

test("each of a player's stats has its own alert", async () => {
  const { publishGame, getDelivered } = await startThirdQuarter();
  const badges = [buildMilestone(), buildMilestone({ stat: 'AST', label: '15 assists' })];
  await publishGame(aLiveGame(), { badges });
  expect(getDelivered('milestone')).toMatchObject([
    { body: '40 points · Celtics at Knicks' },
    { body: '15 assists · Celtics at Knicks' },
  ]);
});

test('a double-double does not alert', async () => {
  const { publishGame, getDelivered } = await startThirdQuarter();
  await publishGame(aLiveGame(), {
    badges: [aBadge({ kind: 'DoubleDouble', earnedAt: formatIso() })],
  });
  expect(getDelivered('milestone')).toEqual([]);
});

describe('a player of an unfollowed team', () => {
  const player = { playerId: 201, teamId: NYK };

  test.each([
    ['alerts if he is tracked', [aTracker(player)], 1],
    ['does not alert if he is not tracked', [], 0],
  ])('%s', async (_name, trackers, alertCount) => {
    const { publishGame, getDelivered } = await startThirdQuarter({
      saved: { trackers: { trackers } },
    });
    await publishGame(aLiveGame(), { badges: [buildMilestone(player)] });
    expect(getDelivered('milestone')).toHaveLength(alertCount);
  });
});

test.each(['open', 'closed'])(
  'a milestone in quiet hours is dropped with the app %s',
  async (appState) => {
    const { app, publishGame, advanceClockTo, getDelivered } = await startScenario({
      prefs: { quietOn: true },
    });
    if (appState === 'closed') await app.quit();
    await advanceClockTo(parseTime('Tue 22:05'));
    await publishGame(aLiveGame(), { badges: [buildMilestone()] });
    await advanceClockTo(parseTime('Wed 08:00'));
    await app.launch();
    expect(getDelivered('milestone')).toEqual([]);
  },
);

test('a milestone reached before the team was followed does not alert as the total grows', async () => {
  const { app, publishGame, advanceClockTo, getDelivered } = await startThirdQuarter({
    favourites: [],
  });
  await publishGame(aLiveGame(), { badges: [buildMilestone({ label: '40 points' })] });
  await app.toggleFavourite(BOS);
  await advanceClockTo(parseTime('Tue 21:05'));
  await publishGame(aLiveGame(), { badges: [buildMilestone({ label: '42 points' })] });
  expect(getDelivered('milestone')).toEqual([]);
});

test.each([formatIso(parseTime('Tue 22:00') - 2 * DAY), null])(
  'a milestone in a newly imported game with endedAt %s does not alert',
  async (endedAt) => {
    const { publishGame, advanceClockTo, getDelivered } = await startScenario({ games: [] });
    await advanceClockTo(parseTime('Tue 19:00'));
    await publishGame(aFinalGame({ endedAt }), { badges: [buildMilestone()] });
    expect(getDelivered('milestone')).toEqual([]);
  },
);
