-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  display_name text NOT NULL DEFAULT '',
  trial_started_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- Prevents a second trial for an address whose account was deleted.
CREATE TABLE used_trials (
  email_hash bytea PRIMARY KEY,
  trial_started_at timestamptz NOT NULL
);

CREATE TABLE sign_in_tokens (
  token_hash bytea PRIMARY KEY,
  email text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sign_in_tokens (email);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- rate-limiter-flexible dictates these columns and their order. expire is in milliseconds since the epoch.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Down Migration

DROP TABLE rate_limits, sessions, sign_in_tokens, used_trials, users;
