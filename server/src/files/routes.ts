import { fileRoutes } from '@loupe/domain/files/routes';

import { implementRoute, type ResponseWriter } from '../http/endpoint';
import { getPatient } from '../patients/patients';
import { getReadableFile } from './access';
import { prepareImage } from './content';
import { getFilePath, getFileUrl, storeFile } from './storage';

export const fileEndpoints = [
  implementRoute(fileRoutes.upload, async (context, { caller, upload }) => {
    const fileId = await storeFile(context, caller, await prepareImage(upload.bytes));
    return { url: getFileUrl(fileId) };
  }),

  implementRoute(fileRoutes.uploadForPatient, async (context, { params, upload }) => {
    const owner = { role: 'patient', id: getPatient(context, params.id).id } as const;
    const fileId = await storeFile(context, owner, await prepareImage(upload.bytes));
    return { url: getFileUrl(fileId) };
  }),

  implementRoute(fileRoutes.download, (context, { caller, params, query }): ResponseWriter => {
    const { id, contentType } = getReadableFile(context, caller, params.id);
    const size = contentType.startsWith('image/') ? query.size : 'full';
    // `dotfiles` permits a DATA_DIR that lies under a hidden directory.
    const options = { cacheControl: false, dotfiles: 'allow' } as const;
    return (response) =>
      response.type(contentType).sendFile(getFilePath(context, id, size), options);
  }),
];
