import { randomUUID } from 'node:crypto';

/** Stands in for the call-token route. */
export async function issueFixedToken() {
  return { token: 'fixed-token', iceServers: [] };
}

/**
 * An in-process `OpenSocket` with the server's events. It acknowledges each message, and in the
 * call of `bookingId` it acts as a patient who is present and answers every offer.
 */
export function createSocketEmitter({ bookingId, getNow = Date.now }) {
  const sentFrames = [];
  let listeners;
  let isReachable = true;

  function emitEvent(event: string, data: object) {
    listeners?.onFrame({ event, data });
  }

  function listSentEvents(name: string) {
    return sentFrames.filter(({ event }) => event === name).map(({ data }) => data);
  }

  function setPatientPresent(isPresent: boolean) {
    const negotiationId = isPresent ? randomUUID() : null;
    emitEvent('call.peer', { bookingId, isPresent, negotiationId, timeTogetherMs: 0 });
  }

  const getInstant = () => new Date(getNow()).toISOString();
  const handlers = {
    auth: () => emitEvent('ready', { now: getInstant() }),
    ping: () => emitEvent('pong', { now: getInstant() }),
    'message.send'(message) {
      const sequence = listSentEvents('message.send').length;
      emitEvent('message.new', {
        ...message,
        id: message.clientId,
        sequence,
        from: 'practitioner',
        createdAt: getInstant(),
      });
    },
    'call.join': () => setPatientPresent(true),
    'call.signal'({ description, negotiationId }) {
      if (description?.type !== 'offer') return;
      emitEvent('call.signal', { description: { ...description, type: 'answer' }, negotiationId });
    },
  };

  function openSocket(_url, newListeners) {
    listeners = newListeners;
    // A real socket never calls back synchronously.
    Promise.resolve().then(() => (isReachable ? listeners?.onOpen() : listeners?.onClose(1006)));
    return {
      sendFrame(frame) {
        sentFrames.push(frame);
        Promise.resolve().then(() => handlers[frame.event]?.(frame.data));
      },
      close: () => void (listeners = undefined),
    };
  }

  function setReachable(value: boolean) {
    isReachable = value;
    if (!isReachable) listeners?.onClose(1006);
  }

  return { openSocket, emitEvent, listSentEvents, setPatientPresent, setReachable };
}
