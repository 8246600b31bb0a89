import type { Page } from '@playwright/test';
import { buildBracket } from '@league/season/bracket';
import { POSTSEASON_GAMES, SERIES_ID } from '@test/fixtures/bracket';
import { aTracker, type Fan } from '@test/fixtures/fan';
import { buildLiveGame, buildPlays, OPENING_PLAYS } from '@test/fixtures/fullGame';
import { GAME_STATS } from '@test/fixtures/gameStats';
import { aBadge, aFinalGame, aGame, BOS, GAME_ID, LAL } from '@test/fixtures/model';
import {
  buildLeader,
  buildLogEntry,
  buildPastGame,
  buildSeasonAverages,
} from '@test/fixtures/season';
import { putSlate } from '@test/fixtures/slate';
import { UPDATES } from '@test/fixtures/updates';
import type { FixedLeague } from '@test/standIns/FixedLeague';

export interface Screen {
  path: string;
  /** Overrides `DEFAULT_FAN`. */
  fan?: Fan;
  /** The role and name of a control to click after the route has loaded. */
  control?: [role: 'tab' | 'button', name: string | RegExp];
  /** Appears only with the screen's content. In a list, use an early row: later ones get unmounted. */
  readyText: string | RegExp;
}

export const DEFAULT_FAN: Fan = {
  favourites: [BOS, LAL],
  saved: {
    prefs: { quietOn: true },
    trackers: { trackers: [aTracker(), aTracker({ id: 'prop', stat: 'PTS+REB', target: 30.5 })] },
  },
};

const FINAL_GAME_ID = GAME_ID - 100;
const SCHEDULED_GAME_ID = GAME_ID + 100;
const GAME_PATH = `/game/${GAME_ID}`;
const TEAM_PATH = `/team/${BOS}`;
const PLAYER_PATH = '/player/101';
const HIDING_FAN = { saved: { spoilers: { hideScores: true } } };
const WATCHING_FAN = { saved: { spoilers: { watchAlongs: { [GAME_ID]: { seq: 30, time: 0 } } } } };
const FRESH_INSTALL = { onboarded: false };

