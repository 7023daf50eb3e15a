use futures_util::future::join_all;
use reqwest::Method;
use serde_json::json;
use test_support::{ApiResponse, Deployment};

use crate::fixtures::{EMAIL, count_status, start_app, start_app_with_settings};

const ONE_REQUEST_PER_IP: (&str, &str) = ("CODE_REQUESTS_PER_IP_PER_HOUR", "1");

async fn request_codes(app: &Deployment, count: usize) -> Vec<ApiResponse> {
    join_all((0..count).map(|_| app.request_code(EMAIL))).await
}

async fn request_code_forwarded_for(app: &Deployment, client_ip: &str) -> ApiResponse {
    let request = app.anonymous.build_request(Method::POST, "/auth/code");
    ApiResponse::fetch(
        request.header("X-Forwarded-For", client_ip).json(&json!({ "email": EMAIL })),
    )
    .await
}

fn get_retry_after_hours(response: &ApiResponse) -> u32 {
    response.assert_error(429, "rateLimited");
    let seconds: u32 = response.get_header("Retry-After").unwrap().parse().unwrap();
    seconds.div_ceil(3600)
}

#[tokio::test]
async fn address_gets_five_codes_an_hour() {
    let app = start_app().await;

    let responses = request_codes(&app, 8).await;

    assert_eq!(count_status(&responses, 429), 3);
    assert_eq!(app.mail.list_emails().len(), 5);
}

#[tokio::test]
async fn address_limit_ignores_case_and_whitespace() {
    let app = start_app().await;
    request_codes(&app, 5).await;

    let response = app.request_code(" Sam@Example.com").await;

    assert_eq!(get_retry_after_hours(&response), 1);
}

#[tokio::test]
async fn address_gets_ten_codes_a_day() {
    let app = start_app().await;
    for _ in 0..2 {
        request_codes(&app, 5).await;
        app.database.advance_time("1 hour").await;
    }

    let response = app.request_code(EMAIL).await;

    assert_eq!(get_retry_after_hours(&response), 22);
}

#[tokio::test]
async fn refused_requests_do_not_count_against_the_daily_limit() {
    let app = start_app().await;
    request_codes(&app, 12).await;
    app.database.advance_time("1 hour").await;

    assert_eq!(count_status(&request_codes(&app, 5).await, 204), 5);
}

#[tokio::test]
async fn ip_limit_spans_addresses() {
    let app = start_app_with_settings(&[ONE_REQUEST_PER_IP]).await;
    app.request_code(EMAIL).await;

    app.request_code("kim@example.com").await.assert_error(429, "rateLimited");
}

#[tokio::test]
async fn ip_limit_ignores_the_forwarded_header_by_default() {
    let app = start_app_with_settings(&[ONE_REQUEST_PER_IP]).await;
    request_code_forwarded_for(&app, "203.0.113.1").await;

    request_code_forwarded_for(&app, "203.0.113.2").await.assert_error(429, "rateLimited");
}

#[tokio::test]
async fn ip_limit_uses_the_forwarded_header_behind_a_trusted_proxy() {
    let app =
        start_app_with_settings(&[ONE_REQUEST_PER_IP, ("TRUSTED_PROXIES", "127.0.0.1")]).await;
    request_code_forwarded_for(&app, "203.0.113.1").await;

    request_code_forwarded_for(&app, "203.0.113.2").await.assert_status(204);
    request_code_forwarded_for(&app, "203.0.113.1").await.assert_status(429);
}
