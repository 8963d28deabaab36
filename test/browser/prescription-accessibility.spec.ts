import { LINE, saveDraft } from '../support/prescriptions';
import {
  collectConsoleProblems,
  expectAccessible,
  expectAccessibleDialog,
} from './accessibility-steps';
import { expect, getButton } from './fixtures';
import { getField, openEditor, saveBeforeNextSave, test } from './prescription-steps';

test('every prescription screen, sheet and dialog is accessible', async ({ page, visit }) => {
  await visit.practitioner.post('/me/prescription-templates', { name: 'Eczema', advice: 'Gloves' });
  const { id, revision } = await saveDraft(visit, {
    advice: 'Apply OD',
    medicines: [{ ...LINE, furtherSteps: [LINE] }],
  });
  await openEditor(page, visit);
  const consoleProblems = collectConsoleProblems(page);

  await expect(getButton(page, 'Eczema')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Add medicine').click();
  await getField(page, 'Search medicines').fill('urea');
  await expectAccessible(page);
  await getButton(page, 'Close').click();

  await getButton(page, /^1 Clobetasol/).click();
  await getButton(page, /^Then /).click();
  await expectAccessible(page);
  await getButton(page, 'Done').click();

  await getButton(page, 'Templates').click();
  await getButton(page, 'Rename or delete Eczema').click();
  await expectAccessible(page);
  await expectAccessibleDialog(page, 'Delete Eczema', 'Cancel');
  await getButton(page, 'Close').click();

  await expectAccessibleDialog(page, 'Choose a follow-up date');
  await expectAccessibleDialog(page, 'Discard draft', 'Keep writing');

  await saveBeforeNextSave(page, visit, { revision });
  await getField(page, 'Diagnosis').fill('Typed here');
  await expectAccessibleDialog(page, 'Compare versions', 'Keep this version');

  await getButton(page, 'Preview').click();
  await expect(getButton(page, 'Share with Meera')).toBeEnabled();
  await expectAccessible(page);

  await getButton(page, 'Share with Meera').click();
  await expectAccessibleDialog(page, 'Issue a correction');
  await expectAccessibleDialog(page, 'Void this prescription');
  await expectAccessible(page);
  // Chromium itself logs the save that the conflict refused.
  expect(consoleProblems).toEqual([expect.stringContaining('409')]);

  await page.goto((await visit.practitioner.get(`/prescriptions/${id}`)).verifyUrl);
  await expectAccessible(page);
});
