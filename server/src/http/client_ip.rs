use std::net::IpAddr;

use actix_web::HttpRequest;
use actix_web::http::header::X_FORWARDED_FOR;
use anyhow::Context;
use ipnet::IpNet;

/// Returns the subject of per-IP limits: the client's IPv4 address, or its IPv6 /64, since one
/// subscriber holds a whole /64.
pub fn get_client_network(
    request: &HttpRequest,
    trusted_proxies: &[IpNet],
) -> anyhow::Result<IpNet> {
    let peer_address = request.peer_addr().context("connection has no peer address")?;
    let mut client_ip = peer_address.ip().to_canonical();
    let mut forwarded_ips = parse_forwarded_for(request);

    // Each proxy appends its peer, so only entries that a trusted proxy wrote are read.
    while trusted_proxies.iter().any(|proxy| proxy.contains(&client_ip))
        && let Some(forwarded_ip) = forwarded_ips.pop().flatten()
    {
        client_ip = forwarded_ip.to_canonical();
    }

    let prefix_length = if client_ip.is_ipv4() { 32 } else { 64 };
    Ok(IpNet::new(client_ip, prefix_length)?.trunc())
}

/// Returns the entries of `X-Forwarded-For` in order, with `None` for a malformed one.
fn parse_forwarded_for(request: &HttpRequest) -> Vec<Option<IpAddr>> {
    request
        .headers()
        .get_all(X_FORWARDED_FOR)
        .flat_map(|value| value.as_bytes().split(|&byte| byte == b','))
        .map(|entry| str::from_utf8(entry).ok()?.trim().parse().ok())
        .collect()
}

#[cfg(test)]
mod tests {
    use actix_web::test::TestRequest;

    use super::*;

    fn resolve_network(peer_address: &str, forwarded_for: &str) -> String {
        let request = TestRequest::default()
            .peer_addr(peer_address.parse().unwrap())
            .insert_header((X_FORWARDED_FOR, forwarded_for))
            .to_http_request();
        let trusted_proxies = ["192.0.2.0/24".parse().unwrap()];
        get_client_network(&request, &trusted_proxies).unwrap().to_string()
    }

    #[test]
    fn ignores_the_header_from_an_untrusted_peer() {
        assert_eq!(resolve_network("203.0.113.9:1", "198.51.100.1"), "203.0.113.9/32");
    }

    #[test]
    fn ignores_entries_that_the_client_wrote() {
        assert_eq!(resolve_network("192.0.2.1:1", "198.51.100.1, 203.0.113.9"), "203.0.113.9/32");
    }

    #[test]
    fn skips_a_chain_of_trusted_proxies() {
        assert_eq!(resolve_network("192.0.2.1:1", "203.0.113.9, 192.0.2.2"), "203.0.113.9/32");
    }

    #[test]
    fn stops_at_a_malformed_entry() {
        assert_eq!(resolve_network("192.0.2.1:1", "203.0.113.9, unknown"), "192.0.2.1/32");
    }

    #[test]
    fn groups_ipv6_addresses_by_their_64_bit_prefix() {
        assert_eq!(resolve_network("[2001:db8:1:2:3:4:5:6]:1", ""), "2001:db8:1:2::/64");
    }

    #[test]
    fn reads_an_ipv4_mapped_address_as_ipv4() {
        assert_eq!(resolve_network("[::ffff:203.0.113.9]:1", ""), "203.0.113.9/32");
    }
}
