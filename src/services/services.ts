import { createContext, use, type ComponentType } from 'react';
import type { Billing } from './Billing';
import type { LeagueApi } from './LeagueApi';
import type { PushGateway } from './PushGateway';

/** What an entry point hands to the app. */
export interface Services {
  league: LeagueApi;
  push?: PushGateway;
  billing?: Billing;
  /** Says on Scores where the games come from, when they are not the league's live ones. */
  gamesLabel?: string;
  /** Drawn at the end of Settings. */
  SettingsPanel?: ComponentType;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('Start the app with startApp(services).');
  return services;
}
