import { patientRoutes } from '@loupe/domain/patients/routes';

import { issueAccessToken } from '../auth/sessions';
import { implementRoute } from '../http/endpoint';
import { getPatient, savePatient } from './patients';

export const patientEndpoints = [
  implementRoute(patientRoutes.save, (context, { params, body }) =>
    savePatient(context, params.id, body),
  ),

  implementRoute(patientRoutes.issueToken, (context, { params }) => {
    const { id } = getPatient(context, params.id);
    return { accessToken: issueAccessToken(context, { role: 'patient', id, sessionId: null }) };
  }),
];
