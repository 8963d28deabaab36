export const bookingsMigration = `
CREATE TABLE availability_rules (
  id TEXT PRIMARY KEY,
  practitionerId TEXT NOT NULL REFERENCES practitioners,
  weekday INTEGER NOT NULL CHECK (weekday BETWEEN 0 AND 6),
  startMin INTEGER NOT NULL,
  endMin INTEGER NOT NULL,
  CHECK (0 <= startMin AND startMin < endMin AND endMin <= 1440)
) STRICT;
CREATE INDEX availability_rules_by_practitioner
  ON availability_rules (practitionerId, weekday, startMin);

CREATE TABLE date_overrides (
  id TEXT PRIMARY KEY,
  practitionerId TEXT NOT NULL REFERENCES practitioners,
  date TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('block', 'add')),
  startMin INTEGER NOT NULL,
  endMin INTEGER NOT NULL,
  CHECK (0 <= startMin AND startMin < endMin AND endMin <= 1440)
) STRICT;
CREATE INDEX date_overrides_by_practitioner ON date_overrides (practitionerId, date, startMin);

-- Open slots are computed from the schedule and never stored. A booking holds its own interval.
CREATE TABLE bookings (
  id TEXT PRIMARY KEY,
  reference TEXT NOT NULL,
  practitionerId TEXT NOT NULL REFERENCES practitioners,
  patientId TEXT NOT NULL REFERENCES patients,
  status TEXT NOT NULL CHECK (status IN (
    'requested', 'accepted', 'declined', 'expired', 'cancelled', 'in_progress', 'completed', 'no_show'
  )),
  startAt INTEGER NOT NULL,
  endAt INTEGER NOT NULL,
  feeMinor INTEGER NOT NULL CHECK (feeMinor > 0),
  commissionBps INTEGER NOT NULL CHECK (commissionBps BETWEEN 0 AND 10000),
  expiresAt INTEGER NOT NULL,
  deadlineAt INTEGER,
  leftOpenReminderAt INTEGER,
  practitionerJoinedAt INTEGER,
  patientJoinedAt INTEGER,
  metAt INTEGER,
  isPatientWaiting INTEGER NOT NULL DEFAULT 0 CHECK (isPatientWaiting IN (0, 1)),
  endedBy TEXT CHECK (endedBy IN ('patient', 'practitioner', 'office', 'system')),
  endReason TEXT,
  endedAt INTEGER,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  revision INTEGER NOT NULL DEFAULT 0,
  earlierVisitCount INTEGER NOT NULL DEFAULT 0,
  -- Copied from the current shared prescription. Both are null while there is none.
  medicineCount INTEGER,
  diagnosis TEXT,
  concern TEXT NOT NULL,
  photoUrlsJson TEXT NOT NULL CHECK (json_valid(photoUrlsJson)),
  isOccupying INTEGER GENERATED ALWAYS AS (status NOT IN ('declined', 'expired', 'cancelled')),
  -- Overlap queries rely on this upper bound of 30 minutes to limit their index range.
  CHECK (endAt - startAt BETWEEN 1 AND 1800000),
  CHECK ((endedAt IS NULL) = (status IN ('requested', 'accepted', 'in_progress'))),
  CHECK ((endedAt IS NULL) = (endedBy IS NULL))
) STRICT;
CREATE INDEX bookings_by_start ON bookings (practitionerId, startAt, id, status);
CREATE INDEX bookings_by_status ON bookings (practitionerId, status, startAt, id);
CREATE INDEX bookings_by_patient ON bookings (patientId, practitionerId, startAt, status);
CREATE INDEX open_bookings_by_start ON bookings (practitionerId, startAt, id) WHERE endedAt IS NULL;
CREATE INDEX requests_by_expiry ON bookings (practitionerId, expiresAt, id) WHERE status = 'requested';
CREATE INDEX bookings_by_deadline ON bookings (deadlineAt) WHERE deadlineAt IS NOT NULL;
CREATE INDEX bookings_by_reminder ON bookings (leftOpenReminderAt)
  WHERE leftOpenReminderAt IS NOT NULL AND endedAt IS NULL;
CREATE INDEX bookings_with_prescription_due ON bookings (practitionerId, status, medicineCount, startAt, id)
  WHERE status = 'completed' AND medicineCount IS NULL;
CREATE INDEX bookings_with_waiting_patient ON bookings (id) WHERE isPatientWaiting = 1;

CREATE TRIGGER bookings_never_overlap BEFORE INSERT ON bookings
WHEN EXISTS (
  SELECT 1 FROM bookings
  WHERE practitionerId = NEW.practitionerId AND isOccupying
    AND startAt > NEW.startAt - 1800000 AND startAt < NEW.endAt AND endAt > NEW.startAt
)
BEGIN SELECT RAISE(ABORT, 'booking overlaps another booking'); END;

CREATE TRIGGER booking_terms_are_immutable
BEFORE UPDATE OF practitionerId, patientId, startAt, endAt, feeMinor, commissionBps ON bookings
BEGIN SELECT RAISE(ABORT, 'booking terms are immutable'); END;

CREATE TRIGGER booking_transitions_are_legal BEFORE UPDATE OF status ON bookings
WHEN NEW.status <> OLD.status AND NOT CASE OLD.status
  WHEN 'requested' THEN NEW.status IN ('accepted', 'declined', 'expired', 'cancelled')
  WHEN 'accepted' THEN NEW.status IN ('in_progress', 'completed', 'cancelled', 'no_show')
  WHEN 'in_progress' THEN NEW.status IN ('completed', 'cancelled', 'no_show')
  ELSE FALSE
END
BEGIN SELECT RAISE(ABORT, 'illegal booking status transition'); END;

CREATE TABLE booking_events (
  sequence INTEGER PRIMARY KEY,
  bookingId TEXT NOT NULL REFERENCES bookings,
  type TEXT NOT NULL,
  actor TEXT NOT NULL CHECK (actor IN ('patient', 'practitioner', 'office', 'system')),
  reason TEXT,
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX booking_events_by_booking ON booking_events (bookingId);

-- A separate table, so that no query for a booking can return the notes by accident.
CREATE TABLE private_notes (
  bookingId TEXT PRIMARY KEY REFERENCES bookings,
  text TEXT NOT NULL
) STRICT;

-- Clustered in list order, so that a substring search reads one practitioner's text sequentially.
CREATE TABLE booking_search (
  practitionerId TEXT NOT NULL,
  startAt INTEGER NOT NULL,
  id TEXT NOT NULL,
  searchText TEXT NOT NULL,
  PRIMARY KEY (practitionerId, startAt, id)
) STRICT, WITHOUT ROWID;

CREATE TABLE request_sms_times (
  practitionerId TEXT PRIMARY KEY REFERENCES practitioners,
  sentAt INTEGER NOT NULL,
  -- A later request arrived too soon after sentAt to get its own SMS.
  isDeferred INTEGER NOT NULL DEFAULT 0 CHECK (isDeferred IN (0, 1))
) STRICT, WITHOUT ROWID;
CREATE INDEX deferred_request_sms ON request_sms_times (sentAt) WHERE isDeferred = 1;

CREATE TABLE refunds (
  bookingId TEXT PRIMARY KEY REFERENCES bookings,
  amountMinor INTEGER NOT NULL CHECK (amountMinor > 0),
  reasonCode TEXT NOT NULL,
  createdAt INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
`;
