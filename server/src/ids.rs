//! One UUID newtype per kind of row, so that the compiler catches swapped arguments.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

macro_rules! define_id {
    ($name:ident) => {
        #[derive(
            Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type,
        )]
        #[sqlx(transparent)]
        pub struct $name(Uuid);

        impl From<Uuid> for $name {
            fn from(uuid: Uuid) -> Self {
                Self(uuid)
            }
        }

        impl std::fmt::Display for $name {
            fn fmt(&self, formatter: &mut std::fmt::Formatter<'_>) -> std::fmt::Result {
                self.0.fmt(formatter)
            }
        }
    };
}

define_id!(AuthSessionId);
define_id!(BabyId);
define_id!(RecordId);
define_id!(ReportId);
define_id!(UserId);

/// A baby's profile is stored as a record under the baby's own id.
impl From<BabyId> for RecordId {
    fn from(baby_id: BabyId) -> Self {
        Self(baby_id.0)
    }
}
