import type { Frame } from '@loupe/domain/api/socket-events';

export type SocketListeners = {
  onOpen: () => void;
  onFrame: (frame: Frame) => void;
  onClose: (code: number) => void;
};

export type SocketTransport = {
  sendFrame: (frame: Frame) => void;
  /** No listener runs after this. */
  close: () => void;
};

/** Opens one connection. Authentication and reconnection belong to `SocketClient`. */
export type OpenSocket = (url: string, listeners: SocketListeners) => SocketTransport;

export const openWebSocket: OpenSocket = (url, { onOpen, onFrame, onClose }) => {
  const socket = new WebSocket(url);
  socket.onopen = onOpen;
  socket.onmessage = ({ data }: MessageEvent<string>) => onFrame(JSON.parse(data) as Frame);
  socket.onclose = ({ code }) => onClose(code);
  return {
    sendFrame: (frame) => socket.send(JSON.stringify(frame)),
    close() {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    },
  };
};
