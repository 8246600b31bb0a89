import range from 'lodash/range';
import { injuryReportFile, type InjuryRow } from '@dev/league/files/csv';
import { addDays, HOUR } from '@league/calendar';
import { gameIdOf } from '@league/gameId';
import { isNewer, type StandingsReply } from '@league/replies';
import { teamById } from '@league/teams';
import { aSchedule } from '@test/fixtures/leagueFiles';
import { aGame, BOS, NYK } from '@test/fixtures/model';
import { waitUntil } from '@test/support/waitUntil';
import { aServer } from './harness';
import { boxFile, depthRows, GAME, newsRows, resultRows, rosterRows } from './night';

describe('GET /standings', () => {
  const records = ({ standings }: StandingsReply) =>
    standings
      .filter(({ wins, losses }) => wins + losses > 0)
      .map((row) => `${teamById(row.teamId)?.abbreviation} ${row.last10} ${row.streak}`);

  it('is empty until a regular-season game is final', async () => {
    const preseason = resultRows('0012600001,2026-10-05,BOS,NYK,100,90');
    const server = await aServer([preseason, boxFile(GAME, 400)]);
    expect((await server.standings()).standings).toEqual([]);

    await server.load(boxFile(GAME));
    await waitUntil(async () => expect((await server.standings()).standings).toHaveLength(30));
  });

  it("counts the latest season's regular games, in order of date", async () => {
    const server = await aServer([
      resultRows(
        '0029900001,1999-11-02,LAL,DEN,100,90',
        '0022300001,2023-11-02,LAL,DEN,100,90',
        '0022400001,2024-11-12,BOS,NYK,90,100',
        '0022400061,2024-10-22,BOS,NYK,100,90',
        '0022400062,2024-10-24,BOS,NYK,100,90',
        '0062400001,2024-12-17,BOS,NYK,100,90',
        '0052400101,2025-04-15,BOS,NYK,100,90',
        '0042400101,2025-04-20,BOS,NYK,100,90',
        '0012500001,2025-10-05,BOS,NYK,100,90',
      ),
    ]);
    expect(records(await server.standings())).toEqual(['BOS 2-1 L1', 'NYK 1-2 W1']);
  });

  it('names its season', async () => {
    const server = await aServer([resultRows('0022400001,2024-11-12,BOS,NYK,90,100')]);
    expect((await server.standings()).season).toBe('2024-25');
  });

  it('names no season while it is empty', async () => {
    const server = await aServer();
    expect(await server.standings()).not.toHaveProperty('season');
  });
});

describe('GET /teams/:id and /players', () => {
  const QUILL = '101,Marlon,Quill,7,G,';
  const ABARA = '102,Tobi,Abara,00,G,';
  const rosters = rosterRows(`BOS,${QUILL}`, `BOS,${ABARA}`, 'NYK,103,Ivo,Marsh,5,C,');
  const depth = depthRows('BOS,PG,1,101', 'BOS,PG,2,102');

  it('give a team with its own roster, depth chart and games', async () => {
    const results = resultRows(
      '0022400001,2024-11-12,BOS,NYK,90,100',
      '0022400002,2024-11-10,LAL,BOS,90,100',
      '0022400003,2024-11-11,LAL,NYK,90,100',
    );
    const server = await aServer([rosters, depth, results]);
    expect(await server.team(BOS)).toMatchObject({
      team: teamById(BOS),
      roster: [{ lastName: 'Abara', jersey: '00', position: 'G' }, { lastName: 'Quill' }],
      depthChart: [
        { teamId: BOS, position: 'PG', order: 1, playerId: 101 },
        { teamId: BOS, position: 'PG', order: 2, playerId: 102 },
      ],
      games: [{ id: 22400002 }, { id: 22400001 }],
    });
    expect(await server.statusOf('/teams/1')).toBe(404);
  });

  it('follow a trade and a release', async () => {
    const server = await aServer([rosters, depth]);
    expect((await server.players()).players).toHaveLength(3);
    expect((await server.team(BOS)).depthChart).toHaveLength(2);

    await server.load(rosterRows(`NYK,${QUILL}`, `BOS,${ABARA}`));
    await waitUntil(async () =>
      expect((await server.players()).players).toMatchObject([
        { id: 102, teamId: BOS },
        { id: 101, teamId: NYK },
      ]),
    );
    expect(await server.team(BOS)).toMatchObject({
      roster: [{ id: 102 }],
      depthChart: [{ playerId: 102 }],
    });
  });

  describe('with ten seasons of 100 games stored', () => {
    const listIds = (season: number) =>
      range(1, 101).map((serial) => gameIdOf('Regular', season, serial));
    const results = resultRows(
      ...range(2015, 2025).flatMap((season) =>
        listIds(season).map(
          (id, index) => `${id},${addDays(`${season}-10-22`, index)},BOS,NYK,9,8`,
        ),
      ),
    );

    it("give the whole of a team's latest season only", async () => {
      const { games } = await (await aServer([results])).team(BOS);
      expect(games.map(({ id }) => id)).toEqual(listIds(2024));
    });

    it('also give the whole previous season while the latest has no result', async () => {
      const openerId = gameIdOf('Regular', 2025, 1);
      const opener = aGame({ id: openerId, date: '2025-10-22', tipTime: '2025-10-22T23:30:00Z' });
      const server = await aServer([results, { name: 'schedule.json', text: aSchedule(opener) }]);
      const { games } = await server.team(BOS);
      expect(games.map(({ id }) => id)).toEqual([...listIds(2024), openerId]);
    });
  });
});

describe('GET /updates', () => {
  const START = Date.parse('2025-01-05T20:00:00Z');
  const injury = (lastName: string, severity = 'Out') =>
    ({ team: 'BOS', firstName: 'Al', lastName, severity, ailment: 'Knee' }) as InjuryRow;

  it('gives the latest 500 news items and every current injury, newest first', async () => {
    const news = range(1, 503).map(
      (n) => `Lineup,NYK,,Story ${n},Text,${new Date(START + (n + 48) * HOUR).toISOString()}`,
    );
    const server = await aServer([injuryReportFile(START, [injury('Quill')]), newsRows(...news)]);

    expect((await server.updates()).updates).toMatchObject([
      ...range(502, 2).map((n) => ({ type: 'Lineup', teamId: NYK, headline: `Story ${n}` })),
      { type: 'Injury', teamId: BOS, playerName: 'Al Quill', severity: 'Out' },
    ]);
  });

  it("gives a trade's other teams", async () => {
    const server = await aServer([newsRows('Trade,BOS,,Picks go to the Knicks,,2025-01-05')]);
    expect((await server.updates()).updates).toMatchObject([{ teamId: BOS, otherTeamIds: [NYK] }]);
  });

  it('counts a cleared injury as a change', async () => {
    const server = await aServer([injuryReportFile(START, [injury('Quill')])]);
    const before = await server.updates();

    await server.load(injuryReportFile(START + HOUR, [injury('Quill', 'Available')]));
    await waitUntil(async () => expect((await server.updates()).updates).toEqual([]));
    expect(isNewer(await server.updates(), before)).toBe(true);
  });
});
