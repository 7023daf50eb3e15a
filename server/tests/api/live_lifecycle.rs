//! Authentication, heartbeats and closing of the live socket.

use jsonwebtoken::dangerous::insecure_decode;
use serde_json::Value;
use test_support::{LiveEvent, LiveSocket, build_sessions, sign_token};

use crate::fixtures::{EMAIL, start_app, start_app_with_baby, start_app_with_settings};

const SHORT_HEARTBEAT: (&str, &str) = ("HEARTBEAT_INTERVAL_SECONDS", "2");

async fn send_first_message(text: &str) -> LiveEvent {
    let app = start_app().await;
    let mut socket = LiveSocket::connect(&app.server.address).await;
    socket.send_text(text).await;
    socket.receive_event().await
}

#[tokio::test]
async fn invalid_token_closes_with_4401() {
    assert_eq!(send_first_message(r#"{"token":"a.b.c"}"#).await, LiveEvent::Closed(4401));
}

#[tokio::test]
async fn malformed_first_message_closes_with_4400() {
    assert_eq!(send_first_message("hello").await, LiveEvent::Closed(4400));
}

#[tokio::test]
async fn oversized_message_closes_with_4400() {
    let text = format!(r#"{{"token":"{}"}}"#, "a".repeat(5000));

    assert_eq!(send_first_message(&text).await, LiveEvent::Closed(4400));
}

#[tokio::test]
async fn missing_token_closes_with_4408() {
    let app = start_app_with_settings(&[SHORT_HEARTBEAT]).await;

    let mut socket = LiveSocket::connect(&app.server.address).await;

    assert_eq!(socket.receive_event().await, LiveEvent::Closed(4408));
}

#[tokio::test]
async fn revoked_token_cannot_open_a_socket() {
    let (_app, owner, _) = start_app_with_baby().await;
    owner.log_out().await;

    let mut socket = owner.open_socket().await;

    assert_eq!(socket.receive_event().await, LiveEvent::Closed(4401));
}

#[tokio::test]
async fn logout_closes_the_socket_on_another_instance() {
    let (app, owner, _) = start_app_with_baby().await;
    let second_instance = app.start_instance().await;
    let mut socket = owner.with_server(&second_instance).open_subscribed_socket().await;

    owner.log_out().await;

    assert_eq!(socket.receive_event().await, LiveEvent::Closed(4401));
}

#[tokio::test]
async fn logout_leaves_the_socket_of_another_token_open() {
    let (app, phone, baby_id) = start_app_with_baby().await;
    let tablet = app.sign_in(EMAIL).await;
    let mut socket = tablet.open_subscribed_socket().await;

    phone.log_out().await;
    tablet.push_sessions(baby_id, &build_sessions(baby_id, 1)).await;

    assert_eq!(socket.receive_event().await, LiveEvent::Changed(baby_id));
}

#[tokio::test]
async fn account_deletion_closes_the_socket() {
    let (_app, owner, _) = start_app_with_baby().await;
    let mut socket = owner.open_subscribed_socket().await;

    owner.delete_account().await;

    assert_eq!(socket.receive_event().await, LiveEvent::Closed(4401));
}

#[tokio::test]
async fn token_that_expires_closes_its_socket() {
    let app = start_app_with_settings(&[SHORT_HEARTBEAT]).await;
    let mut owner = app.sign_in(EMAIL).await;
    owner.create_baby().await;
    let mut claims: Value = insecure_decode(owner.token.as_deref().unwrap()).unwrap().claims;
    claims["exp"] = (jsonwebtoken::get_current_timestamp() + 1).into();
    owner.client = owner.with_token(&sign_token(&claims));

    let mut socket = owner.open_subscribed_socket().await;

    assert_eq!(socket.receive_event().await, LiveEvent::Closed(4401));
}

#[tokio::test]
async fn client_that_answers_pings_stays_connected() {
    let app = start_app_with_settings(&[SHORT_HEARTBEAT]).await;

    let mut socket = app.sign_in(EMAIL).await.open_socket().await;

    for _ in 0..3 {
        assert!(socket.receive_message().await.is_ping());
    }
}

#[tokio::test]
async fn two_unanswered_pings_end_the_connection() {
    const PING_FRAME: &[u8] = b"\x89\x00";
    const CLOSE_4408_FRAME: &[u8] = b"\x88\x02\x11\x38";
    let app = start_app_with_settings(&[SHORT_HEARTBEAT]).await;
    let mut socket = app.sign_in(EMAIL).await.open_socket().await;

    let bytes = socket.read_raw_bytes_to_end().await;

    assert_eq!(bytes, [PING_FRAME, PING_FRAME, CLOSE_4408_FRAME].concat());
}
