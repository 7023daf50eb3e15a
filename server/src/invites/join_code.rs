use serde::Serialize;

use crate::keyed_hash::KeyedHasher;

/// Omits 0, 1, I, L and O, which are easy to misread.
const ALPHABET: &[u8] = b"23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const CODE_LENGTH: usize = 8;

/// A join code in canonical form: upper case, without separators.
#[derive(Serialize)]
pub struct JoinCode(String);

impl JoinCode {
    pub fn generate() -> Self {
        let indices = std::iter::repeat_with(|| rand::random_range(0..ALPHABET.len()));
        Self(indices.take(CODE_LENGTH).map(|index| char::from(ALPHABET[index])).collect())
    }

    /// Never fails: a malformed code matches no invite and counts as a failed attempt.
    pub fn normalize(input: &str) -> Self {
        let characters = input.chars().filter(char::is_ascii_alphanumeric);
        Self(characters.map(|character| character.to_ascii_uppercase()).collect())
    }

    pub fn hash(&self, hasher: &KeyedHasher) -> [u8; 32] {
        hasher.hash(&["join_code", &self.0])
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn generates_eight_characters() {
        assert_eq!(JoinCode::generate().0.len(), 8);
    }

    #[test]
    fn generates_no_ambiguous_characters() {
        assert!((0..1000).all(|_| !JoinCode::generate().0.contains(['0', '1', 'I', 'L', 'O'])));
    }

    #[test]
    fn ignores_case_and_separators() {
        assert_eq!(JoinCode::normalize(" abcd–23 45\n").0, "ABCD2345");
    }
}
