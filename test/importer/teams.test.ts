import sortBy from 'lodash/sortBy';
import { aBoxScore, aDepthChartFile, aRosterFile } from '@test/fixtures/leagueFiles';
import { aFinalGame, BOS, DEN, GAME_ID, LAL, NYK } from '@test/fixtures/model';
import { setNow, setUpLeague } from './harness';
import { SAMPLES } from './samples';

const league = setUpLeague();

describe('a player’s team', () => {
  const playsFor = (teamId: number, day: number, jersey = '7') =>
    aBoxScore(
      aFinalGame({ id: GAME_ID + day, awayTeamId: teamId, tipTime: `2027-01-${day}T23:00:00Z` }),
      [{ jersey, position: 'PG' }],
    );
  const rosterOf = (team: string, id = 101) => aRosterFile([team, id, 'Marlon', 'Quill', '7', 'G']);

  beforeEach(() => void setNow('2027-01-15T12:00:00Z'));

  it('is that of his latest game when there is no roster, whatever came last', async () => {
    await league.put(playsFor(DEN, 12), playsFor(BOS, 10));
    expect(await league.player()).toMatchObject({ teamId: DEN, onRoster: true });
  });

  it('is the last roster’s, until the box score of a game played after it', async () => {
    await league.put(playsFor(BOS, 10), rosterOf('LAL'), playsFor(BOS, 12));
    expect(await league.player()).toMatchObject({ teamId: LAL, onRoster: true });
    await league.put(playsFor(DEN, 16, '21'));
    expect(await league.player()).toMatchObject({ teamId: DEN, jersey: '21', position: 'G' });
  });

  it('leaves his earlier lines with the team and the number that he had', async () => {
    await league.put(playsFor(BOS, 10), playsFor(DEN, 12, '21'), rosterOf('LAL'));
    expect(await league.lines()).toMatchObject([
      { teamId: BOS, jersey: '7' },
      { teamId: DEN, jersey: '21' },
    ]);
  });

  it.each([
    ['before', [playsFor(BOS, 10), rosterOf('BOS', 102)]],
    ['after', [rosterOf('BOS', 102), playsFor(BOS, 10)]],
  ])('is lost to a roster without him, with his last game imported %s it', async (_, files) => {
    await league.put(...files);
    expect((await league.player())?.onRoster).toBe(false);
  });

  it('is untouched by another team’s roster and by an All-Star game', async () => {
    await league.put(rosterOf('BOS'), rosterOf('NYK', 201), playsFor(1610616833, 20));
    expect(await league.player()).toMatchObject({ teamId: BOS, onRoster: true });
  });
});

describe('a depth chart', () => {
  const entries = async () => sortBy(await league.rows('depthEntries'), 'playerId');

  beforeEach(() => league.put(SAMPLES.rosters, SAMPLES.depthCharts));

  it('names players in either order of name, or by id', async () => {
    expect(await entries()).toEqual([
      { teamId: BOS, position: 'PG', order: 1, playerId: 101 },
      { teamId: BOS, position: 'PG', order: 2, playerId: 102 },
      { teamId: NYK, position: 'C', order: 1, playerId: 201 },
    ]);
  });

  it('replaces that of each team it names, and no other', async () => {
    await league.put(aDepthChartFile(['Celtics', 'sf', 1, 'eli marsh']));
    expect(await entries()).toMatchObject([{ position: 'SF', playerId: 102 }, { playerId: 201 }]);
  });

  it.each(['Nobody Known', 'Teo Durkovic'])(
    'is refused with %s, who is not on the team',
    async (name) => {
      await expect(league.put(aDepthChartFile(['BOS', 'C', 1, name]))).rejects.toThrow(
        `row 2: player "${name}" is not on the BOS roster`,
      );
      expect(await entries()).toHaveLength(3);
    },
  );
});
