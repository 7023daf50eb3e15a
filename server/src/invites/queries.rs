use chrono::{DateTime, Utc};
use sqlx::PgConnection;

use crate::ids::{BabyId, UserId};

/// Replaces the previous invite of `baby_id`, if any.
pub async fn store_invite(
    connection: &mut PgConnection,
    baby_id: BabyId,
    created_by: UserId,
    code_hash: &[u8],
    expires_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "
        INSERT INTO invites (baby_id, created_by, code_hash, expires_at) VALUES ($1, $2, $3, $4)
        ON CONFLICT (baby_id) DO UPDATE
        SET created_by = $2, code_hash = $3, expires_at = $4, is_used = false
        ",
        baby_id as BabyId,
        created_by as UserId,
        code_hash,
        expires_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn find_baby_id(
    connection: &mut PgConnection,
    code_hash: &[u8],
) -> sqlx::Result<Option<BabyId>> {
    sqlx::query_scalar!(
        r#"
        SELECT baby_id AS "baby_id: BabyId" FROM invites
        WHERE code_hash = $1 AND expires_at > now()
        "#,
        code_hash,
    )
    .fetch_optional(connection)
    .await
}

/// Returns `false` if the invite is already used, or has been replaced in the meantime.
pub async fn mark_invite_used(
    connection: &mut PgConnection,
    code_hash: &[u8],
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE invites SET is_used = true WHERE code_hash = $1 AND NOT is_used",
        code_hash
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}
