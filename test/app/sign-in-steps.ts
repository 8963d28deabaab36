import { SECOND_MS } from '@loupe/domain/time/durations';
import { screen, userEvent } from '@testing-library/react-native';

import { backend, pressControl } from './render-app';

export async function signInOnScreen({ server, practitioner }) {
  // Creating the account over HTTP has already used this number's code for 30 seconds.
  server.advanceTime(30 * SECOND_MS);
  await userEvent.paste(await screen.findByLabelText('Mobile number'), practitioner.phone);
  await pressControl('button', 'Send code');
  const codeInput = await screen.findByLabelText('Six-digit code');
  await userEvent.paste(codeInput, backend.getLatestCode(server, practitioner.phone));
}
