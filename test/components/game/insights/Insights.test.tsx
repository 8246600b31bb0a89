import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { MarginChart } from '@/components/game/flow/MarginChart';
import { Insights } from '@/components/game/insights/Insights';
import { useFanSide } from '@/components/game/useFanSide';
import { buildLiveGame, buildPlays, PLAYERS } from '@test/fixtures/fullGame';
import { aPlay } from '@test/fixtures/model';

jest.mock('@/components/game/useFanSide', () => ({ useFanSide: jest.fn() }));

// An icon whose font is not loaded sets state after the test.
jest.mock('expo-font', () => ({ isLoaded: () => true }));

/** Leaves 288 points for 48 minutes, so that one point is 10 seconds. */
const CHART_WIDTH = 316;
const PLAY_LINES = [
  'Q1 11:00 three 101',
  'Q1 7:00 out 101',
  'Q1 7:00 in 106',
  'Q1 2:00 layup 201',
  'Q2 9:00 out 106',
  'Q2 9:00 in 101',
  'Q2 8:00 layup 101',
];

/** Seven Celtics units. The last two have the fewest minutes. */
const ROTATION_LINES = [
  ...[
    ['Q1 10:00', 101, 106],
    ['Q1 8:00', 102, 107],
    ['Q1 6:00', 103, 101],
    ['Q1 4:00', 104, 102],
    ['Q1 2:00', 105, 103],
    ['Q1 1:00', 106, 104],
  ].flatMap(([time, outId, inId]) => [`${time} out ${outId}`, `${time} in ${inId}`]),
  'Q1 0:30 layup 101',
];

function createInsights(playLines = PLAY_LINES, { gameFields = {}, detailFields = {} } = {}) {
  const { game, stats } = buildLiveGame(buildPlays(...playLines));
  return (
    <Insights game={{ ...game, ...gameFields }} detail={{ game, ...stats, ...detailFields }} />
  );
}

function renderWithLayout(element) {
  render(element);
  fireEvent(screen.getByTestId('stint-chart'), 'layout', {
    nativeEvent: { layout: { width: CHART_WIDTH, height: 0 } },
  });
}

const getStintRow = (name: string) => screen.getByRole('button', { name: new RegExp(`^${name}:`) });
const getUnitLabels = () => screen.getAllByTestId('unit').map(({ props }) => props['aria-label']);
const getPlot = () => screen.UNSAFE_getByType(MarginChart).props.plot;

beforeEach(() => {
  jest.mocked(useFanSide).mockReturnValue('away');
});

test("takes pace from the box score's time when the game is ahead of it", () => {
  // 1.5 possessions a team in 16 minutes.
  render(createInsights(PLAY_LINES, { gameFields: { status: 'Final', period: 4, clock: '' } }));
  expect(screen.getByRole('group', { name: /^Pace: 4\.5,/ })).toBeOnTheScreen();
});

test.each([
  ['for plays with only text', createInsights(PLAY_LINES, { detailFields: { plays: [aPlay()] } })],
  ['without starters', createInsights(PLAY_LINES, { detailFields: { lines: [] } })],
  ['before the clock has run', createInsights(['Q1 12:00 period'])],
])('has no lineups %s', (_, element) => {
  render(element);
  expect(screen.queryByText('Lineups')).toBeNull();
});

describe('stints', () => {
  test('are read out with their times', () => {
    renderWithLayout(createInsights());
    expect(getStintRow('Quill')).toHaveAccessibleName(
      'Quill: 6 min 0 sec, plus-minus +5. On court Q1 12:00 to Q1 7:00, +3; Q2 9:00 to Q2 8:00, +2',
    );
  });

  test("start at their time on the margin's axis", () => {
    renderWithLayout(createInsights());
    const plot = getPlot();
    expect(within(getStintRow('Lomax')).getByTestId('stint')).toHaveStyle({
      left: plot.x(5 * 60) - plot.left,
    });
  });

  test('distinguish a player from a namesake who has not played', () => {
    const players = PLAYERS.map((player) =>
      player.id === 107 ? { ...player, lastName: 'Quill' } : player,
    );
    renderWithLayout(createInsights(PLAY_LINES, { detailFields: { players } }));
    expect(getStintRow('M. Quill')).toBeOnTheScreen();
  });

  test("start on the fan's team", () => {
    jest.mocked(useFanSide).mockReturnValue('home');
    renderWithLayout(createInsights());
    expect(getStintRow('Okafor-Villanueva')).toBeOnTheScreen();
  });

  test('follow the team tabs', () => {
    renderWithLayout(createInsights());
    fireEvent.press(screen.getByLabelText('Knicks'));
    expect(getStintRow('Ashby')).toHaveAccessibleName(/16 min 0 sec, plus-minus -3/);
  });

  test("are under a margin with the selected team's leads on top", () => {
    renderWithLayout(createInsights());
    fireEvent.press(screen.getByLabelText('Knicks'));
    const homeLead = 5;
    expect(getPlot().y(homeLead)).toBeLessThan(getPlot().y(0));
  });

  test('of a player on the bench do not render again for a new play', () => {
    renderWithLayout(createInsights());
    const rowProps = getStintRow('Lomax').props;
    screen.rerender(createInsights([...PLAY_LINES, 'Q2 7:40 layup 201']));
    expect(getStintRow('Lomax').props === rowProps).toBe(true);
  });
});

describe('units', () => {
  const finalGame = { gameFields: { status: 'Final' } };

  test('are listed with the most minutes first', () => {
    render(createInsights(PLAY_LINES, finalGame));
    expect(getUnitLabels()).toEqual([
      'Marsh, Fenwick, Castell, Brandt, Lomax: 10 min 0 sec, plus-minus -2',
      'Quill, Marsh, Fenwick, Castell, Brandt: 6 min 0 sec, plus-minus +5',
    ]);
  });

  test('are limited to five at first', () => {
    render(createInsights(ROTATION_LINES, finalGame));
    expect(getUnitLabels()).toHaveLength(5);
  });

  test('are all listed on request', () => {
    render(createInsights(ROTATION_LINES, finalGame));
    fireEvent.press(screen.getByRole('button', { name: 'Show all 7 units' }));
    expect(getUnitLabels()).toHaveLength(7);
  });

  test('always include the one on court in a live game', () => {
    render(createInsights(ROTATION_LINES));
    expect(getUnitLabels().slice(5)).toEqual([
      'Quill, Marsh, Fenwick, Castell, Tolliver: 0 min 30 sec, plus-minus +2. On court now',
    ]);
  });
});
