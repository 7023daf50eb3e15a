use chrono::{TimeDelta, Utc};
use ipnet::IpNet;
use sqlx::PgPool;

use super::email_address::EmailAddress;
use super::sign_in_code::SignInCode;
use super::{AuthenticatedUser, Claims, queries};
use crate::error::{ApiError, ApiResult};
use crate::live;
use crate::rate_limit::RateLimit;
use crate::state::AppState;

const SESSION_LIFETIME: TimeDelta = TimeDelta::days(180);
/// Longest window first, so that `Retry-After` reports the longer wait when both are exceeded.
const ADDRESS_LIMITS: [RateLimit; 2] = [
    RateLimit { name: "codes_per_address_per_day", max_requests: 10, window: TimeDelta::days(1) },
    RateLimit { name: "codes_per_address_per_hour", max_requests: 5, window: TimeDelta::hours(1) },
];

pub async fn send_code(
    state: &AppState,
    email: &EmailAddress,
    client_network: IpNet,
) -> ApiResult<()> {
    let ip_limit = RateLimit {
        name: "codes_per_ip_per_hour",
        max_requests: state.config.code_requests_per_ip_per_hour.get(),
        window: TimeDelta::hours(1),
    };
    let ip_counter = ip_limit.get_counter(&state.hasher, &client_network.to_string());
    let address_counters =
        ADDRESS_LIMITS.map(|limit| limit.get_counter(&state.hasher, email.as_str()));

    // A request that exceeds one limit rolls back, so it counts against none.
    let mut transaction = state.pool.begin().await?;
    for counter in address_counters.iter().chain([&ip_counter]) {
        counter.increment(&mut transaction).await?;
    }
    transaction.commit().await?;

    let code = SignInCode::generate();
    if let Err(error) = state.mailer.send_code(email, &code).await {
        // Retries during an SMTP outage must not lock the address out afterwards.
        let mut connection = state.pool.acquire().await?;
        for counter in &address_counters {
            counter.decrement(&mut connection).await?;
        }
        return Err(error);
    }
    // Stored only once sent, so an uncounted request never grants new attempts.
    let (email_hash, code_hash) = (email.hash(&state.hasher), code.hash(&state.hasher, email));
    Ok(queries::store_code(&state.pool, &email_hash, &code_hash).await?)
}

pub async fn redeem_code(
    state: &AppState,
    email: &EmailAddress,
    code: &SignInCode,
) -> ApiResult<Claims> {
    let (email_hash, code_hash) = (email.hash(&state.hasher), code.hash(&state.hasher, email));
    let mut transaction = state.pool.begin().await?;
    if !queries::attempt_code(&mut transaction, &email_hash, &code_hash).await? {
        // Commits the attempt count.
        transaction.commit().await?;
        return Err(ApiError::InvalidSignInCode);
    }
    queries::delete_code(&mut transaction, &email_hash).await?;
    let expires_at = Utc::now() + SESSION_LIFETIME;
    let claims = queries::create_session(&mut transaction, email, expires_at).await?;
    transaction.commit().await?;
    Ok(claims)
}

pub async fn ensure_session_active(pool: &PgPool, claims: &Claims) -> ApiResult<()> {
    if !queries::is_session_active(pool, claims).await? {
        return Err(ApiError::Unauthorized);
    }
    Ok(())
}

pub async fn revoke_session(pool: &PgPool, user: &AuthenticatedUser) -> ApiResult<()> {
    let mut transaction = pool.begin().await?;
    queries::delete_session(&mut transaction, user.session_id).await?;
    live::notify_session_revoked(&mut transaction, user.id).await?;
    Ok(transaction.commit().await?)
}
