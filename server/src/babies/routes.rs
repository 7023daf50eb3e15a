use actix_web::{HttpResponse, delete, get, web};

use super::{SharedBaby, queries, service};
use crate::auth::{AuthenticatedUser, Claims};
use crate::error::{ApiResult, ErrorBody};
use crate::ids::BabyId;
use crate::state::AppState;

/// List the caller's shares, for restoring them on a new phone.
#[utoipa::path(tag = "babies", responses(
    (status = OK, description = "Oldest first.", body = [SharedBaby]),
))]
#[get("/babies")]
pub async fn list_babies(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<HttpResponse> {
    let babies = queries::list_shared_babies(&state.pool, user.id).await?;
    Ok(HttpResponse::Ok().json(babies))
}

/// Erase the server's copy of a baby: records, members, invite and reports.
#[utoipa::path(tag = "babies", params(("id" = BabyId, Path)), responses(
    (status = NO_CONTENT, description = "Erased. The id stays reserved."),
    (status = FORBIDDEN, description = "`notMember` or `ownerRequired`", body = ErrorBody),
))]
#[delete("/babies/{id}")]
pub async fn erase_baby(
    state: web::Data<AppState>,
    claims: Claims,
    baby_id: web::Path<BabyId>,
) -> ApiResult<HttpResponse> {
    service::erase_baby(&state, &claims, *baby_id).await?;
    Ok(HttpResponse::NoContent().finish())
}
