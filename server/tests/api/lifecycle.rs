//! Start-up and shutdown.

use std::time::Duration;

use sqlx::Connection;
use test_support::{LiveEvent, wait_until};

use crate::fixtures::{EMAIL, start_app, start_app_with_baby, start_app_with_settings};

/// During shutdown, an Actix worker checks once a second whether it is idle.
const IDLE_WORKER_STOP_DELAY: Duration = Duration::from_secs(3);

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
async fn sigterm_lets_a_request_in_flight_finish_after_other_workers_have_stopped() {
    let app = start_app_with_settings(&[("DATABASE_POOL_SIZE", "8")]).await;
    // Makes the first worker open a database connection, which stops working with that worker.
    app.database.terminate_connections().await;
    wait_until("the listener reconnects", async || {
        app.server.find_log_entries("notification listener connected").len() == 2
    })
    .await;
    let owner = app.sign_in(EMAIL).await;
    let user_on_second_worker = owner.with_server(&app.server);
    let lock_holder = app.database.begin_transaction("LOCK auth_sessions").await;
    let stop_during_request = async {
        app.database.wait_for_blocked_query().await;
        app.server.send_sigterm().await;
        tokio::time::sleep(IDLE_WORKER_STOP_DELAY).await;
        lock_holder.close().await.unwrap();
    };

    let (response, ()) = tokio::join!(user_on_second_worker.get("/babies"), stop_during_request);

    response.assert_status(200);
}
