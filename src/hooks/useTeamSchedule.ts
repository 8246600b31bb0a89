import unionBy from 'lodash/unionBy';
import { useShallow } from 'zustand/react/shallow';
import { useDevice } from '@/store/device';
import { useGames } from '@/store/scoreboard';
import { leagueDate } from '@league/calendar';
import { involvesAny } from '@league/game';
import type { Game } from '@league/model';
import { scheduleAround, type TeamSchedule } from '@league/teamSchedule';

/** The scoreboard keeps the nearest games live, and the team's `season` supplies the others. */
export function useTeamSchedule(teamId: number, season: readonly Game[] = []): TeamSchedule {
  const today = useDevice(({ now }) => leagueDate(now));
  const held = useGames(
    useShallow(({ byId }) => Object.values(byId).filter((game) => involvesAny(game, [teamId]))),
  );
  return scheduleAround(unionBy(held, season, 'id'), today);
}
