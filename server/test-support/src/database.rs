use sqlx::{AssertSqlSafe, Connection, PgConnection};
use url::Url;
use uuid::Uuid;

use crate::wait_until;

const LOCAL_POSTGRES_URL: &str = "postgres://127.0.0.1:5432?sslmode=disable";
const MAINTENANCE_DATABASE_NAME: &str = "postgres";

/// An empty database on the server of `DATABASE_URL`, or on the local server.
pub struct TestDatabase {
    name: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let name = format!("napling_test_{}", Uuid::new_v4().simple());
        execute_in(MAINTENANCE_DATABASE_NAME, &format!("CREATE DATABASE {name}")).await;
        Self { name }
    }

    pub fn url(&self) -> String {
        get_database_url(&self.name)
    }

    /// Runs `sql` in a transaction that stays open on the returned connection.
    pub async fn begin_transaction(&self, sql: &str) -> PgConnection {
        let mut connection = connect_to(&self.name).await;
        sqlx::raw_sql(AssertSqlSafe(format!("BEGIN; {sql}")))
            .execute(&mut connection)
            .await
            .unwrap();
        connection
    }

    pub async fn wait_for_blocked_query(&self) {
        let source =
            "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
        wait_until("a query waits for a lock", async || self.count_rows(source).await > 0).await;
    }

    pub async fn execute(&self, sql: &str) {
        execute_in(&self.name, sql).await;
    }

    /// `source` is a table name, optionally followed by a `WHERE` clause.
    pub async fn count_rows(&self, source: &str) -> i64 {
        self.query_integer(&format!("SELECT count(*) FROM {source}")).await
    }

    pub async fn query_integer(&self, sql: &str) -> i64 {
        sqlx::query_scalar(AssertSqlSafe(sql))
            .fetch_one(&mut connect_to(&self.name).await)
            .await
            .unwrap()
    }

    /// Simulates the passing of a PostgreSQL `interval` by moving every stored deadline back.
    pub async fn advance_time(&self, interval: &str) {
        self.execute(&format!(
            "
            UPDATE sign_in_codes SET expires_at = expires_at - interval '{interval}';
            UPDATE auth_sessions SET expires_at = expires_at - interval '{interval}';
            UPDATE rate_limits SET expires_at = expires_at - interval '{interval}';
            UPDATE invites SET expires_at = expires_at - interval '{interval}';
            UPDATE reports SET expires_at = expires_at - interval '{interval}';
            "
        ))
        .await;
    }

    /// Terminates the connections to this database only.
    pub async fn terminate_connections(&self) {
        let sql = format!(
            "
            SELECT pg_terminate_backend(pid) FROM pg_stat_activity
            WHERE datname = '{}' AND backend_type = 'client backend'
            ",
            self.name
        );
        execute_in(MAINTENANCE_DATABASE_NAME, &sql).await;
    }

    /// Existing connections are unaffected.
    pub async fn set_connections_allowed(&self, is_allowed: bool) {
        let sql = format!("ALTER DATABASE {} ALLOW_CONNECTIONS {is_allowed}", self.name);
        execute_in(MAINTENANCE_DATABASE_NAME, &sql).await;
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let sql = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        // A runtime cannot be blocked from within, so the query runs on another thread.
        let thread = std::thread::spawn(move || {
            let runtime = tokio::runtime::Builder::new_current_thread().enable_all().build();
            runtime.unwrap().block_on(execute_in(MAINTENANCE_DATABASE_NAME, &sql));
        });
        if thread.join().is_err() {
            eprintln!("database {} was not dropped", self.name);
        }
    }
}

fn get_database_url(database_name: &str) -> String {
    let server_url = std::env::var("DATABASE_URL").ok().filter(|url| !url.is_empty());
    let mut url = Url::parse(server_url.as_deref().unwrap_or(LOCAL_POSTGRES_URL))
        .expect("DATABASE_URL is invalid");
    url.set_path(database_name);
    url.into()
}

async fn connect_to(database_name: &str) -> PgConnection {
    PgConnection::connect(&get_database_url(database_name))
        .await
        .expect("cannot connect to PostgreSQL: start it on 127.0.0.1:5432, or set DATABASE_URL")
}

async fn execute_in(database_name: &str, sql: &str) {
    let mut connection = connect_to(database_name).await;
    sqlx::raw_sql(AssertSqlSafe(sql)).execute(&mut connection).await.unwrap();
    connection.close().await.unwrap();
}
