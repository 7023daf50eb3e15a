use std::time::Duration;

use anyhow::Context;
use lettre::address::Envelope;
use lettre::message::{Mailbox, MultiPart};
use lettre::transport::smtp;
use lettre::{Address, AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use secrecy::ExposeSecret;
use uuid::Uuid;

use super::email_address::EmailAddress;
use super::sign_in_code::SignInCode;
use crate::config::Config;
use crate::error::{ApiError, ApiResult};

/// Shorter than the app's 10 s request timeout, so that an outage reaches it as a 503.
const SEND_TIMEOUT: Duration = Duration::from_secs(8);
const SUBJECT: &str = "Your Napling sign-in code";
const TEXT_TEMPLATE: &str = include_str!("../../templates/sign_in_code.txt");
const HTML_TEMPLATE: &str = include_str!("../../templates/sign_in_code.html");

#[derive(Clone)]
pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    pub fn new(config: &Config) -> Result<Self, smtp::Error> {
        let builder =
            AsyncSmtpTransport::<Tokio1Executor>::from_url(config.smtp_url.expose_secret())?;
        Ok(Self { transport: builder.build(), sender: config.mail_from.clone() })
    }

    pub(super) async fn send_code(&self, email: &EmailAddress, code: &SignInCode) -> ApiResult<()> {
        let message = self
            .build_message(email.clone().into(), code)
            .context("cannot build the sign-in email")?;
        let reason = match tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message)).await {
            Ok(Ok(_)) => return Ok(()),
            Ok(Err(error)) => describe_error(&error),
            Err(_) => format!("no reply within {SEND_TIMEOUT:?}"),
        };
        Err(ApiError::Smtp { reason })
    }

    fn build_message(
        &self,
        recipient: Address,
        code: &SignInCode,
    ) -> Result<Message, lettre::error::Error> {
        let sender = &self.sender.email;
        Message::builder()
            .envelope(Envelope::new(Some(sender.clone()), vec![recipient.clone()])?)
            .message_id(Some(format!("<{}@{}>", Uuid::new_v4(), sender.domain())))
            .from(self.sender.clone())
            .to(recipient.into())
            .subject(SUBJECT)
            .multipart(MultiPart::alternative_plain_html(
                render_template(TEXT_TEMPLATE, code),
                render_template(HTML_TEMPLATE, code),
            ))
    }
}

fn render_template(template: &str, code: &SignInCode) -> String {
    let lifetime_minutes = SignInCode::LIFETIME.num_minutes().to_string();
    template.replace("{code}", code.as_str()).replace("{lifetime_minutes}", &lifetime_minutes)
}

/// Omits the text of an SMTP reply, which often quotes the recipient's address.
fn describe_error(error: &smtp::Error) -> String {
    match error.status() {
        Some(reply_code) => format!("reply code {reply_code}"),
        None if error.is_response() => "malformed reply".to_owned(),
        None => error.to_string(),
    }
}
