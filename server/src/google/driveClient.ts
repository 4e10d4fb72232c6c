import pRetry from "p-retry";
import { type Dispatcher, request } from "undici";
import type { z } from "zod/v3";
import type { Config } from "../config";
import { readDriveError, TransientDriveError, throwConnectionError } from "./driveErrors";

const MAX_RETRY_COUNT = 4;
/** With one more request timeout, this stays under the app's 60 s without progress. */
const MAX_RETRY_TIME_MS = 30_000;
/** Drive's "Resume Incomplete", which is not a redirect. */
export const RESUME_INCOMPLETE_STATUS = 308;

export interface AccessTokenSource {
	getAccessToken(): string;
	refreshAccessToken(): Promise<void>;
}

interface DriveRequest {
	method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
	/** A path on the Drive origin, or the URL of an upload session. */
	url: string;
	query?: Record<string, string>;
	headers?: Record<string, string>;
	body?: Buffer | string;
}

export const JSON_HEADERS = { "content-type": "application/json; charset=UTF-8" };

export async function readJson<Schema extends z.ZodTypeAny>(
	response: Dispatcher.ResponseData,
	schema: Schema,
): Promise<z.output<Schema>> {
	return schema.parse(await response.body.json().catch(throwConnectionError));
}

/**
 * Sends one account's requests to the Drive v3 HTTP API. Google's Drive package is not used
 * because it has no resumable upload.
 */
export class DriveClient {
	constructor(
		private readonly config: Config,
		private readonly origin: string,
		private readonly tokenSource: AccessTokenSource,
	) {}

	/** One attempt, with one token refresh after a 401. The caller consumes the response body. */
	async sendRequest(driveRequest: DriveRequest): Promise<Dispatcher.ResponseData> {
		let response = await this.sendWithAccessToken(driveRequest);
		if (response.statusCode === 401) {
			await response.body.dump();
			await this.tokenSource.refreshAccessToken();
			response = await this.sendWithAccessToken(driveRequest);
		}
		const { statusCode } = response;
		if (statusCode < 300 || statusCode === RESUME_INCOMPLETE_STATUS) return response;
		throw await readDriveError(response);
	}

	/** Repeats `task` after transient errors. `attemptNumber` starts at 1. */
	retryWithBackoff<Result>(task: (attemptNumber: number) => Promise<Result>): Promise<Result> {
		return pRetry(task, {
			retries: MAX_RETRY_COUNT,
			minTimeout: this.config.DRIVE_RETRY_DELAY_MS,
			maxRetryTime: MAX_RETRY_TIME_MS,
			randomize: true,
			shouldRetry: ({ error }) => error instanceof TransientDriveError,
		});
	}

	requestJson<Schema extends z.ZodTypeAny>(
		driveRequest: DriveRequest,
		schema: Schema,
	): Promise<z.output<Schema>> {
		return this.retryWithBackoff(async () =>
			readJson(await this.sendRequest(driveRequest), schema),
		);
	}

	private sendWithAccessToken(driveRequest: DriveRequest): Promise<Dispatcher.ResponseData> {
		const { url, headers, ...options } = driveRequest;
		return request(new URL(url, this.origin).href, {
			...options,
			headers: { ...headers, authorization: `Bearer ${this.tokenSource.getAccessToken()}` },
			headersTimeout: this.config.GOOGLE_TIMEOUT_MS,
			bodyTimeout: this.config.GOOGLE_TIMEOUT_MS,
		}).catch(throwConnectionError);
	}
}
