/** Migration N takes the database from `user_version` N to N + 1. A released migration is never edited. */
export const MIGRATIONS = [
  `
  CREATE TABLE messages (
    conversation_id TEXT NOT NULL,
    seq INTEGER NOT NULL,
    change_version INTEGER NOT NULL,
    search_text TEXT NOT NULL,
    search_file_name TEXT NOT NULL,
    data TEXT NOT NULL,
    attachment_id TEXT AS (data ->> '$.details.attachment.id'),
    PRIMARY KEY (conversation_id, seq)
  );
  CREATE INDEX messages_attachment_id ON messages (attachment_id) WHERE attachment_id IS NOT NULL;

  -- Records, in the same transaction, each attachment that a recalled or deleted message stops referring to.
  CREATE TABLE released_attachments (id TEXT NOT NULL);
  CREATE TRIGGER release_attachment_on_update AFTER UPDATE ON messages
  WHEN old.attachment_id IS NOT NULL AND new.attachment_id IS NULL
  BEGIN INSERT INTO released_attachments VALUES (old.attachment_id); END;
  CREATE TRIGGER release_attachment_on_delete AFTER DELETE ON messages WHEN old.attachment_id IS NOT NULL
  BEGIN INSERT INTO released_attachments VALUES (old.attachment_id); END;

  CREATE TABLE outbox (
    id TEXT PRIMARY KEY,
    data TEXT NOT NULL,
    attachment_id TEXT AS (data ->> '$.message.details.attachment.id')
  );
  CREATE TRIGGER release_attachment_on_outbox_delete AFTER DELETE ON outbox WHEN old.attachment_id IS NOT NULL
  BEGIN INSERT INTO released_attachments VALUES (old.attachment_id); END;

  CREATE TABLE stored_files (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE voice_drafts (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE played_voice_messages (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE translations (
    conversation_id TEXT NOT NULL,
    seq INTEGER NOT NULL,
    target_language TEXT NOT NULL,
    search_text TEXT NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (conversation_id, seq, target_language)
  );
  CREATE TRIGGER delete_translations_on_delete AFTER DELETE ON messages BEGIN
    DELETE FROM translations WHERE conversation_id = old.conversation_id AND seq = old.seq;
  END;
  CREATE TRIGGER delete_translations_on_update AFTER UPDATE ON messages
  WHEN old.data ->> 'body' IS NOT new.data ->> 'body' BEGIN
    DELETE FROM translations WHERE conversation_id = old.conversation_id AND seq = old.seq;
  END;
  CREATE TABLE conversations (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE list_entries (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE drafts (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE pending_reads (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE profiles (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE queries (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE settings (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  `,
];
