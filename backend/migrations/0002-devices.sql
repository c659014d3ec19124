-- Holds the registration and nothing else: no address and no timestamp.
CREATE TABLE devices (
  install_id uuid PRIMARY KEY,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  push_token text NOT NULL,
  topics text[] NOT NULL,
  language text NOT NULL
);

CREATE INDEX devices_by_push_token ON devices USING hash (push_token);
