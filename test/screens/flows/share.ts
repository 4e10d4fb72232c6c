import { PDFDocument } from "@cantoo/pdf-lib";
import { fireEvent, screen } from "@testing-library/react-native";
import { createImage, createLockedPdf, createPdf } from "../../support/generatedFiles";
import { createNoise } from "../../support/generatedPdfs";
import { getLocation } from "../../support/library";
import { findFiles } from "../fakes/phone";
import { readSharedFiles, shareSheet } from "../fakes/sharing";
import { ExpoMlkitOcr } from "../fakes/text";
import {
	importFiles,
	importLease,
	readLibraryFiles,
	selectDocument,
	waitForSharedFiles,
} from "../support/actions";
import { enterText, findButton, findText, pressButtons, waitUntil } from "../support/queries";

/** Adds scans, PDFs and pictures in turn to Business. The screens would take minutes for it. */
async function addMixedDocuments(documentCount: number) {
	await findButton(/^Business, /);
	const { services } = screen.UNSAFE_root.findAll(({ props }) => props.services)[0].props;
	const templates = [
		["scan", "images", "image/jpeg", await createImage()],
		["import", "pdf", "application/pdf", await createPdf()],
		["import", "images", "image/jpeg", await createImage()],
		["import", "images", "image/png", await createImage("png")],
	];
	for (const [index, [, , , bytes]] of templates.entries()) {
		await services.device.fileSystem.writeFile(`cache/source${index}`, bytes);
	}
	const location = await getLocation(services, "Business");
	const additions = Array.from({ length: documentCount }, (_, index) => {
		const templateIndex = index % templates.length;
		const [source, kind, mimeType] = templates[templateIndex];
		return {
			id: services.device.createUuid(),
			name: `Reçu de la copropriété ${index}`,
			pages: [{ sourcePath: `cache/source${templateIndex}`, mimeType, width: 300, height: 400 }],
			pageCount: 1,
			thumbnailSourcePath: null,
			location,
			source,
			kind,
		};
	});
	await services.library.writer.applyChanges({ additions });
}

async function selectAllDocuments(firstName: RegExp) {
	await selectDocument(firstName);
	await pressButtons("Select all");
	await findButton("Deselect all");
}

async function selectRadio(name: string) {
	fireEvent.press(await waitUntil(name, () => screen.queryByRole("radio", { name })));
}

