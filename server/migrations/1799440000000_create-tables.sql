-- Up Migration

-- A Google account and its Drive grant. Each token refresh extends expires_at, because Google
-- ends a refresh token that is unused for six months.
CREATE TABLE accounts (
	sub text PRIMARY KEY,
	encrypted_grant bytea NOT NULL,
	expires_at timestamptz NOT NULL DEFAULT now() + interval '6 months'
);

-- The bearer token of one phone.
CREATE TABLE sessions (
	token_hash text PRIMARY KEY,
	sub text NOT NULL REFERENCES accounts ON DELETE CASCADE,
	created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX sessions_sub_index ON sessions (sub);

-- A browser that was sent to Google's consent page and has not returned.
CREATE TABLE connect_attempts (
	state_hash text PRIMARY KEY,
	return_url text NOT NULL,
	code_challenge text NOT NULL,
	expires_at timestamptz NOT NULL DEFAULT now() + interval '30 minutes'
);

-- A one-time code that the app has not redeemed. The grant moves to accounts on redemption.
CREATE TABLE connect_codes (
	code_hash text PRIMARY KEY,
	code_challenge text NOT NULL,
	sub text NOT NULL,
	email text NOT NULL,
	encrypted_grant bytea NOT NULL,
	expires_at timestamptz NOT NULL DEFAULT now() + interval '5 minutes'
);

CREATE UNLOGGED TABLE rate_limits (
	client_key text PRIMARY KEY,
	request_count integer NOT NULL,
	expires_at timestamptz NOT NULL
);

-- Down Migration

DROP TABLE rate_limits, connect_codes, connect_attempts, sessions, accounts;
