use futures_util::future::join_all;
use serde_json::json;
use test_support::{build_baby, build_sessions};
use uuid::Uuid;

use crate::fixtures::{
    EMAIL, add_partner, count_items, count_status, create_user, start_app_with_baby,
};

#[tokio::test]
async fn new_phone_lists_the_share_with_the_profile() {
    let (app, _, baby_id) = start_app_with_baby().await;
    let new_phone = app.sign_in(EMAIL).await;

    let shares = new_phone.get("/babies").await.expect_json(200);

    let expected = json!([{
        "babyId": baby_id,
        "role": "owner",
        "joinedAt": shares[0]["joinedAt"].as_str().unwrap(),
        "baby": build_baby(baby_id, json!({})),
    }]);
    assert_eq!(shares, expected);
}

#[tokio::test]
async fn concurrent_retries_create_one_baby() {
    let (_app, owner, _) = start_app_with_baby().await;
    let baby_id = Uuid::new_v4();

    let responses = join_all((0..4).map(|_| owner.try_create_baby(baby_id))).await;

    assert_eq!(count_status(&responses, 200), 4);
    assert_eq!(count_items(&owner.get("/babies").await.expect_json(200)), 2);
}

#[tokio::test]
async fn baby_of_another_user_cannot_be_claimed() {
    let (app, _, baby_id) = start_app_with_baby().await;
    let non_member = create_user(&app).await;

    non_member.try_create_baby(baby_id).await.assert_error(403, "notMember");
}

#[tokio::test]
async fn unknown_baby_is_indistinguishable_from_that_of_another_user() {
    let (app, _, baby_id) = start_app_with_baby().await;
    let non_member = create_user(&app).await;

    let existing = non_member.sync(baby_id, json!({})).await;
    let unknown = non_member.sync(Uuid::new_v4(), json!({})).await;

    assert_eq!(existing.expect_json(403), unknown.expect_json(403));
}

#[tokio::test]
async fn request_with_a_cursor_creates_no_baby() {
    let (_app, owner, existing_baby_id) = start_app_with_baby().await;
    let cursor = &owner.pull_first_page(existing_baby_id).await["cursor"];
    let baby_id = Uuid::new_v4();

    let body = json!({ "cursor": cursor, "baby": build_baby(baby_id, json!({})) });

    owner.sync(baby_id, body).await.assert_error(403, "notMember");
}

#[tokio::test]
async fn invalid_profile_creates_no_baby() {
    let (_app, owner, _) = start_app_with_baby().await;
    let baby_id = Uuid::new_v4();

    let body = json!({ "baby": build_baby(baby_id, json!({ "name": "" })) });

    owner.sync(baby_id, body).await.assert_error(403, "notMember");
}

#[tokio::test]
async fn user_owns_at_most_ten_babies_under_concurrent_creation() {
    let (_app, owner, _) = start_app_with_baby().await;

    let responses = join_all((0..12).map(|_| owner.try_create_baby(Uuid::new_v4()))).await;

    assert_eq!((count_status(&responses, 200), count_status(&responses, 422)), (9, 3));
}

#[tokio::test]
async fn id_refused_by_the_limit_can_be_used_later() {
    let (_app, owner, first_baby_id) = start_app_with_baby().await;
    join_all((0..9).map(|_| owner.create_baby())).await;
    let baby_id = Uuid::new_v4();
    owner.try_create_baby(baby_id).await.assert_error(422, "babyLimitReached");

    owner.erase_baby(first_baby_id).await;

    owner.try_create_baby(baby_id).await.assert_status(200);
}

#[tokio::test]
async fn erasing_deletes_the_records() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    owner.push_sessions(baby_id, &build_sessions(baby_id, 3)).await;

    owner.erase_baby(baby_id).await;

    assert_eq!(app.database.count_rows("records").await, 0);
}

#[tokio::test]
async fn erased_baby_cannot_be_recreated_by_a_former_member() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let partner = add_partner(&app, &owner, baby_id).await;

    owner.erase_baby(baby_id).await;

    for user in [owner, partner] {
        user.try_create_baby(baby_id).await.assert_error(403, "notMember");
    }
}
