import type { FastifyBaseLogger } from "fastify";
import { ApiError, hasErrorCode } from "../errors";
import type { AccessTokenSource } from "../google/driveClient";
import type { GoogleOAuth, Grant } from "../google/googleOAuth";
import type { Account, AccountStore } from "./accountStore";
import { decryptText, encryptText } from "./secrets";

interface Dependencies {
	key: Buffer;
	accounts: AccountStore;
	oauth: GoogleOAuth;
	log: FastifyBaseLogger;
}

/** Encrypts Google's tokens, refreshes them, and deletes the accounts whose grant has ended. */
export class Grants {
	constructor(private readonly dependencies: Dependencies) {}

	encryptGrant(sub: string, grant: Grant): Buffer {
		return encryptText(this.dependencies.key, JSON.stringify(grant), sub);
	}

	createTokenSource(storedAccount: Account): AccessTokenSource {
		let account = storedAccount;
		return {
			getAccessToken: () => this.decryptGrant(account).accessToken,
			refreshAccessToken: async () => {
				account = await this.refreshGrant(account);
			},
		};
	}

	/**
	 * Ends the sessions of `sub` if its stored grant was revoked. Otherwise a new grant would restore
	 * the access of a lost phone that the user had shut out in their Google account.
	 */
	async deleteAccountIfRevoked(sub: string): Promise<void> {
		const account = await this.dependencies.accounts.findAccount(sub);
		if (!account) return;
		await this.refreshGrant(account).catch((error) => {
			if (!hasErrorCode(error, "reconnect_required")) throw error;
		});
	}

	private decryptGrant({ sub, encryptedGrant }: Account): Grant {
		try {
			return JSON.parse(decryptText(this.dependencies.key, encryptedGrant, sub));
		} catch {
			this.dependencies.log.warn("A stored grant does not decrypt with TOKEN_ENCRYPTION_KEY");
			throw new ApiError("reconnect_required", "The stored grant cannot be decrypted.");
		}
	}

	private async refreshGrant(account: Account): Promise<Account> {
		const { accounts, oauth, log } = this.dependencies;
		let grant: Grant;
		try {
			grant = await oauth.refreshGrant(this.decryptGrant(account));
		} catch (error) {
			if (hasErrorCode(error, "reconnect_required")) await accounts.deleteAccount(account);
			throw error;
		}
		const encryptedGrant = this.encryptGrant(account.sub, grant);
		// The stored access token is a cache, so a failed write does not fail a running transfer.
		await accounts
			.replaceGrant(account, encryptedGrant)
			.catch((error) => log.warn({ err: error }, "Storing the access token failed"));
		return { sub: account.sub, encryptedGrant };
	}
}
