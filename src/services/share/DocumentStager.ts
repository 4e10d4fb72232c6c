import type { CoreDevice } from "@/device/core/types";
import type { SharedFile } from "@/device/media/types";
import { isFileIntact } from "@/services/library/isFileIntact";
import type { ServiceContext } from "@/services/types";
import { AppError } from "@/utils/AppError";
import { mapConcurrently } from "@/utils/mapConcurrently";
import { reserveFileName } from "./fileNames";

/** Writes the files of one share: a PDF for a scan, and a copy of the original for an import. */
export class DocumentStager {
	readonly files: SharedFile[] = [];
	private readonly damagedNames: string[] = [];
	private readonly usedNameKeys = new Set<string>();

	constructor(private readonly context: ServiceContext<CoreDevice>) {}

	/** Skips a deleted or damaged document. The caller holds a lease on the library's files. */
	async stageDocument(documentId: string, directory: string): Promise<void> {
		const { device, library } = this.context;
		// Both reads enter the database queue together, so no edit or restore commits between them.
		const [document, storedFiles] = await Promise.all([
			library.queries.getDocument(documentId),
			library.queries.listStoredFiles(documentId),
		]);
		if (!document || storedFiles.length === 0) return;
		const checkResults = await mapConcurrently(document.pages, (page) =>
			isFileIntact(device.fileSystem, storedFiles, page.filePath),
		);
		if (checkResults.includes(false)) {
			this.damagedNames.push(document.name);
			return;
		}

		const { name, kind, source, pages } = document;
		const isOriginalFile = kind === "pdf" || (source === "import" && pages.length === 1);
		const mimeType = isOriginalFile ? pages[0].mimeType : "application/pdf";
		const path = `${directory}/${reserveFileName(name, mimeType, this.usedNameKeys)}`;
		if (isOriginalFile) {
			await device.fileSystem.copyFile(pages[0].filePath, path);
		} else {
			const { writeScanPdf } = await import("./writeScanPdf");
			await writeScanPdf(device.fileSystem, document, path);
		}
		this.files.push({ path, mimeType });
	}

	assertNoneDamaged(): void {
		const damagedCount = this.damagedNames.length;
		if (damagedCount === 0) return;
		throw new AppError(
			damagedCount === 1 ? "sharing.errors.damaged" : "sharing.errors.severalDamaged",
			`${damagedCount} documents have a page file that is missing or differs from its checksum`,
			{ values: { name: this.damagedNames[0], damagedCount } },
		);
	}
}
