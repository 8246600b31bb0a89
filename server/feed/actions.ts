import compact from 'lodash/compact';
import isUndefined from 'lodash/isUndefined';
import omitBy from 'lodash/omitBy';
import uniq from 'lodash/uniq';
import upperFirst from 'lodash/upperFirst';
import { z } from 'zod';
import { formatClock } from '@league/clock';
import { isClutch, swingsOf } from '@league/clutch';
import { SCORE_CATEGORIES, type Play, type ScoreCategory, type Shot } from '@league/model';
import {
  duration,
  id,
  ignoreIfInvalid,
  instant,
  listOf,
  period,
  shortText,
  textUpTo,
} from './fields';

const score = z.string().regex(/^\d{1,3}$/, 'is not a score');
const shotResult = z.string().regex(/^(Made|Missed)?$/, 'is neither Made nor Missed');
/** Tenths of a foot. A court is 94 feet long. */
const coordinate = z.number().min(-1000).max(1000);

export const leagueAction = z.object({
  orderNumber: z.int().nonnegative(),
  period: period.min(1),
  clock: duration,
  timeActual: ignoreIfInvalid(instant),
  teamId: id.nullish(),
  personId: ignoreIfInvalid(id),
  assistPersonId: ignoreIfInvalid(id),
  possession: ignoreIfInvalid(id),
  actionType: shortText,
  subType: shortText.nullish(),
  descriptor: ignoreIfInvalid(shortText),
  qualifiers: ignoreIfInvalid(listOf(z.string(), 20)),
  shotResult: shotResult.nullish(),
  xLegacy: ignoreIfInvalid(coordinate),
  yLegacy: ignoreIfInvalid(coordinate),
  description: textUpTo(1000).nullish(),
  scoreHome: score,
  scoreAway: score,
});

export type Action = z.output<typeof leagueAction>;

const QUALIFIERS: Record<ScoreCategory, string> = {
  paint: 'pointsinthepaint',
  fastBreak: 'fastbreak',
  secondChance: '2ndchance',
};

const STAT_SUBTYPES = ['offensive', 'technical', 'in', 'out'];
const LAST_FREE_THROW = /^(\d) of \1$/;

/** JSON drops undefined fields, and a stored play must equal the same play read again. */
function omitUndefined<T extends object>(fields: T): T {
  return omitBy(fields, isUndefined) as T;
}

function getText({ description, actionType, subType }: Action): string {
  return description || upperFirst(`${actionType} ${subType ?? ''}`.trim());
}

function getSubType({ actionType, subType, descriptor }: Action): string | undefined {
  // A free throw's own `subType` is its number, as `1 of 2`.
  const kind = actionType === 'freethrow' ? descriptor : subType;
  return STAT_SUBTYPES.find((statSubType) => statSubType === kind);
}

function getShot({ actionType, shotResult, xLegacy, yLegacy }: Action): Shot | undefined {
  if (actionType !== '2pt' && actionType !== '3pt') return undefined;
  return omitUndefined<Shot>({
    made: shotResult === 'Made',
    points: actionType === '3pt' ? 3 : 2,
    x: xLegacy,
    y: yLegacy,
  });
}

function getCategories({ shotResult, qualifiers }: Action): ScoreCategory[] | undefined {
  const categories = SCORE_CATEGORIES.filter((category) =>
    qualifiers?.includes(QUALIFIERS[category]),
  );
  return shotResult === 'Made' && categories.length > 0 ? categories : undefined;
}

function endsPossession({ actionType, subType, descriptor, shotResult }: Action): boolean {
  if (actionType === 'turnover') return true;
  if (shotResult !== 'Made') return false;
  // After a free throw with a `descriptor`, such as `flagrant`, the ball stays where it was.
  return actionType !== 'freethrow' || (!descriptor && LAST_FREE_THROW.test(subType ?? ''));
}

/** The league's `possession` is the team that had the ball during `action`. */
function getPossessionAfter(action: Action, teamIds: readonly number[]): number | undefined {
  if (!action.possession || action.subType === 'end') return undefined;
  if (!endsPossession(action)) return action.possession;
  return teamIds.find((teamId) => teamId !== action.possession);
}

/** The fields of a play that do not depend on earlier plays. `teamIds` are the game's two teams. */
export function convertAction(
  action: Action,
  teamIds: readonly number[],
): Omit<Play, 'gameId' | 'homeScore' | 'awayScore' | 'isClutch'> {
  return omitUndefined({
    seq: action.orderNumber,
    period: action.period,
    clock: formatClock(action.clock),
    text: getText(action),
    teamId: action.teamId || undefined,
    type: action.actionType,
    subType: getSubType(action),
    playerId: action.personId || undefined,
    assistPlayerId: action.assistPersonId || undefined,
    occurredAt: action.timeActual ?? undefined,
    possessionTeamId: getPossessionAfter(action, teamIds),
    shot: getShot(action),
    freeThrowMade: action.actionType === 'freethrow' ? action.shotResult === 'Made' : undefined,
    categories: getCategories(action),
  });
}

export function convertActions(gameId: number, actions: readonly Action[]): Play[] {
  const teamIds = compact(uniq(actions.map(({ teamId }) => teamId)));
  let homeScore = 0;
  let awayScore = 0;
  const plays = actions.map((action): Omit<Play, 'isClutch'> => {
    // Other rows sometimes carry a score from earlier in the game.
    if (action.shotResult === 'Made') {
      homeScore = Number(action.scoreHome);
      awayScore = Number(action.scoreAway);
    }
    return { gameId, ...convertAction(action, teamIds), homeScore, awayScore };
  });
  const clutchFlags = swingsOf(plays).map(isClutch);
  return plays.map((play, index) => ({ ...play, isClutch: clutchFlags[index] ?? false }));
}
