/** The glyphless font's metrics in font units. Its glyph is one em wide and one em high. */
export const UNITS_PER_EM = 1000;
export const ASCENT = 800;
export const DESCENT = -200;
export const GLYPH_BOUNDS = [0, DESCENT, UNITS_PER_EM, ASCENT];
