import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sanitizeCrashEvent } from '../../src/lib/crash-event';

// On a phone, Sentry gives every frame the bundle's name, even one that it parsed from the message.
for (const filename of ['app:///main.jsbundle', 'app:///index.android.bundle']) {
  test(`a crash in ${filename} keeps only positions in the bundle`, () => {
    const frames = [
      { filename, function: 'savePrescription', lineno: 1, colno: 5120, vars: { name: 'Meera' } },
      { filename, function: 'night for Meera' },
    ];

    const event = sanitizeCrashEvent({ exception: { values: [{ stacktrace: { frames } }] } });

    const expectedFrames = [{ filename, lineno: 1, colno: 5120 }];
    assert.deepEqual(event.exception.values[0].stacktrace.frames, expectedFrames);
  });
}
