import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import range from 'lodash/range';
import uniq from 'lodash/uniq';
import { gameFiles } from '@dev/league/files/json';
import { writeFiles } from '@dev/league/files/write';
import { readRecordedGames, readRecordedNight } from '@dev/league/recordings';
import { REPLAY_LEAD, replayNight } from '@dev/league/replay';
import { simulateSeason } from '@dev/league/simulator/season';
import { leagueDate, MINUTE, SECOND } from '@league/calendar';
import { teamId } from '@test/fixtures/model';
import { describeRecorded, recordedPath } from '@test/fixtures/recorded';
import { startDevBackend, type DevBackend } from './devBackend';

const now = Date.parse('2025-07-15T16:00:00Z');
let backend: DevBackend | undefined;

afterEach(async () => {
  await backend?.stop();
  backend = undefined;
});

/** Each line as it was recorded, down to the second. */
function expectRecordedLines(lines, { awayTeam, homeTeam }) {
  const played = [...awayTeam.players, ...homeTeam.players].filter((each) => each.played === '1');
  expect(lines.filter((line) => line.played)).toHaveLength(played.length);
  for (const { personId, statistics } of played) {
    expect(lines.find(({ playerId }) => playerId === personId)).toMatchObject({
      min: statistics.minutes.replace(/PT0?(\d+)M(\d+).*/, '$1:$2'),
      pts: statistics.points,
      reb: statistics.reboundsTotal,
      ast: statistics.assists,
      plusMinus: statistics.plusMinusPoints,
    });
  }
}

describe('a replay', () => {
  const games = [...simulateSeason(17, Date.parse('2024-03-02T00:00:00Z'))].slice(12);
  let folder: string;

  beforeAll(async () => {
    folder = await mkdtemp(path.join(tmpdir(), 'rimlight-replay-'));
    await writeFiles(folder, [
      ...games.slice(0, -1).flatMap((game) => gameFiles(game)),
      ...gameFiles(games.at(-1)!, 200),
      { name: 'boxscore_failed.json', text: '<Error>Access denied</Error>' },
    ]);
  });
  afterAll(() => rm(folder, { recursive: true }));

  it('takes the finished games of the date, or of the busiest night', async () => {
    expect(await readRecordedNight(folder)).toHaveLength(3);
    expect(await readRecordedNight(folder, '2024-03-03')).toHaveLength(1);
  });

  it('says what is wrong with a folder or a date', async () => {
    await expect(readRecordedNight(folder, '2024-03-02')).rejects.toThrow(
      'has no games on 2024-03-02, only on 2024-03-01, 2024-03-03.',
    );
    await expect(readRecordedNight(path.join(folder, 'missing'))).rejects.toThrow(
      'Cannot read the folder',
    );
    await expect(readRecordedNight(__dirname)).rejects.toThrow('has no finished game');
  });

  it('previews a game with its recorded arena and officials', async () => {
    const [recorded] = await readRecordedNight(folder, '2024-03-03');
    backend = await startDevBackend(replayNight([recorded], now, 30), now);
    const [{ id }] = (await backend.getGames()).games;
    expect(await backend.get(`/games/${id}/preview`)).toMatchObject({
      arena: { name: recorded.box.arena.arenaName },
      officials: recorded.box.officials.map(({ name }) => name),
    });
  });

  it('names no TV channel', async () => {
    const { outbox } = replayNight(await readRecordedGames(folder), now, 30);
    const { leagueSchedule } = JSON.parse(outbox.find(({ name }) => name === 'schedule.json').text);
    const listed = leagueSchedule.gameDates.flatMap((day) => day.games);
    expect(listed.map(({ broadcasters }) => broadcasters.nationalTvBroadcasters)).toEqual([
      [],
      [],
      [],
      [],
    ]);
  });

  it('divides the lead of a pre-game box score by its speed', () => {
    expect(replayNight(games, now, 30).pregameLeadMs).toBe(MINUTE);
  });

  it('plays a game as tonight’s, under a new id, from Scheduled to its recorded Final', async () => {
    const [recorded] = await readRecordedNight(folder, '2024-03-03');
    backend = await startDevBackend(replayNight([recorded], now, 30), now);
    const seen = [];
    for (const instant of range(now, now + 6 * MINUTE, 20 * SECOND)) {
      await backend.moveTo(instant);
      seen.push(...(await backend.getGames()).games);
    }

    const [first] = seen;
    expect(first).toMatchObject({
      date: leagueDate(now),
      tipTime: new Date(now + REPLAY_LEAD).toISOString(),
    });
    expect(first.id).not.toBe(Number(recorded.box.gameId));
    expect(uniq(seen.map(({ status }) => status))).toEqual([
      'Scheduled',
      'Live',
      'Halftime',
      'Final',
    ]);
    expectRecordedLines((await backend.get(`/games/${first.id}`)).lines, recorded.box);
  });
});

describeRecorded('the replay of 5 February 2025', () => {
  it('knows its players before the tip, and ends with Cleveland’s buzzer-beater and the recorded boxes', async () => {
    const night = await readRecordedNight(recordedPath('games'), '2025-02-05');
    backend = await startDevBackend(replayNight(night, now, 30), now);
    const statuses = async () => (await backend!.getGames()).games.map(({ status }) => status);
    expect(await statuses()).toEqual(Array(11).fill('Scheduled'));
    expect((await backend.get('/players')).players.length).toBeGreaterThan(22 * 14);

    await backend.moveTo(now + 5 * MINUTE);
    expect(await statuses()).toEqual(expect.arrayContaining(['Scheduled', 'Live']));
    await backend.moveTo(now + 12 * MINUTE);
    expect(await statuses()).toEqual(Array(11).fill('Final'));

    const { games } = await backend.getGames();
    const hostedBy = (id) =>
      backend!.get(`/games/${games.find((game) => game.homeTeamId === id)!.id}`);
    for (const { box } of night)
      expectRecordedLines((await hostedBy(box.homeTeam.teamId)).lines, box);
    const { plays } = await hostedBy(teamId('DET'));
    expect(plays.find(({ awayScore }) => awayScore === 118)).toMatchObject({
      clock: '0:00',
      homeScore: 115,
      isClutch: true,
    });
  });
});
