import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";
import sirv from "sirv";

/** Serves the output of `npm run build:web` on a free loopback port. */
export async function startWebServer(directory = path.join(__dirname, "../../dev/dist")) {
	const server = createServer(sirv(directory, { etag: true, dotfiles: true }));
	await once(server.listen(0, "127.0.0.1"), "listening");
	return {
		url: `http://localhost:${(server.address() as AddressInfo).port}`,
		close() {
			server.close();
			server.closeAllConnections();
		},
	};
}
