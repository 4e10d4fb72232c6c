import { createHash, randomBytes } from "node:crypto";
import { once } from "node:events";
import http from "node:http";
import { json } from "node:stream/consumers";
import {
	API_ROUTES,
	ARCHIVE_CONTENT_TYPE,
	type BackupFlags,
	getBackupPath,
	listResponseSchema,
	UPLOAD_CHUNK_BYTES,
	uploadResponseSchema,
} from "@/services/backup/apiContract";
import type { TestAccount } from "../../dev/google/testAccounts";
import { connectAccount } from "../support/backendConnect";

export const MEBIBYTE = 1024 * 1024;
export const SMALL_ARCHIVE = randomBytes(1000);
/** Three of the server's chunks, the last of them partial. */
export const LARGE_ARCHIVE = randomBytes(2.25 * UPLOAD_CHUNK_BYTES + 123);

export function getMd5(content: Buffer) {
	return createHash("md5").update(content).digest("hex");
}

/** A client of the API with one bearer token. Methods named `request…` return the raw response. */
export class Phone {
	constructor(
		readonly serverUrl: string,
		readonly token: string,
	) {}

	requestPath(path: string, method = "GET", init: RequestInit = {}) {
		const headers = { authorization: `Bearer ${this.token}`, ...init.headers };
		return fetch(this.serverUrl + path, { ...init, method, headers });
	}

	requestWithJson(path: string, method: string, body: object) {
		const headers = { "content-type": "application/json" };
		return this.requestPath(path, method, { headers, body: JSON.stringify(body) });
	}

	requestRange(id: string, range: string) {
		return this.requestPath(getBackupPath(id), "GET", { headers: { range } });
	}

	requestFlags(id: string, flags: BackupFlags) {
		return this.requestWithJson(getBackupPath(id), "PATCH", flags);
	}

	requestList() {
		return this.requestPath(API_ROUTES.list);
	}

	requestBackup(id: string, method = "GET") {
		return this.requestPath(getBackupPath(id), method);
	}

	requestDisconnect() {
		return this.requestPath(API_ROUTES.session, "DELETE");
	}

	requestUpload(archive = SMALL_ARCHIVE, headerOverrides = {}) {
		const headers = { ...this.getUploadHeaders(archive), ...headerOverrides };
		return fetch(this.serverUrl + API_ROUTES.upload, { method: "POST", headers, body: archive });
	}

	/** Declares `archive` and leaves the writing of the body to the caller. */
	openUpload(archive: Buffer) {
		const headers = { ...this.getUploadHeaders(archive), "content-length": archive.length };
		const request = http.request(this.serverUrl + API_ROUTES.upload, { method: "POST", headers });
		const result = once(request, "response").then(
			async ([response]) => ({ status: response.statusCode, body: await json(response) }),
			(error) => ({ error }),
		);
		return { request, result };
	}

	async uploadArchive(archive = SMALL_ARCHIVE, headerOverrides = {}) {
		const response = await this.requestUpload(archive, headerOverrides);
		if (response.status !== 201) throw new Error(`Upload failed: ${await response.text()}`);
		return uploadResponseSchema.parse(await response.json());
	}

	/** Returns the backups, newest first. */
	async uploadArchives(archiveCount: number) {
		const backups = [];
		while (backups.length < archiveCount) backups.unshift((await this.uploadArchive()).backup);
		return backups;
	}

	async listBackups(query = "") {
		const response = await this.requestPath(API_ROUTES.list + query);
		return listResponseSchema.parse(await response.json()).backups;
	}

	async getDownloadMd5(id: string) {
		const response = await this.requestBackup(id);
		if (!response.ok) throw new Error(`Download failed: ${await response.text()}`);
		return getMd5(Buffer.from(await response.arrayBuffer()));
	}

	private getUploadHeaders(archive: Buffer) {
		return {
			authorization: `Bearer ${this.token}`,
			"content-type": ARCHIVE_CONTENT_TYPE,
			"x-backup-name": "docs-backup-2026-03-01T10-00-00.zip",
			"x-backup-size": String(archive.length),
			"x-backup-md5": getMd5(archive),
			"x-backup-document-count": "7",
		};
	}
}

export async function connectPhone(serverUrl: string, account?: TestAccount) {
	return new Phone(serverUrl, (await connectAccount(serverUrl, account)).token);
}
