import { spawnSync } from "node:child_process";
import { randomBytes } from "node:crypto";
import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join, resolve } from "node:path";
import { expect, test } from "vitest";
import { createRecoveryKey } from "@/services/backup/encryption/recoveryKey";
import { recoverDocuments } from "../../../dev/recover/recoverDocuments";
import { addDocument } from "../../support/library";
import { openTestContext } from "../testContext";
import { createArchive, damagePage } from "./chains";
import { addSampleDocuments } from "./support";

const FIXTURE_PATH = resolve("test/fixtures/archive-v1.zip");

async function setUpDirectories() {
	const context = await openTestContext();
	const { rootDirectory } = context.device;
	const outputDirectory = join(rootDirectory, "output");
	mkdirSync(join(rootDirectory, "my archives"));
	function saveArchive({ id, bytes }) {
		const path = join(rootDirectory, "my archives", `${id}.zip`);
		writeFileSync(path, bytes);
		return path;
	}
	const listOutputFiles = () =>
		readdirSync(outputDirectory, { recursive: true })
			.filter((path: string) => statSync(join(outputDirectory, path)).isFile())
			.sort();
	return { context, outputDirectory, saveArchive, listOutputFiles };
}

test("the command recovers an encrypted backup with changes, with the keys on standard input", async () => {
	const { context, outputDirectory, saveArchive, listOutputFiles } = await setUpDirectories();
	const recoveryKey = createRecoveryKey(randomBytes(16));
	const earlierKey = createRecoveryKey(randomBytes(16));
	const { receipt } = await addSampleDocuments(context);
	// The command asks for the keys in the order of the file names.
	saveArchive({ ...(await createArchive(context, [], { recoveryKey: earlierKey })), id: "older" });
	const full = await createArchive(context, [], { recoveryKey });
	const will = await addDocument(context, "Will");
	await context.library.documents.deleteDocuments([receipt.id]);
	saveArchive(full);
	saveArchive(await createArchive(context, [full], { recoveryKey }));

	const { status } = spawnSync(
		"npm",
		["--prefix", process.cwd(), "run", "recover", "--", "my archives", "output"],
		{
			cwd: context.device.rootDirectory,
			input: `${recoveryKey.text.toLowerCase()}\n${earlierKey.text}\n`,
		},
	);
	expect(status).toBe(0);
	expect(listOutputFiles()).toEqual([
		"Business/Will.jpg",
		"Financial/Housing/Lease p1.jpg",
		"Financial/Housing/Lease p2.jpg",
		"Financial/Housing/Lease p3.jpg",
	]);
	expect(new Uint8Array(readFileSync(join(outputDirectory, "Business/Will.jpg")))).toEqual(
		await context.device.fileSystem.readFile(will.pages[0].filePath),
	);
});

test("recovers an archive of release 1.0.0", async () => {
	const { outputDirectory, listOutputFiles } = await setUpDirectories();
	await recoverDocuments([FIXTURE_PATH], outputDirectory, []);
	expect(listOutputFiles()).toEqual([
		"Financial/Housing/Lease p1.jpg",
		"Financial/Housing/Lease p2.jpg",
		"Garden/Reçu 1-2 🧾.png",
		"Études/Transcript.pdf",
	]);
});

test("gives each name a distinct file inside the directory", async () => {
	const { context, outputDirectory, saveArchive, listOutputFiles } = await setUpDirectories();
	for (const name of ["../a", "a/b", "A:b", "con", "🧾".repeat(80)]) {
		await addDocument(context, name, { path: ".." });
	}
	await recoverDocuments([saveArchive(await createArchive(context))], outputDirectory, []);
	expect(listOutputFiles()).toEqual(
		["A-b (2)", "_.-a", "a-b", "con_", "🧾".repeat(55)].map((name) => `__/${name}.jpg`),
	);
});

test("overwrites no existing file", async () => {
	const { outputDirectory } = await setUpDirectories();
	const existingPath = join(outputDirectory, "Études/Transcript.pdf");
	mkdirSync(join(outputDirectory, "Études"), { recursive: true });
	writeFileSync(existingPath, "annotated");
	await recoverDocuments([FIXTURE_PATH], outputDirectory, []);
	expect(readFileSync(existingPath, "utf8")).toBe("annotated");
});

test("recovers the intact pages of a damaged full archive, and names the rest", async () => {
	const { context, outputDirectory, saveArchive, listOutputFiles } = await setUpDirectories();
	const lease = await addDocument(context, "Lease", { pageCount: 2 });
	const archive = await createArchive(context);
	await damagePage(context, archive, lease);
	const { omissions } = await recoverDocuments([saveArchive(archive)], outputDirectory, []);
	expect(listOutputFiles()).toEqual(["Business/Lease p2.jpg"]);
	expect(omissions).toMatchObject([{ documentName: "Lease", omittedPageCount: 1 }]);
});

test("names the other backups, which it does not recover", async () => {
	const { context, outputDirectory, saveArchive } = await setUpDirectories();
	await addDocument(context, "Will");
	const paths = [FIXTURE_PATH, saveArchive(await createArchive(context))];
	const { fullArchive, otherBackupPaths } = await recoverDocuments(paths, outputDirectory, []);
	expect(otherBackupPaths).toEqual(paths.filter((path) => path !== fullArchive.source.id));
});
