import { LINE, sharePrescription } from '../support/prescriptions';
import { expect, getButton } from './fixtures';
import { getDocument, openEditor, test } from './prescription-steps';

const LONG_LINE = {
  ...LINE,
  name: 'W'.repeat(120),
  instructions: 'Rub in well'.padEnd(499, ' and rinse') + '.',
};

test('25 medicines print whole, on pages that each name the patient', async ({ page, visit }) => {
  const medicines = Array(24).fill({ ...LINE, instructions: 'Wash\nDry\nApply' });
  const { id } = await sharePrescription(visit, { medicines: [...medicines, LONG_LINE] });

  await page.setContent(await visit.practitioner.get(`/prescriptions/${id}/document`));
  const pdf = await page.pdf({ preferCSSPageSize: true });

  // A section that overflowed its sheet would add a page.
  const pageCount = pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
  await expect(page.locator('section', { hasText: 'Prescription for Meera Iyer' })).toHaveCount(
    pageCount,
  );
  await expect(page.getByText('Thin layer twice a day')).toHaveCount(25);
});

test('a long name and long instructions wrap at 320 wide', async ({ page, visit }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await sharePrescription(visit, { medicines: [LONG_LINE] });

  await openEditor(page, visit);

  await expect(getDocument(page)).toContainText(LONG_LINE.instructions);
  expect(await getDocument(page).evaluate((card) => card.scrollWidth - card.clientWidth)).toBe(0);
});

test("the PDF button opens the browser's print dialog on the document", async ({ page, visit }) => {
  const { serialNumber } = await sharePrescription(visit);
  await openEditor(page, visit);
  const printedTitles = await page.evaluateHandle(() => {
    const titles = [];
    const recordPrinting = ({ target: { contentWindow } }) => {
      if (contentWindow) contentWindow.print = () => titles.push(contentWindow.document.title);
    };
    document.addEventListener('load', recordPrinting, true);
    return titles;
  });

  await getButton(page, 'Print or send the PDF').click();

  await expect.poll(() => printedTitles.jsonValue()).toEqual([`Prescription ${serialNumber}`]);
});
