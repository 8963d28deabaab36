// Each statement bypasses the server's checks, to show that the database itself refuses it.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createWithdrawal, refundBooking, setUpWallet } from '../support/wallet';

function buildEntryCopy(condition: string, verb = 'INSERT') {
  return `${verb} INTO ledger_entries
    SELECT NULL, 'copy', practitionerId, type, amountMinor, bookingId, withdrawalId, postedOn,
      dueAt, createdAt, 0, 0, 0, 0, 0, 0
    FROM ledger_entries WHERE ${condition}`;
}

for (const [description, sql, expectedError] of [
  ['a second earning for a booking', buildEntryCopy("type = 'earning'"), /UNIQUE/],
  [
    'a second reversal of a visit',
    buildEntryCopy("type = 'reversal' AND bookingId IS NOT NULL"),
    /UNIQUE/,
  ],
  [
    'a second reversal of a withdrawal',
    buildEntryCopy("type = 'reversal' AND withdrawalId IS NOT NULL"),
    /UNIQUE/,
  ],
  ['a change to an entry', 'UPDATE ledger_entries SET createdAt = 0', /append-only/],
  ['the deletion of an entry', 'DELETE FROM ledger_entries', /append-only/],
  ['the replacement of an entry', buildEntryCopy("type = 'earning'", 'REPLACE'), /append-only/],
  [
    'a second open withdrawal',
    `INSERT INTO withdrawals (id, reference, practitionerId, bankAccountId, amountMinor, status, createdAt)
     SELECT 'copy', 'W-COPY', practitionerId, bankAccountId, 1, 'processing', 0
     FROM withdrawals LIMIT 1`,
    /UNIQUE constraint failed: withdrawals.practitionerId/,
  ],
  ["a change to a withdrawal's amount", 'UPDATE withdrawals SET amountMinor = 1', /immutable/],
  [
    'the payment of a failed withdrawal',
    "UPDATE withdrawals SET status = 'paid' WHERE status = 'failed'",
    /illegal withdrawal status transition/,
  ],
] as const) {
  test(`the database refuses ${description}`, async (t) => {
    const practice = await setUpWallet(t);
    await createWithdrawal(practice, ['fail']);
    await createWithdrawal(practice);
    await refundBooking(practice, practice.booking.id);

    assert.throws(() => practice.server.getContext().db.runStatement(sql), expectedError);
  });
}
