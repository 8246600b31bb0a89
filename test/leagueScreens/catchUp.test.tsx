import { addNetworkStateListener } from 'expo-network';
import { act, screen } from 'expo-router/testing-library';
import { MINUTE, SECOND } from '@league/calendar';
import { buildInjury } from '@test/alerts/support/builders';
import { aFinalGame, aLiveGame, aPlayer, aStanding, BOS } from '@test/fixtures/model';
import { FixedLeague } from '@test/standIns/FixedLeague';
import { advanceClocks, pass, renderApp } from '@test/support/renderApp';
import { pressControl } from '@test/support/userEvents';
import { labelsOf } from './steps';

let league: FixedLeague;

const putWins = (wins) => (league.standings = [aStanding({ wins })]);

async function goOffline() {
  await pass();
  league.down = true;
  const [listener] = jest.mocked(addNetworkStateListener).mock.lastCall;
  await act(async () => listener({ isConnected: false }));
  await pass();
}

beforeEach(() => {
  league = new FixedLeague();
  putWins(27);
});

test('a launch during an outage with no live game retries after 30 s, then every 60 s', async () => {
  league.putGame(aFinalGame()).down = true;
  await renderApp('/', { league });
  const launchedAt = Date.now();
  const requestSeconds = [];
  const getGames = league.getGames.bind(league);
  league.getGames = (...request) => {
    requestSeconds.push((Date.now() - launchedAt) / SECOND);
    return getGames(...request);
  };
  await pass(3 * MINUTE);
  expect(requestSeconds).toEqual([30, 90, 150]);

  league.down = false;
  await pass(MINUTE);
  expect(screen.getByTestId('game-card')).toBeOnTheScreen();
});

describe('on Standings', () => {
  test('two games that end 300 ms apart on a slow link give the last table', async () => {
    await renderApp('/standings', { league });
    league.latency = 2 * SECOND;
    putWins(28);
    await pass(300);
    putWins(29);
    await pass(4 * SECOND);
    expect(labelsOf('standings-row')[0]).toMatch('won 29');
  });

  test('a corrected final gives the new table', async () => {
    await renderApp('/standings', { league: league.putGame(aFinalGame()) });
    league.putGame(aFinalGame({ homeScore: 103 }));
    putWins(26);
    await pass();
    expect(labelsOf('standings-row')[0]).toMatch('won 26');
  });
});

describe('with the stream blocked', () => {
  beforeEach(() => {
    league.streaming = false;
  });

  test('Standings refreshes within a minute', async () => {
    await renderApp('/standings', { league });
    putWins(28);
    await pass(MINUTE);
    expect(labelsOf('standings-row')[0]).toMatch('won 28');
  });

  test('Updates refreshes within a minute', async () => {
    await renderApp('/updates', { league });
    league.putUpdates([buildInjury()]);
    await pass(MINUTE);
    expect(labelsOf('update-row')).toEqual([expect.stringContaining('Marlon Quill is out')]);
  });

  test("a followed team's injury raises its alert within a minute", async () => {
    await renderApp('/alerts', { league, favourites: [BOS] });
    await advanceClocks(league, SECOND);
    league.putUpdates([buildInjury()]);
    await advanceClocks(league, 49 * SECOND);
    expect(screen.getAllByText('Marlon Quill is out')).not.toEqual([]);
  });
});

test('an imported depth chart appears on the open team', async () => {
  league.players = [aPlayer()];
  await renderApp(`/team/${BOS}`, { league });
  await pressControl('tab', 'Depth');
  league.depthChart = [{ teamId: BOS, position: 'PG', order: 1, playerId: 101 }];
  await pass();
  expect(screen.getByTestId('position-depth')).toHaveTextContent(/StarterMarlon Quill/);
});

describe('the "Last updated" time after going offline', () => {
  test('is that of the last streamed score', async () => {
    await renderApp('/', { league });
    await advanceClocks(league, 3 * MINUTE);
    league.putGame(aLiveGame());
    await goOffline();
    expect(screen.getByText('Last updated 9:03 PM')).toBeOnTheScreen();
  });

  test('is that of the last heartbeat if nothing changed', async () => {
    await renderApp('/standings', { league });
    await advanceClocks(league, 3 * MINUTE);
    league.stream.sendHeartbeat();
    await goOffline();
    expect(screen.getByText('Last updated 9:03 PM')).toBeOnTheScreen();
  });
});
