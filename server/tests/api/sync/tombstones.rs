use serde_json::{Value, json};
use sqlx::Executor;
use test_support::{Deployment, build_session, build_sessions};
use uuid::Uuid;

use crate::fixtures::{count_items, start_app_with_baby};
use crate::replica::Replica;

const SESSION_ID: Uuid = Uuid::from_u128(1);

/// Its `updatedAt` is years old, which must not count as the age of the tombstone.
fn build_tombstone(baby_id: Uuid) -> Value {
    let fields =
        json!({ "id": SESSION_ID, "deleted": true, "updatedAt": "2020-01-01T00:00:00.000Z" });
    build_session(baby_id, fields)
}

async fn run_cleanup_after_days(app: &Deployment, day_count: u32) {
    let sql = format!("UPDATE records SET deleted_at = deleted_at - interval '{day_count} days'");
    app.database.execute(&sql).await;
    app.run_cleanup().await;
}

#[tokio::test]
async fn tombstone_is_delivered_after_179_days() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let cursor = &owner.pull_first_page(baby_id).await["cursor"];
    owner.push_sessions(baby_id, &[build_tombstone(baby_id)]).await;

    run_cleanup_after_days(&app, 179).await;

    let page = owner.pull_page(baby_id, cursor).await;
    assert_eq!(page["sessions"], json!([build_tombstone(baby_id)]));
}

#[tokio::test]
async fn only_tombstones_are_purged_after_180_days() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let sessions = [build_tombstone(baby_id), build_session(baby_id, json!({}))];
    owner.push_sessions(baby_id, &sessions).await;

    run_cleanup_after_days(&app, 180).await;

    let page = owner.pull_first_page(baby_id).await;
    assert_eq!(page["sessions"], json!([sessions[1]]));
}

#[tokio::test]
async fn purged_tombstone_no_longer_counts_against_the_record_limit() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    owner.push_sessions(baby_id, &[build_tombstone(baby_id)]).await;

    run_cleanup_after_days(&app, 180).await;

    assert_eq!(app.database.query_integer("SELECT record_count FROM babies").await, 1);
}

#[tokio::test]
async fn restored_record_is_not_purged() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    owner.push_sessions(baby_id, &[build_tombstone(baby_id)]).await;
    let restored = [build_session(baby_id, json!({ "id": SESSION_ID }))];
    owner.push_sessions(baby_id, &restored).await;

    run_cleanup_after_days(&app, 180).await;

    let page = owner.pull_first_page(baby_id).await;
    assert_eq!(page["sessions"], json!(restored));
}

#[tokio::test]
async fn cursor_that_missed_a_purged_tombstone_returns_410_without_applying_the_push() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let cursor = &owner.pull_first_page(baby_id).await["cursor"];
    owner.push_sessions(baby_id, &[build_tombstone(baby_id)]).await;
    run_cleanup_after_days(&app, 180).await;

    let body = json!({ "cursor": cursor, "sessions": build_sessions(baby_id, 1) });
    let response = owner.sync(baby_id, body).await;

    response.assert_error(410, "cursorExpired");
    assert_eq!(count_items(&owner.pull_first_page(baby_id).await["sessions"]), 0);
}

#[tokio::test]
async fn cursor_that_received_the_tombstone_stays_valid() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let cursor = &owner.push_sessions(baby_id, &[build_tombstone(baby_id)]).await["cursor"];

    run_cleanup_after_days(&app, 180).await;

    owner.sync(baby_id, json!({ "cursor": cursor })).await.assert_status(200);
}

#[tokio::test]
async fn first_pull_pages_past_a_purged_tombstone() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    for _ in 0..2 {
        owner.push_sessions(baby_id, &build_sessions(baby_id, 1000)).await;
    }
    owner.push_sessions(baby_id, &[build_tombstone(baby_id)]).await;
    run_cleanup_after_days(&app, 180).await;

    let mut replica = Replica::new(baby_id);
    replica.sync(&owner).await.unwrap();

    assert_eq!(replica.sessions.len(), 2000);
}

#[tokio::test]
async fn first_pull_continues_after_a_purge_between_its_pages() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let sessions = build_sessions(baby_id, 2000);
    for batch in sessions.chunks(1000) {
        owner.push_sessions(baby_id, batch).await;
    }
    owner.push_sessions(baby_id, &[build_tombstone(baby_id)]).await;
    let first_page = owner.pull_first_page(baby_id).await;

    run_cleanup_after_days(&app, 180).await;

    let second_page = owner.pull_page(baby_id, &first_page["cursor"]).await;
    assert_eq!(second_page["sessions"], json!([sessions[1999]]));
}

#[tokio::test]
async fn purge_during_a_sync_returns_410() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let cursor = &owner.pull_first_page(baby_id).await["cursor"];
    owner.push_sessions(baby_id, &[build_tombstone(baby_id)]).await;
    let mut purge =
        app.database.begin_transaction("UPDATE babies SET purged_revision = revision").await;
    let commit_during_sync = async {
        app.database.wait_for_blocked_query().await;
        purge.execute("COMMIT").await.unwrap();
    };

    let body = json!({ "cursor": cursor, "sessions": build_sessions(baby_id, 1) });
    let (response, ()) = tokio::join!(owner.sync(baby_id, body), commit_during_sync);

    response.assert_error(410, "cursorExpired");
}
