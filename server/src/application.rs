//! Start-up and shutdown.

use std::net::TcpListener;

use actix_web::{HttpServer, web};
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

/// A server whose database is migrated and whose port is bound, ready to run.
pub struct Application {
    state: web::Data<AppState>,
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

        let pool = database::create_pool(&config);
        let (publisher, change_queue) = ChangePublisher::new(pool.clone());
        let state = web::Data::new(AppState {
            pool,
            token_keys: TokenKeys::new(&config.jwt_secret).context("JWT_SECRET is invalid")?,
            hasher: KeyedHasher::new(&config.jwt_secret),
            mailer,
            report_files,
            hub: Hub::default(),
            change_queue,
            shutdown: CancellationToken::new(),
            config,
        });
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
        HttpServer::new(move || http::build_app(state.clone()))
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
