use sqlx::PgConnection;

use super::{Member, Role, Share};
use crate::ids::{BabyId, UserId};

/// Returns the longest-standing member first.
pub async fn list_members(
    connection: &mut PgConnection,
    baby_id: BabyId,
) -> sqlx::Result<Vec<Member>> {
    sqlx::query_as!(
        Member,
        r#"
        SELECT user_id, email, role AS "role: _", joined_at
        FROM members JOIN users ON users.id = members.user_id
        WHERE baby_id = $1
        ORDER BY joined_at, user_id
        "#,
        baby_id as BabyId,
    )
    .fetch_all(connection)
    .await
}

/// Returns the ids in ascending order, which is the order for locking several babies.
pub async fn list_baby_ids(
    connection: &mut PgConnection,
    user_id: UserId,
) -> sqlx::Result<Vec<BabyId>> {
    sqlx::query_scalar!(
        r#"SELECT baby_id AS "baby_id: BabyId" FROM members WHERE user_id = $1 ORDER BY baby_id"#,
        user_id as UserId,
    )
    .fetch_all(connection)
    .await
}

pub async fn insert_member(
    connection: &mut PgConnection,
    baby_id: BabyId,
    user_id: UserId,
    role: Role,
) -> sqlx::Result<Share> {
    sqlx::query_as!(
        Share,
        r#"
        INSERT INTO members (baby_id, user_id, role) VALUES ($1, $2, $3)
        RETURNING baby_id, role AS "role: _", joined_at
        "#,
        baby_id as BabyId,
        user_id as UserId,
        role as Role,
    )
    .fetch_one(connection)
    .await
}

pub async fn set_owner(
    connection: &mut PgConnection,
    baby_id: BabyId,
    user_id: UserId,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE members SET role = 'owner' WHERE baby_id = $1 AND user_id = $2",
        baby_id as BabyId,
        user_id as UserId,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Also revokes the member's reports. Returns `false` if `user_id` is not a member.
pub async fn delete_member(
    connection: &mut PgConnection,
    baby_id: BabyId,
    user_id: UserId,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "DELETE FROM members WHERE baby_id = $1 AND user_id = $2",
        baby_id as BabyId,
        user_id as UserId,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}
