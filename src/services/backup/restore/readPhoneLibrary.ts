import type { SqlConnection } from "@/device/core/types";
import type { LibraryTables } from "@/services/library/LibrarySnapshots";
import { JSON_VALUES, selectRows, selectValues } from "@/services/library/sql";
import type { Document } from "@/services/library/types";
import type { RestoreJob } from "./unpackRecords";

/** Equals no SHA-256, so that a document with such a page differs from its backup. */
export const DAMAGED_HASH = "damaged";
// Bounds the time for which one statement's JSON blocks the JavaScript thread.
const DOCUMENTS_PER_STATEMENT = 200;

type PageFile = [documentId: string, path: string, sha256: string];

/** Has no rows of pages and files, which would double the memory of a comparison. */
export interface PhoneRecord {
	document: Document;
	/** As `getContentKey`, with `DAMAGED_HASH` for a page that is missing or known to be damaged. */
	contentKey: string;
}

export interface PhoneLibrary extends Pick<LibraryTables, "categories" | "folders"> {
	revision: number;
	records: PhoneRecord[];
	/** The library's directory, with the files whose deletion can still be undone. */
	pathsOnDisk: Set<string>;
}

function selectPageFiles(connection: SqlConnection, documents: Document[]): Promise<PageFile[]> {
	return selectValues(
		connection,
		"json_array(pages.documentId, path, sha256)",
		`pages JOIN files ON path = filePath WHERE pages.documentId IN ${JSON_VALUES} ORDER BY "index"`,
		[JSON.stringify(documents.map(({ id }) => id))],
	);
}

/** Hashing every file would take as long as a backup, so this hashes only the suspect ones. */
async function hashSuspectFiles(job: RestoreJob): Promise<Map<string, string>> {
	const hashesByPath = new Map<string, string>();
	for (const path of job.library.snapshots.suspectPaths) {
		await job.monitor.runCheckpoint();
		const hash = await job.device.fileSystem.hashFile(path, "sha256").catch(() => DAMAGED_HASH);
		hashesByPath.set(path, hash);
	}
	return hashesByPath;
}

export async function readPhoneLibrary(job: RestoreJob): Promise<PhoneLibrary> {
	const { library, device, monitor } = job;
	const suspectHashes = await hashSuspectFiles(job);
	return library.database.runQuery(async (connection) => {
		const { directory } = library.database;
		const pathsOnDisk = new Set<string>();
		await monitor.forEachRow(await device.fileSystem.listDirectory(directory), (path) =>
			pathsOnDisk.add(path),
		);
		function getPageHash([, path, sha256]: PageFile): string {
			const actualHash = suspectHashes.get(`${directory}/${path}`) ?? sha256;
			return pathsOnDisk.has(path) && actualHash === sha256 ? sha256 : DAMAGED_HASH;
		}

		const records: PhoneRecord[] = [];
		const clauses = `WHERE id > ? ORDER BY id LIMIT ${DOCUMENTS_PER_STATEMENT}`;
		while (true) {
			const lastId = records[records.length - 1]?.document.id ?? "";
			const rows = await selectRows<Document>(connection, "documents", clauses, [lastId]);
			if (rows.length === 0) break;
			const pagesById = await monitor.groupRows(
				await selectPageFiles(connection, rows),
				([id]) => id,
			);
			await monitor.forEachRow(rows, (document) => {
				const contentKey = (pagesById.get(document.id) ?? []).map(getPageHash).join();
				records.push({ document, contentKey });
			});
		}
		const [revision] = await selectValues<number>(connection, "revision", "library");
		return {
			revision,
			categories: await selectRows(connection, "categories"),
			folders: await selectRows(connection, "folders"),
			records,
			pathsOnDisk,
		};
	});
}
