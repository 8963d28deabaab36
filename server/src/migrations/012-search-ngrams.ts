export const searchNgramsMigration = `
-- An index of booking_search. It starts empty, because a search scans whatever it does not cover.
CREATE VIRTUAL TABLE booking_ngrams USING fts5 (
  tokens, content = '', contentless_delete = 1, detail = none, tokenize = "ascii tokenchars '_'"
);
-- FTS5 merges a fixed number of pages in one commit, so small pages keep that stall short.
INSERT INTO booking_ngrams (booking_ngrams, rank) VALUES ('pgsz', 500);

-- A practitioner's part of booking_ngrams. It covers the bookings that start up to lastStartAt.
CREATE TABLE ngram_partitions (
  number INTEGER PRIMARY KEY,
  practitionerId TEXT NOT NULL UNIQUE REFERENCES practitioners,
  lastStartAt INTEGER NOT NULL
) STRICT;
`;
