use super::{Role, authorize_and_lock, queries};
use crate::auth::Claims;
use crate::error::{ApiError, ApiResult};
use crate::ids::{BabyId, UserId};
use crate::reports;
use crate::state::AppState;

pub async fn remove_member(
    state: &AppState,
    claims: &Claims,
    baby_id: BabyId,
    user_id: UserId,
) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    let access = authorize_and_lock(&mut transaction, claims, baby_id).await?;
    if user_id != claims.user_id {
        access.ensure_owner()?;
    } else if access.role == Role::Owner {
        return Err(ApiError::OwnerCannotLeave);
    }
    if !queries::delete_member(&mut transaction, baby_id, user_id).await? {
        return Err(ApiError::NotFound);
    }
    transaction.commit().await?;

    reports::purge_reports(state).await
}
