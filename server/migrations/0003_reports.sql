CREATE TYPE report_format AS ENUM ('pdf', 'csv');

-- A null baby_id marks a revoked report whose file is still to be deleted. The foreign key sets
-- it, so every way in which a membership ends also revokes that member's links.
CREATE TABLE reports (
    id uuid PRIMARY KEY,
    baby_id uuid,
    uploaded_by uuid,
    link_token bytea NOT NULL UNIQUE,
    format report_format NOT NULL,
    size_bytes bigint NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL,
    FOREIGN KEY (baby_id, uploaded_by) REFERENCES members ON DELETE SET NULL
);
CREATE INDEX ON reports (baby_id);
CREATE INDEX ON reports (expires_at);
