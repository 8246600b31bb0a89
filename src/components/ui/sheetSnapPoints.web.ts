/** The content scrolls only at the last snap point, and a mouse wheel cannot raise the sheet. */
export const SHEET_SNAP_POINTS = ['92%'];
