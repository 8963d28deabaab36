export const fileSizesMigration = `
-- The stored size with the thumbnail. It is 0 for a file that was stored before this column.
ALTER TABLE files ADD COLUMN byteCount INTEGER NOT NULL DEFAULT 0;
`;
