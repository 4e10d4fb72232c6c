import { generateKeyPairSync, sign } from "node:crypto";
import type { TestAccount } from "./testAccounts";

const KEY_ID = "dev-key";
const LIFETIME_SECONDS = 3600;
const { publicKey, privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });

/** The PEM keys that verify ID tokens, by key id. */
export const VERIFICATION_KEYS = { [KEY_ID]: publicKey.export({ type: "spki", format: "pem" }) };

export function createIdToken(account: TestAccount, clientId: string): string {
	const issuedAt = Math.floor(Date.now() / 1000);
	const header = { alg: "RS256", kid: KEY_ID, typ: "JWT" };
	const claims = {
		...account,
		email_verified: true,
		iss: "https://accounts.google.com",
		aud: clientId,
		iat: issuedAt,
		exp: issuedAt + LIFETIME_SECONDS,
	};
	const signingInput = [header, claims]
		.map((part) => Buffer.from(JSON.stringify(part)).toString("base64url"))
		.join(".");
	const signature = sign("sha256", Buffer.from(signingInput), privateKey);
	return `${signingInput}.${signature.toString("base64url")}`;
}
