import unionBy from 'lodash/unionBy';
import { ailmentOf, updateLink } from '@/format/updates';
import type { Ledger } from '@/store/ledger';
import type { Update } from '@league/model';
import { teamById } from '@league/teams';
import { happenedAt, type Facts } from '../facts';
import type { Rule } from './cue';

/**
 * The server lists one injury a player, so one that leaves the list was changed or cleared.
 * A list of the same generation from before the injury shows neither.
 */
function currentInjuries(facts: Facts, { pending }: Ledger): Update[] {
  const list = facts.updates;
  const newer = Object.values(pending).flatMap(({ update, generation }) => {
    if (!update) return [];
    if (!list) return [update];
    const isAfterList = Date.parse(update.publishedAt) > Date.parse(list.updatedAt);
    return generation === facts.generation && isAfterList ? [update] : [];
  });
  return unionBy(
    list?.updates.filter(({ type }) => type === 'Injury'),
    newer,
    'id',
  );
}

export const injuryRule: Rule = (facts, ledger) =>
  currentInjuries(facts, ledger).map((update) => ({
    id: `injury:${update.id}`,
    type: 'injury',
    title: update.headline,
    link: updateLink(update),
    teamIds: [update.teamId],
    update,
    happensAt: happenedAt(update.publishedAt, facts),
    keepsUntil: Infinity,
    body: () => [teamById(update.teamId)?.name, ailmentOf(update)].filter(Boolean).join(' · '),
  }));
