import { PDFDocument } from "pdf-lib/cjs";
import { createImage, createPdf } from "../../support/generatedFiles";
import { importFiles, selectDocument, waitForSharedFiles } from "../support/actions";
import { enterText, findButton, pressButtons } from "../support/queries";

describe("the share sheet", () => {
	test("receives a scan as a PDF under the document's name", async () => {
		await pressButtons("Add", "Scan", "Add page", "Keep", "Done");
		await enterText("Name", "Lease");
		await pressButtons("Save", /^Lease, /, "Share");
		const [{ name, bytes }] = await waitForSharedFiles();
		expect(name).toBe("Lease.pdf");
		expect((await PDFDocument.load(new Uint8Array(bytes))).getPageCount()).toBe(2);
	});

	test("receives several files whose names need escaping in a URI", async () => {
		const files = [
			{ name: "Reçu #1 [100%25] 🧾.pdf", bytes: await createPdf() },
			{ name: "Q&A {draft}.jpg", bytes: await createImage() },
		];
		await importFiles(files);
		await selectDocument(/^Reçu .*, /);
		await pressButtons("Select all");
		await findButton("Deselect all");
		await pressButtons("Share");
		expect(new Set(await waitForSharedFiles())).toEqual(new Set(files));
	});
});
