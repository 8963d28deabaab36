import { z } from 'zod';

import { fileUrlSchema } from '../api/fields';
import { defineRoute } from '../api/route';

const uploadReplySchema = z.object({ url: fileUrlSchema });

export const fileRoutes = {
  upload: defineRoute({
    method: 'post',
    path: '/files',
    summary: 'Upload a photo, signature, chat image or screenshot',
    roles: ['practitioner', 'patient'],
    isUpload: true,
    reply: uploadReplySchema,
  }),
  uploadForPatient: defineRoute({
    method: 'post',
    path: '/platform/patients/:id/files',
    summary: "Upload a patient's photo",
    roles: ['platform'],
    isUpload: true,
    reply: uploadReplySchema,
  }),
  download: defineRoute({
    method: 'get',
    path: '/files/:id',
    summary: 'Read a file that the caller uploaded or was given',
    roles: ['practitioner', 'patient', 'platform', 'office'],
    query: z.object({ size: z.enum(['full', 'thumbnail']).default('full') }),
    reply: 'application/octet-stream',
  }),
};
