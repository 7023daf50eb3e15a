//! Runs the `napling-server` binary against a temporary database and an SMTP catcher, and talks to
//! it over HTTP and WebSocket. Everything binds to loopback and is removed on drop.

mod builders;
mod client;
mod database;
mod deployment;
mod live_socket;
mod mail_catcher;
mod server_process;
mod user;
mod wait;

pub use builders::{build_baby, build_feed, build_session, build_sessions, build_sync_body};
pub use client::{ApiClient, ApiResponse};
pub use database::TestDatabase;
pub use deployment::{Deployment, JWT_SECRET, PUBLIC_URL};
pub use live_socket::{LiveEvent, LiveSocket};
pub use mail_catcher::MailCatcher;
pub use server_process::ServerProcess;
pub use user::User;
pub use wait::wait_until;
