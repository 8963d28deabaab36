export const prescriptionsMigration = `
CREATE TABLE prescriptions (
  id TEXT PRIMARY KEY,
  bookingId TEXT NOT NULL REFERENCES bookings,
  practitionerId TEXT NOT NULL REFERENCES practitioners,
  patientId TEXT NOT NULL REFERENCES patients,
  state TEXT NOT NULL CHECK (state IN ('draft', 'current', 'replaced', 'void')),
  revision INTEGER NOT NULL,
  saveId TEXT,
  serialNumber TEXT NOT NULL,
  verifyToken TEXT UNIQUE,
  -- Keeps the signature that a shared prescription prints from being deleted.
  signatureFileId TEXT REFERENCES files,
  sharedAt INTEGER,
  sharedTimeZone TEXT,
  replacedById TEXT REFERENCES prescriptions,
  voidedAt INTEGER,
  voidReason TEXT,
  updatedAt INTEGER NOT NULL,
  contentJson TEXT NOT NULL CHECK (json_valid(contentJson)),
  -- The prescriber and the patient as they were when the prescription was shared.
  partiesJson TEXT CHECK (json_valid(partiesJson)),
  CHECK ((state = 'draft') = (sharedAt IS NULL)),
  CHECK ((state = 'draft') = (sharedTimeZone IS NULL)),
  CHECK ((state = 'draft') = (verifyToken IS NULL)),
  CHECK ((state = 'draft') = (partiesJson IS NULL)),
  CHECK ((state = 'void') = (voidedAt IS NOT NULL)),
  CHECK ((state = 'void') = (voidReason IS NOT NULL)),
  CHECK (state = 'void' OR (state = 'replaced') = (replacedById IS NOT NULL))
) STRICT;
CREATE INDEX prescriptions_by_booking ON prescriptions (bookingId, revision);
CREATE UNIQUE INDEX one_draft_and_one_current_prescription
  ON prescriptions (bookingId, state) WHERE state IN ('draft', 'current');
CREATE INDEX current_prescriptions_by_practitioner
  ON prescriptions (practitionerId, sharedAt) WHERE state = 'current';
CREATE INDEX current_prescriptions_by_patient
  ON prescriptions (practitionerId, patientId, sharedAt) WHERE state = 'current';
-- Without these two, the foreign key check of deleting a draft or a file would scan the table.
CREATE INDEX prescriptions_by_replacement
  ON prescriptions (replacedById) WHERE replacedById IS NOT NULL;
CREATE INDEX prescriptions_by_signature
  ON prescriptions (signatureFileId) WHERE signatureFileId IS NOT NULL;

CREATE TRIGGER shared_prescriptions_are_immutable
BEFORE UPDATE OF id, bookingId, practitionerId, patientId, revision, saveId, serialNumber,
  verifyToken, signatureFileId, sharedAt, sharedTimeZone, contentJson, partiesJson ON prescriptions
WHEN OLD.state <> 'draft'
BEGIN SELECT RAISE(ABORT, 'a shared prescription is immutable'); END;

CREATE TRIGGER prescription_transitions_are_legal BEFORE UPDATE ON prescriptions
WHEN NOT CASE OLD.state
  WHEN 'draft' THEN NEW.state IN ('draft', 'current')
  WHEN 'current' THEN NEW.state IN ('replaced', 'void')
  WHEN 'replaced' THEN NEW.state = 'void' AND NEW.replacedById IS OLD.replacedById
  ELSE FALSE
END
BEGIN SELECT RAISE(ABORT, 'a shared prescription is immutable'); END;

CREATE TRIGGER shared_prescriptions_are_never_deleted BEFORE DELETE ON prescriptions
WHEN OLD.state <> 'draft'
BEGIN SELECT RAISE(ABORT, 'a shared prescription is immutable'); END;

-- Outlives a discarded draft, so that a stale revision never matches a later draft.
CREATE TABLE prescription_revisions (
  bookingId TEXT PRIMARY KEY REFERENCES bookings,
  revision INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE prescription_templates (
  id TEXT PRIMARY KEY,
  practitionerId TEXT NOT NULL REFERENCES practitioners,
  name TEXT NOT NULL,
  normalizedName TEXT NOT NULL,
  treatmentJson TEXT NOT NULL CHECK (json_valid(treatmentJson)),
  UNIQUE (practitionerId, normalizedName)
) STRICT;
`;
