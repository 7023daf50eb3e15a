use actix_web::{HttpResponse, get, web};
use sqlx::Connection;

use crate::error::ApiResult;
use crate::state::AppState;

/// Check that the database answers.
#[utoipa::path(tag = "health", security(()), responses(
    (status = OK, description = "The database answers."),
))]
#[get("/health")]
pub async fn check_health(state: web::Data<AppState>) -> ApiResult<HttpResponse> {
    state.pool.acquire().await?.ping().await?;
    Ok(HttpResponse::Ok().finish())
}
