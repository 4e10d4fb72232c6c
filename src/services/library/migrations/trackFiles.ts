export const TRACK_FILES = `
	-- Set from the discovery that commits were lost until the rows are compared with the files.
	ALTER TABLE library ADD COLUMN hasLostCommits INTEGER NOT NULL DEFAULT 0;

	-- With documentId, a search finds the documents of a page without reading the table.
	CREATE INDEX filesBySha256 ON files (sha256, documentId);

	-- The only files that the sweep may delete: those whose row was deleted, and, with a null
	-- documentId, those whose write is pending.
	CREATE TABLE disposableFiles (path TEXT PRIMARY KEY, documentId TEXT, sha256 TEXT) STRICT;
	CREATE TRIGGER recordDeletedFile AFTER DELETE ON files BEGIN
		INSERT INTO disposableFiles VALUES (OLD.path, OLD.documentId, OLD.sha256);
	END;
	CREATE TRIGGER keepInsertedFile AFTER INSERT ON files BEGIN
		DELETE FROM disposableFiles WHERE path = NEW.path;
	END;

	-- Files that may not have reached the disk yet. See UnverifiedFile; fallback and
	-- originalPaths are JSON.
	CREATE TABLE unverifiedFiles (
		path TEXT PRIMARY KEY,
		sourcePath TEXT NOT NULL,
		fallback TEXT,
		originalPaths TEXT NOT NULL,
		retainedBytes INTEGER NOT NULL,
		writtenAt INTEGER NOT NULL
	) STRICT;
`;
