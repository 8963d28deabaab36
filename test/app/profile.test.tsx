import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressControl, renderSignedInApp, startPractice } from './render-app';

const testOnIos = Platform.OS === 'ios' ? test : test.skip;

testOnIos('a VoiceOver user changes the specialization', async () => {
  const practice = await startPractice();
  await renderSignedInApp(practice);
  await pressControl('tab', 'Account');
  await pressControl('button', /^Profile/);

  fireEvent(await screen.findByRole('button', { name: 'Specialization' }), 'accessibilityTap');
  await pressControl('radio', 'Trichology');
  await pressControl('button', 'Save changes');

  await screen.findByText('Profile saved');
  expect((await practice.practitioner.get('/me/profile')).specialization).toBe('Trichology');
});
