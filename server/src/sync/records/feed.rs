use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::fields::{BoundedInt, UtcOffsetMin};
use super::{Record, RecordHeader, RecordType};
use crate::ids::{BabyId, RecordId};
use crate::time::Timestamp;

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Feed {
    id: RecordId,
    baby_id: BabyId,
    time: Timestamp,
    r#type: FeedType,
    #[schema(required, value_type = Option<i32>, minimum = 1, maximum = 1000)]
    amount_ml: Option<BoundedInt<1, 1000>>,
    #[schema(required, value_type = Option<i32>, minimum = 1, maximum = 240)]
    duration_min: Option<BoundedInt<1, 240>>,
    #[schema(required, value_type = Option<i32>, minimum = -840, maximum = 840)]
    utc_offset_min: Option<UtcOffsetMin>,
    updated_at: Timestamp,
    deleted: bool,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum FeedType {
    BreastLeft,
    BreastRight,
    BreastBoth,
    Bottle,
    Other,
}

impl Record for Feed {
    const TYPE: RecordType = RecordType::Feed;

    fn header(&self) -> RecordHeader {
        RecordHeader {
            id: self.id,
            baby_id: self.baby_id,
            updated_at: self.updated_at,
            deleted: self.deleted,
        }
    }
}
