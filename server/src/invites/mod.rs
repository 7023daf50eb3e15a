//! Join codes, with which an owner shares a baby with a partner.

mod join_code;
mod queries;
pub mod routes;
mod service;

use serde::Serialize;
use utoipa::ToSchema;

use crate::time::Timestamp;
use join_code::JoinCode;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Invite {
    /// Eight upper-case letters and digits, usable once.
    #[schema(value_type = String)]
    code: JoinCode,
    expires_at: Timestamp,
}
