use hex::FromHex;

/// The 128 random bits in a report's link.
#[derive(Clone, Copy, sqlx::Type)]
#[sqlx(transparent, no_pg_array)]
pub struct LinkToken([u8; 16]);

impl LinkToken {
    pub fn generate() -> Self {
        Self(rand::random())
    }

    pub fn parse(input: &str) -> Option<Self> {
        FromHex::from_hex(input).ok().map(Self)
    }

    pub fn to_hex(self) -> String {
        hex::encode(self.0)
    }
}
