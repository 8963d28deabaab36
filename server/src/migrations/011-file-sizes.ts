export const fileSizesMigration = `
-- The stored size with the thumbnail. It is 0 for a file that was stored before this column.
ALTER TABLE files ADD COLUMN byteCount INTEGER NOT NULL DEFAULT 0;

-- The upload quotas sum one owner's recent files and unused files.
DROP INDEX files_by_owner;
CREATE INDEX files_by_owner ON files (ownerRole, ownerId, createdAt);
CREATE INDEX unreferenced_files_by_owner ON files (ownerRole, ownerId, referenceCount)
  WHERE referenceCount = 0;
`;
