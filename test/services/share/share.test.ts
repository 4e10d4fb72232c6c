import path from "node:path";
import { afterEach, describe, expect, test, vi } from "vitest";
import { MAX_SHARED_FILE_COUNT } from "@/services/share/planFiles";
import { SHARE_RETENTION_MS } from "@/services/share/ShareCache";
import { ShareService } from "@/services/share/ShareService";
import { createImage, createPdf } from "../../support/generatedFiles";
import { assertFilesMatchRows, createContent } from "../../support/library";
import {
	addPdf,
	addPicture,
	addScan,
	openPdfContext,
	type PdfTestContext,
	shareAs,
} from "../../support/pdfContext";
import { readScanPdf } from "../../support/readPdf";
import { openTestContext } from "../pdf/support";

const POLL_OPTIONS = { interval: 10 };

const listShares = ({ device }: PdfTestContext) => device.fileSystem.listDirectory("cache/share");

function createPages(widths: number[]) {
	return Promise.all(widths.map((width) => createImage("jpeg", { width, height: 40 })));
}

async function readSharedFile({ device }: PdfTestContext, index = 0) {
	return Buffer.from(await device.fileSystem.readFile(device.shareSheets[0][index].path));
}

async function shareScan(jpegs: Buffer[], name = "Lease") {
	const context = await openTestContext();
	await context.documentSharing.shareDocuments([(await addScan(context, name, jpegs)).id]);
	return readSharedFile(context);
}

afterEach(() => vi.useRealTimers());

describe("the PDF of a scan", () => {
	test("has the pages in order", async () => {
		const widths = Array.from({ length: 25 }, (_, index) => 100 + index);
		const { pages } = await readScanPdf(await shareScan(await createPages(widths)));
		expect(pages.map((page) => page.image.width)).toEqual(widths);
	});

	test("contains each JPEG unchanged", async () => {
		const jpegs = await createPages([200, 300]);
		const pdf = await shareScan(jpegs);
		for (const jpeg of jpegs) {
			expect(
				pdf.includes(Buffer.concat([Buffer.from("stream\n"), jpeg, Buffer.from("\nendstream")])),
			).toBe(true);
		}
	});

	// pdf.js repairs wrong offsets silently; other readers refuse the file.
	test("has a cross-reference table that points at each object", async () => {
		const text = (await shareScan(await createPages([200, 300, 400]))).toString("latin1");
		const tableOffset = Number(/startxref\n(\d+)\n%%EOF\n$/.exec(text)?.[1]);
		expect(text.startsWith("xref", tableOffset)).toBe(true);
		const listedOffsets = [...text.slice(tableOffset).matchAll(/(\d{10}) 00000 n/g)].map((match) =>
			Number(match[1]),
		);
		expect(listedOffsets).toEqual([...text.matchAll(/^\d+ 0 obj$/gm)].map((match) => match.index));
	});

	test("has the document's name as its title, in any script", async () => {
		const pdf = await shareScan(await createPages([200]), "عقد (契約) 🏠");
		expect((await readScanPdf(pdf)).title).toBe("عقد (契約) 🏠");
	});

	test("includes a page with large metadata", async () => {
		const jpeg = await createImage();
		const comment = Buffer.concat([Buffer.from("fffeffff", "hex"), Buffer.alloc(0xffff - 2)]);
		const pdf = await shareScan([Buffer.concat([jpeg.subarray(0, 2), comment, jpeg.subarray(2)])]);
		expect((await readScanPdf(pdf)).pages[0].image.width).toBe(300);
	});

	test.each([
		["A4", 420, 600, [595, 842]],
		["A4 in landscape", 600, 420, [842, 595]],
		["US Letter", 425, 550, [612, 792]],
		["a receipt", 100, 500, [227, 1134]],
	])("has a page of the size of %s", async (_paper, width, height, expectedSize) => {
		const pdf = await shareScan([await createImage("jpeg", { width, height })]);
		expect((await readScanPdf(pdf)).pages[0].size).toEqual(expectedSize);
	});
});

