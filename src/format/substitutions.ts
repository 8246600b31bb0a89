import compact from 'lodash/compact';
import type { Game, Play, Player } from '@league/model';
import { getDistinctName } from '@league/names';
import { getClubs, type Club } from '@league/teams';

export interface TeamSubstitutions {
  club: Club;
  /** `In: M. Quill, O. Marsh` and `Out: I. Fenwick, R. Castell`. */
  lines: string[];
}

/** The league's text is `SUB in: M. Quill`. */
const TEXT_PREFIX = /^SUB \w+: /;

/** Words a group of substitutions, for each team that made any. */
export function formatSubstitutions(
  game: Game,
  plays: readonly Play[],
  players: readonly Player[],
): TeamSubstitutions[] {
  const teams = getClubs(game).map((club) => {
    const teammates = players.filter(({ teamId }) => teamId === club.id);

    function getName({ playerId, text }: Play): string {
      const player = teammates.find(({ id }) => id === playerId);
      return player ? getDistinctName(player, teammates) : text.replace(TEXT_PREFIX, '');
    }

    function formatLine(label: string, subType: string): string | undefined {
      const matches = plays.filter((play) => play.teamId === club.id && play.subType === subType);
      return matches.length > 0 ? `${label}: ${matches.map(getName).join(', ')}` : undefined;
    }

    return { club, lines: compact([formatLine('In', 'in'), formatLine('Out', 'out')]) };
  });
  return teams.filter(({ lines }) => lines.length > 0);
}
