import { httpLeagueApi } from '@/services/httpLeagueApi';
import { startApp } from '@/startApp';

// A publisher adds `push` and `billing` here: see docs/releasing.md.
startApp({ league: httpLeagueApi(process.env.EXPO_PUBLIC_API_URL || 'http://localhost:4000') });
