import { Readable } from "node:stream";
import type { FastifyInstance } from "fastify";
import { z } from "zod/v3";
import {
	API_ROUTES,
	ARCHIVE_CONTENT_TYPE,
	backupFlagsSchema,
	type ListResponse,
	RETAINED_BACKUP_COUNT,
} from "@/services/backup/apiContract";
import { ApiError, parseRequest } from "../errors";
import { updateFile } from "../google/driveFiles";
import { downloadFile } from "../google/resumableDownload";
import { formatProperties } from "./backupProperties";
import { getBackup, listBackups, removeBackup } from "./backups";
import type { RouteDependencies } from "./routeDependencies";

const RANGE_PATTERN = /^bytes=(\d{1,15})-(\d{0,15})$/;

interface BackupRoute {
	Params: { id: string };
}

const switchSchema = z
	.enum(["true", "false"])
	.optional()
	.transform((value) => value === "true");
const listQuerySchema = z.object({ all: switchSchema, changes: switchSchema });
const deleteQuerySchema = z.object({ trash: switchSchema });

/** `end` is exclusive. Returns undefined for other forms of the header, which HTTP lets a server ignore. */
function parseRange(header: string, sizeBytes: number): { start: number; end: number } | undefined {
	const match = RANGE_PATTERN.exec(header);
	if (!match) return undefined;
	const start = Number(match[1]);
	const end = match[2] ? Math.min(Number(match[2]) + 1, sizeBytes) : sizeBytes;
	if (start < end) return { start, end };
	throw new ApiError("invalid_request", `Range selects none of the ${sizeBytes} bytes.`);
}

export function registerBackupRoutes(app: FastifyInstance, dependencies: RouteDependencies): void {
	const { uploads, transferRouteOptions, authenticateRequest } = dependencies;

	app.get(API_ROUTES.list, async (request): Promise<ListResponse> => {
		const { sub, drive } = await authenticateRequest(request);
		const { all, changes } = parseRequest(listQuerySchema, request.query);
		const recentIds = await uploads.listRecentFileIds(sub);
		const backups = await listBackups(
			drive,
			changes ? ["backup", "changes"] : ["backup"],
			recentIds,
		);
		return { backups: all ? backups : backups.slice(0, RETAINED_BACKUP_COUNT) };
	});

	app.get<BackupRoute>(API_ROUTES.backup, transferRouteOptions, async (request, reply) => {
		const { drive } = await authenticateRequest(request);
		const { id, sizeBytes } = await getBackup(drive, request.params.id);
		const range = parseRange(request.headers.range ?? "", sizeBytes);
		const { start, end } = range ?? { start: 0, end: sizeBytes };
		if (range) reply.status(206).header("content-range", `bytes ${start}-${end - 1}/${sizeBytes}`);
		const content = Readable.from(downloadFile(drive, id, start, end), { objectMode: false });
		return reply
			.type(ARCHIVE_CONTENT_TYPE)
			.header("content-length", end - start)
			.send(content);
	});

	app.patch<BackupRoute>(API_ROUTES.backup, async (request, reply) => {
		const { drive } = await authenticateRequest(request);
		const flags = parseRequest(backupFlagsSchema, request.body);
		const { id } = await getBackup(drive, request.params.id);
		await updateFile(drive, id, { appProperties: formatProperties(flags) });
		return reply.status(204).send();
	});

	app.delete<BackupRoute>(API_ROUTES.backup, async (request, reply) => {
		const { drive } = await authenticateRequest(request);
		const { trash } = parseRequest(deleteQuerySchema, request.query);
		const { id } = await getBackup(drive, request.params.id);
		await removeBackup(drive, id, { shouldTrash: trash });
		return reply.status(204).send();
	});
}
