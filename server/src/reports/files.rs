use std::io;
use std::path::{Path, PathBuf};
use std::time::SystemTime;

use actix_files::NamedFile;
use tokio::fs;
use tokio::io::AsyncWriteExt;
use uuid::Uuid;

use crate::ids::ReportId;

/// The report directory. Each file is named by its report's id, never by client input.
#[derive(Clone)]
pub struct ReportFiles {
    directory: PathBuf,
}

impl ReportFiles {
    /// Creates `directory` if needed and checks that it is writable.
    pub async fn open(directory: &Path) -> io::Result<Self> {
        fs::create_dir_all(directory).await?;
        let files = Self { directory: directory.to_owned() };
        let probe_id = Uuid::new_v4().into();
        files.write_file(probe_id, &[]).await?;
        files.delete_file(probe_id).await?;
        Ok(files)
    }

    pub async fn write_file(&self, report_id: ReportId, content: &[u8]) -> io::Result<()> {
        let mut options = fs::OpenOptions::new();
        options.write(true).create_new(true);
        #[cfg(unix)]
        options.mode(0o600);

        let mut file = options.open(self.get_path(report_id)).await?;
        file.write_all(content).await?;
        file.flush().await?;
        file.sync_all().await
    }

    pub async fn open_file(&self, report_id: ReportId) -> io::Result<Option<NamedFile>> {
        let path = self.get_path(report_id);
        ignore_not_found(tokio::task::spawn_blocking(|| NamedFile::open(path)).await?)
    }

    pub async fn delete_file(&self, report_id: ReportId) -> io::Result<()> {
        ignore_not_found(fs::remove_file(self.get_path(report_id)).await)?;
        Ok(())
    }

    /// Leaves alone any file whose name is not that of a report.
    pub async fn delete_files_modified_before(&self, cutoff: SystemTime) -> io::Result<()> {
        let mut entries = fs::read_dir(&self.directory).await?;
        while let Some(entry) = entries.next_entry().await? {
            if let Ok(report_id) = Uuid::try_parse_ascii(entry.file_name().as_encoded_bytes())
                && let Some(metadata) = ignore_not_found(entry.metadata().await)?
                && metadata.modified()? < cutoff
            {
                self.delete_file(report_id.into()).await?;
            }
        }
        Ok(())
    }

    fn get_path(&self, report_id: ReportId) -> PathBuf {
        self.directory.join(report_id.to_string())
    }
}

/// Another request or instance may delete a file at any time.
fn ignore_not_found<T>(result: io::Result<T>) -> io::Result<Option<T>> {
    match result {
        Err(error) if error.kind() == io::ErrorKind::NotFound => Ok(None),
        other => other.map(Some),
    }
}
