import { sha256 } from "@noble/hashes/sha2.js";
import { utf8ToBytes } from "@noble/hashes/utils.js";
import { base64urlnopad } from "@scure/base";
import { Mutex } from "async-mutex";
import type { BackupDevice, HttpRequest, HttpResponse } from "@/device/backup/types";
import type { CoreDevice } from "@/device/core/types";
import { AppError } from "@/utils/AppError";
import {
	assertOnline,
	getApiUrl,
	getAuthorizationHeader,
	parseResponse,
	requireSuccess,
} from "./apiClient";
import {
	API_ROUTES,
	type ConnectQuery,
	connectResultSchema,
	type SessionRequest,
	type SessionResponse,
	sessionResponseSchema,
} from "./apiContract";
import { type BackupStatusStore, clearFailure } from "./backupStatusStore";
import { createCancelledError, NEVER_ABORTED, runWithStallTimeout } from "./cancellation";

const HEALTH_PATH = "/health";

const CONNECT_ERROR_CODES = {
	consent_denied: "backup.errors.cancelled",
	drive_scope_denied: "backup.errors.driveScopeDenied",
	blocked_by_admin: "backup.errors.blockedByAdmin",
	connect_failed: "backup.errors.connectFailed",
} as const;

function parseConnectCode(returnUrl: string): string {
	const query = Object.fromEntries(new URL(returnUrl).searchParams);
	const result = connectResultSchema.safeParse(query).data ?? { error: "connect_failed" };
	if ("code" in result) return result.code;
	throw new AppError(CONNECT_ERROR_CODES[result.error], `Connecting ended with ${result.error}`);
}

/** This phone's session with the backup server. */
export class DriveAccount {
	/** Serializes changes to the stored token and the account in `status`. */
	private readonly sessionMutex = new Mutex();
	private connectAttempt: AbortController | null = null;

	constructor(
		private readonly device: BackupDevice & CoreDevice,
		private readonly status: BackupStatusStore,
	) {}

	/** Rejects with `backup.errors.cancelled` when the user closes the browser or refuses consent. */
	async connectAccount(): Promise<void> {
		this.cancelConnect();
		this.connectAttempt = new AbortController();
		const { signal } = this.connectAttempt;
		await assertOnline(this.device);
		// An unreachable server would otherwise leave the user on the browser's error page.
		await runWithStallTimeout(signal, (signal) =>
			requireSuccess(this.sendRequest(HEALTH_PATH, { method: "GET", headers: {}, signal })),
		);
		const session = await this.createSession(await this.requestConsent(), signal);
		await this.sessionMutex.runExclusive(async () => {
			if (signal.aborted) throw createCancelledError();
			await this.saveSession(session);
		});
	}

	cancelConnect(): void {
		this.connectAttempt?.abort();
	}

	/** Cancels a pending `connectAccount` and deletes the token. It does not wait for the network. */
	disconnectAccount(): Promise<void> {
		this.cancelConnect();
		return this.sessionMutex.runExclusive(async () => {
			await this.replaceToken(null);
			this.status.setState({
				backupAccountEmail: null,
				isReconnectRequired: false,
				restoreOffer: null,
			});
			clearFailure(this.status);
		});
	}

	private async requestConsent(): Promise<SessionRequest> {
		const { device } = this;
		// Two random UUIDs have 244 random bits, and only characters that PKCE allows.
		const codeVerifier = device.createUuid() + device.createUuid();
		const query = new URLSearchParams({
			returnUrl: device.authReturnUrl,
			codeChallenge: base64urlnopad.encode(sha256(utf8ToBytes(codeVerifier))),
		} satisfies ConnectQuery);
		const connectUrl = getApiUrl(device, `${API_ROUTES.connect}?${query}`);
		const returnUrl = await device.openAuthSession(connectUrl);
		if (!returnUrl) throw createCancelledError();
		return { code: parseConnectCode(returnUrl), codeVerifier };
	}

	private createSession(body: SessionRequest, cancelSignal: AbortSignal): Promise<SessionResponse> {
		return runWithStallTimeout(cancelSignal, (signal) => {
			const response = this.sendRequest(API_ROUTES.session, {
				method: "POST",
				headers: { "content-type": "application/json" },
				body: JSON.stringify(body),
				signal,
			});
			return parseResponse(sessionResponseSchema, response);
		});
	}

	private async saveSession({ token, email }: SessionResponse): Promise<void> {
		await this.replaceToken(token);
		clearFailure(this.status);
		this.status.setState({
			backupAccountEmail: email,
			historyAccountEmail: email,
			isReconnectRequired: false,
			...(email !== this.status.getState().backupAccountEmail && { restoreOffer: "unlisted" }),
		});
	}

	/** Also ends the session of the previous token. */
	private async replaceToken(token: string | null): Promise<void> {
		const { secretStore } = this.device;
		// An unreadable token must still be replaced.
		const previousToken = await secretStore.getSecret("backupToken").catch(() => null);
		if (token) await secretStore.setSecret("backupToken", token);
		else await secretStore.deleteSecret("backupToken");
		// When this request fails, the session stays on the server, but nobody has its token.
		if (previousToken) this.deleteSession(previousToken).catch(() => undefined);
	}

	private deleteSession(token: string): Promise<HttpResponse> {
		const headers = getAuthorizationHeader(token);
		return runWithStallTimeout(NEVER_ABORTED, (signal) =>
			this.sendRequest(API_ROUTES.session, { method: "DELETE", headers, signal }),
		);
	}

	private sendRequest(path: string, request: Omit<HttpRequest, "url">): Promise<HttpResponse> {
		return this.device.httpClient.sendRequest({ ...request, url: getApiUrl(this.device, path) });
	}
}
