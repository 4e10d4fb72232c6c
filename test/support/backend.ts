import { randomBytes } from "node:crypto";
import { rm } from "node:fs/promises";
import { Client } from "pg";
import {
	DEV_DATABASE_URL,
	type DevBackend,
	type DevBackendOptions,
	startDevBackend,
} from "../../dev/server/startDevBackend";
import { createTemporaryDirectory } from "./temporaryDirectory";

export interface TestBackend extends DevBackend {
	dataDirectory: string;
	/** Runs SQL in the backend's schema, on a connection of its own. */
	queryDatabase(sql: string): Promise<Record<string, unknown>[]>;
}

/**
 * Starts the real server and the Google stand-in on free ports, with a temporary schema and data
 * directory that `close` deletes. Retry delays are 1 ms and the rate limit is raised.
 */
export async function startTestBackend(options: DevBackendOptions = {}): Promise<TestBackend> {
	const schema = `leafkeep_test_${randomBytes(8).toString("hex")}`;
	const dataDirectory = createTemporaryDirectory();
	const deleteDataDirectory = () => rm(dataDirectory, { recursive: true, force: true });
	const environment = {
		DRIVE_RETRY_DELAY_MS: "1",
		RATE_LIMIT_PER_MINUTE: "100000",
		LOG_LEVEL: "silent",
		...options.environment,
	};
	const backend = await startDevBackend({
		port: 0,
		...options,
		schema,
		dataDirectory,
		environment,
	}).catch(async (error) => {
		await deleteDataDirectory();
		throw error;
	});

	async function queryDatabase(sql: string) {
		const client = new Client({
			connectionString: DEV_DATABASE_URL,
			options: `-c search_path=${schema}`,
		});
		await client.connect();
		const { rows } = await client.query(sql).finally(() => client.end());
		return rows;
	}

	async function close() {
		await backend.close();
		await queryDatabase(`DROP SCHEMA IF EXISTS ${schema} CASCADE`);
		await deleteDataDirectory();
	}

	return { ...backend, dataDirectory, queryDatabase, close };
}
