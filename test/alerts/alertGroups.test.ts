import times from 'lodash/times';
import { TEAMS } from '@league/teams';
import { getListedAlerts } from './support/alertList';
import { buildInjury } from './support/builders';
import { startScenario, type ScenarioOptions } from './support/scenario';
import { parseTime } from './support/times';

const QUIET_END = parseTime('Wed 07:00');
const TEAM_IDS = TEAMS.map(({ id }) => id);

async function holdResults(count: number, options: ScenarioOptions = {}) {
  const prefs = { quietOn: true, ...options.prefs };
  const scenario = await startScenario({ ...options, games: [], favourites: TEAM_IDS, prefs });
  for (const id of times(count)) {
    const teams = { awayTeamId: TEAM_IDS[2 * id], homeTeamId: TEAM_IDS[2 * id + 1] };
    await scenario.endGameAt(parseTime('Tue 23:30'), { id, ...teams });
  }
  return scenario;
}

describe('four results held until 07:00', () => {
  const SUMMARY = {
    title: '4 results overnight',
    body: 'Hawks at Celtics · Nets at Hornets · 2 more',
    link: '/alerts',
  };

  test('are delivered as one notification', async () => {
    const { app, gateway, advanceClockTo } = await holdResults(4);
    await app.quit();
    await advanceClockTo(parseTime('Wed 09:00'));
    await app.launch();
    expect(gateway.delivered).toMatchObject([{ ...SUMMARY, at: QUIET_END, sound: true }]);
  });

  test.each(['granted', 'denied'] as const)(
    'are shown as one banner with permission %s',
    async (permission) => {
      const { app, advanceClockTo } = await holdResults(4, { permission });
      await advanceClockTo(QUIET_END);
      expect(app.banners.queue).toEqual([SUMMARY]);
    },
  );

  test('are each listed as arrived', async () => {
    const { advanceClockTo } = await holdResults(4);
    await advanceClockTo(QUIET_END);
    expect(getListedAlerts()).toMatchObject(
      times(4, (id) => ({ id: `end:${id}`, hasArrived: true })),
    );
  });
});

test('a summary that shrinks to two alerts becomes two notifications', async () => {
  const { app, league, gateway } = await holdResults(3);
  expect(gateway.pending).toHaveLength(1);
  await app.runAction(() => league.removeGame(0));
  expect(gateway.pending).toMatchObject([{ id: 'end:1' }, { id: 'end:2' }]);
});

test('a summary of several kinds counts each kind', async () => {
  const { gateway, publishUpdates } = await holdResults(2);
  await publishUpdates([buildInjury()]);
  expect(gateway.pending).toMatchObject([
    { title: '3 alerts overnight', body: '2 results · 1 injury update' },
  ]);
});

test('a summary does not say "overnight" after quiet hours that end before the night does', async () => {
  const { gateway } = await holdResults(3, { prefs: { quietEnd: '23:45' } });
  expect(gateway.pending).toMatchObject([{ title: '3 results during quiet hours' }]);
});

test('one injury report of six players is one notification', async () => {
  const { gateway, advanceClockTo, publishUpdates } = await startScenario({ games: [] });
  await advanceClockTo(parseTime('Tue 18:30'));
  await publishUpdates(times(6, (index) => buildInjury({ id: `injury-${index}` })));
  expect(gateway.delivered).toMatchObject([{ title: '6 injury updates', link: '/alerts' }]);
});
