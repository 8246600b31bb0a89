import isEqual from 'lodash/isEqual';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Crest } from '@/components/ui/Crest';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { formatGameTime, formatPlayText, formatScore } from '@/format/stats';
import { themedStyles } from '@/hooks/useTheme';
import type { Play, Side } from '@league/model';
import type { Highlight } from '@league/playLog';
import type { Club } from '@league/teams';
import { PLAY_CREST_SIZE, PlayTime } from './PlayTime';
import { ScoreColumns } from './ScoreColumns';

const EDGE = 3;

interface Props {
  play: Play;
  highlight: Highlight | null;
  club: Club | undefined;
  scorer: Side | undefined;
}

const HIGHLIGHT_STYLES = {
  'Game winner': { row: 'winnerRow', tag: 'winnerTag', tone: 'page' },
  Clutch: { row: 'clutchRow', tag: 'clutchTag', tone: 'page' },
  Tie: { row: 'swingRow', tag: 'swingTag', tone: 'orange' },
  'Lead change': { row: 'swingRow', tag: 'swingTag', tone: 'orange' },
} as const;

function HighlightTag({ highlight }: { highlight: Highlight }): ReactNode {
  const styles = useStyles();
  const { tag, tone } = HIGHLIGHT_STYLES[highlight];
  return (
    <View style={[styles.tag, styles[tag]]}>
      {highlight === 'Game winner' && <Icon name="trophy" size={11} tone={tone} />}
      <Text size={11} weight={600} tone={tone} style={styles.tagText}>
        {highlight}
      </Text>
    </View>
  );
}

export const PlayRow = memo(function PlayRow({ play, highlight, club, scorer }: Props): ReactNode {
  const styles = useStyles();
  const spoken = [highlight, formatGameTime(play), club?.name, play.text, formatScore(play)];

  return (
    <View
      accessible
      testID="play"
      role="group"
      aria-label={spoken.filter(Boolean).join(', ')}
      style={[styles.row, highlight && styles[HIGHLIGHT_STYLES[highlight].row]]}
    >
      <PlayTime period={play.period} clock={play.clock} />
      <View style={styles.crest}>
        {club && <Crest teamId={club.id} code={club.abbreviation} size={PLAY_CREST_SIZE} />}
      </View>
      <View style={styles.words}>
        {highlight && <HighlightTag highlight={highlight} />}
        <Text weight={scorer ? 500 : 400} tone={scorer ? 'ink' : 'secondary'}>
          {formatPlayText(play.text)}
        </Text>
      </View>
      <ScoreColumns size={15} away={play.awayScore} home={play.homeScore} stressed={scorer} />
    </View>
  );
}, isEqual);

const useStyles = themedStyles(({ colours }) => {
  const edgedRow = {
    paddingLeft: SPACE.gutter - EDGE,
    borderLeftWidth: EDGE,
    borderBottomColor: colours.page,
    backgroundColor: colours.strongHighlight,
  };
  return {
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingVertical: 8,
      paddingHorizontal: SPACE.gutter,
      borderBottomWidth: 1,
      borderColor: colours.rowRule,
    },
    winnerRow: { ...edgedRow, borderLeftColor: colours.ink },
    clutchRow: { ...edgedRow, borderLeftColor: colours.orange },
    swingRow: { backgroundColor: colours.lightHighlight },
    crest: { width: PLAY_CREST_SIZE },
    words: { flex: 1, gap: 2, paddingLeft: 10 },
    tag: {
      flexDirection: 'row',
      alignItems: 'center',
      alignSelf: 'flex-start',
      gap: 4,
      borderRadius: 3,
    },
    winnerTag: { paddingHorizontal: 5, backgroundColor: colours.ink },
    clutchTag: { paddingHorizontal: 5, backgroundColor: colours.orange },
    swingTag: {},
    tagText: { letterSpacing: 0.4 },
  };
});
