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
CREATE INDEX notifications_unread ON notifications (practitionerId, readAt, sequence)
  WHERE readAt IS NULL;
CREATE INDEX notifications_unread_by_target ON notifications (practitionerId, targetRoute, readAt)
  WHERE readAt IS NULL;

-- Holds only the settings that a practitioner has changed from their defaults.
CREATE TABLE notification_settings (
  practitionerId TEXT PRIMARY KEY REFERENCES practitioners,
  changesJson TEXT NOT NULL CHECK (json_valid(changesJson))
) STRICT, WITHOUT ROWID;
`;
