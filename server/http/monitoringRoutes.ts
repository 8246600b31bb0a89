import type { FastifyInstance } from 'fastify';
import type { ChangeFeed } from '../db/read/changeFeed';
import { NOT_RECEIVING_MESSAGE, type ChangeListener } from '../db/read/listen';
import type { Snapshot, SnapshotReader } from '../db/read/snapshot';
import { readVersion, type Version } from '../db/read/version';
import { findProblems } from '../status/findProblems';
import { coalesceCalls } from './coalesceCalls';
import { sendErrorResponse } from './errors';
import { UNCACHED } from './packedReply';

const HEALTH_PAUSE_MS = 20;
const STATUS_PAUSE_MS = 250;

interface Status extends Version {
  problems: { code: string; message: string }[];
}

const DATABASE_UNAVAILABLE = {
  code: 'database-unavailable',
  message: "The server cannot read the database. The server's log has the cause.",
};
const NOTIFICATIONS_MISSING = { code: 'notifications-missing', message: NOT_RECEIVING_MESSAGE };

async function readStatus(snapshot: Snapshot): Promise<Status> {
  return { ...(await readVersion(snapshot)), problems: await findProblems(snapshot, Date.now()) };
}

export function addHealthRoute(
  app: FastifyInstance,
  readSnapshot: SnapshotReader,
  listener: ChangeListener,
): void {
  const getVersion = coalesceCalls(() => readSnapshot(readVersion), HEALTH_PAUSE_MS);

  app.get('/health', async (_request, reply) => {
    if (!listener.isReceiving()) return sendErrorResponse(reply, 503, NOT_RECEIVING_MESSAGE);
    return reply.headers(UNCACHED).send(await getVersion());
  });
}

export function addStatusRoute(
  app: FastifyInstance,
  readSnapshot: SnapshotReader,
  listener: ChangeListener,
  feed: ChangeFeed,
): void {
  const getStatus = coalesceCalls(() => readSnapshot(readStatus), STATUS_PAUSE_MS);
  const getOutageStatus = (): Status => ({
    ...feed.getVersion(),
    problems: [DATABASE_UNAVAILABLE],
  });

  app.get('/status', async (_request, reply) => {
    const status = await getStatus().catch(getOutageStatus);
    const problems = [
      ...status.problems,
      ...(listener.isReceiving() ? [] : [NOTIFICATIONS_MISSING]),
    ];
    reply.code(problems.length > 0 ? 503 : 200).headers(UNCACHED);
    return { ...status, problems };
  });
}
