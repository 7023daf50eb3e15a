//! Who is told about which change.

use serde_json::json;
use test_support::{LiveEvent, LiveSocket, User, build_baby, build_sessions};
use uuid::Uuid;

use crate::fixtures::{add_partner, create_user, start_app_with_baby};

async fn push_change(user: &User, baby_id: Uuid) {
    user.push_sessions(baby_id, &build_sessions(baby_id, 1)).await;
}

/// Messages arrive in order, so if the next is for a later change, none was pending before it.
async fn assert_no_pending_message(user: &User, socket: &mut LiveSocket) {
    let sentinel_baby_id = user.create_baby().await;
    // The second sentinel covers a message published in the same batch as the first.
    for _ in 0..2 {
        push_change(user, sentinel_baby_id).await;
        assert_eq!(socket.receive_event().await, LiveEvent::Changed(sentinel_baby_id));
    }
}

#[tokio::test]
async fn new_socket_is_told_to_pull_each_baby() {
    let (_app, owner, first_baby_id) = start_app_with_baby().await;
    let second_baby_id = owner.create_baby().await;

    let mut socket = owner.open_socket().await;

    let events = [socket.receive_event().await, socket.receive_event().await];
    assert!(events.contains(&LiveEvent::Changed(first_baby_id)));
    assert!(events.contains(&LiveEvent::Changed(second_baby_id)));
}

#[tokio::test]
async fn change_through_one_instance_reaches_a_socket_on_another() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let second_instance = app.start_instance().await;
    let partner = add_partner(&app, &owner, baby_id).await.with_server(&second_instance);
    let mut socket = partner.open_subscribed_socket().await;

    push_change(&owner, baby_id).await;

    assert_eq!(socket.receive_event().await, LiveEvent::Changed(baby_id));
}

#[tokio::test]
async fn change_is_readable_when_its_message_arrives() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let partner = add_partner(&app, &owner, baby_id).await;
    let mut socket = partner.open_subscribed_socket().await;
    let baby = build_baby(baby_id, json!({ "name": "Zoë", "updatedAt": "2026-06-01T00:00:00Z" }));
    let pull_on_message = async {
        socket.receive_event().await;
        partner.pull_first_page(baby_id).await
    };

    let (_, page) = tokio::join!(owner.sync(baby_id, json!({ "baby": baby })), pull_on_message);

    assert_eq!(page["baby"]["name"], "Zoë");
}

#[tokio::test]
async fn open_socket_receives_changes_of_a_baby_joined_later() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let user = create_user(&app).await;
    user.create_baby().await;
    let mut socket = user.open_subscribed_socket().await;
    user.join_baby(&owner.create_invite(baby_id).await).await;

    push_change(&owner, baby_id).await;

    assert_eq!(socket.receive_event().await, LiveEvent::Changed(baby_id));
}

#[tokio::test]
async fn non_member_receives_nothing() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let non_member = create_user(&app).await;
    non_member.create_baby().await;
    let mut socket = non_member.open_subscribed_socket().await;

    push_change(&owner, baby_id).await;

    assert_no_pending_message(&non_member, &mut socket).await;
}

#[tokio::test]
async fn removed_partner_receives_nothing_more() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let partner = add_partner(&app, &owner, baby_id).await;
    let mut socket = partner.open_subscribed_socket().await;
    owner.remove_member(baby_id, &partner).await;

    push_change(&owner, baby_id).await;

    assert_no_pending_message(&partner, &mut socket).await;
}

#[tokio::test]
async fn sync_that_writes_nothing_sends_nothing() {
    let (_app, owner, baby_id) = start_app_with_baby().await;
    let mut socket = owner.open_subscribed_socket().await;

    owner.sync(baby_id, json!({ "baby": build_baby(baby_id, json!({})) })).await;

    assert_no_pending_message(&owner, &mut socket).await;
}
