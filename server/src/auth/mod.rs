//! Sign-in by emailed code, and the bearer tokens that it issues.

mod email_address;
mod extractors;
mod mailer;
mod queries;
pub mod routes;
mod service;
mod sign_in_code;
mod token;

pub use extractors::AuthenticatedUser;
pub use mailer::Mailer;
pub use service::ensure_session_active;
pub use token::{Claims, TokenKeys};
