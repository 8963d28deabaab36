import { DAY_MS, HOUR_MS } from '@loupe/domain/time/durations';
import { addMonths, getMonthPeriod } from '@loupe/domain/wallet/periods';
import { listOpenSlots } from '@loupe/server/availability/slots';
import { acceptBooking, completeBooking } from '@loupe/server/bookings/actions';
import { requestBooking } from '@loupe/server/bookings/requests';
import { RefusalError } from '@loupe/server/http/refusals';
import { saveProfile } from '@loupe/server/profile/editing';
import { updatePayout } from '@loupe/server/wallet/payouts';
import { getPeriodSummary, getWallet } from '@loupe/server/wallet/totals';
import { refundVisit } from '@loupe/server/wallet/visit-refunds';
import { getWithdrawal, requestWithdrawal } from '@loupe/server/wallet/withdrawals';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PATIENT } from '../support/bookings';
import { createApprovedPractitioner, PROFILE } from '../support/practitioners';
import { startTestServer } from '../support/test-server';
import { addBankAccount, HOLD_MS } from '../support/wallet';
import { WalletModel } from './wallet-model';

const RUN_COUNT = 48;
const STEPS_PER_RUN = 250;

function createStepArbitrary(applyStep, weight: number, fields: object) {
  return { weight, arbitrary: fc.record({ applyStep: fc.constant(applyStep), ...fields }) };
}

const stepArbitrary = fc.oneof(
  createStepArbitrary(applyCompletion, 4, {
    feeMinor: fc.integer({ min: 1, max: 300_000 }),
    commissionBps: fc.integer({ min: 0, max: 10_000 }),
  }),
  createStepArbitrary(applyRefund, 1, { reverseIndex: fc.nat(12) }),
  createStepArbitrary(applyWithdrawal, 3, {
    // Relative to the available balance, so that many requests fall on its boundary.
    excessMinor: fc.oneof(
      fc.integer({ min: -1, max: 1 }),
      fc.integer({ min: -200_000, max: 50_000 }),
    ),
  }),
  createStepArbitrary(applyPayoutResult, 6, {
    reverseIndex: fc.constantFrom(0, 0, 0, 0, 1, 2),
    status: fc.constantFrom('processing', 'processing', 'paid', 'paid', 'paid', 'failed'),
  }),
  createStepArbitrary(applyClockJump, 2, {
    durationMs: fc.oneof(
      fc.constantFrom(HOLD_MS - 1, HOLD_MS, -HOUR_MS),
      fc.integer({ min: -2 * DAY_MS, max: 12 * DAY_MS }),
    ),
  }),
);

/** Returns undefined if the server refuses `operation`. Any other error fails the test. */
function runUnlessRefused<Result>(operation: () => Result): Result | undefined {
  try {
    return operation();
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
  }
}

function applyCompletion({ server, context, model, user }, { feeMinor, commissionBps }) {
  server.config.commissionBps = commissionBps;
  saveProfile(context, user.id, { ...PROFILE, feeMinor });
  const [slot] = listOpenSlots(context, user.id, { limit: 1 }).items;
  const request = {
    slotId: slot.id,
    patientId: 'patient',
    concern: 'Rash',
    feeMinor,
    photoUrls: [],
  };
  const { id } = requestBooking(context, request);
  acceptBooking(context, user, id);
  server.advanceTimeWithoutSweep(Date.parse(slot.start) - server.getNow());
  completeBooking(context, user, id);
  model.completeVisit(id, feeMinor, commissionBps);
  return 'completion';
}

function applyRefund({ context, model }, { reverseIndex }) {
  const visit = model.visits.at(-1 - reverseIndex);
  if (!visit) return 'skipped';
  refundVisit(context, visit.id, 'Complaint upheld');
  model.refundVisit(visit);
  return model.getBalances().availableMinor < 0 ? 'refund below zero' : 'refund';
}

function applyWithdrawal({ context, model, user, bankAccountId }, { excessMinor }) {
  const amountMinor = model.getBalances().availableMinor + excessMinor;
  const withdrawal = runUnlessRefused(() =>
    requestWithdrawal(context, user.id, { amountMinor, bankAccountId }),
  );
  assert.equal(withdrawal !== undefined, model.canWithdraw(amountMinor));
  if (!withdrawal) return 'refused withdrawal';
  assert.ok(excessMinor <= 0, 'the withdrawal exceeds the available balance');
  model.addWithdrawal(withdrawal.id, amountMinor);
  return 'withdrawal';
}

function applyPayoutResult({ context, model, user }, { reverseIndex, status }) {
  const withdrawal = model.withdrawals.at(-1 - reverseIndex);
  if (!withdrawal) return 'skipped';
  const outcome = `${status} after ${withdrawal.status}`;
  const details = { paid: { bankReference: 'UTR1' }, failed: { failureReason: 'Closed' } }[status];
  runUnlessRefused(() => updatePayout(context, withdrawal.id, { status, ...details }));
  model.applyPayoutResult(withdrawal, status);
  assert.equal(getWithdrawal(context, user.id, withdrawal.id).status, withdrawal.status);
  return outcome;
}

function applyClockJump({ server }, { durationMs }) {
  server.advanceTimeWithoutSweep(durationMs);
  return 'clock jump';
}

function assertMatchesModel({ context, model, user }) {
  const { availableMinor, pendingMinor, lifetimeMinor } = getWallet(context, user.id);
  assert.deepEqual({ availableMinor, pendingMinor, lifetimeMinor }, model.getBalances());

  let balanceMinor = 0;
  for (let month = '2026-12'; month <= model.getOpenMonth(); month = addMonths(month, 1)) {
    const summary = getPeriodSummary(context, user.id, getMonthPeriod(month));
    assert.equal(summary.openingBalanceMinor, balanceMinor, `opening balance of ${month}`);
    balanceMinor = model.closingBalances.get(month) ?? balanceMinor;
    assert.equal(summary.closingBalanceMinor, balanceMinor, `closing balance of ${month}`);
  }
}

async function setUpRun(server) {
  const practitioner = await createApprovedPractitioner(server);
  await server.platform.put('/platform/patients/patient', PATIENT);
  return {
    server,
    context: server.getContext(),
    model: new WalletModel(server.getNow),
    user: { role: 'practitioner', id: practitioner.id },
    bankAccountId: (await addBankAccount({ server, practitioner })).id,
  };
}

test('the wallet matches an independent model after each of over 10,000 random steps', async () => {
  const outcomes: string[] = [];
  const stepsArbitrary = fc.array(stepArbitrary, {
    minLength: STEPS_PER_RUN,
    maxLength: STEPS_PER_RUN,
  });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const server = await startTestServer();
    try {
      const run = await setUpRun(server);
      for (const step of steps) {
        outcomes.push(step.applyStep(run, step));
        assertMatchesModel(run);
      }
    } finally {
      await server.close();
    }
  });

  await fc.assert(property, { seed: 2027, numRuns: RUN_COUNT, endOnFailure: true });

  assert.ok(outcomes.filter((outcome) => outcome !== 'skipped').length >= 10_000);
  // The generator must keep reaching the rare cases, or the property would pass vacuously.
  for (const rareOutcome of [
    'refund below zero',
    'failed after paid',
    'failed after failed',
    'paid after failed',
    'paid after paid',
    'paid after requested',
  ]) {
    assert.ok(outcomes.filter((outcome) => outcome === rareOutcome).length >= 20, rareOutcome);
  }
});
