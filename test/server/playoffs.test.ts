import { readFileSync } from 'node:fs';
import { formatSeriesScore } from '@/format/series';
import type { LeagueFile } from '@dev/league/feed';
import { SIDES } from '@league/game';
import type { PlayInGame, Series } from '@league/season/model';
import { clubOf, teamById } from '@league/teams';
import { readPlayoffs } from '@server/db/read/playoffs';
import { inSnapshot } from '@server/db/read/snapshot';
import { removeGame } from '@server/repair/remove';
import { aBoxScore, aSchedule, aScoreboard } from '@test/fixtures/leagueFiles';
import { aFinalGame, aGame, aLiveGame } from '@test/fixtures/model';
import { describeRecorded, recordedPath } from '@test/fixtures/recorded';
import { setUpLeague } from '@test/importer/harness';
import { waitUntil } from '@test/support/waitUntil';
import { aServer, connectStreamClient } from './harness';
import { resultRows } from './night';

const GAME_1 = { id: 42400101, date: '2025-04-20', tipTime: '2025-04-20T23:30:00.000Z' };
const GAME_2 = { id: 42400102, date: '2025-04-22', tipTime: '2025-04-22T23:30:00.000Z' };
const SCHEDULE = aSchedule(aGame(GAME_1), aGame(GAME_2));
const LIVE = aScoreboard(aLiveGame(GAME_1));
const FINAL = aScoreboard(aFinalGame(GAME_1));
const AWAY_WIN = resultRows('0042400101,2025-04-20,BOS,NYK,100,90');
const HOME_WIN = resultRows('0042400101,2025-04-20,BOS,NYK,100,101');

describe('readPlayoffs', () => {
  const league = setUpLeague();
  const readReply = () => inSnapshot(league.db(), readPlayoffs);

  it('names no season without a postseason game', async () => {
    await league.put(resultRows('0022400001,2024-11-12,BOS,NYK,90,100').text);
    expect((await readReply()).season).toBeUndefined();
  });

  it('covers only the latest season with a postseason game', async () => {
    const results = resultRows(
      '0049900088,2000-06-19,IND,LAL,111,116',
      '0042300101,2024-04-21,MIA,BOS,94,114',
      '0052400101,2025-04-15,ATL,ORL,95,120',
      '0022500001,2025-10-21,BOS,NYK,100,90',
    );
    await league.put(results.text);
    expect(await readReply()).toMatchObject({
      season: '2024-25',
      playIn: [{ game: { id: 52400101 } }],
      series: [],
    });
  });

  it.each([
    ['is added', LIVE, SCHEDULE],
    ['moves', SCHEDULE, aSchedule(aGame({ ...GAME_1, tipTime: '2025-04-20T19:00:00.000Z' }))],
    ['starts', SCHEDULE, LIVE],
    ['ends', LIVE, FINAL],
    ['has its result corrected', AWAY_WIN.text, HOME_WIN.text],
  ])('has a newer updatedAt after a game %s', async (_description, firstFile, secondFile) => {
    await league.put(firstFile);
    const before = await readReply();
    await league.put(secondFile);
    const after = await readReply();
    expect(Date.parse(after.updatedAt)).toBeGreaterThan(Date.parse(before.updatedAt));
  });

  it('has a newer updatedAt after the last game is removed', async () => {
    await league.put(FINAL);
    const before = await readReply();
    await removeGame(league.db(), GAME_1.id);
    const after = await readReply();
    expect(Date.parse(after.updatedAt)).toBeGreaterThan(Date.parse(before.updatedAt));
  });

  const createSecondQuarter = (clock: string) =>
    aScoreboard(aLiveGame({ ...GAME_1, period: 2, clock }));

  it.each([
    ['a basket', LIVE, aScoreboard(aLiveGame({ ...GAME_1, clock: '3:50', homeScore: 70 }))],
    ['half-time', createSecondQuarter('0:20'), createSecondQuarter('0:00')],
    ['the box score of a Final', FINAL, aBoxScore(aFinalGame(GAME_1))],
    ['a regular-season game', FINAL, aScoreboard(aFinalGame({ ...GAME_1, id: 22400001 }))],
  ])('is unchanged by %s', async (_description, firstFile, secondFile) => {
    await league.put(firstFile);
    const [expected, gamesBefore] = [await readReply(), await league.rows('games')];
    await league.put(secondFile);
    expect(await league.rows('games')).not.toEqual(gamesBefore);
    expect(await readReply()).toEqual(expected);
  });
});

describe('after a playoff result', () => {
  const startServer = () => aServer([{ name: 'schedule.json', text: SCHEDULE }]);

  it('replaces the cached reply of GET /playoffs', async () => {
    const server = await startServer();
    const getWins = async () => (await server.playoffs()).series[0].teams.map(({ wins }) => wins);
    expect(await getWins()).toEqual([0, 0]);
    await server.load(AWAY_WIN);
    await waitUntil(async () => expect(await getWins()).toEqual([0, 1]));
  });

  it('streams the topic `playoffs`', async () => {
    const server = await startServer();
    const client = await connectStreamClient(server.url);
    await server.load(AWAY_WIN);
    await waitUntil(() => expect(client.messages).toHaveLength(1));
    expect(client.messages[0].topics?.playoffs).toBe((await server.playoffs()).updatedAt);
  });

  it('streams the seriesWins of the next game', async () => {
    const server = await startServer();
    const client = await connectStreamClient(server.url);
    await server.load(AWAY_WIN);
    await waitUntil(() =>
      expect(client.getGame(GAME_2.id)?.seriesWins).toEqual({ away: 1, home: 0 }),
    );
  });
});

