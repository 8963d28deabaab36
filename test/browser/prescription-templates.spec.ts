import { saveDraft } from '../support/prescriptions';
import { expect, getButton } from './fixtures';
import { getField, openEditor, test } from './prescription-steps';

test('a template is saved, renamed and deleted', async ({ page, visit }) => {
  await saveDraft(visit);
  await openEditor(page, visit);
  await getButton(page, 'Templates').click();

  await getField(page, 'Save this prescription as').fill('Eczema');
  await getButton(page, 'Save template').click();
  await getButton(page, 'Rename or delete Eczema').click();
  await getButton(page, 'Rename Eczema').click();
  await getField(page, 'New name').fill('Hands');
  await getButton(page, 'Rename').click();
  await getButton(page, 'Rename or delete Hands').click();
  await getButton(page, 'Delete Hands').click();
  await getButton(page, 'Delete template').click();

  await expect(page.getByText('None yet.')).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(page.getByText('Your templates')).toBeHidden();
});

test('a template is applied from the Templates sheet', async ({ page, visit }) => {
  await visit.practitioner.post('/me/prescription-templates', { name: 'Eczema', advice: 'Gloves' });
  await openEditor(page, visit);

  await getButton(page, 'Templates').click();
  await getButton(page.getByRole('dialog'), /^Eczema/).click();

  await expect(getField(page, 'Advice')).toHaveValue('Gloves');
});

test('closing asks about a typed name, also after a second form has opened', async ({
  page,
  visit,
}) => {
  await visit.practitioner.post('/me/prescription-templates', { name: 'Eczema', advice: 'Gloves' });
  await saveDraft(visit);
  await openEditor(page, visit);
  await getButton(page, 'Templates').click();
  await getField(page, 'Save this prescription as').fill('Hands');
  await getButton(page, 'Rename or delete Eczema').click();
  await getButton(page, 'Rename Eczema').click();

  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();

  await expect(getField(page, 'Save this prescription as')).toHaveValue('Hands');
});
