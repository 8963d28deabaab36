// WebKit, which prints on iOS, cannot be relied on to repeat a table's header. For every page to
// name the patient, the document is cut into pages here, from a cautious estimate of its height.

/** What fits between a page's header and footer, with slack for the platforms' differing fonts. */
export const LINES_PER_PAGE = 43;

/** A part of the document that is never split across pages. */
export type Block<Content> = { content: Content; lineCount: number };

function estimateWidthEm(character: string): number {
  if (/[ .,:;'()ijlft]/.test(character)) return 0.3;
  if (/[mwMW@%]/.test(character)) return 0.95;
  if (/[a-z\d]/.test(character)) return 0.56;
  // Tamil, Malayalam, East Asian scripts and emoji are the widest.
  return /[\u0b80-\u0bff\u0d00-\u0d7f\u2e80-\uffff]/.test(character) ? 1.1 : 0.72;
}

export function estimateLineCount(paragraphs: string[], lineWidthEm: number): number {
  let lineCount = 0;
  for (const line of paragraphs.join('\n').split('\n')) {
    const widthEm = [...line].reduce((sum, character) => sum + estimateWidthEm(character), 0);
    lineCount += Math.max(1, Math.ceil(widthEm / lineWidthEm));
  }
  return lineCount;
}

/** A block that is taller than a page gets a page of its own, and overflows it. */
export function paginateBlocks<Content>(blocks: Block<Content>[]): Content[][] {
  const pages: Content[][] = [];
  let freeLineCount = 0;
  for (const { content, lineCount } of blocks) {
    if (lineCount > freeLineCount) {
      pages.push([]);
      freeLineCount = LINES_PER_PAGE;
    }
    pages.at(-1)?.push(content);
    freeLineCount -= lineCount;
  }
  return pages;
}
