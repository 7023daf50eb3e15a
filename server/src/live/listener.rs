//! Receives notifications from PostgreSQL and hands them to this instance's sockets.

use std::convert::Infallible;
use std::time::Duration;

use anyhow::Context;
use sqlx::postgres::{PgListener, PgPoolOptions};
use sqlx::{Acquire, Connection};
use tokio::time::timeout;

use super::hub::{Hub, Signal};
use super::notifications::{CHANNEL, Notification};
use crate::state::AppState;

const RECONNECT_DELAY: Duration = Duration::from_secs(1);
/// A silent connection is pinged after this long, because a failover can drop it without a reset.
const PING_AFTER_IDLE: Duration = Duration::from_secs(30);
const PING_TIMEOUT: Duration = Duration::from_secs(10);

pub async fn run_listener(state: AppState) {
    loop {
        let Err(error) = listen_until_disconnected(&state).await;
        tracing::warn!(%error, "notification listener disconnected");
        tokio::time::sleep(RECONNECT_DELAY).await;
    }
}

async fn listen_until_disconnected(state: &AppState) -> anyhow::Result<Infallible> {
    // The listener keeps its connection, so it does not take one from the request pool.
    let pool =
        PgPoolOptions::new().max_connections(1).connect_lazy_with(state.config.database.clone());
    let mut listener = PgListener::connect_with(&pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL).await?;
    // Whatever was published before this point is lost.
    state.hub.send_to_all(Signal::Resync);
    tracing::info!("notification listener connected");

    loop {
        // Unlike `recv`, `try_recv` reports a lost connection, as `None`.
        if let Ok(result) = timeout(PING_AFTER_IDLE, listener.try_recv()).await {
            let notification = result?.context("connection lost")?;
            dispatch_notification(&state.hub, notification.payload());
        } else {
            timeout(PING_TIMEOUT, listener.acquire().await?.ping()).await??;
        }
    }
}

fn dispatch_notification(hub: &Hub, payload: &str) {
    match serde_json::from_str(payload) {
        Ok(Notification::BabyChanged { baby_id, user_ids }) => {
            for user_id in user_ids {
                hub.send_to_user(user_id, Signal::BabyChanged(baby_id));
            }
        }
        Ok(Notification::SessionRevoked { user_id }) => {
            hub.send_to_user(user_id, Signal::SessionRevoked)
        }
        Err(error) => tracing::warn!(%error, "malformed notification ignored"),
    }
}
