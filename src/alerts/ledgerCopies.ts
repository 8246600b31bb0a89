import { isRemoved } from '@/store/games';
import type { Ledger } from '@/store/ledger';
import type { Game } from '@league/model';
import { isNewer } from '@league/replies';
import type { Facts } from './facts';
import type { Cue } from './rules/cue';

function isSuperseded(copy: Game, generation: string | undefined, facts: Facts): boolean {
  const { byId, removedAt, listedAt } = facts.games;
  // Times are not comparable across generations, so any data about the game outranks the copy.
  if (generation !== facts.generation) {
    return copy.id in byId || copy.id in removedAt || copy.date in listedAt;
  }
  const cached = byId[copy.id];
  return cached ? !isNewer(copy, cached) : isRemoved(facts.games, copy);
}

/** A game that is missing or out of date in the cache is no reason to change its alerts. */
export function withLedgerGames(facts: Facts, { pending }: Ledger): Facts {
  const byId = { ...facts.games.byId };
  for (const { game, generation } of Object.values(pending)) {
    if (game && !isSuperseded(game, generation, facts)) byId[game.id] = game;
  }
  return { ...facts, games: { ...facts.games, byId } };
}

/** The generation of the game or update in `cue`. A copy from the ledger keeps its own. */
export function getCopyGeneration(cue: Cue, facts: Facts, { pending }: Ledger): string | undefined {
  const copy = cue.game ?? cue.update;
  const source =
    copy && Object.values(pending).find(({ game, update }) => (game ?? update) === copy);
  return (source ?? facts).generation;
}
