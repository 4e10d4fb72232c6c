import { Readable } from "node:stream";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { z } from "zod/v3";
import {
	API_ROUTES,
	ARCHIVE_CONTENT_TYPE,
	type ListResponse,
	MAX_ARCHIVE_BYTES,
	RETAINED_BACKUP_COUNT,
	type UploadResponse,
	uploadHeadersSchema,
} from "@/services/backup/apiContract";
import type { Account, AccountStore } from "../auth/accountStore";
import type { Database } from "../database/database";
import { ApiError, parseRequest } from "../errors";
import type { DriveClient } from "../google/driveClient";
import { deleteFile } from "../google/driveFiles";
import { downloadFile } from "../google/resumableDownload";
import { ensureBackupFolder } from "./backupFolder";
import {
	type ArchiveDeclaration,
	createBackup,
	getBackup,
	listBackups,
	sortBackups,
} from "./backups";

interface Dependencies {
	database: Database;
	accounts: AccountStore;
	createDriveClient(account: Account): DriveClient;
}

interface BackupRoute {
	Params: { id: string };
}

const listQuerySchema = z.object({ all: z.enum(["true", "false"]).optional() });
const archiveHeadersSchema = uploadHeadersSchema.extend({
	"content-type": z.string().startsWith(ARCHIVE_CONTENT_TYPE),
});

function parseDeclaration(request: FastifyRequest): ArchiveDeclaration {
	const headers = parseRequest(archiveHeadersSchema, request.headers);
	if (headers["x-backup-size"] > MAX_ARCHIVE_BYTES) {
		throw new ApiError("archive_too_large", `x-backup-size is over ${MAX_ARCHIVE_BYTES} bytes.`);
	}
	return {
		name: headers["x-backup-name"],
		sizeBytes: headers["x-backup-size"],
		md5: headers["x-backup-md5"],
		documentCount: headers["x-backup-document-count"],
	};
}

/** Discards what `consumer` leaves unread: a native client reads no response until it has sent all. */
async function consumeBody<Result>(
	request: FastifyRequest,
	consumer: (body: AsyncIterator<Buffer>) => Promise<Result>,
): Promise<Result> {
	const body = request.raw.iterator({ destroyOnReturn: false });
	try {
		return await consumer(body);
	} finally {
		await body.return?.();
		request.raw.resume();
	}
}

export function registerBackupRoutes(app: FastifyInstance, dependencies: Dependencies): void {
	const { database, accounts, createDriveClient } = dependencies;

	async function authenticateRequest(request: FastifyRequest) {
		const session = await accounts.requireSession(request.headers.authorization);
		return { sub: session.sub, drive: createDriveClient(session) };
	}

	// The upload handler reads the body as a stream.
	app.addContentTypeParser(ARCHIVE_CONTENT_TYPE, (_request, _body, done) => done(null));

	app.post(API_ROUTES.upload, async (request, reply): Promise<UploadResponse> => {
		const { sub, drive } = await authenticateRequest(request);
		const declaration = parseDeclaration(request);
		const folder = await ensureBackupFolder(drive, database, sub);
		const backup = await consumeBody(request, (body) =>
			createBackup(drive, folder.id, declaration, body),
		);
		// The backup is stored, so a failed list only postpones pruning to the next upload.
		const listedBackups = await listBackups(drive).catch((error) => {
			request.log.warn({ err: error }, "Listing backups after an upload failed");
			return [];
		});
		// Drive's search index can lag behind an upload.
		const backups = sortBackups([backup, ...listedBackups]);
		reply.status(201);
		return {
			backup,
			retained: backups.slice(0, RETAINED_BACKUP_COUNT),
			prunable: backups.slice(RETAINED_BACKUP_COUNT),
		};
	});

	app.get(API_ROUTES.list, async (request): Promise<ListResponse> => {
		const { drive } = await authenticateRequest(request);
		const { all } = parseRequest(listQuerySchema, request.query);
		const backups = await listBackups(drive);
		return { backups: all === "true" ? backups : backups.slice(0, RETAINED_BACKUP_COUNT) };
	});

	app.get<BackupRoute>(API_ROUTES.backup, async (request, reply) => {
		const { drive } = await authenticateRequest(request);
		const { id, sizeBytes } = await getBackup(drive, request.params.id);
		const content = Readable.from(downloadFile(drive, id, sizeBytes), { objectMode: false });
		return reply.type(ARCHIVE_CONTENT_TYPE).header("content-length", sizeBytes).send(content);
	});

	app.delete<BackupRoute>(API_ROUTES.backup, async (request, reply) => {
		const { drive } = await authenticateRequest(request);
		const { id } = await getBackup(drive, request.params.id);
		await deleteFile(drive, id);
		return reply.status(204).send();
	});
}
