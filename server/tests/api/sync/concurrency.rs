use std::cell::Cell;

use futures_util::future::join_all;
use serde_json::json;
use sqlx::Executor;
use test_support::{build_session, build_sessions};
use uuid::Uuid;

use crate::fixtures::start_app_with_baby;
use crate::replica::Replica;

#[tokio::test]
async fn paging_reader_misses_no_record_of_concurrent_writers() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let second_instance = app.start_instance().await;
    for _ in 0..2 {
        owner.push_sessions(baby_id, &build_sessions(baby_id, 1000)).await;
    }
    let servers = [&app.server, &app.server, &second_instance, &second_instance];
    let active_writer_count = Cell::new(servers.len());
    let writers = servers.map(async |server| {
        let (user, mut replica) = (owner.with_server(server), Replica::new(baby_id));
        for _ in 0..25 {
            replica.outbox = build_sessions(baby_id, 3);
            replica.sync(&user).await.unwrap();
        }
        active_writer_count.update(|count| count - 1);
    });
    let mut reader = Replica::new(baby_id);
    let read_continuously = async {
        while active_writer_count.get() > 0 {
            reader.sync(&owner).await.unwrap();
        }
    };

    tokio::join!(join_all(writers), read_continuously);
    reader.sync(&owner).await.unwrap();

    assert_eq!(reader.sessions.len(), 2300);
}

#[tokio::test]
async fn latest_of_concurrent_edits_wins() {
    let (_app, owner, baby_id) = start_app_with_baby().await;
    let session_id = Uuid::new_v4();
    let versions = [3, 9, 1, 7, 5, 2, 8, 4].map(|second| {
        let updated_at = format!("2026-05-01T15:00:0{second}.000Z");
        [build_session(baby_id, json!({ "id": session_id, "updatedAt": updated_at }))]
    });

    join_all(versions.iter().map(|version| owner.push_sessions(baby_id, version))).await;

    let page = owner.pull_first_page(baby_id).await;
    assert_eq!(page["sessions"][0]["updatedAt"], "2026-05-01T15:00:09.000Z");
}

#[tokio::test]
async fn concurrent_retries_count_each_record_once() {
    let (app, owner, baby_id) = start_app_with_baby().await;

    for _ in 0..5 {
        let sessions = build_sessions(baby_id, 20);
        join_all((0..4).map(|_| owner.push_sessions(baby_id, &sessions))).await;
    }

    assert_eq!(app.database.query_integer("SELECT record_count FROM babies").await, 101);
}

#[tokio::test]
async fn pull_does_not_wait_for_the_lock_of_a_writer() {
    let (app, owner, baby_id) = start_app_with_baby().await;

    let _lock_holder = app.database.begin_transaction("SELECT FROM babies FOR UPDATE").await;

    owner.sync(baby_id, json!({})).await.assert_status(200);
}

#[tokio::test]
async fn push_that_races_with_an_erasure_is_not_acknowledged() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let mut erasure = app.database.begin_transaction("DELETE FROM babies").await;
    let commit_during_push = async {
        app.database.wait_for_blocked_query().await;
        erasure.execute("COMMIT").await.unwrap();
    };

    let push = owner.sync(baby_id, json!({ "sessions": build_sessions(baby_id, 1) }));
    let (response, ()) = tokio::join!(push, commit_during_push);

    response.assert_error(403, "notMember");
}

#[tokio::test]
async fn pull_that_races_with_an_erasure_returns_403() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    // The table lock pauses the request between its access check and its pull.
    let mut erasure = app.database.begin_transaction("LOCK records; DELETE FROM babies").await;
    let commit_during_pull = async {
        app.database.wait_for_blocked_query().await;
        erasure.execute("COMMIT").await.unwrap();
    };

    let (response, ()) = tokio::join!(owner.sync(baby_id, json!({})), commit_during_pull);

    response.assert_error(403, "notMember");
}
