import type { FastifyRequest, RouteShorthandOptions } from "fastify";
import type { Database } from "../database/database";
import type { DriveClient } from "../google/driveClient";
import type { UploadStore } from "./uploadStore";

export interface DriveUser {
	sub: string;
	drive: DriveClient;
}

export interface RouteDependencies {
	database: Database;
	uploads: UploadStore;
	transferRouteOptions: RouteShorthandOptions;
	/** Throws `reconnect_required` unless the request has a current bearer token. */
	authenticateRequest(request: FastifyRequest): Promise<DriveUser>;
}
