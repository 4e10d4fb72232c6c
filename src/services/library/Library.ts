import type { CoreDevice, SqlConnection } from "@/device/core/types";
import { TextRepository } from "@/services/text/TextRepository";
import { AppError } from "@/utils/AppError";
import { CategoryRepository } from "./CategoryRepository";
import { ChecksumBackfill } from "./ChecksumBackfill";
import { deleteWatermark } from "./CommitWatermark";
import { DatabaseFiles, getDatabaseName } from "./DatabaseFiles";
import { DocumentQueries } from "./DocumentQueries";
import { DocumentRepository } from "./DocumentRepository";
import { DocumentWriter } from "./DocumentWriter";
import { FolderRepository } from "./FolderRepository";
import { assertFreeSpace } from "./freeSpace";
import { isCorruptionError } from "./integrity";
import { type ChangeListener, LibraryDatabase } from "./LibraryDatabase";
import { LibraryFiles } from "./LibraryFiles";
import { LibrarySnapshots } from "./LibrarySnapshots";
import { PageVerifier } from "./PageVerifier";
import { getLibraryDirectory, LIBRARIES_DIRECTORY, SOURCES_DIRECTORY } from "./paths";
import type { GetPredefinedName } from "./predefinedCategories";
import { prepareDatabase } from "./prepareDatabase";
import { LibraryRecovery } from "./recovery/LibraryRecovery";
import { UndoOffers } from "./UndoOffers";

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
	readonly verifier: PageVerifier;
	readonly recovery: LibraryRecovery;
	readonly databaseFiles: DatabaseFiles;
	readonly database: LibraryDatabase;
	private hasPredecessor = false;

	constructor(
		private readonly device: Omit<CoreDevice, "FileImage" | "secretStore">,
		getPredefinedName: GetPredefinedName,
	) {
		const database = new LibraryDatabase(device.keyValueStore);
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
		this.verifier = new PageVerifier(this, fileSystem);
		this.databaseFiles = new DatabaseFiles(device);
		this.recovery = new LibraryRecovery({
			database,
			device,
			files: this.files,
			databaseFiles: this.databaseFiles,
		});
		this.snapshots = new LibrarySnapshots(database, this.files, this.categories, device);
	}

	/** True for a new generation until its first change commits. Until then, `open` discards it. */
	get isProvisional(): boolean {
		return this.hasPredecessor && this.database.revision === 0;
	}

	/** Opens the database, or creates it at the first launch. */
	async open(): Promise<void> {
		await this.openDatabase({ isNewGeneration: false });
		while (this.isProvisional) {
			await this.discardProvisionalLibrary();
			await this.openDatabase({ isNewGeneration: false });
		}
	}

	/** Opens an empty, provisional library. The database that failed to open is not touched. */
	async openNewGeneration(): Promise<void> {
		if (!this.isProvisional) await this.openDatabase({ isNewGeneration: true });
	}

	/** Ends the undo offers, waits for a running save or restore and for deletions, then closes. */
	async close(): Promise<void> {
		this.undoOffers.finalizeAll();
		await this.files.waitForDeletions();
		await this.files.directoryMutex.runExclusive(() => this.database.close());
		this.hasPredecessor = false;
	}

	/** Closes the library and deletes the databases and files of all generations. */
	async deleteAllData(): Promise<void> {
		await this.close();
		await this.device.fileSystem.deleteDirectory(SOURCES_DIRECTORY);
		await this.device.fileSystem.deleteDirectory(LIBRARIES_DIRECTORY);
		await this.databaseFiles.deleteAllDatabases();
	}

	/** Whether a database or a page file exists. Does not need an open library. */
	async hasStoredData(): Promise<boolean> {
		return (await this.databaseFiles.listDatabases()).length > 0 || this.hasPageFiles();
	}

	/** Calls `listener` after each committed change. Returns the unsubscribe function. */
	subscribe(listener: ChangeListener): () => void {
		return this.database.subscribe(listener);
	}

	private async discardProvisionalLibrary(): Promise<void> {
		// The sweep deletes what an unfinished restore wrote.
		this.files.scheduleSweep();
		await this.close();
		const { fileSystem } = this.device;
		// Any file that the sweep has left is unexplained, and is recovered after the launch.
		const names = await fileSystem.listDirectory(this.database.directory);
		if (names.length === 0) await fileSystem.deleteDirectory(this.database.directory);
		await this.databaseFiles.discardDatabase(this.database.name);
	}

	private async hasPageFiles(): Promise<boolean> {
		const { fileSystem } = this.device;
		for (const libraryId of await fileSystem.listDirectory(LIBRARIES_DIRECTORY)) {
			if ((await fileSystem.listDirectory(getLibraryDirectory(libraryId))).length > 0) return true;
		}
		return false;
	}

	private async populateNewDatabase(
		connection: SqlConnection,
		databaseName: string,
	): Promise<void> {
		const { keyValueStore, createUuid } = this.device;
		deleteWatermark(keyValueStore, databaseName);
		await connection.execute("INSERT INTO library (id, revision) VALUES (?, 0)", [createUuid()]);
		await this.categories.seedPredefinedCategories(connection);
	}

	private async openDatabase({ isNewGeneration }: { isNewGeneration: boolean }): Promise<void> {
		const { databaseStorage, fileSystem } = this.device;
		await this.close();
		let openedConnection: SqlConnection | undefined;
		try {
			const latest = await this.databaseFiles.findLatestGeneration();
			const databaseName = getDatabaseName(latest.generation + Number(isNewGeneration));
			const connection = await databaseStorage.openDatabase(databaseName);
			openedConnection = connection;
			await prepareDatabase(connection, {
				copyDatabase: () => this.databaseFiles.copyBeforeMigration(connection, databaseName),
				populateNewDatabase: async () => {
					const isProvisional = isNewGeneration || (latest.hasPredecessor && !latest.isRecorded);
					// An empty library would hide from the user that the database was lost.
					if (!isProvisional && (await this.hasPageFiles())) {
						throw new Error("The database has no schema, but page files exist");
					}
					await this.populateNewDatabase(connection, databaseName);
				},
			});
			await this.database.attachConnection(connection, databaseName);
			this.hasPredecessor = isNewGeneration || latest.hasPredecessor;
		} catch (cause) {
			await openedConnection?.close().catch(() => undefined);
			if (cause instanceof AppError) throw cause;
			if (!isCorruptionError(cause)) await assertFreeSpace(fileSystem);
			throw new AppError("library.errors.databaseUnavailable", "Cannot open the database", {
				cause,
			});
		}
		await fileSystem.createDirectory(this.database.directory);
	}
}
