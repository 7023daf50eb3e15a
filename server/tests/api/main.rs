//! Integration tests. Each runs the real binary with its own database, over HTTP and SMTP.

mod access;
mod accounts;
mod babies;
mod cleanup;
mod code_limits;
mod faults;
mod fixtures;
mod http;
mod invites;
mod lifecycle;
mod live;
mod live_lifecycle;
mod logs;
mod mail_tls;
mod members;
mod outages;
mod replica;
mod report_revocation;
mod reports;
mod sign_in;
mod sync;
mod tokens;
