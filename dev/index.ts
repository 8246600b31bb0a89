import { httpLeagueApi } from '@/services/httpLeagueApi';
import { startApp } from '@/startApp';
import { apiUrl, gamesLabel } from './addresses';
import { localBilling } from './billing/localBilling';
import { DevPanel } from './panel/DevPanel';
import { localGateway } from './push/localGateway';

startApp({
  league: httpLeagueApi(apiUrl),
  push: localGateway(),
  billing: localBilling(),
  gamesLabel,
  SettingsPanel: DevPanel,
});
