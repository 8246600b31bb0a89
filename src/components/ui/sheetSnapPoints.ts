/** A sheet opens at the first, within a thumb's reach, and its content scrolls only at the last. */
export const SHEET_SNAP_POINTS = ['60%', '92%'];
