import assert from 'node:assert/strict';

import { runBuiltProgram } from './release';

type OfficeTarget = { url: string; config: { officeApiKey: string } };

/** Returns the result whatever its exit code. */
export function tryOffice({ url, config }: OfficeTarget, ...args: string[]) {
  const environment = { PUBLIC_URL: url, OFFICE_API_KEY: config.officeApiKey };
  return runBuiltProgram('office.js', args, environment);
}

/** Asserts exit code 0 and returns the output. */
export async function runOffice(server: OfficeTarget, ...args: string[]) {
  const { exitCode, output } = await tryOffice(server, ...args);
  assert.equal(exitCode, 0, output);
  return output;
}
