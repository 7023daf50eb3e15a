//! Napling's sync server.
//!
//! Each feature module keeps its HTTP handlers in `routes`, its SQL in `queries` and, where an
//! operation takes several steps, its rules in `service`. `docs/api.md` describes the protocol.

mod accounts;
mod application;
mod auth;
mod babies;
mod cleanup;
mod config;
mod database;
mod error;
mod health;
mod http;
mod ids;
mod invites;
mod keyed_hash;
mod live;
mod members;
mod rate_limit;
mod reports;
mod state;
mod sync;
mod time;

pub use application::Application;
pub use config::Config;
pub use http::build_openapi;
