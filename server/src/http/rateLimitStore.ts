import type { FastifyRateLimitStore, FastifyRateLimitStoreCtor } from "@fastify/rate-limit";
import type { Database } from "../database/database";

interface RateLimitWindow {
	current: number;
	ttl: number;
}

const INCREMENT_SQL = `
	INSERT INTO rate_limits AS stored (client_key, request_count, expires_at)
	VALUES ($1, 1, now() + $2 * interval '1 millisecond')
	ON CONFLICT (client_key) DO UPDATE SET
		request_count = CASE WHEN stored.expires_at > now() THEN stored.request_count + 1 ELSE 1 END,
		expires_at =
			CASE WHEN stored.expires_at > now() THEN stored.expires_at ELSE excluded.expires_at END
	RETURNING
		request_count AS current, (extract(epoch FROM expires_at - now()) * 1000)::integer AS ttl`;

/** Keeps the counters of @fastify/rate-limit in PostgreSQL, so that instances share one limit. */
export function createRateLimitStore(database: Database): FastifyRateLimitStoreCtor {
	return class implements FastifyRateLimitStore {
		incr(
			key: string,
			callback: (error: Error | null, result?: RateLimitWindow) => void,
			timeWindowMs: number,
		): void {
			database
				.query<RateLimitWindow>(INCREMENT_SQL, [key, timeWindowMs])
				.then(([window]) => callback(null, window), callback);
		}

		child(): FastifyRateLimitStore {
			return this;
		}
	};
}
