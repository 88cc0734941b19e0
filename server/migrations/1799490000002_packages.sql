-- Up Migration

-- While an upload is in progress, sha256 is null and size_bytes is the quota reserved for it.
CREATE TABLE files (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  package_id uuid NOT NULL,
  uploader_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  sha256 text,
  size_bytes integer NOT NULL,
  uploaded_at timestamptz NOT NULL DEFAULT now(),
  retention_started_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (package_id, uploader_id, sha256)
);
CREATE INDEX ON files (uploader_id);

CREATE TABLE file_chunks (
  file_id uuid NOT NULL REFERENCES files ON DELETE CASCADE,
  byte_offset integer NOT NULL,
  content bytea NOT NULL,
  PRIMARY KEY (file_id, byte_offset)
);
-- PDF streams are already compressed, so TOAST compression would only cost time.
ALTER TABLE file_chunks ALTER COLUMN content SET STORAGE EXTERNAL;

-- A row outlives its file, so that an idempotency key never mails twice.
CREATE TABLE sends (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  idempotency_key text NOT NULL,
  package_id uuid NOT NULL,
  file_id uuid REFERENCES files ON DELETE SET NULL,
  sha256 text NOT NULL,
  recipients text[] NOT NULL,
  delivery text NOT NULL CHECK (delivery IN ('attachment', 'link')),
  queued_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (sender_id, idempotency_key)
);
CREATE INDEX ON sends (file_id);

-- Down Migration

DROP TABLE sends, file_chunks, files;
