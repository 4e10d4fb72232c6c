import { randomBytes } from "node:crypto";
import { mkdirSync, renameSync } from "node:fs";
import { rm } from "node:fs/promises";
import path from "node:path";
import { z } from "zod/v3";
import { GoogleError } from "./googleError";
import { readJsonList, writeJsonList } from "./jsonFile";

const MAX_PROPERTY_BYTES = 124;

const metadataSchema = z
	.object({
		name: z.string().default("Untitled"),
		mimeType: z.string().default("application/octet-stream"),
		parents: z.array(z.string()).max(1).default([]),
		appProperties: z.record(z.string()).optional(),
	})
	.strict();
export type Metadata = z.infer<typeof metadataSchema>;

const updateSchema = z
	.object({ trashed: z.literal(true), appProperties: z.record(z.string()) })
	.partial()
	.strict();

export interface StoredFile extends Metadata {
	id: string;
	createdTime: string;
	trashed: boolean;
	size?: string;
	md5Checksum?: string;
	ownerSub: string;
	readerSubs: string[];
}

interface Content {
	temporaryPath: string;
	sizeBytes: number;
	md5Checksum: string;
}

function assertPropertySizes(appProperties: Metadata["appProperties"] = {}): void {
	for (const [key, value] of Object.entries(appProperties)) {
		if (Buffer.byteLength(key + value) > MAX_PROPERTY_BYTES) {
			throw new GoogleError(403, "propertyLengthLimitExceeded");
		}
	}
}

/** The Drive files of all test accounts, oldest first, kept on disk. */
export class FileStore {
	private readonly indexPath: string;
	private readonly contentDirectory: string;
	private files: StoredFile[];

	constructor(dataDirectory: string) {
		this.indexPath = path.join(dataDirectory, "files.json");
		this.contentDirectory = path.join(dataDirectory, "content");
		mkdirSync(this.contentDirectory, { recursive: true });
		this.files = readJsonList(this.indexPath);
	}

	/** Includes trashed files and files shared with `sub`. */
	listFiles(sub: string): StoredFile[] {
		return this.files.filter((file) => file.ownerSub === sub || file.readerSubs.includes(sub));
	}

	getFile(sub: string, id: string): StoredFile {
		const file = this.listFiles(sub).find((candidate) => candidate.id === id);
		if (!file) throw new GoogleError(404, "notFound", `File not found: ${id}.`);
		return file;
	}

	getContentPath(id: string): string {
		return path.join(this.contentDirectory, id);
	}

	parseMetadata(sub: string, body: unknown): Metadata {
		const metadata = metadataSchema.parse(body ?? {});
		for (const parentId of metadata.parents) this.getFile(sub, parentId);
		assertPropertySizes(metadata.appProperties);
		return metadata;
	}

	createFile(sub: string, metadata: Metadata, content?: Content): StoredFile {
		// Distinct creation times keep the order of files deterministic.
		const previousTime = new Date(this.files.at(-1)?.createdTime ?? 0).getTime();
		const file: StoredFile = {
			...metadata,
			id: `1${randomBytes(24).toString("base64url")}`,
			createdTime: new Date(Math.max(Date.now(), previousTime + 1)).toISOString(),
			trashed: false,
			size: content?.sizeBytes.toString(),
			md5Checksum: content?.md5Checksum,
			ownerSub: sub,
			readerSubs: [],
		};
		if (content) renameSync(content.temporaryPath, this.getContentPath(file.id));
		this.files.push(file);
		this.saveIndex();
		return file;
	}

	/** `files.update` has patch semantics, also for the keys of `appProperties`. */
	updateFile(file: StoredFile, body: unknown): void {
		const { trashed, appProperties } = updateSchema.parse(body);
		assertPropertySizes(appProperties);
		file.appProperties = { ...file.appProperties, ...appProperties };
		if (trashed) this.trashFile(file.ownerSub, file.id);
		this.saveIndex();
	}

	async deleteFile(sub: string, id: string): Promise<void> {
		const subtree = this.getSubtree(sub, id);
		this.files = this.files.filter((file) => !subtree.includes(file));
		this.saveIndex();
		await Promise.all(subtree.map((file) => rm(this.getContentPath(file.id), { force: true })));
	}

	/** Trashing a folder trashes its contents. */
	trashFile(sub: string, id: string): void {
		for (const file of this.getSubtree(sub, id)) file.trashed = true;
		this.saveIndex();
	}

	/** What the user does in Drive. */
	shareFile(sub: string, id: string, readerSub: string): void {
		this.getFile(sub, id).readerSubs.push(readerSub);
		this.saveIndex();
	}

	private getSubtree(sub: string, id: string): StoredFile[] {
		const children = this.listFiles(sub).filter((file) => file.parents.includes(id));
		return [this.getFile(sub, id), ...children.flatMap((child) => this.getSubtree(sub, child.id))];
	}

	private saveIndex(): void {
		writeJsonList(this.indexPath, this.files);
	}
}
