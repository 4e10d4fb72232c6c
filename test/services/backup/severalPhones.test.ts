import fc from "fast-check";
import { expect, test } from "vitest";
import type { Phone } from "../../support/backupPhone";
import { addDocument, readTables } from "../../support/library";
import { MemoryDrive } from "../../support/MemoryDrive";
import { createPhone, restoreFromDrive } from "./fixtures";

const PHONE_COUNT = 3;

/** Identifies each document by the hash of its one page, which no restore changes. */
async function listPageHashes(phone: Phone) {
	const { pages, files } = await readTables(phone);
	return pages.map(({ documentId, filePath }) => ({
		documentId,
		sha256: files.find(({ path }) => path === filePath).sha256,
	}));
}

/** Several phones on one Drive, and the documents that must remain restorable. */
class Simulation {
	readonly drive = new MemoryDrive();
	readonly phones: Phone[] = [];
	/** For each installation, the page hashes that it backed up and did not delete. */
	private readonly protectedHashes = new Map<string, Set<string>>();

	readonly actions = {
		save: (phone: Phone) => addDocument(phone, "Receipt"),
		delete: async (phone: Phone, choice: number) => {
			const pages = await listPageHashes(phone);
			const page = pages[choice % pages.length];
			if (!page) return;
			await phone.library.documents.deleteDocuments([page.documentId]);
			this.getProtectedHashes(phone).delete(page.sha256);
		},
		backUp: (phone: Phone) => this.runBackup(phone, () => phone.backup.drive.backUpLibrary()),
		backUpChanges: (phone: Phone) =>
			this.runBackup(phone, () => phone.backup.drive.backUpChanges()),
		replace: (phone: Phone, choice: number) => this.runRestore(phone, choice, "replace"),
		addMissing: (phone: Phone, choice: number) => this.runRestore(phone, choice, "add"),
		reset: async ({ backup, library }: Phone) => {
			await backup.stopForReset();
			await library.deleteAllData();
			await library.open();
			backup.status.setState({ backupAccountEmail: "alice@example.com" });
		},
	};

	listProtectedHashes() {
		return [...this.protectedHashes.values()].flatMap((hashes) => [...hashes]);
	}

	/** The hashes in the manifests of the archives outside the bin. */
	listStoredHashes() {
		return this.drive.listBackups().flatMap(({ id }) => this.readManifestHashes(id));
	}

	/** Restores on a new phone each backup outside the bin that holds a further protected page. */
	async listRestoredHashes() {
		const phone = await createPhone([], { drive: this.drive });
		const missingHashes = new Set(this.listProtectedHashes());
		for (const backup of this.drive.listBackups()) {
			const foundHashes = this.readManifestHashes(backup.id).filter((hash) =>
				missingHashes.delete(hash),
			);
			if (foundHashes.length > 0) await restoreFromDrive(phone, backup, { mode: "add" });
		}
		return (await listPageHashes(phone)).map(({ sha256 }) => sha256);
	}

	private readManifestHashes(id: string) {
		return (
			Buffer.from(this.drive.getBytes(id))
				.toString("latin1")
				.match(/[0-9a-f]{64}/g) ?? []
		);
	}

	private getProtectedHashes({ backup }: Phone) {
		const { installationId } = backup.settings.getState();
		if (!this.protectedHashes.has(installationId))
			this.protectedHashes.set(installationId, new Set());
		return this.protectedHashes.get(installationId);
	}

	private async runBackup(phone: Phone, backUp: () => Promise<unknown>) {
		const pages = await listPageHashes(phone);
		if (pages.length === 0) return;
		await backUp();
		for (const { sha256 } of pages) this.getProtectedHashes(phone).add(sha256);
	}

	private async runRestore(phone: Phone, choice: number, mode: "replace" | "add") {
		const backups = await phone.backup.drive.catalog.listBackups();
		if (backups.length > 0)
			await restoreFromDrive(phone, backups[choice % backups.length], { mode });
	}
}

const ACTION_SEQUENCES = [
	["save", "backUp"],
	["save", "backUp"],
	["save", "backUp"],
	["delete", "backUp"],
	["save", "backUpChanges"],
	["delete", "backUpChanges"],
	["save"],
	["backUp"],
	["replace"],
	["replace", "backUp"],
	["addMissing"],
	["reset"],
] as const;

const stepArbitrary = fc.record({
	phoneIndex: fc.nat(PHONE_COUNT - 1),
	actions: fc.constantFrom(...ACTION_SEQUENCES),
	choice: fc.nat(100),
});

test("a document that was backed up, and that its phone did not delete, can always be restored", async () => {
	let prunedCount = 0;
	const steps = fc.array(stepArbitrary, { minLength: 40, maxLength: 60 });
	const property = fc.asyncProperty(steps, async (sequence) => {
		const simulation = new Simulation();
		const { drive, phones } = simulation;
		while (phones.length < PHONE_COUNT) phones.push(await createPhone([], { drive }));
		for (const { phoneIndex, actions, choice } of sequence) {
			for (const action of actions) await simulation.actions[action](phones[phoneIndex], choice);
			expect(simulation.listStoredHashes()).toEqual(
				expect.arrayContaining(simulation.listProtectedHashes()),
			);
		}
		expect(await simulation.listRestoredHashes()).toEqual(
			expect.arrayContaining(simulation.listProtectedHashes()),
		);
		prunedCount += drive.calledMethods.filter((method) => method === "prune").length;
	});
	await fc.assert(property, { seed: 15, numRuns: 4, endOnFailure: true });
	expect(prunedCount).toBeGreaterThan(10);
});
