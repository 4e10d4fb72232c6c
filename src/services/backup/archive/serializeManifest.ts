import type { LibraryTables } from "@/services/library/LibrarySnapshots";
import { assertConsistentTables } from "./assertConsistentTables";
import { FILES_PREFIX, SCHEMA_VERSION } from "./format";
import {
	categorySchema,
	documentSchema,
	fileSchema,
	folderSchema,
	pageSchema,
	parseValue,
	type Schema,
} from "./manifestSchema";
import type { TaskMonitor } from "./TaskMonitor";
import type { Omission } from "./types";

function formatIsoDate(timestamp: number): string {
	return new Date(timestamp).toISOString();
}

/**
 * Returns the text of `manifest.json`. It applies the validation of `parseManifest`, so that an
 * archive that a restore would refuse never counts as a backup.
 */
export async function serializeManifest(
	tables: LibraryTables,
	omissions: Omission[],
	monitor: TaskMonitor,
): Promise<string> {
	function convertRows<Row>(
		rows: Row[],
		schema: Schema<unknown>,
		convertRow: (row: Row) => object,
	) {
		return monitor.mapRows(rows, (row) => {
			const manifestRow = convertRow(row);
			parseValue(schema, manifestRow);
			return manifestRow;
		});
	}

	await assertConsistentTables(tables, monitor);
	return JSON.stringify({
		schemaVersion: SCHEMA_VERSION,
		createdAt: formatIsoDate(Date.now()),
		categories: await convertRows(tables.categories, categorySchema, (category) => ({
			...category,
			isPredefined: category.predefinedKey !== null,
			createdAt: formatIsoDate(category.createdAt),
		})),
		folders: await convertRows(tables.folders, folderSchema, (folder) => ({
			...folder,
			createdAt: formatIsoDate(folder.createdAt),
		})),
		documents: await convertRows(tables.documents, documentSchema, (document) => ({
			...document,
			thumbnailPath: document.thumbnailPath && FILES_PREFIX + document.thumbnailPath,
			createdAt: formatIsoDate(document.createdAt),
			updatedAt: formatIsoDate(document.updatedAt),
		})),
		pages: await convertRows(tables.pages, pageSchema, (page) => ({
			...page,
			filePath: FILES_PREFIX + page.filePath,
		})),
		files: await convertRows(tables.files, fileSchema, (file) => ({
			...file,
			path: FILES_PREFIX + file.path,
		})),
		omissions,
	});
}
