import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { archive as english } from "@/i18n/en/archive";
import { compressWithJszip, createSampleArchive, getRestoreErrorCode } from "./support";

/** Returns a sample archive whose manifest has been changed by `editManifest`. */
async function createEditedArchive(editManifest) {
	const { zip, manifest } = await createSampleArchive();
	editManifest(manifest);
	return zip.file("manifest.json", JSON.stringify(manifest));
}

const INVALID_FIELDS = [
	["categories", "name", ""],
	["categories", "name", "x".repeat(41)],
	["categories", "name", " BUSINESS"],
	["categories", "predefinedKey", "business"],
	["categories", "isPredefined", false],
	["folders", "categoryId", randomUUID()],
	["documents", "id", "../drafts"],
	["documents", "name", "x".repeat(81)],
	["documents", "categoryId", randomUUID()],
	["documents", "folderId", randomUUID()],
	["documents", "kind", "video"],
	["documents", "createdAt", "yesterday"],
	["documents", "thumbnailPath", null],
	["documents", "thumbnailPath", "files/other.jpg"],
	["pages", "documentId", randomUUID()],
	["pages", "index", 1],
	["pages", "mimeType", "text/html"],
	["files", "sizeBytes", 999],
	["files", "crc32", 1],
	["files", "sha256", "0".repeat(64)],
] as const;

test.each(INVALID_FIELDS)("refuses an invalid %s[0].%s (%#)", async (table, field, value) => {
	const zip = await createEditedArchive((manifest) => {
		manifest[table][0][field] = value;
	});
	expect(await getRestoreErrorCode(await compressWithJszip(zip))).toBe("archive.errors.damaged");
});

const INVALID_RELATIONS = {
	"no pages table": (manifest) => delete manifest.pages,
	"a document without pages": ({ documents }) =>
		documents.push({ ...documents[0], id: randomUUID(), name: "Empty", thumbnailPath: null }),
	"a page without a file row": ({ files }) => files.shift(),
	"a repeated file row": ({ files }) => files.push(files[0]),
	"two pages with one file": ({ pages }) => pages.push({ ...pages[0], id: randomUUID(), index: 9 }),
	"two folders with one id": ({ folders }) => folders.push({ ...folders[0], name: "Other" }),
	"two folders with one name": ({ folders }) => folders.push({ ...folders[0], id: randomUUID() }),
	"a document in the folder of another category": ({ documents: [lease, receipt] }) =>
		Object.assign(receipt, { folderId: lease.folderId }),
	"two documents whose names differ only in normalization": ({ documents: [lease, receipt] }) => {
		const { categoryId, folderId } = lease;
		lease.name = "Re\u00e7u";
		Object.assign(receipt, { categoryId, folderId, name: "Rec\u0327u" });
	},
};

test.each(Object.entries(INVALID_RELATIONS))("refuses a manifest with %s", async (_title, edit) => {
	const zip = await createEditedArchive(edit);
	expect(await getRestoreErrorCode(await compressWithJszip(zip))).toBe("archive.errors.damaged");
});

test.each(["files/../../page.jpg", "files/..\\page.jpg", "/files/page.jpg", "files/a/page.jpg"])(
	"refuses the path %s, even when the manifest and the entry agree on it",
	async (path) => {
		const { zip, manifest } = await createSampleArchive();
		const [page] = manifest.pages;
		zip.file(path, await zip.files[page.filePath].async("uint8array"), { createFolders: false });
		manifest.files.find((file) => file.path === page.filePath).path = path;
		page.filePath = path;
		zip.file("manifest.json", JSON.stringify(manifest));
		expect(await getRestoreErrorCode(await compressWithJszip(zip))).toBe("archive.errors.damaged");
	},
);

test("a newer schemaVersion is reported before invalid rows and entry names", async () => {
	const zip = await createEditedArchive((manifest) =>
		Object.assign(manifest, { schemaVersion: 3, documents: "moved" }),
	);
	zip.file("../outside.txt", "text");
	expect(await getRestoreErrorCode(await compressWithJszip(zip))).toBe("archive.errors.tooNew");
	expect(english.errors.tooNew).toBe("Update the app to restore this backup.");
});
