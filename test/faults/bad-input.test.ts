// The server runs in this process, whose heap `npm run test:faults` caps at 256 MB.
import { refusalSchema } from '@loupe/domain/api/refusal';
import { getRouteName } from '@loupe/domain/api/route';
import { clientEventSchemas } from '@loupe/domain/api/socket-events';
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { inspect } from 'node:util';

import { joinCall } from '../support/calls';
import { populatePractice, runAndRollBack } from '../support/populated-practice';
import {
  buildEventExample,
  buildExample,
  buildUrl,
  getOwner,
  prepareExample,
  ROUTES,
  sendExample,
} from '../support/route-examples';
import { connectSocket, openSocket } from '../support/socket';
import { startTestServer } from '../support/test-server';
import { BAD_JSON_TEXTS, BAD_TEXTS, generateMutations } from './bad-values';

let server, practice;

before(async () => {
  server = await startTestServer();
  practice = await populatePractice(server);
});
// Closing also fails the file if the server logged any error.
after(() => server.close());

function* generateBadExamples(route, example) {
  for (const text of BAD_TEXTS) {
    if (route.path.includes(':')) yield { ...example, params: { id: text, token: text } };
    if (route.isUpload) yield { ...example, body: { kind: text, [text]: text } };
    for (const name of Object.keys(route.query?.shape ?? {})) {
      const query = { ...example.query, [name]: text };
      yield { ...example, query };
      yield { ...example, query: [...Object.entries(query), [name, text]] };
    }
  }
  if (route.body && !route.isUpload) {
    for (const body of generateMutations(example.body)) yield { ...example, body };
  }
}

function assertHandled(route, { status, body }, input) {
  const description = `${status} for ${inspect(input, { maxStringLength: 50, maxArrayLength: 3, depth: 5 })}`;
  assert.ok(status < 500, description);
  // A bad path parameter can select another route, and the pharmacist's page refuses in HTML.
  if (typeof body === 'string' || input.params?.id === '') return;
  const schema = status === 200 ? route.reply : refusalSchema;
  assert.ok(schema.safeParse(body).success, `Undocumented reply: ${description}`);
}

for (const route of ROUTES.filter(
  ({ path, query, body, isUpload }) => path.includes(':') || query || body || isUpload,
)) {
  test(`${getRouteName(route)} survives bad values`, async () => {
    const client = getOwner(practice, route.roles[0]);
    await runAndRollBack(practice, async () => {
      await prepareExample(route, practice);
      for (const example of generateBadExamples(route, buildExample(route, practice))) {
        const reply = await runAndRollBack(practice, () => sendExample(client, route, example));
        assertHandled(route, reply, example);
      }
    });
  });
}

const BAD_HEADERS = [
  {},
  { 'content-type': 'text/plain' },
  { 'content-type': 'multipart/form-data' },
  { 'content-type': 'application/json; charset=klingon' },
  { 'content-encoding': 'gzip' },
  { 'idempotency-key': 'k'.repeat(5000) },
];

for (const route of ROUTES.filter(({ body, isUpload }) => body || isUpload)) {
  test(`${getRouteName(route)} survives malformed bodies`, async () => {
    const url = server.url + buildUrl(route, buildExample(route, practice));
    const authorization = `Bearer ${await getOwner(practice, route.roles[0]).getToken()}`;
    for (const badHeaders of BAD_HEADERS) {
      const headers = { authorization, 'content-type': 'application/json', ...badHeaders };
      for (const body of BAD_JSON_TEXTS) {
        const reply = await runAndRollBack(practice, () =>
          fetch(url, { method: route.method, headers, body }),
        );
        assertHandled(
          route,
          { status: reply.status, body: await reply.json() },
          { badHeaders, body },
        );
      }
    }
  });
}

for (const event of Object.keys(clientEventSchemas)) {
  test(`the socket event ${event} survives bad values`, async () => {
    const call = await joinCall(server, practice.practitioner, practice.acceptedBooking.id);
    await joinCall(server, practice.patient, practice.acceptedBooking.id);
    for (const frame of generateMutations({
      event,
      data: buildEventExample(event, practice, call),
    })) {
      await runAndRollBack(practice, async () => {
        call.sendText(JSON.stringify(frame) ?? '');
        call.sendEvent('ping', {});
        await call.readEvent('pong');
      });
      // This keeps the socket under its rate limit.
      server.advanceTimeWithoutSweep(50);
    }
    assert.ok(call.unreadFrames.every(({ data }) => data.code !== 'server_error'));
  });
}

test('a bad first frame closes the socket as unauthorized', async () => {
  for (const frame of generateMutations({ event: 'auth', data: { token: 'unknown' } })) {
    const socket = await openSocket(server);
    socket.sendText(JSON.stringify(frame) ?? '');
    assert.equal(await socket.waitForClose(), 4401);
  }
});

test('a malformed frame is refused, and an oversized one closes the socket', async () => {
  for (const text of BAD_JSON_TEXTS) {
    const socket = await connectSocket(server, practice.practitioner);
    socket.sendText(text);
    if (text.length > 128 * 1024) assert.equal(await socket.waitForClose(), 1009);
    else assert.equal((await socket.readEvent('error')).code, 'invalid_input');
  }
});
