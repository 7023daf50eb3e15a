use std::fs::File;
use std::time::{Duration, SystemTime};

use test_support::{Deployment, wait_until};
use uuid::Uuid;

use crate::fixtures::{EMAIL, start_app, start_app_with_baby, start_app_with_settings};

const EXPIRING_TABLES: [&str; 5] =
    ["sign_in_codes", "auth_sessions", "rate_limits", "invites", "reports"];

async fn start_app_with_expiring_data() -> Deployment {
    let (app, owner, baby_id) = start_app_with_baby().await;
    app.obtain_code(EMAIL).await;
    owner.create_invite(baby_id).await;
    owner.create_report_link(baby_id).await;
    app
}

fn create_week_old_file(app: &Deployment, file_name: &str) {
    let file = File::create(app.report_directory.path().join(file_name)).unwrap();
    file.set_modified(SystemTime::now() - Duration::from_hours(7 * 24)).unwrap();
}

#[tokio::test]
async fn deletes_expired_rows_and_files() {
    let app = start_app_with_expiring_data().await;
    app.database.advance_time("180 days").await;

    app.run_cleanup().await;

    for table in EXPIRING_TABLES {
        assert_eq!(app.database.count_rows(table).await, 0, "{table}");
    }
    assert_eq!(app.count_report_files(), 0);
}

#[tokio::test]
async fn keeps_unexpired_rows_and_files() {
    let app = start_app_with_expiring_data().await;

    app.run_cleanup().await;

    for table in EXPIRING_TABLES {
        assert_ne!(app.database.count_rows(table).await, 0, "{table}");
    }
    assert_eq!(app.count_report_files(), 1);
}

#[tokio::test]
async fn runs_on_two_instances_at_once_without_an_error() {
    let app = start_app_with_expiring_data().await;
    app.database.advance_time("180 days").await;

    let (first, second) = tokio::join!(app.start_instance(), app.start_instance());

    for log in [first.read_log(), second.read_log()] {
        assert!(!log.contains("ERROR"), "{log}");
    }
}

#[tokio::test]
async fn repeats_at_the_configured_interval() {
    let app = start_app_with_settings(&[("CLEANUP_INTERVAL_SECONDS", "1")]).await;
    app.obtain_code(EMAIL).await;

    app.database.advance_time("10 minutes").await;

    wait_until("the code is deleted", async || app.database.count_rows("sign_in_codes").await == 0)
        .await;
}

#[tokio::test]
async fn deletes_an_old_report_file_that_has_no_row() {
    let app = start_app().await;
    create_week_old_file(&app, &Uuid::new_v4().to_string());

    app.run_cleanup().await;

    assert_eq!(app.count_report_files(), 0);
}

#[tokio::test]
async fn keeps_a_file_that_is_not_a_report() {
    let app = start_app().await;
    create_week_old_file(&app, "notes.txt");

    app.run_cleanup().await;

    assert_eq!(app.count_report_files(), 1);
}
