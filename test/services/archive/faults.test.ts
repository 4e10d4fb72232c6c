import { describe, expect, test } from "vitest";
import { restoreArchive, writeArchive } from "@/services/backup/archive";
import { FAULT_MODES, runWithEachFault } from "../../support/faults";
import { addDocument, openContext, reopenAndSweep } from "../../support/library";
import { openTestContext } from "../testContext";
import {
	ARCHIVE_PATH,
	createArchiveBytes,
	loadWithJszip,
	readVerifiedTables,
	storeArchive,
} from "./support";

describe.each(FAULT_MODES)("%s at each storage call", (mode) => {
	test("writing leaves the library unchanged, and succeeds only with a complete archive", () =>
		runWithEachFault(mode, {
			async setUp(device) {
				const context = await openContext(device);
				return { context, lease: await addDocument(context, "Lease", { pageCount: 2 }) };
			},
			runOperation: ({ context }) => writeArchive(context, ARCHIVE_PATH),
			async verify(device, { lease }, hasSucceeded) {
				const { library } = await reopenAndSweep(device);
				expect(await library.queries.getDocument(lease.id)).toEqual(lease);
				if (!hasSucceeded) return;
				const { manifest } = await loadWithJszip(await device.fileSystem.readFile(ARCHIVE_PATH));
				expect(manifest.files).toHaveLength(3);
			},
		}));

	test.each(["STORE", "DEFLATE"] as const)(
		"restoring %s entries leaves the old library or the new one",
		async (compression) => {
			const source = await openTestContext();
			await addDocument(source, "Lease", { path: "Garden/Shed" });
			const { zip } = await loadWithJszip(await createArchiveBytes(source));
			const bytes = await zip.generateAsync({ type: "uint8array", compression });
			const newTables = await readVerifiedTables(source);
			const errorCodes = new Set();

			await runWithEachFault(mode, {
				async setUp(device) {
					const context = await openContext(device);
					await addDocument(context, "Passport");
					await storeArchive(context, bytes);
					return { context, oldTables: await readVerifiedTables(context) };
				},
				async runOperation({ context }) {
					await restoreArchive(context, ARCHIVE_PATH).catch((error) => {
						errorCodes.add(error.code);
						throw error;
					});
					await context.library.files.waitForDeletions();
				},
				async verify(device, { oldTables }, hasSucceeded) {
					const tables = await readVerifiedTables(await reopenAndSweep(device));
					expect(tables).toEqual(hasSucceeded ? newTables : oldTables);
				},
			});
			expect(errorCodes).not.toContain("archive.errors.damaged");
		},
	);
});
