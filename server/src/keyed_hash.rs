use hmac::{Hmac, KeyInit, Mac};
use secrecy::{ExposeSecret, SecretString};
use sha2::Sha256;

/// HMAC-SHA-256 for low-entropy values, which must not be recoverable from a database dump.
#[derive(Clone)]
pub struct KeyedHasher(Hmac<Sha256>);

impl KeyedHasher {
    pub fn new(secret: &SecretString) -> Self {
        let key = secret.expose_secret().as_bytes();
        Self(Hmac::new_from_slice(key).expect("HMAC accepts a key of any length"))
    }

    /// Each part is length-prefixed, so two different lists never hash the same bytes, and no list
    /// hashes the bytes of a JWT.
    pub fn hash(&self, parts: &[&str]) -> [u8; 32] {
        let mut mac = self.0.clone();
        for part in parts {
            mac.update(&(part.len() as u64).to_be_bytes());
            mac.update(part.as_bytes());
        }
        mac.finalize().into_bytes().into()
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn compute_hash(secret: &str, parts: &[&str]) -> [u8; 32] {
        KeyedHasher::new(&secret.into()).hash(parts)
    }

    #[test]
    fn hash_depends_on_the_secret() {
        assert_ne!(compute_hash("a", &["123456"]), compute_hash("b", &["123456"]));
    }

    #[test]
    fn hash_depends_on_part_boundaries() {
        assert_ne!(compute_hash("a", &["12", "3"]), compute_hash("a", &["1", "23"]));
    }
}
