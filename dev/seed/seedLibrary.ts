import type { Device } from "@/device/types";
import { library as english } from "@/i18n/en/library";
import { Library } from "@/services/library/Library";
import { drawPaper, PAPER_COUNT } from "../papers/drawPaper";
import { URL_OPTIONS } from "../urlOptions";
import { addNamedDocuments } from "./addNamedDocuments";
import { generateLibrary, type SamplePage } from "./generateLibrary";

// Small pages keep 10,000 documents within the storage quota of a browser.
const PAGE_WIDTH = 420;
const THUMBNAIL_WIDTH = 132;

async function encodeJpeg(canvas: OffscreenCanvas): Promise<Uint8Array> {
	const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: 0.5 });
	return new Uint8Array(await blob.arrayBuffer());
}

async function createSamplePage(paperIndex: number): Promise<SamplePage> {
	const page = drawPaper(paperIndex, PAGE_WIDTH);
	return {
		bytes: await encodeJpeg(page),
		thumbnailBytes: await encodeJpeg(drawPaper(paperIndex, THUMBNAIL_WIDTH)),
		width: page.width,
		height: page.height,
	};
}

/** Fills the library as the URL options ask, unless it has documents. */
export async function seedLibrary(device: Device): Promise<void> {
	const { seedDocumentCount: documentCount, randomSeed: seed, namedDocuments } = URL_OPTIONS;
	if (!documentCount && namedDocuments.length === 0) return;
	const library = new Library(device, (key) => english.predefined[key]);
	await library.open();
	const { totalCount } = await library.queries.searchDocuments("", 1);
	if (totalCount === 0 && documentCount) {
		const samplePages = await Promise.all(
			Array.from({ length: PAPER_COUNT }, (_, index) => createSamplePage(index)),
		);
		await generateLibrary({ library, device }, { documentCount, seed, samplePages });
	}
	if (totalCount === 0) {
		await addNamedDocuments({ library, device }, namedDocuments, await createSamplePage(0));
	}
	await library.close();
}
