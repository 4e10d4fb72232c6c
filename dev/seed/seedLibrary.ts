import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import type { Device } from "@/device/types";
import { library as english } from "@/i18n/en/library";
import { Library } from "@/services/library/Library";
import { encodePageText } from "@/services/text/pageText";
import { createTextSettingsStore } from "@/services/text/textSettingsStore";
import { mapConcurrently } from "@/utils/mapConcurrently";
import { drawPaper, getPaperLines, PAPER_COUNT } from "../papers/drawPaper";
import { createEmptyFile } from "../standIns/core/opfs";
import { readUrlOptions } from "../urlOptions";
import { addNamedDocuments } from "./addNamedDocuments";
import { generateLibrary, type SamplePage } from "./generateLibrary";
import { generatePageTexts } from "./generateText";

// Small pages keep 10,000 documents within the storage quota of a browser.
const PAGE_WIDTH = 420;
const THUMBNAIL_WIDTH = 132;
// A smaller library has ordinary files, which tests read directly.
const MIN_LINKED_DOCUMENT_COUNT = 500;
// Keeps the browser's storage process busy while this thread generates text.
const LINK_CONCURRENCY = 64;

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

/** With their text in place, the recognizer has nothing to read. */
async function addTexts(library: Library, samplePages: SamplePage[]): Promise<void> {
	await library.texts.importTexts(
		samplePages.map(({ bytes }, index) => ({
			sha256: bytesToHex(sha256(bytes)),
			pages: [encodePageText(getPaperLines(index))],
		})),
	);
	const { seedPageCount, randomSeed } = readUrlOptions();
	if (seedPageCount) await generatePageTexts(library, randomSeed);
}

async function fillLibrary(library: Library, device: Device): Promise<void> {
	const {
		seedDocumentCount: documentCount,
		seedPageCount,
		randomSeed: seed,
		namedDocuments,
	} = readUrlOptions();
	const samplePages = await Promise.all(
		Array.from({ length: documentCount ? PAPER_COUNT : 1 }, (_, index) => createSamplePage(index)),
	);
	const linkPaths: string[] = [];
	if (documentCount) {
		const onLink =
			documentCount >= MIN_LINKED_DOCUMENT_COUNT
				? (path: string) => linkPaths.push(path)
				: undefined;
		const options = { documentCount, seed, samplePages, distinctPageCount: seedPageCount, onLink };
		await generateLibrary({ library, device }, options);
	}
	await addNamedDocuments({ library, device }, namedDocuments, samplePages[0]);
	const { isEnabled } = createTextSettingsStore(device.keyValueStore).getState();
	await Promise.all([
		mapConcurrently(linkPaths, createEmptyFile, LINK_CONCURRENCY),
		isEnabled && addTexts(library, samplePages),
	]);
}

/** Fills the library as the URL options ask, unless it has documents. */
export async function seedLibrary(device: Device): Promise<void> {
	const { seedDocumentCount, namedDocuments } = readUrlOptions();
	if (!seedDocumentCount && namedDocuments.length === 0) return;
	const library = new Library(device, (key) => english.predefined[key]);
	await library.open();
	const { totalCount } = await library.queries.searchDocuments("", 1);
	if (totalCount === 0) await fillLibrary(library, device);
	await library.close();
}
