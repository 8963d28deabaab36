import { startCoturn } from '../support/coturn';
import { test as base } from './call-fixtures';
import { connectCall, expectMediaBothWays, getStats } from './call-steps';
import { expect } from './fixtures';

const test = base.extend({
  iceTransportPolicy: 'relay',
  serverOptions: async ({ serverOptions }, provide) => {
    const coturn = await startCoturn();
    await provide({ ...serverOptions, turn: coturn.config });
    await coturn.stop();
  },
  server: async ({ server }, provide) => {
    // coturn checks the credentials' expiry against the real clock.
    server.setTime(Date.now());
    await provide(server);
  },
});

test("a relay-only call passes through coturn with the server's credentials", async ({
  page,
  patientPage,
  practice,
  booking,
}) => {
  await connectCall(page, patientPage, practice, booking);

  await expectMediaBothWays(page, patientPage);
  const candidates = (await getStats(page)).filter(({ type }) => type === 'local-candidate');
  expect(new Set(candidates.map(({ candidateType }) => candidateType))).toEqual(new Set(['relay']));
});
