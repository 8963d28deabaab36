import { createFieldRefusal, type Refusal } from '../api/refusal';
import type { PrivateNotesEdit } from './schemas';

// Ten times the limit of one edit, so that a merge of two long versions is never refused.
const MAX_MERGED_LENGTH = 100_000;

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

export function checkMergedNotes(mergedText: string): Refusal | null {
  if (mergedText.length <= MAX_MERGED_LENGTH) return null;
  const message = 'The saved notes are too long to add to. Shorten them first.';
  return createFieldRefusal('invalid_input', 'text', message);
}
