//! Account deletion, and the lock that orders it against the user's other writes.

mod queries;
pub mod routes;
mod service;

pub use queries::lock_user;
