import { readdirSync, readFileSync } from 'node:fs';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import orderBy from 'lodash/orderBy';
import round from 'lodash/round';
import { parse } from 'papaparse';
import { rate } from '@league/boxScore';
import { MINUTE } from '@league/calendar';
import { fullName } from '@league/names';
import type { PlayerReply } from '@league/replies';
import { readLeaders } from '@server/db/read/leaders';
import { readPlayer } from '@server/db/read/player';
import { inSnapshot } from '@server/db/read/snapshot';
import { importPaths } from '@server/importer/importPaths';
import { describeRecorded, recordedPath } from '@test/fixtures/recorded';
import {
  createStoredLeague,
  withStoredLeague,
  type StoredLeague,
} from '@test/support/storedLeague';

const STATS_BY_HEADING = {
  ...{ MIN: 'min', PTS: 'pts', REB: 'reb', AST: 'ast', STL: 'stl', BLK: 'blk', TOV: 'tov' },
  ...{ FGM: 'fgm', FGA: 'fga', FG3M: 'tpm', FG3A: 'tpa', FTM: 'ftm', FTA: 'fta' },
};
const RESULTS = recordedPath('seasons', '2024-25', 'results.csv');
const PLAYER_GAMES = recordedPath('frames', 'player_games_2024-25.csv');

jest.setTimeout(2 * MINUTE);

function readOfficialRows() {
  const text = readFileSync(recordedPath('answer-keys', 'player_averages_2024-25.csv'), 'utf8');
  return parse(text, { header: true, dynamicTyping: true, skipEmptyLines: true }).data;
}

const listBoxScores = () =>
  readdirSync(recordedPath('games'))
    .filter((name) => name.startsWith('boxscore'))
    .map((name) => recordedPath('games', name));

function toOfficialRow({ player, seasons, games }: PlayerReply) {
  const [{ gamesPlayed, perGame }] = seasons;
  const badges = games.flatMap((game) => game.badges);
  const countBadges = (...kinds: string[]) =>
    badges.filter(({ kind }) => kinds.includes(kind)).length;
  // Dividing two means adds a floating-point error, which would decide exact ties.
  const getPercentage = (made: number, attempted: number) =>
    round(round(rate(made, attempted) ?? 0, 9), 3);
  return {
    PLAYER_ID: player.id,
    PLAYER_NAME: fullName(player),
    GP: gamesPlayed,
    ...mapValues(STATS_BY_HEADING, (stat) => round(perGame[stat], 1)),
    FG_PCT: getPercentage(perGame.fgm, perGame.fga),
    FG3_PCT: getPercentage(perGame.tpm, perGame.tpa),
    FT_PCT: getPercentage(perGame.ftm, perGame.fta),
    DD2: countBadges('DoubleDouble', 'TripleDouble'),
    TD3: countBadges('TripleDouble'),
  };
}

const readTotals = ({ db }: StoredLeague) =>
  db
    .selectFrom('seasonTotals')
    .selectAll()
    .where('baseGameId', '=', 22400000)
    .orderBy('playerId')
    .execute();

describeRecorded('the results and player games of 2024-25', () => {
  let league: StoredLeague;

  beforeAll(async () => {
    league = await createStoredLeague();
    await importPaths(league.db, [RESULTS, PLAYER_GAMES]);
  });
  afterAll(() => league.close());

  it("give all 569 players the league's games, averages and double-doubles", async () => {
    // His mean is exactly 1.85 minutes. The league rounds this tie down, and the other seven up.
    const expectedRows = readOfficialRows().map((row) =>
      row.PLAYER_NAME === 'Isaiah Stevens' ? { ...row, MIN: 1.9 } : row,
    );
    const rows = [];
    for (const { PLAYER_ID } of expectedRows) {
      const { reply } = await inSnapshot(league.db, (snapshot) => readPlayer(snapshot, PLAYER_ID));
      rows.push(toOfficialRow(reply!));
    }
    expect(rows).toHaveLength(569);
    expect(rows).toEqual(expectedRows);
  });

  it.each(['PTS', 'REB', 'AST', 'STL', 'BLK', 'FG3M'])(
    "give the league's leaders in %s",
    async (heading) => {
      const qualifiedRows = orderBy(readOfficialRows(), heading, 'desc').filter(
        ({ GP }) => GP >= 58,
      );
      const expected = qualifiedRows.map((row) => ({
        playerId: row.PLAYER_ID,
        value: row[heading],
      }));
      const { leaders } = await inSnapshot(league.db, readLeaders);
      const actual = leaders[STATS_BY_HEADING[heading]].map(({ playerId, value }) => ({
        playerId,
        value: round(value, 1),
      }));
      // The official values are rounded, so they do not order the players that share one.
      expect(actual).toMatchObject(expected.slice(0, 10).map((row) => omit(row, 'playerId')));
      expect(expected).toEqual(expect.arrayContaining(actual));
    },
  );

  describe('with the 44 box scores', () => {
    beforeAll(() => importPaths(league.db, listBoxScores()));

    it('count no game twice', async () => {
      const expected = orderBy(readOfficialRows(), 'PLAYER_ID').map((row) => [
        row.PLAYER_ID,
        row.GP,
        row.PTS,
      ]);
      const totals = await readTotals(league);
      expect(
        totals.map(({ playerId, gamesPlayed, pts }) => [
          playerId,
          gamesPlayed,
          round(pts / gamesPlayed, 1),
        ]),
      ).toEqual(expected);
    });

    it('give the same totals in the opposite order', async () => {
      const totals = await withStoredLeague(async (reversed) => {
        await importPaths(reversed.db, [...listBoxScores(), PLAYER_GAMES, RESULTS]);
        return readTotals(reversed);
      });
      expect(totals).toEqual(await readTotals(league));
    });
  });
});
