use jsonwebtoken::{EncodingKey, Header};
use serde_json::{Value, json};
use tempfile::TempDir;
use tokio::process::Command;

use crate::mail_catcher::{Encryption, MailCatcher};
use crate::{ApiClient, ApiResponse, ServerProcess, TestDatabase, User};

const JWT_SECRET: &str = "public-secret-for-integration-tests-only";
pub const PUBLIC_URL: &str = "https://sync.napling.test";

/// A server with its own database, mail catcher and report directory.
pub struct Deployment {
    // Declared first, so that it is killed before its database is dropped.
    pub server: ServerProcess,
    pub anonymous: ApiClient,
    pub database: TestDatabase,
    pub mail: MailCatcher,
    pub report_directory: TempDir,
    launcher: Launcher,
}

impl Deployment {
    /// `settings` add to or override the server's environment variables.
    pub async fn start(binary_path: &'static str, settings: &[(&str, &str)]) -> Self {
        let database = TestDatabase::create().await;
        let mail = MailCatcher::start(Encryption::None).await;
        let report_directory = TempDir::new().unwrap();
        let launcher = Launcher {
            binary_path,
            environment: vec![
                ("BIND_ADDRESS", "127.0.0.1:0".to_owned()),
                // Parallel tests share PostgreSQL's connection limit.
                ("DATABASE_POOL_SIZE", "4".to_owned()),
                ("DATABASE_URL", database.url()),
                ("JWT_SECRET", JWT_SECRET.to_owned()),
                ("MAIL_FROM", "Napling <sign-in@napling.test>".to_owned()),
                ("PUBLIC_URL", PUBLIC_URL.to_owned()),
                ("REPORT_DIRECTORY", report_directory.path().display().to_string()),
                ("RUST_LOG", "info".to_owned()),
                ("SMTP_URL", format!("smtp://{}", mail.address)),
            ],
        };
        let server = ServerProcess::spawn(launcher.build_command(settings)).await;
        let anonymous = server.create_client();
        Self { server, anonymous, database, mail, report_directory, launcher }
    }

    /// Starts another instance that shares the database and the report directory.
    pub async fn start_instance(&self) -> ServerProcess {
        ServerProcess::spawn(self.launcher.build_command(&[])).await
    }

    /// Starts an instance that is expected to fail, and returns its standard error.
    pub async fn get_startup_error(&self, settings: &[(&str, &str)]) -> String {
        let output = self.launcher.build_command(settings).output();
        let output = tokio::time::timeout(crate::wait::TIMEOUT, output).await.unwrap().unwrap();
        assert_eq!(output.status.code(), Some(1));
        String::from_utf8(output.stderr).unwrap()
    }

    /// Every instance runs the cleanup job as it starts.
    pub async fn run_cleanup(&self) {
        self.start_instance().await.kill().await;
    }

    pub async fn request_code(&self, email: &str) -> ApiResponse {
        self.anonymous.post("/auth/code", json!({ "email": email })).await
    }

    /// Requests a code and reads it from the email.
    pub async fn obtain_code(&self, email: &str) -> String {
        self.request_code(email).await.assert_status(204);
        self.mail.get_latest_code(email)
    }

    pub async fn verify_code(&self, email: &str, code: &str) -> ApiResponse {
        self.anonymous.post("/auth/verify", json!({ "email": email, "code": code })).await
    }

    pub async fn sign_in(&self, email: &str) -> User {
        let code = self.obtain_code(email).await;
        let body = self.verify_code(email, &code).await.expect_json(200);
        User {
            id: body["userId"].as_str().unwrap().parse().unwrap(),
            client: self.anonymous.with_token(body["token"].as_str().unwrap()),
        }
    }

    pub fn count_report_files(&self) -> usize {
        self.report_directory.path().read_dir().unwrap().count()
    }
}

/// Signs `claims` with the secret that every `Deployment` uses.
pub fn sign_token(claims: &Value) -> String {
    let key = EncodingKey::from_secret(JWT_SECRET.as_bytes()).unwrap();
    jsonwebtoken::encode(&Header::default(), claims, &key).unwrap()
}

struct Launcher {
    binary_path: &'static str,
    environment: Vec<(&'static str, String)>,
}

impl Launcher {
    fn build_command(&self, settings: &[(&str, &str)]) -> Command {
        let mut command = Command::new(self.binary_path);
        command.envs(self.environment.clone()).envs(settings.iter().copied()).kill_on_drop(true);
        command
    }
}
