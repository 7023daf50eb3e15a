use std::sync::Arc;

use rcgen::CertifiedKey;
use tempfile::NamedTempFile;
use tokio_rustls::TlsAcceptor;
use tokio_rustls::rustls::ServerConfig;
use tokio_rustls::rustls::crypto::aws_lc_rs::default_provider;

/// A self-signed certificate, and the server side of TLS that presents it.
pub struct TestCertificate {
    pub acceptor: TlsAcceptor,
    pem_file: NamedTempFile,
}

impl TestCertificate {
    /// `host` is a DNS name or an IP address.
    pub fn generate(host: &str) -> Self {
        let CertifiedKey { cert, signing_key } =
            rcgen::generate_simple_self_signed([host.to_owned()]).unwrap();
        let pem_file = NamedTempFile::new().unwrap();
        std::fs::write(&pem_file, cert.pem()).unwrap();
        let config = ServerConfig::builder_with_provider(Arc::new(default_provider()))
            .with_safe_default_protocol_versions()
            .unwrap()
            .with_no_client_auth()
            .with_single_cert(vec![cert.into()], signing_key.into())
            .unwrap();
        Self { acceptor: Arc::new(config).into(), pem_file }
    }

    /// The value for `SSL_CERT_FILE` with which a process trusts this certificate.
    pub fn pem_path(&self) -> &str {
        self.pem_file.path().to_str().unwrap()
    }
}
