//! The check that guards every route of a baby.

use sqlx::{PgConnection, PgTransaction};

use super::Role;
use crate::auth::Claims;
use crate::babies;
use crate::error::{ApiError, ApiResult};
use crate::ids::{AuthSessionId, BabyId, UserId};
use crate::sync::RevisionState;

/// Proof that the caller is a member of a baby.
pub struct Access {
    pub role: Role,
    /// Read by the same query, which saves a sync one round trip.
    pub revision_state: RevisionState,
}

impl Access {
    pub fn ensure_owner(&self) -> ApiResult<()> {
        match self.role {
            Role::Owner => Ok(()),
            Role::Partner => Err(ApiError::OwnerRequired),
        }
    }
}

/// Fails with `Unauthorized` for a revoked token, and with `NotMember` for any other caller without
/// a share, whether or not `baby_id` exists.
pub async fn authorize(
    connection: &mut PgConnection,
    claims: &Claims,
    baby_id: BabyId,
) -> ApiResult<Access> {
    let row = sqlx::query!(
        r#"
        SELECT
            members.role AS "role?: Role",
            (SELECT epoch FROM database_epoch) AS "epoch!",
            coalesce(babies.revision, 0) AS "revision!",
            coalesce(babies.purged_revision, 0) AS "purged_revision!"
        FROM auth_sessions
        LEFT JOIN members ON members.baby_id = $3 AND members.user_id = $2
        LEFT JOIN babies ON babies.id = $3
        WHERE auth_sessions.id = $1 AND auth_sessions.user_id = $2 AND expires_at > now()
        "#,
        claims.session_id as AuthSessionId,
        claims.user_id as UserId,
        baby_id as BabyId,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::Unauthorized)?;

    Ok(Access {
        role: row.role.ok_or(ApiError::NotMember)?,
        revision_state: RevisionState {
            epoch: row.epoch,
            revision: row.revision,
            purged_revision: row.purged_revision,
        },
    })
}

/// Like `authorize`, under the baby's row lock, so the result holds until `transaction` ends.
pub async fn authorize_and_lock(
    transaction: &mut PgTransaction<'_>,
    claims: &Claims,
    baby_id: BabyId,
) -> ApiResult<Access> {
    babies::queries::lock_baby(transaction, baby_id).await?;
    authorize(transaction, claims, baby_id).await
}
