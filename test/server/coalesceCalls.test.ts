import { coalesceCalls } from '@server/http/coalesceCalls';
import { waitUntil } from '@test/support/waitUntil';

it('answers all calls made during a run with one later run', async () => {
  const runs = [];
  const call = coalesceCalls(() => new Promise((resolve) => runs.push({ resolve })), 0);
  const first = call();
  await waitUntil(() => expect(runs).toHaveLength(1));
  const later = [call(), call()];

  runs[0].resolve('first');
  await waitUntil(() => expect(runs).toHaveLength(2));
  runs[1].resolve('second');

  expect(await Promise.all([first, ...later])).toEqual(['first', 'second', 'second']);
});

it('runs again after a failure', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('failed')).mockResolvedValue('recovered');
  const call = coalesceCalls(task, 0);

  await expect(call()).rejects.toThrow('failed');
  expect(await call()).toBe('recovered');
});
