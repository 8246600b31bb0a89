import noop from 'lodash/noop';
import once from 'lodash/once';
import { SECOND } from '@league/calendar';
import { openDatabase } from '@server/db/open';
import { startServer } from '@server/http/startServer';
import { createLogger } from '@server/logger';
import { readSettings } from '@server/settings';
import { controlServer } from './control/server';
import { recreateDatabase } from './database';
import { fetchWebBundle, startExpo, type Expo } from './launch/expo';
import { getExpoUsername } from './launch/expoAccount';
import { readOptions } from './launch/options';
import { choosePorts } from './launch/ports';
import { stopRequest } from './launch/stopRequest';
import { EVERY_NETWORK, formatWelcome } from './launch/welcome';
import { openingNight } from './league/openingNight';
import { Publisher } from './league/Publisher';
import { readRecordedNight } from './league/recordings';
import { REPLAY_LEAD, replayNight } from './league/replay';

// Expo is the only other process. The rest lives and ends with this one.
let expo: Expo | undefined;

function printLogLine(line: string): void {
  const { msg, err }: { msg: string; err?: { stack: string } } = JSON.parse(line);
  console.error(err ? `${msg} ${err.stack}` : msg);
}

async function run(): Promise<void> {
  const { replay, date, speed = 1 } = readOptions(process.argv.slice(2));
  const settings = readSettings({ ...process.env, HOST: process.env.HOST || EVERY_NETWORK });
  const { host } = settings;
  // Before the database is dropped, or a second start would empty the one that is running.
  const ports = await choosePorts(host, settings.port);
  const night = replay ? await readRecordedNight(replay, date) : undefined;

  const address = await recreateDatabase('rimlight_dev');
  const db = await openDatabase(address);
  console.log('Starting the league and building the app. The first build takes a minute.');
  const expoUsername = await getExpoUsername();
  expo = startExpo({ host, ports, games: night ? 'replayed' : 'simulated', expoUsername });
  process.on('exit', expo.stop);
  void expo.ended.then(() => stop('Expo has stopped: its last lines above say why.'));
  // Expo reports a failed build itself, and builds again after the next edit.
  const bundled = expo.ready.then(() => fetchWebBundle(ports.expo)).catch(noop);

  // A replay waits for the app, so that its first tip can be watched.
  if (night) await bundled;
  const league = night ? replayNight(night, Date.now(), speed) : openingNight(Date.now());
  const publisher = new Publisher(db, league);
  await publisher.publishUntil(Date.now());
  await startServer(address, settings, createLogger('warn', { write: printLogLine }));
  await controlServer(publisher).listen({ host, port: ports.control });
  void publisher.keepPublishing();

  await bundled;
  const replayed = `${night?.length} replayed games, which begin in ${REPLAY_LEAD / SECOND} seconds`;
  console.log(formatWelcome(host, ports, night ? replayed : 'simulated games', expoUsername));
}

const stop = once(async (failure?: string): Promise<void> => {
  if (failure) console.error(failure);
  expo?.stop();
  await expo?.ended;
  process.exit(failure ? 1 : 0);
});

void stopRequest().then(() => stop());
run().catch(({ message }: Error) => stop(message));
