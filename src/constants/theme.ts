const light = {
  page: '#ffffff',
  ink: '#1d1d1d',
  card: '#eeeeee',
  tile: '#eeeeee',
  secondary: '#555555',
  idle: '#666666',
  figure: '#333333',
  rule: '#cccccc',
  rowRule: '#eeeeee',
  outline: '#888888',
  red: '#cc0000',
  orange: '#b34700',
  green: '#1b7530',
  disc: '#dddddd',
  bone: '#bbbbbb',
  cancel: '#d6d6d6',
  danger: '#cc0000',
  /** Text on a team's colour or on `danger`. */
  onColour: '#ffffff',
  gold: '#f5c542',
  onGold: '#1d1d1d',
  strongHighlight: '#ffe9d9',
  lightHighlight: '#fff7ef',
  shimmer: 'rgba(255, 255, 255, 0.4)',
  frost: 'rgba(255, 255, 255, 0.5)',
  scrim: 'rgba(0, 0, 0, 0.5)',
  shadow: 'rgba(0, 0, 0, 0.25)',
};

export type ColourRole = keyof typeof light;

const dark: Record<ColourRole, string> = {
  ...light,
  page: '#1d1d1d',
  ink: '#ffffff',
  card: '#2e2e2e',
  tile: '#2a2a2a',
  secondary: '#aaaaaa',
  idle: '#aaaaaa',
  figure: '#cccccc',
  rule: '#444444',
  rowRule: '#333333',
  red: '#ff6b6b',
  orange: '#ff6b00',
  green: '#32cd32',
  disc: '#444444',
  bone: '#666666',
  cancel: '#555555',
  strongHighlight: '#42240e',
  lightHighlight: '#2b231d',
  shimmer: 'rgba(255, 255, 255, 0.15)',
  frost: 'rgba(0, 0, 0, 0.3)',
};

export interface Theme {
  scheme: 'light' | 'dark';
  colours: Record<ColourRole, string>;
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colours: light },
  dark: { scheme: 'dark', colours: dark },
};

export const FONT_FAMILIES = {
  300: 'Oswald_300Light',
  400: 'Oswald_400Regular',
  500: 'Oswald_500Medium',
  600: 'Oswald_600SemiBold',
  700: 'Oswald_700Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

export const SPACE = { gutter: 12, form: 20, section: 20, listBottom: 100 } as const;
export const RADIUS = { badge: 4, date: 6, card: 8, table: 10, panel: 12, sheet: 20 } as const;
export const SIZE = { target: 44, header: 56, tabBar: 80, column: 520 } as const;
export const DURATION = { underline: 180, expand: 300 } as const;
