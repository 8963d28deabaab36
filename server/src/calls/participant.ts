import { SECOND_MS } from '@loupe/domain/time/durations';

import type { Connection } from '../socket/connections';

const PING_INTERVAL_MS = SECOND_MS;
const MAX_UNANSWERED_PING_COUNT = 2;

export type Participant = ReturnType<typeof monitorParticipant>;

/**
 * Pings a connection for as long as it is in a room. The socket's own heartbeat takes up to 30
 * seconds to notice a lost signal, and that gap must not count as time together.
 */
export function monitorParticipant(connection: Connection) {
  const { socket } = connection;
  let unansweredPingCount = 0;

  function handlePong(): void {
    unansweredPingCount = 0;
  }

  socket.on('pong', handlePong);
  const pingTimer = setInterval(() => {
    unansweredPingCount += 1;
    socket.ping();
  }, PING_INTERVAL_MS);

  return {
    connection,
    isResponsive: () => unansweredPingCount <= MAX_UNANSWERED_PING_COUNT,
    stopMonitoring(): void {
      clearInterval(pingTimer);
      socket.off('pong', handlePong);
    },
  };
}
