//! Deletes expired data. Each step is idempotent and safe to run on several instances at once.

use sqlx::PgPool;

use crate::error::ApiResult;
use crate::state::AppState;
use crate::{reports, sync};

/// Runs at start-up and then after each `CLEANUP_INTERVAL_SECONDS`.
pub async fn run_periodically(state: AppState) {
    loop {
        log_failure("expired_rows", delete_expired_rows(&state.pool).await);
        log_failure("tombstones", sync::purge_tombstones(&state.pool).await);
        log_failure("reports", reports::purge_reports(&state).await);
        log_failure("orphaned_files", reports::delete_orphaned_files(&state).await);
        tracing::info!("cleanup finished");
        tokio::time::sleep(state.config.cleanup_interval).await;
    }
}

fn log_failure(step: &str, result: ApiResult<()>) {
    if let Err(error) = result {
        tracing::error!(step, %error, "cleanup step failed");
    }
}

async fn delete_expired_rows(pool: &PgPool) -> ApiResult<()> {
    let queries = [
        sqlx::query!("DELETE FROM sign_in_codes WHERE expires_at <= now()"),
        sqlx::query!("DELETE FROM auth_sessions WHERE expires_at <= now()"),
        sqlx::query!("DELETE FROM invites WHERE expires_at <= now()"),
        sqlx::query!("DELETE FROM rate_limits WHERE expires_at <= now()"),
    ];
    for query in queries {
        query.execute(pool).await?;
    }
    Ok(())
}
