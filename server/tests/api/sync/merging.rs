use serde_json::{Value, json};
use test_support::{build_baby, build_feed, build_session, build_sessions};
use uuid::Uuid;

use crate::fixtures::{count_items, start_app_with_baby};

const EARLIER: &str = "2026-05-01T15:00:00.000Z";
const LATER: &str = "2026-05-01T15:00:00.001Z";

/// Every version has the same session id.
fn build_version(baby_id: Uuid, mood: &str, updated_at: &str) -> Value {
    build_session(
        baby_id,
        json!({ "id": Uuid::from_u128(1), "mood": mood, "updatedAt": updated_at }),
    )
}

#[tokio::test]
async fn version_that_is_1_ms_newer_wins() {
    let (_app, owner, baby_id) = start_app_with_baby().await;
    owner.push_sessions(baby_id, &[build_version(baby_id, "calm", EARLIER)]).await;

    let page = owner.push_sessions(baby_id, &[build_version(baby_id, "fussy", LATER)]).await;

    assert_eq!(page["sessions"][0]["mood"], "fussy");
}

#[tokio::test]
async fn stored_version_stays_on_a_tie() {
    let (_app, owner, baby_id) = start_app_with_baby().await;
    owner.push_sessions(baby_id, &[build_version(baby_id, "calm", LATER)]).await;

    let page = owner.push_sessions(baby_id, &[build_version(baby_id, "fussy", LATER)]).await;

    assert_eq!(page["sessions"], json!([build_version(baby_id, "calm", LATER)]));
}

#[tokio::test]
async fn losing_push_returns_the_winner_from_before_the_cursor() {
    let (_app, owner, baby_id) = start_app_with_baby().await;
    let winners = [build_version(baby_id, "calm", LATER)];
    let cursor = &owner.push_sessions(baby_id, &winners).await["cursor"];

    let body = json!({ "cursor": cursor, "sessions": [build_version(baby_id, "fussy", EARLIER)] });
    let page = owner.sync(baby_id, body).await.expect_json(200);

    assert_eq!(page["sessions"], json!(winners));
}

#[tokio::test]
async fn losing_profile_returns_the_stored_profile() {
    let (_app, owner, baby_id) = start_app_with_baby().await;
    let cursor = &owner.pull_first_page(baby_id).await["cursor"];
    let baby = build_baby(baby_id, json!({ "name": "Zoë", "updatedAt": "2026-04-01T00:00:00Z" }));

    let response = owner.sync(baby_id, json!({ "cursor": cursor, "baby": baby })).await;

    assert_eq!(response.expect_json(200)["baby"]["name"], "Mia");
}

#[tokio::test]
async fn repeating_a_request_changes_nothing() {
    let (_app, owner, baby_id) = start_app_with_baby().await;
    let sessions = build_sessions(baby_id, 3);

    let first_page = owner.push_sessions(baby_id, &sessions).await;
    let second_page = owner.push_sessions(baby_id, &sessions).await;

    assert_eq!(second_page, first_page);
}

#[tokio::test]
async fn latest_version_in_one_request_wins() {
    let (_app, owner, baby_id) = start_app_with_baby().await;
    let versions = [("calm", EARLIER), ("fussy", LATER), ("calm", LATER), ("calm", EARLIER)]
        .map(|(mood, updated_at)| build_version(baby_id, mood, updated_at));

    let page = owner.push_sessions(baby_id, &versions).await;

    assert_eq!(page["sessions"], json!([versions[1]]));
}

#[tokio::test]
async fn same_id_under_another_baby_is_another_record() {
    let (_app, owner, baby_id) = start_app_with_baby().await;
    let other_baby_id = owner.create_baby().await;
    owner.push_sessions(baby_id, &[build_version(baby_id, "calm", EARLIER)]).await;

    owner.push_sessions(other_baby_id, &[build_version(other_baby_id, "fussy", LATER)]).await;

    assert_eq!(owner.pull_first_page(baby_id).await["sessions"][0]["mood"], "calm");
}

#[tokio::test]
async fn feed_with_the_id_of_the_baby_does_not_replace_the_profile() {
    let (_app, owner, baby_id) = start_app_with_baby().await;
    let feed = build_feed(baby_id, json!({ "id": baby_id, "updatedAt": LATER }));

    let response = owner.sync(baby_id, json!({ "feeds": [feed] })).await;

    assert_eq!(response.expect_json(200)["baby"]["name"], "Mia");
}

#[tokio::test]
async fn overlapping_sessions_are_all_kept() {
    let (_app, owner, baby_id) = start_app_with_baby().await;
    let sessions = [json!({}), json!({}), json!({ "end": null }), json!({ "end": null })]
        .map(|fields| build_session(baby_id, fields));

    let page = owner.push_sessions(baby_id, &sessions).await;

    assert_eq!(count_items(&page["sessions"]), 4);
}
