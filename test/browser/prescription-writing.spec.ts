import type { Page } from '@playwright/test';

import {
  createVisit,
  LINE,
  listPrescriptions,
  saveDraft,
  sharePrescription,
  type Visit,
} from '../support/prescriptions';
import { expect, getButton, openApp } from './fixtures';
import {
  addMedicine,
  getDocument,
  getField,
  openEditor,
  previewAndShare,
  selectChips,
  test,
} from './prescription-steps';

const NAMES = ['Clobetasol', 'Mometasone', 'Urea'];
const THREE_LINES = NAMES.map((name) => ({ ...LINE, name }));

/** Counts the taps that the page receives between Booking detail and a shared prescription. */
async function countTapsToShare(page: Page, visit: Visit, writePrescription: () => Promise<void>) {
  await openApp(page, visit, `/bookings/${visit.booking.id}`);
  const counter = await page.evaluateHandle(() => {
    const taps = { count: 0 };
    window.addEventListener('pointerdown', () => (taps.count += 1), true);
    return taps;
  });
  await getButton(page, 'Write prescription').click();
  await writePrescription();
  await previewAndShare(page);
  return counter.evaluate(({ count }) => count);
}

async function listSharedNames(visit: Visit) {
  const [{ medicines }] = await listPrescriptions(visit);
  return medicines.map(({ name }) => name);
}

test('acceptance 9: one medicine is shared, and the edit controls are hidden', async ({
  page,
  visit,
}) => {
  await openApp(page, visit, `/bookings/${visit.booking.id}`);
  await getButton(page, 'Write prescription').click();
  await addMedicine(page, 'clob oint', 'Clobetasol 0.05% ointment');
  await selectChips(page, 'Thin layer', 'Twice a day', '14');
  await getButton(page, 'Done').click();

  await previewAndShare(page);

  await expect(getDocument(page)).toContainText('Thin layer twice a day for 14 days.');
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(getButton(page, /^(Add medicine|Edit|Preview)$/)).toHaveCount(0);
  expect(await listPrescriptions(visit)).toMatchObject([{ status: 'shared' }]);
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Prescription Shared/)).toBeVisible();
});

test('a template is shared in 4 taps', async ({ page, visit }) => {
  await visit.practitioner.post('/me/prescription-templates', {
    name: 'Eczema',
    medicines: THREE_LINES,
  });

  const tapCount = await countTapsToShare(page, visit, () => getButton(page, 'Eczema').click());

  expect(tapCount).toBe(4);
  expect(await listSharedNames(visit)).toEqual(NAMES);
});

test('a repeat is shared in 4 taps', async ({ page, visit }) => {
  await sharePrescription(visit, { medicines: THREE_LINES });
  const nextVisit = await createVisit(visit);

  const tapCount = await countTapsToShare(page, nextVisit, () =>
    getButton(page, 'Repeat 11 Jan').click(),
  );

  expect(tapCount).toBe(4);
  expect(await listSharedNames(nextVisit)).toEqual(NAMES);
});

test('three medicines that were used before are shared in 9 taps', async ({ page, visit }) => {
  await sharePrescription(visit, { medicines: THREE_LINES });
  const nextVisit = await createVisit(visit, { patientId: 'patient-2' });

  const tapCount = await countTapsToShare(page, nextVisit, async () => {
    for (const name of NAMES) {
      await addMedicine(page, name.slice(0, 3), new RegExp(`^${name} .* After washing`));
      await expect(page.getByRole('dialog')).toBeHidden();
    }
  });

  expect(tapCount).toBe(9);
  expect(await listSharedNames(nextVisit)).toEqual(NAMES);
});

test('a double tap on Preview does not share', async ({ page, visit }) => {
  await saveDraft(visit);
  await page.clock.install();
  await openEditor(page, visit);
  await expect(getButton(page, 'Preview')).toBeEnabled();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));

  await getButton(page, 'Preview').click();
  await page.clock.runFor(300);

  await expect(getButton(page, 'Share with Meera')).toBeDisabled();
  await page.clock.resume();
  await expect(getButton(page, 'Share with Meera')).toBeEnabled();
});

test('pasted advice past the limit is kept whole, and blocks the preview', async ({
  page,
  visit,
}) => {
  const advice = 'a'.repeat(4001);
  await openEditor(page, visit);

  await getField(page, 'Advice').fill(advice);

  await expect(page.getByRole('alert')).toContainText('This has 4001.');
  await expect(getField(page, 'Advice')).toHaveValue(advice);
  await expect(getButton(page, 'Preview')).toBeDisabled();
});

test('medicines are reordered, and a removal is undone in place', async ({ page, visit }) => {
  await saveDraft(visit, { medicines: THREE_LINES });
  await openEditor(page, visit);

  await getButton(page, /^Move or remove Urea/).click();
  await getButton(page, 'Move up').click();
  await getButton(page, 'Remove').click();
  await expect(getButton(page, /^2 Mometasone/)).toBeVisible();
  await getButton(page, 'Undo').click();
  await previewAndShare(page);

  expect(await listSharedNames(visit)).toEqual(['Clobetasol', 'Urea', 'Mometasone']);
});

test('a correction replaces the original, which stays readable', async ({ page, visit }) => {
  const { id } = await sharePrescription(visit);
  await openApp(page, visit, `/prescriptions/${id}`);

  await getButton(page, 'Issue a correction').click();
  await selectChips(page, 'Dose changed');
  await getButton(page, 'Start the correction').click();
  await getButton(page, /^1 Clobetasol/).click();
  await selectChips(page, 'At night');
  await getButton(page, 'Done').click();
  await previewAndShare(page);

  await expect(getDocument(page)).toContainText('Thin layer at night');
  await getButton(page, 'Open the earlier version').click();
  await expect(page.getByRole('alert')).toContainText('Replaced by a correction');
  await expect(getDocument(page)).toContainText('Thin layer twice a day');
});

test('a voided prescription is marked with its reason', async ({ page, visit }) => {
  await sharePrescription(visit, { medicines: THREE_LINES });
  await openEditor(page, visit);

  await getButton(page, 'Void this prescription').click();
  await selectChips(page, 'Wrong patient');
  await getButton(page, 'Void and tell the patient').click();

  await expect(page.getByText('Void. Do not use')).toBeInViewport();
  await expect(getDocument(page)).toContainText('Wrong patient');
});
