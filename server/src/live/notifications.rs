//! The messages that instances exchange through PostgreSQL.

use serde::Deserialize;
use sqlx::{PgConnection, PgPool};

use crate::ids::{BabyId, UserId};

pub const CHANNEL: &str = "napling_live";

/// The payloads that the queries below build.
#[derive(Deserialize)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum Notification {
    BabyChanged { baby_id: BabyId, user_ids: Vec<UserId> },
    SessionRevoked { user_id: UserId },
}

/// Sends one notification per distinct baby, addressed to its current members.
pub async fn notify_babies_changed(pool: &PgPool, baby_ids: &[BabyId]) -> sqlx::Result<()> {
    sqlx::query!(
        "
        SELECT pg_notify($1, json_build_object(
            'type', 'baby_changed', 'baby_id', baby_id, 'user_ids', array_agg(user_id)
        )::text)
        FROM members WHERE baby_id = ANY($2) GROUP BY baby_id
        ",
        CHANNEL,
        baby_ids as &[BabyId],
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Runs inside the revoking transaction, so that a crash cannot leave a revoked socket open.
pub async fn notify_session_revoked(
    connection: &mut PgConnection,
    user_id: UserId,
) -> sqlx::Result<()> {
    sqlx::query!(
        "
        SELECT pg_notify($1, json_build_object(
            'type', 'session_revoked', 'user_id', $2::uuid
        )::text)
        ",
        CHANNEL,
        user_id as UserId,
    )
    .execute(connection)
    .await?;
    Ok(())
}
