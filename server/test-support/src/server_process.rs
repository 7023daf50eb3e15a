use std::process::ExitStatus;

use serde_json::Value;
use tempfile::NamedTempFile;
use tokio::process::{Child, Command};

use crate::wait::TIMEOUT;
use crate::{ApiClient, wait_until};

/// One running server instance. Killed on drop.
pub struct ServerProcess {
    pub address: String,
    child: Child,
    log_file: NamedTempFile,
}

impl ServerProcess {
    /// Returns once the instance serves requests and its start-up tasks have finished.
    pub async fn spawn(mut command: Command) -> Self {
        let log_file = NamedTempFile::new().unwrap();
        let child = command.stdout(log_file.reopen().unwrap()).spawn().unwrap();
        let mut server = Self { address: String::new(), child, log_file };
        wait_until("the server is ready", async || {
            assert_eq!(server.child.try_wait().unwrap(), None, "the server exited");
            ["listening", "notification listener connected", "cleanup finished"]
                .iter()
                .all(|message| !server.find_log_entries(message).is_empty())
        })
        .await;
        server.address =
            server.find_log_entries("listening")[0]["address"].as_str().unwrap().to_owned();
        server
    }

    /// Returns a client without a token.
    pub fn create_client(&self) -> ApiClient {
        ApiClient::new(&self.address)
    }

    pub fn read_log(&self) -> String {
        std::fs::read_to_string(self.log_file.path()).unwrap()
    }

    pub fn find_log_entries(&self, message: &str) -> Vec<Value> {
        self.read_log()
            .lines()
            .filter_map(|line| serde_json::from_str::<Value>(line).ok())
            .filter(|entry| entry["message"] == message)
            .collect()
    }

    pub fn process_id(&self) -> u32 {
        self.child.id().expect("the server has exited")
    }

    /// Sends SIGKILL and waits for the exit.
    pub async fn kill(&mut self) {
        self.child.kill().await.unwrap();
    }

    pub async fn send_sigterm(&self) {
        let status =
            Command::new("sh").arg("-c").arg(format!("kill {}", self.process_id())).status().await;
        assert!(status.unwrap().success());
    }

    pub async fn wait_for_exit(&mut self) -> ExitStatus {
        tokio::time::timeout(TIMEOUT, self.child.wait()).await.unwrap().unwrap()
    }
}
