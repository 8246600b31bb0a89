import uniq from 'lodash/uniq';
import { z } from 'zod';
import type { Arena } from '@league/model';
import { ignoreIfInvalid, listOf, shortText } from './fields';

/** What only some kinds of file say about a game. */
export interface GameInfo {
  arena?: Arena;
  broadcaster?: string;
  /** A group such as `East Group A`, or `Quarterfinal` or `Semifinal`. */
  cupStage?: string;
}

const PLACEHOLDER = /^(TB[AD])?$/i;
const LINK = /:\/\/|\w\.[a-z]{2}/i;
/** Only the match is kept, because the text around it can name a sponsor. */
const CUP_STAGE = /\b((East|West) Group [A-Z]\b|Quarterfinal|Semifinal)/;

const optionalText = ignoreIfInvalid(shortText);
const arenaFields = z.object({ arenaName: optionalText, arenaCity: optionalText });
const channels = ignoreIfInvalid(
  listOf(z.object({ broadcasterMedia: optionalText, broadcasterDisplay: optionalText }), 50),
);

/** A schedule has the arena's fields on the game, and a box score has them under `arena`. */
export const gameInfoFields = arenaFields.extend({
  arena: ignoreIfInvalid(arenaFields),
  broadcasters: ignoreIfInvalid(
    z.object({ nationalTvBroadcasters: channels, nationalBroadcasters: channels }),
  ),
  gameSubLabel: optionalText,
  seriesText: optionalText,
});

type GameInfoFields = z.output<typeof gameInfoFields>;

function readArena(game: GameInfoFields): Arena | undefined {
  const { arenaName: name = '', arenaCity: city = '' } = game.arena ?? game;
  if (PLACEHOLDER.test(name)) return undefined;
  return PLACEHOLDER.test(city) ? { name } : { name, city };
}

function readBroadcaster({ broadcasters = {} }: GameInfoFields): string {
  const { nationalTvBroadcasters = [], nationalBroadcasters = [] } = broadcasters;
  const names = [...nationalTvBroadcasters, ...nationalBroadcasters]
    .filter(({ broadcasterMedia = 'tv' }) => broadcasterMedia.toLowerCase() === 'tv')
    .map(({ broadcasterDisplay = '' }) => broadcasterDisplay)
    .filter((display) => !LINK.test(display))
    .flatMap((display) => display.split(/\s*\/\s*/))
    .filter((name) => !PLACEHOLDER.test(name));
  return uniq(names).join(', ');
}

/** Files from before 2024-25 have the stage in `seriesText`. */
function readCupStage({ gameSubLabel, seriesText }: GameInfoFields): string | undefined {
  return CUP_STAGE.exec(gameSubLabel || seriesText || '')?.[0];
}

export function readGameInfo(game: GameInfoFields): GameInfo {
  const arena = readArena(game);
  const broadcaster = readBroadcaster(game);
  const cupStage = readCupStage(game);
  return {
    ...(arena && { arena }),
    ...(broadcaster && { broadcaster }),
    ...(cupStage && { cupStage }),
  };
}
