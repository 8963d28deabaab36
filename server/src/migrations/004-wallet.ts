export const walletMigration = `
CREATE TABLE bank_accounts (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  practitionerId TEXT NOT NULL REFERENCES practitioners,
  payeeRef TEXT NOT NULL,
  holderName TEXT NOT NULL,
  bankCode TEXT NOT NULL,
  accountLast4 TEXT NOT NULL CHECK (length(accountLast4) = 4),
  encryptedNumber BLOB,
  createdAt INTEGER NOT NULL,
  removedAt INTEGER,
  CHECK (encryptedNumber IS NOT NULL OR removedAt IS NOT NULL)
) STRICT;
CREATE INDEX bank_accounts_by_practitioner ON bank_accounts (practitionerId, removedAt);

CREATE TABLE withdrawals (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  reference TEXT NOT NULL,
  practitionerId TEXT NOT NULL REFERENCES practitioners,
  bankAccountId TEXT NOT NULL REFERENCES bank_accounts (id),
  amountMinor INTEGER NOT NULL CHECK (amountMinor > 0),
  status TEXT NOT NULL CHECK (status IN ('requested', 'processing', 'paid', 'failed')),
  bankReference TEXT,
  failureReason TEXT,
  createdAt INTEGER NOT NULL,
  processingAt INTEGER,
  paidAt INTEGER,
  failedAt INTEGER,
  CHECK (status <> 'paid' OR bankReference IS NOT NULL),
  CHECK ((status = 'failed') = (failureReason IS NOT NULL))
) STRICT;
CREATE INDEX withdrawals_by_practitioner ON withdrawals (practitionerId);
CREATE INDEX withdrawals_by_status ON withdrawals (status);
CREATE INDEX withdrawals_by_bank_account ON withdrawals (bankAccountId);
CREATE UNIQUE INDEX one_open_withdrawal ON withdrawals (practitionerId)
  WHERE status IN ('requested', 'processing');

CREATE TRIGGER withdrawal_terms_are_immutable
BEFORE UPDATE OF reference, practitionerId, bankAccountId, amountMinor ON withdrawals
BEGIN SELECT RAISE(ABORT, 'withdrawal terms are immutable'); END;

CREATE TRIGGER withdrawal_transitions_are_legal BEFORE UPDATE OF status ON withdrawals
WHEN NOT CASE OLD.status
  WHEN 'requested' THEN NEW.status IN ('processing', 'failed')
  WHEN 'processing' THEN NEW.status IN ('paid', 'failed')
  WHEN 'paid' THEN NEW.status = 'failed'
  ELSE FALSE
END
BEGIN SELECT RAISE(ABORT, 'illegal withdrawal status transition'); END;

CREATE TABLE ledger_entries (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL,
  practitionerId TEXT NOT NULL REFERENCES practitioners,
  type TEXT NOT NULL,
  amountMinor INTEGER NOT NULL,
  bookingId TEXT REFERENCES bookings,
  withdrawalId TEXT REFERENCES withdrawals (id),
  postedOn TEXT NOT NULL,
  -- Null on a withdrawal's entries, which are always due, even if the clock is set back.
  dueAt INTEGER,
  createdAt INTEGER NOT NULL,
  -- The practitioner's totals up to and including this entry. They make a balance one indexed
  -- read and any period's totals two, however long the history is.
  runningVisitCount INTEGER NOT NULL,
  runningFeesMinor INTEGER NOT NULL,
  runningCommissionMinor INTEGER NOT NULL,
  runningRefundsMinor INTEGER NOT NULL,
  runningWithdrawalsMinor INTEGER NOT NULL,
  runningReturnsMinor INTEGER NOT NULL,
  CHECK ((bookingId IS NULL) <> (withdrawalId IS NULL)),
  CHECK ((bookingId IS NULL) = (dueAt IS NULL)),
  CHECK (CASE type
    WHEN 'earning' THEN bookingId IS NOT NULL AND amountMinor > 0
    WHEN 'commission' THEN bookingId IS NOT NULL AND amountMinor <= 0
    WHEN 'withdrawal' THEN withdrawalId IS NOT NULL AND amountMinor < 0
    WHEN 'reversal' THEN (withdrawalId IS NOT NULL) = (amountMinor > 0)
    ELSE FALSE
  END)
) STRICT;
CREATE INDEX ledger_entries_by_date ON ledger_entries (practitionerId, postedOn, sequence);
CREATE INDEX ledger_entries_by_due_time ON ledger_entries (practitionerId, dueAt, amountMinor)
  WHERE dueAt IS NOT NULL;
CREATE UNIQUE INDEX one_entry_per_booking_and_type ON ledger_entries (bookingId, type)
  WHERE bookingId IS NOT NULL;
CREATE UNIQUE INDEX one_entry_per_withdrawal_and_type ON ledger_entries (withdrawalId, type)
  WHERE withdrawalId IS NOT NULL;

CREATE TRIGGER ledger_entries_are_immutable BEFORE UPDATE ON ledger_entries
BEGIN SELECT RAISE(ABORT, 'the ledger is append-only'); END;
CREATE TRIGGER ledger_entries_are_permanent BEFORE DELETE ON ledger_entries
BEGIN SELECT RAISE(ABORT, 'the ledger is append-only'); END;
`;
