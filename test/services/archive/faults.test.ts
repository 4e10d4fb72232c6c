import { readFileSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { restoreBackup, writeArchive } from "@/services/backup/archive";
import { restoreArchive } from "../../support/archives";
import { FAULT_MODES, runWithEachFault } from "../../support/faults";
import { addDocument, openContext, reopenAndSweep } from "../../support/library";
import { openTestContext } from "../testContext";
import { ADD_MISSING, createMemorySource, listDocumentPaths, REPLACE } from "./chains";
import { ARCHIVE_PATH, loadWithJszip, readVerifiedTables, storeArchive } from "./support";

const PASSPORT = "Business/Passport";
const RECEIPT = "Garden/Reçu 1/2 🧾";

/** Two documents of the archive of release 1.0.0, each with one file, of which one is deflated. */
async function createSmallArchive() {
	const { zip, manifest } = await loadWithJszip(readFileSync("test/fixtures/archive-v1.zip"));
	const getId = (name: string) => manifest.documents.find((row) => row.name.startsWith(name)).id;
	const documents = manifest.documents
		.filter(({ name }) => name !== "Lease")
		.map((document) => ({ ...document, thumbnailPath: null }));
	const pages = manifest.pages.filter(({ documentId }) => documentId !== getId("Lease"));
	const files = manifest.files.filter(({ path }) =>
		pages.some(({ filePath }) => filePath === path),
	);
	zip.file("manifest.json", JSON.stringify({ ...manifest, documents, pages, files }));
	zip.file(files[0].path, zip.files[files[0].path].async("uint8array"), { compression: "DEFLATE" });
	return { bytes: await zip.generateAsync({ type: "uint8array" }), receiptId: getId("Reçu") };
}

const { bytes, receiptId } = await createSmallArchive();

const RESTORES = [
	["adding missing documents", ADD_MISSING, [PASSPORT, "Education/Transcript", RECEIPT]],
	["adding a chosen document", { mode: "add", documentIds: [receiptId] }, [PASSPORT, RECEIPT]],
	["replacing all data", REPLACE, [RECEIPT, "Études/Transcript"]],
] as const;

describe.each(FAULT_MODES)("%s at each storage call", (mode) => {
	test("writing leaves the library unchanged, and succeeds only with a complete archive", () =>
		runWithEachFault(mode, {
			async setUp(device) {
				const context = await openContext(device);
				return { context, lease: await addDocument(context, "Lease") };
			},
			runOperation: ({ context }) => writeArchive(context, ARCHIVE_PATH),
			async verify(device, { lease }, hasSucceeded) {
				const { library } = await reopenAndSweep(device);
				expect(await library.queries.getDocument(lease.id)).toEqual(lease);
				if (!hasSucceeded) return;
				const { manifest } = await loadWithJszip(await device.fileSystem.readFile(ARCHIVE_PATH));
				expect(manifest.files).toHaveLength(2);
			},
		}));

	test.each(RESTORES)(
		"%s leaves the old library or the new one",
		async (_title, request, expectedPaths) => {
			const errorCodes = new Set();
			const template = await openTestContext();
			await addDocument(template, "Passport");
			await storeArchive(template, bytes);
			const oldTables = await readVerifiedTables(template);
			await template.library.close();
			await runWithEachFault(mode, {
				template: template.device,
				setUp: openContext,
				async runOperation(context) {
					await restoreArchive(context, ARCHIVE_PATH, {}, request).catch((error) => {
						errorCodes.add(error.code);
						throw error;
					});
					await context.library.files.waitForDeletions();
				},
				async verify(device, _context, hasSucceeded) {
					const context = await reopenAndSweep(device);
					if (hasSucceeded) expect(await listDocumentPaths(context)).toEqual(expectedPaths);
					else expect(await readVerifiedTables(context)).toEqual(oldTables);
				},
			});
			expect(errorCodes).not.toContain("archive.errors.damaged");
		},
	);
});

test.each(RESTORES)(
	"a cancel at each read of %s changes nothing",
	async (_title, request, expectedPaths) => {
		const context = await openTestContext();
		await addDocument(context, "Passport");
		const oldTables = await readVerifiedTables(context);
		for (let readCount = 1; ; readCount++) {
			const controller = new AbortController();
			const source = createMemorySource(bytes);
			function readRange(offset: number, length: number) {
				if (source.readRanges.length + 1 === readCount) controller.abort();
				return source.readRange(offset, length);
			}
			const restore = restoreBackup(context, [{ ...source, readRange }], request, {
				signal: controller.signal,
			});
			const [outcome] = await Promise.allSettled([restore]);
			if (!controller.signal.aborted) break;
			expect(outcome).toMatchObject({ reason: { code: "archive.errors.cancelled" } });
			expect(await readVerifiedTables(context)).toEqual(oldTables);
		}
		expect(await listDocumentPaths(context)).toEqual(expectedPaths);
	},
);
