import type { CoreDevice } from "@/device/core/types";
import type { DatabaseFiles } from "../DatabaseFiles";
import { assertFreeSpace } from "../freeSpace";
import type { LibraryDatabase } from "../LibraryDatabase";
import type { LibraryFiles } from "../LibraryFiles";
import { getStoredMimeType } from "../mimeTypes";
import { getLibraryDirectory, LIBRARIES_DIRECTORY } from "../paths";
import { JSON_VALUES, selectValues } from "../sql";

export interface RecoveryResult {
	documentCount: number;
	/** The documents that went to the Recovered folder. */
	unfiledCount: number;
}

export interface RecoveryContext {
	database: LibraryDatabase;
	databaseFiles: DatabaseFiles;
	files: LibraryFiles;
	device: Pick<CoreDevice, "databaseStorage" | "fileSystem" | "createUuid">;
}

/** The databases and library directories that the open database does not account for. */
interface AbandonedData {
	databaseNames: string[];
	libraryIds: string[];
}

export interface SalvageRequest extends AbandonedData {
	/** Whether the open library is provisional, and takes over the salvaged categories. */
	isRebuild: boolean;
	onProgress?(fraction: number): void;
}

/** Returns the names in `directory` that are neither stored nor recorded as deleted or pending. */
export async function listUnexplainedFiles(
	{ database, device }: RecoveryContext,
	directory: string,
): Promise<string[]> {
	const names = await device.fileSystem.listDirectory(directory);
	const unexplainedNames = await database.runQuery((connection) =>
		selectValues<string>(
			connection,
			"value",
			`json_each(?) WHERE value NOT IN (SELECT path FROM files)
				AND value NOT IN (SELECT path FROM disposableFiles)`,
			[JSON.stringify(names)],
		),
	);
	return unexplainedNames.filter(getStoredMimeType);
}

/** Turns files that have no row into documents. It deletes no page that was not recorded as deleted. */
export class LibraryRecovery {
	constructor(private readonly context: RecoveryContext) {}

	/** Adds the unexplained files, and the documents of abandoned libraries, to the open library. */
	recoverUnexplainedFiles(): Promise<RecoveryResult> {
		const { database, files } = this.context;
		return files.directoryMutex.runExclusive(async () => {
			const abandoned = await this.listAbandonedData();
			const hasWork =
				abandoned.databaseNames.length + abandoned.libraryIds.length > 0 ||
				(await listUnexplainedFiles(this.context, database.directory)).length > 0;
			const result = hasWork
				? await this.runSalvage({ ...abandoned, isRebuild: false })
				: { documentCount: 0, unfiledCount: 0 };
			await this.repeatLostDeletions();
			return result;
		});
	}

	/** Fills a provisional library from the databases and files that it was opened beside. */
	rebuildLibrary(onProgress?: (fraction: number) => void): Promise<RecoveryResult> {
		return this.context.files.directoryMutex.runExclusive(async () =>
			this.runSalvage({ ...(await this.listAbandonedData()), isRebuild: true, onProgress }),
		);
	}

	private async runSalvage(request: SalvageRequest): Promise<RecoveryResult> {
		const { database, databaseFiles, files, device } = this.context;
		await assertFreeSpace(device.fileSystem);
		const { salvageDocuments } = await import("./salvageDocuments");
		const result = await salvageDocuments(this.context, request);
		// The next launch repeats a failed deletion.
		await databaseFiles.deleteOtherDatabases(database.name).catch(() => undefined);
		files.scheduleSweep();
		return result;
	}

	private async listAbandonedData(): Promise<AbandonedData> {
		const { database, databaseFiles, device } = this.context;
		const obsoleteIds = await database.runQuery((connection) =>
			selectValues<string>(connection, "id", "obsoleteLibraries"),
		);
		const libraryIds = await device.fileSystem.listDirectory(LIBRARIES_DIRECTORY);
		return {
			databaseNames: (await databaseFiles.listDatabases()).filter((name) => name !== database.name),
			libraryIds: libraryIds.filter(
				(id) => !obsoleteIds.includes(id) && getLibraryDirectory(id) !== database.directory,
			),
		};
	}

	/** A document whose deletion was among the lost commits has its rows again, but no file. */
	private async repeatLostDeletions(): Promise<void> {
		const { database, device } = this.context;
		const [hasLostCommits] = await database.runQuery((connection) =>
			selectValues<number>(connection, "hasLostCommits", "library"),
		);
		if (!hasLostCommits) return;
		const names = await device.fileSystem.listDirectory(database.directory);
		await database.runUserTransaction(async (connection) => {
			await connection.execute(
				`DELETE FROM documents
				WHERE id NOT IN (SELECT documentId FROM files WHERE path IN ${JSON_VALUES})`,
				[JSON.stringify(names)],
			);
			await connection.execute("UPDATE library SET hasLostCommits = FALSE");
		});
	}
}
