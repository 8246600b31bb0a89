import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';
import { useDevice } from '@/store/device';
import { daysBetween } from '@league/calendar';
import { SEVERITIES, type Game, type Player, type Update } from '@league/model';
import { fullName } from '@league/names';
import type { PreviewReply } from '@league/replies';
import { getClubs } from '@league/teams';
import { getAilment } from '@league/updates';
import type { PlayerItem } from '../PlayerRow';
import { PlayersSection, type PlayerGroup } from '../PlayersSection';

/** The injury report says little about a game that is more days away than this. */
const MAX_REPORT_DAYS = 2;

type TeamPlayerItem = PlayerItem & { teamId: number };

interface Props {
  game: Game;
  preview: PreviewReply | null;
  updates: readonly Update[];
}

function groupByTeam(game: Game, items: readonly TeamPlayerItem[]): PlayerGroup[] {
  return getClubs(game).map((club) => ({
    club,
    players: items.filter(({ teamId }) => teamId === club.id),
  }));
}

function toPlayerItem(player: Player): TeamPlayerItem {
  return { id: player.id, teamId: player.teamId, name: fullName(player), jersey: player.jersey };
}

function InjuryReport({ game, updates }: Omit<Props, 'preview'>): ReactNode {
  const today = useDevice((device) => device.today);
  if (Math.abs(daysBetween(today, game.date)) > MAX_REPORT_DAYS) return null;

  const injuries = updates.filter(({ type }) => type === 'Injury');
  const items = sortBy(injuries, ({ severity }) => severity && SEVERITIES.indexOf(severity)).map(
    (injury) => ({
      id: injury.playerId,
      teamId: injury.teamId,
      name: injury.playerName ?? injury.headline,
      reason: getAilment(injury),
      status: injury.severity,
    }),
  );
  return <PlayersSection title="Injury Report" groups={groupByTeam(game, items)} />;
}

/** The starters and who is out, once the teams have named them. Until then, the injury report. */
export function Availability({ game, preview, updates }: Props): ReactNode {
  const starters = (preview?.starters ?? []).map((player) => ({
    ...toPlayerItem(player),
    status: player.position,
  }));
  const inactive = (preview?.inactive ?? []).map((player) => ({
    ...toPlayerItem(player),
    reason: player.reason,
  }));
  if (starters.length + inactive.length === 0)
    return <InjuryReport game={game} updates={updates} />;
  return (
    <>
      <PlayersSection title="Starters" groups={groupByTeam(game, starters)} />
      <PlayersSection title="Out" groups={groupByTeam(game, inactive)} />
    </>
  );
}
