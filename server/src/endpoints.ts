import { healthRoute } from '@loupe/domain/api/health';

import { authEndpoints } from './auth/routes';
import { availabilityEndpoints } from './availability/routes';
import { bookingEndpoints } from './bookings/routes';
import { fileEndpoints } from './files/routes';
import { type Endpoint, implementRoute } from './http/endpoint';
import { notificationEndpoints } from './notifications/routes';
import { patientEndpoints } from './patients/routes';
import { profileEndpoints } from './profile/routes';
import { walletEndpoints } from './wallet/routes';

/** The route table. */
export const endpoints: Endpoint[] = [
  implementRoute(healthRoute, () => ({ status: 'ok' as const })),
  ...authEndpoints,
  ...availabilityEndpoints,
  ...bookingEndpoints,
  ...fileEndpoints,
  ...notificationEndpoints,
  ...patientEndpoints,
  ...profileEndpoints,
  ...walletEndpoints,
];
