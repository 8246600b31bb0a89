import { aBoxScore, aNewsFile, anInjuryReport } from '@test/fixtures/leagueFiles';
import { aFinalGame, BOS, DEN } from '@test/fixtures/model';
import { setNow, setUpLeague } from './harness';
import { SAMPLES } from './samples';

const league = setUpLeague();

const row = ({
  day = 8,
  team = 'BOS',
  player = 'Quill, Marlon',
  status = 'Out',
  reason = 'Knee',
}) => [`02/${day}/2026`, team, player, status, reason];
const UNSUBMITTED = { player: '', status: '', reason: 'NOT YET SUBMITTED' };
const MARSH = { player: 'Marsh Jr., Eli' };

async function report(...rows: Parameters<typeof row>[0][]) {
  await league.put(anInjuryReport(...rows.map(row)));
  return league.updates();
}

describe('an injury', () => {
  beforeEach(() => {
    setNow('2026-02-08T20:00:00Z');
    return league.put(SAMPLES.rosters);
  });

  it('is published at its file’s time, or at the end of its game date if that is earlier', async () => {
    setNow('2026-02-08T21:00:00Z');
    expect(await report({}, { day: 6, team: 'NYK', player: 'Durkovic, Teo' })).toMatchObject([
      {
        type: 'Injury',
        teamId: BOS,
        playerId: 101,
        severity: 'Out',
        headline: 'Marlon Quill is out',
        body: 'Knee',
        publishedAt: '2026-02-08T21:00:00.000Z',
      },
      { playerId: 201, playerName: 'Teo Đurković', publishedAt: '2026-02-07T04:59:59.999Z' },
    ]);
  });

  it('stays the same item while severity and reason do', async () => {
    const first = await report({});
    expect(await report({ day: 10, reason: 'KNEE ' })).toEqual(first);
  });

  it.each([{ status: 'Day-To-Day' }, { reason: 'Hip' }])(
    'is replaced by a new item on %j, and again on changing back',
    async (change) => {
      const items = [];
      for (const [minute, fields] of [{}, change, {}].entries()) {
        setNow(`2026-02-08T21:0${minute}:00Z`);
        items.push(...(await report(fields)));
      }
      expect(items).toHaveLength(3);
      expect(new Set(items.map(({ id }) => id)).size).toBe(3);
    },
  );

  it.each([
    ['Available', { status: 'Available' }],
    ['absence from a later report', { ...MARSH, status: 'Available' }],
    ['a G League assignment', { reason: 'G League - Two-Way' }],
  ])('is removed by %s', async (_, later) => {
    await report({});
    expect(await report(later)).toEqual([]);
  });

  it.each([
    ['an older report', { ...MARSH, day: 7 }],
    ['a report not yet submitted', { ...UNSUBMITTED, day: 9 }],
    ['another team’s report', { team: 'NYK', player: 'Durkovic, Teo', status: 'Available' }],
  ])('is untouched by %s', async (_, other) => {
    const first = await report({});
    expect(await report(other)).toEqual(first);
  });

  it('comes from a team’s latest submitted date in the file', async () => {
    const rows = [{ day: 9, status: 'Probable' }, MARSH, { ...UNSUBMITTED, day: 10 }];
    expect(await report(...rows)).toMatchObject([{ playerId: 101, severity: 'Probable' }]);
  });

  it('follows a traded player as the same item, and his old team cannot take it back', async () => {
    const [{ id }] = await report({});
    await report({ day: 10, team: 'DEN' });
    expect(await report({ day: 9, status: 'Doubtful' })).toMatchObject([{ id, teamId: DEN }]);
  });

  it('takes the spelling of a player who first appears in a later box score', async () => {
    await report({ player: 'Velez, Nico' });
    await league.put(
      aBoxScore(aFinalGame(), [{ playerId: 104, firstName: 'Nico', lastName: 'Vélez' }]),
    );
    expect(await league.updates()).toMatchObject([
      { playerId: 104, headline: 'Nico Vélez is out' },
    ]);
  });

  it('keeps a name that is on no roster, and finds the player once he is on one', async () => {
    const [item] = await report({ player: "O'Dell III, Sam" });
    expect(item).toMatchObject({ playerId: null, playerName: "Sam O'Dell III" });
    await league.put(`${SAMPLES.rosters}BOS,103,Sam,O'Dell III,4,G\n`);
    expect(await league.updates()).toEqual([{ ...item, playerId: 103 }]);
  });
});

describe('news', () => {
  const trade = (body: string) =>
    aNewsFile(['trade', 'BOS', 'Marlon Quill', 'Quill arrives', body, '2026-02-05T19:30:00Z']);

  it('is kept as written, with or without a player', async () => {
    await league.put(SAMPLES.rosters, SAMPLES.news);
    expect(await league.updates()).toMatchObject([
      { type: 'Trade', teamId: BOS, playerId: 101, body: 'He is "ready", he says.' },
      { type: 'Lineup', playerId: null, playerName: null, body: 'Two lines\nof text.' },
    ]);
  });

  it('is corrected, not repeated, by a later file with another body', async () => {
    await league.put(trade('For one pick.'), trade("For <b>two</b>'); --"));
    expect(await league.updates()).toMatchObject([{ body: "For <b>two</b>'); --" }]);
  });
});
