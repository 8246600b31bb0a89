import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { updateLink } from '@/format/updates';
import { SECOND } from '@league/calendar';
import { anUpdate, DEN, NYK } from '@test/fixtures/model';
import { DERIVED_MOVE, UPDATES } from '@test/fixtures/updates';
import { FixedLeague } from '@test/standIns/FixedLeague';
import { pass, renderApp } from '@test/support/renderApp';
import { pressControl } from '@test/support/userEvents';
import { labelsOf, slowDown } from './steps';

// Metro bundles the sheet from its source. Its prebuilt copy's worklets capture whole modules.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));

const [, INJURY] = UPDATES;
const CLEARED = 'Stevan Đurović is no longer on the injury report';

const aLeague = () => new FixedLeague().putUpdates(UPDATES);
const headlines = () =>
  labelsOf('update-row')
    .map((label) => label.split(', ')[0])
    .sort();

async function search(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search player, team or headline'), text);
  await pass();
}

test('lists injuries, trades and lineup changes, and opens one', async () => {
  await renderApp('/updates', { league: aLeague() });
  expect(labelsOf('update-row').slice(-3)).toEqual([
    'T.J. Quell Jr. is out, Left Ankle; Sprain, Knicks, Injury, 9:00 PM',
    'Celtics add a centre from the Nuggets, Celtics, Trade, Jan 10',
    'A smaller starting five without a shootout, Lakers, Lineup, Jan 9',
  ]);

  await pressControl('button', /add a centre/);
  expect(screen.getByText('Denver receives two second-round picks.')).toBeOnTheScreen();
  expect(screen.getByText('Published at 12:05 PM on Sun, Jan 10')).toBeOnTheScreen();
});

test('a suspension is not headed "Injury"', async () => {
  const suspension = anUpdate({ body: 'League Suspension' });
  await renderApp(updateLink(suspension), { league: new FixedLeague().putUpdates([suspension]) });
  expect(screen.getByText('Suspension · Out')).toBeOnTheScreen();
  expect(screen.queryByText(/Injury/)).toBeNull();
});

test('a trade links to each of its teams', async () => {
  const trade = anUpdate({ type: 'Trade', otherTeamIds: [DEN] });
  await renderApp(updateLink(trade), { league: new FixedLeague().putUpdates([trade]) });
  expect(screen.getByLabelText('Boston Celtics')).toBeOnTheScreen();
  expect(screen.getByLabelText('Denver Nuggets')).toBeOnTheScreen();
});

describe('a derived move', () => {
  const createLeague = () => new FixedLeague().putUpdates([DERIVED_MOVE]);

  test('is labelled in its row', async () => {
    await renderApp('/updates', { league: createLeague() });
    expect(screen.getByText('Celtics · Nuggets · Move · From box scores')).toBeOnTheScreen();
  });

  test('is labelled in its detail, which never says "trade"', async () => {
    await renderApp(updateLink(DERIVED_MOVE), { league: createLeague() });
    expect(screen.getByText('Move · From box scores')).toBeOnTheScreen();
    expect(screen.queryByText(/trade/i)).toBeNull();
  });
});

describe("the player's name in an update", () => {
  test('opens his page', async () => {
    const league = new FixedLeague().putUpdates([DERIVED_MOVE]);
    const app = await renderApp(updateLink(DERIVED_MOVE), { league });
    await pressControl('button', 'Marlon Quill');
    expect(app.getPathname()).toBe('/player/101');
  });

  test('is not a link if he has no id', async () => {
    await renderApp(updateLink(INJURY), { league: aLeague() });
    expect(screen.getByText(INJURY.headline)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: INJURY.playerName })).toBeNull();
  });
});

describe('"My teams"', () => {
  async function selectMyTeams(favourites: number[]) {
    const app = await renderApp('/updates', { league: aLeague(), favourites });
    await pressControl('checkbox', 'My teams');
    return app;
  }

  test('shows only the updates of followed teams', async () => {
    await selectMyTeams([NYK, DEN]);
    expect(headlines()).toEqual(['Jean-Luc Ashby-Vale is day-to-day', 'T.J. Quell Jr. is out']);
  });

  test('combines with the search', async () => {
    await selectMyTeams([NYK, DEN]);
    await search('out');
    expect(headlines()).toEqual(['T.J. Quell Jr. is out']);
  });

  test('is turned off by "Show all updates"', async () => {
    await selectMyTeams([NYK]);
    await search('durovic');
    await pressControl('button', 'Show all updates');
    expect(headlines()).toHaveLength(UPDATES.length);
  });

  test('links to the Teams tab if no team is followed', async () => {
    const app = await selectMyTeams([]);
    await pressControl('button', 'Follow teams');
    expect(app.getPathname()).toBe('/teams');
  });
});

