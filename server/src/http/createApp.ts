import cors from "@fastify/cors";
import rateLimit from "@fastify/rate-limit";
import Fastify, {
	type FastifyError,
	type FastifyInstance,
	type FastifyReply,
	type FastifyRequest,
	type RouteShorthandOptions,
} from "fastify";
import { API_ERROR_STATUS, type ErrorResponse } from "@/services/backup/apiContract";
import type { Config } from "../config";
import type { Database } from "../database/database";
import { ApiError } from "../errors";
import { getLoggerOptions, type LogStream } from "./logging";
import { createRateLimitStore } from "./rateLimitStore";

const MAX_JSON_BODY_BYTES = 4096;
const TRANSFER_RATE_LIMIT_FACTOR = 30;

function convertToApiError(error: FastifyError | ApiError): ApiError {
	if (error instanceof ApiError) return error;
	const isClientError = error.statusCode !== undefined && error.statusCode < 500;
	return isClientError
		? new ApiError("invalid_request", error.message)
		: new ApiError("internal_error", "The server failed unexpectedly.");
}

function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
	const { code, message } = convertToApiError(error);
	const status = API_ERROR_STATUS[code];
	if (status >= 500) request.log.error({ err: error }, "Request failed");
	reply
		.status(status)
		.type("application/json")
		.send({ code, message } satisfies ErrorResponse);
}

export function createApp(config: Config, logStream?: LogStream): FastifyInstance {
	const app = Fastify({
		logger: getLoggerOptions(config, logStream),
		trustProxy: config.TRUSTED_PROXIES,
		connectionTimeout: config.CLIENT_IDLE_TIMEOUT_MS,
		bodyLimit: MAX_JSON_BODY_BYTES,
		// Fastify answers HEAD by running the GET handler, which would download a whole archive.
		exposeHeadRoutes: false,
		// Fastify's own 503 body has no error code, so requests on open connections are served.
		return503OnClosing: false,
		frameworkErrors: sendError,
	});
	app.setErrorHandler(sendError);
	app.setNotFoundHandler(() => {
		throw new ApiError("not_found", "No route matches the method and path.");
	});
	app.addHook("onRequest", async (_request, reply) => {
		reply.headers({ "cache-control": "no-store", "x-content-type-options": "nosniff" });
	});
	return app;
}

/** The options of a route that is called once for each few megabytes of an archive. */
export function getTransferRouteOptions(config: Config): RouteShorthandOptions {
	const max = TRANSFER_RATE_LIMIT_FACTOR * config.RATE_LIMIT_PER_MINUTE;
	return { config: { rateLimit: { max, keyGenerator: ({ ip }) => `transfer:${ip}` } } };
}

export async function registerPlugins(
	app: FastifyInstance,
	config: Config,
	database: Database,
): Promise<void> {
	await app.register(cors, {
		origin: config.CORS_ORIGINS,
		methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
	});
	await app.register(rateLimit, {
		max: config.RATE_LIMIT_PER_MINUTE,
		timeWindow: "1 minute",
		store: createRateLimitStore(database),
		errorResponseBuilder: (_request, { after }) =>
			new ApiError("rate_limited", `Too many requests. Retry in ${after}.`),
	});
}
