import axios from 'axios';
import { act, screen, within } from 'expo-router/testing-library';
import { favouriteIds } from '@/store/favourites';
import { LeaguePanel } from '@dev/panel/LeaguePanel';
import { aFinalGame, aGame, aLiveGame, BOS, DEN, GAME_ID, LAL } from '@test/fixtures/model';
import { FixedLeague } from '@test/standIns/FixedLeague';
import { pass, renderApp } from '@test/support/renderApp';
import { pressControl } from '@test/support/userEvents';

const lateGame = aGame({
  id: 2,
  awayTeamId: LAL,
  homeTeamId: DEN,
  tipTime: '2027-01-13T03:30:00.000Z',
});
const rematch = { ...lateGame, id: 3, date: '2027-01-14', tipTime: '2027-01-15T03:30:00.000Z' };

async function openPanel(favourites = [], games = [aLiveGame(), lateGame, rematch]) {
  const league = new FixedLeague();
  games.forEach((game) => league.putGame(game));
  await renderApp('/settings', { league, favourites, SettingsPanel: LeaguePanel });
  return league;
}

describe('the dev league panel', () => {
  const post = jest.spyOn(axios, 'post');
  beforeEach(() => post.mockResolvedValue({ data: { message: 'Done.' } }));

  it('offers each team’s next game, and starts on a followed team’s', async () => {
    await openPanel([LAL]);
    const choices = within(screen.getByLabelText('Pick another game')).getAllByRole('radio');
    expect(choices).toHaveLength(2);
    expect(choices[0]).toHaveTextContent('LAL–DEN');

    await pressControl('button', 'Injury');
    expect(post.mock.lastCall[1]).toEqual({ id: lateGame.id, control: 'injury', side: 'away' });
    expect(screen.getByText('Done.')).toBeOnTheScreen();
  });

  it('defaults to a game that can still tip off when no team is followed', async () => {
    await openPanel();
    expect(screen.getByRole('button', { name: 'Tip off' })).toBeEnabled();
  });

  it('follows a team of the chosen game', async () => {
    await openPanel();
    await pressControl('radio', 'Lakers at Nuggets');
    await pressControl('checkbox', 'Nuggets');
    expect(favouriteIds()).toEqual([DEN]);
  });

  it('stays on a game that it ended, so a second tap ends no other', async () => {
    const league = await openPanel([BOS]);
    expect(screen.getByRole('button', { name: 'Postpone' })).toBeDisabled();
    await pressControl('button', 'End the game');
    expect(post.mock.lastCall[1]).toMatchObject({ id: GAME_ID, control: 'end' });

    act(() => void league.putGame(aFinalGame()));
    await pass();
    expect(screen.getByRole('button', { name: 'End the game' })).toBeDisabled();
  });

  it('says so when the dev league does not answer', async () => {
    post.mockRejectedValue(new Error('Network Error'));
    await openPanel();
    await pressControl('button', 'Milestone');
    expect(screen.getByText(/Is npm run dev still running/)).toBeOnTheScreen();
  });

  it('does not offer a playoff game that may not be needed', async () => {
    await openPanel([], [aLiveGame(), { ...lateGame, ifNecessary: true }]);
    expect(within(screen.getByLabelText('Pick another game')).getAllByRole('radio')).toHaveLength(
      1,
    );
  });

  it('jumps to the playoffs', async () => {
    await openPanel();
    await pressControl('button', 'Jump to the playoffs');
    expect(post.mock.lastCall[0]).toMatch(/\/playoffs$/);
    expect(screen.getByText('Done.')).toBeOnTheScreen();
  });

  it('says so when every game is over', async () => {
    await openPanel([], [aFinalGame()]);
    expect(screen.getByText(/No game is left to play/)).toBeOnTheScreen();
  });
});
