-- Merges a batch of records into baby $1. One statement, so it commits in one round trip.
-- $2 to $6 are parallel arrays of the records' columns; $7 is the record limit of a baby.
-- Returns no row if the baby has been erased.
WITH baby AS (
    -- The lock is held until the commit, so revisions become visible in ascending order.
    SELECT revision, record_count FROM babies WHERE id = $1 FOR NO KEY UPDATE
),
pushed AS (
    SELECT input.*, stored.revision IS NULL AS is_new
    FROM unnest($2::uuid[], $3::record_type[], $4::timestamptz[], $5::boolean[], $6::text[])
        WITH ORDINALITY AS input (id, record_type, updated_at, deleted, document, position)
    -- LIMIT keeps this one index lookup per record, instead of a scan of the baby's history.
    LEFT JOIN LATERAL (
        SELECT revision FROM records
        WHERE baby_id = $1 AND id = input.id AND record_type = input.record_type
        LIMIT 1
    ) AS stored ON true
),
candidates AS (
    SELECT
        pushed.*,
        baby.revision + position AS revision,
        is_new AND baby.record_count + count(*) FILTER (WHERE is_new) OVER (ORDER BY position) > $7
            AS is_over_limit
    FROM pushed, baby
),
written AS (
    INSERT INTO records AS stored
        (baby_id, id, record_type, revision, updated_at, deleted_at, document)
    SELECT
        $1, id, record_type, revision, updated_at, CASE WHEN deleted THEN now() END, document::json
    FROM candidates
    WHERE NOT is_over_limit
    -- ON CONFLICT sees the latest committed row, even one committed while waiting for the lock.
    ON CONFLICT (baby_id, id, record_type) DO UPDATE SET
        revision = excluded.revision,
        updated_at = excluded.updated_at,
        deleted_at = excluded.deleted_at,
        document = excluded.document
    WHERE excluded.updated_at > stored.updated_at
    -- The system column xmax is zero for an inserted row and non-zero for an updated one.
    RETURNING revision, xmax = 0 AS is_inserted
),
updated_baby AS (
    UPDATE babies SET
        revision = (SELECT max(revision) FROM written),
        record_count = record_count + (SELECT count(*) FROM written WHERE is_inserted)
    WHERE id = $1 AND EXISTS (SELECT FROM written)
)
SELECT
    EXISTS (SELECT FROM written) AS "has_changes!",
    ARRAY(
        SELECT id FROM candidates
        WHERE NOT is_over_limit AND revision NOT IN (SELECT revision FROM written)
    ) AS "lost_ids!: Vec<RecordId>",
    ARRAY(SELECT id FROM candidates WHERE is_over_limit) AS "over_limit_ids!: Vec<RecordId>"
FROM baby
