import type { Page } from '@playwright/test';

import { PATIENT, type Practice } from '../support/bookings';
import { createImageForm } from '../support/uploads';
import { waitUntil } from '../support/wait';
import { getButton } from './fixtures';

export const ROHAN = {
  patientId: 'rohan',
  patient: { firstName: 'Rohan', fullName: 'Rohan Desai', age: 41, sex: 'male' },
  concern: 'Flaky scalp',
};

export function getCard(page: Page, firstName: string) {
  return getButton(page, new RegExp(`^${firstName}, \\d+`));
}

export async function uploadPhotos({ server }: Practice, photoCount: number) {
  await server.platform.put('/platform/patients/patient-1', PATIENT);
  const uploadPhoto = async () =>
    (await server.platform.post('/platform/patients/patient-1/files', await createImageForm())).url;
  return Promise.all(Array.from({ length: photoCount }, uploadPhoto));
}

/** Taps Accept and returns its request, which stays pending until the test handles it. */
export async function acceptAndIntercept(page: Page) {
  const routes = [];
  await page.route('**/accept', (route) => void routes.push(route));
  await getButton(page, /^Accept/).click();
  return waitUntil(() => routes[0]);
}
