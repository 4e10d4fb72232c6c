import type { StoreApi } from "zustand/vanilla";
import type { CoreDevice } from "@/device/core/types";
import { detectFullDisk } from "@/services/library/freeSpace";
import { createPersistedStore } from "@/stores/createPersistedStore";
import { mapConcurrently } from "@/utils/mapConcurrently";
import { listPageFiles } from "./draftPages";
import type { Draft, DraftPage } from "./types";

export const DRAFTS_DIRECTORY = "data/drafts";

interface DraftsState {
	drafts: Draft[];
}

/**
 * Stores the drafts in the key-value store and their files in `DRAFTS_DIRECTORY`. A file is written
 * before a draft refers to it, and deleted after the last reference is removed.
 */
export class DraftRepository {
	readonly store: StoreApi<DraftsState>;
	/** The files that this process created. A draft may be about to refer to them. */
	private readonly createdPaths = new Set<string>();
	private runningDeletions: Promise<unknown> = Promise.resolve();

	constructor(private readonly device: CoreDevice) {
		this.store = createPersistedStore<DraftsState>(device.keyValueStore, "drafts", { drafts: [] });
	}

	listDrafts(): Draft[] {
		return this.store.getState().drafts;
	}

	getDraft(draftId: string): Draft | undefined {
		return this.listDrafts().find(({ id }) => id === draftId);
	}

	addDraft(draft: Draft): void {
		this.setDrafts([...this.listDrafts(), draft]);
	}

	deleteDraft(draftId: string): void {
		this.setDrafts(this.listDrafts().filter(({ id }) => id !== draftId));
	}

	/** Does nothing when the draft does not exist. */
	updateDraft(draftId: string, getChanges: (draft: Draft) => Partial<Draft>): void {
		this.setDrafts(
			this.listDrafts().map((draft) =>
				draft.id === draftId ? { ...draft, ...getChanges(draft) } : draft,
			),
		);
	}

	/** Applies a change that the user made to the pages. */
	changePages(draftId: string, getPages: (pages: DraftPage[]) => DraftPage[]): void {
		this.updateDraft(draftId, ({ pages }) => ({ pages: getPages(pages), hasChanges: true }));
	}

	/** Calls `write` with a new path, and deletes the file if it rejects. */
	async createFile<Result>(write: (path: string) => Promise<Result>): Promise<Result> {
		const { fileSystem, createUuid } = this.device;
		const path = `${DRAFTS_DIRECTORY}/${createUuid()}.jpg`;
		this.createdPaths.add(path);
		try {
			await fileSystem.createDirectory(DRAFTS_DIRECTORY);
			return await detectFullDisk(fileSystem, () => write(path));
		} catch (error) {
			this.deleteUnreferencedFiles([path]);
			throw error;
		}
	}

	/** Deletes, in idle time, those of `paths` that no draft refers to. */
	deleteUnreferencedFiles(paths: string[]): void {
		const { fileSystem, waitForIdle } = this.device;
		const referencedPaths = new Set(this.listReferencedFiles());
		const unreferencedPaths = paths.filter((path) => !referencedPaths.has(path));
		if (unreferencedPaths.length === 0) return;
		this.runningDeletions = this.runningDeletions
			.then(waitForIdle)
			.then(() => mapConcurrently(unreferencedPaths, (path) => fileSystem.deleteFile(path)))
			// The sweep at the next launch repeats a deletion that fails.
			.catch(() => undefined);
	}

	async waitForDeletions(): Promise<void> {
		await this.runningDeletions;
	}

	/** Deletes the unreferenced files of earlier processes. */
	async sweepOrphans(): Promise<void> {
		const names = await this.device.fileSystem.listDirectory(DRAFTS_DIRECTORY);
		const paths = names.map((name) => `${DRAFTS_DIRECTORY}/${name}`);
		this.deleteUnreferencedFiles(paths.filter((path) => !this.createdPaths.has(path)));
		await this.waitForDeletions();
	}

	async deleteAllData(): Promise<void> {
		this.store.setState({ drafts: [] });
		await this.device.fileSystem.deleteDirectory(DRAFTS_DIRECTORY);
	}

	private listReferencedFiles(): string[] {
		return this.listDrafts().flatMap((draft) => draft.pages.flatMap(listPageFiles));
	}

	private setDrafts(drafts: Draft[]): void {
		const previousPaths = this.listReferencedFiles();
		this.store.setState({ drafts });
		this.deleteUnreferencedFiles(previousPaths);
	}
}
