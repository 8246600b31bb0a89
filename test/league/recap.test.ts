import { formatRecap } from '@/format/recap';
import { findGameWinner, getRecap } from '@league/recap';
import { buildLiveGame, buildPlays } from '@test/fixtures/fullGame';
import { aFinalGame, LAL } from '@test/fixtures/model';
import { playsOf } from '@test/fixtures/plays';

function buildFinalGame(plays, fields = {}) {
  const { period, awayScore, homeScore } = plays.at(-1);
  return aFinalGame({ period, awayScore, homeScore, ...fields });
}

function getRecapText(game, stats) {
  const detail = { game, lines: [], players: [], ...stats };
  return formatRecap(game, getRecap(game, detail), detail.players);
}

test.each([
  [
    'a wire-to-wire win',
    ['Q1 9:00 2-0', 'Q4 1:00 90-80'],
    'Boston never trailed and beat New York 90–80.',
  ],
  [
    'a deficit of 9',
    ['Q1 9:00 0-9', 'Q2 9:00 30-29', 'Q4 1:00 90-80'],
    'Boston beat New York 90–80.',
  ],
  [
    'a deficit of 10',
    ['Q1 9:00 0-10', 'Q2 9:00 30-29', 'Q4 1:00 90-80'],
    'Boston came from 10 down to beat New York 90–80.',
  ],
  [
    'an early deficit in a blowout',
    ['Q1 9:00 0-12', 'Q2 9:00 30-29', 'Q4 1:00 110-80'],
    'Boston beat New York 110–80.',
  ],
  ['a lead taken at 5:01', ['Q4 6:00 80-81', 'Q4 5:01 82-81'], 'Boston beat New York 82–81.'],
  [
    'a lead taken at 5:00',
    ['Q4 6:00 80-81', 'Q4 5:00 82-81'],
    'Boston beat New York 82–81. Boston went ahead for good with 5:00 left.',
  ],
  [
    'a lead regained after a tie',
    ['Q4 3:00 82-81', 'Q4 2:00 82-82', 'OT1 0:00 82-84'],
    'New York beat Boston 84–82 in overtime. New York went ahead for good at the buzzer in overtime.',
  ],
])('words %s', (_name, lines, expected) => {
  const plays = playsOf(...lines);
  expect(getRecapText(buildFinalGame(plays), { plays })).toBe(expected);
});

test('claims only the result while the plays trail the final score', () => {
  const plays = playsOf('Q1 9:00 0-15', 'Q4 0:10 90-89');
  expect(getRecapText(aFinalGame(), { plays })).toBe('Boston beat New York 102–99.');
});

test('names a Los Angeles team by its nickname', () => {
  expect(getRecapText(aFinalGame({ awayTeamId: LAL }), { plays: [] })).toBe(
    'The Lakers beat New York 102–99.',
  );
});

describe('with a box score', () => {
  const plays = buildPlays('Q4 1:00 layup 201', 'Q4 0:01 three 101');
  const { stats } = buildLiveGame(plays);

  test('does not repeat the name of a scorer who also has the best line', () => {
    expect(getRecapText(buildFinalGame(plays), stats)).toBe(
      'Boston beat New York 3–2. Marlon Quill won it on a three with 1 second left. He finished with 3 points.',
    );
  });

  test('gives no line from a box score that is not final', () => {
    const boxScoreAt = { period: 2, clock: '8:00', final: false };
    expect(getRecapText(buildFinalGame(plays), { ...stats, boxScoreAt })).toMatch(
      /1 second left\.$/,
    );
  });

  test("adds the winner's best line to a better one from the loser", () => {
    const earlyPlays = buildPlays('Q1 9:00 layup 101', 'Q1 8:00 layup 102', 'Q4 7:00 three 201');
    expect(getRecapText(buildFinalGame(earlyPlays), buildLiveGame(earlyPlays).stats)).toMatch(
      /Marlon Quill had 2 points for Boston\. Teo Đurković had 3 points for New York\.$/,
    );
  });
});

test.each([
  ['0:24', true],
  ['0:24.1', false],
])('a go-ahead score at %s is the game winner: %s', (clock, expected) => {
  const plays = playsOf('Q4 1:00 80-81', `Q4 ${clock} 82-81`, 'Q4 0:02 84-81');
  expect(findGameWinner(buildFinalGame(plays), plays) === plays[1]).toBe(expected);
});
