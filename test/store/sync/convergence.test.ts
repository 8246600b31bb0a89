import fc from 'fast-check';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import { selectStaleSince } from '@/store/dataAge';
import { gameResource } from '@/store/gameDetail';
import { getTeamGames, hasLoaded } from '@/store/games';
import { getPreviewResource } from '@/store/preview';
import { getEntry, useReplies } from '@/store/replies';
import {
  playersResource,
  standingsResource,
  teamResource,
  updatesResource,
} from '@/store/resources';
import { getCachedGames, getScoreboardSpan, scoreboard } from '@/store/scoreboard';
import { MINUTE, SECOND } from '@league/calendar';
import { getGameFields } from '@league/stream/gamePatch';
import { buildMilestone } from '@test/alerts/support/builders';
import {
  aFinalGame,
  aGame,
  aLine,
  aLiveGame,
  anUpdate,
  aPlayer,
  aStanding,
  BOS,
} from '@test/fixtures/model';
import { playsScoring } from '@test/fixtures/plays';
import { FixedLeague } from '@test/standIns/FixedLeague';
import { FaultyNetwork } from './FaultyNetwork';
import { advanceTimers, openScreen, reopenApp, startSync, stopSync } from './harness';

// Keeps each history reproducible from its seed.
jest.mock('lodash/random', () => (min, max) => (min + max) / 2);

const HISTORY_COUNT = Number(process.env.SYNC_HISTORIES ?? 200);
const GAME_IDS = [1, 2, 3];
/** The last is outside the scoreboard's dates. */
const DATES = ['2027-01-12', '2027-01-13', '2027-03-01'];
const SCREENS = [
  standingsResource,
  playersResource,
  teamResource(BOS),
  ...GAME_IDS.map(gameResource),
  ...GAME_IDS.map(getPreviewResource),
];

const gameId = fc.constantFrom(...GAME_IDS);
const noInput = fc.constant(null);

/** `count` is the step's index, which makes each change differ from all earlier ones. */
const STEPS = {
  play: {
    weight: 8,
    input: fc.record({ id: gameId, isFinal: fc.boolean(), hasMilestone: fc.boolean() }),
    run({ league, games }, { id, isFinal, hasMilestone }, count) {
      const fields = { id, date: games[id].date, homeScore: count };
      games[id] = isFinal ? aFinalGame(fields) : aLiveGame(fields);
      league.putGame(games[id], {
        lines: [aLine({ gameId: id, pts: count })],
        plays: playsScoring(times(count % 5, () => 2)),
        badges: hasMilestone ? [buildMilestone({ gameId: id })] : [],
      });
    },
  },
  changeLineOnly: {
    weight: 2,
    input: gameId,
    run({ league, games }, id, count) {
      if (games[id].status !== 'Live') return;
      league.putGame(games[id], { lines: [aLine({ gameId: id, reb: count })] });
    },
  },
  putPreview: {
    input: gameId,
    run: ({ league, games }, id, count) =>
      league.putPreview(games[id], { officials: [`${count}`] }),
  },
  moveGame: {
    input: fc.record({ id: gameId, date: fc.constantFrom(...DATES) }),
    run({ league, games }, { id, date }, count) {
      games[id] = { ...games[id], date, awayScore: count };
      league.putGame(games[id]);
    },
  },
  removeGame: { input: gameId, run: ({ league }, id) => league.removeGame(id) },
  importSchedule: {
    input: fc.constantFrom(...DATES),
    run: ({ league }, date) =>
      league.putGames(times(40, (index) => aGame({ id: 100 + index, date }))),
  },
  putUpdates: {
    weight: 2,
    input: fc.constantFrom(0, 1, 2, 50),
    run: ({ league }, length, count) =>
      league.putUpdates(times(length, (index) => anUpdate({ id: `${index}`, body: `${count}` }))),
  },
  putStandings: {
    input: noInput,
    run: ({ league }, _, count) => (league.standings = [aStanding({ wins: count })]),
  },
  putRoster: {
    input: noInput,
    run: ({ league }, _, count) => (league.players = [aPlayer({ id: count })]),
  },
  restoreBackup: {
    input: gameId,
    run: ({ league, games }, id) => league.restoreBackup(() => league.putGame(games[id])),
  },
  setStreaming: {
    weight: 2,
    input: fc.constantFrom(true, true, false),
    run({ league }, streaming) {
      league.streaming = streaming;
      league.stream.reconnect();
    },
  },
  toggleScreen: {
    weight: 5,
    input: fc.nat(SCREENS.length - 1),
    run({ network, openScreens }, index) {
      const resource = SCREENS[index];
      openScreens.get(resource)?.();
      if (!openScreens.delete(resource)) openScreens.set(resource, openScreen(network, resource));
    },
  },
  reopenApp: { input: noInput, run: reopenApp },
};

