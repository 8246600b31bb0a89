import * as fc from 'fast-check';
import { aBoxScore, aNewsFile, aRosterFile } from '@test/fixtures/leagueFiles';
import { aFinalGame, BOS, DEN, LAL, NYK } from '@test/fixtures/model';
import { setNow, setUpLeague } from './harness';

const league = setUpLeague();

const QUILL = [101, 'Marlon', 'Quill', '7', 'G'];
const MARSH = [102, 'Eli', 'Marsh', '0', 'C'];
const TRADE_TIME = '2027-01-20T18:00:00Z';

const ROSTER_BEFORE = {
  text: aRosterFile(['BOS', ...QUILL], ['BOS', ...MARSH]),
  modifiedAt: '2027-01-15T12:00:00Z',
};
const ROSTER_AFTER = {
  text: aRosterFile(['DEN', ...QUILL], ['BOS', ...MARSH]),
  modifiedAt: '2027-01-21T12:00:00Z',
};
const LAKERS_BOX_SCORE = {
  text: aBoxScore(aFinalGame({ awayTeamId: LAL }), [{}]),
  modifiedAt: '2027-01-13T12:00:00Z',
};

function createNews({
  type = 'Trade',
  team = 'DEN',
  headline = 'Quill is traded',
  body = '',
} = {}) {
  const text = aNewsFile([type, team, 'Marlon Quill', headline, body, TRADE_TIME]);
  return { text, modifiedAt: TRADE_TIME };
}

async function importOtherTeamIds(...files: (typeof ROSTER_BEFORE)[]) {
  for (const { text, modifiedAt } of files) await league.importFile(text, { modifiedAt });
  return (await league.updates())[0].otherTeamIds;
}

beforeEach(() => void setNow('2027-02-01T00:00:00Z'));

describe('the other teams of a trade', () => {
  it('are those that its headline names', async () => {
    const news = createNews({
      headline: 'Nuggets get Quill in a deal with the Celtics and Knicks',
    });
    expect(await importOtherTeamIds(news)).toEqual([BOS, NYK]);
  });

  it("are the player's previous team by its roster", async () => {
    expect(await importOtherTeamIds(ROSTER_BEFORE, createNews())).toEqual([BOS]);
  });

  it("are the player's previous team by a box score", async () => {
    expect(await importOtherTeamIds(ROSTER_AFTER, createNews(), LAKERS_BOX_SCORE)).toEqual([LAL]);
  });

  it("are the player's next team, if the row names the team that lost him", async () => {
    const news = createNews({ team: 'BOS' });
    expect(await importOtherTeamIds(ROSTER_BEFORE, news, ROSTER_AFTER)).toEqual([DEN]);
  });

  it('come from its body if nothing else gives one', async () => {
    expect(await importOtherTeamIds(createNews({ body: 'Boston gets a pick.' }))).toEqual([BOS]);
  });

  it('exclude a team that its body names, if a roster gives one', async () => {
    const news = createNews({ body: 'He may debut against the Knicks.' });
    expect(await importOtherTeamIds(ROSTER_BEFORE, news)).toEqual([BOS]);
  });

  it('are the same in any import order', async () => {
    const files = [LAKERS_BOX_SCORE, ROSTER_BEFORE, createNews(), ROSTER_AFTER];
    await fc.assert(
      fc.asyncProperty(fc.shuffledSubarray(files, { minLength: files.length }), async (order) => {
        await league.clear();
        expect(await importOtherTeamIds(...order)).toEqual([BOS]);
      }),
      { seed: 1, numRuns: 16 },
    );
  });
});

it('a lineup change has no other team', async () => {
  const news = createNews({ type: 'Lineup', headline: 'Quill starts against the Knicks' });
  expect(await importOtherTeamIds(ROSTER_BEFORE, news)).toEqual([]);
});
