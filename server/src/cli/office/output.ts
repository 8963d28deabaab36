import Table from 'cli-table3';

type Cell = string | number | null;

const TABLE_STYLE = { head: [], border: [], compact: true };
const UNSAFE_CHARACTERS = /(?!\n)[\p{Cc}\p{Bidi_Control}]/gu;

/** Users' text must not move the terminal's cursor or reorder the text around it. */
function sanitizeText(cell: Cell): string {
  return String(cell ?? '').replace(UNSAFE_CHARACTERS, ' ');
}

export function printLine(text: string): void {
  console.log(sanitizeText(text));
}

/** The keys of a row are the column headings. */
export function printTable(rows: Record<string, Cell>[], emptyMessage: string): void {
  const [firstRow] = rows;
  if (!firstRow) return printLine(emptyMessage);
  const table = new Table({ head: Object.keys(firstRow), style: TABLE_STYLE });
  for (const row of rows) table.push(Object.values(row).map(sanitizeText));
  console.log(table.toString());
}

/** Prints a label and a value on each line, with a value's further lines indented under it. */
export function printFields(fields: Record<string, Cell>): void {
  const labelWidth = Math.max(...Object.keys(fields).map((label) => label.length)) + 2;
  for (const [label, value] of Object.entries(fields)) {
    const text = sanitizeText(value).replaceAll('\n', `\n${' '.repeat(labelWidth)}`);
    if (text) console.log(label.padEnd(labelWidth) + text);
  }
}

/** `2027-01-11 03:30:00Z`. Replies use each practitioner's own offset, which a table would mix. */
export function formatUtcTime(instant: string): string {
  return new Date(instant).toISOString().replace('T', ' ').replace(/\.\d+/, '');
}
