//! Whatever the body holds, parsing ends in a client error or in records that are safe to store.

use actix_web::ResponseError;
use proptest::collection::{btree_map, vec};
use proptest::prelude::*;
use proptest::sample::{Index, select};
use proptest::test_runner::RngSeed;
use serde_json::{Value, json};
use test_support::{build_baby, build_feed, build_session, build_sync_body};
use uuid::Uuid;

use super::*;

const BABY_ID: Uuid = Uuid::from_u128(1);
const RECORD_POINTERS: &[&str] = &["/baby", "/sessions/0", "/feeds/0"];

fn build_valid_body() -> Value {
    build_sync_body(
        BABY_ID,
        json!({
            "baby": build_baby(BABY_ID, json!({})),
            "sessions": [build_session(BABY_ID, json!({ "id": Uuid::from_u128(2) }))],
            "feeds": [build_feed(BABY_ID, json!({ "id": Uuid::from_u128(3) }))],
        }),
    )
}

fn parse_body(body: &[u8]) -> ApiResult<ParsedRequest> {
    serde_json::from_slice::<SyncRequest>(body)
        .map_err(|error| ApiError::InvalidRequest(error.to_string()))?
        .parse()
}

fn is_success_or_client_error(body: &[u8]) -> bool {
    parse_body(body).err().is_none_or(|error| error.status_code().is_client_error())
}

fn generate_json() -> impl Strategy<Value = Value> {
    let date = "[+-]?(20|21|[0-9]{0,4})[0-9]{2}-[01][0-9]-[0-3][0-9]";
    let instant = "(19|20|21|999)[0-9]{2}-0[0-9]-[0-3][0-9]T[0-2][0-9]:[0-5][0-9]:[0-6]0\
                   (\\.[0-9]{1,12})?(Z|[+-][0-2][0-9]:00)";
    let scalar = prop_oneof![
        Just(Value::Null),
        any::<bool>().prop_map(Value::from),
        any::<i64>().prop_map(Value::from),
        (-1100..1100).prop_map(Value::from),
        any::<f64>().prop_map(Value::from),
        "(?s).{0,50}".prop_map(Value::from),
        date.prop_map(Value::from),
        instant.prop_map(Value::from),
    ];
    let nested = scalar.clone().prop_recursive(4, 16, 4, |inner| {
        prop_oneof![
            vec(inner.clone(), 0..4).prop_map(Value::from),
            btree_map("id|[a-z]{1,6}", inner, 0..4).prop_map(Value::from_iter),
        ]
    });
    prop_oneof![4 => scalar, 1 => nested]
}

prop_compose! {
    /// A valid body in which one field of one record, other than `id`, has an arbitrary value.
    fn generate_mutated_body()(
        pointer in select(RECORD_POINTERS),
        field_index in any::<Index>(),
        value in generate_json(),
    ) -> String {
        let mut body = build_valid_body();
        let record = body.pointer_mut(pointer).unwrap().as_object_mut().unwrap();
        let field_names: Vec<_> = record.keys().filter(|name| *name != "id").cloned().collect();
        record[field_index.get(&field_names)] = value;
        body.to_string()
    }
}

proptest! {
    #![proptest_config(ProptestConfig {
        cases: 2000,
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn corrupted_bytes_cause_no_server_error(edits in vec(any::<(Index, u8)>(), 1..4)) {
        let mut body = build_valid_body().to_string().into_bytes();
        for (index, byte) in edits {
            *index.get_mut(&mut body) = byte;
        }

        prop_assert!(is_success_or_client_error(&body));
    }

    #[test]
    fn arbitrary_top_level_values_cause_no_server_error(
        field_name in select(&["babyId", "cursor", "baby", "sessions", "feeds"][..]),
        value in generate_json(),
    ) {
        let mut body = build_valid_body();
        body[field_name] = value;

        prop_assert!(is_success_or_client_error(body.to_string().as_bytes()));
    }

    #[test]
    fn each_record_is_either_accepted_or_rejected(body in generate_mutated_body()) {
        let parsed = parse_body(body.as_bytes()).unwrap();

        prop_assert!(matches!((parsed.records.len(), parsed.rejected.len()), (3, 0) | (2, 1)));
    }

    #[test]
    fn accepted_document_is_accepted_again_unchanged(body in generate_mutated_body()) {
        for record in parse_body(body.as_bytes()).unwrap().records {
            let json = RawValue::from_string(record.document.clone()).unwrap();
            let reparsed = match record.record_type {
                RecordType::Baby => ValidRecord::parse::<Baby>(&json, BABY_ID.into()),
                RecordType::Session => ValidRecord::parse::<SleepSession>(&json, BABY_ID.into()),
                RecordType::Feed => ValidRecord::parse::<Feed>(&json, BABY_ID.into()),
            };

            prop_assert_eq!(reparsed.unwrap().document, record.document);
        }
    }
}
