import { CACHE_DIRECTORIES } from "@/services/cacheDirectories";
import { PdfWorkspace } from "./PdfWorkspace";
import type { PdfContext } from "./types";

/** Owns the workspaces in which documents are combined, split, edited and prepared for sharing. */
export class PdfService {
	private readonly activeWorkspaces = new Set<PdfWorkspace>();

	constructor(private readonly context: PdfContext) {}

	/** Has no effect until its first job. The caller clears it after its last. */
	createWorkspace(): PdfWorkspace {
		const directory = `${CACHE_DIRECTORIES.pdf}/${this.context.device.createUuid()}`;
		return new PdfWorkspace(this.context, directory, this.activeWorkspaces);
	}

	async cleanUpAfterLaunch(): Promise<void> {
		const { fileSystem } = this.context.device;
		for (const name of await fileSystem.listDirectory(CACHE_DIRECTORIES.pdf)) {
			const path = `${CACHE_DIRECTORIES.pdf}/${name}`;
			const isActive = [...this.activeWorkspaces].some(({ directory }) => directory === path);
			if (!isActive) await fileSystem.deleteDirectory(path);
		}
	}

	async stopForReset(): Promise<void> {
		await Promise.all([...this.activeWorkspaces].map((workspace) => workspace.clear()));
	}
}
