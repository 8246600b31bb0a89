import { router } from 'expo-router';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Crest } from '@/components/ui/Crest';
import { Portrait } from '@/components/ui/Portrait';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import { DERIVED_LABEL, formatAbsenceReason, formatPublished, updateLink } from '@/format/updates';
import { themedStyles } from '@/hooks/useTheme';
import { useDevice, useLocalClock } from '@/store/device';
import type { Update } from '@league/model';
import { teamById } from '@league/teams';
import { getUpdateCategory, getUpdateTeamIds } from '@league/updates';

export function UpdateRow({ update }: { update: Update }): ReactNode {
  const styles = useStyles();
  const today = useDevice((device) => device.today);
  const published = formatPublished(update, useLocalClock(), today);
  const { severity, teamId, playerName, headline } = update;
  const teamNames = getUpdateTeamIds(update).flatMap((id) => teamById(id)?.name ?? []);
  const source = compact([
    ...teamNames,
    getUpdateCategory(update),
    update.derived && DERIVED_LABEL,
  ]);
  const reason = formatAbsenceReason(update);

  return (
    <Touchable
      testID="update-row"
      aria-label={[headline, reason, ...source, published].filter(Boolean).join(', ')}
      onPress={() => router.navigate(updateLink(update))}
      style={styles.row}
    >
      <View>
        {playerName ? <Portrait name={playerName} /> : null}
        <View style={playerName ? styles.corner : null}>
          <Crest teamId={teamId} size={playerName ? 24 : 50} />
        </View>
      </View>
      <View style={styles.words}>
        <Text size={15} weight={500} numberOfLines={3}>
          {(severity && playerName) || headline}
        </Text>
        {reason !== '' && (
          <Text size={12} tone="red" numberOfLines={2}>
            {reason}
          </Text>
        )}
        <Text size={12} tone="secondary">
          {source.join(' · ')}
        </Text>
      </View>
      <View style={styles.status}>
        {severity && (
          <Text weight={500} maxFontSizeMultiplier={1.3}>
            {severity}
          </Text>
        )}
        <Text size={12} tone="secondary" maxFontSizeMultiplier={1.3}>
          {published}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gutter,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colours.rowRule,
  },
  corner: { position: 'absolute', right: -6, bottom: -6 },
  words: { flex: 1, paddingLeft: 2 },
  status: { alignItems: 'flex-end' },
}));
