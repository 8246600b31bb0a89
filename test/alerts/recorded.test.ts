import { readFileSync } from 'node:fs';
import dayjs from 'dayjs';
import difference from 'lodash/difference';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { parse } from 'papaparse';
import type { LeagueGame } from '@dev/league/feed';
import { gameFiles, scheduleFile } from '@dev/league/files/json';
import { readRecordedGames } from '@dev/league/recordings';
import { DAY, leagueDate, MINUTE } from '@league/calendar';
import type { Game } from '@league/model';
import { TEAMS } from '@league/teams';
import { toGame } from '@server/db/read/rows';
import { describeRecorded, recordedPath } from '@test/fixtures/recorded';
import type { RecordedAlert } from '@test/standIns/RecordingGateway';
import { withStoredLeague, type StoredLeague } from '@test/support/storedLeague';
import { ZONES } from './support/arbitraries';
import { connectApp } from './support/connectApp';
import { findDeliveryTime, isQuietByWallClock } from './support/quietHoursOracle';
import { startScenario } from './support/scenario';
import { expandSummaries } from './support/summaries';

describeRecorded('the injury reports of 2026-02-08', () => {
  /** Rewrites the game date to today, because an alert for the original date has expired. */
  function readReport(time: string) {
    const today = dayjs(leagueDate(Date.now())).format('MM/DD/YYYY');
    const text = readFileSync(recordedPath('injuries', `2026-02-08_${time}.csv`), 'utf8');
    return text.replaceAll('02/08/2026', today);
  }

  function listInjuredPlayers(report: string) {
    const rows = parse<Record<string, string>>(report, { header: true }).data;
    return rows
      .filter(({ status, reason }) => status && status !== 'Available' && !/G League/.test(reason))
      .map(({ player }) => player.split(', ').reverse().join(' '));
  }

  test('the second alerts only for the players that it adds', async () => {
    const firstReport = readReport('1530');
    const secondReport = readReport('1815');
    const addedPlayers = difference(
      listInjuredPlayers(secondReport),
      listInjuredPlayers(firstReport),
    );
    expect(addedPlayers).not.toEqual([]);

    const { gateway, importInjuryReport } = await connectApp();
    await importInjuryReport(firstReport);
    const firstAlertCount = gateway.delivered.length;
    await importInjuryReport(secondReport);

    const alertedPlayers = expandSummaries(gateway.delivered.slice(firstAlertCount)).map(
      ({ title }) => title.split(' is ')[0],
    );
    expect(alertedPlayers.sort()).toEqual(addedPlayers.sort());
  });
});

describeRecorded('the games of 4–8 February 2025', () => {
  const ACTIONS_PER_SNAPSHOT = 100;
  const IMPORT_TIMEOUT_MS = 5 * MINUTE;
  const prefs = { quietOn: true, quietStart: '22:00', quietEnd: '07:00' };

  let recordings: LeagueGame[];
  let scheduledGames: Game[];
  const snapshots: { at: number; game: Game }[] = [];

  async function readGames({ db }: StoredLeague) {
    return (await db.selectFrom('games').selectAll().execute()).map(toGame);
  }

  /** Imports `recording` in stages, and returns the stored game after each stage. */
  async function importSnapshots(league: StoredLeague, recording: LeagueGame) {
    const { box, actions } = recording;
    const gameSnapshots = [];
    for (const actionCount of [...range(1, actions.length, ACTIONS_PER_SNAPSHOT), actions.length]) {
      await league.load(...gameFiles(recording, actionCount));
      const game = (await readGames(league)).find(({ id }) => id === Number(box.gameId))!;
      gameSnapshots.push({ at: Date.parse(actions[actionCount - 1].timeActual), game });
    }
    return gameSnapshots;
  }

  function buildExpectedAlert({ box, actions }: LeagueGame, zone: string) {
    const [loser, winner] = sortBy([box.homeTeam, box.awayTeam], 'score');
    const scoreline = `${winner.teamName} ${winner.score}, ${loser.teamName} ${loser.score}`;
    return {
      id: `end:${Number(box.gameId)}`,
      at: findDeliveryTime(Date.parse(actions.at(-1)!.timeActual), prefs, zone),
      body: expect.stringContaining(scoreline),
    };
  }

  beforeAll(async () => {
    const allRecordings = await readRecordedGames(recordedPath('games'));
    recordings = allRecordings.filter(({ box }) => box.gameTimeUTC.startsWith('2025-02'));
    await withStoredLeague(async (league) => {
      await league.load(scheduleFile(recordings));
      scheduledGames = await readGames(league);
      for (const recording of recordings)
        snapshots.push(...(await importSnapshots(league, recording)));
    });
  }, IMPORT_TIMEOUT_MS);

  describe.each(ZONES)('in %s', (zone) => {
    let delivered: RecordedAlert[];

    beforeAll(async () => {
      const { gateway, publishGame, advanceClockTo } = await startScenario({
        now: Date.parse('2025-02-04T12:00Z'),
        zone,
        games: scheduledGames,
        favourites: TEAMS.map(({ id }) => id),
        prefs,
      });
      for (const { at, game } of sortBy(snapshots, 'at')) {
        await advanceClockTo(at);
        await publishGame(game);
      }
      await advanceClockTo(Date.now() + DAY);
      delivered = gateway.delivered;
    });

    test('give 42 end alerts, each at the final buzzer or at 07:00', () => {
      const endAlerts = expandSummaries(delivered).filter(({ type }) => type === 'end');
      const expectedAlerts = recordings.map((recording) => buildExpectedAlert(recording, zone));
      expect(endAlerts).toHaveLength(42);
      expect(sortBy(endAlerts, 'id')).toMatchObject(sortBy(expectedAlerts, 'id'));
    });

    test('make one sound at each end of quiet hours that has alerts', () => {
      const heldAlerts = delivered.filter(({ at }) => isQuietByWallClock(at - 1, prefs, zone));
      const soundTimes = heldAlerts.filter(({ sound }) => sound).map(({ at }) => at);
      expect(soundTimes).toEqual(uniq(heldAlerts.map(({ at }) => at)));
    });
  });
});
