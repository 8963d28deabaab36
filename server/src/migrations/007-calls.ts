export const callsMigration = `
-- Rooms live in memory. This is the part of a room that must survive a restart.
CREATE TABLE calls (
  bookingId TEXT PRIMARY KEY REFERENCES bookings,
  timeTogetherMs INTEGER NOT NULL CHECK (timeTogetherMs >= 0),
  isOccupied INTEGER NOT NULL CHECK (isOccupied IN (0, 1))
) STRICT, WITHOUT ROWID;
CREATE INDEX occupied_calls ON calls (bookingId) WHERE isOccupied = 1;
`;
