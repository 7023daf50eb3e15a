//! Settings, read from environment variables. `docs/deployment.md` lists them.

mod parsers;
#[cfg(test)]
mod tests;

use std::collections::HashMap;
use std::fmt::Display;
use std::net::SocketAddr;
use std::num::NonZeroU16;
use std::path::PathBuf;
use std::time::Duration;

use ipnet::IpNet;
use lettre::message::Mailbox;
use secrecy::SecretString;
use sqlx::postgres::PgConnectOptions;

/// The validated settings of one server instance.
pub struct Config {
    pub(crate) database: PgConnectOptions,
    pub(crate) database_pool_size: NonZeroU16,
    pub(crate) jwt_secret: SecretString,
    pub(crate) smtp_url: SecretString,
    pub(crate) mail_from: Mailbox,
    /// Has no trailing slash.
    pub(crate) public_url: String,
    pub(crate) report_directory: PathBuf,
    pub(crate) bind_address: SocketAddr,
    pub(crate) cors_origins: Vec<String>,
    pub(crate) trusted_proxies: Vec<IpNet>,
    pub(crate) code_requests_per_ip_per_hour: NonZeroU16,
    pub(crate) heartbeat_interval: Duration,
    pub(crate) cleanup_interval: Duration,
}

/// Names the variable but never its value, which may be a secret.
#[derive(Debug, thiserror::Error)]
pub enum ConfigError {
    #[error("{name} is required")]
    Missing { name: &'static str },
    #[error("{name} is invalid: {reason}")]
    Invalid { name: &'static str, reason: String },
}

impl Config {
    /// Reads and validates the environment variables of this process.
    pub fn from_env() -> Result<Self, ConfigError> {
        let variables = std::env::vars_os().filter_map(|(name, value)| {
            Some((name.into_string().ok()?, value.into_string().ok()?))
        });
        Self::parse(&Environment(variables.collect()))
    }

    fn parse(env: &Environment) -> Result<Self, ConfigError> {
        Ok(Self {
            database: env.parse_required("DATABASE_URL", parsers::parse_database_url)?,
            jwt_secret: env.parse_required("JWT_SECRET", parsers::parse_secret)?,
            smtp_url: env.parse_required("SMTP_URL", parsers::parse_smtp_url)?,
            mail_from: env.parse_required("MAIL_FROM", str::parse)?,
            public_url: env.parse_required("PUBLIC_URL", parsers::parse_public_url)?,
            report_directory: env.parse_required("REPORT_DIRECTORY", str::parse)?,
            bind_address: env.parse_or("BIND_ADDRESS", "127.0.0.1:8080", str::parse)?,
            cors_origins: env.parse_or("CORS_ORIGINS", "", parsers::parse_origins)?,
            trusted_proxies: env.parse_or("TRUSTED_PROXIES", "", parsers::parse_networks)?,
            database_pool_size: env.parse_or("DATABASE_POOL_SIZE", "16", str::parse)?,
            code_requests_per_ip_per_hour: env.parse_or(
                "CODE_REQUESTS_PER_IP_PER_HOUR",
                "30",
                str::parse,
            )?,
            heartbeat_interval: env.parse_or(
                "HEARTBEAT_INTERVAL_SECONDS",
                "25",
                parsers::parse_seconds,
            )?,
            cleanup_interval: env.parse_or(
                "CLEANUP_INTERVAL_SECONDS",
                "600",
                parsers::parse_seconds,
            )?,
        })
    }
}

struct Environment(HashMap<String, String>);

impl Environment {
    fn parse_required<T, E: Display>(
        &self,
        name: &'static str,
        parser: impl Fn(&str) -> Result<T, E>,
    ) -> Result<T, ConfigError> {
        let value = self.get_value(name).ok_or(ConfigError::Missing { name })?;
        parse_variable(name, value, parser)
    }

    fn parse_or<T, E: Display>(
        &self,
        name: &'static str,
        default: &str,
        parser: impl Fn(&str) -> Result<T, E>,
    ) -> Result<T, ConfigError> {
        parse_variable(name, self.get_value(name).unwrap_or(default), parser)
    }

    /// An empty variable counts as unset.
    fn get_value(&self, name: &str) -> Option<&str> {
        self.0.get(name).map(String::as_str).filter(|value| !value.is_empty())
    }
}

fn parse_variable<T, E: Display>(
    name: &'static str,
    value: &str,
    parser: impl Fn(&str) -> Result<T, E>,
) -> Result<T, ConfigError> {
    parser(value).map_err(|error| ConfigError::Invalid { name, reason: error.to_string() })
}
