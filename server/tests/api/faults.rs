//! Faults during concurrent syncs. Each is injected after a number of acknowledged pushes, not
//! after a delay, so the tests do the same work on a fast and on a loaded machine.

use std::cell::Cell;

use chrono::{SecondsFormat, Utc};
use futures_util::future::join_all;
use serde_json::json;
use test_support::{User, build_session, wait_until};
use uuid::Uuid;

use crate::fixtures::start_app_with_baby;
use crate::replica::{Replica, SyncFailure};

const REPLICA_COUNT: usize = 4;
const FAULT_COUNT: usize = 5;
const PUSHES_BETWEEN_FAULTS: usize = 20;
const CONTENDED_SESSION_ID: Uuid = Uuid::from_u128(1);

/// Adds a session, and edits the one that all replicas edit, unless a failed push is still pending.
async fn edit_and_sync(
    replica: &mut Replica,
    user: &User,
    push_count: &Cell<usize>,
) -> Result<(), SyncFailure> {
    if replica.outbox.is_empty() {
        let now = Utc::now().to_rfc3339_opts(SecondsFormat::Millis, true);
        let edits = [json!({}), json!({ "id": CONTENDED_SESSION_ID, "updatedAt": now })];
        replica.outbox.extend(edits.map(|fields| build_session(replica.baby_id, fields)));
    }
    replica.sync(user).await?;
    push_count.update(|count| count + 1);
    Ok(())
}

async fn wait_for_pushes(push_count: &Cell<usize>) {
    let target_count = push_count.get() + PUSHES_BETWEEN_FAULTS;
    wait_until("enough pushes are acknowledged", async || push_count.get() >= target_count).await;
}

async fn assert_converged_without_loss(replicas: &mut [Replica], user: &User) {
    // The first pass empties every outbox, and the second pulls the results.
    for _ in 0..2 {
        for replica in replicas.iter_mut() {
            wait_until("sync succeeds", async || replica.sync(user).await.is_ok()).await;
        }
    }
    let mut new_replica = Replica::new(replicas[0].baby_id);
    wait_until("sync succeeds", async || new_replica.sync(user).await.is_ok()).await;

    for replica in replicas {
        for session in &replica.acknowledged {
            assert!(new_replica.has_version(session), "lost {session}");
        }
        assert_eq!(replica.sessions, new_replica.sessions);
    }
}

#[tokio::test]
async fn killing_the_server_loses_no_acknowledged_record() {
    let (mut app, mut owner, baby_id) = start_app_with_baby().await;
    let mut replicas = [baby_id; REPLICA_COUNT].map(Replica::new);
    let push_count = Cell::new(0);

    for _ in 0..FAULT_COUNT {
        let writers = replicas.iter_mut().map(async |replica| {
            while edit_and_sync(replica, &owner, &push_count).await
                != Err(SyncFailure::ConnectionFailed)
            {}
        });
        let kill_server = async {
            wait_for_pushes(&push_count).await;
            app.server.kill().await;
        };
        tokio::join!(join_all(writers), kill_server);
        app.server = app.start_instance().await;
        owner = owner.with_server(&app.server);
    }

    assert_converged_without_loss(&mut replicas, &owner).await;
}

#[tokio::test]
async fn terminating_database_connections_loses_no_acknowledged_record() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let mut replicas = [baby_id; REPLICA_COUNT].map(Replica::new);
    let (push_count, failure_count, is_finished) = (Cell::new(0), Cell::new(0), Cell::new(false));

    let writers = replicas.iter_mut().map(async |replica| {
        while !is_finished.get() {
            if let Err(failure) = edit_and_sync(replica, &owner, &push_count).await {
                assert_eq!(failure, SyncFailure::Unavailable);
                failure_count.update(|count| count + 1);
            }
        }
    });
    let terminate_connections = async {
        for _ in 0..FAULT_COUNT {
            wait_for_pushes(&push_count).await;
            app.database.terminate_connections().await;
        }
        is_finished.set(true);
    };
    tokio::join!(join_all(writers), terminate_connections);

    assert_ne!(failure_count.get(), 0, "no fault reached a request");
    assert_converged_without_loss(&mut replicas, &owner).await;
}
