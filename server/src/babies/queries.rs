use sqlx::{PgConnection, PgPool};

use super::SharedBaby;
use crate::ids::{BabyId, UserId};

/// Returns `false` if `baby_id` is reserved.
pub async fn insert_baby(connection: &mut PgConnection, baby_id: BabyId) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "
        WITH reserved AS (
            INSERT INTO reserved_baby_ids (id) VALUES ($1) ON CONFLICT DO NOTHING RETURNING id
        )
        INSERT INTO babies (id) SELECT id FROM reserved
        ",
        baby_id as BabyId,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn count_owned_babies(
    connection: &mut PgConnection,
    user_id: UserId,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM members WHERE user_id = $1 AND role = 'owner'"#,
        user_id as UserId,
    )
    .fetch_one(connection)
    .await
}

pub async fn list_shared_babies(pool: &PgPool, user_id: UserId) -> sqlx::Result<Vec<SharedBaby>> {
    sqlx::query_as!(
        SharedBaby,
        r#"
        SELECT baby_id, role AS "role: _", joined_at, document AS "baby: _"
        FROM members JOIN records USING (baby_id)
        WHERE user_id = $1 AND records.id = members.baby_id AND record_type = 'baby'
        ORDER BY joined_at
        "#,
        user_id as UserId,
    )
    .fetch_all(pool)
    .await
}

/// Holds the baby's row lock, if it exists, until the transaction ends.
pub async fn lock_baby(connection: &mut PgConnection, baby_id: BabyId) -> sqlx::Result<()> {
    sqlx::query!("SELECT FROM babies WHERE id = $1 FOR NO KEY UPDATE", baby_id as BabyId)
        .execute(connection)
        .await?;
    Ok(())
}

/// Cascades to the baby's records, members and invite, and revokes its reports.
pub async fn delete_baby(connection: &mut PgConnection, baby_id: BabyId) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM babies WHERE id = $1", baby_id as BabyId).execute(connection).await?;
    Ok(())
}
