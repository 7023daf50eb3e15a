use std::net::IpAddr;
use std::num::NonZeroU16;
use std::time::Duration;

use anyhow::{Context, Result, ensure};
use ipnet::IpNet;
use secrecy::SecretString;
use sqlx::postgres::PgConnectOptions;
use url::Url;

const MIN_SECRET_BYTES: usize = 32;
const HTTP_SCHEMES: [&str; 2] = ["http", "https"];

pub fn parse_database_url(value: &str) -> Result<PgConnectOptions> {
    parse_url(value, ["postgres", "postgresql"])?;
    Ok(value.parse()?)
}

pub fn parse_secret(value: &str) -> Result<SecretString> {
    let byte_count = value.len();
    ensure!(
        byte_count >= MIN_SECRET_BYTES,
        "expected at least {MIN_SECRET_BYTES} bytes, got {byte_count}"
    );
    Ok(value.into())
}

/// Refuses a URL that would send sign-in codes over a network without TLS.
pub fn parse_smtp_url(value: &str) -> Result<SecretString> {
    let url = parse_url(value, ["smtp", "smtps"])?;
    let requires_tls = url.scheme() == "smtps" || url.query() == Some("tls=required");
    let is_loopback = matches!(url.host_str(), Some("localhost" | "127.0.0.1"));
    ensure!(
        requires_tls || is_loopback,
        "a host other than localhost needs smtps:// or ?tls=required"
    );
    Ok(value.into())
}

pub fn parse_public_url(value: &str) -> Result<String> {
    let url = parse_url(value, HTTP_SCHEMES)?;
    Ok(url.as_str().trim_end_matches('/').to_owned())
}

pub fn parse_origins(value: &str) -> Result<Vec<String>> {
    split_list(value)
        .map(|item| Ok(parse_url(item, HTTP_SCHEMES)?.origin().ascii_serialization()))
        .collect()
}

pub fn parse_networks(value: &str) -> Result<Vec<IpNet>> {
    split_list(value)
        .map(|item| {
            item.parse::<IpNet>()
                .or_else(|_| item.parse::<IpAddr>().map(IpNet::from))
                .context("expected IP addresses or CIDR ranges")
        })
        .collect()
}

pub fn parse_seconds(value: &str) -> Result<Duration> {
    let seconds: NonZeroU16 = value.parse()?;
    Ok(Duration::from_secs(seconds.get().into()))
}

fn parse_url(value: &str, schemes: [&str; 2]) -> Result<Url> {
    let url = Url::parse(value)?;
    ensure!(schemes.contains(&url.scheme()), "expected the scheme {}", schemes.join(" or "));
    Ok(url)
}

fn split_list(value: &str) -> impl Iterator<Item = &str> {
    value.split(',').map(str::trim).filter(|item| !item.is_empty())
}
