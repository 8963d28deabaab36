import type { PrivateNotesEdit } from './schemas';

/**
 * The notes after `edit`. If another device changed them since `baseText`, both versions are kept.
 * The result always ends with `edit.text`.
 */
export function mergePrivateNotes(savedText: string, edit: PrivateNotesEdit): string {
  const { text, baseText = savedText } = edit;
  if (savedText === baseText || text.includes(savedText)) return text;
  // A client that lost the reply to a merge sends the same edit again.
  if (savedText.endsWith(text)) return savedText;
  return `${savedText}\n\n${text}`;
}
