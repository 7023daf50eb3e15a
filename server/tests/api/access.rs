//! Every protected route, as each kind of caller.

use serde_json::json;
use test_support::{ApiClient, Deployment, User, build_sync_body};
use uuid::Uuid;

use crate::fixtures::{EMAIL, add_partner, create_user, start_app_with_baby};

/// Response statuses, grouped by who the routes are for.
#[derive(Debug, PartialEq)]
struct Statuses {
    /// Sync, list members, and upload, list and revoke reports.
    member_routes: [u16; 5],
    /// Invite, remove another member, and erase the baby.
    owner_routes: [u16; 3],
    /// List babies, join another baby, and delete the account.
    user_routes: [u16; 3],
}

const ALL_UNAUTHORIZED: Statuses =
    Statuses { member_routes: [401; 5], owner_routes: [401; 3], user_routes: [401; 3] };
const BABY_FORBIDDEN: Statuses =
    Statuses { member_routes: [403; 5], owner_routes: [403; 3], user_routes: [200, 200, 204] };

async fn call_every_route(
    caller: &ApiClient,
    app: &Deployment,
    owner: &User,
    baby_id: Uuid,
) -> Statuses {
    let baby_path = format!("/babies/{baby_id}");
    let reports_path = format!("{baby_path}/reports");
    let report = owner.upload_report(baby_id, "text/csv", "date").await.expect_json(201);
    let report_path = format!("{reports_path}/{}", report["id"].as_str().unwrap());
    let other_member_id = add_partner(app, owner, baby_id).await.id;
    let other_owner = create_user(app).await;
    let join_code = other_owner.create_invite(other_owner.create_baby().await).await;

    let member_responses = [
        caller.post("/sync", build_sync_body(baby_id, json!({}))).await,
        caller.get(&format!("{baby_path}/members")).await,
        caller.post_bytes(&reports_path, "text/csv", "date").await,
        caller.get(&reports_path).await,
        caller.delete(&report_path).await,
    ];
    let owner_responses = [
        caller.post(&format!("{baby_path}/invite"), json!({})).await,
        caller.delete(&format!("{baby_path}/members/{other_member_id}")).await,
        caller.delete(&baby_path).await,
    ];
    let user_responses = [
        caller.get("/babies").await,
        caller.post("/join", json!({ "code": join_code })).await,
        caller.delete("/account").await,
    ];
    Statuses {
        member_routes: member_responses.map(|response| response.status),
        owner_routes: owner_responses.map(|response| response.status),
        user_routes: user_responses.map(|response| response.status),
    }
}

#[tokio::test]
async fn anonymous_caller_can_use_no_protected_route() {
    let (app, owner, baby_id) = start_app_with_baby().await;

    let statuses = call_every_route(&app.anonymous, &app, &owner, baby_id).await;

    assert_eq!(statuses, ALL_UNAUTHORIZED);
}

#[tokio::test]
async fn anonymous_caller_cannot_log_out() {
    let (app, ..) = start_app_with_baby().await;

    app.anonymous.post("/auth/logout", json!({})).await.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn revoked_token_can_use_no_protected_route() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let previous_phone = app.sign_in(EMAIL).await;
    previous_phone.log_out().await;

    let statuses = call_every_route(&previous_phone, &app, &owner, baby_id).await;

    assert_eq!(statuses, ALL_UNAUTHORIZED);
}

#[tokio::test]
async fn non_member_can_use_no_route_of_the_baby() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let non_member = create_user(&app).await;
    non_member.create_baby().await;

    let statuses = call_every_route(&non_member, &app, &owner, baby_id).await;

    assert_eq!(statuses, BABY_FORBIDDEN);
}

#[tokio::test]
async fn removed_partner_can_use_no_route_of_the_baby() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let partner = add_partner(&app, &owner, baby_id).await;
    owner.remove_member(baby_id, &partner).await;

    let statuses = call_every_route(&partner, &app, &owner, baby_id).await;

    assert_eq!(statuses, BABY_FORBIDDEN);
}

#[tokio::test]
async fn partner_can_use_all_but_the_owner_routes() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let partner = add_partner(&app, &owner, baby_id).await;

    let statuses = call_every_route(&partner, &app, &owner, baby_id).await;

    let expected = Statuses {
        member_routes: [200, 200, 201, 200, 204],
        owner_routes: [403; 3],
        user_routes: [200, 200, 204],
    };
    assert_eq!(statuses, expected);
}

#[tokio::test]
async fn owner_can_use_every_route() {
    let (app, owner, baby_id) = start_app_with_baby().await;

    let statuses = call_every_route(&owner, &app, &owner, baby_id).await;

    let expected = Statuses {
        member_routes: [200, 200, 201, 200, 204],
        owner_routes: [200, 204, 204],
        user_routes: [200, 200, 204],
    };
    assert_eq!(statuses, expected);
}
