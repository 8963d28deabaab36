import { parseSettings } from '@loupe/server/settings';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createEnvironment } from '../support/environment';

const ENVIRONMENT = createEnvironment({ DATA_DIR: 'data' });

test('one error names every missing setting', () => {
  assert.throws(
    () => parseSettings({}),
    ({ message }) =>
      Object.keys(ENVIRONMENT).every((name) => message.includes(`${name} is missing`)),
  );
});

test('the defaults are loopback, rupees and 15% commission', () => {
  const { HOST, CURRENCY, COMMISSION_BPS } = parseSettings(ENVIRONMENT);

  assert.deepEqual([HOST, CURRENCY, COMMISSION_BPS], ['127.0.0.1', 'INR', 1500]);
});

test('spaces, case and a trailing slash do not change a setting', () => {
  const settings = parseSettings({
    ...ENVIRONMENT,
    CURRENCY: ' kwd\r',
    PUBLIC_URL: 'http://localhost:4000/ ',
  });

  assert.deepEqual([settings.CURRENCY, settings.PUBLIC_URL], ['KWD', 'http://localhost:4000']);
});

const INVALID_SETTINGS = [
  [{ PUBLIC_URL: 'http://loupe.example' }, /PUBLIC_URL must be an https URL/],
  [{ PUBLIC_URL: 'https://loupe.example' }, /needs TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY/],
  [{ PUBLIC_URL: 'https://loupe.example', TRUST_PROXY: '1' }, /TURN_URLS is missing/],
  [{ SMS_URL: 'http://127.0.0.1.example' }, /SMS_URL must be an https URL/],
  [{ SECRET_KEY: 'c2hvcnQ=' }, /SECRET_KEY must be 32 bytes/],
  [{ WEBHOOK_SECRET: 'secret' }, /WEBHOOK_SECRET must be "whsec_"/],
  [{ OFFICE_API_KEY: 'short' }, /OFFICE_API_KEY must have 32 characters/],
  [{ OFFICE_API_KEY: 'k'.repeat(32), PLATFORM_API_KEY: 'k'.repeat(32) }, /must differ/],
  [{ COMMISSION_BPS: '15%' }, /COMMISSION_BPS must be a whole number/],
  [{ CURRENCY: 'rupees' }, /CURRENCY must be an ISO 4217 code/],
];

for (const [overrides, expectedMessage] of INVALID_SETTINGS) {
  test(`${JSON.stringify(overrides)} is refused`, () => {
    assert.throws(() => parseSettings({ ...ENVIRONMENT, ...overrides }), expectedMessage);
  });
}
