export const ADD_DOCUMENT_DATES = `
	ALTER TABLE documents ADD COLUMN documentDate TEXT NOT NULL DEFAULT '1970-01-01';
	UPDATE documents
	SET documentDate = coalesce(date(createdAt / 1000, 'unixepoch', 'localtime'), documentDate);
	CREATE INDEX documentsByDocumentDate ON documents (parentId, documentDate, createdAt);
`;
