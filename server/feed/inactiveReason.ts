import capitalize from 'lodash/capitalize';
import lowerCase from 'lodash/lowerCase';
import { z } from 'zod';
import { getAilment } from '@league/updates';
import { ignoreIfInvalid, shortText, textUpTo } from './fields';

export const playerStatus = z.object({
  status: ignoreIfInvalid(shortText.toUpperCase()),
  notPlayingReason: ignoreIfInvalid(shortText.toUpperCase()),
  notPlayingDescription: ignoreIfInvalid(textUpTo(200)),
});

/** Inactive, did not dress, did not play, or not with team. */
const CODE_PREFIX = /^(INACTIVE|DND|DNP|NWT)(_|\b)/;
/** The player was available. */
const UNUSED_PLAYER_CODE = 'DNP_COACH';

/** The codes that do not read well in sentence case. */
const REASONS = new Map([
  ['COACH', "Coach's decision"],
  ['GLEAGUE_ON_ASSIGNMENT', 'G League assignment'],
  ['GLEAGUE_TWOWAY', 'G League (two-way)'],
  ['HEALTH_AND_SAFETY_PROTOCOLS', 'Health protocols'],
  ['PERSONAL', 'Personal reasons'],
  ['RETURN_TO_COMPETITION_RECONDITIONING', 'Reconditioning'],
  ['TRADE', 'Trade pending'],
]);

function formatReasonCode(notPlayingReason: string): string {
  const code = notPlayingReason.replace(CODE_PREFIX, '');
  return REASONS.get(code) ?? capitalize(lowerCase(code)).replace(/\bg ?league\b/i, 'G League');
}

/** Returns why a player who has not played is out, or null if he is available. */
export function formatInactiveReason({
  status,
  notPlayingReason = '',
  notPlayingDescription = '',
}: z.output<typeof playerStatus>): string | null {
  const hasAbsenceCode = notPlayingReason !== '' && notPlayingReason !== UNUSED_PLAYER_CODE;
  if (status !== 'INACTIVE' && !hasAbsenceCode) return null;
  const ailment = getAilment({ body: notPlayingDescription });
  return ailment || formatReasonCode(notPlayingReason) || 'Inactive';
}
