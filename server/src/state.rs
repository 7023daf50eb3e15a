use sqlx::PgPool;
use tokio_util::sync::CancellationToken;

use crate::auth::{Mailer, TokenKeys};
use crate::config::Config;
use crate::keyed_hash::KeyedHasher;
use crate::live::{ChangeQueue, Hub};
use crate::reports::ReportFiles;

/// What handlers and background tasks share.
pub struct AppState {
    pub config: Config,
    pub pool: PgPool,
    pub token_keys: TokenKeys,
    pub hasher: KeyedHasher,
    pub mailer: Mailer,
    pub report_files: ReportFiles,
    pub hub: Hub,
    pub change_queue: ChangeQueue,
    /// Cancelled when graceful shutdown begins.
    pub shutdown: CancellationToken,
}
