import {
  badgeSchema,
  gameSchema,
  lineSchema,
  playSchema,
  shotSchema,
  teamStatsSchema,
} from '@league/model';
import { gameReplySchema } from '@league/replies';
import { detailPatchSchema } from '@league/stream/detailPatch';
import {
  decodeDetailPatch,
  decodeLeagueMessage,
  encodeDetailPatch,
  encodeLeagueMessage,
} from '@league/stream/events';
import type { LeagueMessage } from '@league/stream/messages';
import { GAME_ID, NOW } from '@test/fixtures/model';

const BASKET: LeagueMessage = { seq: 8, games: [[GAME_ID, 20, { homeScore: 70 }, 5]] };

describe('a league message', () => {
  it('is encoded as positional arguments with short keys', () => {
    expect(encodeLeagueMessage(BASKET)).toEqual([8, [[GAME_ID, 20, { H: 70 }, 5]]]);
  });

  it.each([BASKET, { seq: 8 }, { seq: 8, topics: { standings: NOW } }])(
    '%j survives encoding',
    (message) => {
      expect(decodeLeagueMessage(encodeLeagueMessage(message))).toEqual(message);
    },
  );
});

describe('a detail patch', () => {
  const schemas = [
    detailPatchSchema,
    gameReplySchema,
    gameSchema,
    gameSchema.shape.periodScores,
    lineSchema,
    teamStatsSchema,
    playSchema,
    shotSchema,
    badgeSchema,
  ];
  const keys = schemas.flatMap(({ shape }) => Object.keys(shape));

  it.each([
    ['no base', {}],
    [
      'every key of the model',
      { base: 15, plays: [Object.fromEntries(keys.map((key) => [key, key]))] },
    ],
  ])('with %s survives encoding', (_, fields) => {
    const patch = { id: GAME_ID, revision: 20, ...fields };
    expect(decodeDetailPatch(encodeDetailPatch(patch))).toEqual(patch);
  });
});

describe.each([decodeLeagueMessage, decodeDetailPatch])('%p', (decode) => {
  it.each([[[]], [[null]], [[{ seq: 1 }]], [[1, [7]]], [[1, 2, 3, 'changes']]])(
    'rejects %j',
    (args) => {
      expect(decode(args)).toBeUndefined();
    },
  );
});
