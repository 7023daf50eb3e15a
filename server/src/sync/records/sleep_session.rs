use chrono::TimeDelta;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::fields::UtcOffsetMin;
use super::{Record, RecordHeader, RecordType, RejectionCode};
use crate::ids::{BabyId, RecordId};
use crate::time::Timestamp;

const MAX_DURATION: TimeDelta = TimeDelta::hours(16);

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SleepSession {
    id: RecordId,
    baby_id: BabyId,
    kind: SleepKind,
    start: Timestamp,
    /// Null while the session is open. Otherwise after `start`, by at most 16 hours.
    #[schema(required)]
    end: Option<Timestamp>,
    #[schema(required)]
    ease: Option<Ease>,
    #[schema(required)]
    mood: Option<Mood>,
    source: SessionSource,
    #[schema(required)]
    suggested_window_start: Option<Timestamp>,
    #[schema(required)]
    suggested_window_end: Option<Timestamp>,
    #[schema(required, value_type = Option<i32>, minimum = -840, maximum = 840)]
    utc_offset_min: Option<UtcOffsetMin>,
    updated_at: Timestamp,
    deleted: bool,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum SleepKind {
    Nap,
    Night,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum Ease {
    Easy,
    Effort,
    Hard,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum Mood {
    Calm,
    Fussy,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum SessionSource {
    Tap,
    Voice,
    Manual,
}

impl Record for SleepSession {
    const TYPE: RecordType = RecordType::Session;

    fn header(&self) -> RecordHeader {
        RecordHeader {
            id: self.id,
            baby_id: self.baby_id,
            updated_at: self.updated_at,
            deleted: self.deleted,
        }
    }

    fn validate(&self) -> Result<(), RejectionCode> {
        match self.end.map(|end| end.duration_since(self.start)) {
            Some(duration) if duration <= TimeDelta::zero() => Err(RejectionCode::EndNotAfterStart),
            Some(duration) if duration > MAX_DURATION => Err(RejectionCode::SessionTooLong),
            _ => Ok(()),
        }
    }
}
