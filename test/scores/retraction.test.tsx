import { screen } from 'expo-router/testing-library';
import { SECOND } from '@league/calendar';
import { aTracker } from '@test/fixtures/fan';
import { GAME_STATS } from '@test/fixtures/gameStats';
import { aFinalGame, aGame, aLiveGame, aStanding, BOS, GAME_ID } from '@test/fixtures/model';
import { FixedLeague } from '@test/standIns/FixedLeague';
import { pass, renderApp } from '@test/support/renderApp';
import { buildSavedTrackers } from '@test/tracker/fixtures';

const GAME_PATH = `/game/${GAME_ID}`;

async function renderFinalGame(url) {
  const league = new FixedLeague().putGame(aFinalGame(), GAME_STATS);
  await renderApp(url, { league, saved: buildSavedTrackers(aTracker({ target: 25 })) });
  return league;
}

/** One pass delivers a stream message, and one the requests that it triggers. */
async function flushStream() {
  await pass();
  await pass();
}

test.each([
  ['/', 'No games scheduled'],
  [`/team/${BOS}`, 'No games scheduled'],
  [GAME_PATH, 'Game no longer listed'],
  ['/tracker', 'No game in the next week'],
])('%s drops a removed game at once', async (url, expectedText) => {
  const league = await renderFinalGame(url);
  expect(screen.getByText(/Final/)).toBeOnTheScreen();
  league.removeGame(GAME_ID);
  await flushStream();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText(/Final/)).toBeNull();
});

test.each([
  ['/', 'Live Q3 4:12'],
  [`/team/${BOS}`, 'Live Q3 4:12'],
  [GAME_PATH, 'Last Play'],
  ['/tracker', '12/25'],
  ['/standings', 'Eastern Conference'],
])('%s is fetched again for a new generation', async (url, expectedText) => {
  const league = await renderFinalGame(url);
  league.standings = [aStanding()];
  league.restoreBackup(() => league.putGame(aLiveGame(), GAME_STATS));
  await flushStream();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText(/Final|Missed/)).toBeNull();
});

describe('an open game', () => {
  test('shows its stats again when it is restored', async () => {
    const league = await renderFinalGame(GAME_PATH);
    league.removeGame(GAME_ID);
    await flushStream();
    league.putGame(aFinalGame(), GAME_STATS);
    await flushStream();
    expect(screen.getByText('Recap')).toBeOnTheScreen();
  });

  test('drops its box score when it returns without one after a missed removal', async () => {
    const league = await renderFinalGame(GAME_PATH);
    league.streaming = false;
    league.removeGame(GAME_ID);
    league.streaming = true;
    league.putGame(aGame());
    await flushStream();
    expect(screen.getByText('Tip-off')).toBeOnTheScreen();
  });
});

test('a withdrawn Final is shown live and polled again', async () => {
  const league = await renderFinalGame('/');
  league.putGame(aLiveGame());
  await flushStream();
  expect(screen.getByText('Live Q3 4:12')).toBeOnTheScreen();

  league.streaming = false;
  league.putGame(aLiveGame({ clock: '3:58' }));
  await pass(15 * SECOND);
  expect(screen.getByText('Live Q3 3:58')).toBeOnTheScreen();
});
