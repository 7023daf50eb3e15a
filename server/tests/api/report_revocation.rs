use serde_json::json;
use test_support::{ApiResponse, User};
use uuid::Uuid;

use crate::fixtures::{add_partner, create_user, start_app_with_baby};

async fn get_latest_report_id(member: &User, baby_id: Uuid) -> String {
    let response = member.get(&format!("/babies/{baby_id}/reports")).await;
    response.expect_json(200)[0]["id"].as_str().unwrap().to_owned()
}

async fn revoke_report(user: &User, baby_id: Uuid, report_id: &str) -> ApiResponse {
    user.delete(&format!("/babies/{baby_id}/reports/{report_id}")).await
}

#[tokio::test]
async fn revoking_deletes_the_link_and_its_file() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let link_path = owner.create_report_link(baby_id).await;
    let report_id = get_latest_report_id(&owner, baby_id).await;

    revoke_report(&owner, baby_id, &report_id).await;

    app.anonymous.get(&link_path).await.assert_status(404);
    assert_eq!(app.count_report_files(), 0);
}

#[tokio::test]
async fn report_cannot_be_revoked_through_another_baby() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    owner.create_report_link(baby_id).await;
    let report_id = get_latest_report_id(&owner, baby_id).await;
    let non_member = create_user(&app).await;
    let other_baby_id = non_member.create_baby().await;

    let response = revoke_report(&non_member, other_baby_id, &report_id).await;

    response.assert_error(404, "notFound");
}

#[tokio::test]
async fn link_expires_after_7_days() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let link_path = owner.create_report_link(baby_id).await;

    app.database.advance_time("6 days 23 hours").await;
    app.anonymous.get(&link_path).await.assert_status(200);
    app.database.advance_time("1 hour").await;
    app.anonymous.get(&link_path).await.assert_status(404);
}

#[tokio::test]
async fn expired_link_is_not_listed() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    owner.create_report_link(baby_id).await;
    app.database.advance_time("7 days").await;

    let response = owner.get(&format!("/babies/{baby_id}/reports")).await;

    assert_eq!(response.expect_json(200), json!([]));
}

#[tokio::test]
async fn removing_a_member_revokes_only_their_links() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let partner = add_partner(&app, &owner, baby_id).await;
    let owner_link_path = owner.create_report_link(baby_id).await;
    let partner_link_path = partner.create_report_link(baby_id).await;

    owner.remove_member(baby_id, &partner).await;

    app.anonymous.get(&partner_link_path).await.assert_status(404);
    app.anonymous.get(&owner_link_path).await.assert_status(200);
    assert_eq!(app.count_report_files(), 1);
}

#[tokio::test]
async fn erasing_a_baby_deletes_its_links_and_files() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let link_path = owner.create_report_link(baby_id).await;

    owner.erase_baby(baby_id).await;

    app.anonymous.get(&link_path).await.assert_status(404);
    assert_eq!(app.count_report_files(), 0);
}
