import { z } from "zod/v3";
import { ignoreNotFound } from "../errors";
import { type DriveClient, JSON_HEADERS } from "./driveClient";

const FILES_PATH = "/drive/v3/files";

export const driveFileSchema = z.object({
	id: z.string(),
	createdTime: z.string(),
	trashed: z.boolean(),
	ownedByMe: z.boolean().optional(),
	// A folder has neither a size nor a checksum.
	size: z.coerce.number().optional(),
	md5Checksum: z.string().optional(),
	appProperties: z.record(z.string()).optional(),
});
export type DriveFile = z.infer<typeof driveFileSchema>;

/** Drive omits each property that the `fields` parameter does not name. */
export const FILE_FIELDS = Object.keys(driveFileSchema.shape).join(",");

const filePageSchema = z.object({
	files: z.array(driveFileSchema).default([]),
	nextPageToken: z.string().optional(),
});

export interface FileMetadata {
	name: string;
	mimeType: string;
	appProperties: Record<string, string>;
	parents?: string[];
}

export function getFilePath(id: string): string {
	return `${FILES_PATH}/${encodeURIComponent(id)}`;
}

export async function listFiles(drive: DriveClient, searchQuery: string): Promise<DriveFile[]> {
	const files: DriveFile[] = [];
	const query: Record<string, string> = {
		q: searchQuery,
		fields: `nextPageToken,files(${FILE_FIELDS})`,
		pageSize: "1000",
	};
	// A page can be empty and still have a successor.
	while (true) {
		const page = await drive.requestJson({ method: "GET", url: FILES_PATH, query }, filePageSchema);
		files.push(...page.files);
		if (!page.nextPageToken) return files;
		query.pageToken = page.nextPageToken;
	}
}

export function getFile(drive: DriveClient, id: string): Promise<DriveFile> {
	const query = { fields: FILE_FIELDS };
	return drive.requestJson({ method: "GET", url: getFilePath(id), query }, driveFileSchema);
}

/** Creates a file with no content, such as a folder. */
export function createFile(drive: DriveClient, metadata: FileMetadata): Promise<DriveFile> {
	return drive.requestJson(
		{
			method: "POST",
			url: FILES_PATH,
			query: { fields: FILE_FIELDS },
			headers: JSON_HEADERS,
			body: JSON.stringify(metadata),
		},
		driveFileSchema,
	);
}

/** Drive merges `appProperties` with those that the file has. */
export function updateFile(
	drive: DriveClient,
	id: string,
	changes: Partial<Pick<DriveFile, "trashed" | "appProperties">>,
): Promise<DriveFile> {
	return drive.requestJson(
		{
			method: "PATCH",
			url: getFilePath(id),
			query: { fields: FILE_FIELDS },
			headers: JSON_HEADERS,
			body: JSON.stringify(changes),
		},
		driveFileSchema,
	);
}

/** Deletes permanently, which frees the user's quota at once. */
export async function deleteFile(drive: DriveClient, id: string): Promise<void> {
	const response = await drive
		.retryWithBackoff(() => drive.sendRequest({ method: "DELETE", url: getFilePath(id) }))
		// An earlier attempt may have deleted the file and lost its response.
		.catch(ignoreNotFound);
	await response?.body.dump();
}
