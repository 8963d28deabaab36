import assert from 'node:assert/strict';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { test } from 'node:test';

import { startStunServer } from '../../dev/server/stun-server';

const COOKIE_AND_TRANSACTION_ID = '2112a442000102030405060708090a0b';
const XORED_LOOPBACK_ADDRESS = '5e12a443';

test("the development STUN server replies with the client's address and port", async (t) => {
  const server = await startStunServer();
  const client = createSocket('udp4');
  t.after(() => [server, client].forEach((socket) => socket.close()));
  const serverPort = Number(server.url.split(':').at(-1));

  client.send(Buffer.from(`00010000${COOKIE_AND_TRANSACTION_ID}`, 'hex'), serverPort, '127.0.0.1');

  const [response] = await once(client, 'message');
  const xoredPort = (client.address().port ^ 0x2112).toString(16).padStart(4, '0');
  const expectedAttribute = `002000080001${xoredPort}${XORED_LOOPBACK_ADDRESS}`;
  assert.equal(
    response.toString('hex'),
    `0101000c${COOKIE_AND_TRANSACTION_ID}${expectedAttribute}`,
  );
});
