//! Exported reports that a member shares with a pediatrician as an expiring link.

mod files;
mod format;
mod link_token;
mod queries;
pub mod routes;
mod service;

use serde::Serialize;
use utoipa::ToSchema;

use crate::ids::ReportId;
use crate::time::Timestamp;
pub use files::ReportFiles;
use format::ReportFormat;
use queries::StoredReport;
pub use service::{delete_orphaned_files, purge_reports};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Report {
    id: ReportId,
    format: ReportFormat,
    /// Anyone who has this link can download the file until `expiresAt`.
    url: String,
    size_bytes: i64,
    created_at: Timestamp,
    expires_at: Timestamp,
}

impl Report {
    fn new(stored: &StoredReport, public_url: &str) -> Self {
        Self {
            id: stored.id,
            format: stored.format,
            url: format!("{public_url}/reports/{}", stored.link_token.to_hex()),
            size_bytes: stored.size_bytes,
            created_at: stored.created_at.into(),
            expires_at: stored.expires_at.into(),
        }
    }
}
