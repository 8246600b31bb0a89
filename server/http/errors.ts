import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ReadFailed } from '../db/read/snapshot';
import { UNCACHED } from './packedReply';

export function refuse(reply: FastifyReply, status: number, message: string): void {
  reply.code(status).headers(UNCACHED).send({ message });
}

/** Nothing here logs the request: its address and headers are the fan's own. */
export function sendError(
  error: FastifyError,
  _request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { validation, statusCode = 500, message } = error;
  if (error instanceof ReadFailed) {
    return refuse(reply, 503, 'The database is not available. Try again shortly.');
  }
  if (validation) {
    const faults = validation.map((fault) => `${fault.instancePath.slice(1)} ${fault.message}`);
    return refuse(reply, 400, `${faults.join('; ')}.`);
  }
  if (statusCode < 500) return refuse(reply, statusCode, message);

  console.error(error);
  refuse(reply, 500, 'The server failed to answer.');
}
