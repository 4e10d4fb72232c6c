import type { CoreDevice, SqlConnection } from "@/device/core/types";
import { deleteWatermark } from "./CommitWatermark";
import { assertIntegrity } from "./integrity";

const GENERATION_KEY = "databaseGeneration";
const COPY_SUFFIX = ".premigration";
const NAME_PATTERN = /^library-(\d+)\.db(\.premigration)?$/;

export function getDatabaseName(generation: number): string {
	return `library-${generation}.db`;
}

function parseGeneration(name: string): number {
	return Number(NAME_PATTERN.exec(name)?.[1]);
}

/**
 * The database files on disk. Recovery never writes to a database that does not open: it starts the
 * next generation, and deletes the earlier ones once their rows are salvaged.
 */
export class DatabaseFiles {
	constructor(private readonly device: Pick<CoreDevice, "databaseStorage" | "keyValueStore">) {}

	/** Returns all databases, the latest first, each before the copy from before its migration. */
	async listDatabases(): Promise<string[]> {
		const names = await this.device.databaseStorage.listFileNames();
		return names
			.filter((name) => NAME_PATTERN.test(name))
			.sort(
				(left, right) =>
					parseGeneration(right) - parseGeneration(left) || left.length - right.length,
			);
	}

	/**
	 * `isRecorded` is true when the settings name the generation, whose database must then exist.
	 * After a loss of the settings, only the files show the later generations.
	 */
	async findLatestGeneration(): Promise<{
		generation: number;
		isRecorded: boolean;
		hasPredecessor: boolean;
	}> {
		const generations = (await this.listDatabases()).map(parseGeneration);
		const recordedGeneration = this.getRecordedGeneration();
		const generation = Math.max(recordedGeneration, ...generations);
		return {
			generation,
			isRecorded: generation === recordedGeneration,
			hasPredecessor: generations.some((other) => other < generation),
		};
	}

	async copyBeforeMigration(connection: SqlConnection, name: string): Promise<void> {
		// The copy of an interrupted migration may be incomplete, or the only intact one.
		if ((await this.listDatabases()).includes(name + COPY_SUFFIX))
			await assertIntegrity(connection);
		await this.device.databaseStorage.deleteDatabase(name + COPY_SUFFIX);
		const [{ file }] = await connection.execute<{ file: string }>("PRAGMA database_list");
		await connection.execute("VACUUM INTO ?", [file + COPY_SUFFIX]);
	}

	deleteMigrationCopy(name: string): Promise<void> {
		return this.device.databaseStorage.deleteDatabase(name + COPY_SUFFIX);
	}

	/** Deletes the closed database `name`, so that its predecessor is the latest again. */
	async discardDatabase(name: string): Promise<void> {
		const isRecorded = this.getRecordedGeneration() === parseGeneration(name);
		if (isRecorded) this.device.keyValueStore.remove(GENERATION_KEY);
		await this.deleteMigrationCopy(name);
		await this.deleteDatabase(name);
	}

	async deleteOtherDatabases(currentName: string): Promise<void> {
		this.device.keyValueStore.set(GENERATION_KEY, String(parseGeneration(currentName)));
		for (const name of await this.listDatabases()) {
			if (name !== currentName) await this.deleteDatabase(name);
		}
	}

	async deleteAllDatabases(): Promise<void> {
		for (const name of await this.listDatabases()) await this.deleteDatabase(name);
	}

	private async deleteDatabase(name: string): Promise<void> {
		await this.device.databaseStorage.deleteDatabase(name);
		deleteWatermark(this.device.keyValueStore, name);
	}

	private getRecordedGeneration(): number {
		return Number(this.device.keyValueStore.getString(GENERATION_KEY)) || 1;
	}
}
