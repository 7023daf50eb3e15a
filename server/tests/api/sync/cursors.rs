use serde_json::json;
use test_support::build_sessions;

use crate::fixtures::start_app_with_baby;

/// The restore step in docs/deployment.md.
const CHANGE_EPOCH_SQL: &str = "UPDATE database_epoch SET epoch = gen_random_uuid()";

#[tokio::test]
async fn malformed_cursor_returns_400() {
    let (_app, owner, baby_id) = start_app_with_baby().await;
    let page = owner.pull_first_page(baby_id).await;
    let overflowing_cursor = page["cursor"].as_str().unwrap().to_owned() + &"9".repeat(20);

    for cursor in ["", "7", "a.b.c", "\0.1.1", &overflowing_cursor] {
        let response = owner.sync(baby_id, json!({ "cursor": cursor })).await;
        response.assert_error(400, "invalidCursor");
    }
}

#[tokio::test]
async fn cursor_from_before_a_restore_returns_409_without_applying_the_push() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let cursor = &owner.pull_first_page(baby_id).await["cursor"];
    app.database.execute(CHANGE_EPOCH_SQL).await;

    let body = json!({ "cursor": cursor, "sessions": build_sessions(baby_id, 1) });
    let response = owner.sync(baby_id, body).await;

    response.assert_error(409, "cursorConflict");
    assert_eq!(owner.pull_first_page(baby_id).await["sessions"], json!([]));
}

#[tokio::test]
async fn cursor_ahead_of_the_counter_returns_409() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let cursor = &owner.push_sessions(baby_id, &build_sessions(baby_id, 1)).await["cursor"];
    app.database.execute("UPDATE babies SET revision = revision - 1").await;

    let response = owner.sync(baby_id, json!({ "cursor": cursor })).await;

    response.assert_error(409, "cursorConflict");
}
