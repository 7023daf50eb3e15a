use std::io;
use std::sync::{Arc, Mutex};

use mail_parser::MessageParser;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

#[derive(Clone)]
pub struct Email {
    pub recipient: String,
    pub subject: String,
    pub text: String,
    pub html: String,
}

#[derive(Default)]
struct State {
    emails: Vec<Email>,
    is_failing: bool,
}

/// A minimal SMTP server that keeps messages in memory. It stops with the runtime.
pub struct MailCatcher {
    pub url: String,
    state: Arc<Mutex<State>>,
}

impl MailCatcher {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let state = Arc::default();
        let server_state = Arc::clone(&state);
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_connection(stream, Arc::clone(&server_state)));
            }
        });
        Self { url, state }
    }

    /// While failing, the server refuses each recipient with a reply that quotes the address.
    pub fn set_failing(&self, is_failing: bool) {
        self.state.lock().unwrap().is_failing = is_failing;
    }

    pub fn list_emails(&self) -> Vec<Email> {
        self.state.lock().unwrap().emails.clone()
    }

    pub fn get_latest_code(&self, recipient: &str) -> String {
        let email = self.list_emails().into_iter().rfind(|email| email.recipient == recipient);
        let text = email.expect("recipient has no email").text;
        let code =
            text.split_whitespace().find(|word| word.len() == 6 && word.parse::<u32>().is_ok());
        code.expect("email has no code").to_owned()
    }
}

async fn serve_connection(stream: TcpStream, state: Arc<Mutex<State>>) -> io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    let mut recipient = String::new();
    writer.write_all(b"220 localhost\r\n").await?;

    while let Some(command) = lines.next_line().await? {
        let mut reply = "250 OK\r\n".to_owned();
        if let Some(address) = command.strip_prefix("RCPT TO:") {
            recipient = address.trim_matches(['<', '>']).to_owned();
            if state.lock().unwrap().is_failing {
                reply = format!("451 cannot deliver to {recipient}\r\n");
            }
        } else if command == "DATA" {
            writer.write_all(b"354 continue\r\n").await?;
            let mut source = String::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                source.extend([&line, "\r\n"]);
            }
            state.lock().unwrap().emails.push(parse_email(&recipient, &source));
        }
        writer.write_all(reply.as_bytes()).await?;
    }
    Ok(())
}

fn parse_email(recipient: &str, source: &str) -> Email {
    let message = MessageParser::new().parse(source).unwrap();
    Email {
        recipient: recipient.to_owned(),
        subject: message.subject().unwrap().to_owned(),
        text: message.body_text(0).unwrap().into_owned(),
        html: message.body_html(0).unwrap().into_owned(),
    }
}