test("shares an import byte for byte, as its own type", async () => {
	const context = await openTestContext();
	const png = await createImage("png");
	await context.documentSharing.shareDocuments([(await addPicture(context, "Map", png)).id]);
	expect(context.device.shareSheets).toEqual([
		[{ path: expect.stringMatching(/\/Map\.png$/), mimeType: "image/png" }],
	]);
	expect(png.equals(await readSharedFile(context))).toBe(true);
});

test("shares several documents in one share sheet", async () => {
	const context = await openTestContext();
	const scan = await addScan(context, "Lease", await createPages([200]));
	const pdf = await addPdf(context, "Bill", await createPdf());
	await context.documentSharing.shareDocuments([scan.id, pdf.id]);
	const names = context.device.shareSheets.map((files) =>
		files.map((file) => path.basename(file.path)),
	);
	expect(names).toEqual([["Lease.pdf", "Bill.pdf"]]);
});

test("refuses more documents than one share sheet takes", async () => {
	const { documentSharing } = await openTestContext();
	const documentIds = Array(MAX_SHARED_FILE_COUNT + 1).fill("id");
	await expect(documentSharing.shareDocuments(documentIds)).rejects.toMatchObject({
		code: "sharing.errors.tooMany",
	});
});

test("an edit that commits as the share starts does not count as damage", async () => {
	const context = await openTestContext();
	const { id } = await addScan(context, "Lease", await createPages([200, 300]));
	const { queries, writer } = context.library;
	vi.spyOn(queries, "getDocument").mockImplementationOnce(async () => {
		const document = await queries.getDocument(id);
		await writer.replacePages(id, await createContent(context));
		return document;
	});
	await context.documentSharing.shareDocuments([id]);
	expect((await readScanPdf(await readSharedFile(context))).pages).toHaveLength(2);
});

describe("a deleted document", () => {
	async function shareTwoScans() {
		const context = await openTestContext();
		const lease = await addScan(context, "Lease", await createPages([200]));
		const bill = await addScan(context, "Bill", await createPages([300]));
		await context.documentSharing.shareDocuments([lease.id, bill.id]);
		return { context, lease, bill };
	}

	async function listRemainingCopies({ device }: PdfTestContext) {
		const files = device.shareSheets[device.shareSheets.length - 1];
		const sizes = await Promise.all(files.map((file) => device.fileSystem.getFileSize(file.path)));
		return files
			.filter((_, index) => sizes[index] !== null)
			.map((file) => path.basename(file.path));
	}

	test("takes its shared copy with it, and no other", async () => {
		const { context, lease } = await shareTwoScans();
		(await context.library.documents.deleteDocuments([lease.id])).finalize();
		await expect.poll(() => listRemainingCopies(context), POLL_OPTIONS).toEqual(["Bill.pdf"]);
	});

	test("takes with it a shared PDF that has some of its pages", async () => {
		const { context, lease, bill } = await shareTwoScans();
		await shareAs(context, [bill, lease]);
		(await context.library.documents.deleteDocuments([lease.id])).finalize();
		await expect.poll(() => listRemainingCopies(context), POLL_OPTIONS).toEqual([]);
	});

	test("loses its shared copy at the next launch when the app was killed during Undo", async () => {
		const { context, lease } = await shareTwoScans();
		await context.library.documents.deleteDocuments([lease.id]);
		await context.library.close();
		(await openPdfContext(context.device)).library.files.scheduleSweep();
		await expect.poll(() => listRemainingCopies(context), POLL_OPTIONS).toEqual(["Bill.pdf"]);
	});

	async function deleteWhileSharing({ endsOffer }) {
		const context = await openTestContext();
		const { library, device } = context;
		const { id } = await addScan(context, "Lease", await createPages([200, 300]));
		const { openWriter } = device.fileSystem;
		vi.spyOn(device.fileSystem, "openWriter").mockImplementation(async (targetPath) => {
			const deletion = await library.documents.deleteDocuments([id]);
			if (endsOffer) deletion.finalize();
			await library.files.waitForDeletions();
			return openWriter(targetPath);
		});
		return { context, sharing: context.documentSharing.shareDocuments([id]) };
	}

	test("is shared whole when the deletion comes while its PDF is written", async () => {
		const { context, sharing } = await deleteWhileSharing({ endsOffer: false });
		await sharing;
		expect((await readScanPdf(await readSharedFile(context))).pages).toHaveLength(2);
		await assertFilesMatchRows(context);
	});

	test("leaves no copy when its Undo offer ends while its PDF is written", async () => {
		const { context, sharing } = await deleteWhileSharing({ endsOffer: true });
		await expect(sharing).rejects.toMatchObject({ code: "library.errors.documentNotFound" });
		expect(await listShares(context)).toEqual([]);
	});

	test("is reported as deleted, not as damaged, when the deletion comes as the share starts", async () => {
		const context = await openTestContext();
		const { id } = await addScan(context, "Lease", await createPages([200]));
		const { queries, documents } = context.library;
		vi.spyOn(queries, "listStoredFiles").mockImplementationOnce(async () => {
			await documents.deleteDocuments([id]);
			return queries.listStoredFiles(id);
		});
		await expect(context.documentSharing.shareDocuments([id])).rejects.toMatchObject({
			code: "library.errors.documentNotFound",
		});
	});
});

