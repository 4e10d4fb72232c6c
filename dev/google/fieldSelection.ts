import type { StoredFile } from "./fileStore";
import { GoogleError } from "./googleError";

const DEFAULT_FILE_FIELDS = "kind,id,name,mimeType";
const DEFAULT_LIST_FIELDS = `kind,nextPageToken,incompleteSearch,files(${DEFAULT_FILE_FIELDS})`;
const FILE_SELECTION_PATTERN = /files\(([^()]*)\)/;

type Resource = Record<string, unknown>;

function selectFields(resource: Resource, fields: string): Resource {
	if (fields === "*") return resource;
	const entries = fields.split(",").map((field) => {
		const name = field.trim();
		if (name in resource) return [name, resource[name]];
		throw new GoogleError(400, "invalidParameter", `Invalid field selection ${name}`);
	});
	return Object.fromEntries(entries);
}

/** The file resource as the account `sub` sees it, limited to `fields`. */
export function formatFile(file: StoredFile, sub: string, fields = DEFAULT_FILE_FIELDS): Resource {
	const resource = {
		kind: "drive#file",
		id: file.id,
		name: file.name,
		mimeType: file.mimeType,
		parents: file.parents,
		appProperties: file.appProperties,
		createdTime: file.createdTime,
		trashed: file.trashed,
		size: file.size,
		md5Checksum: file.md5Checksum,
		ownedByMe: file.ownerSub === sub,
	};
	return selectFields(resource, fields);
}

export function formatFileList(
	page: { files: StoredFile[]; nextPageToken?: string },
	sub: string,
	fields = DEFAULT_LIST_FIELDS,
): Resource {
	const fileFields = FILE_SELECTION_PATTERN.exec(fields)?.[1] ?? "*";
	const resource = {
		kind: "drive#fileList",
		incompleteSearch: false,
		nextPageToken: page.nextPageToken,
		files: page.files.map((file) => formatFile(file, sub, fileFields)),
	};
	return selectFields(resource, fields.replace(FILE_SELECTION_PATTERN, "files"));
}
