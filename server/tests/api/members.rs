use serde_json::json;

use crate::fixtures::{add_partner, create_user, start_app_with_baby};

#[tokio::test]
async fn members_are_listed_in_joining_order() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let partner = app.sign_in("kim@example.com").await;
    let code = owner.create_invite(baby_id).await;
    let partner_share = partner.join_baby(&code).await.expect_json(200);
    let owner_share = &owner.get("/babies").await.expect_json(200)[0];

    let response = partner.get(&format!("/babies/{baby_id}/members")).await;

    let expected = json!([
        {
            "userId": owner.id,
            "email": "sam@example.com",
            "role": "owner",
            "joinedAt": owner_share["joinedAt"],
        },
        {
            "userId": partner.id,
            "email": "kim@example.com",
            "role": "partner",
            "joinedAt": partner_share["joinedAt"],
        },
    ]);
    assert_eq!(response.expect_json(200), expected);
}

#[tokio::test]
async fn partner_can_leave() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let partner = add_partner(&app, &owner, baby_id).await;

    partner.remove_member(baby_id, &partner).await.assert_status(204);

    assert_eq!(partner.get("/babies").await.expect_json(200), json!([]));
}

#[tokio::test]
async fn owner_cannot_leave() {
    let (_app, owner, baby_id) = start_app_with_baby().await;

    owner.remove_member(baby_id, &owner).await.assert_error(422, "ownerCannotLeave");
}

#[tokio::test]
async fn partner_cannot_remove_the_owner() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let partner = add_partner(&app, &owner, baby_id).await;

    partner.remove_member(baby_id, &owner).await.assert_error(403, "ownerRequired");
}

#[tokio::test]
async fn removing_a_non_member_returns_404() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let non_member = create_user(&app).await;

    owner.remove_member(baby_id, &non_member).await.assert_error(404, "notFound");
}
