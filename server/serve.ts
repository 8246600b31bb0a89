import { startServer } from './http/startServer';
import { readSettings } from './settings';

async function serve(): Promise<void> {
  const server = await startServer(process.env.DATABASE_URL ?? '', readSettings(process.env));
  const stopRequested = new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  console.log(`Rimlight is serving at ${server.url}`);
  await stopRequested;
  await server.close();
}

serve().catch(({ message, syscall }: NodeJS.ErrnoException) => {
  const cannotListen = syscall === 'listen' || syscall === 'getaddrinfo';
  console.error(cannotListen ? `Cannot listen (${message}): set HOST or PORT.` : message);
  process.exitCode = 1;
});
