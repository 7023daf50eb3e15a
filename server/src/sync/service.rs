use sqlx::{Connection, PgConnection};

use super::cursor::{Cursor, RevisionState};
use super::queries::{self, PushResult};
use super::records::{Rejection, RejectionCode};
use super::request::ParsedRequest;
use super::response::{Page, SyncResponse};
use crate::auth::Claims;
use crate::error::{ApiError, ApiResult};
use crate::ids::BabyId;
use crate::state::AppState;
use crate::{babies, members};

const MAX_RESPONSE_RECORDS: usize = 2000;

pub async fn sync_records(
    state: &AppState,
    claims: &Claims,
    request: ParsedRequest,
) -> ApiResult<SyncResponse> {
    let connection = &mut *state.pool.acquire().await?;
    let revision_state = authorize_or_create_baby(connection, claims, &request).await?;
    let ParsedRequest { baby_id, cursor, records, mut rejected } = request;
    let cursor = cursor.unwrap_or_else(|| Cursor::start_first_pull(&revision_state));
    cursor.validate(&revision_state)?;

    let mut winners = Vec::new();
    if !records.is_empty() {
        let PushResult { has_changes, lost_ids, over_limit_ids } =
            queries::push_records(connection, baby_id, &records)
                .await?
                .ok_or(ApiError::NotMember)?;
        if has_changes {
            state.change_queue.push(baby_id);
        }
        if !lost_ids.is_empty() {
            winners = queries::find_records(connection, baby_id, &lost_ids).await?;
        }
        rejected.extend(
            over_limit_ids.iter().map(|id| Rejection {
                id: id.to_string(),
                code: RejectionCode::RecordLimitReached,
            }),
        );
    }

    let page_size = MAX_RESPONSE_RECORDS.saturating_sub(winners.len());
    let page = pull_page(connection, baby_id, cursor, page_size).await?;
    if page.records.is_empty() && cursor.revision() < revision_state.revision {
        // The baby may have been erased since the access check. A client that is recovering from
        // a 410 would read the empty page as the end of the history, and drop its own records.
        members::authorize(connection, claims, baby_id).await?;
    }
    Ok(SyncResponse::new(page, winners, rejected))
}

async fn authorize_or_create_baby(
    connection: &mut PgConnection,
    claims: &Claims,
    request: &ParsedRequest,
) -> ApiResult<RevisionState> {
    let baby_id = request.baby_id;
    let mut access = members::authorize(connection, claims, baby_id).await;
    if matches!(access, Err(ApiError::NotMember))
        && request.cursor.is_none()
        && let Some(baby_record) = request.find_baby_record()
    {
        // One transaction, so that no baby exists without its profile.
        let mut transaction = connection.begin().await?;
        if babies::create_baby(&mut transaction, baby_id, claims.user_id).await? {
            queries::push_records(&mut transaction, baby_id, std::slice::from_ref(baby_record))
                .await?;
        }
        transaction.commit().await?;
        // Also succeeds if a concurrent retry of this request created the baby first.
        access = members::authorize(connection, claims, baby_id).await;
    }
    Ok(access?.revision_state)
}

async fn pull_page(
    connection: &mut PgConnection,
    baby_id: BabyId,
    mut cursor: Cursor,
    page_size: usize,
) -> ApiResult<Page> {
    let changes =
        queries::pull_changes(connection, baby_id, cursor.revision(), page_size + 1).await?;
    // Checked again in the page's own snapshot, because a purge may have run since `validate`.
    cursor.ensure_no_missed_tombstone(changes.purged_revision)?;

    let mut records = changes.records;
    let has_more = records.len() > page_size;
    records.truncate(page_size);
    if let Some(last_record) = records.last() {
        cursor.advance_to(last_record.revision);
    }
    Ok(Page { records, cursor, has_more })
}