const stepArbitrary = fc.oneof(
  ...Object.entries(STEPS).map(([name, { weight = 1, input }]) => ({
    weight,
    arbitrary: fc.record({
      name: fc.constant(name),
      input,
      pause: fc.oneof(fc.nat(500), fc.nat(20 * SECOND)),
    }),
  })),
);
const faultArbitrary = fc.record({
  kind: fc.constantFrom('none', 'none', 'none', 'delay', 'delay', 'drop', 'repeat'),
  delay: fc.nat(7 * SECOND),
});
const historyArbitrary = fc.record({
  steps: fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
  faults: fc.array(faultArbitrary, { maxLength: 150, size: 'max' }),
});

/** A change to lines alone raises a revision that only the game's own reply carries. */
const omitRevisions = (games) => sortBy(games, 'id').map((game) => [game.id, getGameFields(game)]);

async function expectScoreboardToMatch(league) {
  const { from, days } = getScoreboardSpan();
  const { body } = await league.getGames(from, days);
  const cached = getCachedGames();
  const games = Object.values(cached.byId).filter(({ date }) => hasLoaded(cached, date));
  const milestones = cached.milestones.filter(({ gameId: id }) => games.includes(cached.byId[id]));
  expect(omitRevisions(games)).toEqual(omitRevisions(body.games));
  expect(milestones).toEqual(sortBy(body.milestones, 'gameId'));
}

async function expectResourceToMatch(league, resource) {
  const { body } = await resource.fetch(league, {});
  const { data } = getEntry(resource);
  if (body?.team) {
    expect(data.roster).toEqual(body.roster);
    const games = getTeamGames(getCachedGames(), BOS, data.games);
    expect(omitRevisions(games)).toEqual(omitRevisions(body.games));
  } else {
    expect(data).toEqual(body && omit(body, 'playsFrom'));
  }
}

async function runHistory({ steps, faults }) {
  const league = new FixedLeague();
  const network = new FaultyNetwork(league, [...faults]);
  const games = Object.fromEntries(GAME_IDS.map((id) => [id, aGame({ id })]));
  const simulation = { league, network, games, openScreens: new Map() };
  league.putGames(Object.values(games));
  startSync(network);

  for (const [index, { name, input, pause }] of steps.entries()) {
    STEPS[name].run(simulation, input, index);
    league.now += pause;
    await advanceTimers(pause);
  }

  network.faults = [];
  league.streaming = true;
  league.stream.sendHeartbeat();
  // An old reply of `/games` or a team cannot be told from a current one, so it takes a refresh.
  if (network.hasRepeatedReply) reopenApp();
  await advanceTimers(2 * MINUTE);

  const resources = [updatesResource, ...simulation.openScreens.keys()];
  await expectScoreboardToMatch(league);
  for (const resource of resources) await expectResourceToMatch(league, resource);
  expect(selectStaleSince(useReplies.getState(), [scoreboard, ...resources], [])).toBeUndefined();
}

test(
  'the app ends equal to the server after dropped, repeated and delayed messages and replies',
  async () => {
    const property = fc.asyncProperty(historyArbitrary, runHistory).afterEach(async () => {
      await stopSync();
      jest.clearAllTimers();
      // The storage mock retains the arguments of every call.
      jest.clearAllMocks();
    });
    await fc.assert(property, { seed: 2027, numRuns: HISTORY_COUNT });
  },
  HISTORY_COUNT * SECOND,
);
