import { parseConfig } from "./config";
import { GOOGLE_ENDPOINTS } from "./google/endpoints";
import { startServer } from "./startServer";

async function runServer(): Promise<void> {
	const config = parseConfig(process.env);
	const stopSignal = new Promise((resolve) => {
		process.once("SIGINT", resolve).once("SIGTERM", resolve);
	});
	const server = await startServer({ config, googleEndpoints: GOOGLE_ENDPOINTS });
	await stopSignal;
	await server.close();
}

runServer().catch((error: Error) => {
	console.error(error.message);
	process.exitCode = 1;
});
