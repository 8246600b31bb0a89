import countBy from 'lodash/countBy';
import uniq from 'lodash/uniq';
import { formatCount } from '@/format/stats';
import type { AlertEvent } from '@/store/alertEvent';
import type { LedgerAlert } from '@/store/ledger';
import { isQuiet, spansNight } from './quietHours';
import { formatAlert, formatTitle, type AlertContent, type WordingContext } from './wording';

const MIN_SUMMARY_SIZE = 3;
const MAX_LISTED_TITLES = 2;

/** What one notification or banner shows: a single alert, or a summary of several. */
export type AlertGroup = readonly [LedgerAlert, ...LedgerAlert[]];

const NOUNS: Record<AlertEvent['kind'], string> = {
  start: 'tip-off',
  tipMoved: 'correction',
  reminder: 'game reminder',
  result: 'result',
  resultWithdrawn: 'correction',
  close: 'close game',
  injury: 'injury update',
  milestone: 'milestone',
  target: 'reached target',
  text: 'alert',
};

/** Joins three or more alerts of one instant into a summary. Keeps the order of `alerts`. */
export function groupAlerts(alerts: readonly LedgerAlert[]): AlertGroup[] {
  const groupsByTime = new Map<number, AlertGroup>();
  for (const alert of alerts) {
    const group = groupsByTime.get(alert.at);
    groupsByTime.set(alert.at, group ? [...group, alert] : [alert]);
  }
  return [...groupsByTime.values()].flatMap((group): AlertGroup[] => {
    return group.length >= MIN_SUMMARY_SIZE ? [group] : group.map((alert) => [alert]);
  });
}

function formatQuietSuffix(at: number, { prefs, clock }: WordingContext): string {
  const isEndOfQuiet = isQuiet(at - 1, prefs, clock.zone);
  if (!isEndOfQuiet) return '';
  return spansNight(prefs) ? ' overnight' : ' during quiet hours';
}

function listTitles(group: AlertGroup): string {
  const titles = uniq(group.map(({ event }) => formatTitle(event)));
  const unlistedCount = titles.length - MAX_LISTED_TITLES;
  const listedTitles = titles.slice(0, MAX_LISTED_TITLES).join(' · ');
  return unlistedCount > 0 ? `${listedTitles} · ${unlistedCount} more` : listedTitles;
}

export function formatGroup(group: AlertGroup, context: WordingContext): AlertContent {
  if (group.length === 1) return formatAlert(group[0], context);

  const countsByNoun = countBy(group, ({ event }) => NOUNS[event.kind]);
  const counts = Object.entries(countsByNoun).map(([noun, count]) => formatCount(count, noun));
  const suffix = formatQuietSuffix(group[0].at, context);
  return counts.length === 1
    ? { title: counts[0] + suffix, body: listTitles(group), link: '/alerts' }
    : { title: `${group.length} alerts${suffix}`, body: counts.join(' · '), link: '/alerts' };
}
