//! The API's formats for instants and dates.

use std::ops::RangeInclusive;

use anyhow::{Context, Error, Result, ensure};
use chrono::{DateTime, Datelike, NaiveDate, SecondsFormat, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

const YEAR_RANGE: RangeInclusive<i32> = 2000..=2100;

/// An RFC 3339 instant in the years 2000 to 2100. Returned in UTC with milliseconds.
#[derive(
    Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(try_from = "String", into = "String")]
#[sqlx(transparent)]
pub struct Timestamp(DateTime<Utc>);

impl Timestamp {
    pub fn duration_since(self, earlier: Self) -> TimeDelta {
        self.0 - earlier.0
    }
}

impl TryFrom<String> for Timestamp {
    type Error = Error;

    fn try_from(text: String) -> Result<Self> {
        // Unix milliseconds drop what JavaScript cannot represent: finer digits and leap seconds.
        let unix_ms = DateTime::parse_from_rfc3339(&text)?.timestamp_millis();
        let instant =
            DateTime::from_timestamp_millis(unix_ms).context("instant is out of range")?;
        validate_year(instant.year())?;
        Ok(Self(instant))
    }
}

/// For instants that the server itself produces.
impl From<DateTime<Utc>> for Timestamp {
    fn from(instant: DateTime<Utc>) -> Self {
        Self(instant)
    }
}

impl From<Timestamp> for String {
    fn from(timestamp: Timestamp) -> Self {
        timestamp.0.to_rfc3339_opts(SecondsFormat::Millis, true)
    }
}

/// A `YYYY-MM-DD` date in the years 2000 to 2100.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(try_from = "NaiveDate")]
pub struct CalendarDate(NaiveDate);

impl TryFrom<NaiveDate> for CalendarDate {
    type Error = Error;

    fn try_from(date: NaiveDate) -> Result<Self> {
        validate_year(date.year())?;
        Ok(Self(date))
    }
}

fn validate_year(year: i32) -> Result<()> {
    ensure!(YEAR_RANGE.contains(&year), "year must be in {YEAR_RANGE:?}, got {year}");
    Ok(())
}

#[cfg(test)]
mod tests {
    use super::*;

    fn normalize_timestamp(text: &str) -> Option<String> {
        Timestamp::try_from(text.to_owned()).ok().map(String::from)
    }

    #[test]
    fn timestamp_is_converted_to_utc() {
        assert_eq!(
            normalize_timestamp("2026-03-01T01:00:00+02:00").unwrap(),
            "2026-02-28T23:00:00.000Z"
        );
    }

    #[test]
    fn timestamp_is_truncated_to_milliseconds() {
        assert_eq!(
            normalize_timestamp("2026-03-01T01:00:00.123999Z").unwrap(),
            "2026-03-01T01:00:00.123Z"
        );
    }

    #[test]
    fn leap_second_becomes_the_next_second() {
        assert_eq!(
            normalize_timestamp("2016-12-31T23:59:60Z").unwrap(),
            "2017-01-01T00:00:00.000Z"
        );
    }

    #[test]
    fn year_range_applies_in_utc() {
        assert_eq!(normalize_timestamp("2000-01-01T00:30:00+01:00"), None);
    }
}
