import { defineRoute } from '@loupe/domain/api/route';

import { type Endpoint, implementRoute } from '../http/endpoint';
import { buildOpenApiDocument } from './document';

const openApiRoute = defineRoute({
  method: 'get',
  path: '/openapi.json',
  summary: 'Read this description of the API',
  roles: [],
  reply: 'application/json',
});

export function createOpenApiEndpoint(endpoints: Endpoint[]): Endpoint {
  const routes = [...endpoints.map(({ route }) => route), openApiRoute];
  let documentJson: string | undefined;
  return implementRoute(
    openApiRoute,
    () => (documentJson ??= JSON.stringify(buildOpenApiDocument(routes))),
  );
}
