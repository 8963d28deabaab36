import { refusalSchema } from '@loupe/domain/api/refusal';
import type { Route } from '@loupe/domain/api/route';
import { MAX_FILE_BYTES } from '@loupe/domain/files/rules';
import { z } from 'zod';

import { idempotencyKeySchema } from '../http/idempotency';
import { REFUSAL_DESCRIPTION } from './description';
import { type SchemaComponents, toInputSchema } from './schemas';

const filePartSchema = z.object({ file: z.file().max(MAX_FILE_BYTES) });

export function buildOperation(route: Route, components: SchemaComponents) {
  const { summary, roles, reply } = route;
  const operationId = getOperationId(route);
  const replyContent =
    typeof reply === 'string'
      ? { [reply]: {} }
      : buildJsonContent(components.addSchema(reply, `${operationId}Reply`));
  const refusalContent = buildJsonContent(components.addSchema(refusalSchema, 'Refusal'));
  return {
    operationId,
    summary,
    tags: roles.length > 0 ? roles : ['public'],
    security: roles.map((role) => ({ [role]: [] })),
    parameters: listParameters(route),
    requestBody: buildRequestBody(route),
    responses: {
      200: { description: 'Success', content: replyContent },
      default: { description: REFUSAL_DESCRIPTION, content: refusalContent },
    },
  };
}

export function buildWebhookOperation(summary: string, body: z.ZodType) {
  return {
    summary,
    parameters: ['webhook-id', 'webhook-timestamp', 'webhook-signature'].map((name) =>
      buildTextParameter('header', name),
    ),
    requestBody: buildRequestBody({ body }),
    responses: { '2XX': { description: 'Received. Any other reply causes a retry.' } },
  };
}

/** `POST /bookings/:id/call-token` becomes `postBookingsIdCallToken`. */
function getOperationId({ method, path }: Route): string {
  return method + path.replace(/\W+(\w)/g, (_, letter: string) => letter.toUpperCase());
}

function listParameters({ path, query, acceptsIdempotencyKey }: Route): object[] {
  const pathNames = path.match(/(?<=:)\w+/g) ?? [];
  const parameters: object[] = pathNames.map((name) => buildTextParameter('path', name));
  const { properties = {}, required = [] } = query ? toInputSchema(query) : {};
  for (const [name, schema] of Object.entries(properties)) {
    parameters.push({ in: 'query', name, required: required.includes(name), schema });
  }
  if (acceptsIdempotencyKey) {
    const schema = toInputSchema(idempotencyKeySchema);
    parameters.push({ in: 'header', name: 'Idempotency-Key', schema });
  }
  return parameters;
}

function buildTextParameter(location: 'path' | 'header', name: string) {
  return { in: location, name, required: true, schema: { type: 'string' } };
}

function buildRequestBody({ body, isUpload }: Pick<Route, 'body' | 'isUpload'>) {
  if (isUpload) {
    const schema = toInputSchema(body ? filePartSchema.and(body) : filePartSchema);
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  return body && { required: true, content: buildJsonContent(toInputSchema(body)) };
}

function buildJsonContent(schema: object) {
  return { 'application/json': { schema } };
}
