fn main() {
    // `sqlx::migrate!` embeds this directory, and the compiler does not notice a new file in it.
    println!("cargo:rerun-if-changed=migrations");
}
