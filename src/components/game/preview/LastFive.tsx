import mapValues from 'lodash/mapValues';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { formatScoreFor } from '@/format/stats';
import { getOtherSide, getTeamResult } from '@league/game';
import { getRecentResults } from '@league/matchup';
import type { Game, Side } from '@league/model';
import { clubOf } from '@league/teams';
import { TeamTabs } from '../TeamTabs';
import { useFanSide } from '../useFanSide';
import { DATE_COLUMN_WIDTH, GameLinkRow } from './GameLinkRow';

const HEADING = { size: 12, weight: 500, tone: 'secondary', maxFontSizeMultiplier: 1.4 } as const;

function ResultRow({ game, teamId }: { game: Game; teamId: number }): ReactNode {
  const side = game.homeTeamId === teamId ? 'home' : 'away';
  const opponent = clubOf(game, getOtherSide(side));
  const rowProps = {
    game,
    club: opponent,
    matchup: `${side === 'home' ? 'vs' : '@'} ${opponent.abbreviation}`,
  };
  if (game.isCovered) return <GameLinkRow {...rowProps} result="Ended" resultTone="secondary" />;

  const won = getTeamResult(game, teamId) === 'won';
  const result = `${won ? 'W' : 'L'} ${formatScoreFor(game, side)}`;
  return <GameLinkRow {...rowProps} result={result} resultTone={won ? 'green' : 'red'} />;
}

export function LastFive({
  game,
  teamGames,
}: {
  game: Game;
  teamGames: Record<Side, Game[]>;
}): ReactNode {
  const [side, setSide] = useState(useFanSide(game));
  const results = mapValues(teamGames, (games) => getRecentResults(game, games));
  if (results.away.length + results.home.length === 0) return null;

  return (
    <Section title="Last Five">
      <TeamTabs game={game} selected={side} onSelect={setSide} />
      {results[side].length === 0 ? (
        <Text tone="secondary" align="center" style={styles.empty}>
          No results yet this season.
        </Text>
      ) : (
        <View aria-hidden style={styles.headings}>
          <Text {...HEADING} style={styles.date}>
            Date
          </Text>
          <Text {...HEADING} style={styles.matchup}>
            Matchup
          </Text>
          <Text {...HEADING}>Result</Text>
        </View>
      )}
      {results[side].map((result) => (
        <ResultRow key={result.id} game={result} teamId={game[`${side}TeamId`]} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  headings: {
    flexDirection: 'row',
    paddingTop: 10,
    paddingBottom: 4,
    paddingHorizontal: SPACE.gutter,
  },
  date: { width: DATE_COLUMN_WIDTH },
  matchup: { flex: 1 },
  empty: { padding: SPACE.section },
});
