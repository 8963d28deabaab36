import { DAY_MS } from '@loupe/domain/time/durations';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { backend, pressControl, renderSignedInApp, startPractice } from './render-app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function openFundedWallet() {
  const practice = await startPractice();
  await backend.createCompletedBooking(practice);
  practice.server.advanceTime(2 * DAY_MS);
  await practice.practitioner.post('/bank-accounts', {
    holderName: 'Nandini Rao',
    accountNumber: '001234567890',
    bankCode: 'HDFC0001234',
  });
  await renderSignedInApp(practice);
  await pressControl('tab', 'Wallet');
  return practice;
}

test('a withdrawal typed with a decimal comma is stored in minor units', async () => {
  const { practitioner } = await openFundedWallet();

  await pressControl('button', 'Withdraw');
  await userEvent.paste(await screen.findByLabelText('Amount'), '600,50');
  await pressControl('button', 'Review withdrawal');
  await pressControl('button', 'Confirm withdrawal');

  await screen.findByRole('heading', { name: 'Steps' });
  expect((await practitioner.get('/withdrawals')).items).toMatchObject([{ amountMinor: 60_050 }]);
});

test('a CSV statement is written to a file and handed to the share sheet', async () => {
  await openFundedWallet();

  await pressControl('button', 'Statement');
  await pressControl('button', 'Get CSV');

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [[uri, { mimeType }]] = jest.mocked(shareAsync).mock.calls;
  expect(mimeType).toBe('text/csv');
  expect(await new File(uri).text()).toContain('Closing balance,,INR,,,680.00');
});
