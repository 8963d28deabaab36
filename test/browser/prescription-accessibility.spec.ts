import { LINE, saveDraft } from '../support/prescriptions';
import { collectConsoleProblems, expectAccessible } from './accessibility-steps';
import { expect, getButton } from './fixtures';
import { getField, openEditor, test } from './prescription-steps';

test('every prescription screen, sheet and dialog is accessible', async ({ page, visit }) => {
  async function checkDialog(buttonName: string | RegExp, prepareDialog = async () => {}) {
    const dialog = page.getByRole('dialog').or(page.getByRole('alertdialog'));
    await getButton(page, buttonName).click();
    await expect(dialog.last()).toBeVisible();
    await prepareDialog();
    await expectAccessible(page);
    await page.keyboard.press('Escape');
    await expect(dialog).toHaveCount(0);
  }

  await visit.practitioner.post('/me/prescription-templates', { name: 'Eczema', advice: 'Gloves' });
  const { id } = await saveDraft(visit, {
    advice: 'Apply OD',
    medicines: [{ ...LINE, furtherSteps: [LINE] }],
  });
  await openEditor(page, visit);
  const consoleProblems = collectConsoleProblems(page);

  await expect(getButton(page, 'Eczema')).toBeVisible();
  await expectAccessible(page);
  await checkDialog('Add medicine', () => getField(page, 'Search medicines').fill('urea'));
  await checkDialog(/^1 Clobetasol/, () => getButton(page, /^Then /).click());
  await checkDialog('Choose a follow-up date');
  await checkDialog('Templates');
  await checkDialog('Discard draft');

  await getButton(page, 'Preview').click();
  await expect(getButton(page, 'Share with Meera')).toBeEnabled();
  await expectAccessible(page);

  await getButton(page, 'Share with Meera').click();
  await checkDialog('Issue a correction');
  await checkDialog('Void this prescription');
  await expectAccessible(page);
  expect(consoleProblems).toEqual([]);

  await page.goto((await visit.practitioner.get(`/prescriptions/${id}`)).verifyUrl);
  await expectAccessible(page);
});
