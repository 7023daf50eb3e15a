use serde_json::json;
use test_support::{Deployment, build_feed, build_session, build_sessions, build_sync_body};

use crate::fixtures::{EMAIL, count_items, start_app_with_baby, start_app_with_settings};

const ONE_MEBIBYTE: usize = 1_048_576;

/// Leaves out the publisher's statements, which run after the response.
fn count_logged_statements(app: &Deployment) -> usize {
    let log = app.server.read_log();
    log.lines()
        .filter(|line| {
            line.contains("sqlx::query") && line.ends_with('}') && !line.contains("pg_notify")
        })
        .count()
}

#[tokio::test]
async fn request_with_1001_records_returns_413() {
    let (_app, owner, baby_id) = start_app_with_baby().await;
    let feeds = [build_feed(baby_id, json!({}))];

    let body = json!({ "sessions": build_sessions(baby_id, 1000), "feeds": feeds });

    owner.sync(baby_id, body).await.assert_error(413, "payloadTooLarge");
}

#[tokio::test]
async fn body_is_limited_to_1_mebibyte() {
    let (_app, owner, baby_id) = start_app_with_baby().await;

    for (byte_count, expected_status) in [(ONE_MEBIBYTE, 200), (ONE_MEBIBYTE + 1, 413)] {
        let mut body = build_sync_body(baby_id, json!({})).to_string().into_bytes();
        body.resize(byte_count, b' ');
        let response = owner.post_bytes("/sync", "application/json", body).await;
        response.assert_status(expected_status);
    }
}

#[tokio::test]
async fn record_beyond_200000_is_rejected() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    app.database.execute("UPDATE babies SET record_count = 199998").await;
    let sessions = build_sessions(baby_id, 3);
    owner.push_sessions(baby_id, &sessions[..1]).await;

    let page = owner.push_sessions(baby_id, &sessions).await;

    assert_eq!(page["sessions"], json!(sessions[..2]));
    assert_eq!(
        page["rejected"],
        json!([{ "id": sessions[2]["id"], "code": "recordLimitReached" }])
    );
}

#[tokio::test]
async fn record_can_be_edited_at_the_limit_without_being_counted_again() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let mut sessions = [build_session(baby_id, json!({}))];
    owner.push_sessions(baby_id, &sessions).await;
    app.database.execute("UPDATE babies SET record_count = 200000").await;

    sessions[0]["updatedAt"] = json!("2026-06-01T00:00:00.000Z");
    let page = owner.push_sessions(baby_id, &sessions).await;

    assert_eq!(page["sessions"], json!(sessions));
    assert_eq!(app.database.query_integer("SELECT record_count FROM babies").await, 200_000);
}

#[tokio::test]
async fn push_takes_three_statements_for_1_and_for_1000_records() {
    let settings = [("RUST_LOG", "info,sqlx::query=debug"), ("DATABASE_POOL_SIZE", "1")];
    let app = start_app_with_settings(&settings).await;
    let owner = app.sign_in(EMAIL).await;
    let baby_id = owner.create_baby().await;

    for (record_count, expected_total) in [(1, 1), (1000, 1001)] {
        let initial_count = count_logged_statements(&app);
        let page = owner.push_sessions(baby_id, &build_sessions(baby_id, record_count)).await;

        assert_eq!(count_items(&page["sessions"]), expected_total);
        assert_eq!(count_logged_statements(&app) - initial_count, 3);
    }
}
