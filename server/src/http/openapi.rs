use actix_web::App;
use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{self, Content, Ref, ResponseBuilder};
use utoipa_actix_web::AppExt;

use crate::error::ErrorBody;
use crate::live::{LiveAuthentication, LiveChange};

#[derive(OpenApi)]
#[openapi(
    info(title = "Napling sync API"),
    security(("bearer" = [])),
    components(schemas(ErrorBody, LiveAuthentication, LiveChange)),
)]
struct BaseDocument;

/// Builds the OpenAPI document from the handlers' annotations and types.
pub fn build_openapi() -> openapi::OpenApi {
    let (_, mut document) = App::new()
        .into_utoipa_app()
        .openapi(BaseDocument::openapi())
        .configure(super::register_routes)
        .split_for_parts();
    document
        .components
        .get_or_insert_default()
        .add_security_scheme("bearer", SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)));
    // utoipa would otherwise emit an empty license name.
    document.info.license = None;
    add_default_error_response(&mut document);
    document
}

fn add_default_error_response(document: &mut openapi::OpenApi) {
    let response = ResponseBuilder::new()
        .description(
            "Any other failure, such as `invalidRequest`, `unauthorized` or `unavailable`.",
        )
        .content("application/json", Content::new(Some(Ref::from_schema_name("ErrorBody"))))
        .build();
    for path in document.paths.paths.values_mut() {
        for operation in [&mut path.get, &mut path.post, &mut path.delete].into_iter().flatten() {
            let responses = &mut operation.responses.responses;
            responses.insert("default".to_owned(), response.clone().into());
        }
    }
}
