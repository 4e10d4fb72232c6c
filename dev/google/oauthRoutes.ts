import { randomUUID } from "node:crypto";
import type { FastifyInstance } from "fastify";
import { z } from "zod/v3";
import { renderConsentPage } from "./consentPage";
import { convertToGoogleError, GoogleError } from "./googleError";
import type { GoogleState } from "./googleState";
import { createIdToken, VERIFICATION_KEYS } from "./idToken";
import { DRIVE_SCOPE, REPLACEMENT_CLIENT, TEST_CLIENT, type TestAccount } from "./testAccounts";
import { ACCESS_TOKEN_LIFETIME_SECONDS, type TokenGrant } from "./tokenStore";

export const OAUTH_PATHS = {
	consent: "/o/oauth2/v2/auth",
	token: "/token",
	certificates: "/oauth2/v1/certs",
};
const EMAIL_SCOPE = "https://www.googleapis.com/auth/userinfo.email";

interface FormRoute {
	Body: Record<string, string>;
}

interface Authorization {
	account: TestAccount;
	scopes: string[];
	hasRefreshToken: boolean;
}

export function registerOAuthRoutes(
	app: FastifyInstance,
	{ accounts, tokens, faults }: GoogleState,
	redirectUri: string,
): void {
	const authorizationsByCode = new Map<string, Authorization>();
	const consentQuerySchema = z.object({
		client_id: z.enum([TEST_CLIENT.id, REPLACEMENT_CLIENT.id]),
		redirect_uri: z.literal(redirectUri),
		response_type: z.literal("code"),
		scope: z
			.string()
			.transform((value) =>
				value.split(" ").map((scope) => (scope === "email" ? EMAIL_SCOPE : scope)),
			)
			.pipe(z.array(z.enum(["openid", EMAIL_SCOPE, DRIVE_SCOPE]))),
		state: z.string(),
		access_type: z.enum(["online", "offline"]).default("online"),
		prompt: z.string().default(""),
	});

	function createTokenResponse(grant: TokenGrant) {
		return {
			access_token: tokens.issueAccessToken(grant),
			expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
			scope: grant.scopes.join(" "),
			token_type: "Bearer",
		};
	}

	function exchangeCode(form: FormRoute["Body"]) {
		const authorization = authorizationsByCode.get(form.code);
		authorizationsByCode.delete(form.code);
		if (!authorization) throw new GoogleError(400, "invalid_grant", "Malformed auth code.");
		if (form.redirect_uri !== redirectUri) throw new GoogleError(400, "redirect_uri_mismatch");
		const { account, scopes, hasRefreshToken } = authorization;
		const grant = { sub: account.sub, scopes, clientId: form.client_id };
		return {
			...createTokenResponse(grant),
			refresh_token: hasRefreshToken ? tokens.issueRefreshToken(grant) : undefined,
			id_token: scopes.includes("openid") ? createIdToken(account, form.client_id) : undefined,
		};
	}

	function exchangeRefreshToken(form: FormRoute["Body"]) {
		const grant = tokens.findRefreshGrant(form.refresh_token);
		if (!grant) throw new GoogleError(400, "invalid_grant", "Token has been expired or revoked.");
		if (form.client_id !== (grant.clientId ?? TEST_CLIENT.id)) {
			throw new GoogleError(401, "unauthorized_client", "Unauthorized");
		}
		return createTokenResponse(grant);
	}

	app.addContentTypeParser<string>(
		"application/x-www-form-urlencoded",
		{ parseAs: "string" },
		(_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(body))),
	);
	app.setErrorHandler<Error>((error, _request, reply) => {
		const { statusCode, reason, message } = convertToGoogleError(error);
		reply.status(statusCode).send({ error: reason, error_description: message });
	});

	app.get(OAUTH_PATHS.consent, async (request, reply) => {
		consentQuerySchema.parse(request.query);
		return reply.type("text/html").send(renderConsentPage(accounts));
	});

	app.post<FormRoute>(OAUTH_PATHS.consent, async (request, reply) => {
		const query = consentQuerySchema.parse(request.query);
		const account = accounts.find(({ sub }) => sub === request.body.sub);
		const result = new URLSearchParams({ state: query.state });
		if (account && request.body.decision === "allow") {
			const code = `4/dev-code-${randomUUID()}`;
			authorizationsByCode.set(code, {
				account,
				scopes: query.scope.filter((scope) => scope !== DRIVE_SCOPE || request.body.drive),
				hasRefreshToken: query.access_type === "offline" && query.prompt.includes("consent"),
			});
			result.set("code", code);
		} else {
			result.set("error", "access_denied");
		}
		return reply.redirect(`${redirectUri}?${result}`);
	});

	app.post(OAUTH_PATHS.token, faults.createHooks("token"), async (request) => {
		const form = z.record(z.string()).parse(request.body);
		const client = [TEST_CLIENT, REPLACEMENT_CLIENT].find(({ id }) => id === form.client_id);
		if (!client || form.client_secret !== client.secret) {
			throw new GoogleError(401, "invalid_client", "Unauthorized");
		}
		if (form.grant_type === "authorization_code") return exchangeCode(form);
		if (form.grant_type === "refresh_token") return exchangeRefreshToken(form);
		throw new GoogleError(400, "unsupported_grant_type");
	});

	app.get(OAUTH_PATHS.certificates, async () => VERIFICATION_KEYS);
}
