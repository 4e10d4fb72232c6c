import type { FastifyBaseLogger } from "fastify";
import { DatabaseError, Pool, type PoolClient, type PoolConfig, type QueryResultRow } from "pg";
import type { Config } from "../config";
import { ApiError } from "../errors";

const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 15_000;
/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;

type RunQuery = <Row extends QueryResultRow>(sql: string, values?: unknown[]) => Promise<Row[]>;

export function getConnectionOptions(config: Config): PoolConfig {
	return {
		connectionString: config.DATABASE_URL,
		connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
		application_name: config.DATABASE_SCHEMA,
		options: `-c search_path=${config.DATABASE_SCHEMA}`,
	};
}

function throwQueryError(error: unknown): never {
	const isStatementError =
		error instanceof DatabaseError && !UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? "");
	if (isStatementError) throw error;
	throw new ApiError("service_unavailable", "The database is unavailable.", { cause: error });
}

function bindQuery(client: Pool | PoolClient): RunQuery {
	return async (sql, values) => (await client.query(sql, values).catch(throwQueryError)).rows;
}

/** A connection pool that reports a lost connection as `service_unavailable` and reconnects. */
export class Database {
	readonly query: RunQuery;
	private readonly pool: Pool;

	constructor(config: Config, log: FastifyBaseLogger) {
		this.pool = new Pool({ ...getConnectionOptions(config), query_timeout: QUERY_TIMEOUT_MS });
		this.query = bindQuery(this.pool);
		// An unhandled `error` event ends the process. The pool emits it for idle clients only.
		const logLostConnection = (error: Error) =>
			log.warn({ err: error }, "Database connection lost");
		this.pool.on("error", logLostConnection);
		this.pool.on("acquire", (client) => client.on("error", logLostConnection));
		this.pool.on("release", (_error, client) => client.off("error", logLostConnection));
	}

	async runTransaction<Result>(task: (query: RunQuery) => Promise<Result>): Promise<Result> {
		const client = await this.pool.connect().catch(throwQueryError);
		const query = bindQuery(client);
		try {
			await query("BEGIN");
			const result = await task(query);
			await query("COMMIT");
			client.release();
			return result;
		} catch (error) {
			// Destroying the connection rolls back, and also works when the connection is broken.
			client.release(true);
			throw error;
		}
	}

	close(): Promise<void> {
		return this.pool.end();
	}
}
