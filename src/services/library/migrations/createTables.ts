export const CREATE_TABLES = `
	-- A single row. id names the directory of the files; revision counts the user's changes.
	CREATE TABLE library (id TEXT NOT NULL, revision INTEGER NOT NULL) STRICT;

	-- Library directories that an unfinished or a completed restore left for the sweep.
	CREATE TABLE obsoleteLibraries (id TEXT PRIMARY KEY) STRICT;

	CREATE TABLE categories (
		id TEXT PRIMARY KEY,
		name TEXT NOT NULL,
		nameKey TEXT NOT NULL UNIQUE,
		icon TEXT NOT NULL,
		predefinedKey TEXT UNIQUE,
		isPredefined INTEGER GENERATED ALWAYS AS (predefinedKey IS NOT NULL),
		hasCustomName INTEGER NOT NULL,
		sortOrder INTEGER NOT NULL,
		createdAt INTEGER NOT NULL
	) STRICT;

	CREATE TABLE folders (
		id TEXT PRIMARY KEY,
		categoryId TEXT NOT NULL REFERENCES categories ON DELETE CASCADE,
		name TEXT NOT NULL,
		nameKey TEXT NOT NULL,
		sortKey TEXT NOT NULL,
		createdAt INTEGER NOT NULL,
		UNIQUE (categoryId, nameKey),
		UNIQUE (categoryId, id)
	) STRICT;

	CREATE TABLE documents (
		id TEXT PRIMARY KEY,
		categoryId TEXT NOT NULL REFERENCES categories ON DELETE CASCADE,
		folderId TEXT,
		parentId TEXT GENERATED ALWAYS AS (coalesce(folderId, categoryId)),
		name TEXT NOT NULL,
		nameKey TEXT NOT NULL,
		searchKey TEXT NOT NULL,
		sortKey TEXT NOT NULL,
		source TEXT NOT NULL CHECK (source IN ('scan', 'import')),
		kind TEXT NOT NULL CHECK (kind IN ('pdf', 'images')),
		pageCount INTEGER NOT NULL,
		sizeBytes INTEGER NOT NULL,
		thumbnailPath TEXT,
		createdAt INTEGER NOT NULL,
		updatedAt INTEGER NOT NULL,
		FOREIGN KEY (categoryId, folderId) REFERENCES folders (categoryId, id) ON DELETE CASCADE
	) STRICT;
	CREATE UNIQUE INDEX documentsByNameKey ON documents (parentId, nameKey);
	CREATE INDEX documentsBySortKey ON documents (parentId, sortKey);
	CREATE INDEX documentsByDate ON documents (parentId, updatedAt);
	CREATE INDEX documentsByLocation ON documents (categoryId, folderId, sizeBytes);
	CREATE INDEX documentsForSearch ON documents (updatedAt, searchKey);

	CREATE TABLE pages (
		id TEXT PRIMARY KEY,
		documentId TEXT NOT NULL REFERENCES documents ON DELETE CASCADE,
		"index" INTEGER NOT NULL,
		filePath TEXT NOT NULL,
		mimeType TEXT NOT NULL,
		width INTEGER NOT NULL,
		height INTEGER NOT NULL,
		UNIQUE (documentId, "index")
	) STRICT;

	CREATE TABLE files (
		path TEXT PRIMARY KEY,
		documentId TEXT NOT NULL REFERENCES documents ON DELETE CASCADE,
		sizeBytes INTEGER NOT NULL,
		sha256 TEXT NOT NULL,
		crc32 INTEGER
	) STRICT;
	CREATE INDEX filesByDocument ON files (documentId);
	CREATE INDEX filesWithoutCrc32 ON files (path) WHERE crc32 IS NULL;
`;
