import { z } from "zod/v3";
import { APP_RETURN_URL } from "@/utils/urls";
import { formatIssues } from "./errors";

const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"];

/** Google accepts a plain HTTP redirect URI only on loopback. */
function isSecureUrl(value: string): boolean {
	if (!URL.canParse(value)) return false;
	const { protocol, hostname } = new URL(value);
	return protocol === "https:" || (protocol === "http:" && LOOPBACK_HOSTNAMES.includes(hostname));
}

const listSchema = z.string().transform((value) => value.split(/[\s,]+/).filter(Boolean));
const integerSchema = z.coerce.number().int().nonnegative();

const configSchema = z.object({
	DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "Must be a postgres:// URL"),
	PUBLIC_URL: z
		.string()
		.refine(isSecureUrl, "Must be an https:// URL")
		.transform((url) => url.replace(/\/$/, "")),
	GOOGLE_CLIENT_ID: z.string(),
	GOOGLE_CLIENT_SECRET: z.string(),
	TOKEN_ENCRYPTION_KEY: z
		.string()
		.transform((value) => Buffer.from(value, "base64"))
		.refine((key) => key.length === 32, "Must be 32 bytes in base64"),
	HOST: z.string().default("0.0.0.0"),
	PORT: integerSchema.max(65535).default(8787),
	DATABASE_SCHEMA: z
		.string()
		.regex(/^[a-z_][a-z0-9_]{0,62}$/, "Must be a lowercase SQL identifier")
		.default("leafkeep"),
	ALLOWED_RETURN_URLS: listSchema.pipe(z.array(z.string().url())).default(APP_RETURN_URL),
	CORS_ORIGINS: listSchema.pipe(z.array(z.string().url())).default(""),
	TRUSTED_PROXIES: listSchema.pipe(z.array(z.string().ip().or(z.string().cidr()))).default(""),
	RATE_LIMIT_PER_MINUTE: integerSchema.positive().default(120),
	GOOGLE_TIMEOUT_MS: integerSchema.positive().default(20_000),
	DRIVE_RETRY_DELAY_MS: integerSchema.default(1000),
	CLIENT_IDLE_TIMEOUT_MS: integerSchema.positive().default(120_000),
	SHUTDOWN_TIMEOUT_MS: integerSchema.default(25_000),
	LOG_LEVEL: z.enum(["silent", "error", "warn", "info"]).default("info"),
});

export type Config = z.infer<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/** Throws an error that names each invalid variable. An empty variable counts as unset. */
export function parseConfig(environment: Environment): Config {
	const definedEntries = Object.entries(environment).filter(([, value]) => value);
	const result = configSchema.safeParse(Object.fromEntries(definedEntries));
	if (result.success) return result.data;
	throw new Error(`Invalid configuration. ${formatIssues(result.error)}`);
}
