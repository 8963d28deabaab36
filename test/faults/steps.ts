import { createApprovedPractitioner, DAILY_RULES } from '../support/practitioners';
import { waitUntil } from '../support/wait';
import { fundWallet } from '../support/wallet';

const ALL_DAY_RULES = DAILY_RULES.map((rule) => ({ ...rule, startMin: 0, endMin: 1440 }));

/** A practice that is always open, and whose balance outlasts every withdrawal of a test. */
export async function createBusyPractice(server) {
  const practitioner = await createApprovedPractitioner(
    server,
    { feeMinor: 100_000_000 },
    ALL_DAY_RULES,
  );
  return fundWallet({ server, practitioner });
}

export async function drainOutboxAndStop(server) {
  await waitUntil(
    async () => (await server.office.get('/office/undelivered-webhooks')).items.length === 0,
    60_000,
  );
  await server.stop();
}
