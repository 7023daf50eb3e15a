use actix_web::{HttpResponse, delete, web};

use super::service;
use crate::auth::AuthenticatedUser;
use crate::error::ApiResult;
use crate::state::AppState;

/// Delete the caller's account.
///
/// Each owned baby passes to its longest-standing partner, or is erased if it has none.
#[utoipa::path(tag = "account", responses((status = NO_CONTENT, description = "Deleted.")))]
#[delete("/account")]
pub async fn delete_account(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<HttpResponse> {
    service::delete_account(&state, user.id).await?;
    Ok(HttpResponse::NoContent().finish())
}
