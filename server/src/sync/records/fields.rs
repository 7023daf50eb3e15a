//! Field types that cannot hold an out-of-range value.

use std::ops::RangeInclusive;

use anyhow::{Error, Result, ensure};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

const NAME_LENGTH_RANGE: RangeInclusive<usize> = 1..=40;

pub type UtcOffsetMin = BoundedInt<-840, 840>;

/// An integer from `MIN` to `MAX` inclusive.
#[derive(Serialize, Deserialize)]
#[serde(try_from = "i32")]
pub struct BoundedInt<const MIN: i32, const MAX: i32>(i32);

impl<const MIN: i32, const MAX: i32> TryFrom<i32> for BoundedInt<MIN, MAX> {
    type Error = Error;

    fn try_from(value: i32) -> Result<Self> {
        ensure!((MIN..=MAX).contains(&value), "value must be between {MIN} and {MAX}, got {value}");
        Ok(Self(value))
    }
}

/// 1 to 40 code points after trimming, none of them NUL.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct BabyName(String);

impl TryFrom<String> for BabyName {
    type Error = Error;

    fn try_from(text: String) -> Result<Self> {
        let name = text.trim();
        let length = name.chars().count();
        ensure!(
            NAME_LENGTH_RANGE.contains(&length),
            "name length must be in {NAME_LENGTH_RANGE:?}, got {length}"
        );
        ensure!(!name.contains('\0'), "name must not contain NUL");
        Ok(Self(name.to_owned()))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn name_is_trimmed() {
        assert_eq!(BabyName::try_from(" Mia\n".to_owned()).unwrap().0, "Mia");
    }
}
