import { gaxios, OAuth2Client } from "google-auth-library";
import { z } from "zod/v3";
import type { ApiErrorCode } from "@/services/backup/apiContract";
import type { Config } from "../config";
import { ApiError } from "../errors";
import type { GoogleEndpoints } from "./endpoints";

export const CALLBACK_PATH = "/auth/google/callback";
export const ADMIN_POLICY_ERROR = "admin_policy_enforced";
const DRIVE_FILE_SCOPE = "https://www.googleapis.com/auth/drive.file";

export interface Grant {
	refreshToken: string;
	accessToken: string;
}

interface DriveAuthorization {
	sub: string;
	email: string;
	grant: Grant;
}

const grantSchema = z
	.object({ refresh_token: z.string(), access_token: z.string() })
	.transform((tokens) => ({
		refreshToken: tokens.refresh_token,
		accessToken: tokens.access_token,
	}));
const identitySchema = z.object({ sub: z.string(), email: z.string() });

// `invalid_client` is not listed: it means wrong server settings, and the grants remain valid.
const ERROR_CODES_BY_REASON = new Map<string, ApiErrorCode>([
	["invalid_grant", "reconnect_required"],
	// The refresh token was issued to another OAuth client.
	["unauthorized_client", "reconnect_required"],
	[ADMIN_POLICY_ERROR, "blocked_by_admin"],
]);

/** Drops the library's error, whose message can hold an ID token or an email address. */
function throwOAuthError(error: unknown): never {
	const response = error instanceof gaxios.GaxiosError ? error.response : undefined;
	if (!response) throw new ApiError("drive_unavailable", "Google OAuth gave no valid response.");

	const reason = response.data?.error;
	const fallbackCode = response.status === 429 ? "rate_limited" : "drive_unavailable";
	const code = ERROR_CODES_BY_REASON.get(reason) ?? fallbackCode;
	throw new ApiError(code, `Google OAuth answered ${response.status} (${reason ?? "no reason"}).`);
}

export class GoogleOAuth {
	constructor(
		private readonly config: Config,
		private readonly endpoints: GoogleEndpoints,
	) {}

	getConsentUrl(state: string): string {
		return this.createClient().generateAuthUrl({
			scope: ["openid", "email", DRIVE_FILE_SCOPE],
			access_type: "offline",
			// Google issues a refresh token only when it shows the consent page.
			prompt: "select_account consent",
			state,
		});
	}

	/** Returns undefined when the user signed in and did not grant the Drive scope. */
	async exchangeCode(code: string): Promise<DriveAuthorization | undefined> {
		const client = this.createClient();
		const { tokens } = await client.getToken(code).catch(throwOAuthError);
		if (!tokens.scope?.split(" ").includes(DRIVE_FILE_SCOPE)) return undefined;

		const ticket = await client
			.verifyIdToken({ idToken: tokens.id_token ?? "", audience: this.config.GOOGLE_CLIENT_ID })
			.catch(throwOAuthError);
		return { ...identitySchema.parse(ticket.getPayload()), grant: grantSchema.parse(tokens) };
	}

	/** Throws `reconnect_required` when Google has ended the grant. */
	async refreshGrant({ refreshToken }: Grant): Promise<Grant> {
		const client = this.createClient();
		client.setCredentials({ refresh_token: refreshToken });
		const { credentials } = await client.refreshAccessToken().catch(throwOAuthError);
		return grantSchema.parse(credentials);
	}

	/** An `OAuth2Client` holds one user's credentials, so calls do not share one. */
	private createClient(): OAuth2Client {
		return new OAuth2Client({
			clientId: this.config.GOOGLE_CLIENT_ID,
			clientSecret: this.config.GOOGLE_CLIENT_SECRET,
			redirectUri: this.config.PUBLIC_URL + CALLBACK_PATH,
			endpoints: {
				oauth2AuthBaseUrl: this.endpoints.consentUrl,
				oauth2TokenUrl: this.endpoints.tokenUrl,
				oauth2FederatedSignonPemCertsUrl: this.endpoints.certificatesUrl,
			},
			// Like the Drive requests, these ignore the HTTP_PROXY and HTTPS_PROXY variables.
			transporterOptions: { timeout: this.config.GOOGLE_TIMEOUT_MS, noProxy: [/./] },
		});
	}
}
