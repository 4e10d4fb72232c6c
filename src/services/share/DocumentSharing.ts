import type { ShareOutcome } from "@/device/media/types";
import { NameRegistry } from "@/services/library/names";
import type { PdfService } from "@/services/pdf/PdfService";
import type { TaskOptions } from "@/services/pdf/PdfTask";
import type { PdfWorkspace } from "@/services/pdf/PdfWorkspace";
import { recognizeFiles } from "@/services/pdf/recognition";
import { findDocuments, isDocumentIntact } from "@/services/pdf/sources";
import type { PdfJob, SourceDocument } from "@/services/pdf/types";
import { writeChunks } from "@/services/pdf/writing/chunks";
import { AppError } from "@/utils/AppError";
import { reserveFileName } from "./fileNames";
import { assertFileCount } from "./planFiles";
import { prepareOriginal, preparePdf } from "./preparePdf";
import type { ShareService } from "./ShareService";
import type { PreparedFile, PreparedShare, StagedFile } from "./types";

interface ShareOptions extends TaskOptions {
	/** The share sheet opens when this has resolved. */
	onPrepared?(): Promise<void>;
}

type StageFile = (job: PdfJob, file: PreparedFile) => Promise<void>;

function isSharedAsOriginal({ kind, source, pages }: SourceDocument): boolean {
	return kind === "pdf" || (source === "import" && pages.length === 1);
}

function assertNoneDamaged(damagedNames: string[]): void {
	const damagedCount = damagedNames.length;
	if (damagedCount === 0) return;
	throw new AppError(
		damagedCount === 1 ? "sharing.errors.damaged" : "sharing.errors.severalDamaged",
		`${damagedCount} documents have a page file that is missing or differs from its checksum`,
		{ values: { name: damagedNames[0], damagedCount } },
	);
}

export class DocumentSharing {
	private resetCount = 0;

	constructor(
		private readonly sharing: ShareService,
		private readonly pdf: PdfService,
	) {}

	/**
	 * Shares a PDF for each scan, and a copy of the original for each import. Afterwards, rejects with
	 * an `AppError` when a document was left out because it is damaged.
	 */
	async shareDocuments(documentIds: string[], options: ShareOptions = {}): Promise<void> {
		assertFileCount(documentIds.length, "sharing.errors.tooMany");
		const { resetCount } = this;
		const damagedNames: string[] = [];

		async function stageDocuments(job: PdfJob, stageFile: StageFile): Promise<void> {
			job.task.startPhase("preparing", documentIds.length);
			const documents = await findDocuments(job, documentIds);
			const scans = documents.filter((document) => !isSharedAsOriginal(document));
			await recognizeFiles(
				job,
				scans.flatMap(({ files }) => files),
			);

			const documentJob = { ...job, task: job.task.createSubtask() };
			job.task.startPhase("preparing", documents.length);
			for (const document of documents) {
				if (await isDocumentIntact(job, document)) {
					const file = isSharedAsOriginal(document)
						? prepareOriginal(document)
						: (await preparePdf(documentJob, [{ document }])).file;
					await stageFile(documentJob, file);
				} else {
					damagedNames.push(document.name);
				}
				await job.task.runCheckpoint(1);
			}
			if (damagedNames.length === documents.length) assertNoneDamaged(damagedNames);
		}

		const workspace = this.pdf.createWorkspace();
		await this.shareFiles(workspace, options, stageDocuments).finally(() => workspace.clear());
		// The error names a document, which must not show after a reset.
		if (resetCount === this.resetCount) assertNoneDamaged(damagedNames);
	}

	/** Shares the result of a `prepareShare` job of `workspace`. */
	sharePrepared(
		workspace: PdfWorkspace,
		{ files, sizeBytes }: PreparedShare,
		options: ShareOptions = {},
	): Promise<ShareOutcome> {
		return this.shareFiles(workspace, options, async (job, stageFile) => {
			job.task.startPhase("writing", sizeBytes);
			for (const file of files) await stageFile(job, file);
		});
	}

	async stopForReset(): Promise<void> {
		this.resetCount++;
	}

	private shareFiles(
		workspace: PdfWorkspace,
		options: ShareOptions,
		stageFiles: (job: PdfJob, stageFile: StageFile) => Promise<void>,
	): Promise<ShareOutcome> {
		return this.sharing.shareStagedFiles(async (directory) => {
			const stagedFiles: StagedFile[] = [];
			const registry = new NameRegistry();
			const stageFile: StageFile = async ({ device, task }, file) => {
				const { name, mimeType, documentIds, chunks } = file;
				const path = `${directory}/${reserveFileName(name, mimeType, registry)}`;
				await writeChunks(device.fileSystem, chunks, path, task);
				stagedFiles.push({ path, mimeType, documentIds });
			};
			await workspace.runJob((job) => stageFiles(job, stageFile), options);
			await options.onPrepared?.();
			return stagedFiles;
		});
	}
}
