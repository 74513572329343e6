/** The largest font scale of text that shares a line with a place's name, or covers the map. */
export const COMPACT_FONT_SCALE = 1.3;
