import { pino, stdTimeFunctions, type LevelWithSilent, type Logger } from 'pino';

/** Writes one JSON object a line to standard output. Never pass it a request or an address. */
export function createLogger(level: LevelWithSilent = 'info'): Logger {
  return pino({
    level,
    base: null,
    timestamp: stdTimeFunctions.isoTime,
    formatters: { level: (label) => ({ level: label }) },
  });
}
