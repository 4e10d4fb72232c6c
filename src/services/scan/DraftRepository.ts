import type { StoreApi } from "zustand/vanilla";
import type { CoreDevice } from "@/device/core/types";
import { createPersistedStore } from "@/services/createPersistedStore";
import { detectFullDisk } from "@/services/library/freeSpace";
import { MAX_SCAN_PAGE_COUNT } from "@/utils/limits";
import { mapConcurrently } from "@/utils/mapConcurrently";
import { type DraftFileRole, getDraftFileName, getPhotoOrigin } from "./draftFiles";
import { createDraft, createPage, IDENTITY_EDIT, listPageFiles } from "./draftPages";
import type { Draft, DraftPage, FileChecksum } from "./types";

export const DRAFTS_DIRECTORY = "data/drafts";

/** The store holds this array only when its key-value entry is missing or unreadable. */
const UNLOADED_DRAFTS: Draft[] = [];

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
	/** Removed pages whose removal can still be undone. */
	private readonly retainedPages = new Set<DraftPage>();
	private runningDeletions: Promise<unknown> = Promise.resolve();

	constructor(private readonly device: CoreDevice) {
		this.store = createPersistedStore<DraftsState>(device.keyValueStore, "drafts", {
			drafts: UNLOADED_DRAFTS,
		});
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

	/** Does nothing when the page does not exist. */
	updatePage(draftId: string, pageId: string, getPage: (page: DraftPage) => DraftPage): void {
		this.updateDraft(draftId, ({ pages }) => ({
			pages: pages.map((page) => (page.id === pageId ? getPage(page) : page)),
		}));
	}

	/** Keeps the files of `page` until the returned function is called or the process ends. */
	retainPageFiles(page: DraftPage): () => void {
		this.retainedPages.add(page);
		return () => {
			this.retainedPages.delete(page);
			this.deleteUnreferencedFiles(listPageFiles(page));
		};
	}

	/** Calls `write` with a new path, and deletes the file if it rejects. */
	async createFile<Result>(
		role: DraftFileRole,
		write: (path: string) => Promise<Result>,
	): Promise<Result> {
		const { fileSystem, createUuid } = this.device;
		const fileName = getDraftFileName(role, this.createdPaths.size, createUuid());
		const path = `${DRAFTS_DIRECTORY}/${fileName}`;
		this.createdPaths.add(path);
		try {
			await fileSystem.createDirectory(DRAFTS_DIRECTORY);
			return await detectFullDisk(fileSystem, () => write(path));
		} catch (error) {
			this.deleteUnreferencedFiles([path]);
			throw error;
		}
	}

	async computeChecksum(path: string): Promise<FileChecksum> {
		const { fileSystem } = this.device;
		const sizeBytes = await fileSystem.getFileSize(path);
		if (sizeBytes === null) throw new Error(`The draft file ${path} does not exist`);
		return { sizeBytes, sha256: await fileSystem.hashFile(path, "sha256") };
	}

	/** Hashes only files of earlier processes, because only those can have met a power cut. */
	async isFileIntact(path: string, { sizeBytes, sha256 }: FileChecksum): Promise<boolean> {
		const { fileSystem } = this.device;
		if ((await fileSystem.getFileSize(path)) !== sizeBytes) return false;
		if (sha256 === undefined || this.createdPaths.has(path)) return true;
		return (await fileSystem.hashFile(path, "sha256")) === sha256;
	}

	/** Returns the size on disk of the photos and images of all drafts. */
	async getSizeBytes(): Promise<number> {
		const paths = [...new Set(this.listReferencedFiles())];
		const sizes = await mapConcurrently(paths, (path) => this.device.fileSystem.getFileSize(path));
		return sizes.reduce((total: number, sizeBytes) => total + (sizeBytes ?? 0), 0);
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

	/**
	 * When the key-value entry is lost, puts the photos on disk into new drafts, without their edits.
	 * Call it before any change of the drafts, which writes a new entry.
	 */
	async recoverLostDrafts(): Promise<void> {
		if (this.listDrafts() !== UNLOADED_DRAFTS) return;
		const { fileSystem, createUuid } = this.device;
		const fileNames = await fileSystem.listDirectory(DRAFTS_DIRECTORY);
		const allPages: DraftPage[] = [];
		for (const fileName of fileNames.sort()) {
			const origin = getPhotoOrigin(fileName);
			if (!origin) continue;
			const photoPath = `${DRAFTS_DIRECTORY}/${fileName}`;
			allPages.push(createPage({ id: createUuid(), origin, photoPath, edit: IDENTITY_EDIT }));
		}

		const recoveredDrafts: Draft[] = [];
		for (let offset = 0; offset < allPages.length; offset += MAX_SCAN_PAGE_COUNT) {
			const pages = allPages.slice(offset, offset + MAX_SCAN_PAGE_COUNT);
			recoveredDrafts.push({ ...createDraft(createUuid(), null), hasChanges: true, pages });
		}
		this.setDrafts(recoveredDrafts);
	}

	/** Deletes the unreferenced files of earlier processes. */
	async sweepOrphans(): Promise<void> {
		const names = await this.device.fileSystem.listDirectory(DRAFTS_DIRECTORY);
		const paths = names.map((name) => `${DRAFTS_DIRECTORY}/${name}`);
		this.deleteUnreferencedFiles(paths.filter((path) => !this.createdPaths.has(path)));
		await this.waitForDeletions();
	}

	async deleteAllData(): Promise<void> {
		this.retainedPages.clear();
		this.store.setState({ drafts: [] });
		await this.device.fileSystem.deleteDirectory(DRAFTS_DIRECTORY);
	}

	private listReferencedFiles(): string[] {
		const pages = this.listDrafts().flatMap((draft) => draft.pages);
		return [...pages, ...this.retainedPages].flatMap(listPageFiles);
	}

	private setDrafts(drafts: Draft[]): void {
		const previousPaths = this.listReferencedFiles();
		this.store.setState({ drafts });
		this.deleteUnreferencedFiles(previousPaths);
	}
}
