import findLast from 'lodash/findLast';
import uniq from 'lodash/uniq';
import without from 'lodash/without';
import type { Database, UpdatesTable } from '@server/db/schema';
import { anyOf } from '@server/db/write/statements';
import type { Write } from '@server/db/write/transaction';
import { findMentionedTeamIds } from '@server/feed/teamMentions';
import { loadTeamHistories, type TeamMembership } from './teamHistory';
import { saveUpdates } from './updates';

type NewsItem = Omit<UpdatesTable, 'otherTeamIds'>;

/** Returns the player's last team up to `time` and his first team after it. */
function findAdjacentTeamIds(history: TeamMembership[], time: number): number[] {
  const before = findLast(history, ({ seenAt }) => seenAt <= time);
  const after = history.find(({ seenAt }) => seenAt > time);
  return uniq([before, after].flatMap((membership) => membership?.teamId ?? []));
}

/** The first source that gives another team counts. A body may also name an opponent, so it is last. */
function findOtherTeamIds(trade: NewsItem, history: TeamMembership[] = []): number[] {
  const playerName = trade.playerName ?? '';
  const teamIdsBySource = [
    findMentionedTeamIds(trade.headline, playerName),
    findAdjacentTeamIds(history, Date.parse(trade.publishedAt)),
    findMentionedTeamIds(trade.body, playerName),
  ].map((teamIds) => without(teamIds, trade.teamId));
  return teamIdsBySource.find((teamIds) => teamIds.length > 0) ?? [];
}

/** Returns `news` with `otherTeamIds`, which is empty for anything but a trade. */
export async function addOtherTeamIds(db: Database, news: NewsItem[]): Promise<UpdatesTable[]> {
  const trades = news.filter(({ type }) => type === 'Trade');
  const playerIds = trades.flatMap(({ playerId }) => playerId ?? []);
  const histories = await loadTeamHistories(db, playerIds);
  return news.map((item) => {
    const history = item.playerId === null ? [] : histories[item.playerId];
    return { ...item, otherTeamIds: item.type === 'Trade' ? findOtherTeamIds(item, history) : [] };
  });
}

/** Derives the other teams of these players' reported trades again. */
export async function refreshTrades(write: Write, playerIds: number[]): Promise<void> {
  const stored = await write.db
    .selectFrom('updates')
    .selectAll()
    .where('type', '=', 'Trade')
    .where('derived', '=', false)
    .where('playerId', '=', anyOf(playerIds))
    .execute();
  await saveUpdates(write, await addOtherTeamIds(write.db, stored), stored);
}
