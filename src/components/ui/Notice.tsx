import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePending } from '@/hooks/usePending';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Action {
  label: string;
  onPress(): unknown;
}

interface Props {
  icon: IconName;
  message: string;
  action?: Action;
}

function NoticeAction({ label, onPress }: Action): ReactNode {
  const { colours } = useTheme();
  const [pending, run] = usePending(onPress);
  return (
    <Touchable aria-label={label} onPress={run} disabled={pending} style={useStyles().action}>
      {pending ? (
        <ActivityIndicator aria-hidden color={colours.ink} />
      ) : (
        <Text weight={600} tone="orange">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

/** A line of news about the screen, with at most one thing to do about it. */
export function Notice({ icon, message, action }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View role="status" style={styles.notice}>
      <Icon name={icon} size={20} tone="secondary" />
      <Text style={styles.message}>{message}</Text>
      {action && <NoticeAction {...action} />}
    </View>
  );
}

/** A `Notice` that screen readers announce when it appears, which `role` alone does not on a phone. */
export function ResultNotice({ icon, message, action }: Props): ReactNode {
  useAnnouncement(message);
  return <Notice icon={icon} message={message} action={action} />;
}

const useStyles = themedStyles(({ colours }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.gutter,
    borderWidth: 1,
    borderColor: colours.rule,
    borderRadius: RADIUS.card,
  },
  message: { flex: 1, paddingVertical: 8 },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
}));
