import range from 'lodash/range';
import { addDays } from '@league/calendar';
import { teamById } from '@league/teams';
import { readLeaders } from '@server/db/read/leaders';
import { readPlayer } from '@server/db/read/player';
import { inSnapshot } from '@server/db/read/snapshot';
import { readTeam } from '@server/db/read/teams';
import { removeGame } from '@server/repair/remove';
import { aBoxScore, aRosterFile, aScoreboard, type BoxRow } from '@test/fixtures/leagueFiles';
import { aFinalGame, aLiveGame, aPlayer, BOS, GAME_ID, NYK } from '@test/fixtures/model';
import { buildResults } from '@test/fixtures/playerGames';
import { setNow, setUpLeague } from '@test/importer/harness';
import { waitUntil } from '@test/support/waitUntil';
import { aServer, connectStreamClient } from './harness';

const buildFinal = (id: number, date: string) =>
  aFinalGame({ id, date, tipTime: `${date}T23:00:00.000Z` });
const buildBoxScore = (id: number, date: string, ...rows: BoxRow[]) =>
  aBoxScore(buildFinal(id, date), rows);
const buildBoxScores = (firstId: number, firstDate: string, count: number) =>
  range(count).map((index) => buildBoxScore(firstId + index, addDays(firstDate, index), {}));

const EARLIER_GAME_ID = GAME_ID + 1;
const EARLIER_FINAL = buildBoxScore(EARLIER_GAME_ID, '2027-01-10', {
  pts: 20,
  min: '30:00',
  pf: 2,
});
const FINAL = aBoxScore(aFinalGame(), [{ pts: 31, reb: 10, min: '35:30', pf: 3, oreb: 4 }]);
const LIVE = aBoxScore(aLiveGame(), [{ pts: 12 }]);
const ROSTER = aRosterFile(['BOS', 101, 'Marlon', 'Quill', '7', 'G', 11, 14, 9]);

