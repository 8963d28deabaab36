import * as lineWarnings from '@loupe/domain/prescriptions/line-warnings';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { backend, pressControl, renderSignedInApp, router, startPractice } from './render-app';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function openPrescription(visit) {
  await renderSignedInApp(visit);
  await screen.findByRole('tab', { name: 'Home' });
  router.push(`/bookings/${visit.booking.id}/prescription`);
}

test('a keystroke in one of 25 medicines renders no other line', async () => {
  const visit = await backend.createVisit(await startPractice());
  const medicines = Array.from({ length: 25 }, (_, index) => ({
    ...backend.LINE,
    name: `Mixture ${index + 1}`,
  }));
  await backend.saveDraft(visit, { medicines });
  await openPrescription(visit);
  await userEvent.press(await screen.findByText(/^Mixture 3 /));
  const input = await screen.findByLabelText('Quantity (optional)');
  // A row lists its line's warnings each time that it renders.
  const renderSpy = jest.spyOn(lineWarnings, 'listLineWarnings');

  await userEvent.type(input, '1');

  expect(renderSpy.mock.calls.map(([line]) => line.name)).toEqual(['Mixture 3']);
});

test('the PDF is printed on A4 and shared under its serial number', async () => {
  const visit = await backend.createVisit(await startPractice());
  const { serialNumber } = await backend.sharePrescription(visit);
  const printedFile = new File(Paths.cache, 'random.pdf');
  printedFile.create();
  printToFileAsync.mockResolvedValue({ uri: printedFile.uri });
  await openPrescription(visit);

  await pressControl('button', 'Print or send the PDF');

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(shareAsync.mock.lastCall[0]).toContain(`/prescription-${serialNumber}.pdf`);
  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({
    html: expect.stringContaining('Meera Iyer'),
    width: 595,
    height: 842,
  });
});
