use url::Host;

use crate::error::{ApiError, ApiResult};
use crate::keyed_hash::KeyedHasher;

const MAX_ADDRESS_BYTES: usize = 254;

/// A trimmed, lower-cased address with an ASCII domain, which identifies an account.
#[derive(Clone)]
pub struct EmailAddress(lettre::Address);

impl EmailAddress {
    pub fn parse(input: &str) -> ApiResult<Self> {
        let lower_cased = input.trim().to_lowercase();
        // Quoted local parts and IP literals are valid, but would give one mailbox many spellings.
        if lower_cased.len() > MAX_ADDRESS_BYTES || lower_cased.contains('"') {
            return Err(ApiError::InvalidEmail);
        }
        let (local_part, domain) = lower_cased.rsplit_once('@').ok_or(ApiError::InvalidEmail)?;
        let Ok(Host::Domain(ascii_domain)) = Host::parse(domain) else {
            return Err(ApiError::InvalidEmail);
        };
        lettre::Address::new(local_part, ascii_domain).map(Self).map_err(|_| ApiError::InvalidEmail)
    }

    pub fn as_str(&self) -> &str {
        self.0.as_ref()
    }

    pub fn hash(&self, hasher: &KeyedHasher) -> [u8; 32] {
        hasher.hash(&["email_address", self.as_str()])
    }
}

impl From<EmailAddress> for lettre::Address {
    fn from(email: EmailAddress) -> Self {
        email.0
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn trims_and_lower_cases() {
        let email = EmailAddress::parse(" Sam+Nap@Example.COM\n").unwrap();

        assert_eq!(email.as_str(), "sam+nap@example.com");
    }

    #[test]
    fn converts_each_spelling_of_a_domain_to_the_same_ascii() {
        for input in ["sam@bücher.example", "sam@ｂücher.example", "sam@bü\u{ad}cher.example"] {
            assert_eq!(EmailAddress::parse(input).unwrap().as_str(), "sam@xn--bcher-kva.example");
        }
    }

    #[test]
    fn rejects_an_ip_address_as_the_domain() {
        for input in ["sam@192.0.2.1", "sam@[192.0.2.1]", "sam@[::1]", "sam@::1"] {
            assert!(EmailAddress::parse(input).is_err(), "{input:?}");
        }
    }

    #[test]
    fn rejects_malformed_addresses() {
        for input in ["", "sam", "@example.com", "sam@", "s m@example.com", "s\0m@example.com"] {
            assert!(EmailAddress::parse(input).is_err(), "{input:?}");
        }
    }

    #[test]
    fn rejects_a_line_break_that_would_add_a_header() {
        assert!(EmailAddress::parse("sam@example.com\r\nBcc: kim@example.com").is_err());
    }

    #[test]
    fn rejects_a_quoted_local_part() {
        assert!(EmailAddress::parse("\"sam\"@example.com").is_err());
    }

    #[test]
    fn rejects_an_address_of_255_bytes() {
        let input = format!("sam@{}example.com", "abcdefghi.".repeat(24));

        assert!(EmailAddress::parse(&input).is_err());
    }
}
