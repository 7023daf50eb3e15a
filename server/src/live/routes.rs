use actix_web::{HttpRequest, HttpResponse, get, web};

use super::socket;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// Open a WebSocket that announces changes.
///
/// The client sends one `LiveAuthentication`. The server answers with a `LiveChange` for each of
/// the user's babies, and sends another whenever a baby's records change.
#[utoipa::path(tag = "live", security(()), responses(
    (status = SWITCHING_PROTOCOLS, description = "The socket is open."),
))]
#[get("/live")]
pub async fn open_live_socket(
    state: web::Data<AppState>,
    request: HttpRequest,
    payload: web::Payload,
) -> ApiResult<HttpResponse> {
    let (response, session, messages) = actix_ws::handle(&request, payload)
        .map_err(|error| ApiError::InvalidRequest(error.to_string()))?;
    actix_web::rt::spawn(socket::serve_socket(state, session, messages));
    Ok(response)
}
