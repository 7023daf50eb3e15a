use actix_web::{HttpResponse, post, web};
use serde::Deserialize;
use utoipa::ToSchema;

use super::join_code::JoinCode;
use super::{Invite, service};
use crate::auth::{AuthenticatedUser, Claims};
use crate::error::{ApiResult, ErrorBody};
use crate::ids::BabyId;
use crate::members::Share;
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
struct JoinRequest {
    /// Case and separators are ignored.
    code: String,
}

/// Create a join code, which replaces the previous one.
#[utoipa::path(tag = "invites", params(("id" = BabyId, Path)), responses(
    (status = OK, description = "Valid for 48 hours.", body = Invite),
    (status = FORBIDDEN, description = "`notMember` or `ownerRequired`", body = ErrorBody),
))]
#[post("/babies/{id}/invite")]
pub async fn create_invite(
    state: web::Data<AppState>,
    claims: Claims,
    baby_id: web::Path<BabyId>,
) -> ApiResult<HttpResponse> {
    let invite = service::create_invite(&state, &claims, *baby_id).await?;
    Ok(HttpResponse::Ok().json(invite))
}

/// Redeem a join code and become a partner.
#[utoipa::path(tag = "invites", responses(
    (status = OK, description = "The new share, or a member's existing one.", body = Share),
    (status = NOT_FOUND, description = "`invalidJoinCode`", body = ErrorBody),
    (status = UNPROCESSABLE_ENTITY, description = "`memberLimitReached`", body = ErrorBody),
    (status = TOO_MANY_REQUESTS, description = "`rateLimited`", body = ErrorBody),
))]
#[post("/join")]
pub async fn join_baby(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    body: web::Json<JoinRequest>,
) -> ApiResult<HttpResponse> {
    let share = service::join_baby(&state, user.id, &JoinCode::normalize(&body.code)).await?;
    Ok(HttpResponse::Ok().json(share))
}
