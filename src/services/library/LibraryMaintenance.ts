import type { CoreDevice } from "@/device/core/types";
import type { MediaDevice } from "@/device/media/types";
import type { LifecycleParticipant, ServiceContext } from "@/services/types";
import { hasErrorCode } from "@/utils/AppError";
import { MEGABYTE } from "@/utils/limits";
import { assertIntegrity } from "./integrity";
import { VERIFICATION_DELAY_MS } from "./PageVerifier";
import { announceRecovery } from "./recovery/announceRecovery";
import { TABLE_NAMES } from "./sql";

// Beyond this size the database is mostly page text, whose check would hold up queries for seconds.
const MAX_FULL_CHECK_BYTES = 8 * MEGABYTE;
const CHECKPOINT_DELAY_MS = 5000;

type MaintenanceTask = () => Promise<unknown>;

/** The background work that finds and repairs damage, after launch and after changes. */
export class LibraryMaintenance implements LifecycleParticipant {
	private readonly scheduledTasks = new Set<MaintenanceTask>();

	constructor(
		private readonly context: ServiceContext<CoreDevice & Pick<MediaDevice, "startTimer">>,
	) {
		context.library.subscribe(({ resources }) => {
			this.scheduleTask(this.checkpointLog, CHECKPOINT_DELAY_MS);
			if (!resources.includes("pages")) return;
			context.library.checksums.scheduleBackfill();
			this.scheduleTask(this.verifyPages, VERIFICATION_DELAY_MS);
		});
	}

	/** Must precede the start of other services, which delete the sources that a repair needs. */
	start(): Promise<void> {
		return this.context.library.verifier.repeatSourceMoves();
	}

	async cleanUpAfterLaunch(): Promise<void> {
		const { library, reportError } = this.context;
		await this.verifyPages().catch(reportError);
		await this.checkIntegrity();
		await library.databaseFiles.deleteMigrationCopy(library.database.name);
		try {
			const result = await library.recovery.recoverUnexplainedFiles();
			if (result.documentCount > 0) announceRecovery(result);
		} finally {
			library.files.scheduleSweep();
			library.checksums.scheduleBackfill();
		}
	}

	private async checkIntegrity(): Promise<void> {
		const {
			library: { database },
			device,
		} = this.context;
		const [{ sizeBytes }] = await database.runQuery((connection) =>
			connection.execute<{ sizeBytes: number }>(
				"SELECT page_count * page_size AS sizeBytes FROM pragma_page_count, pragma_page_size",
			),
		);
		if (sizeBytes <= MAX_FULL_CHECK_BYTES) return database.runQuery(assertIntegrity);
		for (const table of TABLE_NAMES) {
			await device.waitForIdle();
			await database.runQuery((connection) => assertIntegrity(connection, table));
		}
	}

	private readonly verifyPages = async (): Promise<void> => {
		const hasRecentFiles = await this.context.library.verifier.verifyRecentFiles();
		if (hasRecentFiles) this.scheduleTask(this.verifyPages, VERIFICATION_DELAY_MS);
	};

	/** Damage to the log loses all later commits in it, and the log keeps deleted names and text. */
	private readonly checkpointLog = (): Promise<unknown> =>
		this.context.library.database.runQuery((connection) =>
			connection.execute("PRAGMA wal_checkpoint(TRUNCATE)"),
		);

	/** Runs `task` after `delayMs`, unless it is scheduled already. */
	private scheduleTask(task: MaintenanceTask, delayMs: number): void {
		if (this.scheduledTasks.has(task)) return;
		this.scheduledTasks.add(task);
		this.context.device.startTimer(() => {
			this.scheduledTasks.delete(task);
			task().catch((error) => {
				// A reset or recovery has closed the database.
				if (!hasErrorCode(error, "library.errors.databaseUnavailable"))
					this.context.reportError(error);
			});
		}, delayMs);
	}
}
