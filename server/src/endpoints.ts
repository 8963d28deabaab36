import { healthRoute } from '@loupe/domain/api/health';

import { auditEndpoints } from './audit/routes';
import { authEndpoints } from './auth/routes';
import { availabilityEndpoints } from './availability/routes';
import { bookingEndpoints } from './bookings/routes';
import { callEndpoints } from './calls/routes';
import { chatEndpoints } from './chat/routes';
import { fileEndpoints } from './files/routes';
import { type Endpoint, implementRoute } from './http/endpoint';
import { legalEndpoints } from './legal/routes';
import { notificationEndpoints } from './notifications/routes';
import { createOpenApiEndpoint } from './openapi/routes';
import { outboxEndpoints } from './outbox/routes';
import { patientEndpoints } from './patients/routes';
import { prescriptionEndpoints } from './prescriptions/routes';
import { profileEndpoints } from './profile/routes';
import { supportEndpoints } from './support/routes';
import { walletEndpoints } from './wallet/routes';

const featureEndpoints: Endpoint[] = [
  implementRoute(healthRoute, () => ({ status: 'ok' as const })),
  ...auditEndpoints,
  ...authEndpoints,
  ...availabilityEndpoints,
  ...bookingEndpoints,
  ...callEndpoints,
  ...chatEndpoints,
  ...fileEndpoints,
  ...legalEndpoints,
  ...notificationEndpoints,
  ...outboxEndpoints,
  ...patientEndpoints,
  ...prescriptionEndpoints,
  ...profileEndpoints,
  ...supportEndpoints,
  ...walletEndpoints,
];

/** The route table. */
export const endpoints = [...featureEndpoints, createOpenApiEndpoint(featureEndpoints)];
