export type EditResult =
  { isAccepted: true } | { isAccepted: false; excessCount: number };

/** Counts Unicode code points, as the server does. `text.length` counts UTF-16 units. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function countTotalCharacters(texts: readonly string[]): number {
  return texts.reduce((total, text) => total + countCharacters(text), 0);
}

/**
 * Decides whether one answer may change from `previousText` to `nextText`. An edit that
 * passes `maxCharacters` is refused whole, because truncating it would cut the end of the
 * existing text or split an emoji.
 */
export function checkEdit(
  edit: { previousText: string; nextText: string },
  totalCharacters: number,
  maxCharacters: number,
): EditResult {
  const growth =
    countCharacters(edit.nextText) - countCharacters(edit.previousText);
  const excessCount = totalCharacters + growth - maxCharacters;
  return growth > 0 && excessCount > 0
    ? { isAccepted: false, excessCount }
    : { isAccepted: true };
}
