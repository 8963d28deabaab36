import { fileRoutes } from '@loupe/domain/files/routes';

import type { User } from '../auth/authenticate';
import { assertPatientAccess } from '../bookings/queries';
import type { Context } from '../context';
import { implementRoute, type ResponseWriter } from '../http/endpoint';
import { getPatient } from '../patients/patients';
import { getReadableFile } from './access';
import { prepareImage } from './content';
import { assertWithinUploadQuota } from './quota';
import { getFilePath, getFileUrl, storeFile } from './storage';

async function storeImage(context: Context, owner: User, bytes: Buffer): Promise<{ url: string }> {
  assertWithinUploadQuota(context, owner);
  return { url: getFileUrl(await storeFile(context, owner, await prepareImage(bytes))) };
}

export const fileEndpoints = [
  implementRoute(fileRoutes.upload, (context, { caller, upload }) =>
    storeImage(context, caller, upload.bytes),
  ),

  implementRoute(fileRoutes.uploadForPatient, (context, { params, upload }) =>
    storeImage(context, { role: 'patient', id: getPatient(context, params.id).id }, upload.bytes),
  ),

  implementRoute(fileRoutes.download, (context, { caller, params, query }): ResponseWriter => {
    const { id, contentType, ownerRole, ownerId } = getReadableFile(context, caller, params.id);
    if (caller.role === 'practitioner' && ownerRole === 'patient') {
      assertPatientAccess(context, caller.id, ownerId);
    }
    const size = contentType.startsWith('image/') ? query.size : 'full';
    // `dotfiles` permits a DATA_DIR that lies under a hidden directory.
    const options = { cacheControl: false, dotfiles: 'allow' } as const;
    return (response) =>
      response.type(contentType).sendFile(getFilePath(context, id, size), options);
  }),
];
