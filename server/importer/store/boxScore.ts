import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import isMatch from 'lodash/isMatch';
import keyBy from 'lodash/keyBy';
import { HOUR } from '@league/calendar';
import { anyOf, upsert } from '@server/db/write/statements';
import type { Write } from '@server/db/write/transaction';
import type { BoxLine, BoxScore } from '@server/feed/boxScore';
import { isOutdated, withReport } from '../evidence';
import { updateGames, type GameDraft } from '../games';
import { storeBoxPlayers } from './players';

const BADGE_STATS = ['pts', 'reb', 'ast', 'stl', 'blk'] as const;
const PLAYER_FIELDS = [
  'playerId',
  'teamId',
  'firstName',
  'lastName',
  'position',
  'jersey',
] as const;
const LONGEST_GAME = 5 * HOUR;

function playersIn(lines: BoxLine[]): unknown[] {
  return lines.map((line) => PLAYER_FIELDS.map((field) => line[field]));
}

async function replaceLines(
  { db, at }: Write,
  draft: GameDraft,
  { lines, tipTime }: BoxScore,
): Promise<void> {
  const stored = await db
    .selectFrom('lines')
    .selectAll()
    .where('gameId', '=', draft.id)
    .orderBy('boxOrder')
    .execute();
  const storedByPlayer = keyBy(stored, 'playerId');
  const now = new Date(Math.min(Date.parse(at), Date.parse(tipTime) + LONGEST_GAME)).toISOString();

  const changed = lines.flatMap((line) => {
    const old = storedByPlayer[line.playerId];
    if (old && isMatch(old, line)) return [];
    const hasSameStats = old && BADGE_STATS.every((stat) => old[stat] === line[stat]);
    return { ...line, statsChangedAt: hasSameStats ? old.statsChangedAt : now };
  });
  await upsert(db, 'lines', ['gameId', 'playerId'], changed);

  const gone = differenceBy(stored, lines, 'playerId').map(({ playerId }) => playerId);
  if (gone.length) {
    const ofGame = db.deleteFrom('lines').where('gameId', '=', draft.id);
    await ofGame.where('playerId', '=', anyOf(gone)).execute();
  }

  draft.detailChanged = changed.length + gone.length > 0;
  draft.playersChanged = !isEqual(playersIn(stored), playersIn(lines));
  draft.playersToReview = [...changed.map(({ playerId }) => playerId), ...gone];
}

export function storeBoxScore(write: Write, boxScore: BoxScore): Promise<void> {
  return updateGames(write, [boxScore.report], async (draft, report) => {
    const hasStats = report.progress.period > 0 && boxScore.lines.length > 0;
    if (hasStats && !isOutdated(report, draft.evidence.reports)) {
      await replaceLines(write, draft, boxScore);
      await storeBoxPlayers(write, boxScore);
    }
    draft.evidence = withReport(draft.evidence, report);
  });
}
