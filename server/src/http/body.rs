//! Size limits for request bodies, with failures in the API's error format.

use actix_web::error::JsonPayloadError;
use actix_web::web;

use crate::error::{ApiError, ApiResult};

const MAX_JSON_BYTES: usize = 1024 * 1024;

pub fn build_json_config() -> web::JsonConfig {
    web::JsonConfig::default()
        .limit(MAX_JSON_BYTES)
        .error_handler(|error, _| convert_json_error(&error).into())
}

fn convert_json_error(error: &JsonPayloadError) -> ApiError {
    match *error {
        JsonPayloadError::Overflow { limit }
        | JsonPayloadError::OverflowKnownLength { limit, .. } => {
            ApiError::PayloadTooLarge { limit, unit: "bytes" }
        }
        JsonPayloadError::ContentType => {
            ApiError::UnsupportedMediaType { expected: "application/json" }
        }
        _ => ApiError::InvalidRequest(error.to_string()),
    }
}

/// Buffers a raw body, and stops reading as soon as it exceeds `max_bytes`.
pub async fn read_body(payload: web::Payload, max_bytes: usize) -> ApiResult<web::Bytes> {
    payload
        .to_bytes_limited(max_bytes)
        .await
        .map_err(|_| ApiError::PayloadTooLarge { limit: max_bytes, unit: "bytes" })?
        .map_err(|error| ApiError::InvalidRequest(error.to_string()))
}
