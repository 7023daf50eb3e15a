use actix_web::{HttpRequest, HttpResponse, post, web};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::email_address::EmailAddress;
use super::sign_in_code::SignInCode;
use super::{AuthenticatedUser, service};
use crate::error::{ApiResult, ErrorBody};
use crate::http::get_client_network;
use crate::ids::UserId;
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
struct CodeRequest {
    email: String,
}

#[derive(Deserialize, ToSchema)]
struct VerifyRequest {
    email: String,
    /// The six digits from the email.
    code: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct VerifyResponse {
    /// The bearer token, valid for 180 days.
    token: String,
    user_id: UserId,
}

/// Email a sign-in code, which replaces the previous one.
#[utoipa::path(tag = "auth", security(()), responses(
    (status = NO_CONTENT, description = "Sent. The same for known and unknown addresses."),
    (status = BAD_REQUEST, description = "`invalidEmail`", body = ErrorBody),
    (status = TOO_MANY_REQUESTS, description = "`rateLimited`", body = ErrorBody),
))]
#[post("/auth/code")]
pub async fn request_code(
    state: web::Data<AppState>,
    request: HttpRequest,
    body: web::Json<CodeRequest>,
) -> ApiResult<HttpResponse> {
    let email = EmailAddress::parse(&body.email)?;
    let client_network = get_client_network(&request, &state.config.trusted_proxies)?;
    service::send_code(&state, &email, client_network).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Exchange a sign-in code for a token. The first sign-in creates the account.
#[utoipa::path(tag = "auth", security(()), responses(
    (status = OK, description = "Signed in.", body = VerifyResponse),
    (status = UNAUTHORIZED, description = "`invalidSignInCode`", body = ErrorBody),
))]
#[post("/auth/verify")]
pub async fn verify_code(
    state: web::Data<AppState>,
    body: web::Json<VerifyRequest>,
) -> ApiResult<HttpResponse> {
    let email = EmailAddress::parse(&body.email)?;
    let code = SignInCode::parse(&body.code)?;
    let claims = service::redeem_code(&state, &email, &code).await?;
    Ok(HttpResponse::Ok().json(VerifyResponse {
        token: state.token_keys.sign_token(&claims)?,
        user_id: claims.user_id,
    }))
}

/// Revoke the caller's token and close its live sockets.
#[utoipa::path(tag = "auth", responses((status = NO_CONTENT, description = "Revoked.")))]
#[post("/auth/logout")]
pub async fn log_out(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<HttpResponse> {
    service::revoke_session(&state.pool, &user).await?;
    Ok(HttpResponse::NoContent().finish())
}
