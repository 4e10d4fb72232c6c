import { createHash, randomUUID } from "node:crypto";
import type { FileSystem } from "@/device/core/types";
import { type BackupSummary, RETAINED_BACKUP_COUNT } from "@/services/backup/apiContract";
import type { BackupStore } from "@/services/backup/BackupStore";
import { AppError } from "@/utils/AppError";

type StoreMethod = keyof BackupStore;
type StoreFailure = "noConnection" | "driveFull" | "reconnectRequired";

/** One account's archives, in a map. Several phones can share it through `createStore`. */
export class MemoryDrive {
	private readonly archives = new Map<string, { summary: BackupSummary; bytes: Uint8Array }>();
	private readonly faults = new Map<StoreMethod, (signal: AbortSignal) => Promise<void>>();
	private lastCreatedAt = Date.now();
	readonly calledMethods: StoreMethod[] = [];

	/** Newest first. */
	listBackups() {
		return [...this.archives.values()].map(({ summary }) => summary).reverse();
	}

	addBackup(documentCount: number, bytes: Uint8Array = new Uint8Array(1)) {
		const createdAt = new Date(++this.lastCreatedAt).toISOString();
		const summary = { id: randomUUID(), createdAt, sizeBytes: bytes.length, documentCount };
		this.archives.set(summary.id, { summary, bytes });
		return summary;
	}

	failCalls(method: StoreMethod, failure: StoreFailure) {
		this.faults.set(method, async () => {
			throw new AppError(`backup.errors.${failure}`, `Injected ${failure} in ${method}`);
		});
	}

	refuseCalls() {
		for (const method of ["upload", "list", "download", "prune"] as const) {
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
			upload: async ({ path, md5, documentCount }, { signal, onProgress }) => {
				await this.startCall("upload", signal);
				const bytes = await fileSystem.readFile(path);
				onProgress(bytes.length);
				if (createHash("md5").update(bytes).digest("hex") !== md5) {
					throw new AppError("backup.errors.uploadDamaged", "The MD5 differs");
				}
				const backup = this.addBackup(documentCount, bytes);
				const retained = this.listBackups().slice(0, RETAINED_BACKUP_COUNT);
				return { backup, retained, prunable: this.listBackups().slice(RETAINED_BACKUP_COUNT) };
			},
			list: async (signal) => {
				await this.startCall("list", signal);
				return this.listBackups();
			},
			download: async (id, targetPath, { signal, onProgress }) => {
				await this.startCall("download", signal);
				const bytes = this.archives.get(id)?.bytes;
				if (!bytes) throw new AppError("backup.errors.backupNotFound", `No backup has id ${id}`);
				await fileSystem.writeFile(targetPath, bytes);
				onProgress(bytes.length);
			},
			prune: async (id, signal) => {
				await this.startCall("prune", signal);
				this.archives.delete(id);
			},
		};
	}

	private async startCall(method: StoreMethod, signal: AbortSignal) {
		signal.throwIfAborted();
		this.calledMethods.push(method);
		await this.faults.get(method)?.(signal);
	}
}
