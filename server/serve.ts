import { startServer } from './http/startServer';
import { createLogger } from './logger';
import { readSettings } from './settings';

const logger = createLogger();

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const server = await startServer(process.env.DATABASE_URL ?? '', settings, logger);
  const stopRequested = new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  logger.info(`Rimlight is serving at ${server.url}`);
  await stopRequested;
  await server.close();
}

serve().catch(({ message, syscall }: NodeJS.ErrnoException) => {
  const cannotListen = syscall === 'listen' || syscall === 'getaddrinfo';
  logger.fatal(cannotListen ? `Cannot listen (${message}): set HOST or PORT.` : message);
  process.exitCode = 1;
});
