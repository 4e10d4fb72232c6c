import { rmSync, truncateSync } from "node:fs";
import JSZip from "jszip";
import { describe, expect, test, vi } from "vitest";
import { MAX_IMPORT_BYTES } from "@/utils/limits";
import { runWithEachFault } from "../../support/faults";
import { createImage, createLockedPdf, createPdf } from "../../support/generatedFiles";
import { assertFilesMatchRows, getLocation, readTables } from "../../support/library";
import { importDocument, openMediaContext, prepareImport } from "../../support/mediaContext";
import { createTestDevice } from "../testContext";
import { listTemporaryCopies } from "./listTemporaryCopies";

const openTestContext = () => openMediaContext(createTestDevice());
const createHeicHeader = (brand: string) => Buffer.from(`\0\0\0\x18ftyp${brand}\0\0\0\0mif1heic`);

describe("accepted files", () => {
	test("stores the original bytes and the page count of a PDF", async () => {
		const context = await openTestContext();
		const pdf = await createPdf(3);
		const document = await importDocument(context, "Lease.pdf", pdf);
		expect(document).toMatchObject({ name: "Lease", source: "import", kind: "pdf", pageCount: 3 });
		expect(pdf.equals(await context.device.fileSystem.readFile(document.pages[0].filePath))).toBe(
			true,
		);
	});

	test.each([
		["scan.jpg", () => createPdf(), "application/pdf"],
		["PHOTO.PDF", () => createImage("jpeg"), "image/jpeg"],
		["no extension", () => createImage("png"), "image/png"],
		["../../data/[x]|%2F.png", () => createImage("png"), "image/png"],
		["ticket.webp", () => createImage("webp"), "image/webp"],
		["10-bit.HIF", () => createHeicHeader("heix"), "image/heic"],
		["android.heif", () => createHeicHeader("mif1"), "image/heic"],
	])("takes the type of %s from its bytes", async (fileName, createFile, expectedType) => {
		const document = await importDocument(await openTestContext(), fileName, await createFile());
		expect(document.pages[0].mimeType).toBe(expectedType);
	});

	test.each(["\r\n", "\ufeff", '{"status":"ok"}', "<br />Warning\n", " ".repeat(1000)])(
		"accepts a PDF with leading text %#",
		async (prefix) => {
			const pdf = Buffer.concat([Buffer.from(prefix), await createPdf(2)]);
			expect((await importDocument(await openTestContext(), "a.pdf", pdf)).pageCount).toBe(2);
		},
	);

	test("accepts a password-protected PDF with an unknown page count", async () => {
		const document = await importDocument(
			await openTestContext(),
			"a.pdf",
			await createLockedPdf(2, "secret"),
		);
		expect(document).toMatchObject({ kind: "pdf", pageCount: 0, thumbnailPath: null });
	});

	test("accepts a file of exactly the maximum size", async () => {
		const context = await openTestContext();
		const file = await context.device.addPickedFile("a.jpg", await createImage());
		truncateSync(new URL(file.uri), MAX_IMPORT_BYTES);
		file.sizeBytes = MAX_IMPORT_BYTES;
		expect((await prepareImport(context)).entries).toHaveLength(1);
	});

	test.each([null, 0])("measures a file whose reported size is %s", async (reportedSize) => {
		const context = await openTestContext();
		const image = await createImage();
		(await context.device.addPickedFile("a.jpg", image)).sizeBytes = reportedSize;
		expect((await prepareImport(context)).entries[0].sizeBytes).toBe(image.length);
	});
});

