import type { CoreDevice, SqlConnection } from "@/device/core/types";
import { TextRepository } from "@/services/text/TextRepository";
import { AppError } from "@/utils/AppError";
import { CategoryRepository } from "./CategoryRepository";
import { ChecksumBackfill } from "./ChecksumBackfill";
import { CommitWatermark } from "./CommitWatermark";
import { DocumentQueries } from "./DocumentQueries";
import { DocumentRepository } from "./DocumentRepository";
import { DocumentWriter } from "./DocumentWriter";
import { FolderRepository } from "./FolderRepository";
import { type ChangeListener, LibraryDatabase } from "./LibraryDatabase";
import { LibraryFiles } from "./LibraryFiles";
import { LibrarySnapshots } from "./LibrarySnapshots";
import { getLibraryDirectory, LIBRARIES_DIRECTORY, SOURCES_DIRECTORY } from "./paths";
import type { GetPredefinedName } from "./predefinedCategories";
import { prepareDatabase } from "./prepareDatabase";
import { UndoOffers } from "./UndoOffers";

// The generation is part of the database's file name. It increases when a database that does not
// open is set aside, so that the file is neither deleted nor overwritten.
const GENERATION_KEY = "databaseGeneration";

function getDatabaseName(generation: number): string {
	return `library-${generation}.db`;
}

/** The user's categories, folders and documents: one database and one directory of files. */
export class Library {
	readonly categories: CategoryRepository;
	readonly folders: FolderRepository;
	readonly documents: DocumentRepository;
	readonly queries: DocumentQueries;
	readonly writer: DocumentWriter;
	readonly files: LibraryFiles;
	readonly checksums: ChecksumBackfill;
	readonly snapshots: LibrarySnapshots;
	readonly texts: TextRepository;
	readonly undoOffers: UndoOffers;
	readonly database: LibraryDatabase;

	constructor(
		private readonly device: Omit<CoreDevice, "FileImage" | "secretStore">,
		getPredefinedName: GetPredefinedName,
	) {
		const database = new LibraryDatabase(new CommitWatermark(device.keyValueStore));
		const { fileSystem, createUuid, waitForIdle } = device;
		this.database = database;
		this.files = new LibraryFiles(database, fileSystem);
		const undoOffers = new UndoOffers(database, this.files);
		this.undoOffers = undoOffers;
		this.categories = new CategoryRepository(database, undoOffers, createUuid, getPredefinedName);
		this.folders = new FolderRepository(database, undoOffers, createUuid);
		this.documents = new DocumentRepository(database, undoOffers);
		this.queries = new DocumentQueries(database);
		this.writer = new DocumentWriter(database, this.files, undoOffers, device);
		this.checksums = new ChecksumBackfill(database, fileSystem, waitForIdle);
		this.texts = new TextRepository(database);
		this.snapshots = new LibrarySnapshots(database, this.files, this.categories, device);
	}

	/** Opens the database, or creates it at the first launch. */
	open(): Promise<void> {
		return this.openDatabase({ allowOrphanedFiles: false });
	}

	/** Opens an empty library. The database that failed to open and its files stay on disk. */
	async openNewGeneration(): Promise<void> {
		const generation = await this.findGeneration();
		this.device.keyValueStore.set(GENERATION_KEY, String(generation + 1));
		await this.openDatabase({ allowOrphanedFiles: true });
	}

	/** Waits for a running save or restore and for background deletions, then closes. */
	async close(): Promise<void> {
		await this.files.waitForDeletions();
		await this.files.directoryMutex.runExclusive(() => this.database.close());
	}

	/** Closes the library and deletes the databases and files of all generations. */
	async deleteAllData(): Promise<void> {
		await this.close();
		await this.device.fileSystem.deleteDirectory(SOURCES_DIRECTORY);
		await this.device.fileSystem.deleteDirectory(LIBRARIES_DIRECTORY);
		for (let generation = await this.findGeneration(); generation > 0; generation--) {
			await this.device.databaseStorage.deleteDatabase(getDatabaseName(generation));
		}
	}

	/** Whether a database or a page file exists. Does not need an open library. */
	async hasStoredData(): Promise<boolean> {
		const databaseName = getDatabaseName(await this.findGeneration());
		return (await this.device.databaseStorage.hasDatabase(databaseName)) || this.hasPageFiles();
	}

	/** Calls `listener` after each committed change. Returns the unsubscribe function. */
	subscribe(listener: ChangeListener): () => void {
		return this.database.subscribe(listener);
	}

	private async findGeneration(): Promise<number> {
		const { keyValueStore, databaseStorage } = this.device;
		let generation = Number(keyValueStore.getString(GENERATION_KEY)) || 1;
		// After a loss of the settings, only the database files show the later generations.
		while (await databaseStorage.hasDatabase(getDatabaseName(generation + 1))) generation++;
		return generation;
	}

	private async hasPageFiles(): Promise<boolean> {
		const { fileSystem } = this.device;
		for (const libraryId of await fileSystem.listDirectory(LIBRARIES_DIRECTORY)) {
			if ((await fileSystem.listDirectory(getLibraryDirectory(libraryId))).length > 0) return true;
		}
		return false;
	}

	private async openDatabase(options: { allowOrphanedFiles: boolean }): Promise<void> {
		const { databaseStorage, fileSystem, createUuid } = this.device;
		await this.database.close();
		let openedConnection: SqlConnection | undefined;
		try {
			const databaseName = getDatabaseName(await this.findGeneration());
			const connection = await databaseStorage.openDatabase(databaseName);
			openedConnection = connection;
			await prepareDatabase(connection, async () => {
				// An empty library would hide from the user that the database was lost.
				if (!options.allowOrphanedFiles && (await this.hasPageFiles())) {
					throw new Error("The database has no schema, but page files exist");
				}
				await connection.execute("INSERT INTO library (id, revision) VALUES (?, 0)", [
					createUuid(),
				]);
				await this.categories.seedPredefinedCategories(connection);
			});
			await this.database.attachConnection(connection, databaseName);
		} catch (cause) {
			await openedConnection?.close().catch(() => undefined);
			if (cause instanceof AppError) throw cause;
			throw new AppError("library.errors.databaseUnavailable", "Cannot open the database", {
				cause,
			});
		}
		await fileSystem.createDirectory(this.database.directory);
	}
}
