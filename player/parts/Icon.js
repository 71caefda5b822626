import glyphs from 'icons-in-use';

/** A Material Design icon. The build cuts the font to the names that are written out in player/. */
export const Icon = ({name}) => <span className="icon" aria-hidden="true" data-glyph={String.fromCodePoint(glyphs[name])} />;
