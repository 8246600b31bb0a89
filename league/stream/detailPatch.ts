import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import omitBy from 'lodash/omitBy';
import pick from 'lodash/pick';
import takeWhile from 'lodash/takeWhile';
import { z } from 'zod';
import type { Play, PlayerGameLine } from '../model';
import { gameReplySchema, type GameReply } from '../replies';
import { applyFields, changedFieldsSchema, diffFields, type ChangedFields } from './fields';
import { applyGameFields, getGameFields } from './gamePatch';

/** Past this, a compressed HTTP reply is smaller than the patch. */
const MAX_PATCHED_PLAYS = 30;

/** The fields that a play usually shares with the play before it. */
const INHERITED_PLAY_FIELDS = [
  'gameId',
  'period',
  'clock',
  'teamId',
  'possessionTeamId',
  'homeScore',
  'awayScore',
  'isClutch',
] satisfies (keyof Play)[];

/** A whole `/games/:id` reply, or what a client has merged from several. */
type GameDetail = Omit<GameReply, 'playsFrom'>;

export const detailPatchSchema = z.object({
  id: z.int(),
  revision: z.int(),
  /** The revision that the patch applies to. With none, the client must request the game. */
  base: z.int().optional(),
  game: changedFieldsSchema.optional(),
  /** The reply's fields other than `game`, `lines` and `plays`. */
  reply: changedFieldsSchema.optional(),
  /** By index in the box score. */
  lines: z.record(z.string(), changedFieldsSchema).optional(),
  playsFrom: z.int().nonnegative().optional(),
  /** Each play omits the `INHERITED_PLAY_FIELDS` that equal those of the play before it. */
  plays: z.array(changedFieldsSchema).optional(),
});

export type DetailPatch = z.infer<typeof detailPatchSchema>;

function getReplyFields({ updatedAt, game, lines, plays, ...fields }: GameDetail): ChangedFields {
  return fields;
}

function diffLines(before: PlayerGameLine[], after: PlayerGameLine[]): DetailPatch['lines'] {
  const entries = after.map((line, index) => [index, diffFields(before[index] ?? {}, line)]);
  return omitBy<ChangedFields>(Object.fromEntries(entries), isEmpty);
}

function getInheritedFields(previousPlay: ChangedFields = {}): ChangedFields {
  return pick(previousPlay, INHERITED_PLAY_FIELDS);
}

function diffPlays(before: Play[], after: Play[]): Pick<DetailPatch, 'playsFrom' | 'plays'> {
  const playsFrom = takeWhile(after, (play, index) => isEqual(play, before[index])).length;
  if (playsFrom === before.length && playsFrom === after.length) return {};
  const plays = after
    .slice(playsFrom)
    .map((play, offset) => diffFields(getInheritedFields(after[playsFrom + offset - 1]), play));
  return { playsFrom, plays };
}

export function createDetailPatch(before: GameDetail | undefined, after: GameDetail): DetailPatch {
  const { id, revision } = after.game;
  if (before?.lines.length !== after.lines.length) return { id, revision };
  const playChanges = diffPlays(before.plays, after.plays);
  if ((playChanges.plays?.length ?? 0) > MAX_PATCHED_PLAYS) return { id, revision };

  const changes = {
    game: diffFields(getGameFields(before.game), getGameFields(after.game)),
    reply: diffFields(getReplyFields(before), getReplyFields(after)),
    lines: diffLines(before.lines, after.lines),
  };
  return { id, revision, base: before.game.revision, ...omitBy(changes, isEmpty), ...playChanges };
}

/**
 * Returns the reply that `/games/:id?since=` would give a client that holds `cached`, or undefined
 * if `patch` does not apply to `cached`.
 */
export function expandDetailPatch(cached: GameDetail, patch: DetailPatch): GameReply | undefined {
  if (patch.base !== cached.game.revision) return undefined;
  const { playsFrom = cached.plays.length } = patch;
  const game = applyGameFields(cached.game, patch.revision, patch.game);

  const plays: ChangedFields[] = [];
  for (const fields of patch.plays ?? []) {
    const previousPlay = plays.at(-1) ?? cached.plays[playsFrom - 1];
    plays.push(applyFields(getInheritedFields(previousPlay), fields));
  }

  return gameReplySchema.safeParse({
    ...applyFields(getReplyFields(cached), patch.reply),
    updatedAt: game?.updatedAt,
    game,
    lines: cached.lines.map((line, index) => applyFields(line, patch.lines?.[index])),
    playsFrom,
    plays,
  }).data;
}
