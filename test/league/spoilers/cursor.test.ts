import { SECOND } from '@league/calendar';
import {
  advanceCursor,
  getPlaysUpTo,
  isAtBreak,
  seekToClock,
  skipBreak,
  stepBack,
  stepForward,
} from '@league/spoilers/cursor';
import { buildPlays } from '@test/fixtures/fullGame';
import { playsOf } from '@test/fixtures/plays';

/** Each play, and its wall-clock time in seconds. */
const TIMELINE = {
  'Q1 12:00 period': 0,
  'Q1 11:40 layup 101': 20,
  'Q1 11:40 timeout NYK': 25,
  'Q1 11:40 out 101': 100,
  'Q1 11:40 in 106': 90,
  'Q1 11:20 three 201': 200,
  'Q1 0:00 period': 1000,
  'Q2 12:00 period': 1200,
};

const PLAYS = buildPlays(...Object.keys(TIMELINE)).map((play, index) => ({
  ...play,
  occurredAt: new Date(Object.values(TIMELINE)[index] * SECOND).toISOString(),
}));

const seek = (clock, period = 1) => seekToClock(PLAYS, { period, clock });
const getLastText = (cursor, plays = PLAYS) => getPlaysUpTo(plays, cursor).at(-1)?.text;

describe('setting the clock', () => {
  test('includes a play at exactly that time', () => {
    expect(getLastText(seek('11:20'))).toBe('T. Đurković three');
  });

  test('after a stoppage leaves only the running time until the next play', () => {
    expect(seek('11:25')).toEqual({ seq: PLAYS[4].seq, time: 195 * SECOND });
  });

  test('to the time of a stoppage stays in the stoppage', () => {
    expect(seek('11:40').time).toBe(100 * SECOND);
  });

  test('to the end of a period stops at the start of the break', () => {
    expect(seek('0:00')).toEqual({ seq: PLAYS[6].seq, time: 1000 * SECOND });
  });

  test('past the last play of a live game assumes that the clock has run since', () => {
    expect(seek('11:50', 2)).toEqual({ seq: PLAYS[7].seq, time: 1210 * SECOND });
  });
});

describe('a step', () => {
  test('forward passes over substitutions', () => {
    expect(getLastText(stepForward(PLAYS, { seq: PLAYS[2].seq, time: 0 }))).toBe(
      'T. Đurković three',
    );
  });

  test('back passes over substitutions', () => {
    expect(getLastText(stepBack(PLAYS, seek('11:20')))).toBe('timeout');
  });

  test.each([
    ['back from the first', stepBack, seek('12:00')],
    ['forward from the last', stepForward, seek('12:00', 2)],
  ])('%s play does nothing', (_name, step, cursor) => {
    expect(step(PLAYS, cursor)).toBe(cursor);
  });
});

describe('playback', () => {
  test.each([
    [19_999, 'period'],
    [20_000, 'M. Quill layup'],
  ])('after %d ms has reached "%s"', (duration, expected) => {
    expect(getLastText(advanceCursor(PLAYS, seek('12:00'), duration))).toBe(expected);
  });

  test('holds a play whose time is out of order until the one before it is due', () => {
    expect(getLastText(advanceCursor(PLAYS, seek('12:00'), 95 * SECOND))).toBe('timeout');
  });

  test('follows the game clock if the plays have no wall-clock times', () => {
    const plays = playsOf('Q1 11:40 2-0', 'Q1 11:00 4-0');
    const cursor = advanceCursor(
      plays,
      seekToClock(plays, { period: 1, clock: '12:00' }),
      30 * SECOND,
    );
    expect(getLastText(cursor, plays)).toBe('Play 1');
  });

  test('stays on its play when an earlier one is deleted', () => {
    expect(getLastText(seek('11:20'), PLAYS.slice(1))).toBe('T. Đurković three');
  });
});

describe('a break', () => {
  test.each([
    ['12:00', false],
    ['11:40', true],
    ['11:20', false],
    ['0:00', true],
  ])('at Q1 %s: %s', (clock, expected) => {
    expect(isAtBreak(getPlaysUpTo(PLAYS, seek(clock)))).toBe(expected);
  });

  test('between periods is skipped to the start of the next', () => {
    expect(skipBreak(PLAYS, seek('0:00'))).toEqual(seek('12:00', 2));
  });

  test('for a timeout is skipped to the restart of the clock, without the next play', () => {
    const cursor = skipBreak(PLAYS, { seq: PLAYS[2].seq, time: 25 * SECOND });
    expect(cursor).toEqual({ seq: PLAYS[4].seq, time: 180 * SECOND });
  });
});
