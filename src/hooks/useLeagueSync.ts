import { onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { useServices } from '@/services/services';
import { startLeagueSync } from '@/store/sync';
import { usePlayerPrefetch } from './usePlayerPrefetch';

function subscribeToNetwork(setOnline: (isOnline: boolean) => void): () => void {
  const subscription = addNetworkStateListener(({ isConnected }) => {
    setOnline(isConnected ?? false);
  });
  return () => subscription.remove();
}

export function useLeagueSync(): void {
  const { league } = useServices();
  useEffect(() => {
    onlineManager.setEventListener(subscribeToNetwork);
    return startLeagueSync(league);
  }, [league]);
  usePlayerPrefetch();
}
