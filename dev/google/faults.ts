import { setTimeout } from "node:timers/promises";
import type { FastifyRequest, RouteShorthandOptions } from "fastify";
import { GoogleError } from "./googleError";

export type Operation =
	| "token"
	| "list"
	| "get"
	| "download"
	| "create"
	| "update"
	| "delete"
	| "startUpload"
	| "uploadChunk";

/** Google's documented error responses, as a status and a reason. */
const ERROR_RESPONSES = {
	driveFull: [403, "storageQuotaExceeded"],
	rateLimit: [403, "rateLimitExceeded"],
	userRateLimit: [403, "userRateLimitExceeded"],
	dailyLimit: [403, "dailyLimitExceeded"],
	tooManyRequests: [429, "rateLimitExceeded"],
	apiDisabled: [403, "accessNotConfigured"],
	missingScope: [403, "insufficientPermissions"],
	domainPolicy: [403, "domainPolicy"],
	// The token endpoint sends this one.
	adminPolicy: [400, "admin_policy_enforced"],
	notFound: [404, "notFound"],
	unavailable: [503, "backendError"],
} as const;

export interface Fault {
	/** Defaults to every operation. */
	operation?: Operation;
	/** The number of matching requests that pass before the fault applies. Defaults to 0. */
	skipCount?: number;
	/** The number of requests that it applies to. Defaults to all until `clearFaults`. */
	count?: number;
	/** Awaited before the request is handled. */
	beforeRequest?(): unknown;
	delayMs?: number;
	error?: keyof typeof ERROR_RESPONSES;
	/** Handles the request, then closes the connection without a response. */
	dropResponse?: boolean;
	/** Closes the connection after this many bytes of an `uploadChunk` or a `download`. */
	disconnectAfterBytes?: number;
	/** Leaves these files out of a `list`, as a search index that lags does. */
	unindexedIds?: string[];
	/** Inverts the first byte of an `uploadChunk`. */
	corruptContent?: boolean;
}

export class FaultInjector {
	private rules: { fault: Fault; matchCount: number }[] = [];
	private readonly faultsByRequest = new WeakMap<FastifyRequest, Fault>();

	injectFault(fault: Fault): void {
		this.rules.push({ fault, matchCount: 0 });
	}

	clearFaults(): void {
		this.rules = [];
	}

	getFault(request: FastifyRequest): Fault {
		return this.faultsByRequest.get(request) ?? {};
	}

	/** The route hooks that apply the faults of `operation`. */
	createHooks(
		operation: Operation | ((request: FastifyRequest) => Operation),
	): RouteShorthandOptions {
		return {
			preHandler: async (request) => {
				const fault = this.selectFault(
					typeof operation === "string" ? operation : operation(request),
				);
				this.faultsByRequest.set(request, fault);
				await fault.beforeRequest?.();
				if (fault.delayMs) await setTimeout(fault.delayMs, undefined, { ref: false });
				if (fault.error) {
					const [statusCode, reason] = ERROR_RESPONSES[fault.error];
					throw new GoogleError(statusCode, reason);
				}
			},
			onSend: (request, _reply, _payload, done) => {
				if (this.getFault(request).dropResponse) request.socket.destroy();
				done();
			},
		};
	}

	/** Counts a request against each matching rule and merges the faults that apply to it. */
	private selectFault(operation: Operation): Fault {
		const selectedFault: Fault = {};
		for (const rule of this.rules) {
			if (rule.fault.operation && rule.fault.operation !== operation) continue;
			const { skipCount = 0, count = Number.POSITIVE_INFINITY } = rule.fault;
			rule.matchCount += 1;
			if (rule.matchCount > skipCount && rule.matchCount <= skipCount + count) {
				Object.assign(selectedFault, rule.fault);
			}
		}
		return selectedFault;
	}
}

/** Yields the first `byteCount` bytes of `content`. */
export async function* truncateContent(
	content: AsyncIterable<Buffer>,
	byteCount = Number.POSITIVE_INFINITY,
): AsyncGenerator<Buffer> {
	let remainingBytes = byteCount;
	for await (const chunk of content) {
		yield chunk.subarray(0, remainingBytes);
		remainingBytes -= chunk.length;
		if (remainingBytes <= 0) return;
	}
}
