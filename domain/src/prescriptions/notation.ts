// Notation that ISMP and the Joint Commission list as error-prone. Nothing here changes any text:
// the practitioner chooses a rewrite, or leaves the text as it is.

type NotationIssue = {
  notation: string;
  /** Where `notation` starts in the text. */
  index: number;
  /** Completes a sentence that starts with the notation. */
  risk: string;
  /** One for each meaning that the notation can have. */
  rewrites: string[];
};

type NotationRule = {
  pattern: RegExp;
  risk: string;
  getRewrites: (notation: string) => string[];
};

// A decimal counts only before a unit or on its own, which leaves times such as "8.30" alone.
const BEFORE_UNIT = String.raw`(?=\s*(?:%|(?:[mµμu]?g|gm|mcg|ml|cc|i?u|ftu)\b|(?:milli|micro)?gram|unit|tab|cap|drop|fingertip))`;

function createNumberRule(source: string, risk: string, getRewrites: NotationRule['getRewrites']) {
  return { pattern: new RegExp(source, 'giu'), risk, getRewrites };
}

/** Matches `letters` as a word in any case, with or without full stops: "QD", "qd" or "q.d.". */
function createAbbreviationRule(letters: string, risk: string, rewrites: string[]): NotationRule {
  const dottedLetters = [...letters].join(String.raw`\.`);
  const forms = letters.length > 1 ? String.raw`${letters}|${dottedLetters}\.?` : letters;
  const source = String.raw`(?<!\p{L}|(?<!\p{L})\p{L}\.)(?:${forms})(?!\p{L}|\.\p{L}(?!\p{L}))`;
  return { pattern: new RegExp(source, 'giu'), risk, getRewrites: () => rewrites };
}

function removeTrailingZeros(decimal: string): string {
  return decimal.replace(/\.?0+$/, '');
}

function addLeadingZero(decimal: string): string {
  return removeTrailingZeros(`0${decimal}`);
}

function listTrailingZeroRewrites(decimal: string): string[] {
  const mayBeThousands = /^[1-9]\d{0,2}\.\d{3}$/.test(decimal);
  return [removeTrailingZeros(decimal), ...(mayBeThousands ? [decimal.replace('.', ',')] : [])];
}

const MISSED_POINT_RISK = 'is a far larger amount if the point is missed';

const NOTATION_RULES: NotationRule[] = [
  createNumberRule(String.raw`(?<![\d.\p{L}])\.\d+`, MISSED_POINT_RISK, (decimal) => [
    addLeadingZero(decimal),
  ]),
  // In "Tab.5 mg", the point may end the abbreviation or start the number.
  createNumberRule(String.raw`(?<=\p{L})\.\d+${BEFORE_UNIT}`, 'has two meanings', (decimal) => [
    addLeadingZero(decimal),
    decimal.slice(1),
  ]),
  createNumberRule(
    String.raw`(?<![\d.])\d+\.\d*0${BEFORE_UNIT}|^\d+\.\d*0(?=\s*$)`,
    MISSED_POINT_RISK,
    listTrailingZeroRewrites,
  ),
  createAbbreviationRule('U', 'can be read as 0 or 4', ['units']),
  createAbbreviationRule('IU', 'can be read as IV or 10', ['international units']),
  createAbbreviationRule('QD', 'can be read as four times a day', ['once a day']),
  createAbbreviationRule('QOD', 'can be read as every day', ['every other day']),
  createAbbreviationRule('OD', 'has two meanings', ['once a day', 'in the right eye']),
  createAbbreviationRule('HS', 'has two meanings', ['at bedtime', 'half-strength']),
  createAbbreviationRule('QHS', 'can be read as every hour', ['every night at bedtime']),
  createAbbreviationRule('cc', 'can be read as units', ['mL']),
  // Case folding makes the micro sign match the Greek letter mu as well.
  createAbbreviationRule('µg', 'can be read as mg', ['mcg']),
  createAbbreviationRule('ug', 'can be read as mg', ['mcg']),
];

/** In order of position. */
export function findNotationIssues(text: string): NotationIssue[] {
  return NOTATION_RULES.flatMap(({ pattern, risk, getRewrites }) =>
    Array.from(text.matchAll(pattern), ({ 0: notation, index }) => ({
      notation,
      index,
      risk,
      rewrites: getRewrites(notation),
    })),
  ).sort((first, second) => first.index - second.index);
}

/** Replaces one issue's notation, and separates it from a number or word that it touched. */
export function applyRewrite(text: string, issue: NotationIssue, rewrite: string): string {
  const before = text.slice(0, issue.index);
  const after = text.slice(issue.index + issue.notation.length);
  const leadingSpace = /[\p{L}\p{N}]$/u.test(before) ? ' ' : '';
  const trailingSpace = /^\p{N}/u.test(after) ? ' ' : '';
  return before + leadingSpace + rewrite + trailingSpace + after;
}
