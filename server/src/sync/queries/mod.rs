use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};

use super::records::{Document, RecordType, ValidRecord};
use crate::ids::{BabyId, RecordId};
use crate::time::Timestamp;

/// Counts the baby's profile and its tombstones too.
const MAX_RECORDS_PER_BABY: i64 = 200_000;

pub struct StoredRecord {
    pub id: RecordId,
    pub record_type: RecordType,
    pub revision: i64,
    pub document: Document,
}

impl StoredRecord {
    pub fn key(&self) -> (RecordType, RecordId) {
        (self.record_type, self.id)
    }
}

pub struct PushResult {
    pub has_changes: bool,
    /// Records whose stored version is at least as new as the pushed one.
    pub lost_ids: Vec<RecordId>,
    pub over_limit_ids: Vec<RecordId>,
}

/// Returns `None` if the baby has been erased. `records` must not repeat a record.
pub async fn push_records(
    connection: &mut PgConnection,
    baby_id: BabyId,
    records: &[ValidRecord],
) -> sqlx::Result<Option<PushResult>> {
    let headers = records.iter().map(|record| &record.header);
    let ids: Vec<_> = headers.clone().map(|header| header.id).collect();
    let update_times: Vec<_> = headers.clone().map(|header| header.updated_at).collect();
    let deleted_flags: Vec<_> = headers.map(|header| header.deleted).collect();
    let record_types: Vec<_> = records.iter().map(|record| record.record_type).collect();
    let documents: Vec<_> = records.iter().map(|record| &*record.document).collect();
    sqlx::query_file_as!(
        PushResult,
        "src/sync/queries/push_records.sql",
        baby_id as BabyId,
        ids as Vec<RecordId>,
        record_types as Vec<RecordType>,
        update_times as Vec<Timestamp>,
        &deleted_flags,
        documents as Vec<&str>,
        MAX_RECORDS_PER_BABY,
    )
    .fetch_optional(connection)
    .await
}

pub async fn find_records(
    connection: &mut PgConnection,
    baby_id: BabyId,
    ids: &[RecordId],
) -> sqlx::Result<Vec<StoredRecord>> {
    sqlx::query_as!(
        StoredRecord,
        r#"
        SELECT id, record_type AS "record_type: _", revision, document AS "document: _"
        FROM records
        WHERE baby_id = $1 AND id = ANY($2)
        "#,
        baby_id as BabyId,
        ids as &[RecordId],
    )
    .fetch_all(connection)
    .await
}

pub struct Changes {
    pub records: Vec<StoredRecord>,
    /// The baby's `purged_revision` in the snapshot of `records`, or 0 if there are none.
    pub purged_revision: i64,
}

/// Reads up to `limit` records in revision order, from one snapshot and without a lock.
pub async fn pull_changes(
    connection: &mut PgConnection,
    baby_id: BabyId,
    after_revision: i64,
    limit: usize,
) -> sqlx::Result<Changes> {
    let mut purged_revision = 0;
    let records = sqlx::query!(
        r#"
        SELECT
            id AS "id: RecordId",
            record_type AS "record_type: RecordType",
            revision,
            document AS "document: Document",
            (SELECT purged_revision FROM babies WHERE id = $1) AS "purged_revision!"
        FROM records
        WHERE baby_id = $1 AND revision > $2
        ORDER BY revision
        LIMIT $3
        "#,
        baby_id as BabyId,
        after_revision,
        limit as i64,
    )
    .map(|row| {
        purged_revision = row.purged_revision;
        StoredRecord {
            id: row.id,
            record_type: row.record_type,
            revision: row.revision,
            document: row.document,
        }
    })
    .fetch_all(connection)
    .await?;
    Ok(Changes { records, purged_revision })
}

/// Returns the number of babies in the batch.
pub async fn purge_tombstone_batch(pool: &PgPool, cutoff: DateTime<Utc>) -> sqlx::Result<u64> {
    let result = sqlx::query_file!("src/sync/queries/purge_tombstone_batch.sql", cutoff)
        .execute(pool)
        .await?;
    Ok(result.rows_affected())
}
