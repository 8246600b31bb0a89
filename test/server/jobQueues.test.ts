import { READ_TIMEOUT_MS, ReadFailed } from '@server/db/read/snapshot';
import { JobQueues } from '@server/http/jobQueues';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

it('never starts a job that timed out in the queue', async () => {
  const queues = new JobQueues({ live: 1, background: 1 });
  let finishFirstJob;
  void queues.run('background', () => new Promise((resolve) => (finishFirstJob = resolve)));
  const job = jest.fn();
  const result = queues.runWithReadTimeout('background', job);

  jest.advanceTimersByTime(READ_TIMEOUT_MS);
  await expect(result).rejects.toThrow(ReadFailed);
  finishFirstJob();
  await queues.waitForBacklog('background');

  expect(job).not.toHaveBeenCalled();
});
