use actix_web::{HttpResponse, delete, get, web};

use super::{Member, authorize, queries, service};
use crate::auth::Claims;
use crate::error::{ApiResult, ErrorBody};
use crate::ids::{BabyId, UserId};
use crate::state::AppState;

/// List a baby's members.
#[utoipa::path(tag = "members", params(("id" = BabyId, Path)), responses(
    (status = OK, description = "Longest-standing first.", body = [Member]),
    (status = FORBIDDEN, description = "`notMember`", body = ErrorBody),
))]
#[get("/babies/{id}/members")]
pub async fn list_members(
    state: web::Data<AppState>,
    claims: Claims,
    baby_id: web::Path<BabyId>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    authorize(&mut connection, &claims, *baby_id).await?;
    let members = queries::list_members(&mut connection, *baby_id).await?;
    Ok(HttpResponse::Ok().json(members))
}

/// Leave a baby as a partner, or remove a partner as the owner.
#[utoipa::path(tag = "members", responses(
    (status = NO_CONTENT, description = "Removed. The member's report links are revoked."),
    (status = FORBIDDEN, description = "`notMember` or `ownerRequired`", body = ErrorBody),
    (status = NOT_FOUND, description = "`notFound`", body = ErrorBody),
    (status = UNPROCESSABLE_ENTITY, description = "`ownerCannotLeave`", body = ErrorBody),
))]
#[delete("/babies/{id}/members/{userId}")]
pub async fn remove_member(
    state: web::Data<AppState>,
    claims: Claims,
    path: web::Path<(BabyId, UserId)>,
) -> ApiResult<HttpResponse> {
    let (baby_id, user_id) = path.into_inner();
    service::remove_member(&state, &claims, baby_id, user_id).await?;
    Ok(HttpResponse::NoContent().finish())
}
