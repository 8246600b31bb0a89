import { fireEvent, screen } from 'expo-router/testing-library';
import { HOUR, MINUTE, SECOND } from '@league/calendar';
import type { Game } from '@league/model';
import {
  aFinalGame,
  aGame,
  aLiveGame,
  BOS,
  buildCancelledGame,
  buildSuspendedGame,
  LAL,
  TIP,
} from '@test/fixtures/model';
import { FixedLeague } from '@test/standIns/FixedLeague';
import { pass, renderApp, setAppState } from '@test/support/renderApp';
import { getTab } from '@test/support/userEvents';

const afterTip = (offset: number) => new Date(Date.parse(TIP) + offset).toISOString();

/** Opens Scores with the stream down, and logs the second of each poll from then on. */
async function watch(game: Game, launch: Parameters<typeof renderApp>[1] = {}) {
  const league = new FixedLeague();
  if (launch.time) league.now = Date.parse(launch.time);
  league.putGame(game);
  league.streaming = false;
  await renderApp('/', { league, ...launch });
  // Tip times are compared with the server's clock, so it must run too.
  setInterval(() => (league.now = Date.now()), SECOND);

  const start = Date.now();
  const polls: number[] = [];
  const getGames = league.getGames.bind(league);
  league.getGames = (...request) => {
    polls.push((Date.now() - start) / SECOND);
    return getGames(...request);
  };
  return { league, polls };
}

async function wait(seconds: number) {
  for (let passed = 0; passed < seconds; passed += 15) await pass(15 * SECOND);
}

test.each([
  ['live', aLiveGame()],
  ['half-time', aLiveGame({ status: 'Halftime' })],
  ['late-starting', aGame()],
])('a %s game is polled every 15 s', async (_, game) => {
  const { polls } = await watch(game);
  await wait(45);
  expect(polls).toEqual([15, 30, 45]);
});

test.each([
  ['final', aFinalGame(), {}],
  ['postponed', aGame({ status: 'Postponed' }), {}],
  ['cancelled', buildCancelledGame(), {}],
  ['suspended', buildSuspendedGame(), {}],
  ['not yet due', aGame(), { time: afterTip(-HOUR) }],
  ['never started', aGame(), { time: afterTip(3 * HOUR) }],
])('a %s game is not polled', async (_, game, launch) => {
  const { polls } = await watch(game, launch);
  await wait(60);
  expect(polls).toEqual([]);
});

test('failed polls back off to 30 s and 60 s, and a success resets them', async () => {
  const { league, polls } = await watch(aLiveGame());
  league.down = true;
  await wait(165);
  expect(screen.getByText('Last updated 9:00 PM')).toBeOnTheScreen();
  expect(screen.getByText('Live Q3 4:12')).toBeOnTheScreen();

  league.down = false;
  await wait(75);
  expect(polls).toEqual([15, 45, 105, 165, 225, 240]);
  expect(screen.queryByText(/Last updated/)).toBeNull();
});

test('polling and the stream pause in the background, and the return refreshes at once', async () => {
  const { league, polls } = await watch(aLiveGame());
  await setAppState('background');
  await wait(60);
  expect(league.stream.clients.size).toBe(0);

  await setAppState('active');
  await wait(15);
  expect(polls).toEqual([60, 75]);
  expect(league.stream.clients.size).toBe(1);
});

test.each([/Jan 14/, 'Standings'])(
  'polling stops when the live game is left for %s',
  async (name) => {
    const { polls } = await watch(aLiveGame());
    fireEvent.press(getTab(name));
    await wait(45);
    expect(polls).toEqual([]);
  },
);

test('a game that goes live 11 minutes late shows within 15 s, untouched', async () => {
  const { league } = await watch(aGame(), { time: afterTip(-MINUTE) });
  await wait(12 * 60);
  league.putGame(aLiveGame({ period: 1, clock: '11:48' }));
  await wait(15);
  expect(screen.getByText('Live Q1 11:48')).toBeOnTheScreen();
});

test.each([
  ["a favourite's game", BOS, [15, 30]],
  ["nobody's game", LAL, []],
])(
  'on another tab with the stream down, %s is polled accordingly',
  async (_, favourite, expected) => {
    const { polls } = await watch(aLiveGame(), { favourites: [favourite] });
    fireEvent.press(getTab('Standings'));
    await wait(30);
    expect(polls).toEqual(expected);
  },
);
