//! Behaviour that all routes share.

use reqwest::Method;
use test_support::{ApiResponse, Deployment};

use crate::fixtures::{EMAIL, start_app, start_app_with_settings};

const ORIGIN: &str = "http://localhost:8082";
const ALLOW_ORIGIN: &str = "Access-Control-Allow-Origin";

async fn send_preflight(app: &Deployment, origin: &str) -> ApiResponse {
    let request = app
        .anonymous
        .build_request(Method::OPTIONS, "/sync")
        .header("Origin", origin)
        .header("Access-Control-Request-Method", "POST")
        .header("Access-Control-Request-Headers", "authorization, content-type");
    ApiResponse::fetch(request).await
}

#[tokio::test]
async fn health_returns_200() {
    let app = start_app().await;

    app.anonymous.get("/health").await.assert_status(200);
}

#[tokio::test]
async fn unknown_route_returns_a_json_error() {
    let app = start_app().await;

    app.anonymous.get("/unknown").await.assert_error(404, "notFound");
}

#[tokio::test]
async fn unsupported_method_returns_a_json_error() {
    let app = start_app().await;

    app.anonymous.get("/sync").await.assert_error(404, "notFound");
}

#[tokio::test]
async fn malformed_json_returns_400() {
    let app = start_app().await;

    for body in ["", "{", "{}", r#"{"email":7}"#, &"[".repeat(100_000)] {
        let response = app.anonymous.post_bytes("/auth/code", "application/json", body).await;
        response.assert_error(400, "invalidRequest");
    }
}

#[tokio::test]
async fn body_of_another_type_returns_415() {
    let app = start_app().await;

    let response = app.anonymous.post_bytes("/auth/code", "text/plain", "{}").await;

    response.assert_error(415, "unsupportedMediaType");
}

#[tokio::test]
async fn malformed_id_in_the_path_returns_400() {
    let app = start_app().await;
    let user = app.sign_in(EMAIL).await;

    user.get("/babies/7/members").await.assert_error(400, "invalidRequest");
}

#[tokio::test]
async fn live_route_without_an_upgrade_returns_400() {
    let app = start_app().await;

    app.anonymous.get("/live").await.assert_error(400, "invalidRequest");
}

#[tokio::test]
async fn cors_allows_no_origin_by_default() {
    let app = start_app().await;

    let response = send_preflight(&app, ORIGIN).await;

    assert_eq!(response.get_header(ALLOW_ORIGIN), None);
}

#[tokio::test]
async fn cors_allows_only_configured_origins() {
    let app = start_app_with_settings(&[("CORS_ORIGINS", ORIGIN)]).await;

    let configured = send_preflight(&app, ORIGIN).await;
    let other = send_preflight(&app, "http://localhost:9999").await;

    assert_eq!(configured.get_header(ALLOW_ORIGIN), Some(ORIGIN));
    assert_eq!(other.get_header(ALLOW_ORIGIN), None);
}

#[test]
fn committed_openapi_file_is_current() {
    let generated = napling_server::build_openapi().to_pretty_json().unwrap();

    let committed = include_str!("../../openapi.json");

    assert!(committed.trim_end() == generated, "run `npm run generate:api`");
}
