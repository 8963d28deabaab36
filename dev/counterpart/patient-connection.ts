import { patientRoutes } from '@loupe/domain/patients/routes';

import type { CallRoute } from '@/api/client';
import { SocketClient } from '@/api/socket-client';
import { openWebSocket } from '@/api/socket-transport';

import { callAsPlatform, callRoute } from './api';

type PatientConnection = ReturnType<typeof connectAsPatient>;

const connections = new Map<string, PatientConnection>();

function connectAsPatient(id: string) {
  let accessToken = '';

  async function refreshAccessToken(): Promise<string> {
    ({ accessToken } = await callAsPlatform(patientRoutes.issueToken, { params: { id } }));
    return accessToken;
  }

  const callAsPatient: CallRoute = async (route, request) =>
    callRoute(route, { ...request, accessToken: await refreshAccessToken() });

  const tokenSource = { getAccessToken: () => accessToken, refreshAccessToken };
  const socket = new SocketClient(window.location.origin, openWebSocket, tokenSource);
  socket.connect();
  return { callRoute: callAsPatient, refreshAccessToken, socket };
}

/** A patient's client and socket. They last as long as the page. */
export function getPatientConnection(patientId: string): PatientConnection {
  const connection = connections.get(patientId) ?? connectAsPatient(patientId);
  connections.set(patientId, connection);
  return connection;
}
