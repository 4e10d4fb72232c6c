import type { FastifyBaseLogger } from "fastify";
import { runner } from "node-pg-migrate";
import { Client } from "pg";
import type { Config } from "../config";
import { getConnectionOptions } from "./database";

export class DatabaseUnavailableError extends Error {
	constructor(cause: NodeJS.ErrnoException) {
		super(`Cannot connect to PostgreSQL at DATABASE_URL (${cause.message || cause.code}).`);
		this.name = "DatabaseUnavailableError";
	}
}

/** Creates `DATABASE_SCHEMA` and applies pending migrations. Concurrent instances take turns. */
export async function runMigrations(
	config: Config,
	migrationDirectory: string,
	log: FastifyBaseLogger,
): Promise<void> {
	const client = new Client(getConnectionOptions(config));
	await client.connect().catch((error) => {
		throw new DatabaseUnavailableError(error);
	});
	try {
		await runner({
			dbClient: client,
			dir: migrationDirectory,
			direction: "up",
			schema: config.DATABASE_SCHEMA,
			createSchema: true,
			migrationsTable: "migrations",
			singleTransaction: true,
			advisoryLockMode: "wait",
			log: (message) => log.info(message),
		});
	} finally {
		await client.end();
	}
}
