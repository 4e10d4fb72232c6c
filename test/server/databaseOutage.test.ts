import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";
import { pipeline } from "node:stream";
import { expect, onTestFinished, test } from "vitest";
import { DatabaseUnavailableError, DEV_DATABASE_URL } from "../../dev/server/startDevBackend";
import { expectError, startCustomBackend } from "./fixtures";
import { connectPhone, LARGE_ARCHIVE } from "./phone";

/** A TCP proxy in front of PostgreSQL, so that a test can cut the server off from it. */
async function startDatabaseProxy() {
	const { hostname, port } = new URL(DEV_DATABASE_URL);
	const sockets: Socket[] = [];
	let isAvailable = true;
	const proxy = createServer((socket) => {
		if (!isAvailable) return socket.destroy();
		sockets.push(socket);
		pipeline(socket, connect(Number(port || 5432), hostname), socket, () => socket.destroy());
	});
	await once(proxy.listen(0, "127.0.0.1"), "listening");
	onTestFinished(() => void proxy.close());

	const url = new URL(DEV_DATABASE_URL);
	url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
	return {
		environment: { DATABASE_URL: url.href },
		startOutage() {
			isAvailable = false;
			for (const socket of sockets) socket.destroy();
		},
		endOutage() {
			isAvailable = true;
		},
	};
}

async function startProxiedBackend() {
	const proxy = await startDatabaseProxy();
	const { serverUrl, google } = await startCustomBackend({ environment: proxy.environment });
	return { proxy, google, phone: await connectPhone(serverUrl) };
}

test("starting without PostgreSQL fails with an error that names DATABASE_URL", async () => {
	const proxy = await startDatabaseProxy();
	proxy.startOutage();
	const start = startCustomBackend({ environment: proxy.environment });
	await expect(start).rejects.toThrow(DatabaseUnavailableError);
	await expect(start).rejects.toThrow("DATABASE_URL");
});

test.for(["/health", "/backup/list"])(
	"%s fails during an outage and then recovers",
	async (path) => {
		const { proxy, phone } = await startProxiedBackend();
		proxy.startOutage();
		await expectError(phone.requestPath(path), 503, "service_unavailable");
		proxy.endOutage();
		expect((await phone.requestPath(path)).status).toBe(200);
	},
);

test("a running upload completes during an outage, also with a token refresh", async () => {
	const { proxy, google, phone } = await startProxiedBackend();
	const beforeRequest = () => {
		proxy.startOutage();
		google.tokens.expireAccessTokens();
	};
	google.faults.injectFault({ operation: "uploadChunk", count: 1, beforeRequest });
	expect((await phone.requestUpload(LARGE_ARCHIVE)).status).toBe(201);
});

test("a connection terminated inside a transaction fails that request only", async () => {
	const { serverUrl, queryDatabase } = await startCustomBackend({});
	const phone = await connectPhone(serverUrl);
	await queryDatabase(`
		CREATE FUNCTION terminate_connection() RETURNS trigger LANGUAGE plpgsql
			AS 'BEGIN PERFORM pg_terminate_backend(pg_backend_pid()); RETURN OLD; END';
		CREATE TRIGGER terminate_on_delete BEFORE DELETE ON accounts
			FOR EACH ROW EXECUTE FUNCTION terminate_connection()`);
	await expectError(phone.requestDisconnect(), 503, "service_unavailable");
	expect((await phone.requestList()).status).toBe(200);
});
