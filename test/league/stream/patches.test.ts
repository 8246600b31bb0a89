import * as fc from 'fast-check';
import { createDetailPatch, expandDetailPatch } from '@league/stream/detailPatch';
import { applyGamePatch, createGamePatch, getGamesDigest } from '@league/stream/gamePatch';
import { applyUpdatesPatch, createUpdatesPatch, sortUpdates } from '@league/stream/updatesPatch';
import {
  aBadge,
  aGame,
  aLine,
  aLiveGame,
  anUpdate,
  aPlay,
  aPlayer,
  BOS,
  GAME_ID,
  NOW,
  TIP,
} from '@test/fixtures/model';
import { TEAM_STATS } from '@test/importer/detailedSamples';

const OPTIONS = { seed: 11, numRuns: 300 };

const roundTripJson = <T>(value: T): T => JSON.parse(JSON.stringify(value));
const createVersion = (revision: number) => ({
  revision,
  updatedAt: new Date(revision).toISOString(),
});
const createSummary = (revision: number, homeScore: number) => ({
  game: aLiveGame({ homeScore, ...createVersion(revision) }),
  milestones: [],
});

const arbitraryScores = fc.array(fc.nat(1), { maxLength: 2 });
const arbitraryGame = (revision: number) =>
  fc
    .record({
      date: fc.constantFrom('2027-01-12', '2027-01-13'),
      tipTime: fc.constantFrom(TIP, null),
      endedAt: fc.constantFrom(NOW, null),
      statusNote: fc.constantFrom('Suspended' as const, undefined),
      homeScore: fc.nat(2),
      periodScores: fc.record({ away: arbitraryScores, home: arbitraryScores }),
    })
    .map((fields) => roundTripJson(aGame({ ...fields, ...createVersion(revision) })));
const arbitraryBadges = fc.subarray([aBadge(), aBadge({ playerId: 102 })]);

describe('a game patch', () => {
  it('turns any summary into any other', () => {
    const arbitrarySummary = (revision: number) =>
      fc.record({ game: arbitraryGame(revision), milestones: arbitraryBadges });
    const property = fc.property(arbitrarySummary(10), arbitrarySummary(20), (before, after) => {
      const patch = createGamePatch(before, after);
      fc.pre(patch !== undefined);
      expect(applyGamePatch(before, roundTripJson(patch))).toEqual(after);
    });
    fc.assert(property, OPTIONS);
  });

  it('gives changed milestones to a copy that lacks them', () => {
    const before = { ...createSummary(10, 50), milestones: [aBadge({ label: '40 points' })] };
    const after = { ...createSummary(20, 52), milestones: [aBadge({ label: '42 points' })] };
    expect(applyGamePatch(createSummary(10, 50), createGamePatch(before, after)!)).toEqual(after);
  });

  it('is not created for a new revision alone', () => {
    expect(createGamePatch(createSummary(10, 50), createSummary(20, 50))).toBeUndefined();
  });

  it.each([
    [9, undefined],
    [10, 52],
    [19, 52],
    [20, 50],
    [21, 50],
  ])('from revision 10 to 20 leaves a copy at revision %i with the score %s', (revision, score) => {
    const patch = createGamePatch(createSummary(10, 50), createSummary(20, 52))!;
    expect(applyGamePatch(createSummary(revision, 50), patch)?.game.homeScore).toBe(score);
  });

  it('does not apply if its result is invalid', () => {
    expect(
      applyGamePatch(createSummary(10, 50), [GAME_ID, 20, { status: 'Paused' }, 10]),
    ).toBeUndefined();
  });
});

