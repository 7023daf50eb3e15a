use std::net::TcpListener;

use serde_json::json;
use test_support::{Deployment, LiveEvent, build_sessions, wait_until};

use crate::fixtures::{EMAIL, start_app, start_app_with_baby, start_app_with_settings};

async fn start_database_outage(app: &Deployment) {
    app.database.set_connections_allowed(false).await;
    app.database.terminate_connections().await;
    wait_until("health reports the outage", async || {
        app.anonymous.get("/health").await.status == 503
    })
    .await;
}

#[tokio::test]
async fn database_outage_returns_503_with_retry_after() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    start_database_outage(&app).await;

    let response = owner.sync(baby_id, json!({})).await;

    response.assert_error(503, "unavailable");
    assert_eq!(response.get_header("Retry-After"), Some("5"));
}

#[tokio::test]
async fn server_recovers_from_a_database_outage() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    start_database_outage(&app).await;

    app.database.set_connections_allowed(true).await;

    wait_until("sync succeeds", async || owner.sync(baby_id, json!({})).await.status == 200).await;
}

#[tokio::test]
async fn socket_is_told_to_pull_when_the_listener_reconnects() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let mut socket = owner.open_subscribed_socket().await;

    app.database.terminate_connections().await;

    assert_eq!(socket.receive_event().await, LiveEvent::Changed(baby_id));
}

#[tokio::test]
async fn socket_receives_changes_after_the_listener_reconnects() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let mut socket = owner.open_subscribed_socket().await;
    app.database.terminate_connections().await;
    socket.receive_event().await;

    owner.push_sessions(baby_id, &build_sessions(baby_id, 1)).await;

    assert_eq!(socket.receive_event().await, LiveEvent::Changed(baby_id));
}

#[tokio::test]
async fn revocation_that_the_listener_missed_closes_the_socket() {
    let (app, owner, _) = start_app_with_baby().await;
    let mut socket = owner.open_subscribed_socket().await;
    app.database.execute("DELETE FROM auth_sessions").await;

    app.database.terminate_connections().await;

    assert_eq!(socket.receive_event().await, LiveEvent::Closed(4401));
}

#[tokio::test]
async fn smtp_outage_returns_503() {
    let app = start_app().await;
    app.mail.set_failing(true);

    app.request_code(EMAIL).await.assert_error(503, "unavailable");
}

#[tokio::test]
async fn unresponsive_smtp_server_returns_503() {
    let unresponsive_server = TcpListener::bind("127.0.0.1:0").unwrap();
    let smtp_url = format!("smtp://{}", unresponsive_server.local_addr().unwrap());
    let app = start_app_with_settings(&[("SMTP_URL", &smtp_url)]).await;

    app.request_code(EMAIL).await.assert_error(503, "unavailable");
}

#[tokio::test]
async fn retries_during_an_smtp_outage_do_not_count_against_the_address() {
    let app = start_app().await;
    app.mail.set_failing(true);
    for _ in 0..10 {
        app.request_code(EMAIL).await;
    }

    app.mail.set_failing(false);

    app.request_code(EMAIL).await.assert_status(204);
}

#[tokio::test]
async fn failed_delivery_leaves_the_previous_code_valid() {
    let app = start_app().await;
    let code = app.obtain_code(EMAIL).await;
    app.mail.set_failing(true);
    app.request_code(EMAIL).await;

    app.verify_code(EMAIL, &code).await.assert_status(200);
}
