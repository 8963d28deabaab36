import { FILE_TOO_LARGE, MAX_FILE_BYTES } from '@loupe/domain/files/rules';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { promisify } from 'node:util';

import { createInvalidFieldError, RefusalError } from './refusals';

const MAX_FILE_NAME_LENGTH = 255;

export type Upload = { fileName: string; bytes: Buffer };

const readMultipartBody = promisify(
  multer({
    defParamCharset: 'utf8',
    limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 1000 },
  }).single('file'),
);

export async function readUpload(request: Request, response: Response): Promise<Upload> {
  try {
    await readMultipartBody(request, response);
  } catch (error) {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new RefusalError(413, FILE_TOO_LARGE);
    }
    throw createInvalidFieldError(
      'file',
      'The upload did not arrive as one whole file. Try again.',
    );
  }
  if (!request.file) throw createInvalidFieldError('file', 'Choose a file to upload.');
  return {
    fileName: request.file.originalname.slice(0, MAX_FILE_NAME_LENGTH),
    bytes: request.file.buffer,
  };
}
