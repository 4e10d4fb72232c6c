import "@/i18n";
import { readdirSync, statSync } from "node:fs";
import { basename, join, resolve } from "node:path";
import { createInterface } from "node:readline";
import { parseArgs } from "node:util";
import {
	getRequiredKeyId,
	parseRecoveryKey,
	type RecoveryKey,
} from "@/services/backup/encryption/recoveryKey";
import { AppError } from "@/utils/AppError";
import { getErrorMessage } from "@/utils/getErrorMessage";
import { type RecoveredBackup, recoverDocuments } from "./recoverDocuments";

const USAGE = `Usage: npm run recover -- [--key <recovery key>] <archives> <directory>

<archives> are a docs-backup zip and its docs-changes zips, or a directory that holds them.
An encrypted archive asks on standard input for a key that --key does not give.`;

function listArchives(path: string): string[] {
	if (!statSync(path).isDirectory()) return [path];
	return readdirSync(path).flatMap((name) => (/\.zip$/i.test(name) ? [join(path, name)] : []));
}

async function readKey(lines: AsyncIterator<string>, keyError: AppError): Promise<RecoveryKey> {
	const line = await lines.next();
	if (line.done) throw keyError;
	const key = parseRecoveryKey(line.value);
	if (key.id === getRequiredKeyId(keyError)) return key;
	throw new AppError("archive.errors.keyWrong", "The key's id differs from the archive's keyId");
}

/** Asks for one key after another, because the archives of a directory may have several. */
async function recoverWithKeys(
	archivePaths: string[],
	outputDirectory: string,
	keyTexts: string[],
): Promise<RecoveredBackup> {
	const keys = keyTexts.map(parseRecoveryKey);
	const terminal = createInterface({ input: process.stdin });
	const lines = terminal[Symbol.asyncIterator]();
	try {
		while (true) {
			try {
				return await recoverDocuments(archivePaths, outputDirectory, keys);
			} catch (error) {
				if (!(error instanceof AppError && getRequiredKeyId(error))) throw error;
				console.error(`${basename(String(error.values?.sourceId))} needs its recovery key:`);
				keys.push(await readKey(lines, error));
			}
		}
	} finally {
		terminal.close();
	}
}

function listProblems({ damagedSourceIds, fullArchive, omissions }: RecoveredBackup): string[] {
	return [
		...damagedSourceIds.map((path) => `Unreadable archive: ${basename(path)}`),
		...(fullArchive ? [] : ["The full backup is missing, so only the changes were recovered."]),
		...omissions.map(({ documentName, isWholeDocument, omittedPageCount }) =>
			isWholeDocument
				? `Missing document: ${documentName}`
				: `Missing pages: ${omittedPageCount} of ${documentName}`,
		),
	];
}

async function runCommand(): Promise<void> {
	const { values, positionals } = parseArgs({
		options: { key: { type: "string", multiple: true, default: [] }, help: { type: "boolean" } },
		allowPositionals: true,
	});
	if (values.help) return console.log(USAGE);
	// npm runs a script in the project's directory, and names the user's directory in INIT_CWD.
	const paths = positionals.map((path) => resolve(process.env.INIT_CWD ?? ".", path));
	const outputDirectory = paths.pop();
	const archivePaths = paths.flatMap(listArchives);
	if (!outputDirectory || archivePaths.length === 0) throw new Error(USAGE);

	const backup = await recoverWithKeys(archivePaths, outputDirectory, values.key);
	console.log(`Backup of ${new Date(backup.createdAt).toISOString()}`);
	console.log(`Documents recovered into ${outputDirectory}: ${backup.records.length}`);
	for (const path of backup.otherBackupPaths) {
		console.log(`Not recovered, because it is another backup: ${basename(path)}`);
	}
	for (const problem of listProblems(backup)) {
		console.error(problem);
		process.exitCode = 1;
	}
}

runCommand().catch((error: Error) => {
	console.error(error instanceof AppError ? getErrorMessage(error) : error.message);
	process.exitCode = 1;
});
