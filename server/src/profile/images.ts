import type { Context } from '../context';
import { type Reader, revokeAccess } from '../files/access';
import { attachImage, releaseFile } from '../files/references';
import { getFileId } from '../files/storage';

const IMAGE_FIELDS = ['photoUrl', 'signatureUrl'] as const;

type ImageField = (typeof IMAGE_FIELDS)[number];
type ImageUrls = Record<ImageField, string | null>;

/** Who reads an image, besides the back office, for as long as the profile shows it. */
const PUBLIC_READERS: Record<ImageField, Reader[]> = {
  photoUrl: [{ role: 'platform' }, { role: 'patient' }],
  signatureUrl: [],
};

/** A replaced image is deleted unless another record, such as a shared prescription, refers to it. */
export function replaceImages(
  context: Context,
  practitionerId: string,
  oldUrls: ImageUrls,
  newUrls: ImageUrls,
): void {
  const owner = { role: 'practitioner', id: practitionerId } as const;
  const changedFields = IMAGE_FIELDS.filter((field) => oldUrls[field] !== newUrls[field]);
  // Attaching comes first, so a file that moves from one field to the other keeps a reference.
  for (const field of changedFields) {
    const url = newUrls[field];
    const readers: Reader[] = [{ role: 'office' }, ...PUBLIC_READERS[field]];
    if (url) attachImage(context, { url, field, owner, readers });
  }
  for (const field of changedFields) {
    const fileId = getFileId(oldUrls[field] ?? '');
    if (!fileId) continue;
    revokeAccess(context, fileId, PUBLIC_READERS[field]);
    releaseFile(context, fileId);
  }
}
