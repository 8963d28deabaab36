export const deliveryMigration = `
-- A row is deleted once its destination has acknowledged it.
CREATE TABLE outbox (
  id TEXT PRIMARY KEY,
  destination TEXT NOT NULL CHECK (destination IN ('platform', 'sms')),
  payloadJson TEXT NOT NULL,
  attemptCount INTEGER NOT NULL DEFAULT 0,
  lastError TEXT,
  nextAttemptAt INTEGER NOT NULL,
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX outbox_by_next_attempt ON outbox (destination, nextAttemptAt);
CREATE INDEX outbox_by_creation ON outbox (createdAt, id);

CREATE TABLE idempotency_keys (
  scope TEXT NOT NULL,
  key TEXT NOT NULL,
  bodyHash BLOB NOT NULL,
  recordId TEXT NOT NULL,
  PRIMARY KEY (scope, key)
) STRICT, WITHOUT ROWID;
`;
