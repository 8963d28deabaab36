// Hebrew, Arabic and the scripts between them, their presentation forms, and the control characters
// that force a direction.
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u202a-\u202e]/;

export function hasRightToLeftText(text: string): boolean {
  return RIGHT_TO_LEFT.test(text);
}

/**
 * Wraps right-to-left `text` in Unicode isolates, so that it cannot reorder the numbers and words
 * beside it in a sentence. Any other text is returned unchanged.
 */
export function isolateDirection(text: string): string {
  return hasRightToLeftText(text) ? `\u2068${text}\u2069` : text;
}
