use std::future::{Ready, ready};
use std::pin::Pin;

use actix_web::dev::Payload;
use actix_web::http::header::AUTHORIZATION;
use actix_web::{FromRequest, HttpRequest, web};

use super::{Claims, ensure_session_active};
use crate::error::{ApiError, ApiResult};
use crate::ids::{AuthSessionId, UserId};
use crate::state::AppState;

/// A caller whose bearer token is valid and has not been revoked.
pub struct AuthenticatedUser {
    pub id: UserId,
    pub session_id: AuthSessionId,
}

impl FromRequest for AuthenticatedUser {
    type Error = ApiError;
    type Future = Pin<Box<dyn Future<Output = ApiResult<Self>>>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            let claims = read_claims(&request)?;
            ensure_session_active(&get_state(&request).pool, &claims).await?;
            Ok(Self { id: claims.user_id, session_id: claims.session_id })
        })
    }
}

impl FromRequest for Claims {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(read_claims(request))
    }
}

fn read_claims(request: &HttpRequest) -> ApiResult<Claims> {
    let token = read_bearer_token(request).ok_or(ApiError::Unauthorized)?;
    get_state(request).token_keys.verify_token(token)
}

fn read_bearer_token(request: &HttpRequest) -> Option<&str> {
    let header_value = request.headers().get(AUTHORIZATION)?.to_str().ok()?;
    let (scheme, token) = header_value.split_once(' ')?;
    scheme.eq_ignore_ascii_case("Bearer").then_some(token)
}

fn get_state(request: &HttpRequest) -> &web::Data<AppState> {
    request.app_data().expect("build_app registers AppState")
}
