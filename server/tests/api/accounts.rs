use futures_util::future::join_all;
use serde_json::{Value, json};
use test_support::{User, build_sessions};

use crate::fixtures::{EMAIL, add_partner, count_items, create_user, start_app_with_baby};

async fn get_role(user: &User) -> Value {
    user.get("/babies").await.expect_json(200)[0]["role"].take()
}

#[tokio::test]
async fn deletion_leaves_no_personal_data() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    owner.create_invite(baby_id).await;
    owner.create_report_link(baby_id).await;

    owner.delete_account().await;

    for table in ["users", "auth_sessions", "babies", "members", "records", "invites", "reports"] {
        assert_eq!(app.database.count_rows(table).await, 0, "{table}");
    }
    assert_eq!(app.count_report_files(), 0);
}

#[tokio::test]
async fn deletion_leaves_no_address_in_an_unused_sign_in_code() {
    let (app, owner, _) = start_app_with_baby().await;
    app.obtain_code(EMAIL).await;

    owner.delete_account().await;

    let rows = format!("sign_in_codes WHERE sign_in_codes::text LIKE '%{EMAIL}%'");
    assert_eq!(app.database.count_rows(&rows).await, 0);
}

#[tokio::test]
async fn deletion_revokes_every_token() {
    let (app, phone, _) = start_app_with_baby().await;
    let tablet = app.sign_in(EMAIL).await;

    phone.delete_account().await;

    tablet.get("/babies").await.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn signing_in_after_deletion_starts_an_empty_account() {
    let (app, owner, _) = start_app_with_baby().await;
    owner.delete_account().await;

    let user = app.sign_in(EMAIL).await;

    assert_eq!(user.get("/babies").await.expect_json(200), json!([]));
}

#[tokio::test]
async fn shared_baby_passes_to_the_longest_standing_partner() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let first_partner = add_partner(&app, &owner, baby_id).await;
    let second_partner = add_partner(&app, &owner, baby_id).await;

    owner.delete_account().await;

    assert_eq!(get_role(&first_partner).await, "owner");
    assert_eq!(get_role(&second_partner).await, "partner");
}

#[tokio::test]
async fn invite_of_a_deleted_owner_stops_working() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    add_partner(&app, &owner, baby_id).await;
    let code = owner.create_invite(baby_id).await;

    owner.delete_account().await;

    let user = create_user(&app).await;
    user.join_baby(&code).await.assert_error(404, "invalidJoinCode");
}

#[tokio::test]
async fn records_pushed_by_a_deleted_partner_remain() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let partner = add_partner(&app, &owner, baby_id).await;
    partner.push_sessions(baby_id, &build_sessions(baby_id, 2)).await;

    partner.delete_account().await;

    assert_eq!(count_items(&owner.pull_first_page(baby_id).await["sessions"]), 2);
}

#[tokio::test]
async fn concurrent_deletions_leave_the_remaining_member_as_owner() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let first_partner = add_partner(&app, &owner, baby_id).await;
    let second_partner = add_partner(&app, &owner, baby_id).await;
    let remaining_partner = add_partner(&app, &owner, baby_id).await;

    join_all([&owner, &first_partner, &second_partner].map(User::delete_account)).await;

    assert_eq!(get_role(&remaining_partner).await, "owner");
}