describe('the readers', () => {
  const league = setUpLeague();
  const getPlayer = async (id = 101) =>
    (await inSnapshot(league.db(), (snapshot) => readPlayer(snapshot, id))).reply!;
  const getLeaders = () => inSnapshot(league.db(), readLeaders);
  const getTeam = (id = BOS) =>
    inSnapshot(league.db(), (snapshot) => readTeam(snapshot, teamById(id)!));
  const getLogIds = async () => (await getPlayer()).games.map(({ gameId }) => gameId);

  beforeEach(() => setNow('2027-07-01T00:00:00Z'));

  describe('readPlayer', () => {
    it('has a rostered player with no games', async () => {
      await league.put(ROSTER);
      expect(await getPlayer()).toMatchObject({
        player: { ...aPlayer(), onRoster: true },
        seasons: [],
        games: [],
      });
    });

    it('averages his lines', async () => {
      await league.put(EARLIER_FINAL, FINAL);
      expect((await getPlayer()).seasons).toMatchObject([
        {
          season: '2026-27',
          gameType: 'Regular',
          gamesPlayed: 2,
          perGame: { min: 32.75, pts: 25.5, reb: 5, pf: 2.5 },
        },
      ]);
    });

    it('omits a stat that one of his lines lacks', async () => {
      await league.put(EARLIER_FINAL, FINAL);
      expect((await getPlayer()).seasons[0].perGame).not.toHaveProperty('oreb');
    });

    it.each([
      ['a game in play', [LIVE]],
      ['a Final whose box score is unfinished', [LIVE, aScoreboard(aFinalGame())]],
      ['a game that he sat out', [aBoxScore(aFinalGame(), [{ played: false }])]],
    ])('does not count %s', async (_, files) => {
      await league.put(...files, EARLIER_FINAL);
      expect(await getPlayer()).toMatchObject({
        seasons: [{ gamesPlayed: 1, perGame: { pts: 20 } }],
        games: [{ gameId: EARLIER_GAME_ID }],
      });
    });

    it('gives a log entry its game and badges', async () => {
      await league.put(FINAL);
      expect((await getPlayer()).games).toMatchObject([
        { pts: 31, game: { id: GAME_ID, awayScore: 102 }, badges: [{ kind: 'DoubleDouble' }] },
      ]);
    });

    describe('with games of every type', () => {
      beforeEach(() =>
        league.put(
          buildBoxScore(29900001, '1999-11-02', { pts: 1 }),
          buildBoxScore(12600001, '2026-10-05', { pts: 2 }),
          buildBoxScore(22600001, '2026-10-22', { pts: 3 }),
          buildBoxScore(62600001, '2026-12-16', { pts: 4 }),
          buildBoxScore(52600101, '2027-04-14', { pts: 5 }),
          buildBoxScore(42600101, '2027-04-20', { pts: 6 }),
        ),
      );

      it('averages only the playoffs and regular seasons, newest first', async () => {
        expect((await getPlayer()).seasons).toMatchObject([
          { season: '2026-27', gameType: 'Playoffs', perGame: { pts: 6 } },
          { season: '2026-27', gameType: 'Regular', perGame: { pts: 3 } },
          { season: '1999-00', gameType: 'Regular', perGame: { pts: 1 } },
        ]);
      });

      it('logs all of them by date', async () => {
        expect((await getPlayer()).games.map(({ pts }) => pts)).toEqual([6, 5, 4, 3, 2, 1]);
      });
    });

    it('fills the log to ten games from the season before', async () => {
      await league.put(...buildBoxScores(22500001, '2025-11-01', 10), FINAL);
      expect(await getLogIds()).toEqual([GAME_ID, ...range(22500010, 22500001)]);
    });

    it('logs only the latest season once it has ten games', async () => {
      await league.put(...buildBoxScores(22500001, '2025-11-01', 1));
      await league.put(...buildBoxScores(22600001, '2026-11-01', 11));
      expect(await getLogIds()).toEqual(range(22600011, 22600000));
    });
  });

  describe('readLeaders', () => {
    it('names no season before a regular-season Final', async () => {
      await league.put(LIVE);
      const { season, leaders } = await getLeaders();
      expect(season).toBeUndefined();
      expect(leaders).toEqual({ pts: [], reb: [], ast: [], stl: [], blk: [], tpm: [] });
    });

    it('lists a traded player under the team of his last game', async () => {
      await league.put(aBoxScore(aFinalGame(), [{ teamId: NYK, pts: 31 }]), EARLIER_FINAL);
      expect((await getLeaders()).leaders.pts).toEqual([
        { playerId: 101, playerName: 'Marlon Quill', teamId: NYK, gamesPlayed: 2, value: 25.5 },
      ]);
    });

    it("counts a result with no box score among a team's games", async () => {
      await league.put(EARLIER_FINAL, buildResults(aFinalGame()));
      expect((await getLeaders()).leaders.pts).toEqual([]);
    });

    it('covers only the regular season of the standings', async () => {
      await league.put(
        buildBoxScore(22500001, '2025-11-01', { pts: 50 }),
        FINAL,
        buildBoxScore(42600101, '2027-04-20', { pts: 60 }),
      );
      expect(await getLeaders()).toMatchObject({
        season: '2026-27',
        leaders: { pts: [{ value: 31 }] },
      });
    });
  });

  describe('readTeam', () => {
    it("averages a rostered player's games for all his teams", async () => {
      await league.put(EARLIER_FINAL, aBoxScore(aFinalGame(), [{ teamId: NYK, pts: 31, ast: 3 }]));
      expect((await getTeam(NYK)).averages).toEqual({
        season: '2026-27',
        players: [{ playerId: 101, gamesPlayed: 2, perGame: { pts: 25.5, reb: 0, ast: 1.5 } }],
      });
    });

    it("drops last season's averages at the first result of the next", async () => {
      await league.put(buildBoxScore(22500001, '2025-11-01', {}));
      expect((await getTeam()).averages.season).toBe('2025-26');
      await league.put(buildResults(aFinalGame()));
      expect((await getTeam()).averages).toBeUndefined();
    });
  });

  describe('a change', () => {
    const OVERTIME = aLiveGame({ period: 5, awayScore: 110, homeScore: 108 });
    const getTopicTime = async () => (await league.topics()).averages;
    const importing = (file: string) => () => league.put(file);

    describe.each([
      ['a box score becomes final', LIVE, importing(FINAL), 25.5],
      ['a Final is live again', FINAL, importing(aScoreboard(OVERTIME)), 20],
      ['a line is corrected', FINAL, importing(aBoxScore(aFinalGame(), [{ pts: 30 }])), 25],
      ['a line is withdrawn', FINAL, importing(aBoxScore(aFinalGame(), [{ playerId: 102 }])), 20],
      ['a game is removed', FINAL, () => removeGame(league.db(), GAME_ID), 20],
    ])('in which %s', (_, file, applyChange, expectedPoints) => {
      beforeEach(() => league.put(EARLIER_FINAL, file));

      it('updates the averages', async () => {
        await applyChange();
        expect((await getPlayer()).seasons[0].perGame.pts).toBe(expectedPoints);
      });

      it('raises the topic', async () => {
        const previousTime = await getTopicTime();
        await applyChange();
        expect(await getTopicTime()).not.toBe(previousTime);
      });
    });

    it.each([
      ['marks a career high', ROSTER],
      ['moves a game', buildResults(aFinalGame({ date: '2027-01-08' }))],
    ])('that %s raises the topic', async (_, file) => {
      await league.put(FINAL);
      const previousTime = await getTopicTime();
      await league.put(file);
      expect(await getTopicTime()).not.toBe(previousTime);
    });

    it("that moves a game updates a leader's team", async () => {
      await league.put(EARLIER_FINAL, aBoxScore(aFinalGame(), [{ teamId: NYK }]));
      await league.put(buildResults(aFinalGame({ date: '2027-01-08' })));
      expect((await getLeaders()).leaders.pts).toMatchObject([{ teamId: BOS }]);
    });

    it('to a game in play does not raise the topic', async () => {
      await league.put(ROSTER, EARLIER_FINAL);
      const expected = await getTopicTime();
      await league.put(LIVE, aBoxScore(aLiveGame({ awayScore: 90 }), [{ pts: 41 }]));
      expect(await getTopicTime()).toBe(expected);
    });
  });
});

describe('the routes', () => {
  it('answer 404 with the generation until a player is known', async () => {
    const server = await aServer();
    expect(await server.getJson('/players/101')).toMatchObject({
      status: 404,
      body: { generation: (await server.leaders()).generation },
    });
    await server.load({ name: 'roster', text: ROSTER });
    await waitUntil(async () => expect(await server.statusOf('/players/101')).toBe(200));
  });

  it('serve new averages as of the time that the stream announces', async () => {
    const server = await aServer([{ name: 'earlier', text: EARLIER_FINAL }]);
    const fetchReplies = () =>
      Promise.all([server.player(101), server.leaders(), server.team(BOS)]);
    const { messages } = await connectStreamClient(server.url);
    await fetchReplies();

    await server.load({ name: 'final', text: FINAL });
    await waitUntil(() => expect(messages).toHaveLength(1));
    const updatedAt = messages[0].topics.averages;
    expect(await fetchReplies()).toMatchObject([
      { updatedAt, seasons: [{ perGame: { pts: 25.5 } }] },
      { updatedAt, leaders: { pts: [{ value: 25.5 }] } },
      { updatedAt, averages: { players: [{ perGame: { pts: 25.5 } }] } },
    ]);
  });
});
