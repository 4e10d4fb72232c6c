import type { FastifyError, FastifyServerOptions } from "fastify";
import type { Config } from "../config";

export interface LogStream {
	write(line: string): void;
}

/** Omits other properties: PostgreSQL errors carry row values, and HTTP errors carry tokens. */
function serializeError(error: FastifyError) {
	return {
		type: error.name,
		code: error.code,
		message: error.message,
		stack: error.stack ?? "",
		cause: error.cause instanceof Error ? error.cause.message : undefined,
	};
}

export function getLoggerOptions(
	config: Config,
	stream?: LogStream,
): FastifyServerOptions["logger"] {
	if (config.LOG_LEVEL === "silent") return false;
	return {
		level: config.LOG_LEVEL,
		stream,
		serializers: {
			// The route pattern replaces the URL, whose query holds authorization codes.
			req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
			err: serializeError,
		},
	};
}
