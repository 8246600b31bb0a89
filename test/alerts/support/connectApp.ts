import { httpLeagueApi } from '@/services/httpLeagueApi';
import type { Prefs } from '@/store/prefs';
import { clearLeagueData } from '@/store/query/eviction';
import { getEntry, isStreamLive } from '@/store/replies';
import { updatesResource } from '@/store/resources';
import type { LeagueFile } from '@dev/league/feed';
import { TEAMS } from '@league/teams';
import { afterTest, aServer } from '@test/server/harness';
import { RecordingGateway } from '@test/standIns/RecordingGateway';
import { waitUntil } from '@test/support/waitUntil';
import { HeadlessApp } from './HeadlessApp';

interface Options {
  /** Imported before the app launches. */
  files?: LeagueFile[];
  prefs?: Partial<Prefs>;
}

/** Launches an app that follows all 30 teams, against a real server and on the real clock. */
export async function connectApp({ files = [], prefs = {} }: Options = {}) {
  const server = await aServer(files);
  const gateway = new RecordingGateway();
  const app = new HeadlessApp(httpLeagueApi(server.url), gateway);
  await app.install({ favourites: TEAMS.map(({ id }) => id), saved: { prefs } });
  await app.launch();
  afterTest(() => app.quit().then(clearLeagueData));

  await app.refreshLeague();
  await waitUntil(() => expect(isStreamLive()).toBe(true));

  /** Resolves once the app has received the report and reconciled. */
  async function importInjuryReport(text: string) {
    const previousReply = getEntry(updatesResource).data;
    await server.load({ name: 'injuries.csv', text });
    await app.runAction(() =>
      waitUntil(() => expect(getEntry(updatesResource).data).not.toBe(previousReply)),
    );
  }

  return { server, gateway, app, importInjuryReport };
}
