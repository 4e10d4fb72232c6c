import type { FastifyInstance, FastifyRequest } from "fastify";
import { z } from "zod/v3";
import {
	API_ROUTES,
	ARCHIVE_CONTENT_TYPE,
	type ArchiveDeclaration,
	archiveDeclarationSchema,
	chunkQuerySchema,
	RETAINED_BACKUP_COUNT,
	UPLOAD_CHUNK_BYTES,
	type UploadProgress,
	type UploadResponse,
	uploadHeadersSchema,
} from "@/services/backup/apiContract";
import { ApiError, parseRequest } from "../errors";
import { ChunkBuffer } from "../google/chunkBuffer";
import { deleteFile } from "../google/driveFiles";
import {
	queryProgress,
	type SessionProgress,
	sendChunk,
	sendContent,
} from "../google/resumableUpload";
import { searchBackups, sortBackups, startBackupUpload, verifyUpload } from "./backups";
import type { RouteDependencies } from "./routeDependencies";
import type { UploadReference } from "./uploadStore";

const contentTypeSchema = z.object({ "content-type": z.string().startsWith(ARCHIVE_CONTENT_TYPE) });
const archiveHeadersSchema = uploadHeadersSchema.merge(contentTypeSchema);
const uploadParamsSchema = z.object({ uploadId: z.string().uuid() });

function parseDeclarationHeaders(request: FastifyRequest): ArchiveDeclaration {
	const headers = parseRequest(archiveHeadersSchema, request.headers);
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

export function registerUploadRoutes(app: FastifyInstance, dependencies: RouteDependencies): void {
	const { database, uploads, transferRouteOptions, authenticateRequest } = dependencies;

	async function authenticateUpload(request: FastifyRequest): Promise<UploadReference> {
		const user = await authenticateRequest(request);
		return { ...user, ...parseRequest(uploadParamsSchema, request.params) };
	}

	async function recordProgress(
		upload: UploadReference,
		{ storedBytes, file }: SessionProgress,
	): Promise<UploadProgress> {
		if (!file) return { storedBytes };
		const backup = await verifyUpload(upload.drive, file);
		if (await uploads.markComplete(upload, file.id)) return { storedBytes, backup };
		await deleteFile(upload.drive, file.id);
		throw new ApiError("not_found", "The upload was cancelled during its last chunk.");
	}

	// The handlers read the body as a stream.
	app.addContentTypeParser(ARCHIVE_CONTENT_TYPE, (_request, _body, done) => done(null));

	app.post(API_ROUTES.upload, async (request, reply): Promise<UploadResponse> => {
		const user = await authenticateRequest(request);
		const session = await startBackupUpload(database, user, parseDeclarationHeaders(request));
		const file = await consumeBody(request, (body) => sendContent(session, body));
		const backup = await verifyUpload(user.drive, file);
		// The backup is stored, so a failed list only postpones pruning to the next upload.
		const listedBackups = await searchBackups(user.drive, "backup").catch((error) => {
			request.log.warn({ err: error }, "Listing backups after an upload failed");
			return [];
		});
		// Drive's search index can lag behind an upload.
		const backups = sortBackups([backup, ...listedBackups]).filter(
			({ installationId }) => !installationId,
		);
		reply.status(201);
		return {
			backup,
			retained: backups.slice(0, RETAINED_BACKUP_COUNT),
			prunable: backups.slice(RETAINED_BACKUP_COUNT).filter(({ isKept }) => !isKept),
		};
	});

	app.put(API_ROUTES.resumableUpload, async (request): Promise<UploadProgress> => {
		const upload = await authenticateUpload(request);
		const declaration = parseRequest(archiveDeclarationSchema, request.body);
		const session = await uploads.findSession(upload);
		const progress = session && (await queryProgress(session));
		if (progress) return recordProgress(upload, progress);

		const attributes = { ...declaration, uploadId: upload.uploadId };
		await uploads.saveSession(upload, await startBackupUpload(database, upload, attributes));
		return { storedBytes: 0 };
	});

	app.post(
		API_ROUTES.resumableUpload,
		transferRouteOptions,
		async (request): Promise<UploadProgress> => {
			const upload = await authenticateUpload(request);
			parseRequest(contentTypeSchema, request.headers);
			const { offset } = parseRequest(chunkQuerySchema, request.query);
			const session = await uploads.findSession(upload);
			if (!session) throw new ApiError("not_found", "The account has no upload with this id.");
			const length = Math.min(UPLOAD_CHUNK_BYTES, session.sizeBytes - offset);
			if (length <= 0) throw new ApiError("invalid_request", "offset is not below sizeBytes.");

			const chunk = await consumeBody(request, (body) => new ChunkBuffer(body, length).readChunk());
			return recordProgress(upload, await sendChunk(session, chunk, offset));
		},
	);

	app.delete(API_ROUTES.resumableUpload, async (request, reply) => {
		const session = await uploads.deleteSession(await authenticateUpload(request));
		const file = session && (await queryProgress(session))?.file;
		if (file) await deleteFile(session.drive, file.id);
		return reply.status(204).send();
	});
}
