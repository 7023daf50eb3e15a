use serde_json::json;
use test_support::build_baby;

use crate::fixtures::{EMAIL, start_app_with_baby};

#[tokio::test]
async fn request_is_logged_by_its_route_pattern() {
    let (app, owner, baby_id) = start_app_with_baby().await;

    owner.get(&format!("/babies/{baby_id}/members")).await;

    let entry = app.server.find_log_entries("request finished").pop().unwrap();
    assert_eq!(entry["route"], "/babies/{id}/members");
    assert_eq!(entry["status"], 200);
}

#[tokio::test]
async fn log_holds_no_personal_data_or_credential() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let baby = build_baby(baby_id, json!({ "name": "Marigold", "birthDate": "Marigold" }));
    owner.sync(baby_id, json!({ "baby": baby })).await;
    owner.sync(baby_id, json!({ "sessions": "Marigold" })).await;
    let join_code = owner.create_invite(baby_id).await;
    owner.join_baby(&join_code).await;
    let link_path = owner.create_report_link(baby_id).await;
    app.anonymous.get(&link_path).await;
    app.anonymous.get(&format!("{link_path}/unknown")).await;
    owner.open_subscribed_socket().await;
    app.mail.set_failing(true);
    app.request_code(EMAIL).await.assert_status(503);

    let log = app.server.read_log();

    let token = owner.token.as_deref().unwrap();
    for value in [EMAIL, "Mia", "Marigold", token, &join_code, &link_path, &baby_id.to_string()] {
        assert!(!log.contains(value), "the log contains {value}");
    }
}

#[tokio::test]
async fn log_holds_no_sign_in_code() {
    let (app, ..) = start_app_with_baby().await;
    let code = app.mail.get_latest_code(EMAIL);

    for line in app.server.read_log().lines() {
        let mut entry: serde_json::Value = serde_json::from_str(line).unwrap();
        // These fields can hold the same six digits by coincidence.
        entry["timestamp"].take();
        entry["duration_us"].take();
        assert!(!entry.to_string().contains(&code), "{line}");
    }
}
