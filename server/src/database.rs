//! The connection pool, migrations and the classification of database errors.

use std::time::Duration;

use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{Connection, PgConnection, PgPool};

use crate::config::Config;

/// Shorter than the app's 10 s request timeout, so that an outage reaches it as a 503.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);
const STARTUP_CONNECT_TIMEOUT: Duration = Duration::from_secs(30);
/// A connection used more recently than this is not pinged, which saves a round trip per request.
const PING_AFTER_IDLE: Duration = Duration::from_secs(1);
const SESSION_SETTINGS: [(&str, &str); 2] =
    [("statement_timeout", "20s"), ("idle_in_transaction_session_timeout", "20s")];

/// Uses its own connection, because a migration may outlast the pool's statement timeout.
/// SQLx holds an advisory lock meanwhile, so instances can start concurrently.
pub async fn run_migrations(options: &PgConnectOptions) -> anyhow::Result<()> {
    let mut connection =
        tokio::time::timeout(STARTUP_CONNECT_TIMEOUT, PgConnection::connect_with(options))
            .await??;
    sqlx::migrate!().run(&mut connection).await?;
    Ok(connection.close().await?)
}

pub fn create_pool(config: &Config) -> PgPool {
    PgPoolOptions::new()
        .max_connections(config.database_pool_size.get().into())
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > PING_AFTER_IDLE {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .connect_lazy_with(config.database.clone().options(SESSION_SETTINGS))
}

/// Whether `error` comes from an outage or overload, so that a retry may succeed.
pub fn is_transient(error: &sqlx::Error) -> bool {
    const TRANSIENT_SQLSTATE_PREFIXES: [&str; 6] = [
        "08",    // connection exception
        "25006", // read-only transaction, after a failover
        "40",    // transaction rollback
        "53",    // insufficient resources
        "55",    // database not accepting connections, lock not available
        "57",    // shutdown, terminated backend, statement timeout
    ];
    match error {
        sqlx::Error::Io(_)
        | sqlx::Error::Tls(_)
        | sqlx::Error::Protocol(_)
        | sqlx::Error::PoolTimedOut
        | sqlx::Error::PoolClosed => true,
        sqlx::Error::Database(error) => error.code().is_some_and(|code| {
            TRANSIENT_SQLSTATE_PREFIXES.iter().any(|prefix| code.starts_with(prefix))
        }),
        _ => false,
    }
}
