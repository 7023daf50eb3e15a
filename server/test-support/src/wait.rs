use std::time::Duration;

/// Only bounds a failing test, so it is long enough for a heavily loaded machine.
pub const TIMEOUT: Duration = Duration::from_secs(60);
const POLL_INTERVAL: Duration = Duration::from_millis(20);

/// Polls `condition` until it holds, and panics with `description` after the timeout.
pub async fn wait_until(description: &str, mut condition: impl AsyncFnMut() -> bool) {
    let polling = async {
        while !condition().await {
            tokio::time::sleep(POLL_INTERVAL).await;
        }
    };
    let result = tokio::time::timeout(TIMEOUT, polling).await;
    assert!(result.is_ok(), "timed out waiting until {description}");
}
