export const operationsMigration = `
-- The settings that stored data depends on, as they were at the first start. It has one row.
CREATE TABLE deployment (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  secretKeyFingerprint BLOB NOT NULL,
  currency TEXT NOT NULL
) STRICT;

CREATE TABLE audit_events (
  sequence INTEGER PRIMARY KEY,
  actorRole TEXT NOT NULL CHECK (actorRole IN ('practitioner', 'patient', 'platform', 'office')),
  actorId TEXT,
  action TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  recordIdsJson TEXT NOT NULL
) STRICT;

-- A search of the audit trail by patient includes the patient's files.
CREATE INDEX files_by_owner ON files (ownerRole, ownerId);

CREATE TRIGGER audit_events_are_immutable BEFORE UPDATE ON audit_events
BEGIN SELECT RAISE(ABORT, 'the audit trail is append-only'); END;
CREATE TRIGGER audit_events_are_permanent BEFORE DELETE ON audit_events
BEGIN SELECT RAISE(ABORT, 'the audit trail is append-only'); END;

CREATE TABLE payout_batches (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  createdAt INTEGER NOT NULL
) STRICT;

-- The primary key keeps a withdrawal out of a second batch.
CREATE TABLE payout_batch_items (
  withdrawalId TEXT PRIMARY KEY REFERENCES withdrawals (id),
  batchId TEXT NOT NULL REFERENCES payout_batches (id)
) STRICT;
CREATE INDEX payout_batch_items_by_batch ON payout_batch_items (batchId);
`;
