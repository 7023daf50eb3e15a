use actix_files::NamedFile;
use actix_web::http::header::ContentDisposition;
use actix_web::{HttpMessage, HttpRequest, HttpResponse, delete, get, post, web};

use super::format::ReportFormat;
use super::link_token::LinkToken;
use super::{Report, queries, service};
use crate::auth::Claims;
use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::http::read_body;
use crate::ids::{BabyId, ReportId};
use crate::members;
use crate::state::AppState;

const MAX_REPORT_BYTES: usize = 5 * 1024 * 1024;

/// Upload a report and get a link that works for 7 days.
#[utoipa::path(
    tag = "reports",
    request_body(description = "At most 5 MiB.", content(("application/pdf"), ("text/csv"))),
    params(("id" = BabyId, Path)),
    responses(
        (status = CREATED, description = "Stored.", body = Report),
        (status = FORBIDDEN, description = "`notMember`", body = ErrorBody),
        (status = PAYLOAD_TOO_LARGE, description = "`payloadTooLarge`", body = ErrorBody),
        (status = UNSUPPORTED_MEDIA_TYPE, description = "`unsupportedMediaType`", body = ErrorBody),
        (status = UNPROCESSABLE_ENTITY, description = "`reportLimitReached`", body = ErrorBody),
    ),
)]
#[post("/babies/{id}/reports")]
pub async fn upload_report(
    state: web::Data<AppState>,
    claims: Claims,
    baby_id: web::Path<BabyId>,
    request: HttpRequest,
    payload: web::Payload,
) -> ApiResult<HttpResponse> {
    // Checked before the body is buffered, and without holding a connection during the upload.
    members::authorize(&mut *state.pool.acquire().await?, &claims, *baby_id).await?;
    let format = ReportFormat::parse(request.content_type())?;
    let content = read_body(payload, MAX_REPORT_BYTES).await?;

    let stored = service::create_report(&state, &claims, *baby_id, format, &content).await?;
    Ok(HttpResponse::Created().json(Report::new(&stored, &state.config.public_url)))
}

/// List a baby's live report links.
#[utoipa::path(tag = "reports", params(("id" = BabyId, Path)), responses(
    (status = OK, description = "Newest first.", body = [Report]),
    (status = FORBIDDEN, description = "`notMember`", body = ErrorBody),
))]
#[get("/babies/{id}/reports")]
pub async fn list_reports(
    state: web::Data<AppState>,
    claims: Claims,
    baby_id: web::Path<BabyId>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    members::authorize(&mut connection, &claims, *baby_id).await?;
    let reports: Vec<Report> = queries::list_live_reports(&mut connection, *baby_id)
        .await?
        .iter()
        .map(|stored| Report::new(stored, &state.config.public_url))
        .collect();
    Ok(HttpResponse::Ok().json(reports))
}

/// Revoke a report link and delete its file. Any member can revoke any of the baby's links.
#[utoipa::path(tag = "reports", responses(
    (status = NO_CONTENT, description = "Revoked."),
    (status = FORBIDDEN, description = "`notMember`", body = ErrorBody),
    (status = NOT_FOUND, description = "`notFound`", body = ErrorBody),
))]
#[delete("/babies/{id}/reports/{reportId}")]
pub async fn revoke_report(
    state: web::Data<AppState>,
    claims: Claims,
    path: web::Path<(BabyId, ReportId)>,
) -> ApiResult<HttpResponse> {
    let (baby_id, report_id) = path.into_inner();
    service::revoke_report(&state, &claims, baby_id, report_id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Download a report. The link is the only credential.
#[utoipa::path(tag = "reports", security(()), responses(
    (status = OK, description = "An attachment.", content(("application/pdf"), ("text/csv"))),
    (status = NOT_FOUND, description = "`notFound`: unknown, expired or revoked", body = ErrorBody),
))]
#[get("/reports/{token}")]
pub async fn download_report(
    state: web::Data<AppState>,
    token: web::Path<String>,
) -> ApiResult<NamedFile> {
    let link_token = LinkToken::parse(&token).ok_or(ApiError::NotFound)?;
    let (file, format) = service::open_report(&state, link_token).await?;
    Ok(file
        .set_content_type(format.content_type())
        .set_content_disposition(ContentDisposition::attachment(format.file_name())))
}
