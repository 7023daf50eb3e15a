use std::sync::Arc;

use sqlx::PgPool;
use tokio_util::sync::CancellationToken;

use crate::auth::{Mailer, TokenKeys};
use crate::config::Config;
use crate::keyed_hash::KeyedHasher;
use crate::live::{ChangeQueue, Hub};
use crate::reports::ReportFiles;

/// What handlers and background tasks use. Each worker thread has a copy.
#[derive(Clone)]
pub struct AppState {
    pub config: Arc<Config>,
    /// Belongs to one thread; see `database::create_pool`.
    pub pool: PgPool,
    pub token_keys: TokenKeys,
    pub hasher: KeyedHasher,
    pub mailer: Mailer,
    pub report_files: ReportFiles,
    pub hub: Arc<Hub>,
    pub change_queue: ChangeQueue,
    /// Cancelled when graceful shutdown begins.
    pub shutdown: CancellationToken,
}
