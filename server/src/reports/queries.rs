use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};

use super::format::ReportFormat;
use super::link_token::LinkToken;
use crate::ids::{BabyId, ReportId, UserId};

pub struct StoredReport {
    pub id: ReportId,
    pub link_token: LinkToken,
    pub format: ReportFormat,
    pub size_bytes: i64,
    pub created_at: DateTime<Utc>,
    pub expires_at: DateTime<Utc>,
}

pub async fn insert_report(
    connection: &mut PgConnection,
    baby_id: BabyId,
    uploaded_by: UserId,
    report: &StoredReport,
) -> sqlx::Result<()> {
    sqlx::query!(
        "
        INSERT INTO reports
            (id, baby_id, uploaded_by, link_token, format, size_bytes, created_at, expires_at)
        VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
        ",
        report.id as ReportId,
        baby_id as BabyId,
        uploaded_by as UserId,
        report.link_token as LinkToken,
        report.format as ReportFormat,
        report.size_bytes,
        report.created_at,
        report.expires_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_live_reports(
    connection: &mut PgConnection,
    baby_id: BabyId,
) -> sqlx::Result<Vec<StoredReport>> {
    sqlx::query_as!(
        StoredReport,
        r#"
        SELECT
            id, link_token AS "link_token: _", format AS "format: _",
            size_bytes, created_at, expires_at
        FROM reports
        WHERE baby_id = $1 AND expires_at > now()
        ORDER BY created_at DESC
        "#,
        baby_id as BabyId,
    )
    .fetch_all(connection)
    .await
}

pub async fn find_live_report(
    pool: &PgPool,
    link_token: LinkToken,
) -> sqlx::Result<Option<(ReportId, ReportFormat)>> {
    sqlx::query!(
        r#"
        SELECT id AS "id: ReportId", format AS "format: ReportFormat" FROM reports
        WHERE link_token = $1 AND baby_id IS NOT NULL AND expires_at > now()
        "#,
        link_token as LinkToken,
    )
    .map(|row| (row.id, row.format))
    .fetch_optional(pool)
    .await
}

/// Returns `false` if `baby_id` has no report with `report_id`.
pub async fn revoke_report(
    connection: &mut PgConnection,
    baby_id: BabyId,
    report_id: ReportId,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE reports SET baby_id = NULL, uploaded_by = NULL WHERE baby_id = $1 AND id = $2",
        baby_id as BabyId,
        report_id as ReportId,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn delete_revoked_and_expired_reports(pool: &PgPool) -> sqlx::Result<Vec<ReportId>> {
    sqlx::query_scalar!(
        r#"
        DELETE FROM reports WHERE baby_id IS NULL OR expires_at <= now()
        RETURNING id AS "id: ReportId"
        "#
    )
    .fetch_all(pool)
    .await
}
