import uniq from 'lodash/uniq';
import { leagueDate } from './calendar';
import type { Update } from './model';

/** Reasons on the injury report that are not injuries. The first match applies. */
const ABSENCE_CATEGORIES = [
  { pattern: /\bsuspen(sion|ded)\b/i, category: 'Suspension' },
  { pattern: /^(rest|load management)\b/i, category: 'Rest' },
  { pattern: /^personal\b/i, category: 'Personal reasons' },
  { pattern: /^not with team\b/i, category: 'Not with team' },
  { pattern: /^trade pending\b/i, category: 'Trade pending' },
  { pattern: /^coach.?s decision\b/i, category: "Coach's decision" },
  { pattern: /^ineligible\b/i, category: 'Ineligible' },
  { pattern: /^(return to competition|reconditioning)\b/i, category: 'Reconditioning' },
  { pattern: /^health (and|&) safety\b/i, category: 'Health protocols' },
  { pattern: /\billness\b/i, category: 'Illness' },
];

/** An injury's reason, without the category, blanks and repeats of the official form. */
export function getAilment({ body }: Pick<Update, 'body'>): string {
  const parts = body.split(/;| - /).map((part) => part.trim());
  return uniq(parts)
    .filter((part) => !/^(Injury\/Illness|N\/A|[.-]*)$/i.test(part))
    .join('; ');
}

/**
 * Returns `type` or, for an absence that is not an injury, a category such as `Suspension`. A
 * derived Trade is a `Move`, since it may have been a signing.
 */
export function getUpdateCategory(update: Update): string {
  if (update.type === 'Trade' && update.derived) return 'Move';
  if (update.type !== 'Injury') return update.type;
  const reason = getAilment(update);
  return ABSENCE_CATEGORIES.find(({ pattern }) => pattern.test(reason))?.category ?? update.type;
}

/** Returns every team that the update belongs to, `teamId` first. */
export function getUpdateTeamIds({ teamId, otherTeamIds = [] }: Update): number[] {
  return [teamId, ...otherTeamIds];
}

/** The importer dates an item that has no time at the first or last millisecond of its league date. */
export function hasPublishedTime({ publishedAt }: Update): boolean {
  const instant = Date.parse(publishedAt);
  return leagueDate(instant - 1) === leagueDate(instant + 1);
}
