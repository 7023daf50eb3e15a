use std::collections::HashMap;
use std::sync::{Mutex, MutexGuard, PoisonError};

use tokio::sync::broadcast;

use crate::ids::{BabyId, UserId};

const SIGNAL_BUFFER_SIZE: usize = 16;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Signal {
    BabyChanged(BabyId),
    /// One of the user's sessions was revoked, so each socket checks its own.
    SessionRevoked,
    /// Signals may have been lost, so the socket checks its session and reports every baby.
    Resync,
}

/// Routes signals to the sockets on this instance, through one channel per connected user.
#[derive(Default)]
pub struct Hub {
    channels: Mutex<HashMap<UserId, broadcast::Sender<Signal>>>,
}

impl Hub {
    pub fn subscribe(&self, user_id: UserId) -> Subscription<'_> {
        let receiver = self
            .lock_channels()
            .entry(user_id)
            .or_insert_with(|| broadcast::Sender::new(SIGNAL_BUFFER_SIZE))
            .subscribe();
        Subscription { receiver, _channel_guard: ChannelGuard { hub: self, user_id } }
    }

    pub fn send_to_user(&self, user_id: UserId, signal: Signal) {
        if let Some(sender) = self.lock_channels().get(&user_id) {
            // Sending fails only when the user's last socket has just closed.
            let _ = sender.send(signal);
        }
    }

    pub fn send_to_all(&self, signal: Signal) {
        for sender in self.lock_channels().values() {
            let _ = sender.send(signal);
        }
    }

    fn lock_channels(&self) -> MutexGuard<'_, HashMap<UserId, broadcast::Sender<Signal>>> {
        self.channels.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

pub struct Subscription<'hub> {
    // Fields drop in order, so the guard sees a count that excludes this receiver.
    receiver: broadcast::Receiver<Signal>,
    _channel_guard: ChannelGuard<'hub>,
}

impl Subscription<'_> {
    /// A subscriber that has fallen behind the buffer gets `Resync` for the signals that it missed.
    pub async fn receive_signal(&mut self) -> Signal {
        self.receiver.recv().await.unwrap_or(Signal::Resync)
    }
}

/// Removes a user's channel once it has no receivers.
struct ChannelGuard<'hub> {
    hub: &'hub Hub,
    user_id: UserId,
}

impl Drop for ChannelGuard<'_> {
    fn drop(&mut self) {
        let mut channels = self.hub.lock_channels();
        if channels.get(&self.user_id).is_some_and(|sender| sender.receiver_count() == 0) {
            channels.remove(&self.user_id);
        }
    }
}

#[cfg(test)]
mod tests {
    use uuid::Uuid;

    use super::*;

    #[tokio::test]
    async fn slow_subscriber_is_told_to_resync() {
        let (hub, user_id) = (Hub::default(), Uuid::new_v4().into());
        let mut subscription = hub.subscribe(user_id);

        for _ in 0..=SIGNAL_BUFFER_SIZE {
            hub.send_to_user(user_id, Signal::BabyChanged(Uuid::new_v4().into()));
        }

        assert_eq!(subscription.receive_signal().await, Signal::Resync);
    }

    #[tokio::test]
    async fn channel_outlives_one_of_two_subscriptions() {
        let (hub, user_id) = (Hub::default(), Uuid::new_v4().into());
        let mut subscription = hub.subscribe(user_id);

        drop(hub.subscribe(user_id));
        hub.send_to_user(user_id, Signal::SessionRevoked);

        assert_eq!(subscription.receive_signal().await, Signal::SessionRevoked);
    }

    #[test]
    fn channel_is_removed_with_its_last_subscription() {
        let hub = Hub::default();

        drop(hub.subscribe(Uuid::new_v4().into()));

        assert_eq!(hub.lock_channels().len(), 0);
    }
}
