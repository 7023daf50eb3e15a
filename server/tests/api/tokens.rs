use crate::fixtures::{EMAIL, start_app};

/// `{"alg":"none"}` in base64url.
const UNSIGNED_HEADER: &str = "eyJhbGciOiJub25lIn0";

#[tokio::test]
async fn token_works_after_179_days() {
    let app = start_app().await;
    let user = app.sign_in(EMAIL).await;
    app.database.advance_time("179 days").await;

    user.get("/babies").await.assert_status(200);
}

#[tokio::test]
async fn token_expires_after_180_days() {
    let app = start_app().await;
    let user = app.sign_in(EMAIL).await;
    app.database.advance_time("180 days").await;

    user.get("/babies").await.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn unsigned_token_is_refused() {
    let app = start_app().await;
    let token = app.sign_in(EMAIL).await.client.token.unwrap();
    let claims = token.split('.').nth(1).unwrap();

    let client = app.anonymous.with_token(&format!("{UNSIGNED_HEADER}.{claims}."));

    client.get("/babies").await.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn logout_revokes_only_the_token_used() {
    let app = start_app().await;
    let phone = app.sign_in(EMAIL).await;
    let tablet = app.sign_in(EMAIL).await;

    phone.log_out().await;

    phone.get("/babies").await.assert_error(401, "unauthorized");
    tablet.get("/babies").await.assert_status(200);
}
