import { expect, test, vi } from "vitest";
import { writeArchive } from "@/services/backup/archive";
import { restoreArchive } from "../../support/archives";
import { addDocument } from "../../support/library";
import { openTestContext } from "../testContext";
import { ARCHIVE_PATH, overrideFileSystem } from "./support";

vi.mock("@/services/backup/archive/format", async (importOriginal) => ({
	...(await importOriginal<object>()),
	MAX_MANIFEST_BYTES: 6000,
}));

test("each archive up to the manifest's limit restores, and the next is refused unwritten", async () => {
	const context = await openTestContext();
	const openWriter = vi.fn(context.device.fileSystem.openWriter);
	let restoredCount = 0;
	async function growUntilRefused() {
		for (; restoredCount < 10; restoredCount++) {
			await addDocument(context, "Scan");
			await writeArchive(overrideFileSystem(context, { openWriter }), ARCHIVE_PATH);
			await restoreArchive(context, ARCHIVE_PATH);
		}
	}
	await expect(growUntilRefused()).rejects.toMatchObject({ code: "archive.errors.tooManyPages" });
	expect(restoredCount).toBeGreaterThan(1);
	expect(openWriter).toHaveBeenCalledTimes(restoredCount);
});
