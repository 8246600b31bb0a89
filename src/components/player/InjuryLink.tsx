import { router } from 'expo-router';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { formatInjuryStatus } from '@/format/player';
import { formatAbsenceReason, formatPublished, updateLink } from '@/format/updates';
import { themedStyles } from '@/hooks/useTheme';
import { useDevice } from '@/store/device';
import type { Update } from '@league/model';
import { InjuryMark } from './InjuryMark';

export function InjuryLink({ injury }: { injury: Update }): ReactNode {
  const styles = useStyles();
  const published = useDevice(({ clock, today }) => formatPublished(injury, clock, today));
  const reason = formatAbsenceReason(injury);
  return (
    <Touchable
      aria-label={compact([formatInjuryStatus(injury), reason, published]).join(', ')}
      onPress={() => router.navigate(updateLink(injury))}
      style={styles.link}
    >
      <View style={styles.description}>
        <InjuryMark injury={injury} size={16} />
        {reason !== '' && <Text numberOfLines={2}>{reason}</Text>}
      </View>
      <Text size={12} tone="secondary" maxFontSizeMultiplier={1.3}>
        {published}
      </Text>
      <Icon name="chevron-forward" size={16} tone="idle" />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 8,
    paddingHorizontal: SPACE.gutter,
    borderWidth: 1,
    borderColor: colours.red,
    borderRadius: RADIUS.card,
  },
  description: { flex: 1 },
}));
