use crate::error::{ApiError, ApiResult};

const MAX_ADDRESS_BYTES: usize = 254;

/// A trimmed, lower-cased address, which identifies an account.
#[derive(Clone)]
pub struct EmailAddress(lettre::Address);

impl EmailAddress {
    pub fn parse(input: &str) -> ApiResult<Self> {
        let normalized = input.trim().to_lowercase();
        // Quoted local parts and IP literals are valid, but would give one mailbox many spellings.
        if normalized.len() > MAX_ADDRESS_BYTES || normalized.contains(['"', '[']) {
            return Err(ApiError::InvalidEmail);
        }
        normalized.parse().map(Self).map_err(|_| ApiError::InvalidEmail)
    }

    pub fn as_str(&self) -> &str {
        self.0.as_ref()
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
