import compact from 'lodash/compact';
import unionBy from 'lodash/unionBy';
import uniq from 'lodash/uniq';
import { isRemoved } from '@/store/games';
import type { Ledger } from '@/store/ledger';
import type { Game, Update } from '@league/model';
import { isNewer } from '@league/replies';
import type { PlannerInput } from './plannerInput';
import type { AlertCandidate } from './rules/candidate';

interface Copy<T> {
  data: T;
  generation?: string;
}

function isGameSuperseded({ data: game, generation }: Copy<Game>, input: PlannerInput): boolean {
  const { byId, removedAt, listedAt } = input.games;
  // Times are not comparable across generations, so any data about the game outranks the copy.
  if (generation !== input.generation) {
    return game.id in byId || game.id in removedAt || game.date in listedAt;
  }
  const cached = byId[game.id];
  return cached ? !isNewer(game, cached) : isRemoved(input.games, game);
}

/** The server lists one injury a player, so one that a later list lacks was changed or cleared. */
function isInjurySuperseded({ data, generation }: Copy<Update>, input: PlannerInput): boolean {
  if (input.injuriesListedAt === undefined) return false;
  if (generation !== input.generation) return true;
  return Date.parse(data.publishedAt) <= Date.parse(input.injuriesListedAt);
}

/** Data that is missing or out of date in the cache is no reason to change its alerts. */
export function mergeCopies(input: PlannerInput, { copies }: Ledger): PlannerInput {
  const byId = { ...input.games.byId };
  for (const copy of copies.games) {
    if (!isGameSuperseded(copy, input)) byId[copy.data.id] = copy.data;
  }
  const copiedInjuries = copies.injuries
    .filter((copy) => !isInjurySuperseded(copy, input))
    .map(({ data }) => data);
  const injuries = unionBy(input.injuries, copiedInjuries, 'id');
  return { ...input, games: { ...input.games, byId }, injuries };
}

/** Data that itself came from `previous` keeps its generation. */
export function collectCopies(
  candidates: AlertCandidate[],
  previous: Ledger['copies'],
  generation: string | undefined,
): Ledger['copies'] {
  function toCopies<T>(sources: (T | undefined)[], previousCopies: Copy<T>[]): Copy<T>[] {
    return uniq(compact(sources)).map(
      (data) => previousCopies.find((copy) => copy.data === data) ?? { data, generation },
    );
  }

  const games = candidates.map(({ game }) => game);
  const injuries = candidates.map(({ injury }) => injury);
  return {
    games: toCopies(games, previous.games),
    injuries: toCopies(injuries, previous.injuries),
  };
}
