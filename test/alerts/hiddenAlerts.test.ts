import { revealGames, saveSpoilerChoices } from '@/store/spoilers/choices';
import { aTracker } from '@test/fixtures/fan';
import { aBadge, aLine, aLiveGame, aPlayer, GAME_ID } from '@test/fixtures/model';
import { RecordingGateway } from '@test/standIns/RecordingGateway';
import { startScenario } from './support/scenario';
import { formatIso, parseTime } from './support/times';

const TRACKERS = { trackers: [aTracker({ target: 30 })] };
const HIDING = { saved: { trackers: TRACKERS, spoilers: { hideScores: true } } };

/** Raises a close-game, a milestone and a target alert. */
async function playCloseFinish({ advanceClockTo, publishGame }) {
  await advanceClockTo(parseTime('Tue 21:00'));
  await publishGame(aLiveGame(), { players: [aPlayer()], lines: [aLine()] });
  await advanceClockTo(parseTime('Tue 21:40'));
  const badge = aBadge({
    kind: 'Milestone',
    stat: 'PTS',
    label: '41 points',
    earnedAt: formatIso(),
  });
  await publishGame(aLiveGame({ period: 4, clock: '1:00' }), {
    lines: [aLine({ pts: 41 })],
    badges: [badge],
  });
}

const getDeliveredTypes = ({ gateway }) =>
  gateway.delivered
    .flatMap((alert) => alert.members ?? alert)
    .map(({ type }) => type)
    .sort();

const hideScores = ({ app }) => app.runAction(() => saveSpoilerChoices({ hideScores: true }));

test.each([
  ['an open game', { saved: { trackers: TRACKERS } }, ['close', 'milestone', 'start', 'target']],
  ['a covered game', HIDING, ['start']],
])('a close finish of %s raises the expected alerts', async (_name, options, expectedTypes) => {
  const scenario = await startScenario(options);
  await playCloseFinish(scenario);
  expect(getDeliveredTypes(scenario)).toEqual(expectedTypes);
});

test('revealing a Final does not raise the alerts that were withheld', async () => {
  const scenario = await startScenario(HIDING);
  await playCloseFinish(scenario);
  await scenario.endGameAt(parseTime('Tue 21:45'));
  await scenario.app.runAction(() => revealGames([GAME_ID]));
  expect(getDeliveredTypes(scenario)).toEqual(['end', 'start']);
});

test('the end alert that the background task raises has no score or overtime', async () => {
  const { app, endGameAt, getDelivered } = await startScenario(HIDING);
  await app.quit();
  await endGameAt(parseTime('Tue 21:45'), { period: 5 });
  await app.runBackgroundTask();
  expect(getDelivered('end')).toMatchObject([{ body: 'Final · see the result' }]);
});

describe('hiding scores afterwards', () => {
  test('removes the score from a held notification', async () => {
    const scenario = await startScenario({ prefs: { quietOn: true } });
    await scenario.endGameAt(parseTime('Tue 22:10'));
    await hideScores(scenario);
    expect(scenario.getPending('end')).toMatchObject([{ body: 'Final · see the result' }]);
  });

  test('drops the queued banners', async () => {
    const scenario = await startScenario();
    await playCloseFinish(scenario);
    expect(scenario.app.banners.queue).not.toEqual([]);
    await hideScores(scenario);
    expect(scenario.app.banners.queue).toEqual([]);
  });

  test('dismisses a delivered result', async () => {
    const gateway = Object.assign(new RecordingGateway(), {
      permission: 'granted',
      dismiss: jest.fn(),
    });
    const scenario = await startScenario({ gateway });
    await scenario.endGameAt(parseTime('Tue 21:45'));
    await hideScores(scenario);
    expect(gateway.dismiss.mock.calls).toEqual([[`end:${GAME_ID}`]]);
  });
});
