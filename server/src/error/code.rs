use actix_web::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;

/// Identifies why a request failed. Each code has one HTTP status.
#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ErrorCode {
    InvalidRequest,
    InvalidEmail,
    InvalidCursor,
    Unauthorized,
    InvalidSignInCode,
    NotMember,
    OwnerRequired,
    NotFound,
    InvalidJoinCode,
    CursorConflict,
    CursorExpired,
    PayloadTooLarge,
    UnsupportedMediaType,
    BabyLimitReached,
    MemberLimitReached,
    ReportLimitReached,
    OwnerCannotLeave,
    RateLimited,
    InternalError,
    Unavailable,
}

impl ErrorCode {
    pub fn status_code(self) -> StatusCode {
        match self {
            Self::InvalidRequest | Self::InvalidEmail | Self::InvalidCursor => {
                StatusCode::BAD_REQUEST
            }
            Self::Unauthorized | Self::InvalidSignInCode => StatusCode::UNAUTHORIZED,
            Self::NotMember | Self::OwnerRequired => StatusCode::FORBIDDEN,
            Self::NotFound | Self::InvalidJoinCode => StatusCode::NOT_FOUND,
            Self::CursorConflict => StatusCode::CONFLICT,
            Self::CursorExpired => StatusCode::GONE,
            Self::PayloadTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            Self::UnsupportedMediaType => StatusCode::UNSUPPORTED_MEDIA_TYPE,
            Self::BabyLimitReached
            | Self::MemberLimitReached
            | Self::ReportLimitReached
            | Self::OwnerCannotLeave => StatusCode::UNPROCESSABLE_ENTITY,
            Self::RateLimited => StatusCode::TOO_MANY_REQUESTS,
            Self::InternalError => StatusCode::INTERNAL_SERVER_ERROR,
            Self::Unavailable => StatusCode::SERVICE_UNAVAILABLE,
        }
    }
}
