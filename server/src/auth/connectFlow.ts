import type {
	ConnectQuery,
	ConnectResult,
	SessionRequest,
	SessionResponse,
} from "@/services/backup/apiContract";
import type { Config } from "../config";
import type { Database } from "../database/database";
import { ApiError } from "../errors";
import { ADMIN_POLICY_ERROR, type GoogleOAuth } from "../google/googleOAuth";
import type { Account, AccountStore } from "./accountStore";
import type { Grants } from "./grants";
import { generateSecret, hashSecret } from "./secrets";

interface Dependencies {
	config: Config;
	database: Database;
	accounts: AccountStore;
	grants: Grants;
	oauth: GoogleOAuth;
}

interface ConnectAttempt extends ConnectQuery {
	isExpired: boolean;
}

interface ConsentResponse {
	code?: string;
	error?: string;
}

/** The steps from the app's connect request, through Google's consent page, to a bearer token. */
export class ConnectFlow {
	constructor(private readonly dependencies: Dependencies) {}

	/** Returns the URL of Google's consent page. */
	async startAttempt({ returnUrl, codeChallenge }: ConnectQuery): Promise<string> {
		const { config, database, oauth } = this.dependencies;
		if (!config.ALLOWED_RETURN_URLS.includes(returnUrl)) {
			throw new ApiError("invalid_request", "returnUrl is not in ALLOWED_RETURN_URLS.");
		}
		const state = generateSecret();
		await database.query(
			"INSERT INTO connect_attempts (state_hash, return_url, code_challenge) VALUES ($1, $2, $3)",
			[hashSecret(state), returnUrl, codeChallenge],
		);
		return oauth.getConsentUrl(state);
	}

	/** Removes and returns the attempt, so that each `state` is accepted once. */
	async consumeAttempt(state: string): Promise<ConnectAttempt | undefined> {
		const [attempt] = await this.dependencies.database.query<ConnectAttempt>(
			`DELETE FROM connect_attempts WHERE state_hash = $1
			RETURNING return_url AS "returnUrl", code_challenge AS "codeChallenge",
				expires_at < now() AS "isExpired"`,
			[hashSecret(state)],
		);
		return attempt;
	}

	async completeAttempt(attempt: ConnectAttempt, consent: ConsentResponse): Promise<ConnectResult> {
		const { database, grants, oauth } = this.dependencies;
		if (consent.error === "access_denied") return { error: "consent_denied" };
		if (consent.error === ADMIN_POLICY_ERROR) return { error: "blocked_by_admin" };
		if (attempt.isExpired || !consent.code) return { error: "connect_failed" };

		const authorization = await oauth.exchangeCode(consent.code);
		if (!authorization) return { error: "drive_scope_denied" };

		const { sub, email, grant } = authorization;
		await grants.deleteAccountIfRevoked(sub);
		const code = generateSecret();
		await database.query(
			`INSERT INTO connect_codes (code_hash, code_challenge, sub, email, encrypted_grant)
			VALUES ($1, $2, $3, $4, $5)`,
			[hashSecret(code), attempt.codeChallenge, sub, email, grants.encryptGrant(sub, grant)],
		);
		return { code };
	}

	/** The first call consumes `code`, also when `codeVerifier` is wrong. */
	async redeemCode({ code, codeVerifier }: SessionRequest): Promise<SessionResponse> {
		const { database, accounts } = this.dependencies;
		const [row] = await database.query<Account & { email: string; isValid: boolean }>(
			`DELETE FROM connect_codes WHERE code_hash = $1
			RETURNING sub, email, encrypted_grant AS "encryptedGrant",
				code_challenge = $2 AND expires_at > now() AS "isValid"`,
			[hashSecret(code), hashSecret(codeVerifier)],
		);
		if (!row?.isValid) {
			throw new ApiError("invalid_connect_code", "code or codeVerifier is not valid.");
		}
		return { token: await accounts.createSession(row), email: row.email };
	}
}
