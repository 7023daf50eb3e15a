//! Delivery to an SMTP relay that requires TLS.

use test_support::{ApiResponse, Encryption, MailCatcher, TestCertificate};

use crate::fixtures::{EMAIL, start_app_with_settings};

const RELAY_HOST: &str = "127.0.0.1";

async fn request_code(smtp_url: &str, trusted_certificate: &TestCertificate) -> ApiResponse {
    let settings = [("SMTP_URL", smtp_url), ("SSL_CERT_FILE", trusted_certificate.pem_path())];
    start_app_with_settings(&settings).await.request_code(EMAIL).await
}

#[tokio::test]
async fn code_is_sent_over_implicit_tls() {
    let certificate = TestCertificate::generate(RELAY_HOST);
    let relay = MailCatcher::start(Encryption::ImplicitTls(certificate.acceptor.clone())).await;

    let response = request_code(&format!("smtps://{}", relay.address), &certificate).await;

    assert_eq!((response.status, relay.list_emails().len()), (204, 1));
}

#[tokio::test]
async fn code_is_sent_after_starttls() {
    let certificate = TestCertificate::generate(RELAY_HOST);
    let relay = MailCatcher::start(Encryption::StartTls(certificate.acceptor.clone())).await;

    let response =
        request_code(&format!("smtp://{}?tls=required", relay.address), &certificate).await;

    assert_eq!((response.status, relay.list_emails().len()), (204, 1));
}

#[tokio::test]
async fn code_is_not_sent_in_plain_text_when_tls_is_required() {
    let certificate = TestCertificate::generate(RELAY_HOST);
    let relay = MailCatcher::start(Encryption::None).await;

    let response =
        request_code(&format!("smtp://{}?tls=required", relay.address), &certificate).await;

    assert_eq!((response.status, relay.list_emails().len()), (503, 0));
}

#[tokio::test]
async fn code_is_not_sent_to_a_relay_with_an_untrusted_certificate() {
    let certificate = TestCertificate::generate(RELAY_HOST);
    let untrusted_certificate = TestCertificate::generate(RELAY_HOST);
    let relay = MailCatcher::start(Encryption::ImplicitTls(untrusted_certificate.acceptor)).await;

    let response = request_code(&format!("smtps://{}", relay.address), &certificate).await;

    assert_eq!((response.status, relay.list_emails().len()), (503, 0));
}

#[tokio::test]
async fn code_is_not_sent_to_a_relay_with_the_certificate_of_another_host() {
    let certificate = TestCertificate::generate("relay.napling.test");
    let relay = MailCatcher::start(Encryption::ImplicitTls(certificate.acceptor.clone())).await;

    let response = request_code(&format!("smtps://{}", relay.address), &certificate).await;

    assert_eq!((response.status, relay.list_emails().len()), (503, 0));
}
