//! What travels over a live socket.

use actix_ws::{CloseCode, CloseReason};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::error::ApiError;
use crate::ids::BabyId;

/// The first and only message that a client sends on `/live`.
#[derive(Deserialize, ToSchema)]
pub struct LiveAuthentication {
    pub token: String,
}

/// The server's only message on `/live`: the client should pull this baby.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LiveChange {
    pub baby_id: BabyId,
}

/// Why a socket ends.
pub enum Disconnect {
    ClientClosed,
    Shutdown,
    Unavailable,
    InvalidMessage,
    Unauthorized,
    Timeout,
}

impl From<Disconnect> for CloseReason {
    fn from(disconnect: Disconnect) -> Self {
        // A private-use code is 4000 plus the equivalent HTTP status.
        Self::from(match disconnect {
            Disconnect::ClientClosed => CloseCode::Normal,
            Disconnect::Shutdown => CloseCode::Away,
            Disconnect::Unavailable => CloseCode::Again,
            Disconnect::InvalidMessage => CloseCode::Other(4400),
            Disconnect::Unauthorized => CloseCode::Other(4401),
            Disconnect::Timeout => CloseCode::Other(4408),
        })
    }
}

impl From<actix_ws::Closed> for Disconnect {
    fn from(_: actix_ws::Closed) -> Self {
        Self::ClientClosed
    }
}

impl From<ApiError> for Disconnect {
    fn from(error: ApiError) -> Self {
        if matches!(error, ApiError::Unauthorized) {
            return Self::Unauthorized;
        }
        tracing::warn!(%error, "live socket failed");
        Self::Unavailable
    }
}