test("filters in a sheet that the system's back button closes", async () => {
  await renderApp('/updates', { league: aLeague() });
  await pressControl('button', 'Filters');
  await pressControl('checkbox', 'Out');
  await pressControl('checkbox', 'Boston Celtics');
  expect(screen.getByRole('radio', { name: 'Injury' })).toBeChecked();

  fireEvent(screen.getByText('2 updates'), 'requestClose');
  expect(screen.queryByText('Done')).toBeNull();
  expect(screen.getByText('Injury · Out · Celtics')).toBeOnTheScreen();
  expect(headlines()).toEqual(['Marlon Quill is out', 'Stevan Đurović is out']);

  // Quell plays for another team, and Quill must not stand in for him.
  await search('quell');
  expect(screen.getByText('No matching updates')).toBeOnTheScreen();
  await pressControl('button', 'Show all updates');
  expect(headlines()).toHaveLength(UPDATES.length);
});

test('says when results are only near the search', async () => {
  await renderApp('/updates', { league: aLeague() });
  await search('durovic');
  expect(screen.queryByText(/No exact match/)).toBeNull();
  await search('djurovic');
  expect(screen.getByText(/No exact match/)).toBeOnTheScreen();
  expect(headlines()).toEqual(['Stevan Đurović is out']);
});

test('a search takes in items from the stream', async () => {
  const league = new FixedLeague().putUpdates(UPDATES.slice(1));
  await renderApp('/updates', { league });
  await search('celtics out');
  await act(async () => league.putUpdates(UPDATES));
  expect(headlines()).toEqual(['Marlon Quill is out', 'Stevan Đurović is out']);
});

describe('when a new update arrives', () => {
  test('the native list anchors its rows, except at the top', async () => {
    await renderApp('/updates', { league: aLeague() });
    expect(screen.getByTestId('update-list')).toHaveProp('maintainVisibleContentPosition', {
      minIndexForVisible: 0,
      autoscrollToTopThreshold: expect.any(Number),
    });
  });

  test('each row keeps its native view, which is the anchor', async () => {
    const league = aLeague();
    await renderApp('/updates', { league });
    const [firstRow] = screen.getAllByTestId('update-row');
    const newUpdate = anUpdate({ id: 'new', publishedAt: '2027-01-13T02:00:01.000Z' });
    await act(async () => league.putUpdates([newUpdate, ...UPDATES]));
    expect(screen.getAllByTestId('update-row').indexOf(firstRow)).toBe(1);
  });
});

describe.each(['Updates', 'Scores'])(
  '"See the latest updates", in the stack of the %s tab,',
  (tab) => {
    async function seeLatestAfterSearch() {
      const app = await renderApp('/updates', { league: aLeague() });
      await search('lokic');
      await pressControl('button', /add a centre/);
      if (tab !== 'Updates') await pressControl('tab', tab);
      await act(async () => router.push('/update/removed'));
      await pass(SECOND);
      await pressControl('button', 'See the latest updates');
      return app;
    }

    test("returns to the fan's own list", async () => {
      const app = await seeLatestAfterSearch();
      expect(app.getPathname()).toBe('/updates');
      expect(headlines()).toEqual(['Celtics add a centre from the Nuggets']);
    });

    test('closes the missing update', async () => {
      await seeLatestAfterSearch();
      expect(screen.queryByText('Update not found', { includeHiddenElements: true })).toBeNull();
    });

    test('leaves the Updates tab able to keep an open update', async () => {
      const app = await seeLatestAfterSearch();
      await pressControl('button', /add a centre/);
      await pressControl('tab', 'Scores');
      await pressControl('tab', 'Updates');
      expect(app.getPathname()).toBe('/update/trade');
    });
  },
);

describe('a link to an injury', () => {
  test('shows it, and then that it has been cleared', async () => {
    const league = aLeague();
    const app = await renderApp(updateLink(INJURY), { league });
    expect(screen.getByText('Injury · Out')).toBeOnTheScreen();
    expect(screen.getByText('Left Ankle; Sprain')).toBeOnTheScreen();

    await act(async () => league.putUpdates(UPDATES.slice(2)));
    expect(screen.getByText(CLEARED)).toBeOnTheScreen();
    await pressControl('button', 'See the latest updates');
    expect(app.getPathname()).toBe('/updates');
  });

  test("shows the player's newer report in its place", async () => {
    await renderApp(updateLink({ ...INJURY, id: 'earlier' }), { league: aLeague() });
    expect(screen.getByText('That report has been replaced by this one.')).toBeOnTheScreen();
    expect(screen.getByText('Stevan Đurović is out')).toBeOnTheScreen();
  });

  test('never calls it cleared on the word of an older feed', async () => {
    const league = new FixedLeague();
    await renderApp('/', { league });
    league.down = true;
    slowDown(league.putUpdates(UPDATES), 'getUpdates');

    await act(async () => router.navigate(updateLink(INJURY)));
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    await pass(SECOND);
    expect(screen.getByText("Couldn't load this update")).toBeOnTheScreen();

    league.down = false;
    await pressControl('button', 'Retry');
    await pass(SECOND);
    expect(screen.getByText('Stevan Đurović is out')).toBeOnTheScreen();
  });
});
