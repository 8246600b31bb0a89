import pick from 'lodash/pick';
import {
  pino,
  stdSerializers,
  stdTimeFunctions,
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
} from 'pino';

/** Drops an error's other properties: an HTTP parse error's `rawPacket` is the whole request. */
function serializeError(error: Error): object {
  return pick(stdSerializers.err(error), 'type', 'code', 'message', 'stack');
}

/** Writes one JSON object a line, by default to stdout. Never pass it a request or an address. */
export function createLogger(
  level: LevelWithSilent = 'info',
  destination?: DestinationStream,
): Logger {
  return pino(
    {
      level,
      base: null,
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: serializeError },
    },
    destination,
  );
}
