use serde_json::{Value, json};
use test_support::{User, build_baby, build_feed, build_session};
use uuid::Uuid;

use crate::fixtures::start_app_with_baby;

#[derive(Clone, Copy)]
enum RecordType {
    Baby,
    Session,
    Feed,
}

/// Pushes one record with the fields in `overrides`, and returns its rejection code or null.
async fn push_record(
    user: &User,
    baby_id: Uuid,
    record_type: RecordType,
    overrides: Value,
) -> Value {
    let body = match record_type {
        RecordType::Baby => json!({ "baby": build_baby(baby_id, overrides) }),
        RecordType::Session => json!({ "sessions": [build_session(baby_id, overrides)] }),
        RecordType::Feed => json!({ "feeds": [build_feed(baby_id, overrides)] }),
    };
    user.sync(baby_id, body).await.expect_json(200)["rejected"][0]["code"].clone()
}

/// `values_by_field` maps each field name to the values to try, one record per value.
async fn assert_rejection_code(
    record_type: RecordType,
    values_by_field: Value,
    expected_code: Option<&str>,
) {
    let (_app, owner, baby_id) = start_app_with_baby().await;
    for (field, values) in values_by_field.as_object().unwrap() {
        for value in values.as_array().unwrap() {
            let code = push_record(&owner, baby_id, record_type, json!({ field: value })).await;
            assert_eq!(code.as_str(), expected_code, "{field} = {value}");
        }
    }
}

#[tokio::test]
async fn baby_fields_at_their_bounds_are_accepted() {
    let values = json!({
        "name": ["M", "👶".repeat(40), format!(" {} ", "a".repeat(40)), "O'Neil \"\\ <b>"],
        "birthDate": ["2000-01-01", "2100-12-31"],
        "gestationalWeeks": [22, 36, null],
        "recommendationModel": ["standard", "adaptive"],
    });
    assert_rejection_code(RecordType::Baby, values, None).await;
}

#[tokio::test]
async fn invalid_baby_fields_are_rejected() {
    let values = json!({
        "name": ["", "  ", "a".repeat(41), "Mi\0a", 7, null],
        "birthDate": ["1999-12-31", "2101-01-01", "+99999-01-01", "2026-02-30"],
        "gestationalWeeks": [21, 37, 30.5, "30"],
        "recommendationModel": ["other"],
    });
    assert_rejection_code(RecordType::Baby, values, Some("invalidField")).await;
}

#[tokio::test]
async fn session_fields_at_their_bounds_are_accepted() {
    let values = json!({
        "kind": ["nap", "night"],
        "end": [null, "2026-05-01T13:00:01Z", "2026-05-02T05:00:00Z"],
        "ease": ["easy", "effort", "hard", null],
        "mood": ["calm", "fussy", null],
        "source": ["tap", "voice", "manual"],
        "utcOffsetMin": [-840, 840, null],
        "updatedAt": ["2000-01-01T00:00:00Z", "2100-12-31T23:59:59.999Z"],
    });
    assert_rejection_code(RecordType::Session, values, None).await;
}

#[tokio::test]
async fn invalid_session_fields_are_rejected() {
    let values = json!({
        "id": ["7"],
        "kind": ["Nap", null],
        "start": ["99999-01-01T00:00:00Z", "2026-05-01T13:00:00", "2026-05-01", 1_777_640_400],
        "suggestedWindowEnd": ["2101-01-01T00:00:00Z"],
        "utcOffsetMin": [-841, 841, 1e300],
        "updatedAt": ["1999-12-31T23:59:59.999Z", null],
        "deleted": [0, null],
    });
    assert_rejection_code(RecordType::Session, values, Some("invalidField")).await;
}

#[tokio::test]
async fn feed_fields_at_their_bounds_are_accepted() {
    let values = json!({
        "type": ["breastLeft", "breastRight", "breastBoth", "bottle", "other"],
        "amountMl": [1, 1000, null],
        "durationMin": [1, 240, null],
    });
    assert_rejection_code(RecordType::Feed, values, None).await;
}

#[tokio::test]
async fn invalid_feed_fields_are_rejected() {
    let values =
        json!({ "type": ["cup"], "amountMl": [0, 1001, u64::MAX], "durationMin": [0, 241] });
    assert_rejection_code(RecordType::Feed, values, Some("invalidField")).await;
}

#[tokio::test]
async fn session_must_end_after_its_start() {
    let values = json!({ "end": ["2026-05-01T13:00:00Z", "2026-05-01T12:00:00Z"] });
    assert_rejection_code(RecordType::Session, values, Some("endNotAfterStart")).await;
}

#[tokio::test]
async fn session_over_16_hours_is_rejected() {
    let values = json!({ "end": ["2026-05-02T05:00:01Z"] });
    assert_rejection_code(RecordType::Session, values, Some("sessionTooLong")).await;
}

#[tokio::test]
async fn record_of_another_baby_is_rejected() {
    let (_app, owner, baby_id) = start_app_with_baby().await;
    let other_baby_id = owner.create_baby().await;

    for (record_type, field) in
        [(RecordType::Baby, "id"), (RecordType::Session, "babyId"), (RecordType::Feed, "babyId")]
    {
        let code = push_record(&owner, baby_id, record_type, json!({ field: other_baby_id })).await;
        assert_eq!(code, "babyMismatch");
    }
}

#[tokio::test]
async fn deleted_baby_is_rejected() {
    assert_rejection_code(RecordType::Baby, json!({ "deleted": [true] }), Some("babyDeleted"))
        .await;
}

#[tokio::test]
async fn valid_records_apply_beside_a_rejected_one() {
    let (_app, owner, baby_id) = start_app_with_baby().await;
    let sessions = [json!({ "id": "incomplete" }), build_session(baby_id, json!({}))];

    let page = owner.push_sessions(baby_id, &sessions).await;

    assert_eq!(page["rejected"], json!([{ "id": "incomplete", "code": "invalidField" }]));
    assert_eq!(page["sessions"], json!([sessions[1]]));
}

#[tokio::test]
async fn record_without_an_id_fails_the_request() {
    let (_app, owner, baby_id) = start_app_with_baby().await;

    owner.sync(baby_id, json!({ "feeds": [{}] })).await.assert_error(400, "invalidRequest");
}

#[tokio::test]
async fn unknown_field_is_not_stored() {
    let (_app, owner, baby_id) = start_app_with_baby().await;
    let session = build_session(baby_id, json!({ "location": "home" }));

    let page = owner.push_sessions(baby_id, &[session]).await;

    assert!(!page["sessions"][0].as_object().unwrap().contains_key("location"));
}
