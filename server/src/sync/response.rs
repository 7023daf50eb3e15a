use std::collections::HashMap;

use serde::Serialize;
use utoipa::ToSchema;

use super::cursor::Cursor;
use super::queries::StoredRecord;
use super::records::{Baby, Document, Feed, RecordType, Rejection, SleepSession};

/// The records changed since the request's cursor, including those that the request wrote, and the
/// stored version of each pushed record that lost. At most 2,000 records in all.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SyncResponse {
    /// Opaque. Store it after the records, and send it with the next request.
    cursor: String,
    /// Whether another page follows `cursor`.
    has_more: bool,
    /// Null when unchanged.
    #[schema(required, value_type = Option<Baby>)]
    baby: Option<Document>,
    #[schema(value_type = Vec<SleepSession>)]
    sessions: Vec<Document>,
    #[schema(value_type = Vec<Feed>)]
    feeds: Vec<Document>,
    rejected: Vec<Rejection>,
}

/// Records in revision order, and the cursor that follows them.
pub struct Page {
    pub records: Vec<StoredRecord>,
    pub cursor: Cursor,
    pub has_more: bool,
}

impl SyncResponse {
    pub fn new(page: Page, winners: Vec<StoredRecord>, rejected: Vec<Rejection>) -> Self {
        let mut response = Self {
            cursor: page.cursor.to_string(),
            has_more: page.has_more,
            baby: None,
            sessions: Vec::new(),
            feeds: Vec::new(),
            rejected,
        };
        // The page was read after the winners, so its version of a record is at least as new.
        let mut winners_by_key: HashMap<_, _> =
            winners.into_iter().map(|record| (record.key(), record)).collect();
        for record in page.records {
            winners_by_key.remove(&record.key());
            response.add_record(record);
        }
        for record in winners_by_key.into_values() {
            response.add_record(record);
        }
        response
    }

    fn add_record(&mut self, record: StoredRecord) {
        match record.record_type {
            RecordType::Baby => self.baby = Some(record.document),
            RecordType::Session => self.sessions.push(record.document),
            RecordType::Feed => self.feeds.push(record.document),
        }
    }
}
