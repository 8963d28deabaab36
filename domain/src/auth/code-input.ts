import { normalizeDigits } from '../text/digits';
import { CODE_LENGTH } from './schemas';

const WHOLE_CODE = /(?:^|\D)(\d{3}[\s-]?\d{3})(?!\d)/;

/** The code in an input's new `text`. A whole code that is pasted replaces `previousCode`. */
export function parseCodeInput(text: string, previousCode: string): string {
  const inputText = normalizeDigits(text);
  const addedText = inputText.startsWith(previousCode)
    ? inputText.slice(previousCode.length)
    : inputText;
  const codeText = WHOLE_CODE.exec(addedText)?.[1] ?? inputText;
  return codeText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
