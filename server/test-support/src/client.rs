use reqwest::header::HeaderMap;
use reqwest::{Method, RequestBuilder};
use serde_json::Value;
use std::time::Duration;

use crate::wait::TIMEOUT;

/// Well below the server's keep-alive, so that no request races with its connection being closed.
const IDLE_CONNECTION_TIMEOUT: Duration = Duration::from_secs(2);

/// An HTTP client for one server instance, with or without a bearer token.
#[derive(Clone)]
pub struct ApiClient {
    pub address: String,
    pub token: Option<String>,
    http: reqwest::Client,
}

impl ApiClient {
    pub fn new(address: &str) -> Self {
        let builder = reqwest::Client::builder()
            .no_proxy()
            .timeout(TIMEOUT)
            .pool_idle_timeout(IDLE_CONNECTION_TIMEOUT);
        Self { address: address.to_owned(), token: None, http: builder.build().unwrap() }
    }

    pub fn with_token(&self, token: &str) -> Self {
        Self { token: Some(token.to_owned()), ..self.clone() }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self.http.request(method, format!("http://{}{path}", self.address));
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> ApiResponse {
        ApiResponse::fetch(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> ApiResponse {
        ApiResponse::fetch(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn post_bytes(
        &self,
        path: &str,
        content_type: &str,
        body: impl Into<Vec<u8>>,
    ) -> ApiResponse {
        let request = self.build_request(Method::POST, path).header("Content-Type", content_type);
        ApiResponse::fetch(request.body(body.into())).await
    }

    pub async fn delete(&self, path: &str) -> ApiResponse {
        ApiResponse::fetch(self.build_request(Method::DELETE, path)).await
    }
}

/// A response whose body has been read.
pub struct ApiResponse {
    pub status: u16,
    pub text: String,
    headers: HeaderMap,
}

impl ApiResponse {
    pub async fn fetch(request: RequestBuilder) -> Self {
        Self::try_fetch(request).await.unwrap()
    }

    pub async fn try_fetch(request: RequestBuilder) -> reqwest::Result<Self> {
        let response = request.send().await?;
        Ok(Self {
            status: response.status().as_u16(),
            headers: response.headers().clone(),
            text: response.text().await?,
        })
    }

    pub fn get_header(&self, name: &str) -> Option<&str> {
        self.headers.get(name).map(|value| value.to_str().unwrap())
    }

    #[track_caller]
    pub fn assert_status(&self, expected_status: u16) {
        assert_eq!(self.status, expected_status, "body: {}", self.text);
    }

    #[track_caller]
    pub fn expect_json(&self, expected_status: u16) -> Value {
        self.assert_status(expected_status);
        serde_json::from_str(&self.text).unwrap()
    }

    #[track_caller]
    pub fn assert_error(&self, expected_status: u16, expected_code: &str) {
        let body = self.expect_json(expected_status);
        assert_eq!(body["code"], expected_code);
        assert!(body["message"].is_string(), "message is missing: {body}");
    }
}
