/** Upper bounds of a glyph's advance width in the bundled fonts, in em. */
const LATIN_WIDTH_EM = 0.62;
const FULL_WIDTH_EM = 1;
const FIRST_FULL_WIDTH_CHARACTER = '\u3000';

/** SVG text cannot be measured before it is drawn, so label layout works from this estimate. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const widthEm = [...text].reduce(
    (total, character) =>
      total + (character < FIRST_FULL_WIDTH_CHARACTER ? LATIN_WIDTH_EM : FULL_WIDTH_EM),
    0,
  );
  return widthEm * fontSize;
}
