//! The record types and their validation, which never reads the clock.
//!
//! Field types check their own ranges as they deserialize. `Record::validate` adds the rules that
//! span several fields.

mod baby;
mod feed;
mod fields;
mod sleep_session;

use serde::Serialize;
use serde::de::DeserializeOwned;
use serde_json::value::RawValue;
use utoipa::ToSchema;

use crate::ids::{BabyId, RecordId};
use crate::time::Timestamp;
pub use baby::Baby;
pub use feed::Feed;
pub use sleep_session::SleepSession;

/// The normalized JSON of a valid record, which is stored and returned verbatim.
pub type Document = sqlx::types::Json<Box<RawValue>>;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, sqlx::Type)]
#[sqlx(type_name = "record_type", rename_all = "snake_case")]
pub enum RecordType {
    Baby,
    Session,
    Feed,
}

/// Why one pushed record was not stored.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum RejectionCode {
    InvalidField,
    BabyMismatch,
    BabyDeleted,
    EndNotAfterStart,
    SessionTooLong,
    RecordLimitReached,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct Rejection {
    /// The record's `id`, which need not be a valid UUID.
    pub id: String,
    pub code: RejectionCode,
}

/// The fields by which every record is merged.
pub struct RecordHeader {
    pub id: RecordId,
    pub baby_id: BabyId,
    pub updated_at: Timestamp,
    pub deleted: bool,
}

pub trait Record: Serialize + DeserializeOwned {
    const TYPE: RecordType;

    fn header(&self) -> RecordHeader;

    fn validate(&self) -> Result<(), RejectionCode> {
        Ok(())
    }
}

/// A pushed record that has passed validation.
pub struct ValidRecord {
    pub record_type: RecordType,
    pub header: RecordHeader,
    pub document: String,
}

impl ValidRecord {
    pub fn parse<R: Record>(json: &RawValue, baby_id: BabyId) -> Result<Self, RejectionCode> {
        let record: R =
            serde_json::from_str(json.get()).map_err(|_| RejectionCode::InvalidField)?;
        let header = record.header();
        if header.baby_id != baby_id {
            return Err(RejectionCode::BabyMismatch);
        }
        record.validate()?;
        let document = serde_json::to_string(&record).expect("records have only string keys");
        Ok(Self { record_type: R::TYPE, header, document })
    }
}
