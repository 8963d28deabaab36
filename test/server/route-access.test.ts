// Every route and socket event comes from the server's own tables, so a new one is tested too.
import { getRouteName } from '@loupe/domain/api/route';
import { clientEventSchemas } from '@loupe/domain/api/socket-events';
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { createApiClient } from '../support/api-client';
import { createPatientClient } from '../support/bookings';
import { joinCall } from '../support/calls';
import { populatePractice, PRIVATE_TEXT, runAndRollBack } from '../support/populated-practice';
import { createApprovedPractitioner, createPendingPractitioner } from '../support/practitioners';
import {
  buildEventExample,
  buildExample,
  getOwner,
  prepareExample,
  ROUTES,
  sendExample,
} from '../support/route-examples';
import { connectSocket, openSocket } from '../support/socket';
import { startTestServer } from '../support/test-server';

let server, practice, otherUsers, invalidClients;

before(async () => {
  server = await startTestServer();
  practice = await populatePractice(server);
  await server.platform.put('/platform/patients/other', {
    firstName: 'Ravi',
    age: 50,
    sex: 'male',
  });
  otherUsers = [
    { role: 'practitioner', client: await createApprovedPractitioner(server) },
    { role: 'practitioner', client: await createPendingPractitioner(server) },
    { role: 'patient', client: await pinToken(createPatientClient(server, 'other')) },
  ];
  practice.patient = await pinToken(practice.patient);
  invalidClients = [
    undefined,
    `${server.config.officeApiKey}x`,
    practice.practitioner.refreshToken,
  ].map((token) => createApiClient(server.url, () => token));
});
after(() => server.close());

/** Issuing a token for each request would count as a change to the database. */
async function pinToken(client) {
  const token = await client.getToken();
  return createApiClient(server.url, () => token);
}

function countChanges() {
  return server.getContext().db.getRow('SELECT total_changes() AS count').count;
}

function countAuditEvents() {
  return server.getContext().db.getRow('SELECT COUNT(*) AS count FROM audit_events').count;
}

async function assertRefused(client, route, expectedStatus) {
  const changeCount = countChanges();
  const reply = await sendExample(client, route, buildExample(route, practice));
  assert.equal(reply.status, expectedStatus, reply.bytes.toString());
  assert.doesNotMatch(reply.bytes.toString(), PRIVATE_TEXT);
  assert.equal(countChanges(), changeCount);
}

function listOwnerRoles({ path, roles }) {
  // The example is a patient's photo, which the back office may not read.
  if (path === '/files/:id') return ['practitioner', 'patient', 'platform'];
  return roles.length > 0 ? roles : ['anonymous'];
}

async function assertServed(route, role) {
  await prepareExample(route, practice);
  const auditEventCount = countAuditEvents();
  const reply = await sendExample(getOwner(practice, role), route, buildExample(route, practice));

  assert.equal(reply.status, 200, reply.bytes.toString());
  assert.equal(reply.headers.get('cache-control'), 'no-store');
  // Parsing strips undeclared fields, so equality shows that the reply has none.
  if (typeof route.reply !== 'string') assert.deepEqual(reply.body, route.reply.parse(reply.body));
  if (role === 'office' || /Meera|itchy|001234567890/.test(reply.bytes.toString())) {
    assert.equal(countAuditEvents(), auditEventCount + 1);
  }
}

async function assertIsolated(route, client) {
  const example = buildExample(route, practice);
  if (example.params.id ?? example.body?.bankAccountId) return assertRefused(client, route, 404);
  const reply = await runAndRollBack(practice, () => sendExample(client, route, example));
  assert.ok(reply.status === 200 || reply.body.code === 'not_approved', reply.bytes.toString());
  assert.doesNotMatch(reply.bytes.toString(), PRIVATE_TEXT);
  assert.ok(!reply.bytes.includes(practice.practitioner.id));
}

test('only the expected routes are public', () => {
  const paths = ROUTES.filter(({ roles }) => roles.length === 0).map(({ path }) => path);

  assert.deepEqual(paths.sort(), [
    '/auth/otp/request',
    '/auth/otp/verify',
    '/auth/refresh',
    '/auth/sign-out',
    '/crash-report-config',
    '/health',
    '/legal/privacy',
    '/legal/terms',
    '/openapi.json',
    '/rx/:token',
  ]);
});

test('a route under /office or /platform takes that key alone', () => {
  for (const { path, roles } of ROUTES) {
    const role = path.match(/^\/(office|platform)\//)?.[1];
    if (role) assert.deepEqual(roles, [role], path);
  }
});

for (const route of ROUTES) {
  const name = getRouteName(route);
  const { roles } = route;

  test(`${name} gives its owner the documented reply`, async () => {
    for (const role of listOwnerRoles(route)) {
      await runAndRollBack(practice, () => assertServed(route, role));
    }
  });
  if (roles.length === 0) continue;

  test(`${name} leaks and changes nothing for anybody else`, async () => {
    const wrongRoleClients = ['practitioner', 'patient', 'platform', 'office']
      .filter((role) => !roles.includes(role))
      .map((role) => getOwner(practice, role));
    for (const client of [...invalidClients, ...wrongRoleClients]) {
      await assertRefused(client, route, 401);
    }
    for (const { role, client } of otherUsers) {
      await (roles.includes(role)
        ? assertIsolated(route, client)
        : assertRefused(client, route, 401));
    }
  });
}

for (const [event, schema] of Object.entries(clientEventSchemas)) {
  test(`the socket event ${event} needs a user's token`, async () => {
    for (const client of [...invalidClients, server.platform, server.office]) {
      const socket = await openSocket(server);
      if (client.getToken()) socket.sendEvent('auth', { token: client.getToken() });
      socket.sendEvent(event, {});

      assert.equal(await socket.waitForClose(), 4401);
      assert.deepEqual(
        socket.unreadFrames.map(({ data }) => data.code),
        ['unauthorized'],
      );
    }
  });

  test(`the socket event ${event} leaks and changes nothing for another user`, async () => {
    const { id } = practice.acceptedBooking;
    const call = await joinCall(server, practice.practitioner, id);
    await readPendingEvents(call);
    const changeCount = countChanges();

    for (const { client } of otherUsers) {
      const socket = await connectSocket(server, client);
      socket.sendEvent(event, schema.parse(buildEventExample(event, practice, call)));
      assert.deepEqual(await readPendingEvents(socket), []);
    }

    assert.deepEqual(await readPendingEvents(call), []);
    assert.equal(countChanges(), changeCount);
    await call.leaveCall();
  });
}

async function readPendingEvents(socket) {
  return (await socket.readPendingFrames()).filter(
    ({ event }) => !['error', 'pong'].includes(event),
  );
}

test('the log of every route holds no private text, token or phone number', async () => {
  const log = server.logLines.join('');
  const { practitioner, prescription } = practice;
  const verifyToken = prescription.verifyUrl.split('/').at(-1);

  assert.doesNotMatch(log, PRIVATE_TEXT);
  for (const secret of [await practitioner.getToken(), practitioner.phone, verifyToken, 'palms']) {
    assert.ok(!log.includes(secret), secret);
  }
});
