use sqlx::PgConnection;

use crate::error::{ApiError, ApiResult};
use crate::ids::UserId;

/// Serializes the transactions that add a membership of `user_id` or delete the account.
/// To avoid deadlocks, a transaction locks the user before any baby.
pub async fn lock_user(connection: &mut PgConnection, user_id: UserId) -> ApiResult<()> {
    sqlx::query!("SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE", user_id as UserId)
        .fetch_optional(connection)
        .await?
        .ok_or(ApiError::Unauthorized)?;
    Ok(())
}

/// Cascades to the user's sessions, memberships and invites, and revokes their reports.
pub async fn delete_user(connection: &mut PgConnection, user_id: UserId) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM users WHERE id = $1", user_id as UserId).execute(connection).await?;
    Ok(())
}