describe("the share sheet", () => {
	test("receives a scan as a PDF under the document's name", async () => {
		await pressButtons("Add", "Scan", "Add page", "Keep", "Done");
		await enterText("Name", "Lease");
		await pressButtons("Save", /^Lease, /, "Share");
		const [{ name, bytes }] = await waitForSharedFiles();
		expect(name).toBe("Lease.pdf");
		expect((await PDFDocument.load(new Uint8Array(bytes))).getPageCount()).toBe(2);
	});

	test("opens after Skip while the text of a scan is still being read", async () => {
		const recognizeText = ExpoMlkitOcr.recognizeText.getMockImplementation();
		ExpoMlkitOcr.recognizeText.mockImplementation(() => new Promise(() => {}));
		try {
			await addMixedDocuments(1);
			await pressButtons(/^Reçu .*, /, "Share");
			await findText("Reading the text: page 1 of 1…");
			await pressButtons("Skip");
			expect(await waitForSharedFiles()).toHaveLength(1);
		} finally {
			ExpoMlkitOcr.recognizeText.mockImplementation(recognizeText);
		}
	});

	test("receives several files whose names need escaping in a URI", async () => {
		const files = [
			{ name: "Reçu #1 [100%25] 🧾.pdf", bytes: await createPdf() },
			{ name: "Q&A {draft}.jpg", bytes: await createImage() },
		];
		await importFiles(files);
		await selectAllDocuments(/^Reçu .*, /);
		await pressButtons("Share");
		expect(new Set(await waitForSharedFiles())).toEqual(new Set(files));
	});

	test("receives 500 files of mixed types at once", async () => {
		await addMixedDocuments(500);
		await pressButtons("Business, 500 documents");
		await findButton("Sort");
		const findRow = () => screen.queryAllByLabelText(/^Reçu .*, /)[0];
		fireEvent(await waitUntil("a document", findRow), "longPress");
		await pressButtons("Select all");
		await findText("500 selected");
		await pressButtons("Share");

		const counts = {};
		for (const { name, bytes } of await waitForSharedFiles()) {
			const type = `${name.split(".").pop()} ${bytes.toString("hex", 0, 2)}`;
			counts[type] = (counts[type] ?? 0) + 1;
		}
		expect(counts).toEqual({ "pdf 2550": 250, "jpg ffd8": 125, "png 8950": 125 });
	});

	test.each([
		["one file", () => pressButtons(/^Lease, /), 1],
		["several files", () => selectAllDocuments(/^Lease, /), 2],
	])(
		"for %s shows no error after a dismissal, and opens again",
		async (_title, chooseDocuments, expectedCount) => {
			await importFiles([
				{ name: "Lease.pdf", bytes: await createPdf() },
				{ name: "Photo.jpg", bytes: await createImage() },
			]);
			await chooseDocuments();
			shareSheet.isDismissed = true;
			await pressButtons("Share");
			await waitUntil("the dismissal", () => shareSheet.closedCount === 1);
			expect(readSharedFiles()).toEqual([]);
			expect(screen.queryByText(/Preparing|didn’t work/)).toBeNull();

			shareSheet.isDismissed = false;
			await pressButtons("Share");
			expect(await waitForSharedFiles()).toHaveLength(expectedCount);
		},
	);
});

describe("Share as", () => {
	test("renders the pages of a PDF as pictures", async () => {
		await importLease();
		await selectDocument(/^Lease, /);
		await pressButtons("Share as…");
		await selectRadio("Pictures");
		await findText(/^2 pictures, /);
		await pressButtons("Share");
		const files = await waitForSharedFiles();
		expect(files.map(({ name }) => name)).toEqual(["Lease 1.jpg", "Lease 2.jpg"]);
	});

	test("puts a WebP picture into a PDF without loss", async () => {
		await importFiles([{ name: "Ticket.webp", bytes: await createImage("webp") }]);
		await selectDocument(/^Ticket, /);
		await pressButtons("Share as…");
		await findText(/^1 PDF, \d+ KB$/);
		await pressButtons("Share");
		const [{ bytes }] = await waitForSharedFiles();
		expect(bytes.toString("latin1")).toMatch(/\/Subtype \/Image[^>]*\/FlateDecode/);
	});

	test("shrinks a photo into a PDF under the limit", async () => {
		const bytes = await createNoise(1, 1000, 1400).jpeg({ quality: 100 }).toBuffer();
		expect(bytes.length).toBeGreaterThan(1_000_000);
		await importFiles([{ name: "Photo.jpg", bytes }]);
		await selectDocument(/^Photo, /);
		await pressButtons("Share as…");
		await selectRadio("Under 1 MB");
		await findText(/^1 PDF, \d+ KB$/);
		await pressButtons("Share");
		expect((await waitForSharedFiles())[0].bytes.length).toBeLessThan(1_000_000);
	});
});

test("Combine opens a protected PDF, and leaves no decrypted copy in the cache", async () => {
	await importFiles([
		{ name: "Payslip.pdf", bytes: await createLockedPdf(1, "secret") },
		{ name: "Photo.jpg", bytes: await createImage() },
	]);
	await selectAllDocuments(/^Photo, /);
	await pressButtons("Combine");
	await enterText("Password", "secret");
	await pressButtons("Open");
	await findText("The result will have no password.");
	await pressButtons("Combine");
	await findButton(/^Photo \(combined\), 2 pages/);
	expect(readLibraryFiles("pdf")).toHaveLength(2);
	await waitUntil("the clean-up", () => findFiles(/\/pdf\/.*\.pdf$/).length === 0);
});
