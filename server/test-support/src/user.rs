use std::ops::Deref;

use serde_json::{Value, json};
use uuid::Uuid;

use crate::{
    ApiClient, ApiResponse, LiveEvent, LiveSocket, PUBLIC_URL, ServerProcess, build_baby,
    build_sync_body,
};

/// A signed-in user, with shortcuts for common requests.
#[derive(Clone)]
pub struct User {
    pub id: Uuid,
    pub client: ApiClient,
}

impl Deref for User {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.client
    }
}

impl User {
    /// Returns the same user and token with new connections to `server`.
    pub fn with_server(&self, server: &ServerProcess) -> Self {
        Self {
            id: self.id,
            client: server.create_client().with_token(self.token.as_deref().unwrap()),
        }
    }

    pub async fn sync(&self, baby_id: Uuid, overrides: Value) -> ApiResponse {
        self.post("/sync", build_sync_body(baby_id, overrides)).await
    }

    /// Pushes with a null cursor, and returns the body of the response.
    pub async fn push_sessions(&self, baby_id: Uuid, sessions: &[Value]) -> Value {
        self.sync(baby_id, json!({ "sessions": sessions })).await.expect_json(200)
    }

    pub async fn pull_page(&self, baby_id: Uuid, cursor: &Value) -> Value {
        self.sync(baby_id, json!({ "cursor": cursor })).await.expect_json(200)
    }

    pub async fn pull_first_page(&self, baby_id: Uuid) -> Value {
        self.pull_page(baby_id, &Value::Null).await
    }

    pub async fn try_create_baby(&self, baby_id: Uuid) -> ApiResponse {
        self.sync(baby_id, json!({ "baby": build_baby(baby_id, json!({})) })).await
    }

    pub async fn create_baby(&self) -> Uuid {
        let baby_id = Uuid::new_v4();
        self.try_create_baby(baby_id).await.assert_status(200);
        baby_id
    }

    /// Returns the join code.
    pub async fn create_invite(&self, baby_id: Uuid) -> String {
        let response = self.post(&format!("/babies/{baby_id}/invite"), json!({})).await;
        response.expect_json(200)["code"].as_str().unwrap().to_owned()
    }

    pub async fn join_baby(&self, code: &str) -> ApiResponse {
        self.post("/join", json!({ "code": code })).await
    }

    pub async fn remove_member(&self, baby_id: Uuid, member: &User) -> ApiResponse {
        self.delete(&format!("/babies/{baby_id}/members/{}", member.id)).await
    }

    pub async fn erase_baby(&self, baby_id: Uuid) {
        self.delete(&format!("/babies/{baby_id}")).await.assert_status(204);
    }

    pub async fn log_out(&self) {
        self.post("/auth/logout", json!({})).await.assert_status(204);
    }

    pub async fn delete_account(&self) {
        self.delete("/account").await.assert_status(204);
    }

    pub async fn upload_report(
        &self,
        baby_id: Uuid,
        content_type: &str,
        content: impl Into<Vec<u8>>,
    ) -> ApiResponse {
        self.post_bytes(&format!("/babies/{baby_id}/reports"), content_type, content).await
    }

    /// Uploads a small PDF, and returns the path of its link.
    pub async fn create_report_link(&self, baby_id: Uuid) -> String {
        let report =
            self.upload_report(baby_id, "application/pdf", "%PDF-1.7").await.expect_json(201);
        report["url"].as_str().unwrap().strip_prefix(PUBLIC_URL).unwrap().to_owned()
    }

    /// Opens a socket and sends the token.
    pub async fn open_socket(&self) -> LiveSocket {
        let mut socket = LiveSocket::connect(&self.address).await;
        socket.send_text(json!({ "token": self.token }).to_string()).await;
        socket
    }

    /// Opens a socket for a user with one baby, and consumes the initial message for that baby.
    pub async fn open_subscribed_socket(&self) -> LiveSocket {
        let mut socket = self.open_socket().await;
        let event = socket.receive_event().await;
        assert!(matches!(event, LiveEvent::Changed(_)), "unexpected {event:?}");
        socket
    }
}
