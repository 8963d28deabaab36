import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

async function findFreeUdpPort() {
  const socket = createSocket('udp4').bind(0, '127.0.0.1');
  await once(socket, 'listening');
  const { port } = socket.address();
  await once(socket.close(), 'close');
  return port;
}

/** Starts coturn so that it listens on loopback, and relays from and to loopback only. */
export async function startCoturn() {
  const port = await findFreeUdpPort();
  const secret = randomUUID();
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'loupe-coturn-'));
  const coturn = spawn(
    'turnserver',
    [
      '-n', // Ignores the system's configuration file.
      '--listening-ip=127.0.0.1',
      `--listening-port=${port}`,
      '--relay-ip=127.0.0.1',
      '--allow-loopback-peers',
      '--denied-peer-ip=0.0.0.0-255.255.255.255',
      '--allowed-peer-ip=127.0.0.1',
      '--use-auth-secret',
      `--static-auth-secret=${secret}`,
      '--realm=loupe.test',
      '--no-cli',
      '--no-tcp',
      '--no-tls',
      '--no-dtls',
      '--log-file=stdout',
      `--userdb=${path.join(dataDirectory, 'turndb')}`,
      `--pidfile=${path.join(dataDirectory, 'pid')}`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  await once(coturn, 'spawn');
  const exit = once(coturn, 'exit');

  async function stop() {
    coturn.kill();
    await exit;
    rmSync(dataDirectory, { recursive: true });
  }

  return { config: { urls: [`turn:127.0.0.1:${port}`], secret }, stop };
}
