import type { Refusal } from '../api/refusal';

export const MAX_FILE_BYTES = 10 * 1024 * 1024;

export const FILE_TOO_LARGE: Refusal = {
  code: 'file_too_large',
  message: 'That file is over 10 MB. Choose a smaller one.',
};
