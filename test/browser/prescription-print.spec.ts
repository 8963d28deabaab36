import { TEXT_LIMITS } from '@loupe/domain/prescriptions/schemas';
import type { Page } from '@playwright/test';

import { PROFILE } from '../support/practitioners';
import { LINE, sharePrescription, type Visit } from '../support/prescriptions';
import { createImage, createUploadForm } from '../support/uploads';
import { expect, getButton } from './fixtures';
import { waitForOfflineCache } from './offline-steps';
import { getDocument, openEditor, test } from './prescription-steps';
import { capturePrinting } from './print-steps';

const LONG_LINE = {
  ...LINE,
  name: 'W'.repeat(120),
  instructions: 'Rub in well'.padEnd(499, ' and rinse') + '.',
};

async function openPrintedDocument(page: Page, visit: Visit, content: object) {
  const { id } = await sharePrescription(visit, content);
  await page.setContent(await visit.practitioner.get(`/prescriptions/${id}/document`));
}

/** A section that overflowed its sheet would add a page to the PDF. */
async function expectPatientOnEveryPage(page: Page) {
  const pdf = await page.pdf({ preferCSSPageSize: true });
  const pageCount = pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
  const sections = page.locator('section', { hasText: 'Prescription for Meera Iyer' });
  await expect(sections).toHaveCount(pageCount);
}

test('25 medicines print whole, on pages that each name the patient', async ({ page, visit }) => {
  const medicines = Array(24).fill({ ...LINE, instructions: 'Wash\nDry\nApply' });

  await openPrintedDocument(page, visit, { medicines: [...medicines, LONG_LINE] });

  await expectPatientOnEveryPage(page);
  await expect(
    page.getByText(/^Thin layer twice a day for 14 days.\s(Wash\sDry\sApply|Rub.*\.)$/),
  ).toHaveCount(25);
});

test('the longest texts continue on pages that each name the patient', async ({ page, visit }) => {
  const texts = Object.fromEntries(
    Object.entries(TEXT_LIMITS).map(([field, length]) => [
      field,
      'Rub'.padEnd(length, ' and wash'),
    ]),
  );
  const step = { ...texts, durationDays: 5 };
  const line = { ...step, furtherSteps: Array(11).fill(step) };

  await openPrintedDocument(page, visit, { ...texts, notes: 'W'.repeat(4000), medicines: [line] });

  await expectPatientOnEveryPage(page);
});

test('a long name and long instructions wrap at 320 wide', async ({ page, visit }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await sharePrescription(visit, { medicines: [LONG_LINE] });

  await openEditor(page, visit);

  await expect(getDocument(page)).toContainText(LONG_LINE.instructions);
  expect(await getDocument(page).evaluate((card) => card.scrollWidth - card.clientWidth)).toBe(0);
});

test('an English line below an Arabic one still reads left to right', async ({ page, visit }) => {
  await sharePrescription(visit, { advice: 'مرتين يوميا\n2 tablets with water.' });

  await openEditor(page, visit);

  await expect(page.getByText('2 tablets with water.')).toHaveCSS('direction', 'ltr');
  await expect(page.getByText('مرتين يوميا')).toHaveCSS('direction', 'rtl');
});

test('the PDF prints offline, with the signature image', async ({ page, context, visit }) => {
  const form = createUploadForm(await createImage().toBuffer(), 'signature.jpg');
  const { url } = await visit.practitioner.post('/files', form);
  await visit.practitioner.put('/me/profile', { ...PROFILE, signatureUrl: url });
  const { serialNumber } = await sharePrescription(visit);
  await openEditor(page, visit);
  await waitForOfflineCache(page, visit, 'data:image/jpeg');
  await context.setOffline(true);

  const { title } = await capturePrinting(page, () =>
    getButton(page, 'Print or send the PDF').click(),
  );

  expect(title).toBe(`Prescription ${serialNumber}`);
  await expect(page.frameLocator('iframe').getByAltText('Signature')).toHaveAttribute(
    'src',
    /^data:image\/jpeg/,
  );
});
