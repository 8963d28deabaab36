// WebKit, which prints on iOS, cannot be relied on to repeat a table's header. For every page to
// name the patient, the document is cut into pages here, from an upper estimate of its height.

/** The height of a page above its footer, with a margin for the platforms' differing fonts. */
export const LINES_PER_PAGE = 44;
/** A block of this height fits on one page with the tallest header and the sign-off. */
export const MAX_BLOCK_LINES = 31;

/** A part of the document that is never split across pages. */
export type Block<Content> = { content: Content; lineCount: number };

function estimateCharacterWidthEm(character: string): number {
  if (/[ .,:;'()ijlft]/.test(character)) return 0.3;
  if (/[mwMW@%]/.test(character)) return 0.95;
  if (/[a-z\d]/.test(character)) return 0.56;
  // Tamil, Malayalam, East Asian scripts and emoji are the widest.
  return /[\u0b80-\u0bff\u0d00-\u0d7f\u2e80-\uffff]/.test(character) ? 1.1 : 0.72;
}

function estimateWidthEm(text: string): number {
  return [...text].reduce((sum, character) => sum + estimateCharacterWidthEm(character), 0);
}

/** The estimated lines of `text`. Their concatenation equals `text`. */
function wrapText(text: string, lineWidthEm: number): string[] {
  const words = text.match(/[^ \n]*[ \n]|[^ \n]+/g) ?? [];
  // A word that is wider than a line breaks between characters, each with its combining marks.
  const segments = words.flatMap((word) =>
    estimateWidthEm(word) > lineWidthEm ? (word.match(/[\s\S]\p{M}*/gu) ?? []) : [word],
  );
  const lines: string[] = [];
  let freeWidthEm = 0;
  for (const segment of segments) {
    const widthEm = estimateWidthEm(segment);
    if (widthEm > freeWidthEm) {
      lines.push('');
      freeWidthEm = lineWidthEm;
    }
    lines[lines.length - 1] += segment;
    freeWidthEm = segment.endsWith('\n') ? 0 : freeWidthEm - widthEm;
  }
  return lines;
}

export function estimateLineCount(paragraphs: string[], lineWidthEm: number): number {
  return wrapText(paragraphs.join('\n'), lineWidthEm).length;
}

/** Cuts `text` between words into parts of at most `maxLineCount` lines, and drops blank parts. */
export function splitText(text: string, lineWidthEm: number, maxLineCount: number): string[] {
  const lines = wrapText(text, lineWidthEm);
  const parts: string[] = [];
  for (let start = 0; start < lines.length; start += maxLineCount) {
    parts.push(lines.slice(start, start + maxLineCount).join(''));
  }
  return parts.map((part) => part.trim()).filter(Boolean);
}

export function paginateBlocks<Content>(
  blocks: Block<Content>[],
  linesPerPage: number,
): Content[][] {
  const pages: Content[][] = [];
  let freeLineCount = 0;
  for (const { content, lineCount } of blocks) {
    if (lineCount > freeLineCount) {
      pages.push([]);
      freeLineCount = linesPerPage;
    }
    pages.at(-1)?.push(content);
    freeLineCount -= lineCount;
  }
  return pages;
}
