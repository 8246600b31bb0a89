import { readdirSync, readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import countBy from 'lodash/countBy';
import differenceBy from 'lodash/differenceBy';
import { parse } from 'papaparse';
import { getSeriesGameIds } from '@league/series';
import { readFeed } from '@server/feed/readFeed';
import { aSchedule } from '@test/fixtures/leagueFiles';
import { aGame } from '@test/fixtures/model';
import { describeRecorded, recordedPath } from '@test/fixtures/recorded';
import { setNow, setUpLeague } from './harness';
import { fromASpreadsheet } from './resave';

const COPIED_AT = '2026-12-01T00:00:00Z';

const textOf = (...parts: string[]) => readFileSync(recordedPath(...parts), 'utf8');
const textsIn = (folder: string) =>
  readdirSync(recordedPath(folder)).map((name) => textOf(folder, name));

describeRecorded('recorded league files', () => {
  const league = setUpLeague();

  async function servedAfter(texts: string[]) {
    await league.clear();
    for (const text of texts) await league.importFile(text, { modifiedAt: COPIED_AT });
    return league.served();
  }

  it('give the same result from scoreboards, mid-game files and the schedule in any order', async () => {
    const texts = ['scoreboards', 'mid-game', 'schedule'].flatMap(textsIn);
    const expected = await servedAfter(texts);
    expect(new Set(expected.games.map(({ status }) => status)).size).toBe(5);
    const shuffles = fc.sample(fc.shuffledSubarray(texts, { minLength: texts.length }), {
      seed: 4,
      numRuns: 4,
    });
    for (const order of [[...texts].reverse(), ...shuffles]) {
      expect(await servedAfter(order)).toEqual(expected);
    }
  });

  it('give the same Final from each play-by-play as from its box score', () => {
    const feeds = textsIn('games').map((text) => readFeed(Buffer.from(text)));
    const byBox = feeds.flatMap((feed) => feed.boxScore?.report.progress ?? []);
    expect(byBox).toHaveLength(44);
    expect(feeds.flatMap((feed) => feed.playByPlay?.progress ?? [])).toEqual(byBox);
  });

  it('let results move the dates that the schedule had wrong, in either order', async () => {
    const texts = [...textsIn('schedule'), textOf('seasons/2024-25/results.csv')];
    const served = await servedAfter(texts);
    expect(served.games.filter(({ status }) => status === 'Final')).toHaveLength(1230);
    // 30 games were undecided in the schedule, and 18 moved.
    expect(served.games.filter(({ tipTime }) => tipTime === null)).toHaveLength(30 + 18);
    expect(await servedAfter(texts.reverse())).toEqual(served);
  });

  it('give the same rosters, injuries and results as they are and resaved', async () => {
    const texts = [
      textOf('rosters.csv'),
      ...textsIn('injuries'),
      textOf('seasons/2023-24/results.csv'),
    ];
    const served = await servedAfter(texts);
    expect(served.players).toHaveLength(522);
    expect(served.updates.length).toBeGreaterThan(50);
    expect(await servedAfter(texts.map(fromASpreadsheet))).toEqual(served);
  });

  it('make new injury items only for the players that a later report adds', async () => {
    const reports = ['1530', '1815'].map((time) => textOf(`injuries/2026-02-08_${time}.csv`));
    const [early, late] = reports.map((text) =>
      parse(text.trim(), { header: true }).data.filter(
        ({ status, reason }) => status !== 'Available' && !reason.startsWith('G League'),
      ),
    );
    await league.put(textOf('rosters.csv'), reports[0]);
    const before = await league.updates();
    await league.put(reports[1]);
    const after = await league.updates();

    expect(before).toHaveLength(early.length);
    expect(after).toEqual(expect.arrayContaining(before));
    expect(
      differenceBy(after, before, 'id')
        .map(({ body }) => body)
        .sort(),
    ).toEqual(
      differenceBy(late, early, 'player')
        .map(({ reason }) => reason)
        .sort(),
    );
  });

  it.each([
    ['full-schedules/2020-21_complete.json', { Final: 1221 }],
    ['full-schedules/2025-26_march.json', { Final: 1007, Scheduled: 302 }],
    ['frames/team_games_2019-20.csv', { Final: 1241 }],
  ])('give every decided game of %s', async (name, expectedCounts) => {
    await league.put(textOf(name));
    expect(countBy(await league.rows('games'), 'status')).toEqual(expectedCounts);
  });

  it.each(['2021-22', '2023-24'])('leave no unplayed game of the %s playoffs', async (season) => {
    const results = textOf(`playoffs/${season}.csv`);
    const { games } = await servedAfter([results]);
    const allSevenGames = games
      .filter(({ id }) => id % 10 === 1)
      .flatMap(({ id: firstId, homeTeamId, awayTeamId }) =>
        getSeriesGameIds(firstId).map((id) => aGame({ id, homeTeamId, awayTeamId })),
      );
    expect(allSevenGames).toHaveLength(15 * 7);
    expect((await servedAfter([aSchedule(...allSevenGames), results])).games).toEqual(games);
  });

  it('give the same players and injuries when rebuilt nine days later', async () => {
    const importOn = async (instant: string) => {
      setNow(instant);
      await league.clear();
      await league.importFile(textOf('rosters.csv'), { modifiedAt: '2025-02-01T12:00:00Z' });
      for (const text of textsIn('games').filter((each) => !each.includes('"actions"'))) {
        await league.importFile(text, { modifiedAt: '2026-02-08T12:00:00Z' });
      }
      const report = textOf('injuries/2026-02-08_1530.csv');
      await league.importFile(report, { modifiedAt: '2026-02-08T20:30:00Z' });
      return league.served();
    };
    const expected = await importOn('2026-02-08T21:00:00Z');
    expect(await importOn('2026-02-17T21:00:00Z')).toEqual(expected);
  });

  it('refuse what a failed download leaves behind', async () => {
    await expect(league.put(...textsIn('not-data'))).rejects.toThrow('failed download');
  });
});
