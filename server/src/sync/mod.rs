//! `POST /sync`: merges the records that a client pushes and returns those that it lacks.
//!
//! A sync takes a fixed number of statements on one connection, however many records it
//! carries: authorize, push, read the winners of any lost conflicts, and pull.

mod cursor;
mod queries;
mod records;
mod request;
mod response;
pub mod routes;
mod service;
mod tombstones;

pub use cursor::RevisionState;
pub use records::{Baby, Document};
pub use tombstones::purge_tombstones;
