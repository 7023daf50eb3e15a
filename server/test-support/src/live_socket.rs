use futures_util::{SinkExt, StreamExt};
use serde_json::Value;
use tokio::io::AsyncReadExt;
use tokio::net::TcpStream;
use tokio::time::timeout;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::tungstenite::protocol::WebSocketConfig;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async_with_config};
use uuid::Uuid;

use crate::wait::TIMEOUT;

/// The default of 128 KiB adds up over thousands of sockets.
const READ_BUFFER_BYTES: usize = 1024;

#[derive(Debug, PartialEq, Eq)]
pub enum LiveEvent {
    Changed(Uuid),
    Closed(u16),
}

pub struct LiveSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl LiveSocket {
    pub async fn connect(address: &str) -> Self {
        let config = WebSocketConfig::default().read_buffer_size(READ_BUFFER_BYTES);
        let url = format!("ws://{address}/live");
        let (stream, _) = connect_async_with_config(url, Some(config), true).await.unwrap();
        Self(stream)
    }

    pub async fn send_text(&mut self, text: impl Into<String>) {
        self.0.send(Message::text(text.into())).await.unwrap();
    }

    /// Answers and skips pings.
    pub async fn receive_event(&mut self) -> LiveEvent {
        let next_event = async {
            loop {
                match self.receive_message().await {
                    Message::Text(text) => {
                        let change: Value = serde_json::from_str(&text).unwrap();
                        break LiveEvent::Changed(
                            change["babyId"].as_str().unwrap().parse().unwrap(),
                        );
                    }
                    Message::Close(frame) => break LiveEvent::Closed(frame.unwrap().code.into()),
                    _ => {}
                }
            }
        };
        timeout(TIMEOUT, next_event).await.expect("timed out waiting for a live event")
    }

    /// A ping is answered when the next message is awaited.
    pub async fn receive_message(&mut self) -> Message {
        timeout(TIMEOUT, self.0.next()).await.unwrap().unwrap().unwrap()
    }

    /// Reads the TCP stream directly, so that no ping is answered, until the server closes it.
    pub async fn read_raw_bytes_to_end(&mut self) -> Vec<u8> {
        let mut bytes = Vec::new();
        let reading = self.0.get_mut().read_to_end(&mut bytes);
        timeout(TIMEOUT, reading).await.unwrap().unwrap();
        bytes
    }
}
