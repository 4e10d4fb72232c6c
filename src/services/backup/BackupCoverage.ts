import { createStore } from "zustand/vanilla";
import type { SqlConnection } from "@/device/core/types";
import type { LibraryDatabase } from "@/services/library/LibraryDatabase";
import { selectValues } from "@/services/library/sql";
import type { BackupIndex } from "./BackupIndex";
import type { BackupStatusStore } from "./backupStatusStore";

const OVERDUE_AGE_MS = 7 * 24 * 60 * 60 * 1000;
const IN_DRIVE = "isInDrive";
const IN_FILE = "origin = 'file'";
const IN_ANY_BACKUP = `${IN_DRIVE} OR ${IN_FILE}`;

/** How much of the library the backups hold, as of the last list from Drive. */
export interface Coverage {
	documentCount: number;
	/** The documents of which Drive lacks a page. Null while the last backup is not indexed. */
	notInDriveCount: number | null;
	/** Those of them that no backup file holds either. */
	unprotectedCount: number | null;
	/** One of those has had its pages for a week. */
	isOverdue: boolean;
	/** The library differs from every backup in Drive, also if only by a name. */
	hasChangesSinceDrive: boolean;
	/** Null when this library has recorded no backup file. */
	hasChangesSinceFile: boolean | null;
}

interface FileBackup {
	createdAt: number;
	revision: number | null;
	filePaths: string[];
}

/** The FROM and WHERE clauses of the documents with a page in no record that meets `condition`. */
function getUncoveredSource(condition: string): string {
	return `documents WHERE id IN (SELECT documentId FROM pages WHERE NOT EXISTS (
		SELECT 1 FROM backupFiles
		WHERE path = filePath AND +recordId IN (SELECT id FROM backupRecords WHERE ${condition})))`;
}

function isOverdue(updatedAt: number | null): boolean {
	return updatedAt !== null && Date.now() - updatedAt >= OVERDUE_AGE_MS;
}

async function queryCoverage(connection: SqlConnection): Promise<Coverage & { revision: number }> {
	const hasChanges = (condition: string): string =>
		`(SELECT min(revision IS NOT library.revision) FROM backupRecords WHERE ${condition})`;
	const [{ unprotectedSince, ...row }] = await connection.execute<
		Record<keyof Coverage | "revision" | "unprotectedSince", number>
	>(
		`SELECT revision, unprotectedCount, unprotectedSince,
			(SELECT count(*) FROM documents) AS documentCount,
			(SELECT count(*) FROM ${getUncoveredSource(IN_DRIVE)}) AS notInDriveCount,
			${hasChanges(IN_DRIVE)} AS hasChangesSinceDrive,
			${hasChanges(IN_FILE)} AS hasChangesSinceFile
		FROM library, (
			SELECT count(*) AS unprotectedCount, min(updatedAt) AS unprotectedSince
			FROM ${getUncoveredSource(IN_ANY_BACKUP)})`,
	);
	return {
		...row,
		isOverdue: isOverdue(unprotectedSince),
		hasChangesSinceDrive: row.hasChangesSinceDrive !== 0,
		hasChangesSinceFile: row.hasChangesSinceFile === null ? null : row.hasChangesSinceFile !== 0,
	};
}

/** Answers which documents are in no backup. */
export class BackupCoverage {
	/** `version` increases when the answers change for another reason than a library change. */
	readonly state = createStore(() => ({ version: 0 }));

	constructor(
		private readonly database: LibraryDatabase,
		private readonly index: BackupIndex,
		private readonly status: BackupStatusStore,
	) {}

	async getCoverage(): Promise<Coverage> {
		const { revision, ...coverage } = await this.database.runQuery(queryCoverage);
		const { unindexedBackup, lastBackupFileId, incompleteDocumentCount } = this.status.getState();
		if (!unindexedBackup || unindexedBackup.id !== lastBackupFileId) return coverage;

		const hasChangesSinceDrive = revision !== unindexedBackup.revision;
		const count = hasChangesSinceDrive ? null : incompleteDocumentCount;
		return {
			...coverage,
			notInDriveCount: count,
			unprotectedCount: count,
			isOverdue: hasChangesSinceDrive && isOverdue(await this.findFirstUpdateAfterBackup()),
			hasChangesSinceDrive,
		};
	}

	/** Records a backup file that the user saved or restored. */
	async recordFileBackup({ createdAt, revision, filePaths }: FileBackup): Promise<void> {
		await this.index.addRecord({ origin: "file", archiveKey: "", revision, filePaths });
		this.status.setState({ lastBackupFileAt: createdAt });
		this.notifyListeners();
	}

	notifyListeners(): void {
		this.state.setState(({ version }) => ({ version: version + 1 }));
	}

	private async findFirstUpdateAfterBackup(): Promise<number | null> {
		const { lastBackupAt } = this.status.getState();
		const [updatedAt] = await this.database.runQuery((connection) =>
			selectValues<number | null>(connection, "min(updatedAt)", "documents WHERE updatedAt > ?", [
				lastBackupAt,
			]),
		);
		return updatedAt;
	}
}
