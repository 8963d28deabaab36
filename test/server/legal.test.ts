import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { setUpServer } from '../support/test-server';

test("the terms need no token and quote the deployment's commission", async (t) => {
  const server = await setUpServer(t, { commissionBps: 1750 });

  const { headers, body } = await server.anonymous.sendRequest('GET', '/legal/terms');

  assert.equal(headers.get('content-type'), 'text/html; charset=utf-8');
  assert.match(body, /commission of 17\.5%/);
});

test("an operator's file replaces only its own page", async (t) => {
  const server = await setUpServer(t);
  const filePath = path.join(server.config.filesDirectory, 'terms.html');
  writeFileSync(filePath, '<h1>नियम</h1>');

  server.config.legalFiles = { terms: filePath };

  assert.equal(await server.anonymous.get('/legal/terms'), '<h1>नियम</h1>');
  assert.match(await server.anonymous.get('/legal/privacy'), /<h1>Privacy policy<\/h1>/);
});
