import { mkdir } from "node:fs/promises";
import path from "node:path";
import Fastify from "fastify";
import type { GoogleEndpoints } from "../../server/src/google/endpoints";
import { FaultInjector } from "./faults";
import { registerFileRoutes } from "./fileRoutes";
import { FileStore } from "./fileStore";
import { convertToGoogleError } from "./googleError";
import type { GoogleState } from "./googleState";
import { OAUTH_PATHS, registerOAuthRoutes } from "./oauthRoutes";
import { TEST_ACCOUNTS } from "./testAccounts";
import { TokenStore } from "./tokenStore";
import { registerUploadRoutes } from "./uploadRoutes";

interface GoogleStandInOptions {
	/** Holds the Drive files and refresh tokens between runs. */
	dataDirectory: string;
	/** The one redirect URI that is registered for the test client. */
	redirectUri: string;
}

export interface GoogleStandIn extends GoogleState {
	endpoints: GoogleEndpoints;
	close(): Promise<void>;
}

/** Serves Google's OAuth code flow and the part of Drive v3 that Leafkeep uses, on loopback. */
export async function startGoogleStandIn(options: GoogleStandInOptions): Promise<GoogleStandIn> {
	const { dataDirectory, redirectUri } = options;
	await mkdir(dataDirectory, { recursive: true });
	const state: GoogleState = {
		accounts: structuredClone(Object.values(TEST_ACCOUNTS)),
		tokens: new TokenStore(dataDirectory),
		files: new FileStore(dataDirectory),
		faults: new FaultInjector(),
	};

	const app = Fastify({ forceCloseConnections: true });
	app.register(async (oauth) => registerOAuthRoutes(oauth, state, redirectUri));
	app.register(async (drive) => {
		drive.setErrorHandler<Error>((error, _request, reply) => {
			const { statusCode, reason, message } = convertToGoogleError(error);
			const errors = [{ domain: "global", reason, message }];
			reply.status(statusCode).send({ error: { code: statusCode, message, errors } });
		});
		registerFileRoutes(drive, state);
		registerUploadRoutes(drive, state, path.join(dataDirectory, "uploads"));
	});
	const origin = await app.listen({ host: "127.0.0.1", port: 0 });

	return {
		...state,
		endpoints: {
			consentUrl: origin + OAUTH_PATHS.consent,
			tokenUrl: origin + OAUTH_PATHS.token,
			certificatesUrl: origin + OAUTH_PATHS.certificates,
			driveOrigin: origin,
		},
		close: () => app.close(),
	};
}
