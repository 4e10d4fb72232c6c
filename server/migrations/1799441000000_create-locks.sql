-- Up Migration

-- Locks that instances share. The expiry frees the lock of an instance that crashed.
CREATE UNLOGGED TABLE locks (
	name text PRIMARY KEY,
	owner_id uuid NOT NULL,
	expires_at timestamptz NOT NULL DEFAULT now() + interval '20 seconds'
);

-- Down Migration

DROP TABLE locks;
