import { SPACING } from '../theme';

export const MENU_WIDTH = 248;

/**
 * Aligns a menu `height` dp high with the right edge of `anchor`, on the side that has more room.
 * Where it does not fit there, it overlaps the anchor rather than scrolls.
 */
export function getMenuFrame({ anchor, height, windowHeight, insets }) {
  const left = Math.max(insets.left + SPACING.sm, anchor.x + anchor.width - MENU_WIDTH);
  const minTop = insets.top + SPACING.sm;
  const maxBottom = windowHeight - insets.bottom - SPACING.sm;
  const preferredTop =
    anchor.y < windowHeight / 2
      ? anchor.y + anchor.height + SPACING.sm
      : anchor.y - SPACING.sm - height;
  const top = Math.max(minTop, Math.min(preferredTop, maxBottom - height));
  return { left, top, maxHeight: maxBottom - top };
}
