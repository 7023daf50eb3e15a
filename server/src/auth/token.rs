use anyhow::Context;
use chrono::{DateTime, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use secrecy::{ExposeSecret, SecretString};
use serde::{Deserialize, Serialize};

use crate::error::{ApiError, ApiResult};
use crate::ids::{AuthSessionId, UserId};

const ALGORITHM: Algorithm = Algorithm::HS256;

/// The content of a correctly signed, unexpired token, which may still have been revoked.
///
/// A handler that extracts `Claims` passes them to `members::authorize`, which checks revocation
/// and membership in one query. Every other handler extracts `AuthenticatedUser`.
#[derive(Clone, Copy, Serialize, Deserialize)]
pub struct Claims {
    #[serde(rename = "sub")]
    pub user_id: UserId,
    #[serde(rename = "sid")]
    pub session_id: AuthSessionId,
    #[serde(rename = "exp", with = "chrono::serde::ts_seconds")]
    pub expires_at: DateTime<Utc>,
}

#[derive(Clone)]
pub struct TokenKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenKeys {
    pub fn new(secret: &SecretString) -> anyhow::Result<Self> {
        let secret = secret.expose_secret().as_bytes();
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret)?,
            decoding_key: DecodingKey::from_secret(secret)?,
            validation: Validation::new(ALGORITHM),
        })
    }

    pub fn sign_token(&self, claims: &Claims) -> anyhow::Result<String> {
        jsonwebtoken::encode(&Header::new(ALGORITHM), claims, &self.encoding_key)
            .context("cannot sign the token")
    }

    pub fn verify_token(&self, token: &str) -> ApiResult<Claims> {
        jsonwebtoken::decode(token, &self.decoding_key, &self.validation)
            .map(|token_data| token_data.claims)
            .map_err(|_| ApiError::Unauthorized)
    }
}

#[cfg(test)]
mod tests {
    use chrono::TimeDelta;
    use uuid::Uuid;

    use super::*;

    fn build_keys(character: &str) -> TokenKeys {
        TokenKeys::new(&character.repeat(64).into()).unwrap()
    }

    fn build_claims(lifetime_hours: i64) -> Claims {
        Claims {
            user_id: Uuid::from_u128(1).into(),
            session_id: Uuid::from_u128(2).into(),
            expires_at: Utc::now() + TimeDelta::hours(lifetime_hours),
        }
    }

    #[test]
    fn reads_the_session_id_of_its_own_token() {
        let keys = build_keys("a");
        let token = keys.sign_token(&build_claims(1)).unwrap();

        assert_eq!(keys.verify_token(&token).unwrap().session_id, Uuid::from_u128(2).into());
    }

    #[test]
    fn rejects_an_expired_token() {
        let keys = build_keys("a");
        let token = keys.sign_token(&build_claims(-1)).unwrap();

        assert!(keys.verify_token(&token).is_err());
    }

    #[test]
    fn rejects_a_token_signed_with_another_secret() {
        let token = build_keys("b").sign_token(&build_claims(1)).unwrap();

        assert!(build_keys("a").verify_token(&token).is_err());
    }

    #[test]
    fn rejects_a_token_signed_with_another_algorithm() {
        let keys = build_keys("a");
        let header = Header::new(Algorithm::HS512);
        let token = jsonwebtoken::encode(&header, &build_claims(1), &keys.encoding_key).unwrap();

        assert!(keys.verify_token(&token).is_err());
    }
}
