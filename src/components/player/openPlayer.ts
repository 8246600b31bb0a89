import { router } from 'expo-router';

export function openPlayer(playerId: number): void {
  router.navigate(`/player/${playerId}`);
}
