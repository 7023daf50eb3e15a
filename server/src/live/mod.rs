//! Live updates over WebSocket.
//!
//! A change travels: sync handler → `ChangeQueue` → `ChangePublisher` → PostgreSQL `NOTIFY` → the
//! listener of every instance → `Hub` → the sockets of each member.
//!
//! Notifications are addressed to users, and the members are looked up when one is published. No
//! instance keeps a copy of the memberships, so access starts and ends with the database row.

mod hub;
mod listener;
mod messages;
mod notifications;
mod publisher;
pub mod routes;
mod socket;

pub use hub::Hub;
pub use listener::run_listener;
pub use messages::{LiveAuthentication, LiveChange};
pub use notifications::notify_session_revoked;
pub use publisher::{ChangePublisher, ChangeQueue};
