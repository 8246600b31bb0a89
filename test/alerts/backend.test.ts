import { getCachedGames } from '@/store/scoreboard';
import { HOUR, leagueDate, wallTime } from '@league/calendar';
import type { Game } from '@league/model';
import { aBoxScore, anInjuryReport, aRosterFile, type BoxRow } from '@test/fixtures/leagueFiles';
import { aFinalGame, aLiveGame, GAME_ID } from '@test/fixtures/model';
import { waitUntil } from '@test/support/waitUntil';
import { RESULT_BODY } from './support/alertBodies';
import { connectApp } from './support/connectApp';
import { buildTipFields } from './support/times';

// League files go through the real importer, PostgreSQL, server and stream.

const TIP_FIELDS = buildTipFields(Date.now() - 2 * HOUR);

function buildBoxFile(game: Game, rows?: BoxRow[]) {
  return { name: 'box.json', text: aBoxScore({ ...game, ...TIP_FIELDS }, rows) };
}

describe('an injury report that changes one player, clears one and repeats one', () => {
  function buildReport(statusByPlayer: Record<string, string>) {
    const today = leagueDate(Date.now());
    const rows = Object.entries(statusByPlayer).map(([player, status]) => [
      today,
      'BOS',
      player,
      status,
      'Knee',
    ]);
    return anInjuryReport(...rows);
  }

  const FIRST_REPORT = buildReport({
    'Quill, Marlon': 'Doubtful',
    'Marsh, Ike': 'Out',
    'Vane, Otis': 'Out',
  });
  const SECOND_REPORT = buildReport({
    'Quill, Marlon': 'Out',
    'Marsh, Ike': 'Available',
    'Vane, Otis': 'Out',
  });

  test('alerts only for the changed player', async () => {
    const { gateway, importInjuryReport } = await connectApp();
    await importInjuryReport(FIRST_REPORT);
    expect(gateway.delivered).toMatchObject([{ title: '3 injury updates' }]);
    await importInjuryReport(SECOND_REPORT);
    expect(gateway.delivered.slice(1)).toMatchObject([{ title: 'Marlon Quill is out' }]);
  });

  test('leaves one held alert for each player who is still injured', async () => {
    const quietStart = wallTime(Date.now() - HOUR, 'America/New_York').time;
    const quietEnd = wallTime(Date.now() + 2 * HOUR, 'America/New_York').time;
    const { gateway, importInjuryReport } = await connectApp({
      prefs: { quietOn: true, quietStart, quietEnd },
    });
    await importInjuryReport(FIRST_REPORT);
    await importInjuryReport(SECOND_REPORT);
    expect(gateway.pending.map(({ title }) => title).sort()).toEqual([
      'Marlon Quill is out',
      'Otis Vane is out',
    ]);
  });
});

test('a box score that beats an imported career high gives a milestone alert', async () => {
  const roster = {
    name: 'roster.csv',
    text: aRosterFile(['BOS', 101, 'Marlon', 'Quill', 7, 'G', 30, '', '']),
  };
  const { server, gateway } = await connectApp({
    files: [roster, buildBoxFile(aLiveGame(), [{ pts: 30 }])],
  });
  await server.load(buildBoxFile(aLiveGame({ clock: '3:50' }), [{ pts: 32 }]));
  await waitUntil(() =>
    expect(gateway.delivered).toMatchObject([
      { title: 'Marlon Quill', body: 'Career-high 32 points · Celtics at Knicks' },
    ]),
  );
});

test('a Final and its correction, each imported while the database connections are dropped, alert once', async () => {
  const { server, gateway, app } = await connectApp({ files: [buildBoxFile(aLiveGame())] });
  for (const awayScore of [102, 103]) {
    server.proxy.goAway();
    await server.load(buildBoxFile(aFinalGame({ awayScore })));
    server.proxy.comeBack();
    await app.runAction(() =>
      waitUntil(() => expect(getCachedGames().byId[GAME_ID].awayScore).toBe(awayScore)),
    );
  }
  expect(gateway.delivered).toMatchObject([{ type: 'end', body: RESULT_BODY }]);
  expect(gateway.pending).toEqual([]);
});
