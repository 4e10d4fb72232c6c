export const BACKUP_INDEX_SCHEMA = `
	-- An archive that this phone made or restored. libraryId is library.id at that time.
	CREATE TABLE backupRecords (
		id INTEGER PRIMARY KEY,
		origin TEXT NOT NULL CHECK (origin IN ('upload', 'restore', 'file')),
		archiveKey TEXT NOT NULL,
		libraryId TEXT NOT NULL,
		revision INTEGER,
		isInDrive INTEGER NOT NULL DEFAULT 0,
		keyId TEXT,
		baseline TEXT,
		UNIQUE (origin, archiveKey)
	) STRICT;

	-- path has no foreign key, because a backup outlives the files that it holds.
	CREATE TABLE backupFiles (
		path TEXT NOT NULL,
		recordId INTEGER NOT NULL REFERENCES backupRecords ON DELETE CASCADE,
		PRIMARY KEY (path, recordId)
	) STRICT, WITHOUT ROWID;
`;
