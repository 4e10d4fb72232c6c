import type { LibraryTables } from "@/services/library/LibrarySnapshots";
import { AppError } from "@/utils/AppError";
import { assertConsistentTables } from "./assertConsistentTables";
import { type DocumentRecord, groupRows } from "./documentRecords";
import { MANIFEST_NAME, SCHEMA_VERSION } from "./format";
import { ROW_CODECS } from "./manifestRows";
import {
	manifestSchema,
	omissionSchema,
	parseDateTime,
	parseValue,
	versionSchema,
} from "./manifestSchema";
import type { TaskMonitor } from "./TaskMonitor";
import type { Omission } from "./types";

export interface Manifest extends Pick<LibraryTables, "categories" | "folders"> {
	/** Absent from the archives of release 1.0.0. */
	id?: string;
	createdAt: number;
	/** In an archive of changes, the `id` of its full archive. */
	baseId?: string;
	/** In an archive of changes, the documents of the full archive that no longer apply. */
	removedDocumentIds?: string[];
	/** An archive of changes has all categories and folders, but only the documents that differ. */
	records: DocumentRecord[];
	omissions: Omission[];
}

export function assertSupportedVersion(json: unknown): void {
	const schemaVersion = versionSchema.safeParse(json).data?.schemaVersion;
	if (schemaVersion === undefined) {
		throw new AppError("archive.errors.notABackup", `${MANIFEST_NAME} has no schemaVersion`);
	}
	if (schemaVersion > SCHEMA_VERSION) {
		const message = `schemaVersion ${schemaVersion} is above ${SCHEMA_VERSION}`;
		throw new AppError("archive.errors.tooNew", message);
	}
}

/** Validates the rows of `manifest.json` and their relations. It reuses the arrays of `json`. */
export async function parseManifest(json: unknown, monitor: TaskMonitor): Promise<Manifest> {
	// In place, so that the rows are not in memory twice.
	async function parseRows<Row>(
		parseRow: (value: unknown) => Row,
		rows: unknown[],
	): Promise<Row[]> {
		await monitor.forEachRow(rows, (row, index) => {
			rows[index] = parseRow(row);
		});
		return rows as Row[];
	}

	const { categories, folders, documents, pages, files, omissions, ...identity } = parseValue(
		manifestSchema,
		json,
	);
	const tables = {
		categories: await parseRows(ROW_CODECS.categories.parseRow, categories),
		folders: await parseRows(ROW_CODECS.folders.parseRow, folders),
		documents: await parseRows(ROW_CODECS.documents.parseRow, documents),
		pages: await parseRows(ROW_CODECS.pages.parseRow, pages),
		files: await parseRows(ROW_CODECS.files.parseRow, files),
	};
	const records = await groupRows(tables, monitor);
	await assertConsistentTables(tables, records, monitor);
	const { id, createdAt, baseId, removedDocumentIds } = identity;
	return {
		id,
		createdAt: parseDateTime(createdAt),
		baseId,
		removedDocumentIds,
		categories: tables.categories,
		folders: tables.folders,
		records,
		omissions: await parseRows((row) => parseValue(omissionSchema, row), omissions),
	};
}
