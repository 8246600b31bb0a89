import { fireEvent, screen, within } from 'expo-router/testing-library';
import PagerView from 'react-native-pager-view';
import { TeamScreen } from '@/components/team/TeamScreen';
import { MINUTE } from '@league/calendar';
import { aFinalGame, aLiveGame, aPlayer, BOS, LAL } from '@test/fixtures/model';
import { FixedLeague } from '@test/standIns/FixedLeague';
import { pass, renderApp } from '@test/support/renderApp';
import { pressControl } from '@test/support/userEvents';

const PAGE_INDEX = { games: 0, roster: 1, updates: 3 };

const getPager = () => screen.UNSAFE_getByType(PagerView);

async function openTeam() {
  const league = new FixedLeague()
    .putGame(aLiveGame())
    .putGame(aFinalGame({ id: 3, date: '2026-12-25', tipTime: null, homeTeamId: LAL }));
  league.players = [aPlayer()];
  await renderApp(`/team/${BOS}`, { league });
  return league;
}

async function swipeToPage(position: number) {
  fireEvent(getPager(), 'pageSelected', { nativeEvent: { position } });
  await pass();
}

async function countPollsInOneMinute(league: FixedLeague) {
  league.requests.length = 0;
  await pass(MINUTE);
  return league.requests.filter((request) => request.startsWith('/games?')).length;
}

test('the navigator renders the header', async () => {
  await openTeam();
  expect(screen.getByRole('heading', { name: 'Boston Celtics' })).toBeOnTheScreen();
  expect(within(screen.UNSAFE_getByType(TeamScreen)).queryByTestId('header')).toBeNull();
});

test('a press on a title moves the native pager', async () => {
  await openTeam();
  const setPage = jest.spyOn(getPager().instance, 'setPage');
  await pressControl('tab', 'Roster');
  expect(setPage).toHaveBeenCalledWith(PAGE_INDEX.roster);
});

test('a screen reader gets only the selected page', async () => {
  await openTeam();
  expect(screen.queryByTestId('roster-row')).toBeNull();

  await swipeToPage(PAGE_INDEX.roster);
  expect(screen.getByTestId('roster-row')).toBeOnTheScreen();
  expect(screen.queryByTestId('game-card')).toBeNull();
});

test('the next page is mounted before a swipe reveals it', async () => {
  await openTeam();
  expect(screen.getByTestId('roster-row', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a page stays mounted after a swipe away', async () => {
  await openTeam();
  await swipeToPage(PAGE_INDEX.roster);
  const row = screen.getByTestId('roster-row');
  await swipeToPage(PAGE_INDEX.updates);
  await swipeToPage(PAGE_INDEX.roster);
  expect(screen.getByTestId('roster-row') === row).toBe(true);
});

test('the selected month survives a swipe away', async () => {
  await openTeam();
  await pressControl('tab', 'Dec');
  await swipeToPage(PAGE_INDEX.updates);
  await swipeToPage(PAGE_INDEX.games);
  expect(screen.getByTestId('game-card')).toHaveTextContent(/Lakers/);
});

test('a page that is not selected does not poll', async () => {
  const league = await openTeam();
  await swipeToPage(PAGE_INDEX.roster);
  expect(await countPollsInOneMinute(league)).toBe(0);
});

test('a page polls again once it is selected', async () => {
  const league = await openTeam();
  await swipeToPage(PAGE_INDEX.roster);
  await swipeToPage(PAGE_INDEX.games);
  expect(await countPollsInOneMinute(league)).toBe(4);
});
