use chrono::{TimeDelta, Utc};
use sqlx::PgPool;

use super::queries;
use crate::error::ApiResult;

const TOMBSTONE_RETENTION: TimeDelta = TimeDelta::days(180);

/// Deletes old tombstones in batches, so that no baby stays locked for long.
pub async fn purge_tombstones(pool: &PgPool) -> ApiResult<()> {
    let cutoff = Utc::now() - TOMBSTONE_RETENTION;
    while queries::purge_tombstone_batch(pool, cutoff).await? > 0 {}
    Ok(())
}
