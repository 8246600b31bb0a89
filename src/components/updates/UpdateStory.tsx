import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TeamRow } from '@/components/teams/TeamRow';
import { Bone, Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { DERIVED_LABEL, describePublished, formatAbsenceReason } from '@/format/updates';
import { themedStyles } from '@/hooks/useTheme';
import { useDevice } from '@/store/device';
import type { Update } from '@league/model';
import { teamById } from '@league/teams';
import { getUpdateCategory, getUpdateTeamIds } from '@league/updates';
import { PlayerLink } from './PlayerLink';

export function UpdateStory({ update }: { update: Update }): ReactNode {
  const styles = useStyles();
  const { type, severity, headline, playerId, playerName, derived } = update;
  const published = useDevice(({ clock, today }) => describePublished(update, clock, today));
  const category = getUpdateCategory(update);
  const teams = getUpdateTeamIds(update).flatMap((id) => teamById(id) ?? []);
  const body = type === 'Injury' ? formatAbsenceReason(update) : update.body;

  return (
    <>
      <View style={styles.heading}>
        <Text size={16} weight={500} tone={type === 'Injury' ? 'red' : 'orange'}>
          {compact([category, severity, derived && DERIVED_LABEL]).join(' · ')}
        </Text>
        <Text role="heading" aria-level={2} size={28} weight={600} maxFontSizeMultiplier={1.4}>
          {headline}
        </Text>
        <Text tone="secondary">{published}</Text>
      </View>
      {body !== '' && (
        <Text selectable size={18} style={styles.body}>
          {body}
        </Text>
      )}
      <View style={styles.links}>
        {playerId !== undefined && playerName !== undefined && (
          <PlayerLink playerId={playerId} name={playerName} />
        )}
        {teams.map((team) => (
          <TeamRow key={team.id} team={team} />
        ))}
      </View>
    </>
  );
}

export function UpdateStorySkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton count={1} style={styles.bones}>
      <Bone width="25%" height={16} />
      <Bone width="85%" height={28} />
      <Bone width="40%" />
      <Bone width="100%" height={18} />
      <Bone width="70%" height={18} />
    </Skeleton>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  heading: { gap: 4, paddingBottom: SPACE.gutter, borderBottomWidth: 1, borderColor: colours.rule },
  body: { lineHeight: 28 },
  links: { gap: SPACE.gutter },
  bones: { flexDirection: 'column', alignItems: 'flex-start', gap: 16, padding: 8 },
}));
