import type { Database } from "../database/database";
import { ApiError } from "../errors";
import { generateSecret, hashSecret } from "./secrets";

export interface Account {
	/** Google's stable user id. An email address can change. */
	sub: string;
	encryptedGrant: Buffer;
}

interface Session extends Account {
	tokenHash: string;
}

/** Accounts and the bearer tokens of their phones. */
export class AccountStore {
	constructor(private readonly database: Database) {}

	async findAccount(sub: string): Promise<Account | undefined> {
		const [account] = await this.database.query<Account>(
			`SELECT sub, encrypted_grant AS "encryptedGrant" FROM accounts WHERE sub = $1`,
			[sub],
		);
		return account;
	}

	/** Has no effect when the grant was replaced since `account` was read. */
	async replaceGrant(account: Account, encryptedGrant: Buffer): Promise<void> {
		await this.database.query(
			`UPDATE accounts SET encrypted_grant = $3, expires_at = DEFAULT
			WHERE sub = $1 AND encrypted_grant = $2`,
			[account.sub, account.encryptedGrant, encryptedGrant],
		);
	}

	/** Also ends its sessions. Has no effect when the grant was replaced since `account` was read. */
	async deleteAccount(account: Account): Promise<void> {
		await this.database.query("DELETE FROM accounts WHERE sub = $1 AND encrypted_grant = $2", [
			account.sub,
			account.encryptedGrant,
		]);
	}

	/** Stores the account's grant and returns a new bearer token. */
	async createSession(account: Account): Promise<string> {
		const token = generateSecret();
		await this.database.query(
			`WITH account AS (
				INSERT INTO accounts (sub, encrypted_grant) VALUES ($1, $2)
				ON CONFLICT (sub) DO UPDATE SET encrypted_grant = $2, expires_at = DEFAULT
				RETURNING sub
			)
			INSERT INTO sessions (token_hash, sub) SELECT $3, sub FROM account`,
			[account.sub, account.encryptedGrant, hashSecret(token)],
		);
		return token;
	}

	/** Throws `reconnect_required` unless `authorizationHeader` holds a current bearer token. */
	async requireSession(authorizationHeader = ""): Promise<Session> {
		const token = /^Bearer (\S+)$/i.exec(authorizationHeader)?.[1] ?? "";
		const [session] = await this.database.query<Session>(
			`SELECT token_hash AS "tokenHash", sub, encrypted_grant AS "encryptedGrant"
			FROM sessions JOIN accounts USING (sub) WHERE token_hash = $1`,
			[hashSecret(token)],
		);
		if (!session) throw new ApiError("reconnect_required", "The bearer token is not valid.");
		return session;
	}

	/** Deletes the account with its last session. */
	async deleteSession({ sub, tokenHash }: Session): Promise<void> {
		await this.database.runTransaction(async (query) => {
			// The row lock orders this against other phones that connect or disconnect.
			await query("SELECT FROM accounts WHERE sub = $1 FOR UPDATE", [sub]);
			await query("DELETE FROM sessions WHERE token_hash = $1", [tokenHash]);
			await query(
				"DELETE FROM accounts WHERE sub = $1 AND NOT EXISTS (SELECT FROM sessions WHERE sub = $1)",
				[sub],
			);
		});
	}
}
