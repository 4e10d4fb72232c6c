import { randomUUID } from "node:crypto";
import {
	ARCHIVE_CONTENT_TYPE,
	type ArchiveDeclaration,
	getUploadPath,
	UPLOAD_CHUNK_BYTES,
	uploadProgressSchema,
} from "@/services/backup/apiContract";
import { getMd5, type Phone, SMALL_ARCHIVE } from "./phone";

export async function readProgress(request: Promise<Response>) {
	return uploadProgressSchema.parse(await (await request).json());
}

/** One resumable upload. Assign `phone` to continue on another instance. */
export class ResumableUpload {
	readonly id = randomUUID();
	private readonly declaration: ArchiveDeclaration;

	constructor(
		public phone: Phone,
		private readonly archive = SMALL_ARCHIVE,
		attributes: Partial<ArchiveDeclaration> = {},
	) {
		this.declaration = {
			name: "docs-backup-20270108T200000Z.zip",
			sizeBytes: archive.length,
			md5: getMd5(archive),
			documentCount: 7,
			installationId: randomUUID(),
			...attributes,
		};
	}

	requestProgress() {
		return this.phone.requestWithJson(getUploadPath(this.id), "PUT", this.declaration);
	}

	requestChunk(offset: number, length = UPLOAD_CHUNK_BYTES) {
		return this.phone.requestPath(`${getUploadPath(this.id)}?offset=${offset}`, "POST", {
			headers: { "content-type": ARCHIVE_CONTENT_TYPE },
			body: this.archive.subarray(offset, offset + length),
		});
	}

	requestCancellation() {
		return this.phone.requestPath(getUploadPath(this.id), "DELETE");
	}

	/** Starts or resumes the upload, and returns the backup. */
	async sendArchive() {
		let progress = await readProgress(this.requestProgress());
		while (!progress.backup) progress = await readProgress(this.requestChunk(progress.storedBytes));
		return progress.backup;
	}
}