describeRecorded('GET /playoffs on recorded files', () => {
  const FULL_SCHEDULE = 'full-schedules/2020-21_complete.json';

  const readFile = (name: string): LeagueFile => ({
    name,
    text: readFileSync(recordedPath(name), 'utf8'),
  });

  const formatTeam = ({ teamId, seed }: PlayInGame['teams'][number]) =>
    `${seed} ${teamById(teamId)?.abbreviation}`;

  const formatPlayInGame = ({ conference, teams, winnerSeed }: PlayInGame) =>
    `${conference} ${teams.map(formatTeam).join(' v ')} for ${winnerSeed ?? 'none'}`;

  const formatSeries = ({ round, conference, teams: [first, second] }: Series) =>
    `${conference?.[0] ?? 'F'}${round}: ${formatTeam(first)} ${first.wins}-${second.wins} ${formatTeam(second)}`;

  it.each([
    {
      season: '2020-21',
      fileNames: [FULL_SCHEDULE],
      playIn: `East 7 BOS v 8 WAS for 7, East 9 IND v 10 CHA for none,
        West 7 LAL v 8 GSW for 7, West 9 MEM v 10 SAS for none,
        East 8 WAS v 9 IND for 8, West 8 GSW v 9 MEM for 8`,
      series: `E1: 1 PHI 4-1 8 WAS, E1: 2 BKN 4-1 7 BOS, E1: 3 MIL 4-0 6 MIA, E1: 4 NYK 1-4 5 ATL,
        W1: 1 UTA 4-1 8 MEM, W1: 2 PHX 4-2 7 LAL, W1: 3 DEN 4-2 6 POR, W1: 4 LAC 4-3 5 DAL,
        E2: 1 PHI 3-4 5 ATL, E2: 2 BKN 3-4 3 MIL, W2: 1 UTA 2-4 4 LAC, W2: 2 PHX 4-0 3 DEN,
        E3: 3 MIL 4-2 5 ATL, W3: 2 PHX 4-2 4 LAC, F4: 2 PHX 2-4 3 MIL`,
    },
    {
      season: '2021-22',
      fileNames: ['playoffs/2021-22.csv', 'seasons/2021-22/not_counted.csv'],
      playIn: `East 7 BKN v 8 CLE for 7, East 9 ATL v 10 CHA for none,
        West 7 MIN v 8 LAC for 7, West 9 NOP v 10 SAS for none,
        East 8 CLE v 9 ATL for 8, West 8 LAC v 9 NOP for 8`,
      series: `E1: 1 MIA 4-1 8 ATL, E1: 2 BOS 4-0 7 BKN, E1: 3 MIL 4-1 6 CHI, E1: 4 PHI 4-2 5 TOR,
        W1: 1 PHX 4-2 8 NOP, W1: 2 MEM 4-2 7 MIN, W1: 3 GSW 4-1 6 DEN, W1: 4 DAL 4-2 5 UTA,
        E2: 1 MIA 4-2 4 PHI, E2: 2 BOS 4-3 3 MIL, W2: 1 PHX 3-4 4 DAL, W2: 2 MEM 2-4 3 GSW,
        E3: 1 MIA 3-4 2 BOS, W3: 3 GSW 4-1 4 DAL, F4: 3 GSW 4-2 2 BOS`,
    },
    {
      season: '2023-24',
      fileNames: ['playoffs/2023-24.csv', 'seasons/2023-24/not_counted.csv'],
      playIn: `East 7 PHI v 8 MIA for 7, East 9 CHI v 10 ATL for none,
        West 7 NOP v 8 LAL for 7, West 9 SAC v 10 GSW for none,
        East 8 MIA v 9 CHI for 8, West 7 NOP v 9 SAC for 8`,
      series: `E1: 1 BOS 4-1 8 MIA, E1: 2 NYK 4-2 7 PHI, E1: 3 MIL 2-4 6 IND, E1: 4 CLE 4-3 5 ORL,
        W1: 1 OKC 4-0 8 NOP, W1: 2 DEN 4-1 7 LAL, W1: 3 MIN 4-0 6 PHX, W1: 4 LAC 2-4 5 DAL,
        E2: 1 BOS 4-1 4 CLE, E2: 2 NYK 3-4 6 IND, W2: 1 OKC 2-4 5 DAL, W2: 2 DEN 3-4 3 MIN,
        E3: 1 BOS 4-0 6 IND, W3: 3 MIN 1-4 5 DAL, F4: 1 BOS 4-1 5 DAL`,
    },
  ])('has the real bracket of $season', async ({ season, fileNames, playIn, series }) => {
    const server = await aServer(fileNames.map(readFile));
    const reply = await server.playoffs();
    expect(reply.season).toBe(season);
    expect(reply.playIn.map(formatPlayInGame)).toEqual(playIn.split(/,\s+/));
    expect(reply.series.map(formatSeries)).toEqual(series.split(/,\s+/));
  });

  it("has the league's seriesText after each playoff game of 2020-21", async () => {
    const file = readFile(FULL_SCHEDULE);
    const expected = JSON.parse(file.text)
      .leagueSchedule.gameDates.flatMap(({ games }) => games)
      .filter(({ gameId }) => gameId.startsWith('004'))
      .map(({ gameId, seriesText }) => [Number(gameId), seriesText]);

    const { series } = await (await aServer([file])).playoffs();
    const actual = series
      .flatMap(({ games }) => games)
      .map((game) => {
        const teams = SIDES.map((side) => ({
          name: clubOf(game, side).abbreviation,
          wins: game.seriesWins![side],
        }));
        return [game.id, formatSeriesScore(teams)];
      });
    expect(actual).toHaveLength(85);
    expect(Object.fromEntries(actual)).toEqual(Object.fromEntries(expected));
  });
});
