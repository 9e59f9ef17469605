-- Timestamps are milliseconds since the Unix epoch. Hashes are hexadecimal SHA-256.
CREATE TABLE accounts (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  email TEXT NOT NULL UNIQUE,
  created_at INTEGER NOT NULL
) STRICT;

-- A row outlives its code, because the rows of an address also count its requests.
CREATE TABLE sign_in_codes (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  email_hash TEXT NOT NULL,
  code_hash TEXT NOT NULL,
  remaining_attempts INTEGER NOT NULL,
  created_at INTEGER NOT NULL
) STRICT;
CREATE INDEX sign_in_codes_by_email ON sign_in_codes (email_hash);
CREATE INDEX sign_in_codes_by_creation ON sign_in_codes (created_at);

CREATE TABLE sessions (
  token_hash TEXT PRIMARY KEY,
  account_id INTEGER NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
  expires_at INTEGER NOT NULL
) STRICT;
CREATE INDEX sessions_by_account ON sessions (account_id);
CREATE INDEX sessions_by_expiry ON sessions (expires_at);

CREATE TABLE entitlements (
  account_id INTEGER PRIMARY KEY REFERENCES accounts (id) ON DELETE CASCADE,
  source TEXT NOT NULL CHECK (source IN ('trial', 'monthly', 'yearly')),
  expires_at INTEGER NOT NULL
) STRICT;

CREATE TABLE purchases (
  purchase_id TEXT PRIMARY KEY,
  account_id INTEGER NOT NULL REFERENCES accounts (id) ON DELETE CASCADE
) STRICT;
CREATE INDEX purchases_by_account ON purchases (account_id);

-- Has no foreign key: the row survives account deletion, so that an address gets one trial.
CREATE TABLE used_trials (email_hash TEXT PRIMARY KEY) STRICT;
