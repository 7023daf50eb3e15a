use actix_files::NamedFile;
use anyhow::Context;
use chrono::{TimeDelta, Utc};
use uuid::Uuid;

use super::format::ReportFormat;
use super::link_token::LinkToken;
use super::queries::{self, StoredReport};
use crate::auth::Claims;
use crate::error::{ApiError, ApiResult};
use crate::ids::{BabyId, ReportId};
use crate::members;
use crate::state::AppState;

const REPORT_LIFETIME: TimeDelta = TimeDelta::days(7);
const MAX_LIVE_REPORTS: usize = 20;

pub async fn create_report(
    state: &AppState,
    claims: &Claims,
    baby_id: BabyId,
    format: ReportFormat,
    content: &[u8],
) -> ApiResult<StoredReport> {
    format.validate_content(content)?;
    let created_at = Utc::now();
    let report = StoredReport {
        id: Uuid::new_v4().into(),
        link_token: LinkToken::generate(),
        format,
        size_bytes: content.len() as i64,
        created_at,
        expires_at: created_at + REPORT_LIFETIME,
    };

    let mut transaction = state.pool.begin().await?;
    members::authorize_and_lock(&mut transaction, claims, baby_id).await?;
    if queries::list_live_reports(&mut transaction, baby_id).await?.len() >= MAX_LIVE_REPORTS {
        return Err(ApiError::ReportLimitReached { limit: MAX_LIVE_REPORTS });
    }
    queries::insert_report(&mut transaction, baby_id, claims.user_id, &report).await?;
    state
        .report_files
        .write_file(report.id, content)
        .await
        .context("cannot write the report file")?;
    transaction.commit().await?;
    Ok(report)
}

pub async fn open_report(
    state: &AppState,
    link_token: LinkToken,
) -> ApiResult<(NamedFile, ReportFormat)> {
    let (report_id, format) =
        queries::find_live_report(&state.pool, link_token).await?.ok_or(ApiError::NotFound)?;
    let file =
        state.report_files.open_file(report_id).await.context("cannot open the report file")?;
    Ok((file.ok_or(ApiError::NotFound)?, format))
}

pub async fn revoke_report(
    state: &AppState,
    claims: &Claims,
    baby_id: BabyId,
    report_id: ReportId,
) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    members::authorize_and_lock(&mut transaction, claims, baby_id).await?;
    if !queries::revoke_report(&mut transaction, baby_id, report_id).await? {
        return Err(ApiError::NotFound);
    }
    transaction.commit().await?;

    purge_reports(state).await
}

/// Deletes the rows and files of all revoked and expired reports.
pub async fn purge_reports(state: &AppState) -> ApiResult<()> {
    for report_id in queries::delete_revoked_and_expired_reports(&state.pool).await? {
        // The link is already unusable, and `delete_orphaned_files` retries the file.
        if let Err(error) = state.report_files.delete_file(report_id).await {
            tracing::error!(%report_id, %error, "cannot delete the report file");
        }
    }
    Ok(())
}

/// Deletes files older than any live report, which a crash has left without a row.
pub async fn delete_orphaned_files(state: &AppState) -> ApiResult<()> {
    let cutoff = Utc::now() - REPORT_LIFETIME;
    let result = state.report_files.delete_files_modified_before(cutoff.into()).await;
    Ok(result.context("cannot clean REPORT_DIRECTORY")?)
}
