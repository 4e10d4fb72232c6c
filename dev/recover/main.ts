import "@/i18n";
import { readdirSync, statSync } from "node:fs";
import { basename, join, resolve } from "node:path";
import { createInterface } from "node:readline";
import { parseArgs } from "node:util";
import type { Backup } from "@/services/backup/archive/openBackup";
import { getRequiredKeyId, parseRecoveryKey } from "@/services/backup/encryption/recoveryKey";
import { AppError } from "@/utils/AppError";
import { getErrorMessage } from "@/utils/getErrorMessage";
import { recoverDocuments } from "./recoverDocuments";

const USAGE = `Usage: npm run recover -- [--key <recovery key>] <archives> <directory>

<archives> are a docs-backup zip and its docs-changes zips, or a directory that holds them.
Without --key, an encrypted backup asks for its key on standard input.`;

function listArchives(path: string): string[] {
	if (!statSync(path).isDirectory()) return [path];
	return readdirSync(path).flatMap((name) => (/\.zip$/i.test(name) ? [join(path, name)] : []));
}

async function promptForKey(): Promise<string> {
	const lines = createInterface({
		input: process.stdin,
		output: process.stderr,
		prompt: "Recovery key: ",
	});
	lines.prompt();
	try {
		for await (const line of lines) return line;
	} finally {
		lines.close();
	}
	throw new AppError("archive.errors.keyRequired", "Standard input ended before a key");
}

async function recoverWithKey(
	archivePaths: string[],
	outputDirectory: string,
	keyTexts: string[],
): Promise<Backup> {
	try {
		return await recoverDocuments(archivePaths, outputDirectory, keyTexts.map(parseRecoveryKey));
	} catch (error) {
		if (!getRequiredKeyId(error)) throw error;
		if (keyTexts.length > 0) throw new AppError("archive.errors.keyWrong", "No key has the keyId");
		return recoverWithKey(archivePaths, outputDirectory, [await promptForKey()]);
	}
}

function listProblems({ damagedSourceIds, fullArchive, omissions }: Backup): string[] {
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

	const backup = await recoverWithKey(archivePaths, outputDirectory, values.key);
	console.log(`Backup of ${new Date(backup.createdAt).toISOString()}`);
	console.log(`Documents recovered into ${outputDirectory}: ${backup.records.length}`);
	for (const problem of listProblems(backup)) {
		console.error(problem);
		process.exitCode = 1;
	}
}

runCommand().catch((error: Error) => {
	console.error(error instanceof AppError ? getErrorMessage(error) : error.message);
	process.exitCode = 1;
});
