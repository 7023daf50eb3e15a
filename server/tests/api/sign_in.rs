use futures_util::future::join_all;

use crate::fixtures::{EMAIL, count_status, start_app};

fn get_incorrect_code(code: &str) -> &'static str {
    if code == "000000" { "000001" } else { "000000" }
}

#[tokio::test]
async fn email_has_the_code_as_plain_text_and_html() {
    let app = start_app().await;

    let code = app.obtain_code(EMAIL).await;

    let email = &app.mail.list_emails()[0];
    assert_eq!(email.subject, "Your Napling sign-in code");
    assert!(email.text.starts_with(&format!("Your Napling sign-in code is {code}")));
    assert!(email.html.contains(&format!(">{code}</p>")));
}

#[tokio::test]
async fn code_response_is_the_same_for_known_and_unknown_addresses() {
    let app = start_app().await;
    app.sign_in(EMAIL).await;

    for email in [EMAIL, "unknown@example.com"] {
        let response = app.request_code(email).await;
        assert_eq!((response.status, response.text.as_str()), (204, ""));
    }
}

#[tokio::test]
async fn malformed_address_is_refused() {
    let app = start_app().await;

    app.request_code("sam\0@example.com").await.assert_error(400, "invalidEmail");
}

#[tokio::test]
async fn unusual_address_causes_no_internal_error() {
    let app = start_app().await;

    for email in
        ["o'neil+a/b@example.com", "zoë@example.com", "sam@bücher.example", "sam@::1", "a@b"]
    {
        assert_ne!(app.request_code(email).await.status, 500, "{email}");
    }
}

#[tokio::test]
async fn address_in_another_case_signs_in_to_the_same_account() {
    let app = start_app().await;
    let user = app.sign_in(EMAIL).await;
    app.request_code(" SAM@Example.com ").await;

    let response = app.verify_code("Sam@EXAMPLE.com", &app.mail.get_latest_code(EMAIL)).await;

    assert_eq!(response.expect_json(200)["userId"], user.id.to_string());
}

#[tokio::test]
async fn code_does_not_work_for_another_address() {
    let app = start_app().await;
    let code = app.obtain_code(EMAIL).await;

    app.verify_code("kim@example.com", &code).await.assert_error(401, "invalidSignInCode");
}

#[tokio::test]
async fn code_works_after_9_minutes() {
    let app = start_app().await;
    let code = app.obtain_code(EMAIL).await;
    app.database.advance_time("9 minutes").await;

    app.verify_code(EMAIL, &code).await.assert_status(200);
}

#[tokio::test]
async fn code_expires_after_10_minutes() {
    let app = start_app().await;
    let code = app.obtain_code(EMAIL).await;
    app.database.advance_time("10 minutes").await;

    app.verify_code(EMAIL, &code).await.assert_error(401, "invalidSignInCode");
}

#[tokio::test]
async fn code_works_once_among_concurrent_requests() {
    let app = start_app().await;
    let code = app.obtain_code(EMAIL).await;

    let responses = join_all((0..4).map(|_| app.verify_code(EMAIL, &code))).await;

    assert_eq!((count_status(&responses, 200), count_status(&responses, 401)), (1, 3));
}

#[tokio::test]
async fn new_code_replaces_the_previous_one() {
    let app = start_app().await;
    let previous_code = app.obtain_code(EMAIL).await;
    while app.obtain_code(EMAIL).await == previous_code {}

    app.verify_code(EMAIL, &previous_code).await.assert_error(401, "invalidSignInCode");
}

#[tokio::test]
async fn code_works_on_the_fifth_attempt() {
    let app = start_app().await;
    let code = app.obtain_code(EMAIL).await;
    join_all((0..4).map(|_| app.verify_code(EMAIL, get_incorrect_code(&code)))).await;

    app.verify_code(EMAIL, &code).await.assert_status(200);
}

#[tokio::test]
async fn code_stops_working_after_five_concurrent_failures() {
    let app = start_app().await;
    let code = app.obtain_code(EMAIL).await;
    join_all((0..5).map(|_| app.verify_code(EMAIL, get_incorrect_code(&code)))).await;

    app.verify_code(EMAIL, &code).await.assert_error(401, "invalidSignInCode");
}

#[tokio::test]
async fn new_code_works_after_five_failures_with_the_previous_one() {
    let app = start_app().await;
    let previous_code = app.obtain_code(EMAIL).await;
    join_all((0..5).map(|_| app.verify_code(EMAIL, get_incorrect_code(&previous_code)))).await;

    let code = app.obtain_code(EMAIL).await;

    app.verify_code(EMAIL, &code).await.assert_status(200);
}

#[tokio::test]
async fn code_is_stored_neither_in_plain_text_nor_as_an_unkeyed_hash() {
    let app = start_app().await;

    let code = app.obtain_code(EMAIL).await;

    let rows = format!("sign_in_codes WHERE code_hash NOT IN ('{code}', sha256('{code}'))");
    assert_eq!(app.database.count_rows(&rows).await, 1);
}
