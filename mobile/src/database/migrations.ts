/** Migration N takes the database from `user_version` N to N + 1. A released migration is never edited. */
export const MIGRATIONS = [
  `
  CREATE TABLE messages (
    conversation_id TEXT NOT NULL,
    seq INTEGER NOT NULL,
    change_version INTEGER NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (conversation_id, seq)
  );
  CREATE TABLE conversations (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE list_entries (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE outbox (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE drafts (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE pending_reads (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE queries (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE settings (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  `,
];
