import { createHash, randomUUID } from "node:crypto";
import type { FileSystem } from "@/device/core/types";
import type { BackupSummary } from "@/services/backup/apiContract";
import type { BackupStore, PruneMode } from "@/services/backup/BackupStore";
import { AppError } from "@/utils/AppError";

type StoreMethod = keyof BackupStore;
type StoreFailure =
	"noConnection" | "driveUnavailable" | "driveFull" | "rateLimited" | "reconnectRequired";

interface StoredArchive {
	summary: BackupSummary;
	bytes: Uint8Array;
}

/** One account's archives, in a map. Several phones can share it through `createStore`. */
export class MemoryDrive {
	private readonly archives = new Map<string, StoredArchive>();
	private readonly faults = new Map<StoreMethod, (signal: AbortSignal) => Promise<void>>();
	private lastCreatedAt = Date.now();
	readonly calledMethods: StoreMethod[] = [];
	readonly trashedIds: string[] = [];
	downloadedBytes = 0;

	/** Newest first. */
	listBackups() {
		return [...this.archives.values()].map(({ summary }) => summary).reverse();
	}

	/** The stored bytes, which a test may damage. */
	getBytes(id: string) {
		return this.getArchive(id).bytes;
	}

	addBackup(
		documentCount: number,
		bytes: Uint8Array = new Uint8Array(1),
		attributes: Partial<BackupSummary> = {},
	) {
		const createdAt = new Date(++this.lastCreatedAt).toISOString();
		const summary = {
			id: randomUUID(),
			createdAt,
			sizeBytes: bytes.length,
			documentCount,
			...attributes,
		};
		this.archives.set(summary.id, { summary, bytes });
		return summary;
	}

	/** Removes one file, as the user can in Drive. */
	removeArchive(id: string, mode: PruneMode = "delete") {
		this.archives.delete(id);
		if (mode === "trash") this.trashedIds.push(id);
	}

	failCalls(method: StoreMethod, failure: StoreFailure) {
		this.faults.set(method, async () => {
			throw new AppError(`backup.errors.${failure}`, `Injected ${failure} in ${method}`);
		});
	}

	refuseCalls() {
		for (const method of ["upload", "list", "download", "setFlags", "prune"] as const) {
			this.failCalls(method, "reconnectRequired");
		}
	}

	/** Resolves when `method` is next called, with the function that lets that call continue. */
	delayNextCall(method: StoreMethod) {
		return new Promise<() => void>((reportCall) => {
			this.faults.set(method, (signal) => {
				this.faults.delete(method);
				return new Promise((resume, reject) => {
					signal.addEventListener("abort", () => reject(signal.reason));
					reportCall(resume);
				});
			});
		});
	}

	clearFaults() {
		this.faults.clear();
	}

	createStore(fileSystem: FileSystem): BackupStore {
		return {
			upload: async ({ uploadId, path, declaration }, { signal, onProgress }) => {
				await this.startCall("upload", signal);
				const bytes = await fileSystem.readFile(path);
				onProgress(bytes.length);
				const { name: _name, md5, ...attributes } = declaration;
				if (createHash("md5").update(bytes).digest("hex") !== md5) {
					throw new AppError("backup.errors.uploadDamaged", "The MD5 differs");
				}
				return (
					this.findUpload(uploadId) ??
					this.addBackup(attributes.documentCount, bytes, { ...attributes, uploadId })
				);
			},
			cancelUpload: async (uploadId, signal) => {
				await this.startCall("cancelUpload", signal);
				this.removeArchive(this.findUpload(uploadId)?.id ?? "");
			},
			list: async (signal) => {
				await this.startCall("list", signal);
				return this.listBackups();
			},
			download: async ({ id, range, path }, { signal, onProgress }) => {
				await this.startCall("download", signal);
				await fileSystem.writeFile(
					path,
					this.getBytes(id).subarray(range.offset, range.offset + range.length),
				);
				this.downloadedBytes += range.length;
				onProgress(range.length);
			},
			setFlags: async (id, flags, signal) => {
				await this.startCall("setFlags", signal);
				const archive = this.getArchive(id);
				archive.summary = { ...archive.summary, ...flags };
			},
			prune: async (id, mode, signal) => {
				await this.startCall("prune", signal);
				for (const backup of this.listBackups()) {
					if (backup.id === id || backup.baseId === id) this.removeArchive(backup.id, mode);
				}
			},
		};
	}

	private findUpload(uploadId: string) {
		return this.listBackups().find((backup) => backup.uploadId === uploadId);
	}

	private getArchive(id: string) {
		const archive = this.archives.get(id);
		if (!archive) throw new AppError("backup.errors.backupNotFound", `No backup has id ${id}`);
		return archive;
	}

	private async startCall(method: StoreMethod, signal: AbortSignal) {
		signal.throwIfAborted();
		this.calledMethods.push(method);
		await this.faults.get(method)?.(signal);
	}
}