describe("a damaged document", () => {
	test("with a missing page opens no share sheet and is named", async () => {
		const context = await openTestContext();
		const { id, pages } = await addScan(context, "Lease", await createPages([200, 300]));
		await context.device.fileSystem.deleteFile(pages[1].filePath);
		await expect(context.documentSharing.shareDocuments([id])).rejects.toMatchObject({
			code: "sharing.errors.damaged",
			values: { name: "Lease" },
		});
		expect(context.device.shareSheets).toEqual([]);
	});

	test("with one changed byte is left out, and the others are shared", async () => {
		const context = await openTestContext();
		const pdf = await createPdf();
		const damaged = await addPdf(context, "Damaged", pdf);
		const intact = await addPdf(context, "Intact", pdf);
		await context.device.fileSystem.writeFile(damaged.pages[0].filePath, pdf.with(100, ~pdf[100]));
		await expect(
			context.documentSharing.shareDocuments([damaged.id, intact.id]),
		).rejects.toMatchObject({
			values: { name: "Damaged" },
		});
		expect(context.device.shareSheets[0].map((file) => path.basename(file.path))).toEqual([
			"Intact.pdf",
		]);
	});
});

describe("the shared copy", () => {
	function shareNote({ sharing, device }: PdfTestContext) {
		const writeFile = (filePath: string) =>
			device.fileSystem.writeFile(filePath, Buffer.from("note"));
		return sharing.shareFile({ fileName: "note.txt", mimeType: "text/plain", writeFile });
	}

	test("stays readable for the retention period and is then deleted", async () => {
		const context = await openTestContext();
		vi.useFakeTimers({ toFake: ["setTimeout"] });
		await shareNote(context);
		await vi.advanceTimersByTimeAsync(SHARE_RETENTION_MS - 1);
		expect(String(await readSharedFile(context))).toBe("note");
		await vi.advanceTimersByTimeAsync(1);
		await expect.poll(() => listShares(context), POLL_OPTIONS).toEqual([]);
	});

	test.each([
		["survives a relaunch within", 0, 1],
		["is deleted by a relaunch after", SHARE_RETENTION_MS, 0],
	])("%s the retention period", async (_title, elapsedMs, expectedCount) => {
		const context = await openTestContext();
		await shareNote(context);
		vi.setSystemTime(Date.now() + elapsedMs);
		await new ShareService(context).cleanUpAfterLaunch();
		expect(await listShares(context)).toHaveLength(expectedCount);
	});

	test("is deleted at once when the disk fills", async () => {
		const context = await openTestContext();
		vi.spyOn(context.device.fileSystem, "writeFile").mockRejectedValue(new Error("ENOSPC"));
		vi.spyOn(context.device.fileSystem, "getFreeBytes").mockResolvedValue(0);
		await expect(shareNote(context)).rejects.toMatchObject({
			code: "library.errors.notEnoughStorage",
		});
		expect(await listShares(context)).toEqual([]);
	});
});