/** Every screen, segment, sheet and dialog of the app. */
export const SCREENS: Record<string, Screen> = {
  'Onboarding teams': { path: '/', fan: FRESH_INSTALL, readyText: 'Hawks' },
  'Onboarding alerts': {
    path: '/',
    fan: FRESH_INSTALL,
    control: ['button', /^Continue/],
    readyText: 'Skip',
  },
  Scores: { path: '/', readyText: 'Halftime' },
  'Summary before': { path: `/game/${SCHEDULED_GAME_ID}`, readyText: 'Starters' },
  'Summary during': { path: GAME_PATH, readyText: 'On Court' },
  'Summary after': { path: `/game/${FINAL_GAME_ID}`, readyText: 'Recap' },
  'Player sheet': { path: GAME_PATH, control: ['button', /^Marlon Quill/], readyText: 'DREB' },
  'Box score': { path: GAME_PATH, control: ['tab', 'Box score'], readyText: 'Totals' },
  'Play-by-play': { path: GAME_PATH, control: ['tab', 'Play-by-play'], readyText: '2nd Quarter' },
  'Top performers': {
    path: GAME_PATH,
    control: ['tab', 'Top performers'],
    readyText: 'GAME SCORE',
  },
  Flow: { path: GAME_PATH, control: ['tab', 'Flow'], readyText: /largest lead/i },
  Insights: { path: GAME_PATH, control: ['tab', 'Insights'], readyText: /true shooting/i },
  Shots: { path: GAME_PATH, control: ['tab', 'Shots'], readyText: 'By Zone' },
  'Covered scores': {
    path: '/',
    fan: HIDING_FAN,
    control: ['button', /worth watching/],
    readyText: 'Worth watching',
  },
  'Covered game': { path: GAME_PATH, fan: HIDING_FAN, readyText: 'in step with your replay' },
  'Watch along': { path: GAME_PATH, fan: WATCHING_FAN, readyText: 'On Court' },
  'Watch along clock': {
    path: GAME_PATH,
    fan: WATCHING_FAN,
    control: ['button', 'Set clock'],
    readyText: 'Seconds',
  },
  Teams: { path: '/teams', readyText: 'Atlanta Hawks' },
  'Teams search': { path: '/teams', control: ['button', 'Search'], readyText: 'Atlanta Hawks' },
  'Team games': { path: TEAM_PATH, readyText: 'Knicks' },
  'Team roster': { path: TEAM_PATH, control: ['tab', 'Roster'], readyText: '#44' },
  'Team depth chart': { path: TEAM_PATH, control: ['tab', /Depth/], readyText: 'Starter' },
  'Team alerts': {
    path: TEAM_PATH,
    control: ['button', /^Celtics alerts/],
    readyText: 'Milestones',
  },
  Player: { path: PLAYER_PATH, readyText: 'On court' },
  'Covered player': { path: PLAYER_PATH, fan: HIDING_FAN, readyText: 'Show averages' },
  Standings: { path: '/standings', readyText: 'STRK' },
  Leaders: { path: '/standings', control: ['tab', 'Leaders'], readyText: '38 games' },
  Playoffs: { path: '/standings', control: ['tab', 'Playoffs'], readyText: 'BOS wins 4-1' },
  Series: { path: `/series/${SERIES_ID}`, readyText: 'BOS leads 2-1' },
  Updates: { path: '/updates', readyText: 'Marlon Quill' },
  'Update filters': { path: '/updates', control: ['button', 'Filters'], readyText: 'Severity' },
  Update: { path: '/update/trade', readyText: 'second-round picks' },
  Tracker: { path: '/tracker', readyText: '30.5' },
  'Player picker': { path: '/track', readyText: 'Odell Marsh' },
  'Tracker form': { path: '/track?id=prop', readyText: 'PTS+REB+AST' },
  Paywall: { path: '/paywall', fan: { premium: 'ended' }, readyText: /Unlock.*\d/ },
  Settings: { path: '/settings', readyText: 'Clear all data' },
  'Quiet hours': { path: '/settings', control: ['button', /Start and end/], readyText: 'Cancel' },
  'Clear data': { path: '/settings', control: ['button', 'Clear all data'], readyText: 'Cancel' },
  Alerts: { path: '/alerts', readyText: 'Lakers at Nuggets' },
  'Not found': { path: '/nowhere', readyText: 'Go to Scores' },
  'Storage warning': {
    path: '/',
    fan: { saved: { prefs: { quietOn: 'corrupt' } } },
    readyText: "Couldn't read your data",
  },
};

export function populateLeague(league: FixedLeague) {
  const { game, stats } = buildLiveGame(buildPlays(...OPENING_PLAYS));
  putSlate(league)
    .putGame(game, { ...stats, badges: GAME_STATS.badges })
    .putUpdates([{ ...UPDATES[0], playerId: 101 }, ...UPDATES.slice(1)]);
  league.putGame(
    aFinalGame({ id: FINAL_GAME_ID, date: '2026-12-20', tipTime: null, endedAt: null }),
    stats,
  );
  league.putPreview(aGame({ id: SCHEDULED_GAME_ID, date: '2027-01-16', tipTime: null }), {
    arena: stats.arena,
    starters: stats.players.slice(0, 5),
    inactive: [{ ...stats.players[5], reason: 'Rest' }],
  });
  league.players = GAME_STATS.players;
  league.leaders = { pts: [buildLeader()] };
  league.playoffs = buildBracket(POSTSEASON_GAMES);
  league.depthChart = [{ teamId: BOS, position: 'PG', order: 1, playerId: 101 }];
  league.depthChartDerived = true;
  league.putCareer(101, {
    seasons: [
      buildSeasonAverages(),
      buildSeasonAverages({ season: '2025-26', gameType: 'Playoffs' }),
    ],
    games: [
      buildLogEntry(buildPastGame(2), { pts: 28, reb: 11, badges: [aBadge()] }),
      buildLogEntry(buildPastGame(9), { pts: 17, reb: 4 }),
    ],
  });
}

/** Expects `page` to be at `screen.path` already. */
export async function showScreen(page: Page, { control, readyText }: Screen) {
  if (control) await page.getByRole(control[0], { name: control[1] }).click();
  await page.getByText(readyText).filter({ visible: true }).first().waitFor();
}
