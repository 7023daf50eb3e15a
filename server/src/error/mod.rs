//! The one error type of the API and its mapping to HTTP responses.

mod code;

use actix_web::http::StatusCode;
use actix_web::http::header::{RETRY_AFTER, WWW_AUTHENTICATE};
use actix_web::{HttpResponse, ResponseError};
use serde::Serialize;
use utoipa::ToSchema;

use crate::database;
use code::ErrorCode;

const OUTAGE_RETRY_AFTER_SECONDS: i64 = 5;

pub type ApiResult<T> = Result<T, ApiError>;

/// The message of a 4xx error goes to the client only, and that of a 5xx error to the log only.
#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{0}")]
    InvalidRequest(String),
    #[error("email must be a valid address of at most 254 bytes")]
    InvalidEmail,
    #[error("cursor must be null or a value returned by this server")]
    InvalidCursor,
    #[error("the bearer token is missing, invalid, expired or revoked")]
    Unauthorized,
    #[error("code is incorrect, expired or already used")]
    InvalidSignInCode,
    #[error("the user is not a member of babyId")]
    NotMember,
    #[error("the user is not the owner of babyId")]
    OwnerRequired,
    #[error("the resource does not exist")]
    NotFound,
    #[error("code is unknown, expired or already used")]
    InvalidJoinCode,
    #[error("cursor does not match this database; push every record again with a null cursor")]
    CursorConflict,
    #[error("cursor predates a purged tombstone; pull again with a null cursor")]
    CursorExpired,
    #[error("the request exceeds the limit of {limit} {unit}")]
    PayloadTooLarge { limit: usize, unit: &'static str },
    #[error("Content-Type must be {expected}")]
    UnsupportedMediaType { expected: &'static str },
    #[error("a user can own at most {limit} babies")]
    BabyLimitReached { limit: i64 },
    #[error("a baby can have at most {limit} members")]
    MemberLimitReached { limit: usize },
    #[error("a baby can have at most {limit} live report links")]
    ReportLimitReached { limit: usize },
    #[error("the owner cannot leave; erase the baby or delete the account instead")]
    OwnerCannotLeave,
    #[error("rate limit exceeded; retry after {retry_after_seconds} seconds")]
    RateLimited { retry_after_seconds: i64 },
    #[error("request timed out")]
    Timeout,
    #[error("SMTP delivery failed: {reason}")]
    Smtp { reason: String },
    #[error("database error: {0}")]
    Database(#[from] sqlx::Error),
    #[error("{0:#}")]
    Internal(#[from] anyhow::Error),
}

/// The body of every error response.
#[derive(Serialize, ToSchema)]
pub struct ErrorBody {
    code: ErrorCode,
    /// For developers. Clients choose their own text from `code`.
    message: String,
}

impl ApiError {
    fn code(&self) -> ErrorCode {
        match self {
            Self::InvalidRequest(_) => ErrorCode::InvalidRequest,
            Self::InvalidEmail => ErrorCode::InvalidEmail,
            Self::InvalidCursor => ErrorCode::InvalidCursor,
            Self::Unauthorized => ErrorCode::Unauthorized,
            Self::InvalidSignInCode => ErrorCode::InvalidSignInCode,
            Self::NotMember => ErrorCode::NotMember,
            Self::OwnerRequired => ErrorCode::OwnerRequired,
            Self::NotFound => ErrorCode::NotFound,
            Self::InvalidJoinCode => ErrorCode::InvalidJoinCode,
            Self::CursorConflict => ErrorCode::CursorConflict,
            Self::CursorExpired => ErrorCode::CursorExpired,
            Self::PayloadTooLarge { .. } => ErrorCode::PayloadTooLarge,
            Self::UnsupportedMediaType { .. } => ErrorCode::UnsupportedMediaType,
            Self::BabyLimitReached { .. } => ErrorCode::BabyLimitReached,
            Self::MemberLimitReached { .. } => ErrorCode::MemberLimitReached,
            Self::ReportLimitReached { .. } => ErrorCode::ReportLimitReached,
            Self::OwnerCannotLeave => ErrorCode::OwnerCannotLeave,
            Self::RateLimited { .. } => ErrorCode::RateLimited,
            Self::Timeout | Self::Smtp { .. } => ErrorCode::Unavailable,
            Self::Database(error) if database::is_transient(error) => ErrorCode::Unavailable,
            Self::Database(_) | Self::Internal(_) => ErrorCode::InternalError,
        }
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.code().status_code()
    }

    fn error_response(&self) -> HttpResponse {
        let code = self.code();
        let mut response = HttpResponse::build(code.status_code());
        match (self, code.status_code()) {
            (Self::RateLimited { retry_after_seconds }, _) => {
                response.insert_header((RETRY_AFTER, *retry_after_seconds));
            }
            (_, StatusCode::SERVICE_UNAVAILABLE) => {
                response.insert_header((RETRY_AFTER, OUTAGE_RETRY_AFTER_SECONDS));
            }
            (_, StatusCode::UNAUTHORIZED) => {
                response.insert_header((WWW_AUTHENTICATE, "Bearer"));
            }
            _ => {}
        }
        let message = match code {
            ErrorCode::Unavailable => "the service is temporarily unavailable".to_owned(),
            ErrorCode::InternalError => "internal server error".to_owned(),
            _ => self.to_string(),
        };
        response.json(ErrorBody { code, message })
    }
}
