import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import range from 'lodash/range';
import { gameFiles } from '@dev/league/files/json';
import { BOS } from '@test/fixtures/model';
import { waitUntil } from '@test/support/waitUntil';
import { GZIP, rawReply } from '@test/support/wire';
import { aServer } from './harness';
import { boxFile, GAME, GAME_ID, idOf, OTHER_GAME, TONIGHT } from './night';

const SCORES = `/games?date=${TONIGHT}`;

function requestScores(url: string, acceptEncoding: string) {
  return rawReply(url, SCORES, { headers: { 'accept-encoding': acceptEncoding } });
}

it.each([
  ['gzip, deflate, br', 'br', brotliDecompressSync],
  ['gzip', 'gzip', gunzipSync],
  ['br;q=0.0, GZIP;q=0.05', 'gzip', gunzipSync],
])('answers Accept-Encoding "%s" with %s', async (acceptEncoding, expectedEncoding, decompress) => {
  const { url } = await aServer([boxFile(GAME)]);
  const uncompressed = await rawReply(url, SCORES);

  const { headers, body } = await requestScores(url, acceptEncoding);

  expect(headers).toMatchObject({ 'content-encoding': expectedEncoding, vary: 'accept-encoding' });
  expect(decompress(body)).toEqual(uncompressed.body);
});

it.each(['identity', 'zstd', 'gzip;q=0, identity'])(
  'answers Accept-Encoding "%s" uncompressed',
  async (acceptEncoding) => {
    const { url } = await aServer([boxFile(GAME)]);

    const { body } = await requestScores(url, acceptEncoding);

    expect(JSON.parse(body.toString())).toMatchObject({ games: [{ id: GAME_ID }] });
  },
);

it('sends no field beyond the data model', async () => {
  const server = await aServer(gameFiles(GAME));
  const { body } = await rawReply(server.url, `/games/${GAME_ID}`);
  expect(JSON.parse(body.toString())).toEqual(await server.game(GAME_ID));
});

it('answers 304, with the time, until the content changes', async () => {
  const server = await aServer([boxFile(GAME, 50)]);
  const { etag } = (await rawReply(server.url, SCORES)).headers;
  const revalidate = () => rawReply(server.url, SCORES, { headers: { 'if-none-match': etag } });

  expect(await revalidate()).toMatchObject({
    status: 304,
    headers: { etag, date: expect.any(String), 'access-control-expose-headers': 'Date' },
  });
  await server.load(boxFile(GAME, 60));
  await waitUntil(async () => expect((await revalidate()).status).toBe(200));
});

it('lets any origin read each route and its date, lets only a CDN reuse it, and sets no cookie', async () => {
  const { url } = await aServer([boxFile(GAME)]);
  const paths = [
    SCORES,
    `/games/${GAME_ID}`,
    `/teams/${BOS}`,
    '/standings',
    '/updates',
    '/players',
  ];
  for (const path of paths) {
    const { headers } = await rawReply(url, path, { headers: { origin: 'http://localhost:8081' } });
    expect(headers).toMatchObject({
      'content-type': 'application/json; charset=utf-8',
      'access-control-allow-origin': '*',
      'access-control-expose-headers': 'Date',
      'cache-control': 'public, max-age=0, s-maxage=1, must-revalidate',
    });
    expect(headers).not.toHaveProperty('set-cookie');
  }
});

it('lets no CDN answer "nothing new" or "no stats yet" unasked', async () => {
  const server = await aServer([boxFile(GAME)]);
  const { revision } = (await server.game(GAME_ID)).game;
  for (const path of [`/games/${GAME_ID}?since=${revision}`, `/games/${idOf(OTHER_GAME)}`]) {
    expect((await rawReply(server.url, path)).headers['cache-control']).toBe('public, no-cache');
  }
});

it('reads a game as often for a crowd holding many revisions as for one fan', async () => {
  const { url, proxy } = await aServer([...gameFiles(GAME), ...gameFiles(OTHER_GAME)]);
  const atStart = proxy.reads();
  await rawReply(url, `/games/${idOf(OTHER_GAME)}`);
  const forOne = proxy.reads() - atStart;

  const crowd = () =>
    Promise.all(range(60).map((fan) => rawReply(url, `/games/${GAME_ID}?since=${fan % 6}`, GZIP)));
  await crowd();
  await crowd();
  expect(forOne).toBeGreaterThan(0);
  expect(proxy.reads() - atStart).toBe(2 * forOne);
});

it('reads nothing more for another spelling of a path, or for its headers alone', async () => {
  const { url, proxy } = await aServer([boxFile(GAME)]);
  const { body, headers } = await rawReply(url, `${SCORES}&days=2`);
  const reads = proxy.reads();

  expect((await rawReply(url, `/games?days=02&date=${TONIGHT}&fresh=1`)).body).toEqual(body);
  expect(await rawReply(url, `${SCORES}&days=2`, { method: 'HEAD' })).toMatchObject({
    status: 200,
    headers: { etag: headers.etag },
  });
  expect(proxy.reads()).toBe(reads);
});
