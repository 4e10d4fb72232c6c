/** Text is keyed by the SHA-256 of a page file, so it follows the file wherever it is used. */
export const TEXT_SCHEMA = `
	-- Also the reading queue: a file is pending while readPageCount < pageCount.
	CREATE TABLE textFiles (
		sha256 TEXT PRIMARY KEY,
		priority INTEGER NOT NULL,
		pageCount INTEGER NOT NULL,
		readPageCount INTEGER NOT NULL DEFAULT 0,
		-- Pages that were given up on. They are included in readPageCount.
		failedPageCount INTEGER NOT NULL DEFAULT 0,
		-- Attempts that were started on the next page.
		attemptCount INTEGER NOT NULL DEFAULT 0
	) STRICT, WITHOUT ROWID;
	CREATE INDEX pendingTextFiles ON textFiles (priority) WHERE readPageCount < pageCount;

	-- Apart from textContents, so that resolving thousands of matches reads few database pages.
	CREATE TABLE textPages (
		id INTEGER PRIMARY KEY,
		sha256 TEXT NOT NULL REFERENCES textFiles ON DELETE CASCADE,
		pageIndex INTEGER NOT NULL,
		UNIQUE (sha256, pageIndex)
	) STRICT;

	CREATE TABLE textContents (
		id INTEGER PRIMARY KEY REFERENCES textPages ON DELETE CASCADE,
		text TEXT NOT NULL,
		headingTerms TEXT NOT NULL,
		terms TEXT NOT NULL,
		boxes TEXT NOT NULL
	) STRICT;

	-- The terms are already folded and separated by spaces.
	CREATE VIRTUAL TABLE textIndex USING fts5(
		headingTerms,
		terms,
		content = textContents,
		content_rowid = id,
		tokenize = "ascii tokenchars '.@'",
		prefix = '2 3'
	);
	-- A deletion removes the terms instead of adding a tombstone beside them.
	INSERT INTO textIndex (textIndex, rank) VALUES ('secure-delete', 1);
	CREATE VIRTUAL TABLE textTerms USING fts5vocab(textIndex, instance);

	CREATE TRIGGER indexText AFTER INSERT ON textContents BEGIN
		INSERT INTO textIndex (rowid, headingTerms, terms)
		VALUES (new.id, new.headingTerms, new.terms);
	END;
	CREATE TRIGGER unindexText AFTER DELETE ON textContents BEGIN
		INSERT INTO textIndex (textIndex, rowid, headingTerms, terms)
		VALUES ('delete', old.id, old.headingTerms, old.terms);
	END;
`;
