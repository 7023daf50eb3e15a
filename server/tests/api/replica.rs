//! A minimal sync client, for tests of concurrency and faults.

use std::collections::BTreeMap;

use reqwest::Method;
use serde_json::{Value, json};
use test_support::{ApiResponse, User, build_sync_body};
use uuid::Uuid;

pub struct Replica {
    pub baby_id: Uuid,
    /// The sessions received from the server, by id.
    pub sessions: BTreeMap<String, Value>,
    /// Sent with each sync until one succeeds.
    pub outbox: Vec<Value>,
    /// The pushed sessions for which the server has answered 200.
    pub acknowledged: Vec<Value>,
    cursor: Value,
}

#[derive(Debug, PartialEq)]
pub enum SyncFailure {
    ConnectionFailed,
    Unavailable,
}

impl Replica {
    pub fn new(baby_id: Uuid) -> Self {
        Self {
            baby_id,
            sessions: BTreeMap::new(),
            outbox: Vec::new(),
            acknowledged: Vec::new(),
            cursor: Value::Null,
        }
    }

    /// Pushes the outbox and pulls every page. Panics on any status other than 200 and 503.
    pub async fn sync(&mut self, user: &User) -> Result<(), SyncFailure> {
        loop {
            let overrides = json!({ "cursor": self.cursor, "sessions": self.outbox });
            let request = user
                .build_request(Method::POST, "/sync")
                .json(&build_sync_body(self.baby_id, overrides));
            let page = match ApiResponse::try_fetch(request).await {
                Err(_) => return Err(SyncFailure::ConnectionFailed),
                Ok(response) if response.status == 503 => return Err(SyncFailure::Unavailable),
                Ok(response) => response.expect_json(200),
            };

            assert_eq!(page["rejected"], json!([]));
            self.acknowledged.append(&mut self.outbox);
            for session in page["sessions"].as_array().unwrap() {
                self.sessions.insert(session["id"].to_string(), session.clone());
            }
            self.cursor = page["cursor"].clone();
            if page["hasMore"] == false {
                return Ok(());
            }
        }
    }

    /// Whether this replica has `session` or a later version of it.
    pub fn has_version(&self, session: &Value) -> bool {
        let stored = self.sessions.get(&session["id"].to_string());
        stored.is_some_and(|stored| stored["updatedAt"].as_str() >= session["updatedAt"].as_str())
    }
}
