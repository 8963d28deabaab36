import { createSocket } from 'node:dgram';
import { once } from 'node:events';

// The message format is that of RFC 8489.
const HEADER_LENGTH = 20;
const ATTRIBUTE_HEADER_LENGTH = 4;
const ADDRESS_LENGTH = 8;
const BINDING_REQUEST = 0x0001;
const BINDING_RESPONSE = 0x0101;
const XOR_MAPPED_ADDRESS = 0x0020;
const IPV4_FAMILY = 0x01;
const MAGIC_COOKIE = 0x2112a442;
const LOOPBACK_ADDRESS = 0x7f000001;

function createBindingResponse(request: Buffer, clientPort: number): Buffer {
  const attribute = Buffer.alloc(ATTRIBUTE_HEADER_LENGTH + ADDRESS_LENGTH);
  attribute.writeUInt16BE(XOR_MAPPED_ADDRESS, 0);
  attribute.writeUInt16BE(ADDRESS_LENGTH, 2);
  attribute.writeUInt16BE(IPV4_FAMILY, 4);
  attribute.writeUInt16BE(clientPort ^ (MAGIC_COOKIE >>> 16), 6);
  attribute.writeUInt32BE(LOOPBACK_ADDRESS ^ MAGIC_COOKIE, 8);

  // A response repeats the request's magic cookie and transaction id.
  const response = Buffer.concat([request.subarray(0, HEADER_LENGTH), attribute]);
  response.writeUInt16BE(BINDING_RESPONSE, 0);
  response.writeUInt16BE(attribute.length, 2);
  return response;
}

/**
 * Gives each page on this machine a 127.0.0.1 ICE candidate. Without camera permission Chromium
 * has only mDNS candidates, which need multicast and a default route.
 */
export async function startStunServer() {
  const socket = createSocket('udp4', (request, { address, port }) => {
    if (request.length < HEADER_LENGTH || request.readUInt16BE(0) !== BINDING_REQUEST) return;
    socket.send(createBindingResponse(request, port), port, address);
  });
  await once(socket.bind(0, '127.0.0.1'), 'listening');
  return { url: `stun:127.0.0.1:${socket.address().port}`, close: () => socket.close() };
}
