import type { LibraryTables } from "@/services/library/LibrarySnapshots";
import { AppError } from "@/utils/AppError";
import { assertConsistentTables } from "./assertConsistentTables";
import { MANIFEST_NAME, SCHEMA_VERSION } from "./format";
import {
	categorySchema,
	documentSchema,
	fileSchema,
	folderSchema,
	manifestSchema,
	pageSchema,
	parseValue,
	type Schema,
	versionSchema,
} from "./manifestSchema";
import type { TaskMonitor } from "./TaskMonitor";

export interface Manifest {
	createdAt: number;
	tables: LibraryTables;
}

function parseJson(text: string): unknown {
	try {
		return JSON.parse(text);
	} catch {
		// The message of a SyntaxError may quote document names, so it is not kept as the cause.
		throw new AppError("archive.errors.damaged", `${MANIFEST_NAME} is not valid JSON`);
	}
}

function assertSupportedVersion(json: unknown): void {
	const schemaVersion = versionSchema.safeParse(json).data?.schemaVersion;
	if (schemaVersion === undefined) {
		throw new AppError("archive.errors.notABackup", `${MANIFEST_NAME} has no schemaVersion`);
	}
	if (schemaVersion > SCHEMA_VERSION) {
		const message = `schemaVersion ${schemaVersion} is above ${SCHEMA_VERSION}`;
		throw new AppError("archive.errors.tooNew", message);
	}
}

/** Validates the text of `manifest.json`: its version first, then its rows and their relations. */
export async function parseManifest(text: string, monitor: TaskMonitor): Promise<Manifest> {
	const json = parseJson(text);
	assertSupportedVersion(json);
	const manifest = parseValue(manifestSchema, json);
	const parseRows = <Row>(schema: Schema<Row>, rows: unknown[]) =>
		monitor.mapRows(rows, (row) => parseValue(schema, row));
	const tables = {
		categories: await parseRows(categorySchema, manifest.categories),
		folders: await parseRows(folderSchema, manifest.folders),
		documents: await parseRows(documentSchema, manifest.documents),
		pages: await parseRows(pageSchema, manifest.pages),
		files: await parseRows(fileSchema, manifest.files),
	};
	await assertConsistentTables(tables, monitor);
	return { createdAt: manifest.createdAt, tables };
}
