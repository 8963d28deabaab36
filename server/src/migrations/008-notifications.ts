export const notificationsMigration = `
CREATE TABLE notifications (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  practitionerId TEXT NOT NULL REFERENCES practitioners,
  type TEXT NOT NULL CHECK (type IN ('booking', 'message', 'account', 'payout')),
  title TEXT NOT NULL,
  body TEXT NOT NULL,
  targetRoute TEXT NOT NULL,
  readAt INTEGER,
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX notifications_by_practitioner ON notifications (practitionerId, sequence);
`;
