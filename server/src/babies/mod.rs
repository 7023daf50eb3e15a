//! Creating, listing and erasing the server's copy of a baby.

pub mod queries;
pub mod routes;
mod service;

use serde::Serialize;
use utoipa::ToSchema;

use crate::ids::BabyId;
use crate::members::Role;
use crate::sync::{Baby, Document};
use crate::time::Timestamp;
pub use service::create_baby;

/// One of the caller's shares, with the baby's profile.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SharedBaby {
    baby_id: BabyId,
    role: Role,
    joined_at: Timestamp,
    #[schema(value_type = Baby)]
    baby: Document,
}
