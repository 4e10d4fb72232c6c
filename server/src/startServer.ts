import type { AddressInfo } from "node:net";
import path from "node:path";
import type { FastifyInstance } from "fastify";
import { AccountStore } from "./auth/accountStore";
import { registerAuthRoutes } from "./auth/authRoutes";
import { ConnectFlow } from "./auth/connectFlow";
import { Grants } from "./auth/grants";
import { registerBackupRoutes } from "./backup/backupRoutes";
import type { RouteDependencies } from "./backup/routeDependencies";
import { registerUploadRoutes } from "./backup/uploadRoutes";
import { UploadStore } from "./backup/uploadStore";
import type { Config } from "./config";
import { Database } from "./database/database";
import { scheduleExpiredRowDeletion } from "./database/expiredRows";
import { runMigrations } from "./database/migrations";
import { DriveClient } from "./google/driveClient";
import type { GoogleEndpoints } from "./google/endpoints";
import { GoogleOAuth } from "./google/googleOAuth";
import { createApp, getTransferRouteOptions, registerPlugins } from "./http/createApp";
import type { LogStream } from "./http/logging";

/** `src` and the bundle's `dist` are both siblings of this directory. */
const MIGRATION_DIRECTORY = path.join(__dirname, "..", "migrations");
const IDLE_CONNECTION_POLL_MS = 100;

interface ServerOptions {
	config: Config;
	googleEndpoints: GoogleEndpoints;
	/** Defaults to standard output. */
	logStream?: LogStream;
}

interface RunningServer {
	port: number;
	/** Refuses new requests and gives running ones `SHUTDOWN_TIMEOUT_MS` to finish. */
	close(): Promise<void>;
}

function registerRoutes(app: FastifyInstance, database: Database, options: ServerOptions): void {
	const { config, googleEndpoints } = options;
	const oauth = new GoogleOAuth(config, googleEndpoints);
	const accounts = new AccountStore(database);
	const grants = new Grants({ key: config.TOKEN_ENCRYPTION_KEY, accounts, oauth, log: app.log });

	app.get("/health", { config: { rateLimit: false }, logLevel: "warn" }, async () => {
		await database.query("SELECT 1");
		return { status: "ok" };
	});
	registerAuthRoutes(app, {
		accounts,
		connectFlow: new ConnectFlow({ config, database, accounts, grants, oauth }),
	});
	const dependencies: RouteDependencies = {
		database,
		uploads: new UploadStore(database, config.TOKEN_ENCRYPTION_KEY),
		transferRouteOptions: getTransferRouteOptions(config),
		async authenticateRequest(request) {
			const session = await accounts.requireSession(request.headers.authorization);
			const tokenSource = grants.createTokenSource(session);
			const drive = new DriveClient(config, googleEndpoints.driveOrigin, tokenSource);
			return { sub: session.sub, drive };
		},
	};
	registerBackupRoutes(app, dependencies);
	registerUploadRoutes(app, dependencies);
}

async function shutDownServer(app: FastifyInstance, timeoutMs: number): Promise<void> {
	// A keep-alive connection whose request ends after `close` would otherwise stay open.
	const idlePoll = setInterval(() => app.server.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
	const deadline = setTimeout(() => app.server.closeAllConnections(), timeoutMs);
	await app.close();
	clearInterval(idlePoll);
	clearTimeout(deadline);
}

/** Migrates the database and listens. Throws `DatabaseUnavailableError` without PostgreSQL. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
	const { config, logStream } = options;
	const app = createApp(config, logStream);
	await runMigrations(config, MIGRATION_DIRECTORY, app.log);

	const database = new Database(config, app.log);
	const cancelDeletion = scheduleExpiredRowDeletion(database, app.log);
	app.addHook("onClose", async () => {
		cancelDeletion();
		await database.close();
	});
	try {
		await registerPlugins(app, config, database);
		registerRoutes(app, database, options);
		await app.listen({ host: config.HOST, port: config.PORT });
	} catch (error) {
		await app.close();
		throw error;
	}
	return {
		port: (app.server.address() as AddressInfo).port,
		close: () => shutDownServer(app, config.SHUTDOWN_TIMEOUT_MS),
	};
}
