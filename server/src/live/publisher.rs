//! Sends change notifications after the commit, in batches.
//!
//! A transaction that calls `NOTIFY` holds a cluster-wide lock while its commit is flushed, so
//! notifying from inside the push would serialize the writes of all babies.

use std::time::Duration;

use sqlx::PgPool;
use tokio::sync::mpsc;
use tokio_util::sync::CancellationToken;

use super::notifications::notify_babies_changed;
use crate::ids::BabyId;

const MAX_BATCH_SIZE: usize = 1000;
const RETRY_DELAY: Duration = Duration::from_millis(500);

/// Needs no bound: an entry follows a commit, and while commits succeed so does the publisher.
#[derive(Clone)]
pub struct ChangeQueue(mpsc::UnboundedSender<BabyId>);

impl ChangeQueue {
    /// Call only after the change to `baby_id` is committed.
    pub fn push(&self, baby_id: BabyId) {
        if self.0.send(baby_id).is_err() {
            tracing::warn!("change not published: the publisher has stopped");
        }
    }
}

pub struct ChangePublisher {
    pool: PgPool,
    receiver: mpsc::UnboundedReceiver<BabyId>,
}

impl ChangePublisher {
    pub fn new(pool: PgPool) -> (Self, ChangeQueue) {
        let (sender, receiver) = mpsc::unbounded_channel();
        (Self { pool, receiver }, ChangeQueue(sender))
    }

    /// Returns once `stop` is cancelled and the queue is drained.
    pub async fn run_until(mut self, stop: CancellationToken) {
        loop {
            let mut baby_ids = Vec::new();
            tokio::select! {
                biased;
                _ = self.receiver.recv_many(&mut baby_ids, MAX_BATCH_SIZE) => {}
                () = stop.cancelled() => {}
            }
            if baby_ids.is_empty() {
                return;
            }
            while let Err(error) = notify_babies_changed(&self.pool, &baby_ids).await {
                tracing::warn!(%error, "cannot publish changes");
                if stop.is_cancelled() {
                    return;
                }
                tokio::time::sleep(RETRY_DELAY).await;
            }
        }
    }
}
