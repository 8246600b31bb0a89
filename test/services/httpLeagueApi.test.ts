import { once } from 'node:events';
import { createServer } from 'node:http';
import { httpLeagueApi } from '@/services/httpLeagueApi';
import { BOS } from '@test/fixtures/model';
import { listen } from '@test/support/listen';

let closeServer;

afterEach(() => closeServer());

/** With no `status`, the server never responds. */
async function startServer(status?: number, body?: object) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(request);
    if (status) response.writeHead(status).end(JSON.stringify(body));
  });
  const { url, close } = await listen(server);
  closeServer = close;
  return { api: httpLeagueApi(url), requests, server };
}

test("polls put their parameters in the order of the server's fast path", async () => {
  const { api, requests } = await startServer(204);
  await api.getGames('2027-01-12', 1, { digest: 'abc' });
  await api.getGame(7, 123, { generation: 'g1' });
  expect(requests.map(({ url }) => url)).toEqual([
    '/games?date=2027-01-12&days=1&digest=abc',
    '/games/7?since=123&generation=g1',
  ]);
});

test('a request has no Accept header', async () => {
  const { api, requests } = await startServer(204);
  await api.getGame(7, 123, { generation: 'g1' });
  expect(requests[0].headers).not.toHaveProperty('accept');
});

test('a 204 to a request with no digest is a failure', async () => {
  const { api } = await startServer(204);
  await expect(api.getGames('2027-01-12', 1)).rejects.toThrow('204');
});

test("the server's 404 means that a game has no stats", async () => {
  const { api } = await startServer(404, { generation: 'g1' });
  expect(await api.getGame(7)).toMatchObject({ body: null, generation: 'g1' });
});

test.each([
  ['a game', (api) => api.getGame(7)],
  ['a team', (api) => api.getTeam(BOS)],
  ['the standings', (api) => api.getStandings()],
])("a proxy's 404 for %s is a failure", async (_, request) => {
  const { api } = await startServer(404, { message: 'Not Found' });
  await expect(request(api)).rejects.toThrow();
});

test('aborting the signal closes the connection', async () => {
  const { api, server } = await startServer();
  const controller = new AbortController();
  const reply = api.getStandings({ signal: controller.signal });
  const [, response] = await once(server, 'request');
  controller.abort();
  await Promise.all([expect(reply).rejects.toThrow('canceled'), once(response, 'close')]);
});
