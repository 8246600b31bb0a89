import keyBy from 'lodash/keyBy';
import omit from 'lodash/omit';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import type { Ledger, PendingAlert } from '@/store/ledger';
import { HOUR } from '@league/calendar';
import type { Facts } from './facts';
import { getCopyGeneration, withLedgerGames } from './ledgerCopies';
import { afterQuiet, isQuiet } from './quietHours';
import { closeRule } from './rules/close';
import type { Cue, Rule } from './rules/cue';
import { correctsReminder, endRule, markPremature } from './rules/end';
import { injuryRule } from './rules/injury';
import { milestoneRule } from './rules/milestone';
import { startRule } from './rules/start';
import { updateTopics, wantedSince } from './topics';

/** Of several alerts at one instant, the earliest rule's makes the sound. */
const RULES: Rule[] = [closeRule, endRule, startRule, milestoneRule, injuryRule];

/** iOS keeps 64. */
const MOST_PENDING = 60;
const OLD_NEWS = 12 * HOUR;

interface Timed {
  cue: Cue;
  at: number;
}

const dueAt = ({ happensAt, lead = 0 }: Cue): number => happensAt - lead;

function isSpent(cue: Cue, ledger: Ledger, now: number): boolean {
  // Only past events are dropped, so a future `happensAt` means that the tip has moved.
  const dropped = cue.id in ledger.dropped && cue.happensAt <= now;
  return dropped || (cue.id in ledger.sent && !correctsReminder(cue, ledger));
}

/** When to deliver. A cue that is dropped is spent; one that is skipped may yet have its turn. */
function decide(cue: Cue, facts: Facts, ledger: Ledger): number | 'drop' | 'skip' {
  const { now, prefs, clock } = facts;
  const { lapsesAt = Infinity, keepsUntil = 0 } = cue;
  const due = dueAt(cue);
  const scheduled = ledger.pending[cue.id];
  const lapsed = !scheduled && now > Math.min(lapsesAt, due + OLD_NEWS);
  if (lapsed || isSpent(cue, ledger, now)) return 'skip';

  const since = wantedSince(cue, ledger.since);
  if (since === Infinity) return 'skip';
  const promised = scheduled && !scheduled.reminder === !cue.reminder;
  if (cue.happensAt <= since && !promised) return cue.ongoing ? 'skip' : 'drop';

  const soonest = Math.max(due, now);
  const at = afterQuiet(soonest, prefs, clock.zone);
  const metQuiet = at > soonest || isQuiet(due, prefs, clock.zone);
  if (!metQuiet || at < keepsUntil) return at;
  return cue.happensAt > now ? 'skip' : 'drop';
}

function createAlert(
  { cue, at }: Timed,
  sound: boolean,
  facts: Facts,
  ledger: Ledger,
): PendingAlert {
  const { now, favourites } = facts;
  const { id, type, title, link, teamIds, reminder, game, update } = cue;
  const teamId = teamIds.find((each) => favourites.includes(each)) ?? teamIds[0];
  const held = dueAt(cue) <= now && at > now;
  const body = cue.body(at);
  const copies = { game, update, generation: getCopyGeneration(cue, facts, ledger) };
  return { id, type, title, body, link, sound, at, teamId, reminder, held, ...copies };
}

/**
 * The ledger as it should be. Its `pending` holds every alert that should exist, soonest first,
 * and those for this very instant have `at` equal to `now`.
 */
export function plan(given: Facts, before: Ledger): Ledger {
  const facts = withLedgerGames(given, before);
  const ledger = { ...markPremature(before, facts), since: updateTopics(before.since, facts) };

  const timed: Timed[] = [];
  let { dropped } = ledger;
  for (const cue of RULES.flatMap((rule) => rule(facts, ledger))) {
    const verdict = decide(cue, facts, ledger);
    if (verdict === 'drop') dropped = { ...dropped, [cue.id]: facts.now };
    else if (verdict !== 'skip') timed.push({ cue, at: verdict });
  }

  const [dueNow, ahead] = partition(sortBy(timed, 'at'), ({ at }) => at === facts.now);
  const alerts = [...dueNow, ...ahead.slice(0, MOST_PENDING)].map((each, index, all) =>
    createAlert(each, each.at !== all[index - 1]?.at, facts, ledger),
  );
  const rescheduledIds = alerts.map(({ id }) => id).filter((id) => id in dropped);
  if (rescheduledIds.length > 0) dropped = omit(dropped, rescheduledIds);
  return { ...ledger, dropped, pending: keyBy(alerts, 'id') };
}
