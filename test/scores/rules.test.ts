import fc from 'fast-check';
import { formatStatus } from '@/format/status';
import { formatMoment } from '@/format/time';
import { getStalledSince } from '@/store/dataAge';
import { mergeGames, NO_GAMES } from '@/store/games';
import { getFavouriteGames, localDay, slateOf } from '@/store/slate';
import { addDays, MINUTE } from '@league/calendar';
import type { Game } from '@league/model';
import {
  aBadge,
  aFinalGame,
  aGame,
  aLiveGame,
  BOS,
  buildCancelledGame,
  buildSuspendedGame,
  GAME_ID,
  NOW,
} from '@test/fixtures/model';

const FORTNIGHT = { from: '2027-01-04', days: 17 };
const NEW_YORK = { zone: 'America/New_York', uses24Hours: false };
const at = (minutes: number) => new Date(Date.parse(NOW) + minutes * MINUTE).toISOString();
const holding = (...games: Game[]) =>
  mergeGames(NO_GAMES, { updatedAt: NOW, games, milestones: [], span: FORTNIGHT });

describe('days', () => {
  const lateGame = aGame({ tipTime: '2027-01-13T03:30:00.000Z' });

  test.each([
    ['America/Los_Angeles', '2027-01-12', '19:30'],
    ['Europe/Berlin', '2027-01-13', '04:30'],
    ['Australia/Sydney', '2027-01-13', '14:30'],
  ])('in %s a game belongs to the local day of its tip', (zone, day, time) => {
    expect(localDay(lateGame, zone)).toBe(day);
    expect(formatStatus(lateGame, { zone, uses24Hours: true }).label).toBe(time);
  });

  test('with no tip time a game belongs to its league date', () => {
    expect(localDay(aGame({ tipTime: null }), 'Australia/Sydney')).toBe('2027-01-12');
  });

  test('a game is on exactly one day of the strip, in any zone', () => {
    const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
    fc.assert(
      fc.property(zones, fc.integer({ min: -600, max: 120 }), (zone, minutes) => {
        const games = holding(aGame({ tipTime: at(minutes) }));
        const today = '2027-01-12';
        const strip = Array.from({ length: 15 }, (_, index) => addDays(today, index - 7));
        expect(
          strip.flatMap((day) => slateOf(games, { day, today, zone, favourites: [] })),
        ).toHaveLength(1);
      }),
      { seed: 12 },
    );
  });
});

describe('Today in Berlin, for a Final that tipped the evening before,', () => {
  const toInstant = (time: string) => `2027-01-${time}:00+01:00`;

  test.each([
    ['has it if it ended after midnight', '12T22:00', '13T00:10', '13T00:10', true],
    ['lacks it if it ended before midnight', '12T21:45', '12T23:55', '13T00:10', false],
    [
      'has it if it has no end time and became Final after midnight',
      '12T21:30',
      null,
      '13T00:05',
      true,
    ],
    [
      'lacks it if it has no end time and became Final before midnight',
      '12T21:50',
      null,
      '12T23:58',
      false,
    ],
    [
      'has a late game with no end time that was corrected the next morning',
      '12T23:00',
      null,
      '13T09:00',
      true,
    ],
    [
      'keeps a game that may have ended after midnight through a correction',
      '12T21:30',
      null,
      '13T09:00',
      true,
    ],
    [
      'lacks an early game with no end time that was imported the next morning',
      '12T20:00',
      null,
      '13T09:00',
      false,
    ],
  ])('%s', (_, tip, end, lastChange, expected) => {
    const game = aFinalGame({
      tipTime: toInstant(tip),
      endedAt: end && toInstant(end),
      updatedAt: toInstant(lastChange),
    });
    const today = '2027-01-13';
    const slate = slateOf(holding(game), {
      day: today,
      today,
      zone: 'Europe/Berlin',
      favourites: [],
    });
    expect(slate.includes(game)).toBe(expected);
  });
});

test.each([
  ['7:30 PM', aGame()],
  ['Time TBD', aGame({ tipTime: null })],
  ['Live Q3 4:12', aLiveGame()],
  ['End Q3', aLiveGame({ clock: '0:00' })],
  ['Live Q4 0:00.4', aLiveGame({ period: 4, clock: '0:00.4' })],
  ['Halftime', aLiveGame({ status: 'Halftime', period: 2, clock: '0:00' })],
  ['Live OT1 3:10', aLiveGame({ period: 5, clock: '3:10' })],
  ['Final', aFinalGame()],
  ['Final OT', aFinalGame({ period: 7 })],
  ['Postponed', aGame({ status: 'Postponed' })],
  ['Cancelled', buildCancelledGame()],
  ['Suspended', buildSuspendedGame()],
])('the chip reads %s', (chip, game) => {
  expect(Object.values(formatStatus(game, NEW_YORK)).join(' ')).toBe(chip);
});

