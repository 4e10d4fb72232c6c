import type { FastifyRequest } from "fastify";
import type { FaultInjector } from "./faults";
import type { FileStore } from "./fileStore";
import { GoogleError } from "./googleError";
import { DRIVE_SCOPE, type TestAccount } from "./testAccounts";
import type { TokenStore } from "./tokenStore";

export interface GoogleState {
	/** The accounts that the consent page offers. */
	accounts: TestAccount[];
	tokens: TokenStore;
	files: FileStore;
	faults: FaultInjector;
}

/** Returns the `sub` of the request's access token. */
export function authenticateDriveRequest({ tokens }: GoogleState, request: FastifyRequest): string {
	const token = /^Bearer (.+)$/.exec(request.headers.authorization ?? "")?.[1];
	const grant = tokens.findAccessGrant(token ?? "");
	if (!grant) throw new GoogleError(401, "authError", "Invalid Credentials");
	if (!grant.scopes.includes(DRIVE_SCOPE)) throw new GoogleError(403, "insufficientPermissions");
	return grant.sub;
}
