// Usage: npm run test:samples -- <directory> [Playwright options]
import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";

const [directory = "", ...playwrightArguments] = process.argv.slice(2);
const sampleDirectory = path.resolve(process.env.INIT_CWD ?? "", directory);
if (!existsSync(path.join(sampleDirectory, "expected.json"))) {
	console.error("Usage: npm run test:samples -- <directory that contains expected.json>");
	process.exit(2);
}

const configPath = path.join(__dirname, "playwright.config.ts");
const { status } = spawnSync(
	process.execPath,
	[require.resolve("@playwright/test/cli"), "test", "--config", configPath, ...playwrightArguments],
	{ stdio: "inherit", env: { ...process.env, SAMPLE_DIRECTORY: sampleDirectory } },
);
process.exit(status ?? 1);
