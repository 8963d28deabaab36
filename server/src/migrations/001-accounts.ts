// In every table, a column whose name ends in `At` holds epoch milliseconds.
export const accountsMigration = `
CREATE TABLE practitioners (
  id TEXT PRIMARY KEY,
  phone TEXT NOT NULL UNIQUE,
  status TEXT NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'pending', 'approved', 'rejected', 'suspended')),
  statusReason TEXT,
  revision INTEGER NOT NULL DEFAULT 0,
  scheduleRevision INTEGER NOT NULL DEFAULT 0,
  name TEXT NOT NULL DEFAULT '',
  photoUrl TEXT,
  specialization TEXT NOT NULL DEFAULT '',
  qualificationsJson TEXT NOT NULL DEFAULT '[]' CHECK (json_valid(qualificationsJson)),
  registrationNo TEXT NOT NULL DEFAULT '',
  approvedRegistrationNo TEXT,
  experienceYears INTEGER NOT NULL DEFAULT 0 CHECK (experienceYears >= 0),
  languagesJson TEXT NOT NULL DEFAULT '[]' CHECK (json_valid(languagesJson)),
  feeMinor INTEGER NOT NULL DEFAULT 0 CHECK (feeMinor >= 0),
  slotMinutes INTEGER NOT NULL DEFAULT 20 CHECK (slotMinutes IN (15, 20, 30)),
  bio TEXT NOT NULL DEFAULT '',
  timeZone TEXT NOT NULL,
  clinicAddress TEXT,
  signatureUrl TEXT,
  termsAcceptedAt INTEGER,
  createdAt INTEGER NOT NULL,
  CHECK ((statusReason IS NOT NULL) = (status IN ('rejected', 'suspended'))),
  CHECK (status <> 'approved' OR (feeMinor > 0 AND approvedRegistrationNo IS registrationNo))
) STRICT;
CREATE INDEX practitioners_by_creation ON practitioners (createdAt, id);
CREATE INDEX practitioners_by_status ON practitioners (status, createdAt, id);

CREATE TABLE patients (
  id TEXT PRIMARY KEY,
  firstName TEXT NOT NULL,
  age INTEGER NOT NULL CHECK (age >= 0),
  sex TEXT NOT NULL,
  fullName TEXT,
  allergies TEXT
) STRICT;

CREATE TABLE sign_in_codes (
  phone TEXT PRIMARY KEY,
  codeHash BLOB NOT NULL,
  expiresAt INTEGER NOT NULL,
  failureCount INTEGER NOT NULL DEFAULT 0,
  unlocksAt INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE INDEX sign_in_codes_by_expiry ON sign_in_codes (expiresAt);

CREATE TABLE code_requests (
  id TEXT PRIMARY KEY,
  phone TEXT,
  address TEXT NOT NULL,
  requestedAt INTEGER NOT NULL
) STRICT;
CREATE INDEX code_requests_by_phone ON code_requests (phone, requestedAt);
CREATE INDEX code_requests_by_address ON code_requests (address, requestedAt);
CREATE INDEX code_requests_by_time ON code_requests (requestedAt);

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  practitionerId TEXT NOT NULL REFERENCES practitioners,
  refreshTokenHash BLOB NOT NULL UNIQUE,
  expiresAt INTEGER NOT NULL
) STRICT;
CREATE INDEX sessions_by_practitioner ON sessions (practitionerId);
CREATE INDEX sessions_by_expiry ON sessions (expiresAt);

CREATE TABLE access_tokens (
  tokenHash BLOB PRIMARY KEY,
  role TEXT NOT NULL CHECK (role IN ('practitioner', 'patient')),
  userId TEXT NOT NULL,
  sessionId TEXT REFERENCES sessions ON DELETE CASCADE,
  expiresAt INTEGER NOT NULL,
  CHECK ((sessionId IS NOT NULL) = (role = 'practitioner'))
) STRICT, WITHOUT ROWID;
CREATE INDEX access_tokens_by_session ON access_tokens (sessionId);
CREATE INDEX access_tokens_by_expiry ON access_tokens (expiresAt);

CREATE TABLE files (
  id TEXT PRIMARY KEY,
  ownerRole TEXT NOT NULL CHECK (ownerRole IN ('practitioner', 'patient')),
  ownerId TEXT NOT NULL,
  contentType TEXT NOT NULL,
  referenceCount INTEGER NOT NULL DEFAULT 0 CHECK (referenceCount >= 0),
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX files_unreferenced ON files (createdAt) WHERE referenceCount = 0;

-- Who may read a file besides its owner. A readerId of '*' is every caller with that role.
CREATE TABLE file_grants (
  fileId TEXT NOT NULL REFERENCES files ON DELETE CASCADE,
  readerRole TEXT NOT NULL CHECK (readerRole IN ('practitioner', 'patient', 'platform', 'office')),
  readerId TEXT NOT NULL,
  PRIMARY KEY (fileId, readerRole, readerId)
) STRICT, WITHOUT ROWID;

CREATE TABLE documents (
  id TEXT PRIMARY KEY,
  practitionerId TEXT NOT NULL REFERENCES practitioners,
  kind TEXT NOT NULL CHECK (kind IN ('license', 'degree', 'id')),
  fileId TEXT NOT NULL UNIQUE REFERENCES files,
  fileName TEXT NOT NULL,
  uploadedAt INTEGER NOT NULL
) STRICT;
CREATE INDEX documents_by_practitioner ON documents (practitionerId, uploadedAt);
`;
