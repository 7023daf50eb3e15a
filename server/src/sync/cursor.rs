use std::fmt;

use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

/// The counters of one baby, against which a cursor is checked.
#[derive(Clone, Copy)]
pub struct RevisionState {
    /// Changes when the database is restored from a backup.
    pub epoch: Uuid,
    /// The highest revision given to a record.
    pub revision: i64,
    /// The highest revision of a purged tombstone.
    pub purged_revision: i64,
}

/// How far a client has pulled. Clients treat its text form as opaque.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Cursor {
    epoch: Uuid,
    /// The client has every record up to this revision.
    revision: i64,
    /// The client needs no tombstone up to this revision. During a first pull this is ahead of
    /// `revision`, because a record deleted before that pull began never reaches the client live.
    tombstone_revision: i64,
}

impl Cursor {
    /// The cursor for which a request's null cursor stands.
    pub fn start_first_pull(state: &RevisionState) -> Self {
        Self { epoch: state.epoch, revision: 0, tombstone_revision: state.revision }
    }

    pub fn parse(input: &str) -> ApiResult<Self> {
        let parts: Vec<&str> = input.splitn(3, '.').collect();
        let [epoch, revision, tombstone_revision] = parts[..] else {
            return Err(ApiError::InvalidCursor);
        };
        Ok(Self {
            epoch: Uuid::try_parse(epoch).map_err(|_| ApiError::InvalidCursor)?,
            revision: parse_revision(revision)?,
            tombstone_revision: parse_revision(tombstone_revision)?,
        })
    }

    pub fn validate(&self, state: &RevisionState) -> ApiResult<()> {
        let highest_revision = self.revision.max(self.tombstone_revision);
        if self.epoch != state.epoch || highest_revision > state.revision {
            return Err(ApiError::CursorConflict);
        }
        self.ensure_no_missed_tombstone(state.purged_revision)
    }

    pub fn ensure_no_missed_tombstone(&self, purged_revision: i64) -> ApiResult<()> {
        if purged_revision > self.tombstone_revision {
            return Err(ApiError::CursorExpired);
        }
        Ok(())
    }

    pub fn revision(&self) -> i64 {
        self.revision
    }

    pub fn advance_to(&mut self, revision: i64) {
        self.revision = revision;
        self.tombstone_revision = self.tombstone_revision.max(revision);
    }
}

impl fmt::Display for Cursor {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{}.{}.{}", self.epoch.simple(), self.revision, self.tombstone_revision)
    }
}

fn parse_revision(input: &str) -> ApiResult<i64> {
    match input.parse() {
        Ok(revision @ 0..) => Ok(revision),
        _ => Err(ApiError::InvalidCursor),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const STATE: RevisionState =
        RevisionState { epoch: Uuid::from_u128(7), revision: 100, purged_revision: 40 };

    fn build_cursor(revision: i64, tombstone_revision: i64) -> Cursor {
        Cursor { epoch: STATE.epoch, revision, tombstone_revision }
    }

    #[test]
    fn parses_the_format_that_clients_have_stored() {
        let cursor = Cursor::parse("00000000000000000000000000000007.3.50").unwrap();

        assert_eq!(cursor, build_cursor(3, 50));
    }

    #[test]
    fn rejects_a_negative_revision() {
        assert!(Cursor::parse("00000000000000000000000000000007.-1.3").is_err());
    }

    #[test]
    fn is_valid_at_the_last_purged_tombstone() {
        assert!(build_cursor(40, 40).validate(&STATE).is_ok());
    }

    #[test]
    fn is_expired_just_before_the_last_purged_tombstone() {
        assert!(matches!(build_cursor(39, 39).validate(&STATE), Err(ApiError::CursorExpired)));
    }

    #[test]
    fn is_valid_during_a_first_pull_that_began_after_the_deletion() {
        assert!(build_cursor(10, 40).validate(&STATE).is_ok());
    }

    #[test]
    fn conflicts_when_ahead_of_the_counter() {
        assert!(matches!(build_cursor(101, 101).validate(&STATE), Err(ApiError::CursorConflict)));
    }
}
