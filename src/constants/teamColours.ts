import { teamById } from '@league/teams';
import type { Theme } from './theme';

export interface TeamColours {
  /** Dark enough to carry white text, and to be text on a light card. */
  primary: string;
  /** Light enough to show on the dark page. */
  secondary: string;
}

export const GUEST_COLOURS: TeamColours = { primary: '#555555', secondary: '#bbbbbb' };

export const TEAM_COLOURS: Record<string, TeamColours> = {
  ATL: { primary: '#b81f2d', secondary: '#fdb927' },
  BOS: { primary: '#006b32', secondary: '#d2b26b' },
  BKN: { primary: '#111111', secondary: '#e6e6e6' },
  CHA: { primary: '#1d1160', secondary: '#1fb5c9' },
  CHI: { primary: '#bd0f3b', secondary: '#f2f2f2' },
  CLE: { primary: '#7a0a36', secondary: '#fdbb30' },
  DAL: { primary: '#00538c', secondary: '#b8c4ca' },
  DEN: { primary: '#0e2240', secondary: '#fec524' },
  DET: { primary: '#1d42ba', secondary: '#f5566b' },
  GSW: { primary: '#1d428a', secondary: '#ffc72c' },
  HOU: { primary: '#ba0c2f', secondary: '#c4ced4' },
  IND: { primary: '#002d62', secondary: '#fdbb30' },
  LAC: { primary: '#12173f', secondary: '#f5566b' },
  LAL: { primary: '#552583', secondary: '#fdb927' },
  MEM: { primary: '#475f91', secondary: '#f5b112' },
  MIA: { primary: '#98002e', secondary: '#f9a01b' },
  MIL: { primary: '#00471b', secondary: '#eee1c6' },
  MIN: { primary: '#0c2340', secondary: '#78be20' },
  NOP: { primary: '#0a2240', secondary: '#c4a868' },
  NYK: { primary: '#005ea6', secondary: '#f58426' },
  OKC: { primary: '#0064a5', secondary: '#ff7a52' },
  ORL: { primary: '#0061a8', secondary: '#c4ced4' },
  PHI: { primary: '#0059a0', secondary: '#ff6078' },
  PHX: { primary: '#2b1670', secondary: '#f07830' },
  POR: { primary: '#b5202a', secondary: '#e6e6e6' },
  SAC: { primary: '#5a2d81', secondary: '#b3bfc7' },
  SAS: { primary: '#26292b', secondary: '#c4ced4' },
  TOR: { primary: '#b10e38', secondary: '#b9b9bc' },
  UTA: { primary: '#3e2680', secondary: '#8fc2ea' },
  WAS: { primary: '#002b5c', secondary: '#f5566b' },
};

export function teamColours(teamId: number): TeamColours {
  return TEAM_COLOURS[teamById(teamId)?.abbreviation ?? ''] ?? GUEST_COLOURS;
}

/** The colour of a team for borders, bars and chart areas. */
export function teamAccent(teamId: number, { scheme }: Theme): string {
  return teamColours(teamId)[scheme === 'dark' ? 'secondary' : 'primary'];
}

/** The colour of a team for titles and names. */
export function teamInk(teamId: number, { scheme, colours }: Theme): string {
  return scheme === 'dark' ? colours.ink : teamColours(teamId).primary;
}
