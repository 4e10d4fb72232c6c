import type { FastifyInstance } from "fastify";
import { z } from "zod/v3";
import {
	API_ROUTES,
	type ConnectResult,
	connectQuerySchema,
	sessionRequestSchema,
} from "@/services/backup/apiContract";
import { hasErrorCode, parseRequest } from "../errors";
import { CALLBACK_PATH } from "../google/googleOAuth";
import type { AccountStore } from "./accountStore";
import type { ConnectFlow } from "./connectFlow";

/** Shown in the browser when `state` is unknown, so that there is no `returnUrl`. */
const EXPIRED_LINK_TEXT = [
	"This link has expired. Go back to Leafkeep and connect again.",
	"Ce lien a expiré. Retournez dans Leafkeep et reconnectez-vous.",
].join("\n\n");

const callbackQuerySchema = z.object({
	state: z.string().default(""),
	code: z.string().optional(),
	error: z.string().optional(),
});

interface Dependencies {
	accounts: AccountStore;
	connectFlow: ConnectFlow;
}

export function registerAuthRoutes(
	app: FastifyInstance,
	{ accounts, connectFlow }: Dependencies,
): void {
	app.get(API_ROUTES.connect, async (request, reply) => {
		const query = parseRequest(connectQuerySchema, request.query);
		return reply.redirect(await connectFlow.startAttempt(query));
	});

	app.get(CALLBACK_PATH, async (request, reply) => {
		const query = parseRequest(callbackQuerySchema, request.query);
		const attempt = await connectFlow.consumeAttempt(query.state);
		if (!attempt) return reply.status(400).send(EXPIRED_LINK_TEXT);

		const result = await connectFlow
			.completeAttempt(attempt, query)
			.catch((error): ConnectResult => {
				if (hasErrorCode(error, "blocked_by_admin")) return { error: "blocked_by_admin" };
				request.log.error({ err: error }, "Connecting failed");
				return { error: "connect_failed" };
			});
		const returnUrl = new URL(attempt.returnUrl);
		for (const [name, value] of Object.entries(result)) returnUrl.searchParams.set(name, value);
		return reply.redirect(returnUrl.href);
	});

	app.post(API_ROUTES.session, async (request, reply) => {
		const body = parseRequest(sessionRequestSchema, request.body);
		return reply.status(201).send(await connectFlow.redeemCode(body));
	});

	app.delete(API_ROUTES.session, async (request, reply) => {
		// The grant is not revoked at Google, which would disconnect the account's other phones.
		await accounts.deleteSession(await accounts.requireSession(request.headers.authorization));
		return reply.status(204).send();
	});
}
