use super::*;

const REQUIRED_VARIABLES: [(&str, &str); 6] = [
    ("DATABASE_URL", "postgres://127.0.0.1/napling"),
    ("JWT_SECRET", "0123456789abcdef0123456789abcdef"),
    ("SMTP_URL", "smtps://user:password@mail.example.com"),
    ("MAIL_FROM", "Napling <sign-in@example.com>"),
    ("PUBLIC_URL", "https://sync.example.com/"),
    ("REPORT_DIRECTORY", "/var/lib/napling"),
];

fn parse_config(overrides: &[(&str, &str)]) -> Result<Config, ConfigError> {
    let variables = REQUIRED_VARIABLES.iter().chain(overrides);
    Config::parse(&Environment(
        variables.map(|&(name, value)| (name.into(), value.into())).collect(),
    ))
}

fn get_error_message(name: &str, value: &str) -> String {
    parse_config(&[(name, value)]).err().unwrap().to_string()
}

#[test]
fn names_each_missing_variable() {
    for (name, _) in REQUIRED_VARIABLES {
        assert_eq!(get_error_message(name, ""), format!("{name} is required"));
    }
}

#[test]
fn binds_to_loopback_by_default() {
    assert_eq!(parse_config(&[]).unwrap().bind_address.to_string(), "127.0.0.1:8080");
}

#[test]
fn rejects_a_secret_of_31_bytes() {
    assert_eq!(
        get_error_message("JWT_SECRET", &"x".repeat(31)),
        "JWT_SECRET is invalid: expected at least 32 bytes, got 31"
    );
}

#[test]
fn rejects_a_remote_smtp_server_without_tls() {
    assert_eq!(
        get_error_message("SMTP_URL", "smtp://user:password@mail.example.com"),
        "SMTP_URL is invalid: a host other than localhost needs smtps:// or ?tls=required"
    );
}

#[test]
fn accepts_a_remote_smtp_server_with_starttls() {
    assert!(parse_config(&[("SMTP_URL", "smtp://mail.example.com?tls=required")]).is_ok());
}

#[test]
fn rejects_the_url_of_another_database_system() {
    assert_eq!(
        get_error_message("DATABASE_URL", "mysql://127.0.0.1/napling"),
        "DATABASE_URL is invalid: expected the scheme postgres or postgresql"
    );
}

#[test]
fn rejects_a_wildcard_origin() {
    assert_eq!(
        get_error_message("CORS_ORIGINS", "*"),
        "CORS_ORIGINS is invalid: relative URL without a base"
    );
}

#[test]
fn removes_the_trailing_slash_of_the_public_url() {
    assert_eq!(parse_config(&[]).unwrap().public_url, "https://sync.example.com");
}

#[test]
fn reads_proxies_as_addresses_or_ranges() {
    let config = parse_config(&[("TRUSTED_PROXIES", "127.0.0.1, 192.0.2.0/24")]).unwrap();

    assert_eq!(format!("{:?}", config.trusted_proxies), "[127.0.0.1/32, 192.0.2.0/24]");
}