describe("rejected files", () => {
	const createZip = async () =>
		new JSZip().file("a.pdf", await createPdf()).generateAsync({ type: "uint8array" });

	test.each([
		["empty.pdf", () => Buffer.alloc(0), "empty"],
		["text.pdf", () => Buffer.from("Dear tenant"), "unsupported"],
		["animation.png", () => createImage("gif", { width: 16, height: 16 }), "unsupported"],
		["avif.heic", () => createImage("avif", { width: 16, height: 16 }), "unsupported"],
		["archive.pdf", createZip, "unsupported"],
		["truncated.pdf", async () => (await createPdf()).subarray(0, 200), "damaged"],
		["truncated.jpg", async () => (await createImage()).subarray(0, 200), "damaged"],
	])("rejects %s and keeps the rest of the batch", async (fileName, createFile, cause) => {
		const files = { [fileName]: await createFile(), "good.png": await createImage("png") };
		expect(await prepareImport(await openTestContext(), files)).toMatchObject({
			rejectedFiles: [{ fileName, error: { code: `importing.errors.${cause}` } }],
			entries: [{ fileName: "good.png" }],
		});
	});

	test("rejects a file over the size limit without reading it", async () => {
		const context = await openTestContext();
		const copyExternalFile = vi.spyOn(context.device.fileSystem, "copyExternalFile");
		(await context.device.addPickedFile("a.pdf", await createPdf())).sizeBytes =
			MAX_IMPORT_BYTES + 1;
		const { rejectedFiles } = await prepareImport(context);
		expect(rejectedFiles[0].error.code).toBe("importing.errors.tooLarge");
		expect(copyExternalFile).not.toHaveBeenCalled();
	});

	test("rejects a file over the size limit whose size is not reported", async () => {
		const context = await openTestContext();
		const file = await context.device.addPickedFile("a.pdf", await createPdf());
		truncateSync(new URL(file.uri), MAX_IMPORT_BYTES + 1);
		file.sizeBytes = null;
		const { rejectedFiles } = await prepareImport(context);
		expect(rejectedFiles[0].error.code).toBe("importing.errors.tooLarge");
		expect(listTemporaryCopies(context.device)).toEqual([]);
	});

	test("rejects a file that cannot be read", async () => {
		const context = await openTestContext();
		rmSync(new URL((await context.device.addPickedFile("a.pdf", await createPdf())).uri));
		const { rejectedFiles } = await prepareImport(context);
		expect(rejectedFiles[0].error.code).toBe("importing.errors.unreadable");
	});

	test("rejects an undecodable HEIC file on a phone with full HEIC support", async () => {
		const context = await openTestContext();
		context.device.hasFullHeicSupport = true;
		const { rejectedFiles } = await prepareImport(context, { "a.heic": createHeicHeader("heic") });
		expect(rejectedFiles[0].error.code).toBe("importing.errors.damaged");
	});
});

describe("temporary copies", () => {
	test("none remain after a save", async () => {
		const context = await openTestContext();
		await importDocument(context, "a.jpg", await createImage());
		expect(listTemporaryCopies(context.device)).toEqual([]);
	});

	test("none remain when the batch is discarded during its preparation", async () => {
		const { device, importer } = await openTestContext();
		for (const name of ["a", "b", "c"]) await device.addPickedFile(name, await createImage());
		const batch = importer.createBatch(await importer.pickFiles("photos"));
		const { entries } = await batch.prepareFiles(() => void batch.discardFiles());
		await batch.discardFiles();
		expect(entries).toHaveLength(1);
		expect(listTemporaryCopies(device)).toEqual([]);
	});

	test("the launch clean-up leaves an open batch saveable", async () => {
		const context = await openTestContext();
		const { batch, entries } = await prepareImport(context, { "a.jpg": await createImage() });
		await context.importer.cleanUpAfterLaunch();
		await batch.saveEntry(entries[0], {
			name: "Photo",
			location: await getLocation(context, "Other"),
		});
		expect((await readTables(context)).documents).toHaveLength(1);
	});
});

test("saving an entry twice creates one document", async () => {
	const context = await openTestContext();
	const { batch, entries } = await prepareImport(context, { "a.jpg": await createImage() });
	const location = await getLocation(context, "Other");
	await Promise.all([1, 2].map(() => batch.saveEntry(entries[0], { name: "Photo", location })));
	expect((await readTables(context)).documents).toHaveLength(1);
});

test.each(["error", "kill", "diskFull"] as const)(
	"an import interrupted by %s leaves a whole document or none, and no stray file",
	async (mode) => {
		const image = await createImage("jpeg", { width: 30, height: 40 });
		const template = await openTestContext();
		await template.library.close();
		await runWithEachFault(mode, {
			template: template.device,
			setUp: openMediaContext,
			runOperation: (context) => importDocument(context, "a.jpg", image),
			async verify(device, _context, hasSucceeded) {
				const context = await openMediaContext(device);
				const { importer, library, device: mediaDevice } = context;
				library.files.scheduleSweep();
				await assertFilesMatchRows(context);
				await mediaDevice.clearMediaCaches();
				await importer.cleanUpAfterLaunch();
				const { documents } = await library.queries.searchDocuments("", 10);
				const sizes = documents.map((document) => document.sizeBytes);
				expect(hasSucceeded ? [[image.length]] : [[], [image.length]]).toContainEqual(sizes);
				for (const { id } of importer.inbox.listBatches())
					await importer.getBatch(id).discardFiles();
				expect(listTemporaryCopies(device)).toEqual([]);
			},
		});
	},
);
