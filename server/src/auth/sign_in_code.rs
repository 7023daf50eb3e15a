use chrono::TimeDelta;

use super::email_address::EmailAddress;
use crate::error::{ApiError, ApiResult};
use crate::keyed_hash::KeyedHasher;

/// Six decimal digits.
pub struct SignInCode(String);

impl SignInCode {
    pub const LIFETIME: TimeDelta = TimeDelta::minutes(10);
    pub const MAX_ATTEMPTS: i32 = 5;

    /// Draws from `rand`'s thread-local generator, a CSPRNG seeded by the operating system.
    pub fn generate() -> Self {
        Self(format!("{:06}", rand::random_range(0..1_000_000)))
    }

    pub fn parse(input: &str) -> ApiResult<Self> {
        let digits = input.trim();
        if digits.len() != 6 || !digits.bytes().all(|byte| byte.is_ascii_digit()) {
            return Err(ApiError::InvalidSignInCode);
        }
        Ok(Self(digits.to_owned()))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }

    pub fn hash(&self, hasher: &KeyedHasher, email: &EmailAddress) -> [u8; 32] {
        hasher.hash(&["sign_in_code", email.as_str(), &self.0])
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn generated_codes_keep_their_leading_zeros() {
        assert!((0..1000).all(|_| SignInCode::generate().as_str().len() == 6));
    }

    #[test]
    fn rejects_anything_but_six_ascii_digits() {
        for input in ["", "12345", "1234567", "12345a", "+12345", "١٢٣"] {
            assert!(SignInCode::parse(input).is_err(), "{input:?}");
        }
    }
}
