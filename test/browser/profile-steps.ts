import type { Page } from '@playwright/test';

import { PDF_BYTES } from '../support/uploads';
import { expect, getButton } from './fixtures';

export const LICENCE_FILE = {
  name: 'Licence 2027.pdf',
  mimeType: 'application/pdf',
  buffer: PDF_BYTES,
};

export function getField(scope: Pick<Page, 'getByRole'>, name: string) {
  return scope.getByRole('textbox', { name, exact: true });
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
  await expect(getButton(page, `View ${LICENCE_FILE.name}`)).toBeVisible();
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
