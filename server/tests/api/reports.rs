use futures_util::future::join_all;
use serde_json::json;
use test_support::PUBLIC_URL;

use crate::fixtures::{count_status, start_app, start_app_with_baby};

const FIVE_MEBIBYTES: usize = 5_242_880;

#[tokio::test]
async fn link_serves_the_file_without_a_token() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let report =
        owner.upload_report(baby_id, "text/csv; charset=utf-8", "name\nZoë").await.expect_json(201);
    let link_path = report["url"].as_str().unwrap().strip_prefix(PUBLIC_URL);

    let response = app.anonymous.get(link_path.unwrap()).await;

    assert_eq!(response.text, "name\nZoë");
    assert_eq!(response.get_header("Content-Type"), Some("text/csv; charset=utf-8"));
}

#[tokio::test]
async fn file_is_served_as_an_uncached_attachment() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    let link_path = owner.create_report_link(baby_id).await;

    let response = app.anonymous.get(&link_path).await;

    for (name, expected) in [
        ("Content-Type", "application/pdf"),
        ("Content-Disposition", "attachment; filename=\"napling-sleep-report.pdf\""),
        ("X-Content-Type-Options", "nosniff"),
        ("Cache-Control", "no-store"),
    ] {
        assert_eq!(response.get_header(name), Some(expected));
    }
}

#[tokio::test]
async fn link_token_has_128_bits() {
    let (_app, owner, baby_id) = start_app_with_baby().await;

    let link_path = owner.create_report_link(baby_id).await;

    let link_token = link_path.strip_prefix("/reports/").unwrap();
    assert_eq!(hex::decode(link_token).unwrap().len(), 16);
}

#[tokio::test]
async fn unknown_or_malformed_link_returns_404() {
    let app = start_app().await;

    for token in ["0123456789abcdef0123456789abcdef", "abc", "%00", "..%2Fother"] {
        app.anonymous.get(&format!("/reports/{token}")).await.assert_error(404, "notFound");
    }
}

#[tokio::test]
async fn reports_are_listed_newest_first() {
    let (_app, owner, baby_id) = start_app_with_baby().await;
    let first = owner.upload_report(baby_id, "text/csv", "a").await;
    let second = owner.upload_report(baby_id, "text/csv", "b").await;

    let response = owner.get(&format!("/babies/{baby_id}/reports")).await;

    assert_eq!(response.expect_json(200), json!([second.expect_json(201), first.expect_json(201)]));
}

#[tokio::test]
async fn html_is_refused() {
    let (_app, owner, baby_id) = start_app_with_baby().await;

    owner
        .upload_report(baby_id, "text/html", "<p>")
        .await
        .assert_error(415, "unsupportedMediaType");
}

#[tokio::test]
async fn content_must_match_its_type() {
    let (_app, owner, baby_id) = start_app_with_baby().await;

    for (content_type, content) in
        [("application/pdf", &b"<p>"[..]), ("text/csv", b"\xff"), ("text/csv", b"")]
    {
        owner
            .upload_report(baby_id, content_type, content)
            .await
            .assert_error(400, "invalidRequest");
    }
}

#[tokio::test]
async fn file_of_5_mebibytes_is_accepted() {
    let (_app, owner, baby_id) = start_app_with_baby().await;

    let response = owner.upload_report(baby_id, "text/csv", vec![b'a'; FIVE_MEBIBYTES]).await;

    assert_eq!(response.expect_json(201)["sizeBytes"], 5_242_880);
}

#[tokio::test]
async fn file_over_5_mebibytes_is_refused() {
    let (_app, owner, baby_id) = start_app_with_baby().await;

    let response = owner.upload_report(baby_id, "text/csv", vec![b'a'; FIVE_MEBIBYTES + 1]).await;

    response.assert_error(413, "payloadTooLarge");
}

#[tokio::test]
async fn baby_has_at_most_20_links_under_concurrent_uploads() {
    let (app, owner, baby_id) = start_app_with_baby().await;
    for _ in 0..18 {
        owner.create_report_link(baby_id).await;
    }

    let responses = join_all((0..4).map(|_| owner.upload_report(baby_id, "text/csv", "a"))).await;

    assert_eq!(count_status(&responses, 422), 2);
    assert_eq!(app.count_report_files(), 20);
}