describe('a detail patch', () => {
  const arbitraryLine = fc.record({ pts: fc.nat(2), pf: fc.constantFrom(1, undefined) }).map(aLine);
  const arbitraryPlay = fc
    .record({
      seq: fc.nat(2),
      teamId: fc.constantFrom(BOS, undefined),
      shot: fc.constantFrom({ made: true, points: 2 }, undefined),
    })
    .map(aPlay);
  const arbitraryTeamStats = fc.constantFrom(TEAM_STATS, { ...TEAM_STATS, pts: 73, pf: undefined });
  const arbitraryDetail = (revision: number) =>
    fc
      .record({
        updatedAt: fc.constant(createVersion(revision).updatedAt),
        game: arbitraryGame(revision),
        boxScoreAt: fc.constantFrom({ period: 1, clock: '8:00', final: false }, undefined),
        teamStats: fc.option(fc.record({ away: arbitraryTeamStats, home: arbitraryTeamStats }), {
          nil: undefined,
        }),
        players: fc.subarray([aPlayer()]),
        lines: fc.array(arbitraryLine, { minLength: 3, maxLength: 3 }),
        badges: arbitraryBadges,
        plays: fc.array(arbitraryPlay, { maxLength: 5 }),
      })
      .map(roundTripJson);

  it('turns any detail into any other with as many lines', () => {
    const property = fc.property(arbitraryDetail(10), arbitraryDetail(20), (before, after) => {
      const patch = roundTripJson(createDetailPatch(before, after));
      const { playsFrom, plays, ...reply } = expandDetailPatch(before, patch)!;
      expect({ ...reply, plays: [...before.plays.slice(0, playsFrom), ...plays] }).toEqual(after);
    });
    fc.assert(property, OPTIONS);
  });

  it('has only the changed members of teamStats', () => {
    const [detail] = fc.sample(arbitraryDetail(10), OPTIONS);
    const before = { ...detail, teamStats: { away: TEAM_STATS, home: TEAM_STATS } };
    const after = { ...detail, teamStats: { away: TEAM_STATS, home: { ...TEAM_STATS, reb: 39 } } };
    expect(createDetailPatch(before, after).reply).toEqual({ teamStats: { home: { reb: 39 } } });
  });

  it('does not apply to another revision than its base', () => {
    const [older, before, after] = [5, 10, 20].map(
      (revision) => fc.sample(arbitraryDetail(revision), OPTIONS)[0],
    );
    expect(expandDetailPatch(older, createDetailPatch(before, after))).toBeUndefined();
  });
});

describe('an updates patch', () => {
  const createList = (time: number, updates = [anUpdate()]) => ({
    updatedAt: createVersion(time).updatedAt,
    updates: sortUpdates(updates),
  });

  it('turns any list into any other', () => {
    const arbitraryUpdate = fc
      .record({
        id: fc.constantFrom('a', 'b', 'c', 'd'),
        body: fc.constantFrom('Knee', 'Hip'),
        publishedAt: fc.constantFrom(TIP, NOW),
      })
      .map(anUpdate);
    const arbitraryUpdates = fc.uniqueArray(arbitraryUpdate, { selector: ({ id }) => id });
    const property = fc.property(arbitraryUpdates, arbitraryUpdates, (first, second) => {
      const [before, after] = [createList(10, first), createList(20, second)];
      expect(applyUpdatesPatch(before, createUpdatesPatch(before, after))).toEqual(after);
    });
    fc.assert(property, OPTIONS);
  });

  it('does not apply to an older list than its base', () => {
    expect(
      applyUpdatesPatch(createList(5), createUpdatesPatch(createList(10), createList(20))),
    ).toBeUndefined();
  });
});

describe('the digest of a /games reply', () => {
  const games = [aLiveGame(), aGame({ id: GAME_ID + 1 })];
  const reply = { generation: 'first', games, milestones: [] };

  it.each([
    ['the order of games', { games: [games[1], games[0]] }],
    ['revisions', { games: games.map((game) => ({ ...game, ...createVersion(99) })) }],
    ['undefined fields', { games: games.map((game) => ({ statusNote: undefined, ...game })) }],
  ])('ignores %s', (_, change) => {
    expect(getGamesDigest({ ...reply, ...change })).toBe(getGamesDigest(reply));
  });

  it.each([
    ['a score', { games: [aLiveGame({ homeScore: 70 }), games[1]] }],
    ['a removed game', { games: [games[0]] }],
    ['a milestone', { milestones: [aBadge()] }],
    ['the generation', { generation: 'second' }],
  ])('changes with %s', (_, change) => {
    expect(getGamesDigest({ ...reply, ...change })).not.toBe(getGamesDigest(reply));
  });
});
