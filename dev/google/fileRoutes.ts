import { createReadStream } from "node:fs";
import { Readable } from "node:stream";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod/v3";
import { type Operation, truncateContent } from "./faults";
import { formatFile, formatFileList } from "./fieldSelection";
import { getPage, searchFiles } from "./fileSearch";
import type { StoredFile } from "./fileStore";
import { GoogleError } from "./googleError";
import { authenticateDriveRequest, type GoogleState } from "./googleState";

const FILES_PATH = "/drive/v3/files";
const READ_BUFFER_BYTES = 1024 * 1024;

const listQuerySchema = z
	.object({
		q: z.string(),
		fields: z.string(),
		pageSize: z.coerce.number().min(1).max(1000),
		pageToken: z.string().datetime(),
	})
	.partial()
	.strict();
const fileQuerySchema = z
	.object({ fields: z.string(), alt: z.literal("media") })
	.partial()
	.strict();
const fileParamsSchema = z.object({ id: z.string() });

function getReadOperation(request: FastifyRequest): Operation {
	return fileQuerySchema.parse(request.query).alt ? "download" : "get";
}

export function registerFileRoutes(app: FastifyInstance, state: GoogleState): void {
	const { files, faults } = state;

	function getOwnedFile(request: FastifyRequest): StoredFile {
		const sub = authenticateDriveRequest(state, request);
		const file = files.getFile(sub, fileParamsSchema.parse(request.params).id);
		if (file.ownerSub !== sub) throw new GoogleError(403, "insufficientFilePermissions");
		return file;
	}

	function sendContent(request: FastifyRequest, reply: FastifyReply, file: StoredFile) {
		if (!file.size) throw new GoogleError(403, "fileNotDownloadable");
		const size = Number(file.size);
		const range = /^bytes=(\d+)-(\d*)$/.exec(request.headers.range ?? "");
		const start = Number(range?.[1] ?? 0);
		const end = Math.min(Number(range?.[2] || size), size - 1);
		if (start > end) throw new GoogleError(416, "requestedRangeNotSatisfiable");
		if (range) reply.status(206).header("content-range", `bytes ${start}-${end}/${size}`);
		reply.type(file.mimeType).header("content-length", end - start + 1);

		const readOptions = { start, end, highWaterMark: READ_BUFFER_BYTES };
		const content = createReadStream(files.getContentPath(file.id), readOptions);
		const { disconnectAfterBytes } = faults.getFault(request);
		if (disconnectAfterBytes === undefined) return reply.send(content);
		reply.header("connection", "close");
		return reply.send(Readable.from(truncateContent(content, disconnectAfterBytes)));
	}

	app.get(FILES_PATH, faults.createHooks("list"), async (request) => {
		const sub = authenticateDriveRequest(state, request);
		const { q, fields, pageToken } = listQuerySchema.parse(request.query);
		const { unindexedIds = [] } = faults.getFault(request);
		const indexedFiles = files.listFiles(sub).filter(({ id }) => !unindexedIds.includes(id));
		return formatFileList(getPage(searchFiles(indexedFiles, q), pageToken), sub, fields);
	});

	app.post(FILES_PATH, faults.createHooks("create"), async (request) => {
		const sub = authenticateDriveRequest(state, request);
		const { fields } = fileQuerySchema.parse(request.query);
		return formatFile(files.createFile(sub, files.parseMetadata(sub, request.body)), sub, fields);
	});

	app.get(`${FILES_PATH}/:id`, faults.createHooks(getReadOperation), async (request, reply) => {
		const sub = authenticateDriveRequest(state, request);
		const { fields, alt } = fileQuerySchema.parse(request.query);
		const file = files.getFile(sub, fileParamsSchema.parse(request.params).id);
		return alt ? sendContent(request, reply, file) : formatFile(file, sub, fields);
	});

	app.patch(`${FILES_PATH}/:id`, faults.createHooks("update"), async (request) => {
		const file = getOwnedFile(request);
		files.updateFile(file, request.body);
		return formatFile(file, file.ownerSub, fileQuerySchema.parse(request.query).fields);
	});

	app.delete(`${FILES_PATH}/:id`, faults.createHooks("delete"), async (request, reply) => {
		const { ownerSub, id } = getOwnedFile(request);
		await files.deleteFile(ownerSub, id);
		return reply.status(204).send();
	});
}
