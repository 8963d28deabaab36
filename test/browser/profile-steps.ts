import type { Page } from '@playwright/test';

import { signIn } from '../support/practitioners';
import { createImage, PDF_BYTES } from '../support/uploads';
import { expect, getButton, openApp } from './fixtures';

export const LICENCE_FILE = {
  name: 'Licence 2027.pdf',
  mimeType: 'application/pdf',
  buffer: PDF_BYTES,
};

export async function createImageFile() {
  return { name: 'scan.jpeg', mimeType: 'image/jpeg', buffer: await createImage().toBuffer() };
}

export async function openDraftProfile(page: Page, server) {
  const practitioner = await signIn(server);
  await practitioner.post('/me/terms');
  await openApp(page, { server, practitioner }, '/profile');
  return { server, practitioner };
}

export function getField(scope: Pick<Page, 'getByRole'>, name: string) {
  return scope.getByRole('textbox', { name, exact: true });
}

export function getDocument(page: Page, fileName: string) {
  return page.getByRole('button', { name: `View ${fileName},` });
}

export async function chooseFile(page: Page, buttonName: string, file: typeof LICENCE_FILE) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(file);
}

export async function chooseLicence(page: Page, file = LICENCE_FILE) {
  await getButton(page, 'Add medical licence').click();
  await chooseFile(page, 'Choose a file', file);
}

export async function addLicence(page: Page) {
  await chooseLicence(page);
  await expect(getDocument(page, LICENCE_FILE.name)).toBeVisible();
}

export async function fillQualification(page: Page, number: number, degree: string, year: string) {
  const group = page.getByRole('group', { name: `Qualification ${number}` });
  await getField(group, 'Degree').fill(degree);
  await getField(group, 'Institution').fill('Lakeside College');
  await getField(group, 'Year').fill(year);
}

export async function fillRequiredFields(page: Page) {
  await getField(page, 'Full name').fill('Dr Leela Menon');
  await getButton(page, /^Specialization/).click();
  await page.getByRole('radio', { name: 'Trichology' }).click();
  await getField(page, 'Languages').fill('English, Malayalam');
  await getField(page, 'Registration number').fill('TCMC-7731');
  await getField(page, 'Years of experience').fill('9 years');
  await fillQualification(page, 1, 'MBBS', '2014');
  await getField(page, 'Consultation fee').fill('1,200');
}
