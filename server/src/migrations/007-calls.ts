export const callsMigration = `
-- Rooms live in memory. This is the part of a room that must survive a restart.
CREATE TABLE calls (
  bookingId TEXT PRIMARY KEY REFERENCES bookings,
  timeTogetherMs INTEGER NOT NULL CHECK (timeTogetherMs >= 0)
) STRICT, WITHOUT ROWID;
`;
