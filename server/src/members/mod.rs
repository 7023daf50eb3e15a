//! Who has a share in a baby, and the access check built on that.

mod access;
pub mod queries;
pub mod routes;
mod service;

use serde::Serialize;
use utoipa::ToSchema;

use crate::ids::{BabyId, UserId};
use crate::time::Timestamp;
pub use access::{authorize, authorize_and_lock};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "member_role", rename_all = "snake_case")]
pub enum Role {
    Owner,
    Partner,
}

/// The caller's membership of one baby.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Share {
    pub baby_id: BabyId,
    pub role: Role,
    pub joined_at: Timestamp,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Member {
    pub user_id: UserId,
    pub email: String,
    pub role: Role,
    pub joined_at: Timestamp,
}
