import { clearLeagueData } from '@/store/query/eviction';
import { LAL } from '@test/fixtures/model';
import { buildInjury } from './support/builders';
import { startScenario } from './support/scenario';
import { parseTime } from './support/times';

async function startScenarioAt(timestamp: number) {
  const scenario = await startScenario({ prefs: { quietOn: true }, games: [] });
  await scenario.advanceClockTo(timestamp);
  return scenario;
}

describe('outside quiet hours', () => {
  const now = parseTime('Tue 18:30');

  test("an injury to a favourite's player alerts, with a link to the update", async () => {
    const { gateway, publishUpdates } = await startScenarioAt(now);
    await publishUpdates([buildInjury()]);
    expect(gateway.delivered).toMatchObject([
      {
        title: 'Marlon Quill is out',
        body: 'Celtics · Left Ankle; Sprain',
        link: '/update/injury-1?player=Marlon%20Quill',
      },
    ]);
  });

  test('an injury that is published twice alerts once', async () => {
    const { publishUpdates, getDelivered } = await startScenarioAt(now);
    await publishUpdates([buildInjury()]);
    await publishUpdates([buildInjury()]);
    expect(getDelivered()).toHaveLength(1);
  });

  test.each([
    ["an unfollowed team's injury", { teamId: LAL }],
    ['a trade', { type: 'Trade' }],
  ] as const)('%s does not alert', async (_name, fields) => {
    const { publishUpdates, getDelivered } = await startScenarioAt(now);
    await publishUpdates([buildInjury(fields)]);
    expect(getDelivered()).toEqual([]);
  });
});

describe('an injury alert held in quiet hours', () => {
  async function holdInjury() {
    const scenario = await startScenarioAt(parseTime('Tue 23:00'));
    await scenario.publishUpdates([buildInjury({ headline: 'Marlon Quill is doubtful' })]);
    return scenario;
  }

  test("is replaced by the player's newer injury", async () => {
    const { gateway, publishUpdates, advanceClockTo } = await holdInjury();
    await advanceClockTo(parseTime('Wed 01:00'));
    await publishUpdates([buildInjury({ id: 'injury-2', headline: 'Marlon Quill is out' })]);
    await advanceClockTo(parseTime('Wed 09:00'));
    expect(gateway.delivered).toMatchObject([
      { title: 'Marlon Quill is out', at: parseTime('Wed 07:00') },
    ]);
  });

  test('stays pending when the cache is cleared', async () => {
    const { app, getPending } = await holdInjury();
    await app.runAction(clearLeagueData);
    expect(getPending()).toHaveLength(1);
  });

  test('is cancelled when the injury is cleared', async () => {
    const { publishUpdates, getPending } = await holdInjury();
    await publishUpdates([]);
    expect(getPending()).toEqual([]);
  });
});
