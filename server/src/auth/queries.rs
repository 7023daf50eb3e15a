use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};

use super::Claims;
use super::email_address::EmailAddress;
use super::sign_in_code::SignInCode;
use crate::ids::{AuthSessionId, UserId};

/// Replaces the address's previous code, if any.
pub async fn store_code(pool: &PgPool, email_hash: &[u8], code_hash: &[u8]) -> sqlx::Result<()> {
    sqlx::query!(
        "
        INSERT INTO sign_in_codes (email_hash, code_hash, expires_at) VALUES ($1, $2, $3)
        ON CONFLICT (email_hash) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0
        ",
        email_hash,
        code_hash,
        Utc::now() + SignInCode::LIFETIME,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Counts an attempt and returns whether `code_hash` matches a usable code. The row lock makes
/// concurrent attempts count one by one.
pub async fn attempt_code(
    connection: &mut PgConnection,
    email_hash: &[u8],
    code_hash: &[u8],
) -> sqlx::Result<bool> {
    let is_match = sqlx::query_scalar!(
        r#"
        UPDATE sign_in_codes SET attempt_count = attempt_count + 1
        WHERE email_hash = $1 AND expires_at > now() AND attempt_count < $3
        RETURNING code_hash = $2 AS "is_match!"
        "#,
        email_hash,
        code_hash,
        SignInCode::MAX_ATTEMPTS,
    )
    .fetch_optional(connection)
    .await?;
    Ok(is_match == Some(true))
}

pub async fn delete_code(connection: &mut PgConnection, email_hash: &[u8]) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sign_in_codes WHERE email_hash = $1", email_hash)
        .execute(connection)
        .await?;
    Ok(())
}

/// Creates a session for the user with `email`, and on the first sign-in the user as well.
pub async fn create_session(
    connection: &mut PgConnection,
    email: &EmailAddress,
    expires_at: DateTime<Utc>,
) -> sqlx::Result<Claims> {
    sqlx::query_as!(
        Claims,
        "
        WITH account AS (
            INSERT INTO users (email) VALUES ($1)
            -- Unlike DO NOTHING, this returns the existing row.
            ON CONFLICT (email) DO UPDATE SET email = $1
            RETURNING id
        )
        INSERT INTO auth_sessions (user_id, expires_at) SELECT id, $2 FROM account
        RETURNING user_id, id AS session_id, expires_at
        ",
        email.as_str(),
        expires_at,
    )
    .fetch_one(connection)
    .await
}

pub async fn is_session_active(pool: &PgPool, claims: &Claims) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"
        SELECT EXISTS (
            SELECT FROM auth_sessions WHERE id = $1 AND user_id = $2 AND expires_at > now()
        ) AS "is_active!"
        "#,
        claims.session_id as AuthSessionId,
        claims.user_id as UserId,
    )
    .fetch_one(pool)
    .await
}

pub async fn delete_session(
    connection: &mut PgConnection,
    session_id: AuthSessionId,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM auth_sessions WHERE id = $1", session_id as AuthSessionId)
        .execute(connection)
        .await?;
    Ok(())
}
