import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Logger } from 'pino';
import { ReadFailed } from '../db/read/snapshot';
import { UNCACHED } from './packedReply';

export function sendErrorResponse(reply: FastifyReply, status: number, message: string): void {
  reply.code(status).headers(UNCACHED).send({ message });
}

type ErrorHandler = (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void;

/** Logs unexpected errors, but never their request, which identifies the client. */
export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, _request, reply) => {
    const { validation, statusCode = 500, message } = error;
    if (error instanceof ReadFailed) {
      return sendErrorResponse(reply, 503, 'The database is not available. Try again shortly.');
    }
    if (validation) {
      const issues = validation.map((issue) => `${issue.instancePath.slice(1)} ${issue.message}`);
      return sendErrorResponse(reply, 400, `${issues.join('; ')}.`);
    }
    if (statusCode < 500) return sendErrorResponse(reply, statusCode, message);

    logger.error({ err: error }, 'A route failed.');
    sendErrorResponse(reply, 500, 'The server failed to answer.');
  };
}
