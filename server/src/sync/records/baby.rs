use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::fields::{BabyName, BoundedInt};
use super::{Record, RecordHeader, RecordType, RejectionCode};
use crate::ids::BabyId;
use crate::time::{CalendarDate, Timestamp};

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Baby {
    id: BabyId,
    name: BabyName,
    birth_date: CalendarDate,
    premature: bool,
    #[schema(required, value_type = Option<i32>, minimum = 22, maximum = 36)]
    gestational_weeks: Option<BoundedInt<22, 36>>,
    use_adjusted_age: bool,
    recommendation_model: RecommendationModel,
    created_at: Timestamp,
    updated_at: Timestamp,
    /// Must be false: only `DELETE /babies/{id}` erases a baby.
    deleted: bool,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum RecommendationModel {
    Standard,
    Adaptive,
}

impl Record for Baby {
    const TYPE: RecordType = RecordType::Baby;

    fn header(&self) -> RecordHeader {
        RecordHeader {
            id: self.id.into(),
            baby_id: self.id,
            updated_at: self.updated_at,
            deleted: self.deleted,
        }
    }

    fn validate(&self) -> Result<(), RejectionCode> {
        if self.deleted {
            return Err(RejectionCode::BabyDeleted);
        }
        Ok(())
    }
}
