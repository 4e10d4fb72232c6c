import { createHash, type Hash, randomUUID } from "node:crypto";
import { appendFileSync, closeSync, mkdirSync, openSync, rmSync } from "node:fs";
import path from "node:path";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { z } from "zod/v3";
import { type Fault, truncateContent } from "./faults";
import { formatFile } from "./fieldSelection";
import type { Metadata, StoredFile } from "./fileStore";
import { GoogleError } from "./googleError";
import { authenticateDriveRequest, type GoogleState } from "./googleState";

const UPLOAD_PATH = "/upload/drive/v3/files";
const CHUNK_GRANULARITY_BYTES = 256 * 1024;
const CONTENT_RANGE_PATTERN = /^bytes (?:\*|(?<first>\d+)-(?<last>\d+))\/(?<total>\d+)$/;

const uploadQuerySchema = z.object({
	uploadType: z.literal("resumable"),
	fields: z.string().optional(),
	upload_id: z.string().default(""),
});

interface UploadSession {
	sub: string;
	metadata: Metadata;
	temporaryPath: string;
	sizeBytes: number;
	storedBytes: number;
	hash: Hash;
	file?: StoredFile;
}

/** Returns the offset of the request's chunk, or undefined for a progress query. */
function parseChunkOffset(request: FastifyRequest, { sizeBytes }: UploadSession) {
	const range = CONTENT_RANGE_PATTERN.exec(request.headers["content-range"] ?? "")?.groups;
	if (Number(range?.total) !== sizeBytes) {
		throw new GoogleError(400, "badContent", `Content-Range must end in /${sizeBytes}.`);
	}
	const contentLength = Number(request.headers["content-length"]);
	if (Number.isNaN(contentLength)) throw new GoogleError(411, "lengthRequired");
	if (!range?.first) return undefined;

	const offset = Number(range.first);
	const endOffset = Number(range.last) + 1;
	if (contentLength !== endOffset - offset || endOffset > sizeBytes) {
		throw new GoogleError(400, "badContent", "Content-Range does not match Content-Length.");
	}
	if (endOffset < sizeBytes && contentLength % CHUNK_GRANULARITY_BYTES !== 0) {
		throw new GoogleError(400, "badContent", "A chunk must be a multiple of 256 KiB.");
	}
	return offset;
}

async function storeChunk(
	request: FastifyRequest,
	session: UploadSession,
	offset: number,
	fault: Fault,
): Promise<void> {
	const { socket } = request;
	const descriptor = openSync(session.temporaryPath, "a");
	// Destroying the request would stall the next one on its connection.
	const body = request.raw.iterator({ destroyOnReturn: false });
	let position = offset;
	try {
		for await (const buffer of truncateContent(body, fault.disconnectAfterBytes)) {
			if (position !== session.storedBytes) {
				throw new GoogleError(400, "badContent", `The next byte is ${session.storedBytes}.`);
			}
			if (fault.corruptContent && position === offset) buffer[0] ^= 0xff;
			// Synchronous, so that the file, the hash and `storedBytes` always agree.
			appendFileSync(descriptor, buffer);
			session.hash.update(buffer);
			position += buffer.length;
			session.storedBytes = position;
		}
	} finally {
		closeSync(descriptor);
		request.raw.resume();
	}
	if (fault.disconnectAfterBytes !== undefined) socket.destroy();
}

/** Resumable uploads of a declared size. Sessions do not survive a restart. */
export function registerUploadRoutes(
	app: FastifyInstance,
	state: GoogleState,
	temporaryDirectory: string,
): void {
	const { files, faults } = state;
	const sessions = new Map<string, UploadSession>();
	rmSync(temporaryDirectory, { recursive: true, force: true });
	mkdirSync(temporaryDirectory);

	app.addContentTypeParser("*", (_request, _body, done) => done(null));

	app.post(UPLOAD_PATH, faults.createHooks("startUpload"), async (request, reply) => {
		const sub = authenticateDriveRequest(state, request);
		uploadQuerySchema.parse(request.query);
		const uploadId = randomUUID();
		sessions.set(uploadId, {
			sub,
			metadata: files.parseMetadata(sub, request.body),
			temporaryPath: path.join(temporaryDirectory, uploadId),
			sizeBytes: z.coerce.number().positive().parse(request.headers["x-upload-content-length"]),
			storedBytes: 0,
			hash: createHash("md5"),
		});
		const sessionUrl = `${app.listeningOrigin}${request.url}&upload_id=${uploadId}`;
		return reply.header("location", sessionUrl).send();
	});

	app.put(UPLOAD_PATH, faults.createHooks("uploadChunk"), async (request, reply) => {
		const sub = authenticateDriveRequest(state, request);
		const query = uploadQuerySchema.parse(request.query);
		const session = sessions.get(query.upload_id);
		if (session?.sub !== sub) throw new GoogleError(404, "notFound");

		const offset = parseChunkOffset(request, session);
		if (offset !== undefined && !session.file) {
			await storeChunk(request, session, offset, faults.getFault(request));
		}
		const { storedBytes, sizeBytes, temporaryPath } = session;
		if (storedBytes < sizeBytes) {
			if (storedBytes > 0) reply.header("range", `bytes=0-${storedBytes - 1}`);
			return reply.status(308).send();
		}
		session.file ??= files.createFile(sub, session.metadata, {
			temporaryPath,
			sizeBytes,
			md5Checksum: session.hash.digest("hex"),
		});
		return formatFile(session.file, sub, query.fields);
	});
}
