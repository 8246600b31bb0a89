import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Crest } from '@/components/ui/Crest';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { formatGameTime, formatPlayText, formatScore } from '@/format/stats';
import { themedStyles } from '@/hooks/useTheme';
import { periodName } from '@league/clock';
import type { Play, Side } from '@league/model';
import type { Highlight } from '@league/playLog';
import { ScoreColumns } from './ScoreColumns';

const CREST = 28;
const EDGE = 3;

interface Props {
  play: Play;
  highlight: Highlight | null;
  teamName: string | undefined;
  teamCode: string | undefined;
  scorer: Side | undefined;
}

export const PlayRow = memo(function PlayRow(props: Props): ReactNode {
  const { play, highlight, teamName, teamCode, scorer } = props;
  const styles = useStyles();
  const strong = highlight === 'Clutch';
  const spoken = [highlight, formatGameTime(play), teamName, play.text, formatScore(play)];

  return (
    <View
      accessible
      testID="play"
      role="group"
      aria-label={spoken.filter(Boolean).join(', ')}
      style={[styles.row, highlight && (strong ? styles.strong : styles.light)]}
    >
      <View style={styles.time}>
        <Text size={13} weight={500} tone="figure" maxFontSizeMultiplier={1.2}>
          {play.clock}
        </Text>
        <Text size={10} tone="secondary" maxFontSizeMultiplier={1.4}>
          {periodName(play.period)}
        </Text>
      </View>
      <View style={styles.crest}>
        {play.teamId !== undefined && <Crest teamId={play.teamId} code={teamCode} size={CREST} />}
      </View>
      <View style={styles.words}>
        {highlight && (
          <Text
            size={11}
            weight={600}
            tone={strong ? 'page' : 'orange'}
            style={[styles.tag, strong && styles.filledTag]}
          >
            {highlight}
          </Text>
        )}
        <Text weight={scorer ? 500 : 400} tone={scorer ? 'ink' : 'secondary'}>
          {formatPlayText(play.text)}
        </Text>
      </View>
      <ScoreColumns size={15} away={play.awayScore} home={play.homeScore} stressed={scorer} />
    </View>
  );
});

const useStyles = themedStyles(({ colours }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 8,
    paddingHorizontal: SPACE.gutter,
    borderBottomWidth: 1,
    borderColor: colours.rowRule,
  },
  strong: {
    paddingLeft: SPACE.gutter - EDGE,
    borderLeftWidth: EDGE,
    borderLeftColor: colours.orange,
    borderBottomColor: colours.page,
    backgroundColor: colours.strongHighlight,
  },
  light: { backgroundColor: colours.lightHighlight },
  time: { minWidth: 40 },
  crest: { width: CREST },
  words: { flex: 1, gap: 2, paddingLeft: 10 },
  tag: { alignSelf: 'flex-start', letterSpacing: 0.4 },
  filledTag: {
    paddingHorizontal: 5,
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: colours.orange,
  },
}));
