import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Path, Svg } from 'react-native-svg';
import { PlayerShots } from '@/components/game/shots/PlayerShots';
import { Shots } from '@/components/game/shots/Shots';
import { buildLiveGame, buildPlays } from '@test/fixtures/fullGame';
import { aLiveGame, aPlay, BOS, NYK } from '@test/fixtures/model';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// An icon whose font is not loaded sets state after the test.
jest.mock('expo-font', () => ({ isLoaded: () => true }));

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };
const PLAY_LINES = [
  'Q1 11:40 layup 201',
  'Q1 11:20 three 101',
  'Q1 11:00 miss 202',
  'Q1 10:40 freeThrow 102',
  'Q2 11:30 layup 103',
  'Q2 11:00 miss 101',
  'Q3 12:00 period',
];
const PLAYS = buildPlays(...PLAY_LINES);

function createShots(plays = PLAYS, { gameFields = {}, detailFields = {} } = {}) {
  const { game, stats } = buildLiveGame(plays);
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <Shots game={{ ...game, ...gameFields }} detail={{ game, ...stats, ...detailFields }} />
    </SafeAreaInsetsContext>
  );
}

const selectOption = (name) => fireEvent.press(screen.getByRole('radio', { name }));
const openPlayerSheet = () => fireEvent.press(screen.getByRole('button', { name: /^Player:/ }));
const getChartLabel = () => screen.getByRole('img').props['aria-label'];
const countMarks = (testId: string) => screen.getByTestId(testId).props.d.split('M').length - 1;
/** React creates a new props object for each render of the chart. */
const getChartProps = () => screen.UNSAFE_getByType(Svg).props;

function getOptionLabels(groupLabel: string) {
  const group = screen.getAllByLabelText(groupLabel).at(-1);
  return within(group)
    .getAllByRole('radio')
    .map(({ props }) => props.accessibilityLabel);
}

function selectPlayer(name: RegExp) {
  openPlayerSheet();
  selectOption(name);
}

/** `x` and `y` are shot coordinates. */
async function tapCourt(x: number, y: number) {
  fireEvent(screen.getByRole('img'), 'layout', {
    nativeEvent: { layout: { width: 500, height: 470 } },
  });
  // The gesture receives its new callbacks through `setImmediate`.
  await new Promise((resolve) => setImmediate(resolve));
  act(() =>
    fireGestureHandler(getByGestureTestId('shot-chart-tap'), [
      { state: State.ACTIVE, x: x + 250, y: y + 52.5 },
    ]),
  );
}

describe('the chart', () => {
  test("draws each team's makes and misses", () => {
    render(createShots());
    const testIds = [`makes-${BOS}`, `misses-${BOS}`, `makes-${NYK}`, `misses-${NYK}`];
    expect(testIds.map(countMarks)).toEqual([2, 1, 1, 1]);
  });

  test('uses six paths for 200 shots', () => {
    render(createShots(buildPlays(...Array(200).fill('Q1 11:00 miss 101'))));
    expect(screen.UNSAFE_getAllByType(Path)).toHaveLength(6);
  });

  test('does not render again for a free throw', () => {
    render(createShots());
    const chartProps = getChartProps();
    screen.rerender(createShots(buildPlays(...PLAY_LINES, 'Q3 11:40 freeThrow 101')));
    expect(getChartProps() === chartProps).toBe(true);
  });

  test('draws a new shot', () => {
    render(createShots());
    screen.rerender(createShots(buildPlays(...PLAY_LINES, 'Q3 11:40 three 204')));
    expect(countMarks(`makes-${NYK}`)).toBe(2);
  });

  test('names the latest shot of a live game', () => {
    render(createShots());
    expect(screen.getByText('Latest shot · Q2 11:00')).toBeOnTheScreen();
  });

  test('names no shot after the game', () => {
    render(createShots(PLAYS, { gameFields: { status: 'Final' } }));
    expect(screen.getByText('Tap a shot to see the play.')).toBeOnTheScreen();
  });

  test('shows the play of a tapped shot', async () => {
    render(createShots());
    await tapCourt(-140, 230);
    expect(screen.getByText('Q1 11:20 M. Quill three')).toBeOnTheScreen();
  });

  test('returns to the latest shot on a tap away from any shot', async () => {
    render(createShots());
    await tapCourt(-140, 230);
    await tapCourt(0, 400);
    expect(screen.getByText(/^Latest shot/)).toBeOnTheScreen();
  });
});

