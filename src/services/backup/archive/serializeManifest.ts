import type { LibraryTables } from "@/services/library/LibrarySnapshots";
import { FILES_PREFIX, SCHEMA_VERSION } from "./format";
import type { TaskMonitor } from "./TaskMonitor";
import type { Omission } from "./types";

function formatIsoDate(timestamp: number): string {
	return new Date(timestamp).toISOString();
}

/** Returns the text of `manifest.json`. `parseManifest` is the inverse. */
export async function serializeManifest(
	tables: LibraryTables,
	omissions: Omission[],
	monitor: TaskMonitor,
): Promise<string> {
	return JSON.stringify({
		schemaVersion: SCHEMA_VERSION,
		createdAt: formatIsoDate(Date.now()),
		categories: await monitor.mapRows(tables.categories, (category) => ({
			...category,
			isPredefined: category.predefinedKey !== null,
			createdAt: formatIsoDate(category.createdAt),
		})),
		folders: await monitor.mapRows(tables.folders, (folder) => ({
			...folder,
			createdAt: formatIsoDate(folder.createdAt),
		})),
		documents: await monitor.mapRows(tables.documents, (document) => ({
			...document,
			thumbnailPath: document.thumbnailPath && FILES_PREFIX + document.thumbnailPath,
			createdAt: formatIsoDate(document.createdAt),
			updatedAt: formatIsoDate(document.updatedAt),
		})),
		pages: await monitor.mapRows(tables.pages, (page) => ({
			...page,
			filePath: FILES_PREFIX + page.filePath,
		})),
		files: await monitor.mapRows(tables.files, (file) => ({
			...file,
			path: FILES_PREFIX + file.path,
		})),
		omissions,
	});
}
