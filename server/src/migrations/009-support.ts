export const supportMigration = `
CREATE TABLE tickets (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  practitionerId TEXT NOT NULL REFERENCES practitioners,
  category TEXT NOT NULL,
  subject TEXT NOT NULL,
  message TEXT NOT NULL,
  attachmentUrl TEXT,
  status TEXT NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'answered', 'closed')),
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX tickets_by_practitioner ON tickets (practitionerId, sequence);
CREATE INDEX tickets_by_practitioner_status ON tickets (practitionerId, status);
CREATE INDEX tickets_by_status ON tickets (status, sequence);

CREATE TABLE ticket_replies (
  sequence INTEGER PRIMARY KEY,
  ticketId TEXT NOT NULL REFERENCES tickets (id),
  sender TEXT NOT NULL CHECK (sender IN ('practitioner', 'support')),
  text TEXT NOT NULL,
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX ticket_replies_by_ticket ON ticket_replies (ticketId, sequence);
`;