describe('the zones', () => {
  test.each([
    'At the rim: Celtics 1 of 1, 100%; Knicks 1 of 1, 100%',
    'Above the break 3: Celtics 1 of 1, 100%; Knicks no shots',
    'All shots: Celtics 2 of 3, 67%; Knicks 1 of 2, 50%',
  ])('read "%s"', (name) => {
    render(createShots());
    expect(screen.getByRole('group', { name })).toBeOnTheScreen();
  });

  test('count a shot with no coordinates', () => {
    render(createShots([{ ...PLAYS[1], shot: { made: false, points: 3 } }]));
    expect(screen.getByRole('group', { name: /^Other threes: Celtics 0 of 1/ })).toBeOnTheScreen();
  });

  test('follow the filters', () => {
    render(createShots());
    selectOption('Celtics');
    selectOption('2nd Quarter');
    expect(screen.getByRole('group', { name: 'All shots: Celtics 1 of 2, 50%' })).toBeOnTheScreen();
  });
});

describe('the filters', () => {
  test.each([
    ['Knicks', '1 of 2'],
    ['1st Quarter', '2 of 3'],
  ])('narrow the chart to %s', (option, expected) => {
    render(createShots());
    selectOption(option);
    expect(getChartLabel()).toBe(`Shot chart: ${expected} made`);
  });

  test('narrow the chart to a player', () => {
    render(createShots());
    selectPlayer(/Ashby/);
    expect(getChartLabel()).toBe('Shot chart: 0 of 1 made');
  });

  test('offer only periods with a shot', () => {
    render(createShots());
    expect(getOptionLabels('Period')).toEqual(['All periods', '1st Quarter', '2nd Quarter']);
  });

  test('offer only players with a shot', () => {
    render(createShots());
    openPlayerSheet();
    expect(getOptionLabels('Player')).toEqual([
      'All players',
      'Ike Fenwick, 1 of 1',
      'Marlon Quill, 1 of 2',
      'Lev Ashby, 0 of 1',
      'Teo Đurković, 1 of 1',
    ]);
  });

  test('offer no player without a box score', () => {
    render(createShots(PLAYS, { detailFields: { players: [], lines: [] } }));
    expect(screen.queryByRole('button', { name: /^Player:/ })).toBeNull();
  });

  test('clear the player when the team changes', () => {
    render(createShots());
    selectPlayer(/Ashby/);
    selectOption('Celtics');
    expect(screen.getByRole('button', { name: 'Player: All players' })).toBeOnTheScreen();
  });

  test('return to all periods when the selected one loses its shots', () => {
    render(createShots());
    selectOption('2nd Quarter');
    screen.rerender(createShots(PLAYS.slice(0, 3)));
    expect(getChartLabel()).toBe('Shot chart: 2 of 3 made');
  });

  test('say when no shot matches', () => {
    render(createShots());
    selectOption('Knicks');
    selectOption('2nd Quarter');
    expect(screen.getByText(/^No shots match/)).toBeOnTheScreen();
  });
});

test.each([
  ['before the first shot', buildPlays('Q1 12:00 period'), /starts with the first shot/],
  ['for plays with only text', [aPlay()], /no shot locations/],
])('explains the missing chart %s', (_, plays, expected) => {
  render(createShots(plays));
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

describe('PlayerShots', () => {
  const createPlayerShots = (playerId: number, plays = PLAYS) => (
    <PlayerShots game={aLiveGame()} plays={plays} playerId={playerId} />
  );

  test("counts only the player's shots", () => {
    render(createPlayerShots(101));
    expect(screen.getByRole('group', { name: 'All shots: Celtics 1 of 2, 50%' })).toBeOnTheScreen();
  });

  test('renders nothing for a player with only free throws', () => {
    render(createPlayerShots(102));
    expect(screen.toJSON()).toBeNull();
  });

  test("does not render again for a teammate's shot", () => {
    render(createPlayerShots(101));
    const chartProps = getChartProps();
    screen.rerender(createPlayerShots(101, buildPlays(...PLAY_LINES, 'Q3 11:40 layup 102')));
    expect(getChartProps() === chartProps).toBe(true);
  });
});
