-- Up Migration

-- A row is deleted once the SMTP server accepts it or its delivery fails permanently.
CREATE TABLE mail_queue (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  recipient text NOT NULL,
  sender jsonb,
  subject text NOT NULL,
  text_body text NOT NULL,
  html_body text NOT NULL,
  file_id uuid REFERENCES files ON DELETE CASCADE,
  attachment_name text,
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON mail_queue (next_attempt_at);
CREATE INDEX ON mail_queue (file_id);

-- Down Migration

DROP TABLE mail_queue;
