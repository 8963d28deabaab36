export const chatMigration = `
CREATE TABLE messages (
  id TEXT PRIMARY KEY,
  bookingId TEXT NOT NULL REFERENCES bookings,
  sequence INTEGER NOT NULL CHECK (sequence > 0),
  sender TEXT NOT NULL CHECK (sender IN ('practitioner', 'patient')),
  clientId TEXT NOT NULL,
  -- The practitioner who has yet to read this message. NULL once read, and for their own.
  unreadBy TEXT REFERENCES practitioners,
  createdAt INTEGER NOT NULL,
  imageUrl TEXT,
  text TEXT,
  UNIQUE (bookingId, sequence),
  UNIQUE (bookingId, sender, clientId),
  CHECK ((text IS NULL) <> (imageUrl IS NULL))
) STRICT;
CREATE INDEX unread_messages ON messages (unreadBy, bookingId, sequence) WHERE unreadBy IS NOT NULL;
`;
