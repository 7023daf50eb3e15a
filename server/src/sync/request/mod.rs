//! Turns the body of a sync into valid records and rejections.

#[cfg(test)]
mod property_tests;

use std::collections::HashMap;

use serde::Deserialize;
use serde_json::value::RawValue;
use utoipa::ToSchema;

use super::cursor::Cursor;
use super::records::{Baby, Feed, Record, RecordType, Rejection, SleepSession, ValidRecord};
use crate::error::{ApiError, ApiResult};
use crate::ids::BabyId;

const MAX_PUSHED_RECORDS: usize = 1000;

/// The records changed on a client. `sessions` and `feeds` hold at most 1,000 records together.
// Records stay raw JSON here, so that an invalid one does not fail the request.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SyncRequest {
    baby_id: BabyId,
    /// From the previous response, or null to pull from the beginning.
    #[schema(required)]
    cursor: Option<String>,
    /// Null when unchanged.
    #[schema(required, value_type = Option<Baby>)]
    baby: Option<Box<RawValue>>,
    #[schema(value_type = Vec<SleepSession>)]
    sessions: Vec<Box<RawValue>>,
    #[schema(value_type = Vec<Feed>)]
    feeds: Vec<Box<RawValue>>,
}

pub struct ParsedRequest {
    pub baby_id: BabyId,
    pub cursor: Option<Cursor>,
    /// In request order, with one version of each record.
    pub records: Vec<ValidRecord>,
    pub rejected: Vec<Rejection>,
}

impl SyncRequest {
    pub fn parse(self) -> ApiResult<ParsedRequest> {
        if self.sessions.len() + self.feeds.len() > MAX_PUSHED_RECORDS {
            return Err(ApiError::PayloadTooLarge { limit: MAX_PUSHED_RECORDS, unit: "records" });
        }
        let mut parsed = ParsedRequest {
            baby_id: self.baby_id,
            cursor: self.cursor.as_deref().map(Cursor::parse).transpose()?,
            records: Vec::new(),
            rejected: Vec::new(),
        };
        parsed.add_records::<Baby>(self.baby)?;
        parsed.add_records::<SleepSession>(self.sessions)?;
        parsed.add_records::<Feed>(self.feeds)?;
        parsed.records = keep_latest_versions(parsed.records);
        Ok(parsed)
    }
}

impl ParsedRequest {
    pub fn find_baby_record(&self) -> Option<&ValidRecord> {
        self.records.iter().find(|record| record.record_type == RecordType::Baby)
    }

    fn add_records<R: Record>(
        &mut self,
        raw_records: impl IntoIterator<Item = Box<RawValue>>,
    ) -> ApiResult<()> {
        for json in raw_records {
            match ValidRecord::parse::<R>(&json, self.baby_id) {
                Ok(record) => self.records.push(record),
                Err(code) => self.rejected.push(Rejection { id: read_id(&json)?, code }),
            }
        }
        Ok(())
    }
}

/// A record without an `id` cannot be named in `rejected`, so it fails the whole request.
fn read_id(json: &RawValue) -> ApiResult<String> {
    #[derive(Deserialize)]
    struct IdField {
        id: String,
    }

    serde_json::from_str(json.get()).map(|IdField { id }| id).map_err(|_| {
        ApiError::InvalidRequest("each record must be an object with a string id".to_owned())
    })
}

/// One upsert cannot write a row twice, so repeated ids are merged by the usual rule beforehand.
fn keep_latest_versions(records: Vec<ValidRecord>) -> Vec<ValidRecord> {
    let mut latest_records: Vec<ValidRecord> = Vec::with_capacity(records.len());
    let mut index_by_key: HashMap<_, usize> = HashMap::with_capacity(records.len());
    for record in records {
        let key = (record.record_type, record.header.id);
        if let Some(&index) = index_by_key.get(&key) {
            if record.header.updated_at > latest_records[index].header.updated_at {
                latest_records[index] = record;
            }
        } else {
            index_by_key.insert(key, latest_records.len());
            latest_records.push(record);
        }
    }
    latest_records
}
