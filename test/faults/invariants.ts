import Sqlite from 'better-sqlite3';
import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';

/** Each query returns the rows that break its invariant. */
const VIOLATION_QUERIES = {
  'the database is intact': "SELECT * FROM pragma_integrity_check WHERE integrity_check <> 'ok'",
  'every foreign key resolves': 'SELECT * FROM pragma_foreign_key_check',
  'a completed booking, and no other, has an earning and a commission': `
    SELECT id FROM bookings WHERE IIF(status = 'completed', 2, 0)
      <> (SELECT COUNT(*) FROM ledger_entries WHERE bookingId = bookings.id)`,
  'a booking that ended unheld, and no other, has a full refund': `
    SELECT id FROM bookings LEFT JOIN refunds ON bookingId = id
    WHERE amountMinor IS NOT IIF(endedAt IS NOT NULL AND status <> 'completed', feeMinor, NULL)`,
  'a withdrawal is debited once, and credited back if it failed': `
    SELECT id FROM withdrawals WHERE IIF(status = 'failed', 0, -amountMinor)
      IS NOT (SELECT SUM(amountMinor) FROM ledger_entries WHERE withdrawalId = withdrawals.id)`,
  'running totals equal the sum of the entries': `
    SELECT id FROM (
      SELECT *, SUM(amountMinor) OVER (PARTITION BY practitionerId ORDER BY sequence) AS balanceMinor
      FROM ledger_entries
    ) WHERE balanceMinor <> runningFeesMinor + runningCommissionMinor + runningRefundsMinor
      + runningWithdrawalsMinor + runningReturnsMinor`,
};

/** Checks a stopped server's data, and that it holds `expectedRows`, each as `[table, columns]`. */
export function assertDataIntact({ environment, platformWebhook }, expectedRows) {
  const db = new Sqlite(path.join(environment.DATA_DIR, 'loupe.db'));
  for (const [invariant, sql] of Object.entries(VIOLATION_QUERIES)) {
    assert.deepEqual(db.prepare(sql).all(), [], invariant);
  }

  for (const [table, columns] of expectedRows) {
    const condition = Object.keys(columns)
      .map((name) => `${name} = :${name}`)
      .join(' AND ');
    const row = db.prepare(`SELECT 1 FROM ${table} WHERE ${condition}`).get(columns);
    assert.ok(row, `${table} lost the acknowledged row ${JSON.stringify(columns)}`);
  }

  for (const id of db.prepare('SELECT id FROM files').pluck().all()) {
    assert.ok(statSync(path.join(environment.DATA_DIR, 'files', id)).size > 0);
  }

  // A repeated delivery has the same webhook id, so the map keeps one entry for it.
  const refunds = platformWebhook.messages.filter(({ type }) => type === 'refund.requested');
  const bookingIdsByWebhookId = new Map(refunds.map(({ id, data }) => [id, data.bookingId]));
  const refundedIds = db.prepare('SELECT bookingId FROM refunds ORDER BY bookingId').pluck().all();
  assert.deepEqual([...bookingIdsByWebhookId.values()].sort(), refundedIds);
  db.close();
}
