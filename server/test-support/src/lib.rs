//! Runs the `napling-server` binary against a temporary database and an SMTP catcher, and talks to
//! it over HTTP and WebSocket. Everything binds to loopback and is removed on drop.

mod builders;
mod certificate;
mod client;
mod database;
mod deployment;
mod live_socket;
mod mail_catcher;
mod server_process;
mod user;
mod wait;

pub use builders::{build_baby, build_feed, build_session, build_sessions, build_sync_body};
pub use certificate::TestCertificate;
pub use client::{ApiClient, ApiResponse};
pub use database::TestDatabase;
pub use deployment::{Deployment, PUBLIC_URL, sign_token};
pub use live_socket::{LiveEvent, LiveSocket};
pub use mail_catcher::{Encryption, MailCatcher};
pub use server_process::ServerProcess;
pub use user::User;
pub use wait::wait_until;
