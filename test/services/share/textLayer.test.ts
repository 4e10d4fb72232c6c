import { describe, expect, test, vi } from "vitest";
import { createImage } from "../../support/generatedFiles";
import { measureDifference, readPages, readPageTexts, renderPage } from "../../support/inspectPdf";
import { addScan, readSharedFiles } from "../../support/pdfContext";
import { openTestContext } from "../pdf/support";

/** A4 with one pixel for each point. */
const page = await createImage("jpeg", { width: 595, height: 842 });

function createRun(text: string, box = {}) {
	return { text, x: 100, y: 500, width: 120, height: 20, ...box };
}

async function shareWithText(lines: ReturnType<typeof createRun>[][]) {
	const context = await openTestContext();
	vi.spyOn(context.device, "recognizeText").mockResolvedValue(lines);
	await context.documentSharing.shareDocuments([(await addScan(context, "Lease", [page])).id]);
	return (await readSharedFiles(context))[0].bytes;
}

test.each(["Reçu", "œuvre€", "Договор", "Σύμβαση", "賃貸契約", "𠮷野家", "عقد", "חוזה", "(a\\b)"])(
	"a reader finds the word %s",
	async (word) => {
		expect(await readPageTexts(await shareWithText([[createRun(word)]]))).toEqual([word]);
	},
);

test("a reader finds more different characters than one byte can number", async () => {
	const word = String.fromCharCode(...Array.from({ length: 400 }, (_, index) => 0x4e00 + index));
	const pdf = await shareWithText([[createRun(word, { width: 400, height: 4 })]]);
	expect(await readPageTexts(pdf)).toEqual([word]);
});

test("a reader finds words and lines in order", async () => {
	const pdf = await shareWithText([
		[createRun("Residential"), createRun("lease", { x: 226, y: 504, width: 55, height: 16 })],
		[createRun("Tenant", { y: 540 })],
	]);
	expect(await readPageTexts(pdf)).toEqual(["Residential lease\nTenant"]);
});

test("a word lies on the printed one", async () => {
	const [{ items }] = await readPages(await shareWithText([[createRun("Rent")]]));
	const [{ transform, width, height }] = items;
	const baselineFromTop = 842 - transform[5];
	expect([transform[4], width, height].map(Math.round)).toEqual([100, 120, 20]);
	expect(baselineFromTop).toBeGreaterThan(512);
	expect(baselineFromTop).toBeLessThan(520);
});

test("the text is invisible", async () => {
	const withText = await shareWithText([[createRun("WWWW", { width: 400, height: 200 })]]);
	const withoutText = await shareWithText([]);
	expect(await measureDifference(await renderPage(withText), await renderPage(withoutText))).toBe(
		0,
	);
});

describe("unread pages", () => {
	async function addUnreadScan() {
		const context = await openTestContext();
		const { id } = await addScan(context, "Lease", [page, await createImage()]);
		return { context, id, recognizeText: vi.spyOn(context.device, "recognizeText") };
	}

	test("are read first, with progress", async () => {
		const { context, id } = await addUnreadScan();
		const reports = new Set();
		await context.documentSharing.shareDocuments([id], {
			onProgress({ phase, completedUnits, totalUnits }) {
				if (phase === "recognizing") reports.add(`${completedUnits} of ${totalUnits}`);
			},
		});
		expect([...reports]).toEqual(["0 of 2", "1 of 2"]);
	});

	test("are shared without text after Skip, while the recognizer is still busy", async () => {
		const { context, id, recognizeText } = await addUnreadScan();
		recognizeText
			.mockResolvedValueOnce([[createRun("Read")]])
			.mockReturnValue(new Promise(() => {}));
		await context.documentSharing.shareDocuments([id], {
			onProgress: ({ completedUnits, skip }) => completedUnits === 1 && skip?.(),
		});
		const [{ bytes }] = await readSharedFiles(context);
		expect((await readPageTexts(bytes)).sort()).toEqual(["", "Read"]);
	});
});
