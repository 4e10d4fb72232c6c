import { spawn } from "node:child_process";
import { once } from "node:events";
import { DatabaseUnavailableError, startDevBackend } from "../server/startDevBackend";

async function startDev(): Promise<void> {
	const backend = await startDevBackend({}).catch((error) => {
		if (!(error instanceof DatabaseUnavailableError)) throw error;
		console.log(`Drive backup is off: ${error.message}`);
	});
	if (backend) console.log(`Backup API with the Google stand-in: ${backend.serverUrl}`);

	const expo = spawn("npm run -s expo -- start dev --web --localhost", {
		shell: true,
		stdio: "inherit",
	});
	[process.exitCode] = await once(expo, "exit");
	await backend?.close();
}

void startDev();
