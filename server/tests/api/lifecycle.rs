//! Start-up and shutdown.

use std::time::Duration;

use sqlx::Connection;
use test_support::{LiveEvent, build_sessions};

use crate::fixtures::{count_items, start_app, start_app_with_baby};

#[tokio::test]
async fn missing_variable_stops_the_start() {
    let app = start_app().await;

    let error = app.get_startup_error(&[("JWT_SECRET", "")]).await;

    assert!(error.starts_with("Error: JWT_SECRET is required"), "{error}");
}

#[tokio::test]
async fn unavailable_database_stops_the_start() {
    let app = start_app().await;
    app.database.set_connections_allowed(false).await;

    let error = app.get_startup_error(&[]).await;

    assert!(error.contains("DATABASE_URL"), "{error}");
}

#[tokio::test]
async fn unusable_report_directory_stops_the_start() {
    let app = start_app().await;
    let file_path = app.report_directory.path().join("file");
    std::fs::write(&file_path, "").unwrap();

    let error = app.get_startup_error(&[("REPORT_DIRECTORY", file_path.to_str().unwrap())]).await;

    assert!(error.contains("REPORT_DIRECTORY is not writable"), "{error}");
}

#[tokio::test]
async fn address_in_use_stops_the_start() {
    let app = start_app().await;

    let error = app.get_startup_error(&[("BIND_ADDRESS", &app.server.address)]).await;

    assert!(error.contains("cannot listen on BIND_ADDRESS"), "{error}");
}

#[tokio::test]
async fn sigterm_closes_sockets_and_exits_with_0() {
    let (mut app, owner, _) = start_app_with_baby().await;
    let mut socket = owner.open_subscribed_socket().await;

    app.server.send_sigterm().await;

    assert_eq!(socket.receive_event().await, LiveEvent::Closed(1001));
    assert_eq!(app.server.wait_for_exit().await.code(), Some(0));
}

#[tokio::test]
async fn sigterm_lets_a_request_in_flight_finish() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let mut socket = owner.open_subscribed_socket().await;
    let lock_holder = app.database.begin_transaction("SELECT FROM babies FOR UPDATE").await;
    let stop_during_push = async {
        app.database.wait_for_blocked_query().await;
        app.server.send_sigterm().await;
        socket.receive_event().await;
        // Lets the idle workers stop, including the one that opened the database connection.
        tokio::time::sleep(Duration::from_secs(3)).await;
        lock_holder.close().await.unwrap();
    };

    let user_on_new_connection = owner.with_server(&app.server);
    let sessions = build_sessions(baby_id, 1);
    let push = user_on_new_connection.push_sessions(baby_id, &sessions);
    let (page, ()) = tokio::join!(push, stop_during_push);

    assert_eq!(count_items(&page["sessions"]), 1);
}
