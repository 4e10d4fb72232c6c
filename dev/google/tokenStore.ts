import { randomUUID } from "node:crypto";
import path from "node:path";
import { readJsonList, writeJsonList } from "./jsonFile";

export const ACCESS_TOKEN_LIFETIME_SECONDS = 3599;

export interface TokenGrant {
	sub: string;
	scopes: string[];
	/** The OAuth client that the token was issued to. Defaults to `TEST_CLIENT`. */
	clientId?: string;
}

/** Refresh tokens survive a restart. Access tokens do not. */
export class TokenStore {
	private readonly filePath: string;
	private readonly refreshTokens: Map<string, TokenGrant>;
	private readonly accessTokens = new Map<string, TokenGrant & { expiresAt: number }>();

	constructor(dataDirectory: string) {
		this.filePath = path.join(dataDirectory, "refreshTokens.json");
		this.refreshTokens = new Map(readJsonList<[string, TokenGrant]>(this.filePath));
	}

	issueRefreshToken(grant: TokenGrant): string {
		const token = `dev-refresh-${randomUUID()}`;
		this.refreshTokens.set(token, grant);
		writeJsonList(this.filePath, [...this.refreshTokens]);
		return token;
	}

	issueAccessToken(grant: TokenGrant): string {
		const token = `dev-access-${randomUUID()}`;
		const expiresAt = Date.now() + ACCESS_TOKEN_LIFETIME_SECONDS * 1000;
		this.accessTokens.set(token, { ...grant, expiresAt });
		return token;
	}

	findRefreshGrant(token: string): TokenGrant | undefined {
		return this.refreshTokens.get(token);
	}

	findAccessGrant(token: string): TokenGrant | undefined {
		const grant = this.accessTokens.get(token);
		return grant && grant.expiresAt > Date.now() ? grant : undefined;
	}

	expireAccessTokens(): void {
		this.accessTokens.clear();
	}

	/** Ends every token of the account, as removing the app in a Google account does. */
	revokeGrant(sub: string): void {
		for (const tokens of [this.refreshTokens, this.accessTokens]) {
			for (const [token, grant] of tokens) {
				if (grant.sub === sub) tokens.delete(token);
			}
		}
		writeJsonList(this.filePath, [...this.refreshTokens]);
	}
}
