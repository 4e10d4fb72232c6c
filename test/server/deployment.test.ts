import { execSync, spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import path from "node:path";
import { createInterface } from "node:readline";
import type { Readable } from "node:stream";
import { parseEnv } from "node:util";
import { beforeAll, describe, expect, onTestFinished } from "vitest";
import { parseConfig } from "../../server/src/config";
import { startCustomBackend, test } from "./fixtures";

const SERVER_DIRECTORY = path.join(__dirname, "../../server");
const BUNDLE_PATH = path.join(SERVER_DIRECTORY, "dist/main.js");
const REQUIRED_VARIABLES = {
	DATABASE_URL: "postgres://database.example.com/leafkeep",
	PUBLIC_URL: "https://backup.example.com",
	GOOGLE_CLIENT_ID: "id",
	GOOGLE_CLIENT_SECRET: "secret",
	TOKEN_ENCRYPTION_KEY: Buffer.alloc(32).toString("base64"),
};

async function readListeningUrl(logOutput: Readable) {
	for await (const line of createInterface(logOutput)) {
		const url = /^Server listening at (.+)$/.exec(JSON.parse(line).msg)?.[1];
		if (url) return url;
	}
	throw new Error("The server exited before it listened.");
}

describe("configuration", () => {
	test(".env.example lists every variable with its default", () => {
		const example = parseEnv(readFileSync(path.join(SERVER_DIRECTORY, ".env.example"), "utf8"));
		const defaultConfig = parseConfig(REQUIRED_VARIABLES);
		expect(Object.keys(example).sort()).toEqual(Object.keys(defaultConfig).sort());
		expect(parseConfig({ ...example, ...REQUIRED_VARIABLES })).toEqual(defaultConfig);
	});

	test.for([
		["TOKEN_ENCRYPTION_KEY", "c2hvcnQ="],
		["PUBLIC_URL", "http://backup.example.com"],
		["DATABASE_SCHEMA", "my schema"],
		["PORT", "http"],
		["ALLOWED_RETURN_URLS", "drive-connected"],
		["TRUSTED_PROXIES", "true"],
	])("%s=%s is refused by name", ([name, value]) => {
		expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
	});
});

describe("the production bundle", () => {
	beforeAll(() => {
		execSync("npm run build", { cwd: SERVER_DIRECTORY, stdio: "pipe" });
	});

	test("exits and names each required variable when none is set", () => {
		const { status, stderr } = spawnSync(process.execPath, [BUNDLE_PATH], { env: {} });
		expect(status).toBe(1);
		for (const name of Object.keys(REQUIRED_VARIABLES)) expect(String(stderr)).toContain(name);
	});

	// The bundle has Google's real endpoints, so this test requests only the health check.
	test("migrates, serves the health check and exits cleanly on SIGTERM", async () => {
		const backend = await startCustomBackend();
		await backend.queryDatabase(`DROP SCHEMA ${backend.environment.DATABASE_SCHEMA} CASCADE`);
		const env = { ...backend.environment, PORT: "0", LOG_LEVEL: "info" };
		const server = spawn(process.execPath, [BUNDLE_PATH], { env });
		onTestFinished(() => void server.kill());

		const response = await fetch(`${await readListeningUrl(server.stdout)}/health`);
		expect(await response.json()).toEqual({ status: "ok" });
		expect(await backend.queryDatabase("SELECT sub FROM accounts")).toEqual([]);
		server.kill("SIGTERM");
		expect(await once(server, "exit")).toEqual([0, null]);
	});
});
