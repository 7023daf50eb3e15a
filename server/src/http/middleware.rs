use std::time::{Duration, Instant};

use actix_cors::Cors;
use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::{Method, header};
use actix_web::middleware::{DefaultHeaders, Next};

use crate::error::ApiError;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(30);
const PREFLIGHT_MAX_AGE_SECONDS: usize = 3600;

/// Logs the route pattern and never the path, which can hold a report's link token.
pub async fn log_request(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let start_time = Instant::now();
    let method = request.method().clone();
    let route = request.match_pattern();

    let result = next.call(request).await;

    let (status_code, error) = match &result {
        Ok(response) => (response.status(), response.response().error()),
        Err(error) => (error.as_response_error().status_code(), Some(error)),
    };
    let status = status_code.as_u16();
    let duration_us = u64::try_from(start_time.elapsed().as_micros()).ok();
    if status_code.is_server_error() {
        let error = error.map(tracing::field::display);
        tracing::error!(%method, route, status, duration_us, error, "request failed");
    } else {
        tracing::info!(%method, route, status, duration_us, "request finished");
    }
    result
}

pub async fn enforce_timeout(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    tokio::time::timeout(REQUEST_TIMEOUT, next.call(request))
        .await
        .map_err(|_| ApiError::Timeout)?
}

pub fn build_security_headers() -> DefaultHeaders {
    DefaultHeaders::new()
        .add((header::X_CONTENT_TYPE_OPTIONS, "nosniff"))
        .add((header::CACHE_CONTROL, "no-store"))
}

pub fn build_cors(origins: &[String]) -> Cors {
    origins
        .iter()
        .fold(Cors::default(), |cors, origin| cors.allowed_origin(origin))
        .allowed_methods([Method::GET, Method::POST, Method::DELETE])
        .allowed_headers([header::AUTHORIZATION, header::CONTENT_TYPE])
        .expose_headers([header::RETRY_AFTER])
        .max_age(PREFLIGHT_MAX_AGE_SECONDS)
}
