import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Crest } from '@/components/ui/Crest';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { teamById } from '@league/teams';

export const CARD_WIDTH = 176;

const CREST_SIZE = 24;
/** As far as text can grow within `CARD_WIDTH`. */
const SINGLE_LINE = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.2 };

export interface MatchupTeam {
  /** Undefined until the team is decided. */
  teamId?: number;
  seed?: number;
  /** Its wins in a series, or its points in a game. */
  score?: number;
  isWinner?: boolean;
}

interface Props {
  teams: MatchupTeam[];
  title: string;
  caption: string | undefined;
  testID: string;
  onPress?(): void;
}

function describeTeam({ teamId, seed, score }: MatchupTeam): string {
  const team = teamId && teamById(teamId);
  if (!team) return 'To be decided';
  return compact([seed && `Seed ${seed}`, team.name, score?.toString()]).join(' ');
}

function TeamRow({
  teamId,
  seed,
  score,
  isWinner,
  isLoser,
}: MatchupTeam & { isLoser: boolean }): ReactNode {
  const styles = useStyles();
  const team = teamId && teamById(teamId);
  return (
    <View style={styles.team}>
      <Text {...SINGLE_LINE} size={12} tone="secondary" align="center" style={styles.seed}>
        {seed}
      </Text>
      {team ? <Crest teamId={team.id} size={CREST_SIZE} /> : <View style={styles.emptyCrest} />}
      <Text
        {...SINGLE_LINE}
        weight={team && !isLoser ? 600 : 400}
        tone={team && !isLoser ? 'ink' : 'idle'}
        style={styles.name}
      >
        {team ? team.name : 'TBD'}
      </Text>
      {score !== undefined && (
        <View style={[styles.badge, isWinner && styles.winnerBadge]}>
          <Text {...SINGLE_LINE} weight={700} tone={isWinner ? 'onGold' : 'ink'}>
            {score}
          </Text>
        </View>
      )}
    </View>
  );
}

/** Two teams over two lines of text. Every card has the same height, so that the connectors meet. */
export function MatchupCard({ teams, title, caption, testID, onPress }: Props): ReactNode {
  const styles = useStyles();
  const isDecided = teams.some(({ isWinner }) => isWinner);
  const label = compact([...teams.map(describeTeam), title, caption]).join(', ');
  const content = (
    <>
      {teams.map((team, index) => (
        <TeamRow key={index} {...team} isLoser={isDecided && !team.isWinner} />
      ))}
      <View style={styles.footer}>
        <Text {...SINGLE_LINE} size={12} weight={500}>
          {title}
        </Text>
        <Text {...SINGLE_LINE} size={12} tone="secondary">
          {caption}
        </Text>
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="group" testID={testID} aria-label={label} style={styles.card}>
        {content}
      </View>
    );
  }
  return (
    <Touchable testID={testID} aria-label={label} onPress={onPress} style={styles.card}>
      {content}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  card: {
    width: CARD_WIDTH,
    gap: 4,
    padding: 8,
    borderRadius: RADIUS.card,
    backgroundColor: colours.card,
  },
  team: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  seed: { width: 14 },
  emptyCrest: {
    width: CREST_SIZE,
    height: CREST_SIZE,
    borderRadius: CREST_SIZE / 2,
    backgroundColor: colours.disc,
  },
  name: { flex: 1 },
  badge: {
    minWidth: 24,
    alignItems: 'center',
    paddingVertical: 2,
    paddingHorizontal: 4,
    borderRadius: RADIUS.badge,
    backgroundColor: colours.disc,
  },
  winnerBadge: { backgroundColor: colours.gold },
  footer: { alignItems: 'center', paddingTop: 2 },
}));
