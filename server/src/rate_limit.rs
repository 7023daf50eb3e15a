//! Fixed-window rate limits. They live in PostgreSQL, so all instances share them.

use chrono::{TimeDelta, Utc};
use sqlx::PgConnection;

use crate::error::{ApiError, ApiResult};
use crate::keyed_hash::KeyedHasher;

#[derive(Clone, Copy)]
pub struct RateLimit {
    pub name: &'static str,
    pub max_requests: u16,
    /// Starts at the subject's first request.
    pub window: TimeDelta,
}

impl RateLimit {
    /// `subject` is an email address, an IP address or a user id. Only its keyed hash is stored.
    pub fn get_counter(self, hasher: &KeyedHasher, subject: &str) -> Counter {
        Counter { limit: self, key_hash: hasher.hash(&[self.name, subject]) }
    }
}

/// One subject's usage of one limit.
pub struct Counter {
    limit: RateLimit,
    key_hash: [u8; 32],
}

impl Counter {
    /// Counts a request, or fails with `RateLimited`. The counter's row stays locked until the
    /// enclosing transaction ends, which serializes a subject's concurrent requests.
    pub async fn increment(&self, connection: &mut PgConnection) -> ApiResult<()> {
        let usage = sqlx::query!(
            r#"
            INSERT INTO rate_limits AS stored (key_hash, request_count, expires_at)
            VALUES ($1, 1, $2)
            ON CONFLICT (key_hash) DO UPDATE SET
                request_count = CASE
                    WHEN stored.expires_at > now() THEN stored.request_count + 1 ELSE 1
                END,
                expires_at = CASE WHEN stored.expires_at > now() THEN stored.expires_at ELSE $2 END
            RETURNING
                request_count,
                ceil(extract(epoch FROM expires_at - now()))::bigint AS "remaining_seconds!"
            "#,
            &self.key_hash,
            Utc::now() + self.limit.window,
        )
        .fetch_one(connection)
        .await?;

        if usage.request_count > self.limit.max_requests.into() {
            return Err(ApiError::RateLimited { retry_after_seconds: usage.remaining_seconds });
        }
        Ok(())
    }

    /// Reverts an `increment` for a request that turned out not to count.
    pub async fn decrement(&self, connection: &mut PgConnection) -> sqlx::Result<()> {
        sqlx::query!(
            "
            UPDATE rate_limits SET request_count = greatest(request_count - 1, 0)
            WHERE key_hash = $1
            ",
            &self.key_hash,
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}
