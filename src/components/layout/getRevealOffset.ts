/** Leaves room for the hint or error below a field. */
export const REVEAL_MARGIN = 32;

interface VerticalRange {
  top: number;
  height: number;
}

/**
 * Returns the scroll offset that brings the bottom of `field` into `viewport` without hiding its top,
 * or undefined if no scroll is needed. Both ranges are in content coordinates.
 */
export function getRevealOffset(
  field: VerticalRange,
  viewport: VerticalRange,
): number | undefined {
  const bottomAlignedOffset =
    field.top + field.height + REVEAL_MARGIN - viewport.height;
  const offset = Math.min(bottomAlignedOffset, field.top);
  return offset > viewport.top ? offset : undefined;
}
