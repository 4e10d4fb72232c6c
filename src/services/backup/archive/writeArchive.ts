import type { LibrarySnapshot } from "@/services/library/LibrarySnapshots";
import { AppError } from "@/utils/AppError";
import { writeEncrypted } from "../encryption/writeEncrypted";
import { ArchiveWriter } from "./ArchiveWriter";
import { compareWithBaseline, createBaseline } from "./baseline";
import { runStorageCall } from "./errors";
import { type WriteChunk, writeFileInChunks } from "./fileStreams";
import { omitDamagedFiles } from "./omitDamagedFiles";
import { getTextMarker } from "./pageTexts";
import { type ArchivePlan, planArchive } from "./planArchive";
import { assertArchiveSpace } from "./space";
import { TaskMonitor } from "./TaskMonitor";
import type { ArchiveContext, ArchiveSummary, WriteOptions } from "./types";

type ContentSummary = Omit<ArchiveSummary, "sizeBytes" | "isEncrypted" | "keyId">;

interface ArchiveJob {
	context: ArchiveContext;
	snapshot: LibrarySnapshot;
	plan: ArchivePlan;
	options: WriteOptions;
	monitor: TaskMonitor;
}

function assertWithinLimit(sizeBytes: number, maxBytes = Number.POSITIVE_INFINITY): void {
	if (sizeBytes <= maxBytes) return;
	throw new AppError("backup.errors.tooLarge", `${sizeBytes} bytes exceed maxBytes ${maxBytes}`);
}

async function writeContent(job: ArchiveJob, writeChunk: WriteChunk): Promise<ContentSummary> {
	const { context, snapshot, plan, options, monitor } = job;
	const writer = new ArchiveWriter(context, monitor, writeChunk);
	const damagedFiles = await writer.addFiles(snapshot.directory, plan.files);
	await writer.addTexts(plan.textHashes);

	const { records, omissions } = await omitDamagedFiles(
		plan.records,
		(file) => !damagedFiles.has(file),
		monitor,
	);
	const difference =
		options.base && damagedFiles.size > 0
			? await compareWithBaseline(options.base.baseline, records, monitor)
			: plan.difference;
	const id = context.device.createUuid();
	const createdAt = Date.now();
	const manifest = {
		id,
		createdAt,
		baseId: difference?.baseId,
		removedDocumentIds: difference?.removedDocumentIds,
		categories: snapshot.tables.categories,
		folders: snapshot.tables.folders,
		records: difference?.changedRecords ?? records,
		omissions,
	};
	await writer.closeWithManifest(manifest, options);

	const storedFiles = await monitor.filterRows(plan.files, (file) => !damagedFiles.has(file));
	const storedPaths = await monitor.mapRows(storedFiles, ({ path }) => path);
	return {
		createdAt,
		documentCount: records.length,
		revision: snapshot.revision,
		omissions,
		filePaths: storedPaths.concat(await monitor.mapRows(plan.textHashes, getTextMarker)),
		baseline: difference ? null : await createBaseline(id, records, monitor),
	};
}

async function writeFile(job: ArchiveJob, writeFileChunk: WriteChunk): Promise<ArchiveSummary> {
	const { recoveryKey, maxBytes } = job.options;
	let sizeBytes = 0;
	function writeChunk(chunk: Uint8Array): Promise<void> {
		sizeBytes += chunk.length;
		assertWithinLimit(sizeBytes, maxBytes);
		return writeFileChunk(chunk);
	}
	const content = recoveryKey
		? await writeEncrypted(job.context.device, recoveryKey, job.monitor, writeChunk, (write) =>
				writeContent(job, write),
			)
		: await writeContent(job, writeChunk);
	return {
		...content,
		sizeBytes,
		isEncrypted: Boolean(recoveryKey),
		keyId: recoveryKey?.id ?? null,
	};
}

/**
 * Writes a consistent snapshot of the library to `path`, or with `options.base` only its changes.
 * The rows, the size limit and the free space are checked first. Creates the parent directory, and
 * deletes the partial file after a failure.
 */
export function writeArchive(
	context: ArchiveContext,
	path: string,
	options: WriteOptions = {},
): Promise<ArchiveSummary> {
	const { fileSystem } = context.device;
	const monitor = new TaskMonitor(options);
	return context.library.snapshots.runWithSnapshot(async (snapshot) => {
		const plan = await planArchive(context, snapshot.tables, options.base, monitor);
		assertWithinLimit(plan.estimatedBytes, options.maxBytes);
		await assertArchiveSpace(fileSystem, plan.estimatedBytes);
		const parentDirectory = path.slice(0, path.lastIndexOf("/"));
		await runStorageCall(fileSystem, () => fileSystem.createDirectory(parentDirectory));
		try {
			return await writeFileInChunks(fileSystem, path, (writeChunk) =>
				writeFile({ context, snapshot, plan, options, monitor }, writeChunk),
			);
		} catch (error) {
			await fileSystem.deleteFile(path).catch(() => undefined);
			throw error;
		}
	});
}
