use actix_web::{HttpResponse, post, web};

use super::request::SyncRequest;
use super::response::SyncResponse;
use super::service;
use crate::auth::Claims;
use crate::error::{ApiResult, ErrorBody};
use crate::state::AppState;

/// Push changed records and pull the server's changes.
///
/// A null `cursor` with a `baby` whose id has never been used creates that baby, with the caller as
/// its owner.
#[utoipa::path(tag = "sync", responses(
    (status = OK, description = "Every record not in `rejected` is merged.", body = SyncResponse),
    (status = BAD_REQUEST, description = "`invalidRequest` or `invalidCursor`", body = ErrorBody),
    (status = FORBIDDEN, description = "`notMember`", body = ErrorBody),
    (status = CONFLICT, description = "`cursorConflict`", body = ErrorBody),
    (status = GONE, description = "`cursorExpired`", body = ErrorBody),
    (status = PAYLOAD_TOO_LARGE, description = "`payloadTooLarge`", body = ErrorBody),
    (status = UNPROCESSABLE_ENTITY, description = "`babyLimitReached`", body = ErrorBody),
))]
#[post("/sync")]
pub async fn sync_records(
    state: web::Data<AppState>,
    claims: Claims,
    body: web::Json<SyncRequest>,
) -> ApiResult<HttpResponse> {
    let request = body.into_inner().parse()?;
    let response = service::sync_records(&state, &claims, request).await?;
    Ok(HttpResponse::Ok().json(response))
}
