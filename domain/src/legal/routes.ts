import { defineRoute } from '../api/route';

export const legalRoutes = {
  terms: defineRoute({
    method: 'get',
    path: '/legal/terms',
    summary: 'Read the terms of use',
    roles: [],
    reply: 'text/html',
  }),
  privacy: defineRoute({
    method: 'get',
    path: '/legal/privacy',
    summary: 'Read the privacy policy',
    roles: [],
    reply: 'text/html',
  }),
};
export type LegalPageName = keyof typeof legalRoutes;
