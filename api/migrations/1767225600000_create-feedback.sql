-- Up Migration
CREATE TABLE feedback (
  id uuid PRIMARY KEY,
  message text NOT NULL,
  point_code text,
  app_version text,
  created_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now()
);

-- Down Migration
DROP TABLE feedback;
