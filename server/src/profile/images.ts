import type { Context } from '../context';
import { attachFile, type Reader } from '../files/access';
import { releaseFile } from '../files/cleanup';
import { FILE_URL_PREFIX } from '../files/storage';

const IMAGE_FIELDS = ['photoUrl', 'signatureUrl'] as const;

type ImageField = (typeof IMAGE_FIELDS)[number];
type ImageUrls = Record<ImageField, string | null>;

const READERS: Record<ImageField, Reader[]> = {
  photoUrl: [{ role: 'office' }, { role: 'platform' }, { role: 'patient' }],
  signatureUrl: [{ role: 'office' }],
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
    if (url) attachFile(context, { url, field, owner, readers: READERS[field] });
  }
  for (const field of changedFields) {
    const fileId = oldUrls[field]?.slice(FILE_URL_PREFIX.length);
    if (!fileId) continue;
    if (field === 'photoUrl') revokePublicAccess(context, fileId);
    releaseFile(context, fileId);
  }
}

function revokePublicAccess({ db }: Context, fileId: string): void {
  db.runStatement(
    `DELETE FROM file_grants
     WHERE fileId = :fileId AND readerRole IN ('patient', 'platform') AND readerId = '*'`,
    { fileId },
  );
}
