import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import path from "node:path";
import { APP_RETURN_URL } from "@/utils/urls";
import { type Environment, parseConfig } from "../../server/src/config";
import { CALLBACK_PATH } from "../../server/src/google/googleOAuth";
import type { LogStream } from "../../server/src/http/logging";
import { startServer } from "../../server/src/startServer";
import { type GoogleStandIn, startGoogleStandIn } from "../google/startGoogleStandIn";
import { TEST_CLIENT } from "../google/testAccounts";

export { DatabaseUnavailableError } from "../../server/src/database/migrations";

export const DEV_DATABASE_URL =
	process.env.DATABASE_URL || "postgres://leafkeep:leafkeep@localhost:5432/leafkeep";
const HOST = "127.0.0.1";
const BROWSER_RETURN_PATH = "/drive-connected.html";

export interface DevBackendOptions {
	/** Defaults to 8787. With 0, a free port is chosen. */
	port?: number;
	/** Each may call the API, and may use its `/drive-connected.html` as `returnUrl`. */
	appOrigins?: string[];
	/** The PostgreSQL schema. Defaults to `leafkeep_dev`. */
	schema?: string;
	/** Where the Google stand-in keeps its files. Defaults to `dev/.data`. */
	dataDirectory?: string;
	/** Overrides variables of `server/.env.example`. */
	environment?: Environment;
	logStream?: LogStream;
}

export interface DevBackend {
	serverUrl: string;
	/** The variables that the server was started with. */
	environment: Environment;
	google: GoogleStandIn;
	close(): Promise<void>;
}

/** The redirect URI contains the port, so it must be known before the server starts. */
async function findFreePort(): Promise<number> {
	const listener = createServer().listen(0, HOST);
	await once(listener, "listening");
	const { port } = listener.address() as AddressInfo;
	await once(listener.close(), "close");
	return port;
}

/**
 * Starts the Google stand-in and the backup server in this process, on loopback.
 * Throws `DatabaseUnavailableError` when PostgreSQL does not answer at `DATABASE_URL`.
 */
export async function startDevBackend(options: DevBackendOptions = {}): Promise<DevBackend> {
	const { appOrigins = ["http://localhost:8081"], schema = "leafkeep_dev", logStream } = options;
	const port = options.port === 0 ? await findFreePort() : (options.port ?? 8787);
	const serverUrl = `http://${HOST}:${port}`;
	const returnUrls = [APP_RETURN_URL, ...appOrigins.map((origin) => origin + BROWSER_RETURN_PATH)];
	const environment = {
		DATABASE_URL: DEV_DATABASE_URL,
		DATABASE_SCHEMA: schema,
		PUBLIC_URL: serverUrl,
		HOST,
		PORT: String(port),
		GOOGLE_CLIENT_ID: TEST_CLIENT.id,
		GOOGLE_CLIENT_SECRET: TEST_CLIENT.secret,
		TOKEN_ENCRYPTION_KEY: Buffer.alloc(32, "dev").toString("base64"),
		ALLOWED_RETURN_URLS: returnUrls.join(","),
		CORS_ORIGINS: appOrigins.join(","),
		SHUTDOWN_TIMEOUT_MS: "0",
		LOG_LEVEL: "warn",
		...options.environment,
	};
	const config = parseConfig(environment);
	const google = await startGoogleStandIn({
		dataDirectory: options.dataDirectory ?? path.join(__dirname, "..", ".data"),
		redirectUri: serverUrl + CALLBACK_PATH,
	});

	try {
		const server = await startServer({ config, googleEndpoints: google.endpoints, logStream });
		const close = async () => {
			await server.close();
			await google.close();
		};
		return { serverUrl, environment, google, close };
	} catch (error) {
		await google.close();
		// Another process can bind the port between `findFreePort` and `startServer`.
		const isPortTaken = (error as NodeJS.ErrnoException).code === "EADDRINUSE";
		if (isPortTaken && options.port === 0) return startDevBackend(options);
		throw error;
	}
}
