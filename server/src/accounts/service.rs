use super::queries;
use crate::error::ApiResult;
use crate::ids::UserId;
use crate::members::Role;
use crate::state::AppState;
use crate::{babies, live, members, reports};

pub async fn delete_account(state: &AppState, user_id: UserId) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    queries::lock_user(&mut transaction, user_id).await?;
    // The locks stop a partner from leaving between being chosen as the owner and the commit.
    let baby_ids = members::queries::list_baby_ids(&mut transaction, user_id).await?;
    for &baby_id in &baby_ids {
        babies::queries::lock_baby(&mut transaction, baby_id).await?;
    }

    queries::delete_user(&mut transaction, user_id).await?;
    for baby_id in baby_ids {
        let remaining_members = members::queries::list_members(&mut transaction, baby_id).await?;
        if remaining_members.iter().any(|member| member.role == Role::Owner) {
            continue;
        }
        match remaining_members.first() {
            Some(partner) => {
                members::queries::set_owner(&mut transaction, baby_id, partner.user_id).await?
            }
            None => babies::queries::delete_baby(&mut transaction, baby_id).await?,
        }
    }
    live::notify_session_revoked(&mut transaction, user_id).await?;
    transaction.commit().await?;

    reports::purge_reports(state).await
}
