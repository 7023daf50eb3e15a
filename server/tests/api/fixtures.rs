use serde_json::Value;
use test_support::{ApiResponse, Deployment, User};
use uuid::Uuid;

pub const EMAIL: &str = "sam@example.com";

pub async fn start_app() -> Deployment {
    start_app_with_settings(&[]).await
}

pub async fn start_app_with_settings(settings: &[(&str, &str)]) -> Deployment {
    Deployment::start(env!("CARGO_BIN_EXE_napling-server"), settings).await
}

/// Returns the deployment, an owner whose address is `EMAIL`, and the id of the owner's baby.
pub async fn start_app_with_baby() -> (Deployment, User, Uuid) {
    let app = start_app().await;
    let owner = app.sign_in(EMAIL).await;
    let baby_id = owner.create_baby().await;
    (app, owner, baby_id)
}

pub async fn create_user(app: &Deployment) -> User {
    app.sign_in(&format!("{}@example.com", Uuid::new_v4())).await
}

pub async fn add_partner(app: &Deployment, owner: &User, baby_id: Uuid) -> User {
    let partner = create_user(app).await;
    let code = owner.create_invite(baby_id).await;
    partner.join_baby(&code).await.assert_status(200);
    partner
}

pub fn count_status(responses: &[ApiResponse], status: u16) -> usize {
    responses.iter().filter(|response| response.status == status).count()
}

pub fn count_items(array: &Value) -> usize {
    array.as_array().unwrap().len()
}
