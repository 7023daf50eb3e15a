use serde_json::json;
use test_support::{build_baby, build_feed, build_session, build_sessions};

use crate::fixtures::{add_partner, count_items, start_app_with_baby};

#[tokio::test]
async fn partner_pulls_each_record_type_unchanged() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let partner = add_partner(&app, &owner, baby_id).await;
    let sessions = json!([build_session(baby_id, json!({}))]);
    let feeds = json!([build_feed(baby_id, json!({}))]);
    owner.sync(baby_id, json!({ "sessions": sessions, "feeds": feeds })).await;

    let page = partner.pull_first_page(baby_id).await;

    assert_eq!(page["baby"], build_baby(baby_id, json!({})));
    assert_eq!(page["sessions"], sessions);
    assert_eq!(page["feeds"], feeds);
}

#[tokio::test]
async fn name_with_json_syntax_is_returned_as_text() {
    let (_app, owner, baby_id) = start_app_with_baby().await;
    let fields = json!({ "name": "\"},{\\\n<b>Zoë", "updatedAt": "2026-06-01T00:00:00.000Z" });

    let response = owner.sync(baby_id, json!({ "baby": build_baby(baby_id, fields) })).await;

    assert_eq!(response.expect_json(200)["baby"]["name"], "\"},{\\\n<b>Zoë");
}

#[tokio::test]
async fn pull_without_changes_is_empty() {
    let (_app, owner, baby_id) = start_app_with_baby().await;
    let cursor = &owner.push_sessions(baby_id, &build_sessions(baby_id, 1)).await["cursor"];

    let page = owner.pull_page(baby_id, cursor).await;

    let expected = json!({
        "cursor": cursor,
        "hasMore": false,
        "baby": null,
        "sessions": [],
        "feeds": [],
        "rejected": [],
    });
    assert_eq!(page, expected);
}

#[tokio::test]
async fn pull_returns_only_changes_after_the_cursor() {
    let (_app, owner, baby_id) = start_app_with_baby().await;
    let cursor = &owner.push_sessions(baby_id, &build_sessions(baby_id, 2)).await["cursor"];
    let later_sessions = build_sessions(baby_id, 2);
    owner.push_sessions(baby_id, &later_sessions).await;

    let page = owner.pull_page(baby_id, cursor).await;

    assert_eq!(page["sessions"], json!(later_sessions));
}

#[tokio::test]
async fn response_pages_at_2000_records() {
    let (_app, owner, baby_id) = start_app_with_baby().await;
    let sessions = build_sessions(baby_id, 2000);
    owner.push_sessions(baby_id, &sessions[..1000]).await;

    let first_page = owner.push_sessions(baby_id, &sessions[1000..]).await;
    let second_page = owner.pull_page(baby_id, &first_page["cursor"]).await;

    // The profile is the first of the 2,001 records.
    assert_eq!(count_items(&first_page["sessions"]), 1999);
    assert_eq!(first_page["hasMore"], true);
    assert_eq!(second_page["sessions"], json!([sessions[1999]]));
    assert_eq!(second_page["hasMore"], false);
}

#[tokio::test]
async fn winner_beyond_the_page_does_not_advance_the_cursor() {
    let (_app, owner, baby_id) = start_app_with_baby().await;
    let sessions = build_sessions(baby_id, 2002);
    for batch in sessions.chunks(1000) {
        owner.push_sessions(baby_id, batch).await;
    }

    let first_page = owner.push_sessions(baby_id, &sessions[2001..]).await;
    let second_page = owner.pull_page(baby_id, &first_page["cursor"]).await;

    assert_eq!(first_page["sessions"][1998], sessions[2001]);
    assert_eq!(second_page["sessions"], json!(sessions[1998..]));
}
