import { fireEvent, screen } from 'expo-router/testing-library';
import { MINUTE, SECOND } from '@league/calendar';
import { GAME_STATS } from '@test/fixtures/gameStats';
import { aFinalGame, aGame, aLiveGame, aPlay, BOS, DEN, GAME_ID, LAL } from '@test/fixtures/model';
import { FixedLeague } from '@test/standIns/FixedLeague';
import { advanceClocks, pass, renderApp } from '@test/support/renderApp';
import { pressButton, pressControl } from '@test/support/userEvents';

const PATH = `/game/${GAME_ID}`;
const TRAILING_BOX = { boxScoreAt: { period: 4, clock: '0:30', final: false } };

let league: FixedLeague;

const countPolls = () => league.requests.filter((url) => url.includes('?since=')).length;

async function openGameCard() {
  fireEvent.press(screen.getByTestId('game-card'));
  await pass();
  await pass();
}

async function openLiveGame(launch = {}) {
  league.putGame(aLiveGame(), GAME_STATS);
  await renderApp(PATH, { league, ...launch });
  league.requests.length = 0;
}

/** Visits the game at 9:00, and waits on Scores until it has ended. */
async function visitGameBeforeItEnds(waitTime) {
  await renderApp('/', { league });
  await openGameCard();
  await pressButton('Back');
  await advanceClocks(league, waitTime);
  league.putGame(aFinalGame(), GAME_STATS);
  await pass();
}

beforeEach(() => {
  league = new FixedLeague();
});

describe.each([
  ['in memory', SECOND],
  ['on the device', 5 * MINUTE],
])('a Final whose copy %s', (_, waitTime) => {
  test.each([
    ['offline', { down: true }],
    ['on a slow link', { latency: 5 * SECOND }],
  ])('is from Q1 has its stats marked with their own time %s', async (_name, network) => {
    league.putGame(aLiveGame({ period: 1, clock: '6:00' }), GAME_STATS);
    await visitGameBeforeItEnds(waitTime);
    Object.assign(league, network);
    await openGameCard();
    await pressControl('tab', 'Box score');
    expect(screen.getByText('Stats as of Q1 6:00')).toBeOnTheScreen();
    expect(screen.getByText('Last updated 9:00 PM')).toBeOnTheScreen();
    expect(screen.queryByText('Did Not Play')).toBeNull();
  });

  test('is from before the tip shows the error with Retry offline', async () => {
    league.putGame(aGame());
    await visitGameBeforeItEnds(waitTime);
    league.down = true;
    await openGameCard();
    expect(screen.getByText("Couldn't load the stats")).toBeOnTheScreen();

    league.down = false;
    await pressButton('Retry');
    expect(screen.getByText('Recap')).toBeOnTheScreen();
  });

  test('is from before the tip shows the skeleton on a slow link', async () => {
    league.putGame(aGame());
    await visitGameBeforeItEnds(waitTime);
    league.latency = 5 * SECOND;
    await openGameCard();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText('Stats not yet available')).toBeNull();
  });
});

test('the winning shot appears 30 s after HTTP failed as the game ended', async () => {
  await openLiveGame();
  await pressControl('tab', 'Play-by-play');
  league.isHttpDown = true;
  // A change in the number of lines cannot be streamed.
  league.putGame(aFinalGame(), {
    lines: GAME_STATS.lines.slice(1),
    plays: [...GAME_STATS.plays, aPlay({ seq: 900, period: 4, text: 'Winning shot' })],
  });
  await pass(3 * SECOND);
  league.isHttpDown = false;
  await pass(26 * SECOND);
  expect(screen.queryByText('Winning shot')).toBeNull();
  await pass(SECOND);
  expect(screen.getByText('Winning shot')).toBeOnTheScreen();
});

describe('with the stream blocked', () => {
  beforeEach(() => {
    league.streaming = false;
  });

  async function endGameBeforeItsBoxScore() {
    await openLiveGame();
    league.putGame(aFinalGame(), TRAILING_BOX);
    await pass(15 * SECOND);
  }

  test('a Final is polled until its box score is final', async () => {
    await endGameBeforeItsBoxScore();
    expect(screen.getByText('Stats as of Q4 0:30')).toBeOnTheScreen();
    league.putGame(aFinalGame(), { boxScoreAt: undefined });
    await pass(45 * SECOND);
    expect(screen.queryByText(/Stats as of/)).toBeNull();
    expect(countPolls()).toBe(2);
  });

  test('a Final whose box score never becomes final is polled for 30 minutes', async () => {
    await endGameBeforeItsBoxScore();
    for (let minute = 0; minute < 40; minute++) await advanceClocks(league, MINUTE);
    expect(Math.round(countPolls() / 4)).toBe(30);
  });

  test("a favourite's open game is polled with one request", async () => {
    await openLiveGame({ favourites: [BOS] });
    await pass(30 * SECOND);
    expect(league.requests).toEqual(Array(2).fill(expect.stringContaining('?since=')));
  });

  test("a favourite's other game still raises its alert", async () => {
    const otherGame = { id: 2, awayTeamId: LAL, homeTeamId: DEN };
    league.putGame(aLiveGame(otherGame));
    await openLiveGame({ favourites: [LAL] });
    await advanceClocks(league, SECOND);
    league.putGame(aFinalGame({ ...otherGame, endedAt: new Date(league.now).toISOString() }));
    await advanceClocks(league, 14 * SECOND);
    expect(screen.getByText('Final · Lakers 102, Nuggets 99')).toBeOnTheScreen();
  });

  test('a game with no stats gets its score from the scoreboard', async () => {
    league.putGame(aGame());
    await renderApp(PATH, { league });
    league.putGame(aLiveGame());
    await pass(15 * SECOND);
    expect(screen.getByText('Live Q3 4:12')).toBeOnTheScreen();
  });
});
