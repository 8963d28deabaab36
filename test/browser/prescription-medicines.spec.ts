import { createVisit, LINE, saveDraft } from '../support/prescriptions';
import { expect, getButton } from './fixtures';
import {
  addMedicine,
  getDocument,
  getField,
  openEditor,
  selectChips,
  test,
} from './prescription-steps';

test('a new medicine shows the allergies and preselects nothing', async ({ page, practice }) => {
  await openEditor(page, await createVisit(practice, { patient: { allergies: 'Sulfa drugs' } }));

  await addMedicine(page, 'doxy', 'Doxycycline 100 mg capsule');

  const sheet = page.getByRole('dialog', { name: 'Doxycycline' });
  await expect(sheet.getByText('Sulfa drugs')).toBeInViewport();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
});

test('a weekly taper is previewed with its weekday', async ({ page, visit }) => {
  await openEditor(page, visit);
  await addMedicine(page, 'methotrexate', 'Methotrexate 2.5 mg tablet');
  await selectChips(page, '2 tablets', '30', 'Once a week on…');
  await getButton(page, 'Monday').click();

  await getButton(page, 'Add a step').click();
  await selectChips(
    page.getByRole('group', { name: 'Step 2' }),
    '1 tablet',
    '14',
    'Once a week on…',
  );
  await getButton(page, 'Monday').click();

  await expect(page.getByRole('dialog', { name: 'Methotrexate' })).toContainText(
    '2 tablets once a week on Monday for 30 days, then 1 tablet once a week on Monday for 14 days.',
    { useInnerText: true },
  );
});

test('a typed weekly frequency cannot be previewed until it names its weekday', async ({
  page,
  visit,
}) => {
  await saveDraft(visit, { medicines: [{ ...LINE, frequency: 'weekly' }] });
  await openEditor(page, visit);
  await expect(page.getByText('Choose the weekday for Clobetasol.')).toBeVisible();
  await expect(getButton(page, 'Preview')).toBeDisabled();

  await getButton(page, /^1 Clobetasol/).click();
  await getButton(page, 'Sunday').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Preview').click();

  await expect(getDocument(page)).toContainText('weekly on Sunday for 14 days');
});

test('error-prone notation changes only when a meaning is chosen', async ({ page, visit }) => {
  await openEditor(page, visit);
  await addMedicine(page, 'House mixture', 'Add “House mixture” as typed');

  await getButton(page, 'Type the frequency').click();
  await getField(page, 'Other frequency').pressSequentially('OD');
  await expect(getButton(page, 'Write “in the right eye”')).toBeVisible();
  await expect(getField(page, 'Other frequency')).toHaveValue('OD');
  await getButton(page, 'Write “once a day”').click();

  await expect(getField(page, 'Other frequency')).toHaveValue('once a day');
});

test('a duration of 1.5 is refused, not rounded', async ({ page, visit }) => {
  await saveDraft(visit);
  await openEditor(page, visit);
  await getButton(page, /^1 Clobetasol/).click();

  await getButton(page, 'Type the number of days').click();
  await getField(page, 'Other number of days').fill('1.5');

  await expect(page.getByRole('alert')).toContainText('whole number of days');
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Preview')).toBeDisabled();
});
