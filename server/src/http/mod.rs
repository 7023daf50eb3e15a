//! The route table and what all routes share: middleware, body limits and the OpenAPI document.

mod body;
mod client_ip;
mod middleware;
mod openapi;

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceFactory, ServiceRequest, ServiceResponse};
use actix_web::middleware::from_fn;
use actix_web::{App, HttpResponse, web};
use utoipa_actix_web::AppExt;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::{accounts, auth, babies, health, invites, live, members, reports, sync};
pub use body::read_body;
pub use client_ip::get_client_network;
pub use openapi::build_openapi;

/// The single list of routes, from which both the router and the OpenAPI document are built.
fn register_routes(routes: &mut ServiceConfig) {
    routes
        .service(sync::routes::sync_records)
        .service(live::routes::open_live_socket)
        .service(auth::routes::request_code)
        .service(auth::routes::verify_code)
        .service(auth::routes::log_out)
        .service(accounts::routes::delete_account)
        .service(babies::routes::list_babies)
        .service(babies::routes::erase_baby)
        .service(invites::routes::create_invite)
        .service(invites::routes::join_baby)
        .service(members::routes::list_members)
        .service(members::routes::remove_member)
        .service(reports::routes::upload_report)
        .service(reports::routes::list_reports)
        .service(reports::routes::revoke_report)
        .service(reports::routes::download_report)
        .service(health::check_health);
}

pub fn build_app(
    state: AppState,
) -> App<
    impl ServiceFactory<
        ServiceRequest,
        Config = (),
        Response = ServiceResponse<impl MessageBody>,
        Error = actix_web::Error,
        InitError = (),
    >,
> {
    App::new()
        .into_utoipa_app()
        .configure(register_routes)
        .into_app()
        .default_service(web::to(reject_unknown_route))
        .wrap(from_fn(middleware::enforce_timeout))
        .wrap(middleware::build_security_headers())
        .wrap(middleware::build_cors(&state.config.cors_origins))
        .wrap(from_fn(middleware::log_request))
        .app_data(body::build_json_config())
        .app_data(build_path_config())
        .app_data(web::Data::new(state))
}

fn build_path_config() -> web::PathConfig {
    web::PathConfig::default()
        .error_handler(|error, _| ApiError::InvalidRequest(error.to_string()).into())
}

async fn reject_unknown_route() -> ApiResult<HttpResponse> {
    Err(ApiError::NotFound)
}
