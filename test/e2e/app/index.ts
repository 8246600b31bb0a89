import { httpLeagueApi } from '@/services/httpLeagueApi';
import { startApp } from '@/startApp';
import { billing } from './billing';
import { push } from './push';

declare global {
  /** Set by the `app` fixture before the page loads. */
  var leagueUrl: string;
}

startApp({ league: httpLeagueApi(leagueUrl), push, billing });
