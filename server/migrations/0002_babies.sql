-- Part of every cursor. A restore changes it, which makes each client upload its records again.
CREATE TABLE database_epoch (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    epoch uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO database_epoch DEFAULT VALUES;

-- Every baby id ever used, so that a client which was offline cannot recreate an erased baby.
CREATE TABLE reserved_baby_ids (
    id uuid PRIMARY KEY
);

-- The row is locked by every write to the baby's records, members and reports.
CREATE TABLE babies (
    id uuid PRIMARY KEY REFERENCES reserved_baby_ids,
    -- The highest revision given to a record.
    revision bigint NOT NULL DEFAULT 0,
    -- The highest revision of a purged tombstone.
    purged_revision bigint NOT NULL DEFAULT 0,
    record_count bigint NOT NULL DEFAULT 0
) WITH (fillfactor = 80); -- Leaves room for heap-only updates of the counters.

CREATE TYPE member_role AS ENUM ('owner', 'partner');

CREATE TABLE members (
    baby_id uuid NOT NULL REFERENCES babies ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    role member_role NOT NULL,
    joined_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (baby_id, user_id)
);
CREATE INDEX ON members (user_id);
CREATE UNIQUE INDEX members_one_owner_idx ON members (baby_id) WHERE role = 'owner';

CREATE TABLE invites (
    baby_id uuid PRIMARY KEY,
    created_by uuid NOT NULL,
    code_hash bytea NOT NULL UNIQUE,
    -- A used invite stays until it expires, so that a join can be retried after a lost response.
    is_used boolean NOT NULL DEFAULT false,
    expires_at timestamptz NOT NULL,
    FOREIGN KEY (baby_id, created_by) REFERENCES members ON DELETE CASCADE
);

CREATE TYPE record_type AS ENUM ('baby', 'session', 'feed');

-- The three record types merge by the same rules and no query filters on their fields, so they
-- share one table. A document is validated before it is stored and is returned verbatim.
CREATE TABLE records (
    baby_id uuid NOT NULL REFERENCES babies ON DELETE CASCADE,
    id uuid NOT NULL,
    revision bigint NOT NULL,
    -- The client's updatedAt.
    updated_at timestamptz NOT NULL,
    -- When the server stored the tombstone; null for a live record.
    deleted_at timestamptz,
    record_type record_type NOT NULL,
    document json NOT NULL,
    PRIMARY KEY (baby_id, id, record_type)
);
CREATE UNIQUE INDEX ON records (baby_id, revision);
CREATE INDEX ON records (deleted_at) WHERE deleted_at IS NOT NULL;
