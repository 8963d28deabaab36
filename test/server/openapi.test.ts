import { Validator } from '@seriousme/openapi-schema-validator';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ROUTES } from '../support/route-examples';
import { setUpServer } from '../support/test-server';

async function fetchDocument(testContext) {
  return (await setUpServer(testContext)).anonymous.get('/openapi.json');
}

test('the document is valid OpenAPI', async (t) => {
  assert.deepEqual(await new Validator().validate(await fetchDocument(t)), { valid: true });
});

test('every route is an operation with an id of its own', async (t) => {
  const { paths } = await fetchDocument(t);

  const operations = Object.values(paths).flatMap(Object.values);

  assert.equal(new Set(operations.map(({ operationId }) => operationId)).size, ROUTES.length);
});

test('an operation names its key, header, body and reply', async (t) => {
  const { paths } = await fetchDocument(t);

  const { security, parameters, requestBody, responses } = paths['/platform/bookings'].post;

  assert.deepEqual(security, [{ platform: [] }]);
  assert.equal(parameters[0].name, 'Idempotency-Key');
  const { required } = requestBody.content['application/json'].schema;
  assert.deepEqual(required, ['slotId', 'patientId', 'concern', 'feeMinor']);
  const { $ref } = responses[200].content['application/json'].schema;
  assert.equal($ref, '#/components/schemas/Booking');
});

test('webhooks and socket frames have schemas', async (t) => {
  const { webhooks, components } = await fetchDocument(t);

  const { schema } = webhooks['refund.requested'].post.requestBody.content['application/json'];

  assert.ok(schema.properties.data.required.includes('amountMinor'));
  assert.deepEqual(components.schemas['Frame.message.send'].required, ['channelId', 'clientId']);
});