test("a favourite's last result is not a cached game outside the loaded dates", () => {
  const games = holding(aFinalGame({ date: '2026-12-25' }));
  expect(getFavouriteGames(games, [BOS], Date.parse(NOW)).last).toEqual([]);
});

describe('merging', () => {
  const halftime = aLiveGame({ status: 'Halftime', awayScore: 58, homeScore: 55 });
  const tell = (held: typeof NO_GAMES, game: Game, more = {}) =>
    mergeGames(held, { updatedAt: game.updatedAt, games: [game], milestones: [], ...more });

  test('an older reply never replaces a newer one', () => {
    const held = holding(halftime);
    expect(tell(held, aLiveGame({ period: 2, awayScore: 45, updatedAt: at(-5) }))).toBe(held);
  });

  test('a newer, lower score does', () => {
    const corrected = { ...halftime, awayScore: 57, updatedAt: at(1) };
    expect(tell(holding(halftime), corrected).byId[GAME_ID]).toBe(corrected);
  });

  test('messages in any order end at the newest', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(500), { minLength: 1 }), (minutes) => {
        const versions = minutes.map((minute) =>
          aLiveGame({ awayScore: minute, updatedAt: at(minute) }),
        );
        const games = versions.reduce((held, game) => tell(held, game), NO_GAMES);
        expect(games.byId[GAME_ID].awayScore).toBe(Math.max(...minutes));
      }),
      { seed: 3 },
    );
  });

  test('a poll with no news changes nothing, not even identity', () => {
    const held = holding(halftime);
    expect(tell(held, { ...halftime }, { span: FORTNIGHT })).toBe(held);
  });

  test('a game leaves when a newer list of its date lacks it, not an older one', () => {
    const without = (updatedAt: string) =>
      mergeGames(holding(halftime), { updatedAt, games: [], span: FORTNIGHT });
    expect(without(at(1)).byId).toEqual({});
    expect(without(at(-1)).byId).toEqual({ [GAME_ID]: halftime });
  });

  test('a game that can no longer be read is kept, frozen until it can', () => {
    const frozen = tell(holding(halftime), aGame({ id: 2, updatedAt: at(1) }), {
      span: FORTNIGHT,
      partial: true,
    });
    expect(frozen).toMatchObject({ byId: { [GAME_ID]: halftime }, frozenIds: [GAME_ID] });
    expect(tell(frozen, aFinalGame({ updatedAt: at(2) })).frozenIds).toEqual([]);
  });

  test('games behind the fortnight are dropped as it moves on', () => {
    const span = { from: '2027-01-13', days: 17 };
    expect(mergeGames(holding(halftime), { updatedAt: at(-1), games: [], span }).byId).toEqual({});
  });

  test('a correction removes a milestone, but a source that lists none does not', () => {
    const milestones = [aBadge({ kind: 'Milestone', stat: 'PTS' })];
    const held = tell(NO_GAMES, halftime, { milestones });
    const later = aLiveGame({ updatedAt: at(1) });
    expect(tell(held, later).milestones).toEqual([]);
    expect(tell(held, later, { milestones: undefined }).milestones).toEqual(milestones);
  });
});

describe('stale data', () => {
  test.each([
    ['Live', 9, false],
    ['Live', 10, true],
    ['Halftime', 24, false],
    ['Halftime', 25, true],
    ['Final', 600, false],
  ] as const)('%s and still for %i minutes is stalled: %s', (status, minutes, stalled) => {
    const since = getStalledSince([aLiveGame({ status })], Date.parse(at(minutes)));
    expect(since).toBe(stalled ? Date.parse(NOW) : undefined);
  });

  test('its time carries the date when that is not today', () => {
    expect(formatMoment(Date.parse(NOW), NEW_YORK, '2027-01-12')).toBe('9:00 PM');
    expect(formatMoment(Date.parse(NOW), NEW_YORK, '2027-01-13')).toBe('9:00 PM on Tue, Jan 12');
  });
});
