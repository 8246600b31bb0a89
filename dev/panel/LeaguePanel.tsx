import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GameCard, GameCardsSkeleton } from '@/components/scores/GameCard';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SPACE } from '@/constants/theme';
import { useResource } from '@/hooks/useResource';
import { toggleFavourite, useFavouriteIds } from '@/store/favourites';
import type { Games } from '@/store/games';
import { scoreboard } from '@/store/scoreboard';
import { isInPlay, SIDES } from '@league/game';
import { clubOf } from '@league/teams';
import { GameControls } from './GameControls';
import { nextGames } from './nextGames';
import { PlayoffsControl } from './PlayoffsControl';

function GameDesk({ byId }: Pick<Games, 'byId'>): ReactNode {
  const favourites = useFavouriteIds();
  const games = nextGames(Object.values(byId), favourites);
  const [chosenId, choose] = useState(0);
  const game = byId[chosenId] ?? games[0];
  if (!game)
    return <Notice icon="moon-outline" message="No game is left to play. Run npm run dev again." />;

  // Once used, a game stays chosen when it ends or the list reorders, so no tap lands on another.
  const keep = (): void => choose(game.id);

  return (
    <>
      <GameCard game={game} />
      <ChipGroup role="group" label="Follow a team to get its alerts">
        {SIDES.map((side) => {
          const { id, name } = clubOf(game, side);
          const followed = favourites.includes(id);
          return (
            <Chip
              key={side}
              role="checkbox"
              label={name}
              selected={followed}
              leading={
                <Icon
                  size={16}
                  name={followed ? 'star' : 'star-outline'}
                  tone={followed ? 'page' : 'ink'}
                />
              }
              onPress={() => {
                keep();
                toggleFavourite(id);
              }}
            />
          );
        })}
      </ChipGroup>
      <GameControls key={game.id} game={game} onUse={keep} />
      <ChipGroup role="radiogroup" label="Pick another game">
        {games.map((each) => {
          const [away, home] = [clubOf(each, 'away'), clubOf(each, 'home')];
          const suffix = isInPlay(each) ? ' (live)' : '';
          return (
            <Chip
              key={each.id}
              role="radio"
              label={`${away.abbreviation}–${home.abbreviation}${suffix}`}
              spokenLabel={`${away.name} at ${home.name}${suffix}`}
              selected={each.id === game.id}
              onPress={() => choose(each.id)}
            />
          );
        })}
      </ChipGroup>
    </>
  );
}

export function LeaguePanel(): ReactNode {
  return (
    <View style={styles.panel}>
      <SectionHeading title="Dev League" />
      <Loaded from={useResource(scoreboard)} subject="the games" skeleton={<GameCardsSkeleton />}>
        {({ byId }) => <GameDesk byId={byId} />}
      </Loaded>
      <PlayoffsControl />
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: SPACE.gutter } });
