import { DAY_MS } from '@loupe/domain/time/durations';

import {
  createVisit,
  listPrescriptions,
  saveDraft,
  sharePrescription,
} from '../support/prescriptions';
import { expect, getButton } from './fixtures';
import { dropNextReply } from './lost-reply-steps';
import { blockApi, waitForOfflineCache } from './offline-steps';
import {
  addMedicine,
  expectStatus,
  getDocument,
  getField,
  openEditor,
  previewAndShare,
  SAVE_URL_GLOB,
  saveBeforeNextSave,
  test,
} from './prescription-steps';
import { signInOnScreen } from './sign-in-steps';

test('offline, search and preview work, and Share waits for the connection', async ({
  page,
  context,
  visit,
}) => {
  await sharePrescription(visit);
  await openEditor(page, await createVisit(visit));
  await waitForOfflineCache(page, visit, 'pastLines');
  await expect(getButton(page, 'Add medicine')).toBeVisible();
  await context.setOffline(true);

  await addMedicine(page, 'clob', /After washing/);
  await expectStatus(page, 'On phone');
  await getButton(page, 'Preview').click();

  await expect(getDocument(page)).toContainText('solely responsible');
  await expect(getButton(page, 'Share with Meera')).toBeDisabled();
  await context.setOffline(false);
  await expect(getButton(page, 'Share with Meera')).toBeEnabled();
});

test('an unsent draft survives a restart without a connection', async ({ page, visit }) => {
  await page.route(SAVE_URL_GLOB, (route) => route.abort());
  await openEditor(page, visit);
  await getField(page, 'Diagnosis').fill('Lichen planus');
  await waitForOfflineCache(page, visit, 'Lichen planus', 'prescription-drafts');
  await waitForOfflineCache(page, visit, '"timeline"');

  await blockApi(page);
  await page.reload();

  await expect(getField(page, 'Diagnosis')).toHaveValue('Lichen planus');
});

test('an unsent draft survives an expired sign-in, and then reaches the server', async ({
  page,
  visit,
}) => {
  await page.route(SAVE_URL_GLOB, (route) => route.abort());
  await openEditor(page, visit);
  await getField(page, 'Diagnosis').fill('Lichen planus');
  await expectStatus(page, 'On phone');

  visit.server.advanceTime(31 * DAY_MS);
  await expect(page.getByText('Your sign-in has ended')).toBeVisible();
  await page.unroute(SAVE_URL_GLOB);
  await signInOnScreen(page, visit.server, visit.practitioner.phone);

  await expect(getField(page, 'Diagnosis')).toHaveValue('Lichen planus');
  await expectStatus(page, 'Saved');
});

test('a save whose reply was lost causes no conflict', async ({ page, visit }) => {
  await dropNextReply(page, 'POST', SAVE_URL_GLOB);
  await openEditor(page, visit);
  await getField(page, 'Diagnosis').fill('Lichen');
  await expect.poll(() => listPrescriptions(visit)).toHaveLength(1);

  await getField(page, 'Diagnosis').fill('Lichen planus');

  await expect.poll(() => listPrescriptions(visit)).toMatchObject([{ diagnosis: 'Lichen planus' }]);
  await expectStatus(page, 'Saved');
});

test('a share whose reply was lost still ends on the shared prescription', async ({
  page,
  visit,
}) => {
  await dropNextReply(page, 'POST', '**/share');
  await saveDraft(visit);
  await openEditor(page, visit);

  await previewAndShare(page);

  expect(await listPrescriptions(visit)).toMatchObject([{ state: 'current' }]);
});

for (const [choice, expectedDiagnosis] of [
  ['Keep this version', 'Typed here'],
  ['Keep the other version', 'Typed elsewhere'],
]) {
  test(`a stale draft shows both versions, and "${choice}" resolves the conflict`, async ({
    page,
    visit,
  }) => {
    const { revision } = await saveDraft(visit);
    await saveBeforeNextSave(page, visit, { revision, diagnosis: 'Typed elsewhere' });
    await openEditor(page, visit);

    await getField(page, 'Diagnosis').fill('Typed here');
    await getButton(page, 'Compare versions').click();
    await expect(page.getByRole('dialog')).toContainText(/Typed here.*Typed elsewhere/);
    await getButton(page, choice).click();

    await expectStatus(page, 'Saved');
    await expect(getField(page, 'Diagnosis')).toHaveValue(expectedDiagnosis);
    expect(await listPrescriptions(visit)).toMatchObject([{ diagnosis: expectedDiagnosis }]);
  });
}

test('discarding a correction returns to the shared prescription', async ({ page, visit }) => {
  const { id } = await sharePrescription(visit);
  await saveDraft(visit, { replacesId: id, correctionReason: 'Typo' });
  await openEditor(page, visit);

  await getButton(page, 'Discard draft').click();
  await getButton(page, 'Discard').click();

  await expect(getButton(page, 'Issue a correction')).toBeVisible();
  expect(await listPrescriptions(visit)).toMatchObject([{ id, state: 'current' }]);
});
