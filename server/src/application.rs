//! Start-up and shutdown.

use std::net::TcpListener;
use std::sync::Arc;
use std::thread::available_parallelism;

use actix_web::HttpServer;
use anyhow::Context;
use tokio::task::JoinSet;
use tokio_util::sync::CancellationToken;

use crate::auth::{Mailer, TokenKeys};
use crate::config::Config;
use crate::keyed_hash::KeyedHasher;
use crate::live::{self, ChangePublisher, Hub};
use crate::reports::ReportFiles;
use crate::state::AppState;
use crate::{cleanup, database, http};

const SHUTDOWN_TIMEOUT_SECONDS: u64 = 20;
/// One connection for the change publisher and one for the cleanup job.
const BACKGROUND_POOL_SIZE: u32 = 2;
/// With fewer, one slow query could hold up a worker's other requests.
const MIN_CONNECTIONS_PER_WORKER: u32 = 4;

/// A server whose database is migrated and whose port is bound, ready to run.
pub struct Application {
    state: AppState,
    publisher: ChangePublisher,
    listener: TcpListener,
}

impl Application {
    /// Fails with a message that names the environment variable whose resource is unusable.
    pub async fn build(config: Config) -> anyhow::Result<Self> {
        let mailer = Mailer::new(&config).context("SMTP_URL is invalid")?;
        let report_files = ReportFiles::open(&config.report_directory)
            .await
            .context("REPORT_DIRECTORY is not writable")?;
        database::run_migrations(&config.database)
            .await
            .context("cannot migrate the database at DATABASE_URL")?;
        let listener = TcpListener::bind(config.bind_address)
            .with_context(|| format!("cannot listen on BIND_ADDRESS {}", config.bind_address))?;

        let pool = database::create_pool(&config.database, BACKGROUND_POOL_SIZE);
        let (publisher, change_queue) = ChangePublisher::new(pool.clone());
        let state = AppState {
            pool,
            token_keys: TokenKeys::new(&config.jwt_secret).context("JWT_SECRET is invalid")?,
            hasher: KeyedHasher::new(&config.jwt_secret),
            mailer,
            report_files,
            hub: Arc::new(Hub::default()),
            change_queue,
            shutdown: CancellationToken::new(),
            config: Arc::new(config),
        };
        Ok(Self { state, publisher, listener })
    }

    /// Serves until `stop_signal` resolves, then closes the live sockets, finishes the requests in
    /// flight and publishes their changes.
    pub async fn run_until(
        self,
        stop_signal: impl Future<Output = ()> + Send + 'static,
    ) -> std::io::Result<()> {
        let Self { state, publisher, listener } = self;
        let server_stopped = CancellationToken::new();
        let publisher_task = tokio::spawn(publisher.run_until(server_stopped.clone()));

        // Dropping the set aborts these tasks.
        let mut background_tasks = JoinSet::new();
        background_tasks.spawn(live::run_listener(state.clone()));
        background_tasks.spawn(cleanup::run_periodically(state.clone()));

        tracing::info!(address = %listener.local_addr()?, "listening");
        let shutdown = state.shutdown.clone();
        let total_pool_size = state.config.database_pool_size.get().into();
        let worker_count = compute_worker_count(total_pool_size);
        let build_worker_app = move || {
            let pool =
                database::create_pool(&state.config.database, total_pool_size / worker_count);
            http::build_app(AppState { pool, ..state.clone() })
        };
        HttpServer::new(build_worker_app)
            .workers(worker_count as usize)
            .tcp_nodelay(true)
            .shutdown_timeout(SHUTDOWN_TIMEOUT_SECONDS)
            .shutdown_signal(async move {
                stop_signal.await;
                shutdown.cancel();
            })
            .listen(listener)?
            .run()
            .await?;

        server_stopped.cancel();
        Ok(publisher_task.await?)
    }
}

fn compute_worker_count(total_pool_size: u32) -> u32 {
    let core_count = available_parallelism().map_or(1, |count| count.get() as u32);
    (total_pool_size / MIN_CONNECTIONS_PER_WORKER).clamp(1, core_count)
}
