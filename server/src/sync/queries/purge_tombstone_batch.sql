-- Deletes the tombstones stored before $1 for a batch of babies, and records the highest purged
-- revision of each. A baby that a push or another instance has locked is left for the next run.
WITH locked_babies AS (
    SELECT id FROM babies
    WHERE id IN (SELECT baby_id FROM records WHERE deleted_at < $1 ORDER BY deleted_at LIMIT 100)
    FOR NO KEY UPDATE SKIP LOCKED
),
purged AS (
    DELETE FROM records
    WHERE baby_id IN (SELECT id FROM locked_babies) AND deleted_at < $1
    RETURNING baby_id, revision
),
totals AS (
    SELECT baby_id, max(revision) AS max_revision, count(*) AS purged_count
    FROM purged
    GROUP BY baby_id
)
UPDATE babies SET
    purged_revision = greatest(purged_revision, max_revision),
    record_count = record_count - purged_count
FROM totals
WHERE id = totals.baby_id
