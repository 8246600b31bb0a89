import pick from 'lodash/pick';
import type { ReactNode } from 'react';
import { HiddenAveragesNotice } from '@/components/player/HiddenAveragesNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useUncoverable } from '@/hooks/unmasked/useUncoverable';
import { useInjuries } from '@/hooks/useInjuries';
import { teamResource } from '@/store/resources';
import type { Player } from '@league/model';
import { byJersey } from '@league/roster';
import { RosterRow } from './RosterRow';

interface Props {
  teamId: number;
  roster: readonly Player[];
}

export function Roster({ teamId, roster }: Props): ReactNode {
  const injuries = useInjuries();
  const { data, uncover } = useUncoverable(teamResource(teamId), (team) =>
    pick(team, 'averages', 'isCovered'),
  );
  const averages = data?.averages;

  if (roster.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title="No roster yet"
        message="Check back when the team has named its players."
      />
    );
  }
  return (
    <>
      {data?.isCovered && <HiddenAveragesNotice onShow={uncover} />}
      {averages && <Text tone="secondary">Per game in the {averages.season} regular season</Text>}
      {byJersey(roster).map((player) => (
        <RosterRow
          key={player.id}
          player={player}
          averages={averages?.players.find(({ playerId }) => playerId === player.id)}
          injury={injuries[player.id]}
        />
      ))}
    </>
  );
}
