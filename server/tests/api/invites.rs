use futures_util::future::join_all;

use crate::fixtures::{add_partner, count_status, create_user, start_app_with_baby};

/// Contains a character that no generated code has.
const UNKNOWN_CODE: &str = "00000000";

#[tokio::test]
async fn joining_makes_the_user_a_partner() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let user = create_user(&app).await;
    let code = owner.create_invite(baby_id).await;

    let share = user.join_baby(&code).await.expect_json(200);

    assert_eq!(share["babyId"], baby_id.to_string());
    assert_eq!(share["role"], "partner");
}

#[tokio::test]
async fn code_ignores_case_and_separators() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let user = create_user(&app).await;
    let code = owner.create_invite(baby_id).await.to_lowercase();

    let response = user.join_baby(&format!(" {}-{} ", &code[..4], &code[4..])).await;

    response.assert_status(200);
}

#[tokio::test]
async fn code_works_once_among_concurrent_users() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let users = join_all((0..4).map(|_| create_user(&app))).await;
    let code = owner.create_invite(baby_id).await;

    let responses = join_all(users.iter().map(|user| user.join_baby(&code))).await;

    assert_eq!((count_status(&responses, 200), count_status(&responses, 404)), (1, 3));
}

#[tokio::test]
async fn repeated_join_returns_the_same_share() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let user = create_user(&app).await;
    let code = owner.create_invite(baby_id).await;
    let share = user.join_baby(&code).await.expect_json(200);

    assert_eq!(user.join_baby(&code).await.expect_json(200), share);
}

#[tokio::test]
async fn removed_partner_cannot_join_again_with_the_used_code() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let user = create_user(&app).await;
    let code = owner.create_invite(baby_id).await;
    user.join_baby(&code).await;
    owner.remove_member(baby_id, &user).await.assert_status(204);

    user.join_baby(&code).await.assert_error(404, "invalidJoinCode");
}

#[tokio::test]
async fn new_code_replaces_the_previous_one() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let user = create_user(&app).await;
    let previous_code = owner.create_invite(baby_id).await;

    owner.create_invite(baby_id).await;

    user.join_baby(&previous_code).await.assert_error(404, "invalidJoinCode");
}

#[tokio::test]
async fn code_works_after_47_hours() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let user = create_user(&app).await;
    let code = owner.create_invite(baby_id).await;
    app.database.advance_time("47 hours").await;

    user.join_baby(&code).await.assert_status(200);
}

#[tokio::test]
async fn code_expires_after_48_hours() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let user = create_user(&app).await;
    let code = owner.create_invite(baby_id).await;
    app.database.advance_time("48 hours").await;

    user.join_baby(&code).await.assert_error(404, "invalidJoinCode");
}

#[tokio::test]
async fn owner_who_enters_the_code_leaves_it_unused() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let user = create_user(&app).await;
    let code = owner.create_invite(baby_id).await;

    assert_eq!(owner.join_baby(&code).await.expect_json(200)["role"], "owner");

    user.join_baby(&code).await.assert_status(200);
}

#[tokio::test]
async fn ten_failures_block_a_valid_code_for_an_hour() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let user = create_user(&app).await;
    let code = owner.create_invite(baby_id).await;
    join_all((0..10).map(|_| user.join_baby(UNKNOWN_CODE))).await;

    user.join_baby(&code).await.assert_error(429, "rateLimited");
    app.database.advance_time("1 hour").await;
    user.join_baby(&code).await.assert_status(200);
}

#[tokio::test]
async fn used_code_counts_as_a_failure() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let code = owner.create_invite(baby_id).await;
    create_user(&app).await.join_baby(&code).await;
    let user = create_user(&app).await;

    let responses = join_all((0..11).map(|_| user.join_baby(&code))).await;

    assert_eq!((count_status(&responses, 404), count_status(&responses, 429)), (10, 1));
}

#[tokio::test]
async fn successful_join_does_not_count_as_a_failure() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let partner = add_partner(&app, &owner, baby_id).await;

    let responses = join_all((0..12).map(|_| partner.join_baby(UNKNOWN_CODE))).await;

    assert_eq!((count_status(&responses, 404), count_status(&responses, 429)), (10, 2));
}

#[tokio::test]
async fn baby_has_at_most_eight_members() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    for _ in 0..7 {
        add_partner(&app, &owner, baby_id).await;
    }
    let user = create_user(&app).await;
    let code = owner.create_invite(baby_id).await;

    user.join_baby(&code).await.assert_error(422, "memberLimitReached");
}
