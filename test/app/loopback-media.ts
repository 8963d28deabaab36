import { createElement } from 'react';
import { View } from 'react-native';

function createStream() {
  const tracks = ['audio', 'video'].map((kind) => ({ kind, enabled: true }));
  return {
    getTracks: () => tracks,
    getAudioTracks: () => tracks.filter(({ kind }) => kind === 'audio'),
    getVideoTracks: () => tracks.filter(({ kind }) => kind === 'video'),
  };
}

/** Connects when it gets a remote description, and returns the local stream as the remote one. */
function createPeerConnection() {
  let localStream;
  const connection: any = {
    addTrack: (_track, stream) => (localStream = stream),
    getSenders: () => [],
    setLocalDescription: async () => (connection.localDescription = { sdp: 'v=0' }),
    async setRemoteDescription() {
      connection.ontrack({ streams: [localStream] });
      connection.setConnectionState('connected');
    },
    setConnectionState(state: string) {
      connection.connectionState = state;
      connection.onconnectionstatechange();
    },
    close: () => (connection.connectionState = 'closed'),
  };
  return connection;
}

/** Stands in for the phone's `CallMedia`. It records each capture and peer connection. */
export function createLoopbackMedia() {
  const captures = [];
  const peerConnections = [];
  return {
    captures,
    peerConnections,
    async openCapture(facing) {
      const capture = {
        facing,
        isReleased: false,
        stream: createStream(),
        switchCamera: async (newFacing) => void (capture.facing = newFacing),
        release: () => void (capture.isReleased = true),
      };
      captures.push(capture);
      return capture;
    },
    createPeerConnection() {
      peerConnections.push(createPeerConnection());
      return peerConnections.at(-1);
    },
    StreamView: () => createElement(View),
  };
}
