import isEqual from 'lodash/isEqual';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Crest } from '@/components/ui/Crest';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { formatGameTime } from '@/format/stats';
import type { TeamSubstitutions } from '@/format/substitutions';
import { themedStyles } from '@/hooks/useTheme';
import type { GameTime } from '@league/clock';
import { PLAY_CREST_SIZE, PlayTime } from './PlayTime';

interface Props extends GameTime {
  teams: TeamSubstitutions[];
}

export const SubstitutionsRow = memo(function SubstitutionsRow({
  teams,
  ...time
}: Props): ReactNode {
  const styles = useStyles();
  const spokenTeams = teams.map(({ club, lines }) => `${club.name} ${lines.join(', ')}`);
  const label = `Substitutions, ${formatGameTime(time)}, ${spokenTeams.join('; ')}`;

  return (
    <View accessible testID="play" role="group" aria-label={label} style={styles.row}>
      <PlayTime {...time} />
      <View style={styles.teams}>
        {teams.map(({ club, lines }) => (
          <View key={club.id} style={styles.team}>
            <Crest teamId={club.id} code={club.abbreviation} size={PLAY_CREST_SIZE} />
            <Text size={13} tone="secondary" style={styles.lines}>
              {lines.join('\n')}
            </Text>
          </View>
        ))}
      </View>
      <Icon name="swap-vertical" size={18} tone="secondary" />
    </View>
  );
}, isEqual);

const useStyles = themedStyles(({ colours }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 8,
    paddingHorizontal: SPACE.gutter,
    borderBottomWidth: 1,
    borderColor: colours.rowRule,
  },
  teams: { flex: 1, gap: 6 },
  team: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  lines: { flex: 1 },
}));
