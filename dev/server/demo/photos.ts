import type { User } from '@loupe/server/auth/authenticate';
import type { Context } from '@loupe/server/context';
import { prepareImage } from '@loupe/server/files/content';
import { getFileUrl, storeFile } from '@loupe/server/files/storage';

/** Returns the stored file's `url`. */
export async function storePhoto(context: Context, owner: User, bytes: Buffer): Promise<string> {
  return getFileUrl(await storeFile(context, owner, await prepareImage(bytes)));
}
