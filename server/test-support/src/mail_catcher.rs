use std::io;
use std::net::SocketAddr;
use std::sync::{Arc, Mutex};

use mail_parser::MessageParser;
use tokio::io::{AsyncBufReadExt, AsyncRead, AsyncWrite, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};
use tokio_rustls::TlsAcceptor;

const GREETING: &[u8] = b"220 localhost\r\n";

#[derive(Clone)]
pub enum Encryption {
    None,
    StartTls(TlsAcceptor),
    ImplicitTls(TlsAcceptor),
}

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
    pub address: SocketAddr,
    state: Arc<Mutex<State>>,
}

impl MailCatcher {
    pub async fn start(encryption: Encryption) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let address = listener.local_addr().unwrap();
        let state = Arc::default();
        let server_state = Arc::clone(&state);
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_connection(
                    stream,
                    encryption.clone(),
                    Arc::clone(&server_state),
                ));
            }
        });
        Self { address, state }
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

async fn serve_connection(
    mut stream: TcpStream,
    encryption: Encryption,
    state: Arc<Mutex<State>>,
) -> io::Result<()> {
    match encryption {
        Encryption::None => {
            stream.write_all(GREETING).await?;
            serve_commands(stream, &state).await
        }
        Encryption::StartTls(acceptor) => {
            stream.write_all(GREETING).await?;
            negotiate_starttls(&mut stream).await?;
            serve_commands(acceptor.accept(stream).await?, &state).await
        }
        Encryption::ImplicitTls(acceptor) => {
            let mut stream = acceptor.accept(stream).await?;
            stream.write_all(GREETING).await?;
            serve_commands(stream, &state).await
        }
    }
}

/// Answers the client's first two commands, EHLO and STARTTLS.
async fn negotiate_starttls(stream: &mut TcpStream) -> io::Result<()> {
    let (reader, mut writer) = stream.split();
    let mut lines = BufReader::new(reader).lines();
    for reply in ["250-localhost\r\n250 STARTTLS\r\n", "220 ready\r\n"] {
        lines.next_line().await?;
        writer.write_all(reply.as_bytes()).await?;
    }
    Ok(())
}

async fn serve_commands(
    stream: impl AsyncRead + AsyncWrite,
    state: &Mutex<State>,
) -> io::Result<()> {
    let (reader, mut writer) = tokio::io::split(stream);
    let mut lines = BufReader::new(reader).lines();
    let mut recipient = String::new();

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
