-- Up Migration

-- A resumable upload, which any instance can continue. Drive ends its session after a week.
CREATE TABLE uploads (
	sub text NOT NULL REFERENCES accounts ON DELETE CASCADE,
	id uuid NOT NULL,
	encrypted_session_url bytea NOT NULL,
	size_bytes bigint NOT NULL,
	-- The Drive file, once the upload is complete.
	file_id text,
	expires_at timestamptz NOT NULL DEFAULT now() + interval '7 days',
	PRIMARY KEY (sub, id)
);

-- Down Migration

DROP TABLE uploads;
