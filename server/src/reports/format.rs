use actix_web::mime::{self, Mime};
use serde::Serialize;
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult};

#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "report_format", rename_all = "snake_case")]
pub enum ReportFormat {
    Pdf,
    Csv,
}

impl ReportFormat {
    /// `media_type` is a `Content-Type` without its parameters.
    pub fn parse(media_type: &str) -> ApiResult<Self> {
        match media_type.to_ascii_lowercase().as_str() {
            "application/pdf" => Ok(Self::Pdf),
            "text/csv" => Ok(Self::Csv),
            _ => Err(ApiError::UnsupportedMediaType { expected: "application/pdf or text/csv" }),
        }
    }

    pub fn validate_content(self, content: &[u8]) -> ApiResult<()> {
        let (is_valid, requirement) = match self {
            Self::Pdf => {
                (content.starts_with(b"%PDF-"), "an application/pdf body must start with %PDF-")
            }
            Self::Csv => (
                !content.is_empty() && str::from_utf8(content).is_ok(),
                "a text/csv body must be non-empty UTF-8",
            ),
        };
        if !is_valid {
            return Err(ApiError::InvalidRequest(requirement.to_owned()));
        }
        Ok(())
    }

    pub fn content_type(self) -> Mime {
        match self {
            Self::Pdf => mime::APPLICATION_PDF,
            Self::Csv => mime::TEXT_CSV_UTF_8,
        }
    }

    pub fn file_name(self) -> &'static str {
        match self {
            Self::Pdf => "napling-sleep-report.pdf",
            Self::Csv => "napling-sleep-report.csv",
        }
    }
}
