import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { useServices } from '@/services/services';
import { useDevice } from '@/store/device';
import { expireReplies, useReplies } from '@/store/replies';
import { followStream, refreshLeague } from '@/store/sync';

/** While the app is in front: follows the stream, and refreshes on reconnect and change of day. */
export function useLeagueSync(): void {
  const { league } = useServices();
  const foreground = useDevice((device) => device.foreground);
  const today = useDevice((device) => device.today);
  const epoch = useReplies((state) => state.epoch);

  useEffect(() => {
    if (foreground) void refreshLeague(league);
  }, [league, foreground, today, epoch]);

  useEffect(() => {
    if (!foreground) return;
    let closeStream = followStream(league);
    let wasConnected: boolean | undefined = true;
    const network = addNetworkStateListener(({ isConnected }) => {
      if (isConnected === wasConnected) return;
      wasConnected = isConnected;
      // The system cannot tell whether our server is in reach, so either change is a cue to ask.
      expireReplies();
      if (!isConnected) return;
      closeStream();
      closeStream = followStream(league);
    });
    return () => {
      network.remove();
      closeStream();
    };
  }, [league, foreground]);
}
