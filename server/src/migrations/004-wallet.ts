export const walletMigration = `
-- The two running totals make a balance one indexed read, however long the history is.
CREATE TABLE ledger_entries (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL,
  practitionerId TEXT NOT NULL REFERENCES practitioners,
  type TEXT NOT NULL CHECK (type IN ('earning', 'commission')),
  amountMinor INTEGER NOT NULL,
  runningBalanceMinor INTEGER NOT NULL,
  runningLifetimeMinor INTEGER NOT NULL,
  bookingId TEXT REFERENCES bookings,
  postedOn TEXT NOT NULL,
  dueAt INTEGER NOT NULL,
  createdAt INTEGER NOT NULL,
  UNIQUE (bookingId, type)
) STRICT;
CREATE INDEX ledger_entries_by_practitioner ON ledger_entries (practitionerId, sequence);
CREATE INDEX ledger_entries_by_due_time ON ledger_entries (practitionerId, dueAt, amountMinor);

CREATE TRIGGER ledger_entries_are_immutable BEFORE UPDATE ON ledger_entries
BEGIN SELECT RAISE(ABORT, 'the ledger is append-only'); END;
CREATE TRIGGER ledger_entries_are_permanent BEFORE DELETE ON ledger_entries
BEGIN SELECT RAISE(ABORT, 'the ledger is append-only'); END;
`;
