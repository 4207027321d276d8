/**
 * Label sizes are estimated from the characters, because measuring native text takes a layout pass.
 * The estimates are upper bounds for the bundled fonts.
 */
import { SPACING, TYPOGRAPHY } from '../../theme/tokens';

export const LABEL_TEXT_VARIANTS = {
  chinese: 'serifSmall',
  pinyin: 'label',
  code: 'caption',
  note: 'label',
};

export const LABEL_PADDING = {
  point: { horizontal: SPACING.xs, vertical: 0 },
  selected: { horizontal: SPACING.md, vertical: SPACING.xs },
  measurement: { horizontal: SPACING.md, vertical: SPACING.xs },
  landmark: { horizontal: SPACING.sm, vertical: SPACING.xxs },
  level: { horizontal: SPACING.xs, vertical: 0 },
};

export const LABEL_TEXT_GAP = SPACING.xs;

const FIRST_FULL_WIDTH_CHARACTER = '\u2e80';
const NARROW_CHARACTERS = 'fijlrtI1īíǐì .,()';
const WIDE_CHARACTERS = 'mwMW';

function getCharacterWidthEm(character) {
  if (character >= FIRST_FULL_WIDTH_CHARACTER || WIDE_CHARACTERS.includes(character)) return 1;
  if (NARROW_CHARACTERS.includes(character)) return 0.42;
  return character <= 'Z' ? 0.74 : 0.63;
}

function estimateTextWidth(text, variant) {
  let widthEm = 0;
  for (const character of text) widthEm += getCharacterWidthEm(character);
  return widthEm * TYPOGRAPHY[variant].fontSize;
}

/** Returns the `{ width, height }` in dp of a label of `kind` that shows `text` and any `code`. */
export function estimateLabelSize({ kind, text, textVariant, code }, fontScale) {
  const { horizontal, vertical } = LABEL_PADDING[kind];
  const codeWidth = code ? estimateTextWidth(code, LABEL_TEXT_VARIANTS.code) + LABEL_TEXT_GAP : 0;
  return {
    width: (estimateTextWidth(text, textVariant) + codeWidth) * fontScale + 2 * horizontal,
    height: TYPOGRAPHY[textVariant].lineHeight * fontScale + 2 * vertical,
  };
}
