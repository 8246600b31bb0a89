import { useWindowDimensions } from 'react-native';

export const MAX_TEXT_SCALE = 1.4;
const SMALL_PHONE_WIDTH = 360;

export interface BoxLayout {
  nameWidth: number;
  /** Multiplies each column's width. */
  textScale: number;
}

/** The widths that the table and its headings share. */
export function useBoxLayout(): BoxLayout {
  const { width, fontScale } = useWindowDimensions();
  return {
    nameWidth: width < SMALL_PHONE_WIDTH ? 144 : 160,
    textScale: Math.min(fontScale, MAX_TEXT_SCALE),
  };
}
