use sqlx::PgTransaction;

use super::queries;
use crate::auth::Claims;
use crate::error::{ApiError, ApiResult};
use crate::ids::{BabyId, UserId};
use crate::members::Role;
use crate::state::AppState;
use crate::{accounts, members, reports};

const MAX_OWNED_BABIES: i64 = 10;

/// Creates a baby without records. Returns `false` and changes nothing if `baby_id` was ever used.
pub async fn create_baby(
    transaction: &mut PgTransaction<'_>,
    baby_id: BabyId,
    owner_id: UserId,
) -> ApiResult<bool> {
    accounts::lock_user(transaction, owner_id).await?;
    if !queries::insert_baby(transaction, baby_id).await? {
        return Ok(false);
    }
    if queries::count_owned_babies(transaction, owner_id).await? >= MAX_OWNED_BABIES {
        return Err(ApiError::BabyLimitReached { limit: MAX_OWNED_BABIES });
    }
    members::queries::insert_member(transaction, baby_id, owner_id, Role::Owner).await?;
    Ok(true)
}

pub async fn erase_baby(state: &AppState, claims: &Claims, baby_id: BabyId) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    members::authorize_and_lock(&mut transaction, claims, baby_id).await?.ensure_owner()?;
    queries::delete_baby(&mut transaction, baby_id).await?;
    transaction.commit().await?;

    reports::purge_reports(state).await
}
