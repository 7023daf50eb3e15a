//! The task behind one live socket.

use std::convert::Infallible;

use actix_web::web;
use actix_ws::{Message, MessageStream, Session};
use chrono::Utc;
use tokio::time::{Instant, MissedTickBehavior, interval_at, timeout};

use super::hub::Signal;
use super::messages::{Disconnect, LiveAuthentication, LiveChange};
use crate::auth::{Claims, ensure_session_active};
use crate::error::ApiResult;
use crate::ids::BabyId;
use crate::members;
use crate::state::AppState;

const MAX_FRAME_BYTES: usize = 4096;
const MAX_UNANSWERED_PINGS: u8 = 2;

pub async fn serve_socket(state: web::Data<AppState>, session: Session, messages: MessageStream) {
    let mut socket = Socket {
        state: &state,
        session,
        messages: messages.max_frame_size(MAX_FRAME_BYTES),
        unanswered_ping_count: 0,
    };
    let disconnect = tokio::select! {
        Err(disconnect) = socket.run_until_disconnect() => disconnect,
        () = state.shutdown.cancelled() => Disconnect::Shutdown,
    };
    // Closing fails only when the connection is already gone.
    let _ = socket.session.close(Some(disconnect.into())).await;
}

struct Socket<'state> {
    state: &'state AppState,
    session: Session,
    messages: MessageStream,
    unanswered_ping_count: u8,
}

impl Socket<'_> {
    async fn run_until_disconnect(&mut self) -> Result<Infallible, Disconnect> {
        let period = self.state.config.heartbeat_interval;
        let claims =
            timeout(period, self.receive_claims()).await.map_err(|_| Disconnect::Timeout)??;

        // Subscribing first leaves no gap in which a change or a logout could be missed.
        let mut subscription = self.state.hub.subscribe(claims.user_id);
        self.handle_signal(&claims, Signal::Resync).await?;

        let mut heartbeat = interval_at(Instant::now() + period, period);
        heartbeat.set_missed_tick_behavior(MissedTickBehavior::Delay);
        loop {
            tokio::select! {
                signal = subscription.receive_signal() => {
                    self.handle_signal(&claims, signal).await?;
                }
                message = receive_message(&mut self.messages) => {
                    self.handle_message(message?).await?;
                }
                _ = heartbeat.tick() => self.send_heartbeat(&claims).await?,
            }
        }
    }

    async fn receive_claims(&mut self) -> Result<Claims, Disconnect> {
        let Message::Text(text) = receive_message(&mut self.messages).await? else {
            return Err(Disconnect::InvalidMessage);
        };
        let LiveAuthentication { token } =
            serde_json::from_str(&text).map_err(|_| Disconnect::InvalidMessage)?;
        Ok(self.state.token_keys.verify_token(&token)?)
    }

    async fn handle_signal(&mut self, claims: &Claims, signal: Signal) -> Result<(), Disconnect> {
        // Boxed, so that an idle socket does not hold the memory of the query futures.
        for baby_id in Box::pin(resolve_signal(self.state, claims, signal)).await? {
            let text = serde_json::to_string(&LiveChange { baby_id }).expect("a UUID serializes");
            self.session.text(text).await?;
        }
        Ok(())
    }

    async fn handle_message(&mut self, message: Message) -> Result<(), Disconnect> {
        self.unanswered_ping_count = 0;
        if let Message::Ping(payload) = message {
            self.session.pong(&payload).await?;
        }
        Ok(())
    }

    async fn send_heartbeat(&mut self, claims: &Claims) -> Result<(), Disconnect> {
        if claims.expires_at <= Utc::now() {
            return Err(Disconnect::Unauthorized);
        }
        if self.unanswered_ping_count == MAX_UNANSWERED_PINGS {
            return Err(Disconnect::Timeout);
        }
        self.unanswered_ping_count += 1;
        Ok(self.session.ping(b"").await?)
    }
}

async fn receive_message(messages: &mut MessageStream) -> Result<Message, Disconnect> {
    match messages.recv().await {
        None | Some(Ok(Message::Close(_))) => Err(Disconnect::ClientClosed),
        Some(Err(_)) => Err(Disconnect::InvalidMessage),
        Some(Ok(message)) => Ok(message),
    }
}

/// Returns the babies that the client must pull, or `Unauthorized` if its session has ended.
async fn resolve_signal(
    state: &AppState,
    claims: &Claims,
    signal: Signal,
) -> ApiResult<Vec<BabyId>> {
    match signal {
        Signal::BabyChanged(baby_id) => Ok(vec![baby_id]),
        Signal::SessionRevoked => {
            ensure_session_active(&state.pool, claims).await?;
            Ok(Vec::new())
        }
        Signal::Resync => {
            ensure_session_active(&state.pool, claims).await?;
            let mut connection = state.pool.acquire().await?;
            Ok(members::queries::list_baby_ids(&mut connection, claims.user_id).await?)
        }
    }
}
