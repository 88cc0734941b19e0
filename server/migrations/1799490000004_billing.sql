-- Up Migration

CREATE TABLE plans (
  id text PRIMARY KEY,
  name text NOT NULL,
  description text NOT NULL,
  price_cents integer NOT NULL CHECK (price_cents >= 0),
  currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
  period_months integer NOT NULL CHECK (period_months > 0)
);

INSERT INTO plans (id, name, description, price_cents, currency, period_months) VALUES
  ('annual', 'Annual', 'Sign and send for 12 months, on one purchase order.', 9900, 'USD', 12),
  ('monthly', 'Monthly', 'Sign and send for one month.', 999, 'USD', 1);

-- An order copies its plan's terms, so that editing or deleting a plan does not change it.
CREATE TABLE orders (
  id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (START WITH 1001),
  reference text NOT NULL UNIQUE GENERATED ALWAYS AS ('CS-' || id::text) STORED,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  plan_id text NOT NULL,
  plan_name text NOT NULL,
  price_cents integer NOT NULL,
  currency text NOT NULL,
  period_months integer NOT NULL,
  state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'activated', 'cancelled')),
  created_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz,
  CHECK ((state = 'activated') = (expires_at IS NOT NULL))
);
CREATE INDEX ON orders (user_id, expires_at);
CREATE UNIQUE INDEX ON orders (user_id) WHERE state = 'pending';

-- Down Migration

DROP TABLE orders, plans;
