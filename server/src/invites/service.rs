use chrono::{TimeDelta, Utc};
use sqlx::PgTransaction;

use super::join_code::JoinCode;
use super::{Invite, queries};
use crate::auth::Claims;
use crate::error::{ApiError, ApiResult};
use crate::ids::{BabyId, UserId};
use crate::members::{Role, Share};
use crate::rate_limit::RateLimit;
use crate::state::AppState;
use crate::{accounts, babies, members};

const INVITE_LIFETIME: TimeDelta = TimeDelta::hours(48);
const MAX_MEMBERS: usize = 8;
const JOIN_FAILURE_LIMIT: RateLimit = RateLimit {
    name: "join_failures_per_user_per_hour",
    max_requests: 10,
    window: TimeDelta::hours(1),
};

pub async fn create_invite(
    state: &AppState,
    claims: &Claims,
    baby_id: BabyId,
) -> ApiResult<Invite> {
    let code = JoinCode::generate();
    let code_hash = code.hash(&state.hasher);
    let expires_at = Utc::now() + INVITE_LIFETIME;

    let mut transaction = state.pool.begin().await?;
    members::authorize_and_lock(&mut transaction, claims, baby_id).await?.ensure_owner()?;
    queries::store_invite(&mut transaction, baby_id, claims.user_id, &code_hash, expires_at)
        .await?;
    transaction.commit().await?;
    Ok(Invite { code, expires_at: expires_at.into() })
}

pub async fn join_baby(state: &AppState, user_id: UserId, code: &JoinCode) -> ApiResult<Share> {
    let code_hash = code.hash(&state.hasher);
    let failure_counter = JOIN_FAILURE_LIMIT.get_counter(&state.hasher, &user_id.to_string());

    let mut transaction = state.pool.begin().await?;
    accounts::lock_user(&mut transaction, user_id).await?;
    // Counted in advance, so that a user over the limit learns nothing about the code.
    failure_counter.increment(&mut transaction).await?;
    let share = redeem_invite(&mut transaction, user_id, &code_hash).await?;
    if share.is_some() {
        failure_counter.decrement(&mut transaction).await?;
    }
    transaction.commit().await?;
    share.ok_or(ApiError::InvalidJoinCode)
}

/// Returns `None` for an unknown, expired or used code. An existing member gets their share whether
/// or not the code is used, and leaves it as it is, so a join can be retried.
async fn redeem_invite(
    transaction: &mut PgTransaction<'_>,
    user_id: UserId,
    code_hash: &[u8],
) -> ApiResult<Option<Share>> {
    let Some(baby_id) = queries::find_baby_id(transaction, code_hash).await? else {
        return Ok(None);
    };
    babies::queries::lock_baby(transaction, baby_id).await?;
    let current_members = members::queries::list_members(transaction, baby_id).await?;
    if let Some(member) = current_members.iter().find(|member| member.user_id == user_id) {
        return Ok(Some(Share { baby_id, role: member.role, joined_at: member.joined_at }));
    }
    if !queries::mark_invite_used(transaction, code_hash).await? {
        return Ok(None);
    }
    if current_members.len() >= MAX_MEMBERS {
        return Err(ApiError::MemberLimitReached { limit: MAX_MEMBERS });
    }
    Ok(Some(members::queries::insert_member(transaction, baby_id, user_id, Role::Partner).await?))
}
