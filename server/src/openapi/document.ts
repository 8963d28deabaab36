import { instantSchema } from '@loupe/domain/api/fields';
import type { Role, Route } from '@loupe/domain/api/route';
import { z } from 'zod';

import { version } from '../../package.json';
import { platformEventSchemas, smsSchema } from '../outbox/messages';
import { API_DESCRIPTION } from './description';
import { buildOperation, buildWebhookOperation } from './operation';
import { SchemaComponents } from './schemas';

const BEARER_SCHEME = { type: 'http', scheme: 'bearer' };
const SECURITY_SCHEMES: Record<Role, object> = {
  platform: { ...BEARER_SCHEME, description: 'PLATFORM_API_KEY. Never send it to a device.' },
  patient: { ...BEARER_SCHEME, description: 'From POST /platform/patients/{id}/token' },
  practitioner: { ...BEARER_SCHEME, description: 'From POST /auth/otp/verify' },
  office: { ...BEARER_SCHEME, description: 'OFFICE_API_KEY' },
};

export function buildOpenApiDocument(routes: Route[]): object {
  const components = new SchemaComponents();
  const paths: Record<string, object> = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: buildOperation(route, components) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Loupe', version, description: API_DESCRIPTION },
    servers: [{ url: '/' }],
    paths,
    webhooks: buildWebhooks(),
    components: { securitySchemes: SECURITY_SCHEMES, schemas: components.buildSchemas() },
  };
}

function buildWebhooks(): object {
  const webhooks: Record<string, object> = {
    sms: { post: buildWebhookOperation('Posted to SMS_URL', smsSchema) },
  };
  for (const [type, data] of Object.entries(platformEventSchemas)) {
    const eventSchema = z.object({ type: z.literal(type), timestamp: instantSchema, data });
    webhooks[type] = { post: buildWebhookOperation('Posted to PLATFORM_WEBHOOK_URL', eventSchema) };
  }
  return webhooks;
}
