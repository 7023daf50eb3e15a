//! Valid JSON records and bodies. The fields in `overrides` replace the defaults.

use serde_json::{Value, json};
use uuid::Uuid;

pub fn build_baby(baby_id: Uuid, overrides: Value) -> Value {
    let defaults = json!({
        "id": baby_id,
        "name": "Mia",
        "birthDate": "2026-01-15",
        "premature": false,
        "gestationalWeeks": null,
        "useAdjustedAge": true,
        "recommendationModel": "standard",
        "createdAt": "2026-05-01T08:00:00.000Z",
        "updatedAt": "2026-05-01T08:00:00.000Z",
        "deleted": false,
    });
    merge_fields(defaults, overrides)
}

pub fn build_session(baby_id: Uuid, overrides: Value) -> Value {
    let defaults = json!({
        "id": Uuid::new_v4(),
        "babyId": baby_id,
        "kind": "nap",
        "start": "2026-05-01T13:00:00.000Z",
        "end": "2026-05-01T14:00:00.000Z",
        "ease": "easy",
        "mood": "calm",
        "source": "tap",
        "suggestedWindowStart": "2026-05-01T12:45:00.000Z",
        "suggestedWindowEnd": "2026-05-01T13:30:00.000Z",
        "utcOffsetMin": 120,
        "updatedAt": "2026-05-01T14:00:00.000Z",
        "deleted": false,
    });
    merge_fields(defaults, overrides)
}

pub fn build_sessions(baby_id: Uuid, count: usize) -> Vec<Value> {
    (0..count).map(|_| build_session(baby_id, json!({}))).collect()
}

pub fn build_feed(baby_id: Uuid, overrides: Value) -> Value {
    let defaults = json!({
        "id": Uuid::new_v4(),
        "babyId": baby_id,
        "time": "2026-05-01T02:00:00.000Z",
        "type": "bottle",
        "amountMl": 120,
        "durationMin": null,
        "utcOffsetMin": 120,
        "updatedAt": "2026-05-01T02:10:00.000Z",
        "deleted": false,
    });
    merge_fields(defaults, overrides)
}

/// Without overrides, a first pull that pushes nothing.
pub fn build_sync_body(baby_id: Uuid, overrides: Value) -> Value {
    let defaults =
        json!({ "babyId": baby_id, "cursor": null, "baby": null, "sessions": [], "feeds": [] });
    merge_fields(defaults, overrides)
}

fn merge_fields(mut defaults: Value, overrides: Value) -> Value {
    let Value::Object(overrides) = overrides else {
        panic!("overrides must be an object, got {overrides}");
    };
    defaults.as_object_mut().unwrap().extend(overrides);
    defaults
}
